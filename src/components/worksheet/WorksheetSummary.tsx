import type { ReactElement } from 'react';

import type { RootState } from '../../store/store';
import { selectReadStatus, selectTotals } from '../../store/worksheets/selectors';
import { counted, dotted } from '../../wording/names';
import type { AppTextProps } from '../shared/AppText';
import { StoreText } from '../shared/StoreText';

const NOT_READY = { loading: 'Reading…', failed: 'Could not be read', newer: 'Saved by a newer version' };

function selectSummary(state: RootState, id: string): string {
    const status = selectReadStatus(state, id);
    const { all, unsaved } = selectTotals(state, id);
    const stored =
        status === 'ready'
            ? dotted(counted(all.count, 'swim'), `${counted(all.points, 'point')} in all`)
            : NOT_READY[status];
    return dotted(stored, unsaved > 0 && `${unsaved} not saved yet`);
}

/** The meet's total, which counts only what is stored. */
export function WorksheetSummary({ id, ...props }: AppTextProps & { id: string }): ReactElement {
    return (
        <StoreText select={(state) => selectSummary(state, id)} variant="label" tone="secondary" capped {...props} />
    );
}
