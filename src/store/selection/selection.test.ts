import * as fc from 'fast-check';

import { launch, settle } from '../../../test/launch';
import { after, DELETE, GIRL, run, SWAP, WAIT } from '../../../test/steps';
import {
    AGES,
    CATEGORIES,
    categoryOf,
    DISTANCES,
    formatTime,
    isSwumIn,
    parseTime,
    pointsIn,
    POOLS,
    SOURCES,
    STROKES,
    timeIn
} from '../../scoring';
import { settingsChanged } from '../settings';
import { saveSwim } from '../worksheets/saving';
import { selectSavedSwim } from '../worksheets/selectors';

import { selectBackToSwim, selectCaption, selectMessage } from './captions';
import { selectOtherAges, selectOtherPools, selectPoolsAndNextAge } from './otherRaces';
import { selectProblem, selectGrade, selectResult } from './selectors';
import {
    categoryChosen,
    columnToggled,
    defaultsApplied,
    fieldLocked,
    inputSettled,
    levelLoaded,
    placeChanged,
    raceChosen,
    sourceChosen,
    swimRecalled,
    textEdited,
    textReplaced
} from './slice';
import { TABS } from './state';
import { changeSettings, openEquivalent } from './thunks';

jest.useFakeTimers();

const MILE = raceChosen({ distance: 1500 });
const [LOCK_TIME, LOCK_POINTS] = [fieldLocked('time'), fieldLocked('points')];
const pool = (value) => raceChosen({ pool: value });
const stroke = (value) => raceChosen({ stroke: value });
const go = (tab) => placeChanged({ tab });

describe('typing', () => {
    test.each([
        ['digits fill from the right', ['5000'], ['50.00', '799']],
        ['a separator shows the text as typed', ['50.'], ['50.', '799']],
        ['leaving the field tidies it', ['62.3', SWAP], ['1:02.30', '413']],
        ['a digit after a change of selection starts anew', ['5000', stroke('BK'), '6'], ['0.06', '']],
        [
            'a chip that is already selected changes nothing',
            ['500', stroke('FR'), pool('LCM'), sourceChosen('WA'), '0'],
            ['50.00', '799']
        ],
        ['delete edits a finished value', ['5001', WAIT, DELETE, '0'], ['50.00', '799']],
        ['delete edits a settled value', ['5001', inputSettled(), DELETE, '0'], ['50.00', '799']],
        ['delete edits a derived value', ['5000', SWAP, DELETE], ['1:48.13', '79']],
        ['points give a time', [SWAP, '700'], ['52.25', '700']],
        ['points are clamped', [SWAP, '200000'], ['40.53', '1500']],
        ['one delete undoes the digit that was too many', [SWAP, '7000', DELETE], ['52.25', '700']],
        ['a time past an hour is a dash', [MILE, SWAP, '1'], ['–', '1']],
        ['a huge score reads 9999+', ['500'], ['5.00', '9999+']],
        ['invalid text blanks the output', ['1:75.00'], ['1:75.00', '']],
        ['no table borrows no number', ['5000', pool('SCY')], ['50.00', '']],
        [
            'the comma setting applies while typing',
            [settingsChanged({ decimalSeparator: ',' }), '1:02.3'],
            ['1:02,3', '413']
        ]
    ])('%s', (_, steps, fields) => {
        expect(after(...steps).fields).toEqual(fields);
    });

    test.each([
        ['1:2', [1000], 'Incomplete: type down to the hundredths'],
        ['1:2', [SWAP], 'Incomplete: type down to the hundredths'],
        ['1:2', [999], null],
        ['', [WAIT, SWAP], null],
        ['1:75', [], 'Seconds must be below 60'],
        ['17500', [], null],
        ['17500', [1000], 'Seconds must be below 60'],
        ['1:0523', [], 'The point before the hundredths is missing'],
        ['102', [WAIT, '.34'], '1:02.34 or 1:42.34? Type it with the colon'],
        ['102.34', [settingsChanged({ decimalSeparator: ',' })], '1:02,34 or 1:42,34? Type it with the colon']
    ])('"%s" and then %j has the problem: %s', (keys, steps, problem) => {
        expect(selectProblem(after(keys, steps).state)).toBe(problem);
    });

    test('a score over 1500 is hinted at after a pause, saves up to 9999, and clamps when locked', () => {
        expect(selectMessage(after('3000').state, 'points')).toBeNull();
        expect(selectMessage(after('3000', 1000).state, 'points')).toMatch('check the time and event');
        expect(selectResult(after('3000').state).points).toBe(3699);
        expect(selectResult(after('500').state)).toBeNull();
        expect(after('3000', LOCK_POINTS).fields).toEqual(['40.53', '1500']);
    });

    test('0 points cannot be saved', () => {
        const { fields, state } = after(raceChosen({ distance: 50 }), '28:45');
        expect([fields[1], selectResult(state)]).toEqual(['0', null]);
    });

    test('no letter or mark shows on the way to a time', () => {
        const marks = ['1', '10', '105', '1050', '10500'].map(
            (keys) => selectGrade(after(GIRL, keys).state).next?.name
        );
        expect(marks).toEqual([undefined, undefined, undefined, undefined, 'A']);
    });

    test('a child in metres also gets her World Aquatics points', () => {
        const { fields, state } = after(GIRL, pool('LCM'), '11454');
        expect([fields[1], selectCaption(state, 'points', true)]).toEqual(['479', 'World Aquatics: 333']);
        expect(selectCaption(after(GIRL, '10500').state, 'points', true)).toBe('Power Points: about\u00a0395');
    });

    test('a course letter sets the pool, with a notice', () => {
        const { race, notice } = after(raceChosen({ distance: 400 }), textReplaced('4:32.73Y'));
        expect(race).toMatchObject({ pool: 'SCY', distance: 500 });
        expect(notice).toMatch('Pool set to SCY');
    });

    test('long text is not cut down to a valid time', () => {
        expect(after(textReplaced(`50.00${' '.repeat(40)}1`)).fields[1]).toBe('');
    });
});

