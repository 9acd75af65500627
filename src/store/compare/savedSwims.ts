import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
    isSameRace,
    pairedDistance,
    pointsIn,
    POOLS,
    type Race,
    scoredUnder,
    type Source,
    STROKES,
    type Swim
} from '../../scoring';
import { selectConversion, selectLevelPoints, selectRace } from '../selection/selectors';
import { ALL_WORKSHEETS, type CompareState } from '../selection/state';
import type { RootState } from '../store';
import { type Entry, noteKeyOf } from '../worksheets/model';
import { selectActiveId, selectUnstoredIds, selectWorksheet } from '../worksheets/selectors';
import type { Contents } from '../worksheets/slice';

/** A swim on the one scale. */
export interface ScoredSwim extends Swim {
    /** `null` for the Converter's swim, where it is not among the saved ones. */
    entry: Entry | null;
    /** `null` where there is no table. */
    points: number | null;
    noteKey: string;
    /** Sorts by stroke, then by distance with the pools' paired, then by pool. */
    eventRank: number;
}

function scored(race: Race, hundredths: number, entry: Entry | null): ScoredSwim {
    const eventRank = STROKES.indexOf(race.stroke) * 1e5 + pairedDistance(race, race.pool, 'SCM') * 10;
    return {
        race,
        hundredths,
        entry,
        points: pointsIn(race, hundredths),
        noteKey: noteKeyOf(entry?.note ?? ''),
        eventRank: eventRank + POOLS.indexOf(race.pool)
    };
}

// By worksheet, so that as each one is read the others are not scored again.
const scoreWorksheet = weakMapMemoize(({ ids, entities }: Contents['entries'], source: Source) =>
    ids.flatMap((id) => {
        const entry = entities[id];
        return entry ? scored(scoredUnder(entry, source), entry.timeHundredths, entry) : [];
    })
);

/** The worksheet on view, `ALL_WORKSHEETS`, or `null` with none. A chosen one that is gone gives way to the active. */
export function selectScope(state: RootState): string | null {
    const { scope } = state.selection.compare;
    if (scope && (scope === ALL_WORKSHEETS || selectWorksheet(state, scope))) return scope;
    return selectActiveId(state) ?? state.worksheets.list.ids.at(-1) ?? null;
}

export const selectScopeIds = createSelector(
    [selectScope, (state: RootState) => state.worksheets.list.ids],
    (scope, ids) => ids.filter((id) => scope === ALL_WORKSHEETS || id === scope)
);

export const selectSwimsInScope = createSelector(
    [
        selectScopeIds,
        (state: RootState) => state.worksheets.contents,
        (state: RootState) => selectRace(state).source,
        selectUnstoredIds
    ],
    (ids, contents, source, unstoredIds) => {
        const swims = ids.flatMap((id) => (contents[id] ? scoreWorksheet(contents[id].entries, source) : []));
        return unstoredIds.length ? swims.filter(({ entry }) => entry && !unstoredIds.includes(entry.id)) : swims;
    }
);

/** Puts lane 2 before lane 10. A collator would too, but is slow to build. */
const sortable = (key: string): string => key.replace(/\d+/g, (digits) => digits.padStart(8, '0'));

/** Each note once, whatever its letter case, as it was first written. */
export const selectNotes = createSelector([selectSwimsInScope], (swims) => {
    const notes = new Map<string, string>();
    for (const { noteKey, entry } of swims) if (entry && noteKey && !notes.has(noteKey)) notes.set(noteKey, entry.note);
    return [...notes]
        .map(([key, text]) => ({ key, text }))
        .sort((one, other) => (sortable(one.key) < sortable(other.key) ? -1 : 1));
});

/** The note that the swims are narrowed to, if any of them has it. */
export function selectNoteKey(state: RootState): string {
    const { note } = state.selection.compare;
    return selectNotes(state).some(({ key }) => key === note) ? note : '';
}

export const selectConverterSwim = createSelector(
    [selectRace, selectConversion, selectLevelPoints],
    (race, { hundredths }, points): Swim | null =>
        hundredths === null || points === null ? null : { race, hundredths }
);

export function isSameSwim(one: Swim, other: Swim | null): boolean {
    return one.hundredths === other?.hundredths && isSameRace(one.race, other.race);
}

/** An unsaved swim is the newest. */
function byDate({ entry: one }: ScoredSwim, { entry: other }: ScoredSwim): number {
    if (!one || !other) return one ? -1 : 1;
    return Number(one.createdAt > other.createdAt) - Number(one.createdAt < other.createdAt);
}

const ORDERS: Record<CompareState['order'], (one: ScoredSwim, other: ScoredSwim) => number> = {
    points: (one, other) => (other.points ?? -1) - (one.points ?? -1),
    event: (one, other) => one.eventRank - other.eventRank || byDate(one, other)
};

export const selectSwimRows = createSelector(
    [selectSwimsInScope, selectNoteKey, selectConverterSwim, (state: RootState) => state.selection.compare.order],
    (swims, noteKey, own, order) => {
        const rows = swims.filter((swim) => !noteKey || swim.noteKey === noteKey);
        if (own && rows.length && !rows.some((row) => isSameSwim(row, own)))
            rows.push(scored(own.race, own.hundredths, null));
        return rows.sort(ORDERS[order]);
    }
);

/** How many of the worksheets on view are still being read, and how many could not be. */
export const selectScopeProgress = createSelector(
    [selectScopeIds, (state: RootState) => state.worksheets.statuses],
    (ids, statuses) => {
        const all = ids.map((id) => statuses[id] ?? 'loading');
        const unread = all.filter((status) => status === 'failed' || status === 'newer');
        return { loading: all.filter((status) => status === 'loading').length, unread };
    }
);
