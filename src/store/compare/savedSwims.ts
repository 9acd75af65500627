import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { FALLBACK_SOURCE, otherSourceWithTable, type Race, raceOf, type Source } from '../../scoring';
import type { RootState } from '../store';
import { alphabetical, nameKeyOf } from '../swimmers/names';
import type { Entry } from '../worksheets/model';
import { selectActiveId, selectReadStatus, selectSavedEntries, selectWorksheetIds } from '../worksheets/selectors';

import { selectIsScopeLoading, selectScopeIds } from './scope';
import { type Bests, bestsOf, ORDERS, type ScoredSwim, scoreEntry } from './scoredSwim';

const scoreAll = weakMapMemoize((entries: Entry[], source: Source) => entries.map((each) => scoreEntry(each, source)));

/** Selects some worksheets' saved entries, and gives the same result for as long as none of those changes. */
function selectorOfEntries(selectIds: (state: RootState) => string[]): (state: RootState) => Entry[][] {
    return lruMemoize((state: RootState) => selectIds(state).map((id) => selectSavedEntries(state, id)), {
        resultEqualityCheck: shallowEqual
    });
}

/** Until all on view are read, only the active one shows, so that the rest are sorted once and not as each arrives. */
const selectEntriesOnView = selectorOfEntries((state) =>
    selectIsScopeLoading(state)
        ? selectScopeIds(state).filter((id) => id === selectActiveId(state))
        : selectScopeIds(state)
);

const selectEveryEntryOnceRead = selectorOfEntries((state) => {
    const ids = selectWorksheetIds(state);
    return ids.every((id) => selectReadStatus(state, id) === 'ready') ? ids : [];
});

/** The one source that every row is scored under. `lacking` is a race that kept it from being the Converter's. */
export const selectScale = createSelector(
    [selectEntriesOnView, (state: RootState) => state.selection.race.source],
    (worksheets, chosen): { source: Source; lacking: Race | null } => {
        const under = (entry: Entry): Race => ({ ...raceOf(entry), source: chosen });
        const odd = chosen !== FALLBACK_SOURCE && worksheets.flat().find((entry) => otherSourceWithTable(under(entry)));
        return odd ? { source: FALLBACK_SOURCE, lacking: under(odd) } : { source: chosen, lacking: null };
    }
);

const selectSource = (state: RootState): Source => selectScale(state).source;

const selectSwimsOnView = createSelector([selectEntriesOnView, selectSource], (worksheets, source) =>
    worksheets.flatMap((entries) => scoreAll(entries, source))
);

/** Empty until every worksheet has been read, since any of them may hold a faster swim. */
export const selectBests = createSelector([selectEveryEntryOnceRead, selectSource], (worksheets, source): Bests =>
    bestsOf(worksheets.flatMap((entries) => scoreAll(entries, source)))
);

export interface SwimmerChip {
    key: string;
    text: string;
    average: number | null;
}

/** Everyone, whose key is empty, and then each name on view. */
export const selectSwimmerChips = createSelector([selectSwimsOnView], (swims): SwimmerChip[] => {
    const sums = new Map<string, { points: number; count: number }>();
    for (const { nameKey, points, counts } of swims) {
        for (const key of counts ? new Set(['', nameKey]) : []) {
            const sum = sums.get(key);
            sums.set(key, { points: (sum?.points ?? 0) + (points ?? 0), count: (sum?.count ?? 0) + 1 });
        }
    }
    return [
        { key: '', text: 'Everyone' },
        ...alphabetical([
            ...new Map(swims.filter(({ nameKey }) => nameKey).map(({ nameKey, entry }) => [nameKey, entry])).values()
        ]).map(({ name }) => ({ key: nameKeyOf(name), text: name }))
    ].map(({ key, text }) => {
        const sum = sums.get(key);
        return { key, text, average: sum ? Math.round(sum.points / sum.count) : null };
    });
});

export const selectSwimRows = createSelector(
    [
        selectSwimsOnView,
        (state: RootState) => state.selection.compare.nameKey,
        (state: RootState) => state.selection.compare.order
    ],
    (swims, nameKey, order) => swims.filter((swim) => !nameKey || swim.nameKey === nameKey).sort(ORDERS[order])
);

export const selectRowTotals = createSelector([selectSwimRows], (rows) => {
    const targets = rows.filter(({ entry }) => entry.isTarget).length;
    const points = rows.reduce((sum, row) => sum + (row.counts ? (row.points ?? 0) : 0), 0);
    return { swims: rows.length - targets, targets, points };
});

export const selectYardstick = createSelector(
    [selectSwimsOnView, (state: RootState) => state.selection.compare.yardstickId],
    (swims, id): ScoredSwim | null => (id && swims.find(({ entry }) => entry.id === id)) || null
);