describe('one value after another', () => {
    test.each([
        ['after a time with its separators', ['50.00', WAIT, '5123'], '51.23'],
        ['after bare digits', ['5000', WAIT, '5123'], '51.23'],
        ['after bare digits with no table', [pool('SCY'), '5000', WAIT, '5123'], '51.23'],
        ['after an invalid but whole time', ['1:75.00', WAIT, '5123'], '51.23'],
        ['after a change of screen', [stroke('BK'), '5900', go('compare'), go('converter'), '5850'], '58.50'],
        ['with a leading zero', ['50.00', WAIT, '01:05.00'], '1:05.00'],
        ['with no minutes', ['50.00', WAIT, '0:51.23', SWAP], '51.23'],
        ['not before the pause is over', ['5000', 1400, '5'], '5:00.05'],
        ['not from tenths', ['50.1', WAIT, '2'], '50.12'],
        ['a second point still spells minutes', ['1.05.23', SWAP], '1:05.23'],
        ['after tenths', ['1:05.3', 2000, '1:07.8', SWAP], '1:07.80'],
        ['after tenths with no minutes', ['58.3', 600, '59.1', SWAP], '59.10'],
        ['after whole seconds', ['1:05', 2000, '1:07', SWAP], '1:07.00'],
        ['after a second', ['1:05.00', 1000, '1:06.20'], '1:06.20'],
        ['at once', ['52.34', '53.10'], '53.10'],
        ['at once, with minutes', ['52.34', '1:03.10'], '1:03.10'],
        ['after bare digits and a short wait', ['5234', 800, '5310'], '53.10'],
        ['from the longest wait', ['5234', 1200, '5', 700, '310'], '53.10'],
        ['after a red 17500', ['17500', WAIT, '10750'], '1:07.50'],
        ['after a red 1:75', ['1:75', WAIT, '1:15.00'], '1:15.00'],
        ['after a red 1:75 and a short wait', ['1:75', 600, '1:15.00'], '1:15.00'],
        ['after a red 1:0523', ['1:0523', WAIT, '1:05.23'], '1:05.23'],
        ['with leading zeros as bare digits', ['5234', WAIT, '010500'], '1:05.00'],
        ['with leading zeros and a short wait', ['5234', 800, '010500'], '1:05.00'],
        ['after a paste', [textReplaced('58.3'), 2000, '59.1', SWAP], '59.10'],
        ['thousandths are cut off', ['58.129', WAIT], '58.12'],
        ['thousandths do not begin a value after a wait', ['58.129', 800, '59.10'], '59.10'],
        ['a delete takes the last digit that shows', ['58.129', DELETE], '58.12'],
        ['a delete keeps the wait', ['5234', 800, '5', DELETE, '5310'], '53.10'],
        ['a delete brings no earlier value back', ['5234', 800, '5310', Array(5).fill(DELETE)], ''],
        ['a paste is never cut', [textReplaced('52345310')], '5234:53.10'],
        ['nor is an edit in the middle', [textEdited('5234531'), '0'], '5234:53.10']
    ])('%s', (_, steps, time) => {
        expect(after(steps).fields[0]).toBe(time);
    });

    const paced = (keys) => [...keys].flatMap((key) => [200, key]).slice(1);
    const hurried = (...steps) => after(steps.map((step) => (typeof step === 'string' ? paced(step) : step)));

    test.each([
        [['5234', 400, '5310'], '53.10', '667'],
        [['5234', 400, '5310', 400, '10500'], '1:05.00', '363'],
        [['5234', 400, '5310', 400, '10500', 400, '10620'], '1:06.20', '344'],
        [['58.4', 400, '59.1'], '59.1', '483'],
        [['1:05', 400, '1:07'], '1:07', '332'],
        [['52341', 700, '4520'], '1:45.20', '85'],
        [['58.4', 4000, '6', 200, 'delete', 200, '59.1'], '59.1', '483'],
        [['5234', 1000, '54', 200, 'delete', 200, '310'], '53.10', '667'],
        [['1052', 3000, '10523'], '1:05.23', '359'],
        [['1:2', 3000, '1:25.00'], '1:25.00', '162'],
        [['58.', 3000, '59.'], '59.', '486'],
        [['58.', 3000, '59.', 3000, '57.'], '57.', '539'],
        [[SWAP, '700', 1100, '650'], '53.56', '650'],
        [[SWAP, '2000'], '40.53', '1500'],
        [[SWAP, '200', 1400, '0'], '40.53', '1500'],
        [[textReplaced('58.3 PB'), '5310'], '53.10', '667']
    ])('at 0.2 s a key, %j is %s', (steps, ...fields) => {
        expect(hurried(...steps.map((step) => (step === 'delete' ? DELETE : step))).fields).toEqual(fields);
    });

    const waitsUpTo = (max) => fc.array(fc.integer({ min: 0, max }), { minLength: 9, maxLength: 9 });
    const withWaits = (keys, waits) => [...keys].map((key, index) => [waits[index], key]);

    test('1:75.00 stays red at any pace', () => {
        fc.assert(
            fc.property(waitsUpTo(5000), (waits) => {
                const { fields, state } = after(withWaits('1:75.00', waits));
                expect([fields, selectProblem(state)]).toEqual([['1:75.00', ''], 'Seconds must be below 60']);
            }),
            { numRuns: 300 }
        );
    });

    test('keys that read as one time on the scale are never cut, at any waits under 1.5 s', () => {
        const spelling = fc.constantFrom([/^/, ''], [/\D/g, ''], [/\d$/, ''], [':', '.'], [/$/, '9']);
        fc.assert(
            fc.property(
                fc.constantFrom(50, 100, 400, 1500),
                fc.integer({ min: 1, max: 1490 }),
                spelling,
                waitsUpTo(1499),
                (distance, points, [from, to], waits) => {
                    const hundredths = timeIn({ ...after().race, distance }, points);
                    fc.pre(hundredths !== null);
                    const keys = formatTime(hundredths).replace(from, to);
                    expect(after(raceChosen({ distance }), withWaits(keys, waits)).text).toBe(keys);
                }
            ),
            { numRuns: 500 }
        );
    });

    test.each([
        ['700', '750', '750'],
        ['150', '200', '200'],
        ['70', '650', '650'],
        ['70', '5', '705'],
        ['150', '0', '1500']
    ])('%s points, a wait and %s is %s', (first, second, points) => {
        expect(after(SWAP, first, WAIT, second).fields[1]).toBe(points);
    });

    test('ten results from a heat sheet each score right', async () => {
        const { store } = await launch();
        const heat = ['4987', '50.00', '5123', '1:02.34', '10500', '58.00', '6234', '1.10.05', '11999', '46.40'];
        const shown = heat.map((keys) => run(store, keys, WAIT).fields.join(' '));
        expect(shown).toEqual([
            '49.87 805',
            '50.00 799',
            '51.23 742',
            '1:02.34 412',
            '1:05.00 363',
            '58.00 512',
            '1:02.34 412',
            '1:10.05 290',
            '1:19.99 195',
            '46.40 1000'
        ]);
    });

    test('a time typed at one key every two seconds is not cut in two', () => {
        const race = after().race;
        fc.assert(
            fc.property(
                fc.constantFrom(50, 100, 400, 1500),
                fc.integer({ min: 20, max: 1500 }),
                fc.boolean(),
                (distance, points, isBare) => {
                    const time = formatTime(timeIn({ ...race, distance }, points));
                    const keys = [...(isBare ? time.replace(/\D/g, '') : time)];
                    expect(
                        after(
                            raceChosen({ distance }),
                            keys.map((key) => [key, 2000])
                        ).fields[0]
                    ).toBe(time);
                }
            )
        );
    });
});

