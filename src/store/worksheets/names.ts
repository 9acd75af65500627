import type { Entry } from './model';

// There is no roster: a swim's note is its swimmer's name.

export interface Name {
    key: string;
    text: string;
}

/** Notes that differ only in letter case or spacing name one swimmer. */
export function nameKeyOf(note: string): string {
    return note && note.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Puts lane 2 before lane 10, and É with E. A collator would too, but is slow with thousands of names. */
function sortKeyOf(key: string): string {
    return key.normalize('NFD').replace(/[\u0300-\u036f]|\d+/g, (run) => (/\d/.test(run) ? run.padStart(8, '0') : ''));
}

/** The first so many names among the entries, each once and as it is first written, in alphabetical order. */
export function namesIn(entries: Entry[], most = Infinity): Name[] {
    const names = new Map<string, Name & { order: string }>();
    for (const { note } of entries) {
        if (names.size === most) break;
        const key = nameKeyOf(note);
        if (key && !names.has(key)) names.set(key, { key, text: note, order: sortKeyOf(key) });
    }
    return [...names.values()].sort((one, other) => (one.order < other.order ? -1 : 1));
}
