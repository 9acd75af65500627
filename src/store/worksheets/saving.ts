import { categoryOf, isOverScale } from '../../scoring';
import { newId } from '../newId';
import { noticeRaised } from '../notices';
import { now } from '../now';
import { OVER_SCALE_HINT } from '../selection/captions';
import { selectRace, selectResult } from '../selection/selectors';
import type { AppThunk, Listen } from '../store';

import { MAX_ENTRIES } from './model';
import { selectActiveId, selectEntry, selectEntryIds, selectSavedSwim, selectWorksheet } from './selectors';
import { swimSaved, swimsFiled, writeLanded } from './slice';
import { createWorksheet, ensureActive, loadWorksheets } from './thunks';

const FIRST_WORKSHEET_NAME = 'My swims';

/** Takes what the Converter shows. A swim that was already taken is tried again, never taken twice. */
export function saveSwim(): AppThunk {
    return (dispatch, getState, persistence) => {
        const state = getState();
        const result = selectResult(state);
        if (!result) return;
        if (selectSavedSwim(state)) return void persistence.retry();

        const race = selectRace(state);
        const category = categoryOf(race.ageKey);
        dispatch(swimSaved({ id: newId(), ...race, category, ...result, selected: false, note: '', createdAt: now() }));
    };
}

/** Puts the waiting swims in the active worksheet. It fails while storage cannot say which that is. */
export function fileWaitingSwims(): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, persistence) => {
        if (!(await persistence.loadList())) return false;
        await dispatch(ensureActive());
        if (getState().worksheets.waiting.length === 0) return true;
        if (!selectActiveId(getState())) dispatch(createWorksheet(FIRST_WORKSHEET_NAME));

        const id = selectActiveId(getState()) ?? '';
        await dispatch(loadWorksheets([id]));
        const worksheet = selectWorksheet(getState(), id);
        // It may have been deleted during a slow read.
        if (!worksheet) return dispatch(fileWaitingSwims());

        const room = Math.max(0, MAX_ENTRIES - selectEntryIds(getState(), id).length);
        if (getState().worksheets.waiting.length > room) {
            const text = `Not saved: ${worksheet.name} has reached the limit of ${MAX_ENTRIES} swims.`;
            dispatch(noticeRaised({ tone: 'problem', text, topic: 'worksheets' }));
        }
        dispatch(swimsFiled({ worksheetId: id, room }));
        return true;
    };
}

/** Says "Saved" only when a saved swim is stored, however late that is. */
export function tellOfSaves(listen: Listen): void {
    const untold = new Set<string>();
    listen({ actionCreator: swimSaved, effect: ({ payload }) => void untold.add(payload.id) });
    listen({
        actionCreator: writeLanded,
        effect({ payload: { worksheetId, ids } }, { dispatch, getState }) {
            const newest = ids.filter((id) => untold.delete(id)).at(-1);
            const entry = newest && selectEntry(getState(), worksheetId, newest);
            if (!entry) return;
            const saved = `Saved to ${selectWorksheet(getState(), worksheetId)?.name}`;
            const isOffScale = isOverScale(entry.points);
            const text = isOffScale ? `${saved}. ${OVER_SCALE_HINT}` : saved;
            dispatch(noticeRaised({ tone: isOffScale ? 'info' : 'success', text, topic: 'worksheets' }));
        }
    });
}
