import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { isSameRace } from '../../scoring';
import { selectConversion } from '../selection/selectors';
import type { RootState } from '../store';

import { type Entry, oldestFirst, type WaitingEntry, type Worksheet } from './model';
import { namesIn } from './names';
import { type Contents, listAdapter, type ReadStatus } from './slice';

const MOST_RECENT_NAMES = 24;

export const { selectAll: selectWorksheets } = listAdapter.getSelectors((state: RootState) => state.worksheets.list);

export const selectWorksheetIds = (state: RootState): string[] => state.worksheets.list.ids;
export const selectActiveId = (state: RootState): string | null => state.worksheets.activeId;
const selectUnsavedIds = (state: RootState): string[] => state.worksheets.unsavedIds;
export const selectIsUnsaved = (state: RootState, id: string): boolean => selectUnsavedIds(state).includes(id);

/** The stored list cannot name a worksheet that is not stored. */
export function selectStoredActiveId(state: RootState): string | null {
    const { activeId, formerActiveId } = state.worksheets;
    return activeId && selectIsUnsaved(state, activeId) ? formerActiveId : activeId;
}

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

export function selectIsDeleted(state: RootState, worksheetId: string, id: string): boolean {
    return state.worksheets.contents[worksheetId]?.deletedIds.includes(id) ?? false;
}

/** Also one that was deleted and can still be undone. */
export function selectEntry(state: RootState, worksheetId: string, id: string): Entry | undefined {
    return state.worksheets.contents[worksheetId]?.entries.entities[id];
}

const entriesOf = weakMapMemoize((contents?: Contents): Entry[] => {
    if (!contents) return [];
    const { entries, deletedIds } = contents;
    return entries.ids.map((id) => entries.entities[id] as Entry).filter(({ id }) => !deletedIds.includes(id));
});

export const selectEntries = (state: RootState, id: string): Entry[] => entriesOf(state.worksheets.contents[id]);

export const selectSavedEntries = createSelector([selectEntries, selectUnsavedIds], (entries, unsavedIds) =>
    entries.filter(({ id }) => !unsavedIds.includes(id))
);

export interface Sum {
    count: number;
    points: number;
    hundredths: number;
    mixesSources: boolean;
}

function sumOf(entries: Entry[]): Sum {
    return {
        count: entries.length,
        points: entries.reduce((sum, entry) => sum + entry.points, 0),
        hundredths: entries.reduce((sum, entry) => sum + entry.timeHundredths, 0),
        mixesSources: entries.some(({ source }) => source !== entries[0]?.source)
    };
}

/** A swim that is not saved counts towards no total, and a target only where it is ticked. */
export const selectTotals = createSelector([selectEntries, selectSavedEntries], (entries, saved) => {
    const swims = sumOf(saved.filter(({ isTarget }) => !isTarget));
    const ticked = sumOf(saved.filter(({ selected }) => selected));
    return { swims, ticked, targets: saved.length - swims.count, unsaved: entries.length - saved.length };
});

/** The names last used in any worksheet, in alphabetical order. There are none until all are read, so none moves. */
export const selectRecentNames = createSelector(
    [(state: RootState) => state.worksheets],
    ({ list, contents, statuses }) => {
        if (list.ids.some((id) => !statuses[id])) return [];
        const newestFirst = list.ids
            .flatMap((id) => entriesOf(contents[id]))
            .sort((one, other) => oldestFirst(other, one));
        return namesIn(newestFirst, MOST_RECENT_NAMES).map(({ text }) => text);
    }
);

/** The swim last saved or opened, while the Converter shows it under either source. It may still be waiting. */
export function selectSavedSwim(state: RootState): Entry | WaitingEntry | undefined {
    const { race, input } = state.selection;
    const worksheetId = input.savedIn ?? selectActiveId(state) ?? '';
    if (!input.savedId || selectIsDeleted(state, worksheetId, input.savedId)) return undefined;
    const saved =
        selectEntry(state, worksheetId, input.savedId) ??
        state.worksheets.waiting.find(({ id }) => id === input.savedId);
    const isShown = saved?.timeHundredths === selectConversion(state).hundredths;
    return isShown && isSameRace(race, { ...saved, source: race.source }) ? saved : undefined;
}
