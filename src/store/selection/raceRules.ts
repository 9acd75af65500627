import {
    type AgeKey,
    type Category,
    categoryOf,
    COMMON_GROUND,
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

/** The Converter holds another swim: it is not saved yet, and Compare is to show it as it is. */
export function noteNewSwim({ race, input, compare }: SelectionState): void {
    input.savedId = null;
    compare.pool = race.pool;
    compare.gender = race.gender;
}

/** Every change of race passes through here, so that what follows from one is written once. */
export function changeRace(state: SelectionState, change: Partial<Race>): void {
    state.chosenDistance = change.distance ?? state.chosenDistance;
    const race = validRace({ ...state.race, ...change, distance: state.chosenDistance });
    if (isSameRace(state.race, race)) return;

    const category = categoryOf(race.ageKey);
    if (category !== 'Open') state.lastAges[category] = race.ageKey;
    state.race = race;
    state.resumesYouth = false;
    state.input.phase = 'settled';
    noteNewSwim(state);
}

function ageFor({ lastAges }: SelectionState, category: Category): AgeKey {
    return category === 'Open' ? 'open' : lastAges[category];
}

export function changeCategory(state: SelectionState, category: Category): void {
    changeRace(state, { ageKey: ageFor(state, category) });
}

export function changeSource(state: SelectionState, source: Source): void {
    const current = categoryOf(state.race.ageKey);
    const losesCategory = !offersCategory(source, current);
    const kept = state.resumesYouth ? 'Youth' : current;
    changeRace(state, { source, ageKey: ageFor(state, losesCategory ? COMMON_GROUND.category : kept) });
    state.resumesYouth = losesCategory;
}

/** Applies the defaults that differ from `before`, and any other that they need in order to have a table. */
export function applyDefaults(state: SelectionState, defaults: Settings, before?: Settings): void {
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
    changeRace(state, { source, pool, ageKey: ageFor(state, category), gender: take('defaultGender', race.gender) });
}
