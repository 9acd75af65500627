import { createSelector } from '@reduxjs/toolkit';

import { isSameRace } from '../../scoring';
import { selectConversion } from '../selection/selectors';
import type { RootState } from '../store';

import { type Entry, noteKeyOf, type WaitingEntry, type Worksheet } from './model';
import { type Contents, entriesAdapter, listAdapter, type ReadStatus } from './slice';

const NO_ENTRIES = entriesAdapter.getInitialState();
const MOST_RECENT_NOTES = 12;

export const { selectAll: selectWorksheets } = listAdapter.getSelectors((state: RootState) => state.worksheets.list);

export const selectActiveId = (state: RootState): string | null => state.worksheets.activeId;
export const selectUnstoredIds = (state: RootState): string[] => state.worksheets.unstoredIds;
export const selectIsUnstored = (state: RootState, id: string): boolean => selectUnstoredIds(state).includes(id);

export function selectWorksheet(state: RootState, id: string): Worksheet | undefined {
    return state.worksheets.list.entities[id];
}

export function selectReadStatus(state: RootState, id: string): ReadStatus {
    return state.worksheets.statuses[id] ?? 'loading';
}

export function selectChangedAt(state: RootState, { id, createdAt }: Worksheet): string {
    const updatedAt = state.worksheets.contents[id]?.updatedAt ?? createdAt;
    return updatedAt > createdAt ? updatedAt : createdAt;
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

export interface Sum {
    count: number;
    points: number;
    hundredths: number;
}

function sumOf(entries: Entry[]): Sum {
    return {
        count: entries.length,
        points: entries.reduce((sum, entry) => sum + entry.points, 0),
        hundredths: entries.reduce((sum, entry) => sum + entry.timeHundredths, 0)
    };
}

/** A swim that is not stored counts towards no total. */
export const selectTotals = createSelector([selectEntries, selectUnstoredIds], (entries, unstoredIds) => {
    const stored = entries.filter(({ id }) => !unstoredIds.includes(id));
    const ticked = stored.filter(({ selected }) => selected);
    return { all: sumOf(stored), ticked: sumOf(ticked), unsaved: entries.length - stored.length };
});

/** The worksheet's notes, each once, from its newest swim back. */
export const selectRecentNotes = createSelector([selectEntries], (entries) => {
    const notes = new Map<string, string>();
    for (const { note } of [...entries].reverse()) {
        if (note && !notes.has(noteKeyOf(note))) notes.set(noteKeyOf(note), note);
    }
    return [...notes.values()].slice(0, MOST_RECENT_NOTES);
});

/** The swim last saved or opened, while the Converter shows it under either source. It may still be waiting. */
export function selectSavedSwim(state: RootState): Entry | WaitingEntry | undefined {
    const { race, input } = state.selection;
    if (!input.savedId) return undefined;
    const saved =
        selectEntry(state, input.savedIn ?? selectActiveId(state) ?? '', input.savedId) ??
        state.worksheets.waiting.find(({ id }) => id === input.savedId);
    const isShown = saved?.timeHundredths === selectConversion(state).hundredths;
    return isShown && isSameRace(race, { ...saved, source: race.source }) ? saved : undefined;
}
