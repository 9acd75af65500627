import * as fc from 'fast-check';

import { hundredthsOf } from '../../test/checks';

import {
    atAge,
    baseTimeOf,
    createScorer,
    equivalents,
    formatTime,
    inPool,
    MAX_HUNDREDTHS,
    pointsFromTime,
    pointsIn,
    powerPoints,
    gradeOf,
    tableIdOf,
    timeFromPoints
} from '.';

const MEN_LCM = 'WA:Open:open:M:LCM';
const MAN = { source: 'WA', ageKey: 'open', gender: 'M', pool: 'LCM', stroke: 'FR', distance: 100 };
const GIRL = { source: 'USA', ageKey: '12', gender: 'F', pool: 'SCY', stroke: 'FR', distance: 100 };

describe('points', () => {
    test('a plain object of tables is enough', () => {
        expect(createScorer({ table: { times: { 'FR-100': 4652 } } }).pointsFromTime('table', 'FR', 100, 5000)).toBe(
            805
        );
    });

    test.each([
        [100, '50.00', 799],
        [100, '58.00', 512],
        [100, '50.99', 753],
        [200, '2:50.00', 216]
    ])('%i free in %s is %i', (distance, time, points) => {
        expect(pointsFromTime(MEN_LCM, 'FR', distance, hundredthsOf(time))).toBe(points);
    });

    test('a target is the slowest time that earns it', () => {
        expect(timeFromPoints(MEN_LCM, 'FR', 100, 700)).toBe(5225);
        expect(timeFromPoints(MEN_LCM, 'BR', 100, 852)).toBe(5999);
        expect(timeFromPoints(MEN_LCM, 'FR', 100, 512)).toBe(5800);
    });

    test('a missing base time, or a time out of range, gives null', () => {
        expect(pointsFromTime('WA:Open:open:M:SCY', 'FR', 100, 5000)).toBeNull();
        expect(pointsFromTime(MEN_LCM, 'IM', 100, 5000)).toBeNull();
        expect(timeFromPoints(MEN_LCM, 'FR', 1500, 1)).toBeNull();
    });

    test.each([0, -1, 0.5, NaN, Infinity])('%p gives null and never throws', (value) => {
        expect(pointsFromTime(MEN_LCM, 'FR', 100, value)).toBeNull();
        expect(timeFromPoints(MEN_LCM, 'FR', 100, value)).toBeNull();
        expect(powerPoints(tableIdOf(GIRL), 'FR', 100, value)).toBeNull();
    });

    test('never rise as time does', () => {
        const anyTime = fc.integer({ min: 100, max: MAX_HUNDREDTHS });
        fc.assert(
            fc.property(
                anyTime,
                fc.integer({ min: 1, max: 500 }),
                (time, more) => pointsIn(MAN, time + more) <= pointsIn(MAN, time)
            )
        );
    });

    test('Power Points have their own time, and bottom out at 1', () => {
        expect([5014, 6500, 60000].map((time) => powerPoints(tableIdOf(GIRL), 'FR', 100, time))).toEqual([
            1000, 395, 1
        ]);
    });

    test('a base time says whether it is derived or estimated', () => {
        const changes = [{}, { ageKey: '8' }, { ageKey: 'open' }, { ageKey: '13', stroke: 'IM' }];
        expect(changes.map((change) => baseTimeOf({ ...GIRL, ...change }).derivations)).toEqual([
            [],
            ['under10'],
            [],
            ['im100']
        ]);
    });
});

describe('marks', () => {
    test.each([
        ['slower than B', GIRL, 8000, null, { name: 'B', gap: 531 }],
        ['on a standard', GIRL, 6399, 'A', { name: 'AA', gap: 260 }],
        ['past AAAA', GIRL, 5599, 'AAAA', { name: 750, gap: 1 }],
        ['at 8, on the 10-and-under standards', { ...GIRL, ageKey: '8' }, 8100, 'BB', { name: 'A', gap: 951 }],
        ['with no standards', MAN, 5000, null, { name: 800, gap: 2 }],
        ['on a round number', MAN, 5225, null, { name: 750, gap: 119 }],
        ['at 0 points', MAN, 60000, null, null],
        ['near the top of the scale', MAN, 4060, null, { name: 1500, gap: 7 }],
        ['at its top', MAN, 4053, null, null],
        ['off the scale', GIRL, 1050, null, null]
    ])('%s', (_, race, time, letter, next) => {
        expect(gradeOf(race, time)).toMatchObject({ letter, next });
    });

    test('the ladder shows what the marks need before there is a swim, and then its place', () => {
        expect(gradeOf(GIRL, null)).toMatchObject({ place: null, ladder: { 2: { name: 'A', hundredths: 6399 } } });
        expect(gradeOf(MAN, null).ladder[4]).toEqual({ name: 700, hundredths: 5225 });
        expect(gradeOf(GIRL, 6669).place).toBe(1.5);
        expect(gradeOf(MAN, 5000).ladder.map(({ name }) => name)).toEqual([650, 700, 750, 800, 850, 900]);
        expect(gradeOf(MAN, 4060).ladder.at(-1).name).toBe(1500);
    });
});

describe('equivalents', () => {
    const timesOf = (level, races) =>
        equivalents(level, races).map(({ hundredths }) => hundredths && formatTime(hundredths));

    test('carry one swim across ages, genders and pools, and leave its own time as it is', () => {
        const races = [GIRL, atAge(GIRL, { gender: 'M', ageKey: '10' }), inPool(GIRL, 'LCM')];
        expect(timesOf({ race: GIRL, hundredths: 6500 }, races)).toEqual(['1:05.00', '1:11.20', '1:14.54']);
    });

    test('pair long freestyle across pools, and nothing else', () => {
        expect([500, 1000, 1650].map((distance) => inPool({ ...GIRL, distance }, 'LCM').distance)).toEqual([
            400, 800, 1500
        ]);
        expect(inPool({ ...GIRL, pool: 'LCM', stroke: 'IM', distance: 400 }, 'SCY').distance).toBe(400);
        expect(timesOf({ points: 500 }, [inPool({ ...GIRL, stroke: 'IM' }, 'LCM')])).toEqual([null]);
    });

    test('do not exist for 0 points or above 9999', () => {
        const races = [inPool(GIRL, 'LCM')];
        expect(timesOf({ race: GIRL, hundredths: MAX_HUNDREDTHS }, races)).toEqual([null]);
        expect(timesOf({ race: GIRL, hundredths: 500 }, races)).toEqual([null]);
    });
});
