import { after, GIRL, SWAP } from '../../../test/steps';
import { AGES, eventsOf } from '../../scoring';
import { SAME_TIME_NOTE } from '../../wording/footnotes';
import { selectConversion, selectLevel } from '../selection/selectors';
import { categoryChosen, columnToggled, compareChanged, raceChosen } from '../selection/slice';
import { goTypeATime } from '../selection/thunks';

import { cellOf, selectGridColumns, selectOwnColumn } from './columns';
import { selectCurve } from './curve';
import { footnotesInView } from './notes';
import { selectObstacle } from './obstacle';
import { openCell } from './openCell';

jest.useFakeTimers();

const SAME_TIME = compareChanged({ curve: 'time' });
const columns = (...groups) => groups.map((group) => columnToggled({ gender: group[0], ageKey: group.slice(2) }));
const keysOf = ({ state }) => selectGridColumns(state).map(({ key }) => key);

/** The notes with every column in view, and the given ages of the curve and rows of the grid. */
function notesOf({ state }, ages = [], rows = Infinity) {
    const own = selectOwnColumn(state);
    const stops = selectCurve(state).filter(({ race }) => ages.includes(race.ageKey));
    const events = eventsOf(own.race.pool).slice(0, rows);
    return footnotesInView(selectLevel(state), { own, columns: selectGridColumns(state), events, stops });
}

describe('Events', () => {
    test('has the ages in order, the swimmer’s own left out, and the constant columns last', () => {
        const chosen = columns('F 45-49', 'F 13', 'F 12', 'M 10');
        expect(keysOf(after(GIRL, '10500', chosen))).toEqual(['M-10', 'F-13', 'F-45-49', 'sameTime', 'itsPoints']);
        expect(keysOf(after(GIRL, SWAP, '500', chosen))).toEqual(['M-10', 'F-13', 'F-45-49', 'samePoints']);
    });

    test.each([
        ['value', '11500'],
        ['race', raceChosen({ stroke: 'BK' })]
    ])('returns to the swimmer’s pool and gender when the %s changes', (_, step) => {
        const viewed = [GIRL, '10500', compareChanged({ pool: 'LCM', gender: 'M' }), SWAP, SWAP];
        expect(after(viewed).compare).toMatchObject({ pool: 'LCM', gender: 'M' });
        expect(after(viewed, step).compare).toMatchObject({ pool: 'SCY', gender: 'F' });
    });

    test.each(['10500', '3000'])('with %s typed, every figure loads the very time that it shows', (keys) => {
        const steps = [GIRL, keys, columns('F 13', 'M 10')];
        const { state } = after(steps);
        const cells = [selectOwnColumn(state), ...selectGridColumns(state)].flatMap((column) =>
            eventsOf('SCY').map((event) => ({ column, event, ...cellOf(selectLevel(state), column, event) }))
        );
        const shown = cells.filter(({ hundredths }) => hundredths !== null);
        expect(shown.length).toBeGreaterThan(40);
        for (const { column, event, race, hundredths } of shown) {
            const loaded = after(steps, openCell(column, event));
            expect([loaded.race, selectConversion(loaded.state).hundredths]).toEqual([race, hundredths]);
        }
    });

    test('a dash says why it is one, and loads nothing', () => {
        const { race, fields, notice } = after(
            GIRL,
            '10500',
            columns('M 10'),
            openCell(selectGridColumns(after(GIRL, columns('M 10')).state)[0], { stroke: 'FR', distance: 1000 })
        );
        expect([race.ageKey, fields, notice]).toEqual(['12', ['1:05.00', '479'], '1000 Free is not scored for M 10.']);
    });

    test('Same time gives what the swim would score, in the pool where it was swum', () => {
        const at13 = (...steps) => selectCurve(after(GIRL, '10500', SAME_TIME, steps).state)[AGES.indexOf('13')].points;
        expect([at13(), at13(compareChanged({ pool: 'LCM' }))]).toEqual([436, 436]);
    });

    test('a child’s age also has the letter that the same time earns there', () => {
        const letters = selectCurve(after(GIRL, '10350', SAME_TIME).state).map(({ letter }) => letter);
        expect(['12', '13', 'open'].map((ageKey) => letters[AGES.indexOf(ageKey)])).toEqual(['A', 'BB', null]);
    });

    test('a time with no table is said to have no equal times, and is offered the other source', () => {
        const steps = [raceChosen({ ageKey: '60-64', pool: 'SCY' }), '10500', compareChanged({ pool: 'SCM' })];
        expect(selectObstacle(after(steps).state)).toEqual({
            text: 'World Aquatics has no yards table, so 1:05.00 in SCY has no equal times.',
            offer: 'USA',
            needsTime: false
        });
    });

    test('"Enter a time" puts the focus on the time', () => {
        expect(after(SWAP, goTypeATime()).focus).toBe('time');
    });
});

describe('notes', () => {
    const MASTER = [categoryChosen('Masters'), '6000'];
    const aboutOrder = (notes) => notes.filter((note) => note.includes('faster than'));

    test('name the two columns in view that are out of order, and no band that is not there', () => {
        expect(aboutOrder(notesOf(after(MASTER, columns('M 25-29', 'M 30-34', 'M 35-39'))))).toEqual([
            'M 30-34 is faster than M 25-29 in 50 Free, as its record is.'
        ]);
        expect(aboutOrder(notesOf(after(MASTER, columns('M 30-34', 'M 35-39'))))).toEqual([]);
    });

    test('name the gender and event of the curve', () => {
        const steps = [
            raceChosen({ ageKey: '40-44', gender: 'F', distance: 50 }),
            SWAP,
            '600',
            compareChanged({ gender: 'M' })
        ];
        expect(aboutOrder(notesOf(after(steps), ['25-29', '30-34']))).toEqual([
            'M 30-34 is faster than M 25-29 in 50 Free, as its record is.'
        ]);
    });

    test('explain a sign only while it is in view', () => {
        const girl = after(GIRL, '10500');
        expect(notesOf(girl, ['12', '13'])).toEqual([SAME_TIME_NOTE]);
        expect(notesOf(girl, ['8', 'open'])).toEqual([
            expect.stringMatching(/^†\sAges 8 and 9/),
            expect.stringMatching(/^\*\s.* of any age/),
            SAME_TIME_NOTE
        ]);
    });

    test('explain every kind of dash', () => {
        expect(notesOf(after(GIRL, SWAP, '10', columns('M 10')))).toEqual([
            expect.stringMatching(/^– 1000 Free, 1650 Free, .* are not scored for M 10\.$/),
            '– At this level, 1650 Free would pass an hour for F 12.'
        ]);
    });

    test('mention no row that is out of view', () => {
        const grid = after(GIRL, SWAP, '500', columns('M 10'));
        expect([notesOf(grid, [], 4), notesOf(grid, [], 5)]).toEqual([[], ['– 1000 Free is not scored for M 10.']]);
    });

    test('say where a column uses another source', () => {
        expect(notesOf(after('5000', columns('M 12')))).toContain(
            'Youth ages use the USA tables, as World Aquatics has none.'
        );
    });
});
