import {
    type AgeKey,
    ageUnder,
    type Category,
    categoryOf,
    equivalentIn,
    inPool,
    isSameGroup,
    offersCategory,
    offersPool,
    pointsIn,
    POOLS,
    type Source,
    sourceFor
} from '../../scoring';
import type { Settings } from '../settings';

import { conversionOf } from './conversion';
import { lockAndFocus, lockDerived } from './lockRules';
import { changeRace } from './raceRules';
import type { SelectionState } from './state';

/** The age that the one on screen stands for: under a source with no Youth table, Open may be a child. */
function ageMeant({ race, correction, swimmer, resumesYouth, lastAges }: SelectionState): AgeKey {
    const chosen = swimmer?.group?.gender === race.gender ? swimmer.group.ageKey : null;
    const meant = correction ? correction.herAge : resumesYouth ? lastAges.Youth : chosen;
    return meant && ageUnder(race.source, meant) === race.ageKey ? meant : race.ageKey;
}

function ageIn(state: SelectionState, category: Category): AgeKey {
    if (category === 'Open') return 'open';
    const meant = ageMeant(state);
    return categoryOf(meant) === category ? meant : state.lastAges[category];
}

/** Locks what the points are worth under a source: the score of the swim behind them, or else of their time. */
function keepLevel(state: SelectionState, source: Source, ageKey: AgeKey): void {
    const { level } = conversionOf(state);
    const inPools = POOLS.map((pool) => equivalentIn(level, inPool(state.race, pool))).reverse();
    for (const { race, hundredths } of level && 'race' in level ? [level, ...inPools] : inPools) {
        // A swim at another age than the one on screen keeps its own, or it would be another level.
        const age = ageUnder(source, isSameGroup(race, state.race) ? ageKey : race.ageKey);
        const points = hundredths && pointsIn({ ...race, source, ageKey: age }, hundredths);
        if (points !== null) return lockDerived(state, 'points', String(points));
    }
}

/** The one way to change the source. It keeps the time, or the level of points that have none. */
export function changeSource(state: SelectionState, source: Source, ageKey = ageMeant(state)): void {
    if (source === state.race.source) return;
    const { pool, gender } = state.compare;
    if (state.input.text) lockAndFocus(state, 'time');
    if (state.input.anchor === 'points') keepLevel(state, source, ageKey);
    changeRace(state, { source, ageKey: ageUnder(source, ageKey) });
    Object.assign(state.compare, { pool, gender });
    state.resumesYouth = state.race.ageKey !== ageKey;
}

/** Where Open stands for a child, Youth is no other age: it only changes the source. */
export function changeCategory(state: SelectionState, category: Category): void {
    const ageKey = ageIn(state, category);
    if (ageKey === ageMeant(state)) changeSource(state, sourceFor(state.race.source, ageKey));
    else changeRace(state, { ageKey });
}

/** Applies the defaults that differ from `before`, and the default source where one of those needs it. */
export function applyDefaults(state: SelectionState, defaults: Settings, before?: Settings): void {
    const { race } = state;
    const changed = <Name extends keyof Settings>(name: Name): Settings[Name] | undefined =>
        defaults[name] === before?.[name] ? undefined : defaults[name];
    const [category, pool, gender] = [changed('defaultCategory'), changed('defaultPool'), changed('defaultGender')];
    const ageKey = category && ageIn(state, category);

    const lacksTable = (category && !offersCategory(race.source, category)) || (pool && !offersPool(race.source, pool));
    if (lacksTable || changed('defaultSource')) changeSource(state, defaults.defaultSource, ageKey);
    changeRace(state, { ageKey: ageKey ?? state.race.ageKey, pool: pool ?? race.pool, gender: gender ?? race.gender });
    if (category ?? pool ?? gender) state.resumesYouth = false;
}
