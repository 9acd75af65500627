import type { ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { goTypeATime } from '../../store/selection/thunks';
import type { ReadStatus } from '../../store/worksheets/slice';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';

interface Props {
    status: ReadStatus;
    onRetry: () => void;
}

/** Stands in for an empty list, and never says "no swims" of swims that could not be read. */
export function NothingListed({ status, onRetry }: Props): ReactElement {
    const dispatch = useAppDispatch();
    switch (status) {
        case 'loading':
            return <EmptyState icon="hourglass-outline" text="Reading your swims…" />;
        case 'failed':
            return (
                <EmptyState
                    icon="warning-outline"
                    text="Your saved swims could not be read. They are left as they are.">
                    <Button title="Try again" onPress={onRetry} />
                </EmptyState>
            );
        case 'newer':
            return (
                <EmptyState
                    icon="warning-outline"
                    text="A newer version of the app saved these swims. Update to open them."
                />
            );
        case 'ready':
            return (
                <EmptyState icon="stopwatch-outline" text="No swims saved yet — tap Save on the Converter.">
                    <Button title="Open the Converter" onPress={() => dispatch(goTypeATime())} />
                </EmptyState>
            );
    }
}
