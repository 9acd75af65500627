import { categoryOf, isOverScale } from '../../scoring';
import { newId } from '../newId';
import { noticeRaised } from '../notices';
import { now } from '../now';
import { OVER_SCALE_HINT } from '../selection/captions';
import { selectRace, selectResult } from '../selection/selectors';
import type { AppThunk } from '../store';

import type { Entry } from './model';
import { saveAskedAgain } from './requests';
import { selectActiveId, selectSavedSwim, selectWorksheet } from './selectors';
import { swimSaved, swimsFiled, writeLanded } from './slice';
import { createWorksheet, roomFor } from './thunks';

// The three steps of a Save. Storage calls the second and the third.

const FIRST_WORKSHEET_NAME = 'My swims';

/** Takes what the Converter shows. A swim that was already taken is tried again, never taken twice. */
export function saveSwim(): AppThunk {
    return (dispatch, getState) => {
        const result = selectResult(getState());
        if (!result) return;
        if (selectSavedSwim(getState())) return void dispatch(saveAskedAgain());
        const race = selectRace(getState());
        const category = categoryOf(race.ageKey);
        dispatch(swimSaved({ id: newId(), ...race, category, ...result, selected: false, note: '', createdAt: now() }));
    };
}

/** Puts the waiting swims in the active worksheet. Returns false, and leaves them waiting, while that is unread. */
export function fileWaitingSwims(): AppThunk<boolean> {
    return (dispatch, getState) => {
        if (!selectActiveId(getState())) dispatch(createWorksheet(FIRST_WORKSHEET_NAME));
        const { activeId, contents, waiting } = getState().worksheets;
        if (!activeId || !contents[activeId]) return false;
        dispatch(swimsFiled({ worksheetId: activeId, room: dispatch(roomFor(activeId, waiting.length)) }));
        return true;
    };
}

/** Takes the marks off what has just been written. Only now is a swim called saved, however late that is. */
export function confirmWrite(worksheetId: string, entries: Entry[]): AppThunk {
    return (dispatch, getState) => {
        const { unsavedIds, lastFiledId } = getState().worksheets;
        const swims = unsavedIds.length ? entries.filter(({ id }) => unsavedIds.includes(id)) : [];
        if (swims.length === 0 && !unsavedIds.includes(worksheetId)) return;
        dispatch(writeLanded([worksheetId, ...swims.map(({ id }) => id)]));

        const newest = swims.find(({ id }) => id === lastFiledId);
        if (!newest) return;
        const saved = `Saved to ${selectWorksheet(getState(), worksheetId)?.name}`;
        const isOdd = isOverScale(newest.points);
        const text = isOdd ? `${saved}. ${OVER_SCALE_HINT}` : saved;
        dispatch(noticeRaised({ tone: isOdd ? 'info' : 'success', text, topic: 'worksheets' }));
    };
}
