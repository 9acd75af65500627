import {
    type BaseTime,
    baseTimeOf,
    type Level,
    parsePoints,
    parseTime,
    pointsFromTime,
    type Race,
    tableIdOf,
    timeFromPoints
} from '../scoring';

import type { Field } from './selectionState';

/** All that follows from a race and the text of the anchor. */
export interface Conversion {
    reading: 'empty' | 'incomplete' | 'invalid' | 'valid';
    /** Why the text is invalid. */
    reason: string | null;
    base: BaseTime | null;
    level: Level | null;
    hundredths: number | null;
    points: number | null;
    /** The points typed were outside the range, and `points` is its nearest end. */
    clamped: boolean;
}

export function convert(race: Race, anchor: Field, text: string): Conversion {
    const parsed = anchor === 'time' ? parseTime(text) : parsePoints(text);
    const conversion: Conversion = {
        reading: text.trim() === '' && parsed.kind === 'incomplete' ? 'empty' : parsed.kind,
        reason: parsed.kind === 'invalid' ? parsed.reason : null,
        base: baseTimeOf(race),
        level: null,
        hundredths: null,
        points: null,
        clamped: false
    };
    if (parsed.kind !== 'valid') return conversion;

    if ('points' in parsed) {
        const { points, clamped } = parsed;
        const hundredths = timeFromPoints(tableIdOf(race), race.stroke, race.distance, points);
        return { ...conversion, level: { points }, hundredths, points, clamped };
    }
    const { hundredths } = parsed;
    const points = pointsFromTime(tableIdOf(race), race.stroke, race.distance, hundredths);
    return { ...conversion, level: { race, hundredths }, hundredths, points };
}
