import { isOverScale, type Race } from '../../scoring';
import { FIRST_WORKSHEET_NAME, savedTo } from '../../wording/worksheets';
import { newId } from '../newId';
import { noticeRaised } from '../notices';
import { now } from '../now';
import { selectResult } from '../selection/selectors';
import { fieldLocked, raceChosen } from '../selection/slice';
import type { AppThunk } from '../store';

import type { Entry } from './model';
import { saveAskedAgain } from './requests';
import { selectActiveId, selectOtherDay, selectSavedSwim, selectWorksheet } from './selectors';
import { swimSaved, swimsFiled, writeLanded } from './slice';
import { createWorksheet, roomFor } from './thunks';

// The three steps of a Save. Storage calls the second and the third.

/** Takes what the Converter shows. A swim that was already taken is tried again, never taken twice. */
export function saveSwim(): AppThunk {
    return (dispatch, getState) => {
        const result = selectResult(getState());
        if (!result) return;
        if (selectSavedSwim(getState())) return void dispatch(saveAskedAgain());
        const name = getState().selection.swimmer?.name ?? '';
        dispatch(swimSaved({ id: newId(), ...result, selected: false, name, note: '', createdAt: now() }));
    };
}

/** Saves the time on show in another race, and leaves the Converter there. */
export function saveSwimIn(race: Race): AppThunk {
    return (dispatch) => {
        dispatch(fieldLocked('time'));
        dispatch(raceChosen(race));
        dispatch(saveSwim());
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

/** What has just been written is no longer unsaved. Only now is a swim called saved, however late that is. */
export function confirmWrite(worksheetId: string, entries: Entry[]): AppThunk {
    return (dispatch, getState) => {
        const { unsavedIds, lastFiledId } = getState().worksheets;
        const swims = unsavedIds.length ? entries.filter(({ id }) => unsavedIds.includes(id)) : [];
        if (swims.length === 0 && !unsavedIds.includes(worksheetId)) return;
        dispatch(writeLanded([worksheetId, ...swims.map(({ id }) => id)]));

        const newest = swims.find(({ id }) => id === lastFiledId);
        if (!newest) return;
        const name = selectWorksheet(getState(), worksheetId)?.name ?? '';
        const text = savedTo(name, selectOtherDay(getState(), worksheetId), newest);
        dispatch(noticeRaised({ tone: isOverScale(newest.points) ? 'info' : 'success', text, topic: 'worksheets' }));
    };
}
