import { hundredthsOf, raceIn, readChecks } from '../../test/checks';

import bundled from './tables.json';

import { atAge, baseTimeOf, equivalentIn, formatTime, inPool, pointsIn, powerPointsIn, progressOf } from '.';

// Every figure that depends on the season is in this file, and goes through the bundled tables.
jest.unmock('./tables.json');

const GIRL = { source: 'USA', ageKey: '12', gender: 'F', pool: 'SCY', stroke: 'FR', distance: 100 };
const MAN = { source: 'WA', ageKey: 'open', gender: 'M', pool: 'LCM', stroke: 'FR', distance: 100 };

/** The editions that the results in `wa-results.csv` were printed under. */
const RESULTS_EDITIONS = ['wa-lcm-2026', 'wa-scm-2026'];

function medianPercent(errors) {
    const sorted = errors.sort((one, other) => one - other);
    return (50 * (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1])).toFixed(1);
}

/** How far the equal time of one swim, in the other's race, is from the other. */
function errorBetween(swim, other) {
    const { hundredths } = equivalentIn(swim, other.race);
    return hundredths === null ? [] : Math.abs(hundredths / other.hundredths - 1);
}

test('no base time changes without its edition’s sum, so a typo cannot pass unseen', () => {
    const sums = {};
    for (const { version, times } of Object.values(bundled.tables)) {
        sums[version] = Object.values(times).reduce((sum, time) => sum + time, sums[version] ?? 0);
    }
    expect(sums).toEqual({
        'wa-lcm-2026': 549918,
        'wa-scm-2026': 544929,
        'wa-masters-2026-09-01': 27264960,
        'usa-2024-2028': 18159871,
        'usms-curve-2026-08-28': 39237977
    });
});

test('all 557 published World Aquatics results are exact', () => {
    const rows = readChecks('wa-results').filter((row) =>
        RESULTS_EDITIONS.includes(baseTimeOf(raceIn(row, 'WA')).version)
    );
    expect(rows).toHaveLength(557);
    expect(rows.filter((row) => pointsIn(raceIn(row, 'WA'), hundredthsOf(row.time)) !== Number(row.points))).toEqual(
        []
    );
});

test('487 of 489 published Power Points are within one point', () => {
    const rows = readChecks('power-points');
    const close = rows.filter((row) => Math.abs(powerPointsIn(raceIn(row), hundredthsOf(row.time)) - row.points) <= 1);
    expect([close.length, rows.length]).toEqual([487, 489]);
});

test('all 185 base times that were worked out separately are within a hundredth', () => {
    const rows = readChecks('usa-base-times');
    expect(rows).toHaveLength(185);
    expect(rows.filter((row) => Math.abs(baseTimeOf(raceIn(row)).hundredths - hundredthsOf(row.time)) > 1)).toEqual([]);
});

test('equal times follow the Rudolph table from any age to any older one', () => {
    const swims = readChecks('rudolph').map((row) => ({ race: raceIn(row), hundredths: hundredthsOf(row.time) }));
    const seriesOf = ({ race }) => [race.gender, race.stroke, race.distance].join();
    const median = (isPair) =>
        medianPercent(
            swims.flatMap((swim) =>
                swims
                    .filter(
                        (other) => seriesOf(other) === seriesOf(swim) && isPair(+swim.race.ageKey, +other.race.ageKey)
                    )
                    .flatMap((other) => errorBetween(swim, other))
            )
        );
    expect(median((from, to) => from < to)).toBe('1.0');
    expect(median((from, to) => from === 10 && to === 18)).toBe('1.4');
    expect(median((from, to) => from === 8 && to === 9)).toBe('2.0');
});

test('equal times follow real Masters age-ups', () => {
    const errors = readChecks('masters-age-ups').flatMap((row) =>
        errorBetween(
            { race: raceIn(row), hundredths: hundredthsOf(row.time) },
            { race: raceIn({ ...row, age: row.later_age }), hundredths: hundredthsOf(row.later_time) }
        )
    );
    expect([errors.length, medianPercent(errors)]).toEqual([1268, '2.6']);
});

test('1:05.00 at 12 has its points, letter, next mark and equals', () => {
    expect([pointsIn(GIRL, 6500), powerPointsIn(GIRL, 6500)]).toEqual([479, 395]);
    expect(progressOf(GIRL, 6500)).toMatchObject({ letter: 'BB', next: { name: 'A', gap: 91 } });
    const groups = ['F 13', 'F 16', 'F open', 'M 10', 'M 8', 'F 45-49'].map((group) => group.split(' '));
    const races = [
        ...groups.map(([gender, ageKey]) => atAge(GIRL, { gender, ageKey })),
        inPool(GIRL, 'SCM'),
        inPool(GIRL, 'LCM')
    ];
    const times = races.map((race) => formatTime(equivalentIn({ race: GIRL, hundredths: 6500 }, race).hundredths));
    expect(times.join(' ')).toBe('1:02.99 1:00.35 59.44 1:11.20 1:25.43 1:04.90 1:11.81 1:14.54');
});

test('50.00 in men’s LCM 100 free is 799, with 800 as its next mark', () => {
    expect([pointsIn(MAN, 5000), progressOf(MAN, 5000).next.name]).toEqual([799, 800]);
});
