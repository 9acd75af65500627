import { deleted, NOT_REPLACED, replaced } from '../../wording/worksheets';
import { lossRaised } from '../notices';
import { selectResult } from '../selection/selectors';
import { correctionBegun, correctionEnded } from '../selection/slice';
import { selectSeparator } from '../settings';
import type { AppThunk } from '../store';
import { selectSwimmer } from '../swimmers/selectors';

import { type Entry, resultOf } from './model';
import { toldOnceStored } from './requests';
import { selectEntry } from './selectors';
import { entryCorrected, entryDeleted, type EntryPlace, entryRestored } from './slice';

export function beginCorrection({ worksheetId, id }: EntryPlace): AppThunk {
    return (dispatch, getState) => {
        const entry = selectEntry(getState(), worksheetId, id);
        if (entry) dispatch(correctionBegun({ entry, herAge: selectSwimmer(getState(), entry)?.ageKey }));
    };
}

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

        const result = { ...shown, isTarget: entry.isTarget };
        dispatch(entryCorrected({ ...entry, result }));
        dispatch(
            toldOnceStored({
                tone: 'info',
                topic: 'worksheets',
                text: replaced(entry, result, selectSeparator(getState())),
                undo: entryCorrected({ ...entry, ...result, result: resultOf(entry) })
            })
        );
    };
}

/** A worksheet leaves an Undo line in the swim's place. The Converter has none, so there a toast holds the Undo. */
export function deleteSwim(entry: Entry): AppThunk {
    return (dispatch, getState) => {
        dispatch(entryDeleted(entry));
        if (getState().selection.place.tab !== 'converter') return;
        const text = deleted(entry, selectSeparator(getState()));
        dispatch(toldOnceStored({ tone: 'info', topic: 'worksheets', text, undo: entryRestored(entry) }));
    };
}
