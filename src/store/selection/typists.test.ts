import { raceIn, readChecks } from '../../../test/checks';
import { isOnScale, parseTime, pointsIn, tableIdOf } from '../../scoring';

import { INITIAL_SELECTION } from './state';
import { looksFinished, typeKey } from './typing';
import { STOP_MS } from './typingPauses';

jest.unmock('../../scoring/tables.json');

/** For each typist and spelling. */
const PAIRS = Number(process.env.TYPED_PAIRS ?? 5000);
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

function textLeft(race, values, typist) {
    const state = JSON.parse(JSON.stringify({ ...INITIAL_SELECTION, race }));
    let at = 0;
    for (const value of values) {
        for (const [index, key] of [...value].entries()) {
            const wait = waitOf(index === 0 ? typist.between : typist.key);
            if (wait >= STOP_MS && looksFinished(state)) state.input.phase = 'finished';
            typeKey(state, key, (at += wait));
        }
    }
    return state.input.text;
}

test('typists of every speed are left with their second result, and next to never with a likely wrong one', () => {
    const races = racesWithRealResults();
    const tally = { pairs: 0, right: 0, wrongOnScale: 0 };
    for (const typist of Object.values(TYPISTS)) {
        for (const spell of Object.values(SPELLINGS)) {
            for (let pair = 0; pair < PAIRS; pair++) {
                const { race, times } = pick(races);
                const values = [spell(pick(times)), spell(pick(times))];
                const { hundredths } = parseTime(textLeft(race, values, typist));
                tally.pairs += 1;
                if (hundredths === parseTime(values[1]).hundredths) tally.right += 1;
                else if (hundredths && isOnScale(pointsIn(race, hundredths))) tally.wrongOnScale += 1;
            }
        }
    }
    if (process.env.TYPED_PAIRS) console.log(tally);
    expect(tally.right / tally.pairs).toBeGreaterThanOrEqual(0.98);
    expect(tally.wrongOnScale / tally.pairs).toBeLessThan(1 / 10000);
});
