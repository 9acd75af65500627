import * as v from 'valibot';

import { baseTimeOf, CATEGORIES, categoryOf, isOnScale, pointsOf, type Race, raceOf, type Swim } from '../../scoring';
import { noonOf } from '../../wording/dates';
import { DATE_TOO_FAR, tooLong, UNFINISHED_DATE } from '../../wording/worksheets';
import { count, date, flag, id, raceFields, text, words } from '../fields';

export const MAX_WORKSHEETS = 100;
export const MAX_ENTRIES = 500;
const MAX_LENGTHS = { worksheet: 40, swimmer: 80, note: 80 };

/** A day on the calendar, which is the same in every time zone. */
const daySchema = v.pipe(v.string(), v.isoDate(), v.minValue('1900'));

export const worksheetSchema = v.object({
    id,
    name: words,
    day: v.fallback(v.nullable(daySchema), null),
    createdAt: date
});

export const entrySchema = v.object({
    id,
    worksheetId: text,
    ...raceFields,
    category: v.picklist(CATEGORIES),
    timeHundredths: count,
    points: count,
    tableVersion: v.fallback(words, 'unknown'),
    /** Its time was worked out from points, and not typed. */
    isTarget: flag,
    selected: flag,
    /** The swimmer's, or empty. */
    name: text,
    note: text,
    createdAt: date
});

export type Worksheet = v.InferOutput<typeof worksheetSchema>;
export type Entry = v.InferOutput<typeof entrySchema>;

/** A swim that Save has taken, before storage has said which worksheet it goes to. */
export type WaitingEntry = Omit<Entry, 'worksheetId'>;

/** All that the Converter says of a swim, and so all that a correction changes. */
export type Result = Omit<Entry, 'id' | 'worksheetId' | 'selected' | 'name' | 'note' | 'createdAt'>;

export function resultOf(entry: Result): Result {
    const { category, timeHundredths, points, tableVersion, isTarget } = entry;
    return { ...raceOf(entry), category, timeHundredths, points, tableVersion, isTarget };
}

export const swimOf = (result: Result): Swim => ({ race: raceOf(result), hundredths: result.timeHundredths });

/** `null` where the swim has no score that can be saved. */
export function resultFor(swim: Swim, points = pointsOf(swim), isTarget = false): Result | null {
    const { race, hundredths: timeHundredths } = swim;
    const tableVersion = baseTimeOf(race)?.version;
    if (!tableVersion || points === null) return null;
    return { ...race, category: categoryOf(race.ageKey), timeHundredths, points, tableVersion, isTarget };
}

/** It was really swum and is on the scale, and so it is in totals and bests. */
export function counts({ isTarget }: Pick<Entry, 'isTarget'>, points: number | null): boolean {
    return !isTarget && isOnScale(points);
}

/** A typed time that scores off the scale is most likely a mistake. */
export function isOffScale({ isTarget }: Pick<Entry, 'isTarget'>, points: number | null): boolean {
    return !isTarget && !isOnScale(points);
}

export function isOnCurrentEdition(entry: Race & { tableVersion: string }): boolean {
    return baseTimeOf(entry)?.version === entry.tableVersion;
}

export function isBlank(typed: string): boolean {
    return /^[\s\p{Cf}]*$/u.test(typed);
}

export function lengthProblem(field: keyof typeof MAX_LENGTHS, typed: string): string | null {
    // Code points, so that most emoji are one character.
    const { length } = [...typed.trim()];
    return length > MAX_LENGTHS[field] ? tooLong(field === 'note' ? field : 'name', MAX_LENGTHS[field], length) : null;
}

/** A day far ahead is most likely one of last year, and would put its swims after every real one. */
export function dayProblem(day: string): string | null {
    if (!v.is(daySchema, day)) return UNFINISHED_DATE;
    const today = new Date();
    return noonOf(day) > new Date(today.getFullYear(), today.getMonth() + 1, today.getDate() + 1) ? DATE_TOO_FAR : null;
}
