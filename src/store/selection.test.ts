import * as fc from 'fast-check';

import { AGES, CATEGORIES, categoryOf, DISTANCES, GENDERS, isSwumIn, POOLS, SOURCES, STROKES } from '../scoring';

import { selectCurve, selectFootnotes, selectGridRows, selectObstacle } from './compareSelectors';
import { selectFieldText, selectOtherAges, selectPointsHint, selectProblem, selectResult } from './converterSelectors';
import { pauseChanged } from './feedbackSlice';
import {
    categoryChosen,
    columnToggled,
    compareViewChanged,
    defaultsApplied,
    fieldLocked,
    focusSwapped,
    inputSettled,
    keyDeleted,
    keyTyped,
    levelLoaded,
    poolChosen,
    raceChosen,
    sourceChosen,
    textReplaced
} from './selectionSlice';
import { INITIAL_SETTINGS, settingsChanged } from './settingsSlice';
import { createStore } from './store';

/** Runs the steps on a fresh store. A string is keys to type. */
function after(...steps) {
    const { store } = createStore({});
    for (const action of steps.flatMap((step) =>
        typeof step === 'string' ? [...step].map((key) => keyTyped(key)) : step
    )) {
        store.dispatch(action);
    }
    const state = store.getState();
    const fields = [selectFieldText(state, 'time'), selectFieldText(state, 'points')];
    return { state, fields, ...state.selection, ...state.selection.input, notice: state.feedback.notice?.text };
}

const SWAP = focusSwapped();
const DELETE = keyDeleted();
const PAUSE = pauseChanged(true);
const GIRL = [categoryChosen('Youth'), raceChosen({ gender: 'F' }), poolChosen('SCY')];

