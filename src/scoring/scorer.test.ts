import * as fc from 'fast-check';

import { hundredthsOf, readChecks } from '../../test/checks';

import {
    atAge,
    baseTimeOf,
    createScorer,
    equivalents,
    eventsOf,
    formatTime,
    inPool,
    MAX_HUNDREDTHS,
    pointsFromTime,
    pointsOf,
    powerPoints,
    tableIdOf,
    TABLES,
    timeFromPoints
} from '.';

const MEN_LCM = 'WA:Open:open:M:LCM';
const GIRL = { source: 'USA', ageKey: '12', gender: 'F', pool: 'SCY', stroke: 'FR', distance: 100 };

const RACES = Object.keys(TABLES)
    .flatMap((id) => {
        const [source, , ageKey, gender, pool] = id.split(':');
        return eventsOf(pool).map((event) => ({ source, ageKey, gender, pool, ...event }));
    })
    .filter(baseTimeOf);

const score = (race, time) => pointsFromTime(tableIdOf(race), race.stroke, race.distance, time);
const anyTime = fc.integer({ min: 100, max: MAX_HUNDREDTHS });

describe('points', () => {
    test('all 557 published results are exact', () => {
        const rows = readChecks('wa-results');
        const scored = rows.map(({ stroke, distance, base, time }) => {
            const standIn = createScorer({ table: { times: { [`${stroke}-${distance}`]: hundredthsOf(base) } } });
            return standIn.pointsFromTime('table', stroke, Number(distance), hundredthsOf(time));
        });
        expect(rows).toHaveLength(557);
        expect(scored).toEqual(rows.map((row) => Number(row.points)));
    });

    test.each([
        [MEN_LCM, 'FR', 100, '50.00', 799],
        [MEN_LCM, 'FR', 100, '58.00', 512],
        [MEN_LCM, 'FR', 100, '50.99', 753],
        [MEN_LCM, 'FR', 200, '2:50.00', 216],
        ['WA:Open:open:F:SCM', 'IM', 100, '1:05.00', 609]
    ])('%s %s %i in %s is %i', (table, stroke, distance, time, points) => {
        expect(pointsFromTime(table, stroke, distance, hundredthsOf(time))).toBe(points);
    });

    test('a target is the slowest time that earns it', () => {
        expect(timeFromPoints(MEN_LCM, 'FR', 100, 700)).toBe(5225);
        expect(timeFromPoints(MEN_LCM, 'BR', 100, 852)).toBe(5999);
        expect(timeFromPoints(MEN_LCM, 'FR', 100, 512)).toBe(5800);
    });

    test('a missing base time, or a time out of range, gives null', () => {
        expect(pointsFromTime('WA:Open:open:M:SCY', 'FR', 100, 5000)).toBeNull();
        expect(pointsFromTime(MEN_LCM, 'IM', 100, 5000)).toBeNull();
        expect(timeFromPoints('USA:Youth:10:F:SCY', 'FR', 1650, 500)).toBeNull();
        expect(timeFromPoints(MEN_LCM, 'FR', 1500, 1)).toBeNull();
    });

    test.each([0, -1, 0.5, NaN, Infinity])('%p gives null and never throws', (value) => {
        expect(pointsFromTime(MEN_LCM, 'FR', 100, value)).toBeNull();
        expect(timeFromPoints(MEN_LCM, 'FR', 100, value)).toBeNull();
        expect(powerPoints(tableIdOf(GIRL), 'FR', 100, value)).toBeNull();
    });

    test('on every base time, a target earns its points and one hundredth slower does not', () => {
        const misses = (points) =>
            RACES.filter((race) => {
                const time = timeFromPoints(tableIdOf(race), race.stroke, race.distance, points);
                if (time === null) return score(race, MAX_HUNDREDTHS + 1) < points;
                return score(race, time) < points || score(race, time + 1) >= points;
            });
        fc.assert(
            fc.property(fc.integer({ min: 1, max: 1500 }), (points) => misses(points).length === 0),
            { numRuns: 30, examples: [[1], [216], [1000], [1500]] }
        );
    });

    test('on every base time, points never rise as time does', () => {
        fc.assert(
            fc.property(anyTime, fc.integer({ min: 1, max: 500 }), (time, more) =>
                RACES.every((race) => score(race, time + more) <= score(race, time))
            ),
            { numRuns: 20 }
        );
    });
});

describe('Power Points', () => {
    test('at least 99% of published figures are within one point', () => {
        const rows = readChecks('power-points');
        const close = rows.filter(({ pool, gender, age, stroke, distance, time, points }) => {
            const table = tableIdOf({ source: 'USA', ageKey: age, gender, pool });
            return Math.abs(powerPoints(table, stroke, Number(distance), hundredthsOf(time)) - points) <= 1;
        });
        expect(rows).toHaveLength(489);
        expect(close.length / rows.length).toBeGreaterThanOrEqual(0.99);
    });

    test('exist for USA Youth and Open in SCY and LCM alone, and bottom out at 1', () => {
        expect(powerPoints('USA:Youth:12:F:SCY', 'FR', 100, 6500)).toBe(395);
        expect(powerPoints('USA:Open:open:F:LCM', 'FR', 100, 60000)).toBe(1);
        for (const table of ['USA:Youth:12:F:SCM', 'USA:Masters:45-49:F:SCY', MEN_LCM]) {
            expect(powerPoints(table, 'FR', 100, 6500)).toBeNull();
        }
    });
});

describe('equivalents', () => {
    const timesOf = (level, races) =>
        equivalents(level, races).map(({ hundredths }) => hundredths && formatTime(hundredths));

    test('carry one swim across ages, genders and pools', () => {
        const groups = ['F 12', 'F 13', 'F 16', 'F open', 'M 10', 'F 45-49'].map((group) => group.split(' '));
        const races = [
            ...groups.map(([gender, ageKey]) => atAge(GIRL, { gender, ageKey })),
            inPool(GIRL, 'SCM'),
            inPool(GIRL, 'LCM')
        ];
        expect(timesOf({ race: GIRL, hundredths: 6500 }, races).join(' ')).toBe(
            '1:05.00 1:03.93 1:01.87 1:01.52 1:09.70 1:06.45 1:11.81 1:14.13'
        );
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

    test('typed back into their own tables, earn at least the points that they stood for', () => {
        fc.assert(
            fc.property(fc.constantFrom(...RACES), fc.integer({ min: 50, max: 400 }), (race, percent) => {
                const level = { race, hundredths: Math.round((baseTimeOf(race).hundredths * percent) / 100) };
                const found = equivalents(level, RACES).filter(({ hundredths }) => hundredths !== null);
                expect(found.length).toBeGreaterThan(3000);
                const points = pointsOf(level);
                return found.every((equivalent) => score(equivalent.race, equivalent.hundredths) >= points);
            }),
            { numRuns: 20 }
        );
    });
});
