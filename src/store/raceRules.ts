import {
    type Category,
    categoryOf,
    inPool,
    isSameRace,
    nearestDistance,
    offersCategory,
    type Pool,
    type Race,
    type Source,
    sourceFor
} from '../scoring';

import type { SelectionState } from './selectionState';

/** The nearest race that the selectors can show. */
export function validRace(race: Race): Race {
    const { ageKey, gender, pool, stroke } = race;
    return {
        source: sourceFor(race.source, ageKey),
        ageKey,
        gender,
        pool,
        stroke,
        distance: nearestDistance(pool, race)
    };
}

/** Every change of race passes through here, so that what follows from one is written once. */
export function changeRace(state: SelectionState, change: Partial<Race>): void {
    const before = state.race;
    const race = validRace({ ...before, ...change });
    if (isSameRace(before, race)) return;

    if (race.pool !== before.pool) state.compare.pool = race.pool;
    if (race.gender !== before.gender) state.compare.gender = race.gender;
    const category = categoryOf(race.ageKey);
    if (category !== 'Open') state.lastAges[category] = race.ageKey;
    state.race = race;
    state.resumesYouth = false;
    state.input.settled = true;
}

export function changePool(state: SelectionState, pool: Pool): void {
    changeRace(state, inPool(state.race, pool));
}

export function changeCategory(state: SelectionState, category: Category): void {
    changeRace(state, { ageKey: category === 'Open' ? 'open' : state.lastAges[category] });
}

export function changeSource(state: SelectionState, source: Source): void {
    if (source === state.race.source) return;
    const leavesYouth = !offersCategory(source, categoryOf(state.race.ageKey));
    const keptAge = state.resumesYouth ? state.lastAges.Youth : state.race.ageKey;
    changeRace(state, { source, ageKey: leavesYouth ? 'open' : keptAge });
    state.resumesYouth = leavesYouth;
}
