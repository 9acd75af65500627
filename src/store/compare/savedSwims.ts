import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { FALLBACK_SOURCE, otherSourceWithTable, type Race, raceOf, type Source } from '../../scoring';
import { dayBorne } from '../now';
import { selectCompare } from '../selection/selectors';
import type { RootState } from '../store';
import { alphabetical } from '../swimmers/names';
import { selectEntriesOf, selectSwimmerOf } from '../swimmers/selectors';
import type { Entry } from '../worksheets/model';
import {
    selectEntry,
    selectorOfEach,
    selectSavedEntries,
    selectUnread,
    selectUnsavedIds
} from '../worksheets/selectors';

import { historyOf } from './history';
import { likelyAges } from './likelyAge';
import { inOrder } from './orders';
import { isNarrowedTo, selectIsScopeLoading, selectScopeIds } from './scope';
import { type ScoredSwim, scoreEntry } from './scoredSwim';

const selectAreAllRead = (state: RootState): boolean => selectUnread(state).length === 0;

/** There are none until all on view are read, so that they are sorted once and not as each arrives. */
const selectEntriesOnView = selectorOfEach(
    (state) => (selectIsScopeLoading(state) ? [] : selectScopeIds(state)),
    selectSavedEntries
);

/** The one source that every row is scored under. `lacking` is a race that kept it from being the Converter's. */
export const selectScale = createSelector(
    [selectEntriesOnView, (state: RootState) => state.selection.race.source],
    (worksheets, chosen): { source: Source; lacking: Race | null } => {
        const under = (entry: Entry): Race => ({ ...raceOf(entry), source: chosen });
        const odd = chosen !== FALLBACK_SOURCE && worksheets.flat().find((entry) => otherSourceWithTable(under(entry)));
        return odd ? { source: FALLBACK_SOURCE, lacking: under(odd) } : { source: chosen, lacking: null };
    }
);

const selectScorer = createSelector(
    [
        (state: RootState) => selectScale(state).source,
        (state: RootState) => state.worksheets.list.entities,
        selectEntriesOf
    ],
    (source, worksheets, entriesOf) => {
        const datedAs = ({ worksheetId }: Entry): string | null => worksheets[worksheetId]?.day ?? null;
        const likelyAgeOf = likelyAges(entriesOf, (entry) => dayBorne(datedAs(entry), entry.createdAt));
        return (entry: Entry) => scoreEntry(source, datedAs(entry), likelyAgeOf(entry), entry);
    }
);

const selectSwimsOnView = createSelector([selectEntriesOnView, selectScorer], (worksheets, score) =>
    worksheets.flat().map(score)
);

/** No swimmer has one until every worksheet has been read, since any of them may hold a faster swim. */
export const selectHistory = createSelector(
    [selectAreAllRead, selectEntriesOf, selectUnsavedIds, selectScorer, selectSwimmerOf, selectScopeIds],
    (areAllRead, entriesOf, unsavedIds, score, swimmerOf, onView) => {
        const swimsOf = weakMapMemoize((key: string) =>
            (areAllRead ? entriesOf(key) : []).filter(({ id }) => !unsavedIds.includes(id)).map(score)
        );
        return historyOf(swimsOf, swimmerOf, onView);
    }
);

export const selectSwimmersOnView = createSelector([selectSwimsOnView, selectSwimmerOf], (swims, swimmerOf) =>
    alphabetical([...new Set(swims.map(({ swimmerKey }) => swimmerKey))].flatMap((key) => swimmerOf(key) ?? []))
);

const selectNarrowedSwims = createSelector(
    [
        selectSwimsOnView,
        (state: RootState) => selectCompare(state).nameKey,
        (state: RootState) => selectCompare(state).nameGender
    ],
    (swims, nameKey, nameGender) =>
        swims.filter(({ entry }) => !nameKey || isNarrowedTo({ nameKey, nameGender }, entry))
);

export const selectSwimRows = createSelector(
    [selectNarrowedSwims, (state: RootState) => selectCompare(state).order, selectHistory],
    inOrder
);

export function selectYardstick(state: RootState): ScoredSwim | null {
    const [entry] = selectScopeIds(state).flatMap(
        (id) => selectEntry(state, id, selectCompare(state).yardstickId ?? '') ?? []
    );
    const swim = entry && selectScorer(state)(entry);
    return swim && !swim.isOffScale ? swim : null;
}