describe('the anchor', () => {
    test('moves on an edit or a lock, never with the focus or to an empty field', () => {
        expect(after('5000', SWAP).anchor).toBe('time');
        expect(after('5000', SWAP, '6').anchor).toBe('points');
        expect(after('5000', LOCK_POINTS)).toMatchObject({ anchor: 'points', focus: 'points', text: '799' });
        expect(after('1:75', SWAP, DELETE, LOCK_POINTS)).toMatchObject({ anchor: 'time', text: '1:75' });
    });

    test.each([
        ['locked and unlocked', [LOCK_POINTS, LOCK_TIME]],
        ['left locked', [LOCK_POINTS]],
        ['taken to another event', [LOCK_POINTS, raceChosen({ distance: 800 }), MILE]],
        ['locked both ways there', [LOCK_POINTS, raceChosen({ distance: 800 }), LOCK_TIME, LOCK_POINTS, MILE]],
        ['locked under each source', [LOCK_POINTS, sourceChosen('USA'), LOCK_POINTS, sourceChosen('WA')]],
        ['loaded from Compare', [levelLoaded({ ...after().race, distance: 800 }), MILE]]
    ])('a swim whose points are %s keeps its time', (_, steps) => {
        const { fields, state } = after(MILE, '250010', steps);
        expect([fields, selectResult(state).timeHundredths]).toEqual([['25:00.10', '195'], 150010]);
    });

    const OTHER_SOURCE = [sourceChosen('USA'), sourceChosen('WA')];
    test.each([
        ['another event under each source', '2:55.37', [LOCK_POINTS, raceChosen({ distance: 50 }), OTHER_SOURCE]],
        [
            'a child’s figure and World Aquatics',
            '55.37',
            [levelLoaded({ ...after().race, source: 'USA', ageKey: '12' }), sourceChosen('WA')]
        ],
        ['a clamp', '30.00', [LOCK_POINTS]],
        ['a clamp and the other source', '30.00', [LOCK_POINTS, OTHER_SOURCE]],
        ['an equal time over 1500 points', '30.00', [levelLoaded({ ...after().race, distance: 200 })]],
        ['a pool with no table', '55.37', [LOCK_POINTS, pool('SCY')]]
    ])('after %s, one tap leads back to %s and locks it', (_, time, steps) => {
        expect(selectBackToSwim(after(time, steps).state)).toMatch(`Back to ${time} · 100 Free`);
        const back = after(time, steps, swimRecalled());
        expect([back.race, back.fields[0], back.anchor]).toEqual([after().race, time, 'time']);
        expect([selectBackToSwim(back.state), selectResult(back.state).isTarget]).toEqual([null, false]);
    });

    test('the swim is saved as typed when its points are locked under the other source', () => {
        const { state } = after(
            raceChosen({ distance: 400 }),
            '5:29.85',
            LOCK_POINTS,
            sourceChosen('USA'),
            LOCK_POINTS
        );
        expect(selectResult(state)).toMatchObject({ timeHundredths: 32985, isTarget: false });
    });

    test.each([
        ['a typed time', ['5500'], false],
        ['a typed time in another event', ['5500', stroke('BK')], false],
        ['a typed time with its points locked', ['5500', LOCK_POINTS], false],
        ['typed points', [SWAP, '600'], true],
        ['their time, once locked', [SWAP, '600', LOCK_TIME], true],
        ['their time, with its points locked again', [SWAP, '600', LOCK_TIME, LOCK_POINTS], true],
        ['an equal time', ['5500', LOCK_POINTS, stroke('BK')], true],
        ['an equal time that is then edited', ['5500', LOCK_POINTS, stroke('BK'), LOCK_TIME, DELETE, '1'], false]
    ])('%s is a target: %#', (_, steps, isTarget) => {
        expect(selectResult(after(steps).state).isTarget).toBe(isTarget);
    });

    test('a change of source in Settings keeps the time too', () => {
        expect(after(SWAP, '700', changeSettings({ defaultSource: 'USA' }))).toMatchObject({
            anchor: 'time',
            text: '52.25'
        });
    });

    test('an edit lets the swim go', () => {
        expect(after(MILE, '250010', LOCK_POINTS, '195').fields).toEqual(['25:01.44', '195']);
    });

    test('the source toggle keeps the time and takes the focus there, and Youth keeps the anchor', () => {
        expect(after(SWAP, '700', sourceChosen('USA'))).toMatchObject({ anchor: 'time', focus: 'time', text: '52.25' });
        expect(after(SWAP, '700', categoryChosen('Youth'))).toMatchObject({
            anchor: 'points',
            race: { source: 'USA' }
        });
        expect(after(SWAP, '700', pool('SCY'), sourceChosen('USA'))).toMatchObject({ anchor: 'points', text: '764' });
    });
});

