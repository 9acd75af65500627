import { categoryOf, isSameRace, nearestDistance, type Race, raceOf, sourceFor } from '../../scoring';

import type { SelectionState } from './state';

/** The nearest race that the pickers can show. A distance's partner in another pool is also its nearest. */
export function validRace(race: Race): Race {
    return { ...raceOf(race), source: sourceFor(race.source, race.ageKey), distance: nearestDistance(race.pool, race) };
}

/** Compare's pool and gender return to the Converter's whenever that holds another swim. */
export function resetCompareView({ race, compare }: SelectionState): void {
    compare.pool = race.pool;
    compare.gender = race.gender;
}

/** Every change of race passes through here, so that what follows from one is written once. */
export function changeRace(state: SelectionState, change: Partial<Race>): void {
    const race = validRace({ ...state.race, ...change });
    const category = categoryOf(race.ageKey);
    if (category !== 'Open') state.lastAges[category] = race.ageKey;
    if (category === 'Youth' && state.correction) state.correction.herAge = race.ageKey;
    if (isSameRace(state.race, race)) return;

    state.race = race;
    state.input.phase = 'settled';
    resetCompareView(state);
}
