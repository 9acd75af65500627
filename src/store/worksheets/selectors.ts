import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { dateName } from '../../wording/dates';
import { inPhrases } from '../../wording/names';
import { dayBorne, dayOf, now } from '../now';
import { showsEntry } from '../selection/entryRules';
import type { RootState } from '../store';

import { counts, type Entry, isOffScale, type WaitingEntry, type Worksheet } from './model';
import { type Contents, listAdapter, type ReadStatus } from './slice';

export const { selectAll: selectWorksheets } = listAdapter.getSelectors((state: RootState) => state.worksheets.list);

export const selectWorksheetIds = (state: RootState): string[] => state.worksheets.list.ids;
export const selectActiveId = (state: RootState): string | null => state.worksheets.activeId;
export const selectUnsavedIds = (state: RootState): string[] => state.worksheets.unsavedIds;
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

/** The status of each worksheet that is not ready. */
export function selectUnread(state: RootState, ids = selectWorksheetIds(state)): ReadStatus[] {
    return ids.map((id) => selectReadStatus(state, id)).filter((status) => status !== 'ready');
}

export function selectIsLoading(state: RootState, ids?: string[]): boolean {
    return state.worksheets.listStatus === 'loading' || selectUnread(state, ids).includes('loading');
}

/** Selects something of each of some worksheets, and gives the same list for as long as none of those changes. */
export function selectorOfEach<Part>(
    selectIds: (state: RootState) => string[],
    select: (state: RootState, id: string) => Part
): (state: RootState) => Part[] {
    return lruMemoize((state: RootState) => selectIds(state).map((id) => select(state, id)), {
        resultEqualityCheck: shallowEqual
    });
}

/** With its date, or else the day that it was made. Where a namesake has the same, the time of making tells them apart. */
export type ListedWorksheet = Worksheet & { date: string };

/** The latest date first, and within a day the last made. */
export const selectListedWorksheets = createSelector([selectWorksheets], (worksheets): ListedWorksheet[] => {
    const all = worksheets.map((each, index) => ({ ...each, index, shownDay: dayBorne(each.day, each.createdAt) }));
    all.sort((one, other) => Date.parse(other.shownDay) - Date.parse(one.shownDay) || other.index - one.index);
    return all.map((each) => {
        const alike = all.filter(({ name, shownDay }) => name === each.name && shownDay === each.shownDay);
        const time = alike.length > 1 && new Date(each.createdAt).toLocaleTimeString();
        return { ...each, date: inPhrases(dateName(each.shownDay), time) };
    });
});

/** Names the day that a swim saved to a worksheet will bear, where that is not today. */
export function selectOtherDay(state: RootState, id = selectActiveId(state)): string | null {
    const day = selectWorksheet(state, id ?? '')?.day;
    return day && day !== dayOf(now()) ? dateName(day) : null;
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
    targets: number;
}

function sumOf(entries: Entry[]): Sum {
    return {
        count: entries.length,
        targets: entries.filter(({ isTarget }) => isTarget).length,
        points: entries.reduce((sum, entry) => sum + entry.points, 0),
        hundredths: entries.reduce((sum, entry) => sum + entry.timeHundredths, 0),
        mixesSources: entries.some(({ source }) => source !== entries[0]?.source)
    };
}

/** A swim that is not saved counts towards no total, and a target or one off the scale only where it is ticked. */
export const selectTotals = createSelector([selectEntries, selectSavedEntries], (entries, saved) => ({
    swims: sumOf(saved.filter((entry) => counts(entry, entry.points))),
    ticked: sumOf(saved.filter(({ selected }) => selected)),
    unnamedTicked: saved.filter(({ selected, name }) => selected && !name),
    targets: saved.filter(({ isTarget }) => isTarget).length,
    offScale: saved.filter((entry) => isOffScale(entry, entry.points)).length,
    unsaved: entries.length - saved.length
}));

/** Wherever it is. It may still be waiting. */
export function selectAnyEntry(state: RootState, id: string): Entry | WaitingEntry | undefined {
    const home = selectWorksheetIds(state).find(
        (each) => selectEntry(state, each, id) && !selectIsDeleted(state, each, id)
    );
    return home ? selectEntry(state, home, id) : state.worksheets.waiting.find((each) => each.id === id);
}

/** The saved swim that the Converter shows, if it shows one. */
export function selectSavedSwim(state: RootState): Entry | WaitingEntry | undefined {
    return state.selection.input.savedIds
        .map((id) => selectAnyEntry(state, id))
        .find((entry) => entry && showsEntry(state.selection, entry));
}

/** Just after a launch, the swim on screen may be in a worksheet that has yet to be read. */
export function selectMayBeSaved(state: RootState): boolean {
    return state.selection.input.savedIds.some((id) => !selectAnyEntry(state, id)) && selectIsLoading(state);
}