describe('pickers', () => {
    test('World Aquatics moves Youth to Open, and only switching straight back restores it', () => {
        const away = [categoryChosen('Youth'), raceChosen({ ageKey: '15' }), sourceChosen('WA')];
        expect(after(away)).toMatchObject({
            race: { ageKey: 'open' },
            notice: expect.stringContaining('Switched to Open')
        });
        expect(after(away, sourceChosen('USA'))).toMatchObject({ race: { ageKey: '15' }, notice: undefined });
        for (const act of [pool('SCM'), '5500', saveSwim(), LOCK_POINTS]) {
            expect(after('5600', away, act, sourceChosen('USA')).race.ageKey).toBe('open');
        }
        expect(after('56', away, WAIT, sourceChosen('USA')).race.ageKey).toBe('15');
    });

    test('Youth says why the source changed', () => {
        expect(after(categoryChosen('Youth')).notice).toBe(
            'Switched to USA Swimming: World Aquatics has no Youth table'
        );
    });

    test('each category remembers its age', () => {
        expect(after(categoryChosen('Masters')).race.ageKey).toBe('40-44');
        const steps = [raceChosen({ ageKey: '70-74' }), categoryChosen('Youth')];
        expect(after(steps).race.ageKey).toBe('12');
        expect(after(steps, categoryChosen('Masters')).race.ageKey).toBe('70-74');
    });

    test('a distance moves to its pair, or else to the nearest, from the one that is lit', () => {
        const distance = (...steps) => after(...steps).race.distance;
        expect([400, 800, 1500].map((each) => distance(raceChosen({ distance: each }), pool('SCY')))).toEqual([
            500, 1000, 1650
        ]);
        expect(
            [500, 1000, 1650].map((each) => distance(pool('SCY'), raceChosen({ distance: each }), pool('LCM')))
        ).toEqual([400, 800, 1500]);
        expect(distance(MILE, stroke('BK'))).toBe(200);
        expect(distance(MILE, stroke('BK'), stroke('FR'))).toBe(200);
        expect(distance(stroke('IM'), pool('SCM'))).toBe(200);
        expect(distance(pool('SCM'), stroke('IM'), pool('LCM'), pool('SCM'))).toBe(200);
    });
});

