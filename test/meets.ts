import { pointsIn } from '../src/scoring';

import { storedWorksheets } from './storedWorksheets';

const YARDS = { source: 'USA', category: 'Youth', pool: 'SCY', stroke: 'FR', tableVersion: 'usa-2024-2028' };

/** An entry in yards, from `'Sister F 13 IM 200'` and its time in hundredths. A name of `-` is none. */
export function yards(swim, timeHundredths, changes = {}) {
    const [distance, stroke, ageKey, gender, ...words] = swim.split(' ').reverse();
    const name = words.reverse().join(' ').replace(/^-$/, '');
    const entry = { ...YARDS, name, gender, ageKey, stroke, distance: Number(distance), timeHundredths, ...changes };
    return { points: pointsIn(entry, timeHundredths) ?? 0, ...entry };
}

/** Stored keys for worksheets that hold these entries, newest first and a month apart. The first is active. */
export function storedMeets(...meets) {
    return storedWorksheets(
        meets.map(({ length }) => length),
        (index, sheet) => ({
            createdAt: new Date(Date.UTC(2027, -sheet, 6, 10, index)).toISOString(),
            ...meets[sheet][index]
        })
    );
}

/** One empty worksheet with a name and a date. */
export function datedMeet(name, day) {
    const keys = Object.entries(storedWorksheets([0]));
    return Object.fromEntries(
        keys.map(([key, text]) => [key, text.replace('Meet 0', name).replace('null', `"${day}"`)])
    );
}

const OTHERS = ['Lane 1 F 12', 'Lane 2 F 12', 'Lane 3 F 13', 'Lane 4 F 13', 'Lane 5 M 10', 'Lane 6 M 10'];

/** Three meets of eight swimmers, among them a sister and her brother. */
export const threeMeets = () =>
    storedMeets(
        ...[0, 1, 2].map((meet) => [
            yards('Brother M 10 FR 50', [3402, 3470, 3555][meet]),
            yards('Sister F 13 IM 200', [15800, 15650, 16100][meet]),
            yards('Sister F 13 FR 50', [2890, 2938, 3010][meet]),
            ...OTHERS.map((swimmer, lane) => yards(`${swimmer} FR 50`, 2950 + lane * 130 + ((meet + lane) % 3) * 41))
        ])
    );
