import {
    type AgeKey,
    ageUnder,
    type Category,
    categoryOf,
    isSameRace,
    nearestDistance,
    offersCategory,
    offersPool,
    type Race,
    raceOf,
    type Source,
    sourceFor
} from '../../scoring';
import type { Settings } from '../settings';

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
    if (isSameRace(state.race, race)) return;

    const category = categoryOf(race.ageKey);
    if (category !== 'Open') state.lastAges[category] = race.ageKey;
    state.race = race;
    state.input.phase = 'settled';
    resetCompareView(state);
}

function ageFor({ lastAges }: SelectionState, category: Category): AgeKey {
    return category === 'Open' ? 'open' : lastAges[category];
}

export function changeCategory(state: SelectionState, category: Category): void {
    changeRace(state, { ageKey: ageFor(state, category) });
}

export function changeSource(state: SelectionState, source: Source): void {
    const { race, swimmer, resumesYouth, lastAges } = state;
    const hers = swimmer?.group?.ageKey;
    const meant = hers && ageUnder(race.source, hers) === race.ageKey ? hers : race.ageKey;
    const ageKey = resumesYouth ? lastAges.Youth : meant;
    changeRace(state, { source, ageKey: ageUnder(source, ageKey) });
    state.resumesYouth = state.race.ageKey !== ageKey;
}

/** The defaults that differ from `before`, and any other that they need in order to have a table. */
export function raceByDefaults(state: SelectionState, defaults: Settings, before?: Settings): Race {
    const { race } = state;
    const take = <Name extends keyof Settings>(name: Name, current: Settings[Name]): Settings[Name] =>
        defaults[name] === before?.[name] ? current : defaults[name];

    let source = take('defaultSource', race.source);
    let category = take('defaultCategory', categoryOf(race.ageKey));
    let pool = take('defaultPool', race.pool);
    const isAnotherTable = source !== race.source || category !== categoryOf(race.ageKey) || pool !== race.pool;
    if (isAnotherTable && !(offersCategory(source, category) && offersPool(source, pool))) {
        ({ defaultSource: source, defaultCategory: category, defaultPool: pool } = defaults);
    }
    return { ...race, source, pool, ageKey: ageFor(state, category), gender: take('defaultGender', race.gender) };
}
