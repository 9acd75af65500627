import { categoryOf } from '../scoring';

import { selectResult } from './converterSelectors';
import { noticeRaised } from './feedbackSlice';
import { newId } from './newId';
import { now } from './now';
import { inputSettled } from './selectionSlice';
import type { AppThunk } from './store';
import { MAX_ENTRIES, MAX_WORKSHEETS, type Worksheet } from './worksheet';
import { selectEntryIds, selectWorksheet, selectWorksheets } from './worksheetSelectors';
import { entryAdded, worksheetActivated, worksheetCreated } from './worksheetsSlice';

const FIRST_WORKSHEET_NAME = 'My swims';

export function loadList(): AppThunk<Promise<void>> {
    return (_dispatch, _getState, persistence) => persistence.loadList();
}

export function loadWorksheet(id: string): AppThunk<Promise<void>> {
    return (_dispatch, _getState, persistence) => persistence.loadWorksheet(id);
}

/** Says so in a toast when there is no room. */
export function checkRoomForWorksheet(): AppThunk<boolean> {
    return (dispatch, getState) => {
        if (selectWorksheets(getState()).length < MAX_WORKSHEETS) return true;
        const text = `You have reached the limit of ${MAX_WORKSHEETS} worksheets. Delete one to make room.`;
        dispatch(noticeRaised({ tone: 'problem', text }));
        return false;
    };
}

export function createWorksheet(name: string): AppThunk<Worksheet | null> {
    return (dispatch) => {
        if (!dispatch(checkRoomForWorksheet())) return null;
        return dispatch(worksheetCreated({ id: newId(), name, createdAt: now() })).payload;
    };
}

function findOrCreateActive(): AppThunk<Worksheet | null> {
    return (dispatch, getState) => {
        const worksheets = selectWorksheets(getState());
        const found =
            worksheets.find(({ id }) => id === getState().worksheets.activeId) ??
            worksheets.find(({ name }) => name === FIRST_WORKSHEET_NAME);
        if (found) dispatch(worksheetActivated(found.id));
        return found ?? dispatch(createWorksheet(FIRST_WORKSHEET_NAME));
    };
}

/** The active worksheet, once storage has had its chance to say which that is and how full. */
function readyActiveWorksheet(): AppThunk<Promise<Worksheet | null>> {
    return async (dispatch, getState) => {
        await dispatch(loadList());
        const worksheet = dispatch(findOrCreateActive());
        if (!worksheet) return null;
        await dispatch(loadWorksheet(worksheet.id));
        // It may have been deleted during a slow read.
        return selectWorksheet(getState(), worksheet.id) ?? dispatch(readyActiveWorksheet());
    };
}

/** Saves what the Converter shows, and says "Saved" only once it is stored. */
export function saveSwim(): AppThunk<Promise<void>> {
    return async (dispatch, getState, persistence) => {
        const result = selectResult(getState());
        const { race } = getState().selection;
        if (!result) return;
        dispatch(inputSettled());

        const worksheet = await dispatch(readyActiveWorksheet());
        if (!worksheet) return;
        if (selectEntryIds(getState(), worksheet.id).length >= MAX_ENTRIES) {
            const text = `Not saved: ${worksheet.name} has reached the limit of ${MAX_ENTRIES} swims.`;
            dispatch(noticeRaised({ tone: 'problem', text }));
            return;
        }
        dispatch(
            entryAdded({
                id: newId(),
                worksheetId: worksheet.id,
                ...race,
                category: categoryOf(race.ageKey),
                ...result,
                selected: false,
                note: '',
                createdAt: now()
            })
        );
        if (await persistence.isSaved(worksheet.id)) {
            dispatch(noticeRaised({ tone: 'success', text: `Saved to ${worksheet.name}` }));
        }
    };
}
