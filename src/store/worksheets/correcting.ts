import { NOT_REPLACED, replaced } from '../../wording/worksheets';
import { lossRaised } from '../notices';
import { selectResult } from '../selection/selectors';
import { correctionEnded } from '../selection/slice';
import { selectSeparator } from '../settings';
import type { AppThunk } from '../store';

import { resultOf } from './model';
import { toldOnceStored } from './requests';
import { selectEntry } from './selectors';
import { entryCorrected } from './slice';

/** Ends a correction by giving its entry what the Converter shows. */
export function replaceSwim(): AppThunk {
    return (dispatch, getState) => {
        const { correction } = getState().selection;
        const shown = selectResult(getState());
        if (!correction || !shown) return;
        const { worksheetId, id } = correction.entry;
        const entry = selectEntry(getState(), worksheetId, id);
        dispatch(correctionEnded());
        if (!entry) return void dispatch(lossRaised(NOT_REPLACED));

        const result = { ...shown, isTarget: entry.isTarget && shown.isTarget };
        dispatch(entryCorrected({ ...entry, result }));
        dispatch(
            toldOnceStored({
                tone: 'info',
                topic: 'worksheets',
                text: replaced(entry, selectSeparator(getState())),
                undo: entryCorrected({ ...entry, ...result, result: resultOf(entry) })
            })
        );
    };
}