describe('defaults', () => {
    const [YOUTH, YARDS] = [changeSettings({ defaultCategory: 'Youth' }), changeSettings({ defaultPool: 'SCY' })];
    const source = (defaultSource) => changeSettings({ defaultSource });

    test.each([
        [[YOUTH], 'USA Youth LCM'],
        [[YOUTH, source('WA')], 'WA Open LCM'],
        [[YOUTH, source('WA'), source('USA')], 'USA Open LCM'],
        [[YARDS], 'USA Open SCY'],
        [[YARDS, source('WA')], 'WA Open LCM'],
        [[source('USA'), sourceChosen('WA'), YARDS], 'USA Open SCY']
    ])('always have a table, and the Converter shows what Settings does: %#', (steps, expected) => {
        const { race, state } = after(steps);
        const { defaultSource, defaultCategory, defaultPool } = state.settings;
        expect([defaultSource, defaultCategory, defaultPool].join(' ')).toBe(expected);
        expect([race.source, categoryOf(race.ageKey), race.pool].join(' ')).toBe(expected);
    });

    test('one default leaves the rest of the Converter alone, and a reset applies them all', () => {
        expect(after(GIRL, changeSettings({ keypadSide: 'left' })).race).toEqual(after(GIRL).race);
        expect(after(GIRL, changeSettings({ defaultPool: 'SCM' })).race).toEqual({ ...after(GIRL).race, pool: 'SCM' });
        expect(after(GIRL, defaultsApplied({ defaults: after().state.settings })).race).toEqual(after().race);
    });
});

