import { createScorer } from './scorer';
import type { TableBundle } from './tables';
import bundled from './tables.json';

export * from './ages';
export * from './events';
export * from './format';
export * from './limits';
export type { Grade, Mark, NextMark } from './marks';
export { type ParsedPoints, parsePoints } from './parsePoints';
export { decimalsIn, type ParsedTime, parseTime } from './parseTime';
export * from './race';
export * from './scorer';
export * from './sources';
export * from './standards';
export type * from './tables';

const { editions, tables, standards } = bundled as TableBundle;

export const EDITIONS = editions;

export const {
    pointsFromTime,
    timeFromPoints,
    powerPoints,
    pointsIn,
    timeIn,
    powerPointsIn,
    baseTimeOf,
    scoredUnder,
    otherSourceWithTable,
    pointsOf,
    equivalentIn,
    equivalents,
    standardsOf,
    singleAgeTimesOf,
    letterIn,
    gradeOf
} = createScorer(tables, standards);

/** The name that `gradeOf` is published under. */
export const progressOf = gradeOf;
