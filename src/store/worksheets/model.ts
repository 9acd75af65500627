import * as v from 'valibot';

import { baseTimeOf, CATEGORIES, type Race } from '../../scoring';
import { count, date, flag, id, raceFields, text, words } from '../fields';

export const MAX_WORKSHEETS = 100;
export const MAX_ENTRIES = 500;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 80;

export const worksheetSchema = v.object({ id, name: words, createdAt: date });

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
    note: text,
    createdAt: date
});

export type Worksheet = v.InferOutput<typeof worksheetSchema>;
export type Entry = v.InferOutput<typeof entrySchema>;

/** A swim that Save has taken, before storage has said which worksheet it goes to. */
export type WaitingEntry = Omit<Entry, 'worksheetId'>;

export function oldestFirst(one: Entry, other: Entry): number {
    return Number(one.createdAt > other.createdAt) - Number(one.createdAt < other.createdAt);
}

export function isOnCurrentEdition(entry: Race & { tableVersion: string }): boolean {
    return baseTimeOf(entry)?.version === entry.tableVersion;
}

function excess(typed: string, what: string, limit: number): string | null {
    // Code points, so that most emoji are one character.
    const { length } = [...typed.trim()];
    return length > limit ? `A ${what} can have ${limit} characters, and this one has ${length}.` : null;
}

export function nameProblem(name: string): string | null {
    const isBlank = /^[\s\u200b-\u200f\u2060]*$/.test(name);
    return isBlank ? 'Enter a name. It cannot be empty or only spaces.' : excess(name, 'name', MAX_NAME_LENGTH);
}

export function noteProblem(note: string): string | null {
    return excess(note, 'note', MAX_NOTE_LENGTH);
}