describe('the cards', () => {
    const ages = (...steps) =>
        selectOtherAges(after(...steps).state)
            .map(({ ageKey }) => ageKey)
            .join(' ');

    test.each([
        ['12', '13 14 16 open'],
        ['17', '18 open'],
        ['18', 'open'],
        ['open', '12 16 40-44 60-64'],
        ['25-29', '30-34 open'],
        ['70-74', '75-79 25-29 open'],
        ['105-109', '25-29 open']
    ])('at %s suggest %s', (ageKey, expected) => {
        expect(ages(raceChosen({ ageKey }))).toBe(expected);
    });

    test('show the first four chosen ages but the swimmer’s own, and one card holds both pools and the next age', () => {
        const chosen = ['16', '12', '8', '9', 'open', '10'].map((ageKey) => columnToggled({ gender: 'F', ageKey }));
        expect(ages(GIRL, chosen)).toBe('16 8 9 open');
        expect(selectPoolsAndNextAge(after(GIRL).state).map((race) => race.pool + race.ageKey)).toEqual([
            'SCM12',
            'LCM12',
            'SCY13'
        ]);
    });

    test('hold no place for yards under World Aquatics', () => {
        expect(selectOtherPools(after().state).map((race) => race.pool)).toEqual(['SCM']);
    });

    test('load the figure that is tapped', () => {
        expect(after(GIRL, '10500', openEquivalent({ ...after(GIRL).race, ageKey: '13' })).fields).toEqual([
            '1:02.99',
            '479'
        ]);
    });
});

