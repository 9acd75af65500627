import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

export const readData = (name) => parse(readFileSync(`data/${name}.csv`), { columns: true });
export const readChecks = (name) => readData(`checks/${name}`);

/** Reads `m:ss.hh`, and any mark after it, without the parser under test. */
export function hundredthsOf(text) {
    const [hundredths, seconds, minutes = 0] = text.split(/[:.]/).map(parseFloat).reverse();
    return minutes * 6000 + seconds * 100 + hundredths;
}

/** The race of a row of `data/`. */
export function raceIn({ age = 'open', gender, pool, stroke, distance }, source = 'USA') {
    return { source, ageKey: age, gender, pool, stroke, distance: Number(distance) };
}
