import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { type AgeKey, AGES, atAge, categoryOf, inPool, isSameGroup, offersPool, POOLS, type Race } from '../../scoring';
import { type Cell, equalCell } from '../compare/columns';
import type { RootState } from '../store';

import { selectColumns, selectLevel, selectRace } from './selectors';

const MOST_AGES = 4;
const OLDEST_CHILD = AGES.indexOf('18');

/** The ages that a swimmer is most likely to ask about, the next one first. */
function suggestedAges(ageKey: AgeKey): (AgeKey | undefined)[] {
    const index = AGES.indexOf(ageKey);
    switch (categoryOf(ageKey)) {
        case 'Youth':
            return [...[1, 2, 4].map((years) => AGES[Math.min(index + years, OLDEST_CHILD)]), 'open'];
        case 'Open':
            return ['12', '16', '40-44', '60-64'];
        case 'Masters':
            return [AGES[index + 1], '25-29', 'open'];
    }
}

export const selectOtherPools = createSelector([selectRace], (race) =>
    POOLS.filter((pool) => pool !== race.pool && offersPool(race.source, pool)).map((pool) => inPool(race, pool))
);

export const selectOtherAges = createSelector([selectRace, selectColumns], (race, columns) => {
    const chosen = columns.filter((group) => !isSameGroup(group, race));
    const suggested = [...new Set(suggestedAges(race.ageKey))].flatMap((ageKey) =>
        ageKey && ageKey !== race.ageKey ? { gender: race.gender, ageKey } : []
    );
    return (chosen.length ? chosen : suggested).slice(0, MOST_AGES).map((group) => atAge(race, group));
});

export const selectPoolsAndNextAge = createSelector([selectOtherPools, selectOtherAges], (pools, ages) => [
    ...pools,
    ...ages.slice(0, 1)
]);

// Every action asks for each figure again, and few change the level.
const figureOnce = weakMapMemoize(equalCell);

export function selectEqualTime(state: RootState, race: Race): Cell {
    return figureOnce(selectLevel(state), race);
}
