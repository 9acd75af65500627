import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { FALLBACK_SOURCE, otherSourceWithTable, type Race, raceOf, type Source } from '../../scoring';
import type { CompareState } from '../selection/state';
import type { RootState } from '../store';
import { alphabetical } from '../swimmers/names';
import { selectEntriesOf, selectSwimmerOf, type Swimmer } from '../swimmers/selectors';
import { type Entry, MAX_ENTRIES } from '../worksheets/model';
import {
    selectActiveId,
    selectEntry,
    selectorOfEach,
    selectReadStatus,
    selectSavedEntries,
    selectUnsavedIds,
    selectWorksheetIds
} from '../worksheets/selectors';

import { historyOf } from './history';
import { inOrder } from './orders';
import { isNarrowedTo, selectIsScopeLoading, selectScopeIds } from './scope';
import { type ScoredSwim, scoreEntry } from './scoredSwim';

const selectCompare = (state: RootState): CompareState => state.selection.compare;

/** Until all on view are read, only the active one shows, so that the rest are sorted once and not as each arrives. */
function selectShownIds(state: RootState, isPartial = selectIsScopeLoading(state)): string[] {
    return selectScopeIds(state).filter((id) => !isPartial || id === selectActiveId(state));
}

function selectAreAllRead(state: RootState): boolean {
    return selectWorksheetIds(state).every((id) => selectReadStatus(state, id) === 'ready');
}

const selectEntriesOnView = selectorOfEach(selectShownIds, selectSavedEntries);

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
    [(state: RootState) => selectScale(state).source, (state: RootState) => state.worksheets.list.entities],
    (source, worksheets) => (entry: Entry) => scoreEntry(source, worksheets[entry.worksheetId]?.day ?? null, entry)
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

export interface SwimmerChip extends Swimmer {
    average: number | null;
}

export const selectSwimmerChips = createSelector(
    [selectSwimsOnView, selectSwimmerOf],
    (swims, swimmerOf): SwimmerChip[] => {
        const sums = new Map<string, { points: number; count: number }>();
        for (const { swimmerKey, points, counts } of swims) {
            const sum = sums.get(swimmerKey) ?? { points: 0, count: 0 };
            sums.set(swimmerKey, counts ? { points: sum.points + (points ?? 0), count: sum.count + 1 } : sum);
        }
        return alphabetical(
            [...sums].flatMap(([key, { points, count }]) => {
                const swimmer = swimmerOf(key);
                return swimmer ? { ...swimmer, average: count ? Math.round(points / count) : null } : [];
            })
        );
    }
);

/** The swimmer that the rows are narrowed to. */
export function selectChosenChip(state: RootState): SwimmerChip | undefined {
    const compare = selectCompare(state);
    return compare.nameKey ? selectSwimmerChips(state).find((chip) => isNarrowedTo(compare, chip)) : undefined;
}

function selectorOfRows(selectWorksheets: (state: RootState) => Entry[][]): (state: RootState) => ScoredSwim[] {
    const selectNarrowing = lruMemoize(
        (state: RootState) => {
            const { order, nameKey, nameGender } = selectCompare(state);
            return { order, nameKey, nameGender };
        },
        { resultEqualityCheck: shallowEqual }
    );
    return createSelector(
        [selectWorksheets, selectNarrowing, selectScorer, selectHistory],
        (worksheets, view, score, history) =>
            inOrder(
                worksheets
                    .flat()
                    .filter((entry) => !view.nameKey || isNarrowedTo(view, entry))
                    .map(score),
                view.order,
                history
            )
    );
}

export const selectSwimRows = selectorOfRows(selectEntriesOnView);
export const selectActiveRows = selectorOfRows(
    selectorOfEach((state) => selectShownIds(state, true), selectSavedEntries)
);

/** So many swims take several frames to score, and the active worksheet's rows need not wait for that. */
export function selectHasManyRows(state: RootState): boolean {
    return (
        selectEntriesOnView(state).reduce((sum, { length }) => sum + length, 0) > MAX_ENTRIES &&
        selectActiveRows(state).length > 0
    );
}

export function selectYardstick(state: RootState): ScoredSwim | null {
    const [entry] = selectScopeIds(state).flatMap(
        (id) => selectEntry(state, id, selectCompare(state).yardstickId ?? '') ?? []
    );
    const swim = entry && selectScorer(state)(entry);
    return swim && !swim.isOffScale ? swim : null;
}
