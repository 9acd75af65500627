import type { ReactElement } from 'react';

import type { RootState } from '../../store/store';
import { selectReadStatus, selectTotals } from '../../store/worksheets/selectors';
import { counted, dotted, MIXED_SOURCES } from '../../wording/names';
import { NOT_READ } from '../../wording/worksheets';
import type { AppTextProps } from '../shared/AppText';
import { StoreText } from '../shared/StoreText';

function selectSummary(state: RootState, id: string): string {
    const status = selectReadStatus(state, id);
    const { swims, targets, offScale, unsaved } = selectTotals(state, id);
    const total = dotted(counted(swims.count, 'swim'), `${counted(swims.points, 'point')} in all`);
    const stored = status === 'ready' ? total : NOT_READ[status];
    return dotted(
        stored,
        swims.mixesSources && MIXED_SOURCES,
        targets > 0 && counted(targets, 'target'),
        offScale > 0 && `${offScale} off the scale`,
        unsaved > 0 && `${unsaved} not saved yet`
    );
}

/** The meet's total, which counts only what is stored. */
export function WorksheetSummary({ id, ...props }: AppTextProps & { id: string }): ReactElement {
    return (
        <StoreText select={(state) => selectSummary(state, id)} variant="label" tone="secondary" capped {...props} />
    );
}
