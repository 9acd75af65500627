import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from './store';
import type { Entry, Worksheet } from './worksheet';
import { type Contents, entriesAdapter, listAdapter, type ReadStatus } from './worksheetsSlice';

const NO_ENTRIES = entriesAdapter.getInitialState();

export const { selectAll: selectWorksheets } = listAdapter.getSelectors((state: RootState) => state.worksheets.list);

export function selectWorksheet(state: RootState, id: string): Worksheet | undefined {
    return state.worksheets.list.entities[id];
}

export function selectReadStatus(state: RootState, id: string): ReadStatus {
    return state.worksheets.statuses[id] ?? 'loading';
}

function selectEntryState(state: RootState, id: string): Contents['entries'] {
    return state.worksheets.contents[id]?.entries ?? NO_ENTRIES;
}

export function selectEntryIds(state: RootState, id: string): string[] {
    return selectEntryState(state, id).ids;
}

export function selectEntry(state: RootState, worksheetId: string, id: string): Entry | undefined {
    return selectEntryState(state, worksheetId).entities[id];
}

export const selectEntries = createSelector([selectEntryState], entriesAdapter.getSelectors().selectAll);

export const selectTotals = createSelector([selectEntryState], ({ entities }) => {
    const selected = Object.values(entities).filter((entry) => entry.selected);
    return { count: selected.length, points: selected.reduce((sum, entry) => sum + entry.points, 0) };
});
