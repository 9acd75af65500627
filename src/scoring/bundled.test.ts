import * as fc from 'fast-check';

import { hundredthsOf, raceIn, readData } from '../../test/checks';

import bundled from './tables.json';

import {
    AGES_OF,
    baseTimeOf,
    equivalents,
    eventsOf,
    LETTERS,
    MAX_HUNDREDTHS,
    pointsIn,
    pointsOf,
    powerPointsIn,
    gradeOf,
    timeIn
} from '.';

// What must hold of the bundled tables in any season.
jest.unmock('./tables.json');

const RACES = Object.keys(bundled.tables)
    .flatMap((id) => {
        const [source, , ageKey, gender, pool] = id.split(':');
        return eventsOf(pool).map((event) => ({ source, ageKey, gender, pool, ...event }));
    })
    .filter(baseTimeOf);

const STANDARDS = readData('usa-standards');

test('every single-age A time scores exactly 500', () => {
    const singleAges = STANDARDS.filter(({ age }) => !age.includes('-'));
    expect(new Set(singleAges.map((row) => pointsIn(raceIn(row), hundredthsOf(row.A))))).toEqual(new Set([500]));
});

test('every age-group standard earns its letter at each age of its group, and one hundredth slower does not', () => {
    const marks = STANDARDS.filter(({ age }) => age.includes('-')).flatMap((row) =>
        (row.age === '10-under' ? ['8', '9', '10'] : row.age.split('-')).flatMap((age) =>
            LETTERS.map((letter) => ({ race: raceIn({ ...row, age }), letter, time: hundredthsOf(row[letter]) }))
        )
    );
    const misses = marks.filter(
        ({ race, letter, time }) =>
            gradeOf(race, time).letter !== letter ||
            gradeOf(race, time + 1).letter !== (LETTERS[LETTERS.indexOf(letter) - 1] ?? null)
    );
    expect(marks.length).toBeGreaterThan(6000);
    // Those few pass 1500 points, and so are no mark.
    expect(misses.map(({ race, time }) => [race.ageKey, pointsIn(race, time) > 1500])).toEqual(
        Array(6).fill(['8', true])
    );
    expect(misses.map(({ race }) => gradeOf(race, null).ladder.length)).toEqual(Array(6).fill(5));
});

test('no USA Masters band on the curve is faster than a younger one', () => {
    const curved = RACES.filter((race) => baseTimeOf(race).record);
    const faster = curved.filter((race) => {
        const younger = baseTimeOf({
            ...race,
            ageKey: AGES_OF.Masters[AGES_OF.Masters.indexOf(race.ageKey) - 1] ?? race.ageKey
        });
        return baseTimeOf(race).hundredths < younger.hundredths;
    });
    expect([curved.length > 1000, faster]).toEqual([true, []]);
});

test('Power Points exist for USA Youth and Open in SCY and LCM alone', () => {
    const withCurve = RACES.filter((race) => powerPointsIn(race, 6500) !== null);
    const kinds = new Set(withCurve.map(({ source, pool }) => `${source} ${pool}`));
    expect([...kinds].sort()).toEqual(['USA LCM', 'USA SCY']);
    expect(new Set(withCurve.map(({ ageKey }) => ageKey))).toEqual(new Set([...AGES_OF.Youth, 'open']));
});

test('on every base time, a target earns its points and one hundredth slower does not', () => {
    const misses = (points) =>
        RACES.filter((race) => {
            const time = timeIn(race, points);
            if (time === null) return pointsIn(race, MAX_HUNDREDTHS + 1) < points;
            return pointsIn(race, time) < points || pointsIn(race, time + 1) >= points;
        });
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 1500 }), (points) => misses(points).length === 0),
        { numRuns: 30, examples: [[1], [216], [1000], [1500]] }
    );
});

test('every swim on the scale has a next mark, which its gap reaches and a hundredth less does not', () => {
    fc.assert(
        fc.property(fc.constantFrom(...RACES), fc.integer({ min: 88, max: 1200 }), (race, percent) => {
            const time = Math.min(MAX_HUNDREDTHS, Math.round((baseTimeOf(race).hundredths * percent) / 100));
            fc.pre(pointsIn(race, time) > 0 && pointsIn(race, time) < 1500);
            const { name, gap } = gradeOf(race, time).next;
            const reaches = (each) =>
                LETTERS.includes(name) ? gradeOf(race, each).letter === name : pointsIn(race, each) >= name;
            return gap > 0 && reaches(time - gap) && !reaches(time - gap + 1);
        }),
        { numRuns: 3000 }
    );
});

test('equivalents, typed back into their own tables, earn at least the points that they stood for', () => {
    fc.assert(
        fc.property(fc.constantFrom(...RACES), fc.integer({ min: 50, max: 400 }), (race, percent) => {
            const level = { race, hundredths: Math.round((baseTimeOf(race).hundredths * percent) / 100) };
            const found = equivalents(level, RACES).filter(({ hundredths }) => hundredths !== null);
            expect(found.length).toBeGreaterThan(3000);
            return found.every((equivalent) => pointsIn(equivalent.race, equivalent.hundredths) >= pointsOf(level));
        }),
        { numRuns: 20 }
    );
});

test('no USA time scores more in Open than at any age', () => {
    const harder = RACES.filter(
        (race) =>
            race.source === 'USA' && baseTimeOf(race).hundredths < baseTimeOf({ ...race, ageKey: 'open' }).hundredths
    );
    expect(harder).toEqual([]);
});
