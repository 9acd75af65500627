import { hundredthsOf, raceIn, readChecks } from '../../test/checks';
import { after, GIRL as AS_GIRL } from '../../test/steps';
import { describeCell } from '../components/compare/events/describe';
import { selectCurve } from '../store/compare/curve';
import { compareChanged } from '../store/selection/slice';
import { nextAgeLine } from '../wording/marks';

import bundled from './tables.json';

import {
    AGES,
    atAge,
    baseTimeOf,
    createScorer,
    equivalentIn,
    eventsOf,
    formatTime,
    GENDERS,
    gradeOf,
    inPool,
    pointsIn,
    POOLS,
    powerPointsIn
} from '.';

// Every figure that depends on the season is in this file, and goes through the bundled tables.
jest.unmock('./tables.json');

const GIRL = { source: 'USA', ageKey: '12', gender: 'F', pool: 'SCY', stroke: 'FR', distance: 100 };
const MAN = { source: 'WA', ageKey: 'open', gender: 'M', pool: 'LCM', stroke: 'FR', distance: 100 };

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
        'usa-2024-2028': 16467471,
        'usa-open-2024-2028-2026-08-28': 1690978,
        'usms-curve-2026-08-28': 39237977
    });
});

describe('the 557 published World Aquatics results', () => {
    const rows = readChecks('wa-results');

    test('are exact on the base times that they were printed under, whatever edition is bundled', () => {
        const pointsOf = ({ base, time }) =>
            createScorer({ then: { times: { 'FR-50': hundredthsOf(base) } } }).pointsFromTime(
                'then',
                'FR',
                50,
                hundredthsOf(time)
            );
        expect([rows.length, rows.filter((row) => pointsOf(row) !== Number(row.points))]).toEqual([557, []]);
    });

    test('were printed under the bundled base times, where the edition is still that of 2026', () => {
        const differs = (row) => {
            const { version, hundredths } = baseTimeOf(raceIn(row, 'WA'));
            return version.endsWith('-2026') && hundredths !== hundredthsOf(row.base);
        };
        expect(rows.filter(differs)).toEqual([]);
    });
});

test('all 159 letters that USA Swimming’s times database printed are exact', () => {
    const rows = readChecks('printed-letters');
    const letterOf = (row) => gradeOf(raceIn(row), hundredthsOf(row.time)).letter ?? 'none';
    expect([rows.length, rows.filter((row) => letterOf(row) !== row.printed)]).toEqual([159, []]);
});

test.each([
    [{}, '1:05.00', { letter: 'BB', next: { name: 'A', gap: 101 }, nextAge: { ageKey: '13', letter: 'BB' } }],
    [{}, '1:03.50', { letter: 'A', nextAge: { ageKey: '13', letter: 'BB' } }],
    [{ ageKey: '13' }, '1:03.50', { letter: 'BB', next: { name: 'A', gap: 261 }, nextAge: null }],
    [{ ageKey: '11', stroke: 'BK', distance: 200 }, '2:35.40', { letter: 'BB', standards: { group: '11-12' } }],
    [{ gender: 'M', ageKey: '9', distance: 50 }, '34.70', { letter: 'B', nextAge: null }],
    [{ gender: 'M', ageKey: '10', distance: 50 }, '34.70', { letter: 'B', nextAge: { ageKey: '11', letter: null } }],
    [{ stroke: 'IM' }, '1:15.00', { nextAge: null }],
    [{ ageKey: '18' }, '1:00.00', { nextAge: null }]
])('%j in %s has its age group’s letter', (change, time, grade) => {
    expect(gradeOf({ ...GIRL, ...change }, hundredthsOf(time))).toMatchObject(grade);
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

test('1:05.00 at 12 has its points and its equals', () => {
    expect([pointsIn(GIRL, 6500), powerPointsIn(GIRL, 6500)]).toEqual([479, 395]);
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
    expect([pointsIn(MAN, 5000), gradeOf(MAN, 5000).next.name]).toEqual([799, 800]);
});

test('USA Open is not age 18’s in 17 of its 106 events, and a woman’s 33.00 in 50 breast is 527 there as at 25-29', () => {
    const races = POOLS.flatMap((pool) =>
        GENDERS.flatMap((gender) => eventsOf(pool).map((event) => ({ ...GIRL, pool, gender, ...event })))
    );
    const baseAt = (race, ageKey) => baseTimeOf({ ...race, ageKey }).hundredths;
    expect([races.filter((race) => baseAt(race, 'open') !== baseAt(race, '18')).length, races.length]).toEqual([
        17, 106
    ]);
    expect(['open', '25-29'].map((ageKey) => pointsIn({ ...GIRL, ageKey, stroke: 'BR', distance: 50 }, 3300))).toEqual([
        527, 527
    ]);
});

test('17:40.00 in the 1650 at 18 is the same time in Open, on the same base time', () => {
    const race = { ...GIRL, ageKey: '18', distance: 1650 };
    expect(equivalentIn({ race, hundredths: 106000 }, { ...race, ageKey: 'open' }).hundredths).toBe(106000);
});

test('each figure across ages has the letter of its own swim', () => {
    jest.useFakeTimers();
    const stopsOf = (...steps) =>
        ['9', '12', '13']
            .map((age) => describeCell(selectCurve(after(AS_GIRL, steps).state)[AGES.indexOf(age)], '.'))
            .map(({ text, letter }) => `${text} ${letter}`);
    expect(stopsOf('10500')).toEqual(['1:19.06 BB', '1:05.00 BB', '1:02.99 BB']);
    expect(stopsOf('10500', compareChanged({ curve: 'time' }))).toEqual(['861 AA', '479 BB', '436 BB']);
    expect(stopsOf('10395').slice(1)).toEqual(['1:03.95 A', '1:01.97 BB']);
    expect(nextAgeLine(gradeOf(GIRL, 6500), '.')).toBe('At 13: BB, 4.11 to A');
});

test('the LCM table says that it has ended, and is no longer called official', () => {
    const { label, origin } = bundled.editions.find(({ version }) => version === baseTimeOf(MAN).version);
    for (const text of [label, origin]) expect(text).toMatch(/^(?!.*official).*ended (on )?31 December 2026/i);
});
