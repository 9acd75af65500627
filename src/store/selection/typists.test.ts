import { raceIn, readChecks } from '../../../test/checks';
import { isOnScale, parseTime, pointsIn, tableIdOf } from '../../scoring';

import { keyDeleted, keyTyped, selectionSlice, typingPaused, typingStopped } from './slice';
import { INITIAL_SELECTION } from './state';
import { STOP_MS } from './typingPauses';

jest.unmock('../../scoring/tables.json');

/** Of each kind. */
const PAIRS = Number(process.env.TYPED_PAIRS ?? 3000);
/** The standard deviation of a wait's logarithm. */
const SPREAD = Number(process.env.TYPED_SPREAD ?? 0.4);

const TYPISTS = {
    fast: { key: 200, between: 1100 },
    usual: { key: 350, between: 2200 },
    hesitant: { key: 800, between: 4000 }
};
const SPELLINGS = {
    digits: (time) => time.replace(/\D/g, ''),
    separators: (time) => time,
    tenths: (time) => time.slice(0, -1)
};

function racesWithRealResults() {
    const races = new Map();
    for (const [file, source] of [['wa-results', 'WA'], ['power-points'], ['printed-letters'], ['masters-age-ups']]) {
        for (const row of readChecks(file)) {
            const race = raceIn(row, source);
            const key = [tableIdOf(race), race.stroke, race.distance].join();
            races.set(key, { race, times: [...(races.get(key)?.times ?? []), row.time] });
        }
    }
    return [...races.values()].filter(({ times }) => times.length > 1);
}

let seed = 4640;
const chance = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
const pick = (items) => items[Math.floor(chance() * items.length)];
const waitOf = (median) =>
    median * Math.exp(SPREAD * Math.sqrt(-2 * Math.log(chance())) * Math.cos(2 * Math.PI * chance()));

const DELETE = '⌫';

function textLeft(race, values, typist) {
    let state = { ...INITIAL_SELECTION, race };
    let at = 0;
    for (const value of values) {
        for (const [index, key] of [...value].entries()) {
            const wait = index ? waitOf(typist.key) : Math.max(typist.least ?? 0, waitOf(typist.between));
            at += wait;
            const pause = wait >= STOP_MS ? [typingPaused(), typingStopped()] : [];
            const act =
                key === DELETE ? { type: keyDeleted.type, payload: at } : { type: keyTyped.type, payload: { key, at } };
            state = [...pause, act].reduce(selectionSlice.reducer, state);
        }
    }
    return state.input.text;
}

const anywhereIn = (value, change) => {
    const at = Math.floor(chance() * value.length);
    return value.slice(0, at) + change(value[at]) + value.slice(at + 1);
};
const corrected = (value) => anywhereIn(value, (key) => pick([...'0123456789'.replace(key, '')]) + DELETE + key);
const EVERYONE = Object.values(TYPISTS);

test.each([
    ['clean', EVERYONE, (one, other) => [one, other], 0.987, 1],
    ['hurried', [{ key: 200, between: 400 }], (one, other) => [one, other], 0.989, 5],
    ['with the first corrected', EVERYONE, (one, other) => [corrected(one), other], 0.987, 1],
    ['with the second corrected', EVERYONE, (one, other) => [one, corrected(other)], 0.975, 1],
    [
        'a key short, and typed again',
        EVERYONE.map((typist) => ({ ...typist, least: 2500 })),
        (_, other) => [anywhereIn(other, () => ''), other],
        0.968,
        50
    ]
])('two real results, %s, leave the second', (kind, typists, keysOf, leastRight, mostWrongIn10000) => {
    seed = 4640;
    const races = racesWithRealResults();
    const tally = { right: 0, wrongOnScale: 0 };
    for (let pair = 0; pair < PAIRS; pair++) {
        const { race, times } = pick(races);
        const values = [pick(times), pick(times)].map(pick(Object.values(SPELLINGS)));
        const { hundredths } = parseTime(textLeft(race, keysOf(...values), pick(typists)));
        if (hundredths === parseTime(values[1]).hundredths) tally.right += 1;
        else if (hundredths && isOnScale(pointsIn(race, hundredths))) tally.wrongOnScale += 1;
    }
    if (process.env.TYPED_PAIRS) console.log(kind, tally);
    expect(tally.right / PAIRS).toBeGreaterThanOrEqual(leastRight);
    expect(tally.wrongOnScale / PAIRS).toBeLessThan(mostWrongIn10000 / 10000);
});
