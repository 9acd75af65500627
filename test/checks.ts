import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

export const readChecks = (name) => parse(readFileSync(`data/checks/${name}.csv`), { columns: true });

/** Reads a clean `m:ss.hh` without the parser under test. */
export function hundredthsOf(text) {
    const [hundredths, seconds, minutes = 0] = text.split(/[:.]/).map(Number).reverse();
    return minutes * 6000 + seconds * 100 + hundredths;
}
