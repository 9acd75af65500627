import { formatTime } from '../../scoring';
import { eventName } from '../../wording/names';
import { newId } from '../newId';
import { noticeRaised, noticeWithdrawn } from '../notices';
import { now } from '../now';
import { selectSeparator } from '../settings';
import type { AppThunk } from '../store';

import { MAX_WORKSHEETS, type Worksheet } from './model';
import {
    selectActiveId,
    selectChangedAt,
    selectEntry,
    selectEntryIds,
    selectReadStatus,
    selectWorksheets
} from './selectors';
import {
    entryDeleted,
    entryOpened,
    type EntryPlace,
    entryRestored,
    worksheetActivated,
    worksheetCreated
} from './slice';

export const SAVE_FAILED = "Couldn't save — storage full or unavailable";

export function loadList(): AppThunk<Promise<boolean>> {
    return (_dispatch, _getState, persistence) => persistence.loadList();
}

/** One at a time, each in a task of its own, so that reading never holds up a tap. */
export function loadWorksheets(ids: string[]): AppThunk<Promise<void>> {
    return async (_dispatch, getState, persistence) => {
        for (const [index, id] of ids.filter((each) => selectReadStatus(getState(), each) !== 'ready').entries()) {
            if (index > 0) await new Promise((resolve) => setTimeout(resolve));
            await persistence.loadWorksheet(id);
        }
    };
}

/** Says so in a toast when there is no room. */
export function checkRoomForWorksheet(): AppThunk<boolean> {
    return (dispatch, getState) => {
        if (selectWorksheets(getState()).length < MAX_WORKSHEETS) return true;
        const text = `You have reached the limit of ${MAX_WORKSHEETS} worksheets. Delete one to make room.`;
        dispatch(noticeRaised({ tone: 'problem', text, topic: 'worksheets' }));
        return false;
    };
}

export function createWorksheet(name: string): AppThunk {
    return (dispatch) => {
        if (dispatch(checkRoomForWorksheet())) dispatch(worksheetCreated({ id: newId(), name, createdAt: now() }));
    };
}

/** With no active worksheet, the one last changed takes over. */
export function ensureActive(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        if (selectActiveId(getState())) return;
        await dispatch(loadWorksheets(getState().worksheets.list.ids));
        const changedAt = (worksheet: Worksheet): number => Date.parse(selectChangedAt(getState(), worksheet));
        const latest = [...selectWorksheets(getState())].sort((one, other) => changedAt(one) - changedAt(other)).at(-1);
        if (latest && !selectActiveId(getState())) dispatch(worksheetActivated(latest.id));
    };
}

/** The worksheet leaves the screen only once it has left storage. */
export function deleteWorksheet(id: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, persistence) => {
        if (!(await persistence.removeWorksheet(id))) {
            dispatch(noticeRaised({ tone: 'problem', text: `${SAVE_FAILED}. The worksheet was not deleted.` }));
            return;
        }
        dispatch(noticeWithdrawn('worksheets'));
        await dispatch(ensureActive());
    };
}

export function deleteEntry({ worksheetId, id }: EntryPlace): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const entry = selectEntry(state, worksheetId, id);
        if (!entry) return;
        const at = now();
        const undo = entryRestored({ entry, index: selectEntryIds(state, worksheetId).indexOf(id), at });
        const text = `Deleted ${eventName(entry)}, ${formatTime(entry.timeHundredths, selectSeparator(state))}`;
        dispatch(entryDeleted({ worksheetId, id, at }));
        dispatch(noticeRaised({ tone: 'info', text, topic: 'worksheets', undo }));
    };
}

export function openEntry({ worksheetId, id }: EntryPlace): AppThunk {
    return (dispatch, getState) => {
        const entry = selectEntry(getState(), worksheetId, id);
        if (entry) dispatch(entryOpened(entry));
    };
}