describe('any run of keys, pauses, locks, chips and screens', () => {
    const pick = (values, action) => fc.constantFrom(...values).map((value) => action(value));
    const chip = fc.oneof(
        pick(SOURCES, sourceChosen),
        pick(CATEGORIES, categoryChosen),
        pick(POOLS, pool),
        pick(STROKES, stroke),
        pick(DISTANCES, (distance) => raceChosen({ distance })),
        pick([50, 200, 800], (distance) => levelLoaded({ ...after().race, distance })),
        pick(TABS, go),
        fc.constantFrom(LOCK_TIME, LOCK_POINTS, SWAP, 500, WAIT)
    );

    test('leaves a valid race, and figures that are real', () => {
        const step = fc.oneof(
            { weight: 3, arbitrary: fc.constantFrom(...'0123456789:.', DELETE) },
            chip,
            pick(AGES, (ageKey) => raceChosen({ ageKey }))
        );
        fc.assert(
            fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
                const { race, fields, anchor } = after(steps);
                expect(isSwumIn(race.pool, race)).toBe(true);
                expect(race.source === 'WA' && categoryOf(race.ageKey) === 'Youth').toBe(false);
                expect(fields[anchor === 'time' ? 1 : 0]).toMatch(
                    /^(|–|\d{1,4}\+?|([1-5]?\d:[0-5]\d|[1-5]?\d)\.\d\d)$/
                );
            }),
            { numRuns: 300 }
        );
    });

    test('saves only a time that was typed as one value, or the target for points that were typed or locked', async () => {
        const value = fc.record({
            points: fc.integer({ min: 151, max: 1400 }),
            slower: fc.nat(9),
            isBare: fc.boolean(),
            gap: fc.constantFrom(0, 300, 2000)
        });
        const step = fc.oneof({ weight: 2, arbitrary: chip }, value, fc.constant('save'));
        let saves = 0;
        await fc.assert(
            fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
                const { store, getState } = await launch();
                // What the user has meant since the last value: a time, in its race, and the points locked since.
                let meant = { times: new Set(), swim: null, points: null };
                for (const each of steps) {
                    const before = run(store);
                    if (each === 'save') {
                        const result = selectResult(before.state);
                        run(store, saveSwim());
                        await settle();
                        if (!result) continue;
                        saves += 1;
                        const entry = selectSavedSwim(getState());
                        const isOwnRace = meant.swim && JSON.stringify(meant.swim.race) === JSON.stringify(before.race);
                        const allowed =
                            before.anchor === 'time'
                                ? [...meant.times]
                                : [timeIn(before.race, meant.points), ...meant.times];
                        expect(allowed).toContain(entry.timeHundredths);
                        expect([pointsIn(before.race, entry.timeHundredths), meant.points]).toContain(result.points);
                        // Under its own points, a swim is never swapped for their target.
                        if (
                            isOwnRace &&
                            pointsIn(before.race, meant.swim.hundredths) === meant.points &&
                            before.anchor === 'points'
                        ) {
                            expect(meant.times).toContain(entry.timeHundredths);
                        }
                    } else if (each.points) {
                        const target = timeIn(before.race, each.points);
                        if (target === null || target + each.slower > 359999) continue;
                        const time = formatTime(target + each.slower);
                        const keys =
                            before.focus === 'points'
                                ? String(each.points)
                                : each.isBare
                                  ? time.replace(/\D/g, '')
                                  : time;
                        run(
                            store,
                            [...keys].map((key) => [each.gap, key]),
                            WAIT
                        );
                        const swim =
                            before.focus === 'time' ? { race: before.race, hundredths: target + each.slower } : null;
                        meant = {
                            times: new Set(swim ? [swim.hundredths] : []),
                            swim,
                            points: swim ? null : each.points
                        };
                    } else {
                        const { anchor, fields } = run(store, each);
                        if (anchor === 'points' && before.anchor === 'time') meant.points = Number(fields[1]);
                        // Locking the time takes the one on show, which must be the target for the points.
                        if (anchor === 'time' && before.anchor === 'points' && fields[0]) {
                            const { hundredths } = parseTime(fields[0]);
                            expect([timeIn(before.race, meant.points), ...meant.times]).toContain(hundredths);
                            meant.times.add(hundredths);
                        }
                        // Above 1500, a loaded cell locks its equal time in place of the points.
                        if (levelLoaded.match(each) && anchor === 'time' && fields[0])
                            meant.times.add(parseTime(fields[0]).hundredths);
                    }
                }
            }),
            { numRuns: 200 }
        );
        expect(saves).toBeGreaterThan(100);
    });
});
