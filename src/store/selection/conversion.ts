import { lruMemoize } from '@reduxjs/toolkit';

import {
    type BaseTime,
    baseTimeOf,
    equivalentIn,
    isSameSwim,
    type Level,
    parsePoints,
    parseTime,
    pointsIn,
    pointsOf,
    type Pool,
    type Race,
    type Swim
} from '../../scoring';

import type { Field, SelectionState } from './state';

/** All that follows from a race and the text of the anchor. */
export interface Conversion {
    reading: 'empty' | 'incomplete' | 'invalid' | 'valid';
    /** Why the text is not valid. */
    reason: string | null;
    base: BaseTime | null;
    level: Level | null;
    hundredths: number | null;
    points: number | null;
    /** The points typed were outside the range, and `points` is its nearest end. */
    clamped: boolean;
    /** The pool that the text's course letter names. */
    pool?: Pool;
}

function convert(race: Race, anchor: Field, text: string, swim: Swim | null): Conversion {
    const parsed = anchor === 'time' ? parseTime(text) : parsePoints(text);
    const isEmpty = text.trim() === '' && parsed.kind === 'incomplete';
    const conversion: Conversion = {
        reading: isEmpty ? 'empty' : parsed.kind,
        reason: parsed.kind === 'valid' || isEmpty ? null : parsed.reason,
        base: baseTimeOf(race),
        level: null,
        hundredths: null,
        points: null,
        clamped: false
    };
    if (parsed.kind !== 'valid') return conversion;

    if ('points' in parsed) {
        const { points, clamped } = parsed;
        // A swim stands for the points only while it scores them: locking may clamp, and editions change.
        const level = swim && pointsOf(swim) === points ? swim : { points };
        return { ...conversion, level, hundredths: equivalentIn(level, race).hundredths, points, clamped };
    }
    const { hundredths, pool } = parsed;
    return { ...conversion, level: { race, hundredths }, hundredths, points: pointsIn(race, hundredths), pool };
}

// Every key makes new text, so only the last result is worth keeping.
const convertOnce = lruMemoize(convert);

export function conversionOf({ race, input }: Pick<SelectionState, 'race' | 'input'>): Conversion {
    return convertOnce(race, input.anchor, input.text, input.swim);
}

/** Whether the time on show is the one that was typed. Any other was worked out from points, and is a target. */
export function showsTypedTime(state: SelectionState): boolean {
    const { race, input } = state;
    const { hundredths } = conversionOf(state);
    if (input.anchor === 'time' && !input.isDerived) return true;
    return input.swim !== null && hundredths !== null && isSameSwim(input.swim, { race, hundredths });
}
