import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { FALLBACK_SOURCE, otherSourceWithTable, type Race, raceOf, type Source } from '../../scoring';
import type { CompareState } from '../selection/state';
import type { RootState } from '../store';
import { alphabetical, swimmerKeyOf } from '../swimmers/names';
import { selectSwimmers, type Swimmer } from '../swimmers/selectors';
import type { Entry } from '../worksheets/model';
import {
    selectActiveId,
    selectorOfEach,
    selectReadStatus,
    selectSavedEntries,
    selectWorksheet,
    selectWorksheetIds
} from '../worksheets/selectors';

import { historyOf } from './history';
import { inOrder } from './orders';
import { isNarrowedTo, selectIsScopeLoading, selectScopeIds } from './scope';
import { type ScoredSwim, scoreEntry } from './scoredSwim';

const selectCompare = (state: RootState): CompareState => state.selection.compare;

/** Until all on view are read, only the active one shows, so that the rest are sorted once and not as each arrives. */
function selectShownIds(state: RootState): string[] {
    return selectIsScopeLoading(state)
        ? selectScopeIds(state).filter((id) => id === selectActiveId(state))
        : selectScopeIds(state);
}

/** None until every worksheet has been read, since any of them may hold a faster swim. */
function selectIdsOnceRead(state: RootState): string[] {
    const ids = selectWorksheetIds(state);
    return ids.every((id) => selectReadStatus(state, id) === 'ready') ? ids : [];
}

/** The one source that every row is scored under. `lacking` is a race that kept it from being the Converter's. */
export const selectScale = createSelector(
    [selectorOfEach(selectShownIds, selectSavedEntries), (state: RootState) => state.selection.race.source],
    (worksheets, chosen): { source: Source; lacking: Race | null } => {
        const under = (entry: Entry): Race => ({ ...raceOf(entry), source: chosen });
        const odd = chosen !== FALLBACK_SOURCE && worksheets.flat().find((entry) => otherSourceWithTable(under(entry)));
        return odd ? { source: FALLBACK_SOURCE, lacking: under(odd) } : { source: chosen, lacking: null };
    }
);

const scoreAll = weakMapMemoize((entries: Entry[], source: Source, day: string | null) =>
    entries.map((each) => scoreEntry(each, source, day))
);

function selectScored(state: RootState, id: string): ScoredSwim[] {
    return scoreAll(selectSavedEntries(state, id), selectScale(state).source, selectWorksheet(state, id)?.day ?? null);
}

const selectSwimsOnView = createSelector([selectorOfEach(selectShownIds, selectScored)], (worksheets) =>
    worksheets.flat()
);

export const selectHistory = createSelector(
    [selectorOfEach(selectIdsOnceRead, selectScored), selectSwimmers, selectScopeIds],
    (worksheets, swimmers, onView) => historyOf(worksheets.flat(), swimmers, onView)
);

export interface SwimmerChip extends Swimmer {
    average: number | null;
}

export const selectSwimmerChips = createSelector(
    [selectSwimsOnView, selectSwimmers],
    (swims, swimmers): SwimmerChip[] => {
        const sums = new Map<string, { points: number; count: number }>();
        for (const { swimmerKey, points, counts } of swims) {
            const sum = sums.get(swimmerKey) ?? { points: 0, count: 0 };
            sums.set(swimmerKey, counts ? { points: sum.points + (points ?? 0), count: sum.count + 1 } : sum);
        }
        return alphabetical(
            [...sums].flatMap(([key, { points, count }]) => {
                const swimmer = swimmers.get(key);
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

export const selectSwimRows = createSelector(
    [selectSwimsOnView, selectChosenChip, (state: RootState) => selectCompare(state).order, selectHistory],
    (swims, chip, order, history) => {
        const key = chip && swimmerKeyOf(chip);
        return inOrder(key ? swims.filter(({ swimmerKey }) => swimmerKey === key) : swims, order, history);
    }
);

export const selectYardstick = createSelector(
    [selectSwimsOnView, (state: RootState) => selectCompare(state).yardstickId],
    (swims, id): ScoredSwim | null => (id && swims.find((swim) => swim.entry.id === id && !swim.isOffScale)) || null
);
