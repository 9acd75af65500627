import { baseTimeOf, type Category, type Race } from '../scoring';

export const MAX_WORKSHEETS = 100;
export const MAX_ENTRIES = 500;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 80;

export interface Worksheet {
    id: string;
    name: string;
    createdAt: string;
}

export interface Entry extends Race {
    id: string;
    worksheetId: string;
    category: Category;
    timeHundredths: number;
    points: number;
    tableVersion: string;
    selected: boolean;
    note: string;
    createdAt: string;
}

export function isOnCurrentEdition(entry: Entry): boolean {
    return baseTimeOf(entry)?.version === entry.tableVersion;
}

/** Counts code points, so that most emoji are one character. */
function lengthOf(text: string): number {
    return [...text].length;
}

function excess(text: string, what: string, limit: number): string | null {
    const length = lengthOf(text.trim());
    return length > limit ? `A ${what} can have ${limit} characters, and this one has ${length}.` : null;
}

export function nameProblem(name: string): string | null {
    const isBlank = /^[\s\u200b-\u200f\u2060]*$/.test(name);
    return isBlank ? 'Enter a name. It cannot be empty or only spaces.' : excess(name, 'name', MAX_NAME_LENGTH);
}

export function noteProblem(note: string): string | null {
    return excess(note, 'note', MAX_NOTE_LENGTH);
}
