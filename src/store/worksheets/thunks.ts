import { tooManyWorksheets, worksheetFull } from '../../wording/worksheets';
import { newId } from '../newId';
import { lossRaised, problemRaised } from '../notices';
import { now } from '../now';
import type { AppThunk } from '../store';

import { MAX_ENTRIES, MAX_WORKSHEETS, type Worksheet } from './model';
import { selectActiveId, selectChangedAt, selectEntries, selectWorksheet, selectWorksheets } from './selectors';
import { type EntryPlace, entryRestored, worksheetActivated, worksheetCreated } from './slice';

/** Says so in a toast when there is no room. */
export function checkRoomForWorksheet(): AppThunk<boolean> {
    return (dispatch, getState) => {
        const hasRoom = selectWorksheets(getState()).length < MAX_WORKSHEETS;
        if (!hasRoom) dispatch(problemRaised(tooManyWorksheets(MAX_WORKSHEETS), 'worksheets'));
        return hasRoom;
    };
}

/** How many more swims a worksheet can take. Says so in a toast when that is fewer than are wanted. */
export function roomFor(id: string, wanted: number): AppThunk<number> {
    return (dispatch, getState) => {
        const room = Math.max(0, MAX_ENTRIES - selectEntries(getState(), id).length);
        const name = selectWorksheet(getState(), id)?.name ?? '';
        if (room < wanted) dispatch(lossRaised(worksheetFull(name, MAX_ENTRIES, wanted - room, wanted), 'worksheets'));
        return room;
    };
}

export function createWorksheet(name: string, day: string | null = null): AppThunk {
    return (dispatch) => {
        if (dispatch(checkRoomForWorksheet())) dispatch(worksheetCreated({ id: newId(), name, day, createdAt: now() }));
    };
}

/** With no active worksheet, the one last changed takes over. */
export function activateLastChanged(): AppThunk {
    return (dispatch, getState) => {
        if (selectActiveId(getState())) return;
        const changedAt = (worksheet: Worksheet): number => Date.parse(selectChangedAt(getState(), worksheet));
        const latest = [...selectWorksheets(getState())].sort((one, other) => changedAt(one) - changedAt(other)).at(-1);
        if (latest) dispatch(worksheetActivated(latest.id));
    };
}

export function undoDeletion({ worksheetId, id }: EntryPlace): AppThunk {
    return (dispatch) => {
        if (dispatch(roomFor(worksheetId, 1))) dispatch(entryRestored({ worksheetId, id }));
    };
}
