import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Gender } from '../../scoring';

/** Letter case, spacing and the shape of an apostrophe or a hyphen make no other name. */
export const nameKeyOf = weakMapMemoize((name: string): string =>
    name
        .normalize()
        .replace(/[\s\u00ad\u200b-\u200f\u2060]/g, '')
        .replace(/[‘’‛ʻʼ′´`＇]/g, "'")
        .replace(/[\u2010-\u2015−－]/g, '-')
        .toLowerCase()
);

/** A swimmer is a name and a gender. An unnamed swim is nobody's, and its key is empty. */
export function swimmerKeyOf({ name, gender }: { name: string; gender: Gender }): string {
    const key = nameKeyOf(name);
    return key && `${key} ${gender}`;
}

/** Puts lane 2 before lane 10, and É with E. A collator would too, but is slow with thousands of names. */
function sortKeyOf(name: string): string {
    return name
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]|\d+/g, (run) => (/\d/.test(run) ? run.padStart(8, '0') : ''));
}

export function alphabetical<Named extends { name: string }>(all: Named[]): Named[] {
    return all
        .map((each) => ({ each, order: sortKeyOf(each.name) }))
        .sort((one, other) => (one.order < other.order ? -1 : 1))
        .map(({ each }) => each);
}