describe('typing', () => {
    test.each([
        ['digits fill from the right', ['5000'], ['50.00', '799']],
        ['a separator shows the text as typed', ['50.'], ['50.', '799']],
        ['leaving the field tidies it', ['62.3', SWAP], ['1:02.30', '413']],
        ['a digit after a change of selection starts anew', ['5000', raceChosen({ stroke: 'BK' }), '6'], ['0.06', '']],
        [
            'a chip that is already selected changes nothing',
            ['500', raceChosen({ stroke: 'FR' }), poolChosen('LCM'), sourceChosen('WA'), '0'],
            ['50.00', '799']
        ],
        ['delete edits a finished value', ['5001', inputSettled(), DELETE, '0'], ['50.00', '799']],
        ['delete edits a derived value', ['5000', SWAP, DELETE], ['1:48.13', '79']],
        ['points give a time', [SWAP, '700'], ['52.25', '700']],
        ['points are clamped', [SWAP, '200000'], ['40.53', '1500']],
        ['one delete undoes the digit that was too many', [SWAP, '70000', DELETE], ['52.25', '700']],
        ['a time past an hour is a dash', [raceChosen({ distance: 1500 }), SWAP, '1'], ['–', '1']],
        ['a huge score reads 9999+', ['500'], ['5.00', '9999+']],
        ['invalid text blanks the output', ['1:75.00'], ['1:75.00', '']],
        ['no table borrows no number', ['5000', poolChosen('SCY')], ['50.00', '']],
        [
            'the comma setting applies while typing',
            [settingsChanged({ decimalSeparator: ',' }), '1:02.3'],
            ['1:02,3', '413']
        ]
    ])('%s', (_, steps, fields) => {
        expect(after(...steps).fields).toEqual(fields);
    });

    test('unfinished text is a problem only after a pause or on leaving, and empty text never', () => {
        const problem = (...steps) => selectProblem(after(...steps).state);
        expect([problem('1:2'), problem(PAUSE), problem('1', DELETE, SWAP)]).toEqual([null, null, null]);
        expect([problem('1:2', PAUSE), problem('1:2', SWAP)]).toEqual(
            Array(2).fill('Incomplete: type down to the hundredths')
        );
        expect(problem('1:75')).toBe('Seconds must be below 60');
    });

    test('a score over 1500 is hinted at after a pause, saves up to 9999, and clamps when locked', () => {
        expect(selectPointsHint(after('3000').state)).toBeNull();
        expect(selectPointsHint(after('3000', PAUSE).state)).toMatch('check the time and event');
        expect(selectResult(after('3000').state).points).toBe(3699);
        expect(selectResult(after('500').state)).toBeNull();
        expect(after('3000', fieldLocked('points')).fields).toEqual(['40.53', '1500']);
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

describe('the anchor', () => {
    test('moves on an edit or a lock, never with the focus or to an empty field', () => {
        expect(after('5000', SWAP).anchor).toBe('time');
        expect(after('5000', SWAP, '6').anchor).toBe('points');
        expect(after('5000', fieldLocked('points'))).toMatchObject({ anchor: 'points', text: '799' });
        expect(after('1:75', SWAP, DELETE, fieldLocked('points'))).toMatchObject({ anchor: 'time', text: '1:75' });
    });

    test('the source toggle keeps the time, and Youth keeps the anchor', () => {
        expect(after(SWAP, '700', sourceChosen('USA'))).toMatchObject({ anchor: 'time', text: '52.25' });
        expect(after(SWAP, '700', categoryChosen('Youth'))).toMatchObject({
            anchor: 'points',
            race: { source: 'USA' }
        });
        expect(after(SWAP, '700', poolChosen('SCY'), sourceChosen('USA'))).toMatchObject({
            anchor: 'points',
            text: '700'
        });
    });
});

describe('selectors', () => {
    test('World Aquatics moves Youth to Open, and only switching straight back restores it', () => {
        const away = [categoryChosen('Youth'), raceChosen({ ageKey: '15' }), sourceChosen('WA')];
        expect(after(away)).toMatchObject({
            race: { ageKey: 'open' },
            notice: expect.stringContaining('Switched to Open')
        });
        expect(after(away, sourceChosen('USA')).race.ageKey).toBe('15');
        expect(after(away, poolChosen('SCM'), sourceChosen('USA')).race.ageKey).toBe('open');
    });

    test('each category remembers its age', () => {
        expect(after(categoryChosen('Masters')).race.ageKey).toBe('40-44');
        const steps = [raceChosen({ ageKey: '70-74' }), categoryChosen('Youth')];
        expect(after(steps).race.ageKey).toBe('12');
        expect(after(steps, categoryChosen('Masters')).race.ageKey).toBe('70-74');
    });

    test('a distance moves to its pair, or else to the nearest', () => {
        expect(after(raceChosen({ distance: 800 }), poolChosen('SCY')).race.distance).toBe(1000);
        expect(after(raceChosen({ distance: 800 }), raceChosen({ stroke: 'BK' })).race.distance).toBe(200);
        expect(after(poolChosen('SCM'), raceChosen({ stroke: 'IM' }), poolChosen('LCM')).race.distance).toBe(200);
    });

    test('defaults apply at once, and are never World Aquatics with Youth', () => {
        const youth = settingsChanged({ defaultCategory: 'Youth' });
        expect(after(youth).state.settings.defaultSource).toBe('USA');
        expect(after(youth).race).toMatchObject({ source: 'USA', ageKey: '12' });
        expect(after(youth, settingsChanged({ defaultSource: 'WA' })).state.settings.defaultCategory).toBe('Open');
        expect(after(GIRL, defaultsApplied(INITIAL_SETTINGS)).race).toEqual(after().race);
    });
});

describe('Compare', () => {
    test('follows the Converter’s pool and gender only when they change', () => {
        const view = compareViewChanged({ pool: 'SCM', gender: 'F' });
        expect(after(view, raceChosen({ stroke: 'BK' }))).toMatchObject({
            compare: { pool: 'SCM', gender: 'F' },
            race: { pool: 'LCM' }
        });
        expect(after(view, poolChosen('SCY')).compare).toMatchObject({ pool: 'SCY', gender: 'F' });
    });

    test.each(['10500', '3000'])('with %s typed, every cell loads the very time that it shows', (keys) => {
        const steps = [
            GIRL,
            keys,
            columnToggled({ gender: 'M', ageKey: '45-49' }),
            compareViewChanged({ pool: 'LCM' })
        ];
        for (const { race, hundredths } of selectGridRows(after(...steps).state).flatMap(({ cells }) => cells)) {
            expect(selectResult(after(...steps, levelLoaded(race)).state).timeHundredths).toBe(hundredths);
        }
    });

    test('the Converter shows neighbouring ages until some are chosen, and then the first four', () => {
        const ages = (...steps) => selectOtherAges(after(...steps).state).map(({ ageKey }) => ageKey);
        expect(ages(GIRL)).toEqual(['10', '11', '13', '14']);
        expect(ages(raceChosen({ ageKey: '105-109' }))).toEqual(['85-89', '90-94', '95-99', '100-104']);
        expect(ages(['16', '8', '9', 'open', '10'].map((ageKey) => columnToggled({ gender: 'F', ageKey })))).toEqual([
            '16',
            '8',
            '9',
            'open'
        ]);
    });

    test.each([
        ['8', '* USA Swimming scores 8-and-under on the age 9 table.'],
        ['open', '* USA Swimming scores Open on the age 18 table.'],
        ['40-44', '40-44 is faster than 35-39 because its record is.'],
        ['10', '– 1000 Free is not scored at age 10.']
    ])('a column for age %s is explained first', (ageKey, note) => {
        expect(selectFootnotes(after(GIRL, '10500', columnToggled({ gender: 'F', ageKey })).state)[0]).toBe(note);
    });
});

test('any run of taps leaves a valid selection, and figures that are real', () => {
    const pick = (values, action) => fc.constantFrom(...values).map((value) => action(value));
    const tap = fc.oneof(
        { weight: 6, arbitrary: pick([...'0123456789:.'], keyTyped) },
        fc.constantFrom(SWAP, DELETE, PAUSE, fieldLocked('time'), fieldLocked('points'), textReplaced('1:02.73Y')),
        pick(SOURCES, sourceChosen),
        pick(CATEGORIES, categoryChosen),
        pick(POOLS, poolChosen),
        pick(POOLS, (pool) => compareViewChanged({ pool })),
        pick(AGES, (ageKey) => raceChosen({ ageKey })),
        pick(AGES, (ageKey) => columnToggled({ gender: 'F', ageKey })),
        pick(GENDERS, (gender) => raceChosen({ gender })),
        pick(STROKES, (stroke) => raceChosen({ stroke })),
        pick(DISTANCES, (distance) => raceChosen({ distance }))
    );
    fc.assert(
        fc.property(fc.array(tap, { maxLength: 40, size: 'max' }), (taps) => {
            const { state, race, fields, anchor } = after(taps);
            expect(isSwumIn(race.pool, race)).toBe(true);
            expect(race.source === 'WA' && categoryOf(race.ageKey) === 'Youth').toBe(false);
            expect(fields[anchor === 'time' ? 1 : 0]).toMatch(/^(|–|\d{1,4}\+?|([1-5]?\d:[0-5]\d|[1-5]?\d)\.\d\d)$/);
            const figures = [...selectGridRows(state).flatMap(({ cells }) => cells), ...selectCurve(state)];
            expect(figures.every(({ hundredths }) => hundredths === null || Number.isInteger(hundredths))).toBe(true);
            expect([selectObstacle(state), ...selectFootnotes(state)].join()).not.toMatch(/NaN|undefined|Infinity/);
        }),
        { numRuns: 500 }
    );
});
