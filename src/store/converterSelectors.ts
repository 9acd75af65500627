import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import {
    type AgeGroup,
    AGES,
    atAge,
    type DecimalSeparator,
    type Equivalent,
    equivalents,
    formatPoints,
    formatTime,
    formatTypedTime,
    inPool,
    type Level,
    MAX_POINTS,
    MAX_SHOWN_POINTS,
    MIN_POINTS,
    pointsOf,
    POOLS,
    powerPoints,
    type Race,
    tableIdOf
} from '../scoring';
import { DASH } from '../wording/names';

import { type Conversion, convert } from './conversion';
import type { Field } from './selectionState';
import type { RootState } from './store';
import type { Entry } from './worksheet';

const AGES_ON_CONVERTER = 4;

export const selectRace = (state: RootState): Race => state.selection.race;
export const selectAnchor = (state: RootState): Field => state.selection.input.anchor;
export const selectFocus = (state: RootState): Field => state.selection.input.focus;
export const selectColumns = (state: RootState): AgeGroup[] => state.selection.compare.columns;
export const selectSeparator = (state: RootState): DecimalSeparator => state.settings.decimalSeparator;
export const selectIsLeftHanded = (state: RootState): boolean => state.settings.keypadSide === 'left';

// Every key makes new text, so only the last conversion is worth keeping.
const convertOnce = lruMemoize(convert);

export function selectConversion({ selection: { race, input } }: RootState): Conversion {
    return convertOnce(race, input.anchor, input.text);
}

export const selectLevel = (state: RootState): Level | null => selectConversion(state).level;

/** The points that equivalents stand on, if there are any. */
export const selectLevelPoints = (state: RootState): number | null => pointsOf(selectLevel(state));

export function selectFieldText(state: RootState, field: Field): string {
    const { anchor, text, settled } = state.selection.input;
    const { base, hundredths, points } = selectConversion(state);
    if (field === 'points') {
        if (points !== null) return formatPoints(points);
        return anchor === 'points' ? text : '';
    }
    const separator = selectSeparator(state);
    if (anchor === 'time' && (!settled || hundredths === null)) return formatTypedTime(text, separator);
    if (hundredths !== null) return formatTime(hundredths, separator);
    return base && points !== null ? DASH : '';
}

/** Why the anchor is red. Unfinished text is given a pause, or until the field is left. */
export function selectProblem(state: RootState): string | null {
    const { reading, reason } = selectConversion(state);
    if (reading !== 'incomplete') return reason;
    const { anchor, settled } = state.selection.input;
    if (!settled && !state.feedback.paused) return null;
    return anchor === 'time' ? 'Incomplete: type down to the hundredths' : 'Incomplete: type the points';
}

export function selectIsOffScale(state: RootState): boolean {
    return (selectConversion(state).points ?? 0) > MAX_POINTS;
}

/** What there is to say of points at or past the ends of the scale. */
export function selectPointsHint(state: RootState): string | null {
    const { clamped, points } = selectConversion(state);
    if (clamped) return `Points run from ${MIN_POINTS} to ${MAX_POINTS}`;
    if (!state.feedback.paused) return null;
    if (selectIsOffScale(state)) return `Over ${MAX_POINTS}: check the time and event`;
    return points === 0 ? 'Under 1 point: check the time and event' : null;
}

export function selectPowerPoints(state: RootState): number | null {
    const race = selectRace(state);
    const { hundredths } = selectConversion(state);
    if (hundredths === null || selectIsOffScale(state)) return null;
    return powerPoints(tableIdOf(race), race.stroke, race.distance, hundredths);
}

/** What Save would store, or `null` with no result. */
export function selectResult(state: RootState): Pick<Entry, 'timeHundredths' | 'points' | 'tableVersion'> | null {
    const { base, hundredths, points } = selectConversion(state);
    if (!base || hundredths === null || points === null || points > MAX_SHOWN_POINTS) return null;
    return { timeHundredths: hundredths, points, tableVersion: base.version };
}

export const selectOtherPools = createSelector([selectRace], (race) =>
    POOLS.filter((pool) => pool !== race.pool).map((pool) => inPool(race, pool))
);

function neighboursOf({ gender, ageKey }: AgeGroup): AgeGroup[] {
    const others = AGES.filter((age) => age !== ageKey);
    const first = Math.min(Math.max(0, AGES.indexOf(ageKey) - 2), others.length - AGES_ON_CONVERTER);
    return others.slice(first).map((age) => ({ gender, ageKey: age }));
}

export const selectOtherAges = createSelector([selectRace, selectColumns], (race, columns) =>
    (columns.length ? columns : neighboursOf(race)).slice(0, AGES_ON_CONVERTER).map((group) => atAge(race, group))
);

export function selectEquivalent(state: RootState, race: Race): Equivalent | undefined {
    return equivalents(selectLevel(state), [race])[0];
}
