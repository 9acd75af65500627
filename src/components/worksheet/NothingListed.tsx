import type { ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { goTypeATime } from '../../store/selection/thunks';
import { worksheetsWanted } from '../../store/worksheets/requests';
import { type ReadStatus, worksheetActivated } from '../../store/worksheets/slice';
import { NOTHING_LISTED } from '../../wording/worksheets';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';

interface Props {
    status: ReadStatus;
    /** The one worksheet that is on view, which the next Save then goes to. */
    worksheetId?: string;
}

const ICONS = {
    loading: 'hourglass-outline',
    failed: 'warning-outline',
    newer: 'warning-outline',
    ready: 'stopwatch-outline'
} as const;

/** Stands in for an empty list, and never says "no swims" of swims that could not be read. */
export function NothingListed({ status, worksheetId }: Props): ReactElement {
    const dispatch = useAppDispatch();

    function openConverter(): void {
        if (worksheetId) dispatch(worksheetActivated(worksheetId));
        dispatch(goTypeATime());
    }

    return (
        <EmptyState icon={ICONS[status]} text={NOTHING_LISTED[status]}>
            {status === 'failed' && <Button title="Try again" onPress={() => dispatch(worksheetsWanted())} />}
            {status === 'ready' && (
                <Button title="Open the Converter" onPress={openConverter} testID="open-converter" />
            )}
        </EmptyState>
    );
}
