import { launch } from '../../../test/launch';
import { MemoryStorage } from '../../../test/MemoryStorage';
import { after, GIRL, run, SWAP } from '../../../test/steps';
import { squad, storedWorksheets } from '../../../test/storedWorksheets';
import { describeSwim } from '../../components/compare/saved/describeSwim';
import { AGES, eventsOf } from '../../scoring';
import { SAME_TIME_NOTE } from '../../wording/footnotes';
import { selectLevel, selectResult } from '../selection/selectors';
import { categoryChosen, columnToggled, compareChanged, compareSourceChosen, raceChosen } from '../selection/slice';
import { goTypeATime } from '../selection/thunks';
import { loadWorksheets } from '../worksheets/thunks';

import {
    cellOf,
    footnotesInView,
    openCell,
    selectCurve,
    selectGridColumns,
    selectObstacle,
    selectOwnColumn
} from './grid';
import { selectConverterSwim, selectNotes, selectScopeIds, selectSwimRows } from './savedSwims';

jest.useFakeTimers();

const columns = (...groups) => groups.map((group) => columnToggled({ gender: group[0], ageKey: group.slice(2) }));
const keysOf = ({ state }) => selectGridColumns(state).map(({ key }) => key);

/** The notes with every column in view, and the given ages of the curve. */
function notesOf({ state }, ...ages) {
    const stops = selectCurve(state).filter(({ race }) => ages.includes(race.ageKey));
    return footnotesInView(selectLevel(state), selectOwnColumn(state), selectGridColumns(state), stops);
}

describe('Events', () => {
    test('has the ages in order, the swimmer’s own left out, and the literal columns where the lock puts them', () => {
        const chosen = columns('F 45-49', 'F 13', 'F 12', 'M 10');
        expect(keysOf(after(GIRL, '10500', chosen))).toEqual(['M-10', 'F-13', 'F-45-49', 'sameTime', 'itsPoints']);
        expect(keysOf(after(GIRL, SWAP, '500', chosen))).toEqual(['samePoints', 'M-10', 'F-13', 'F-45-49']);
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
            const loaded = after(steps, openCell(column.key, event));
            expect([loaded.race, selectResult(loaded.state)?.timeHundredths ?? hundredths]).toEqual([race, hundredths]);
        }
    });

    test('a dash says why it is one, and loads nothing', () => {
        const { race, fields, notice } = after(
            GIRL,
            '10500',
            columns('M 10'),
            openCell('M-10', { stroke: 'FR', distance: 1000 })
        );
        expect([race.ageKey, fields, notice]).toEqual(['12', ['1:05.00', '479'], '1000 Free is not scored for M 10.']);
    });

    test('under each age stands what the same time would score, in the pool where it was swum', () => {
        const at13 = (...steps) => selectCurve(after(GIRL, '10500', steps).state)[AGES.indexOf('13')].points;
        expect([at13(), at13(compareChanged({ pool: 'LCM' }))]).toEqual([436, 436]);
    });

    test('a change of source says what it did to the level, keeps the view, and can be undone', () => {
        const steps = ['5500', compareChanged({ pool: 'SCY' }), compareSourceChosen('USA')];
        const { notice, compare, state } = after(steps);
        expect([notice, compare.pool]).toEqual(['Switched to USA Swimming: 55.00 is 655 points, not 600', 'SCY']);
        expect(after(steps, state.notice.undo).fields).toEqual(['55.00', '600']);
        expect(after(SWAP, '600', compareSourceChosen('USA')).notice).toMatch('600 points is 56.64, not 55.01');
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
        expect(aboutOrder(notesOf(after(steps), '25-29', '30-34'))).toEqual([
            'M 30-34 is faster than M 25-29 in 50 Free, as its record is.'
        ]);
    });

    test('explain a sign only while it is in view', () => {
        const girl = after(GIRL, '10500');
        expect(notesOf(girl, '12', '13')).toEqual([SAME_TIME_NOTE]);
        expect(notesOf(girl, '8', 'open')).toEqual([
            expect.stringMatching(/^† Ages 8 and 9/),
            expect.stringMatching(/^\* .* age 18/),
            SAME_TIME_NOTE
        ]);
    });

    test('explain every kind of dash', () => {
        expect(notesOf(after(GIRL, SWAP, '10', columns('M 10')))).toEqual([
            expect.stringMatching(/^– 200 Free, 1000 Free, 1650 Free, .* are not scored for M 10\.$/),
            '– At this level, 1650 Free would pass an hour for F 12.'
        ]);
    });

    test('say where a column uses another source', () => {
        expect(notesOf(after('5000', columns('M 12')))).toContain(
            'Youth ages use the USA tables, as World Aquatics has none.'
        );
    });
});

describe('Saved swims', () => {
    const YARDS = { source: 'USA', category: 'Youth', pool: 'SCY', tableVersion: 'usa-2024-2028' };

    async function open(stored, ...steps) {
        const app = await launch(new MemoryStorage(stored));
        run(app.store, steps);
        await app.act(loadWorksheets(selectScopeIds(app.getState())));
        const rows = (...more) => {
            const { state, race } = run(app.store, more);
            return selectSwimRows(state).map((swim) => describeSwim(swim, race, selectConverterSwim(state), '.'));
        };
        return { ...app, rows };
    }

    test('show the sister over her brother, and what he needs to match her', async () => {
        const swims = [
            { ...YARDS, gender: 'M', ageKey: '10', distance: 50, timeHundredths: 3402, points: 385 },
            { ...YARDS, gender: 'F', ageKey: '13', stroke: 'IM', distance: 200, timeHundredths: 15800, points: 439 }
        ];
        const { rows } = await open(
            storedWorksheets([2], (index) => swims[index]),
            raceChosen({ ...swims[0], stroke: 'FR' }),
            '3402'
        );
        expect(rows()).toMatchObject([
            { points: '439', letter: 'BB', equalTime: '32.57', gap: '1.45 faster', remark: '' },
            { points: '385', letter: 'BB', equalTime: '34.02', gap: 'on the Converter', remark: '' }
        ]);
    });

    test('narrow to one note in any letter case, and by event put sprints before distance', async () => {
        const shouted = (index, sheet) => ({ ...squad(index, sheet), ...(index === 12 && { note: ' LANE  1' }) });
        const { rows, getState } = await open(storedWorksheets([36], shouted));
        expect([rows().length, selectNotes(getState()).length]).toEqual([36, 12]);
        const hers = rows(compareChanged({ note: 'lane 1', order: 'event' }));
        expect(hers.map(({ event }) => event)).toEqual(['50 Free · SCY', '500 Free · SCY', '100 Back · SCY']);
    });

    test('of all worksheets read in date order, with their gaps, around the Converter’s swim', async () => {
        const meets = (_, sheet) => ({
            timeHundredths: [5100, 5300, 5200][sheet],
            createdAt: `2026-0${[3, 1, 2][sheet]}-01T10:00:00.000Z`
        });
        const { rows } = await open(
            storedWorksheets([1, 1, 1], meets),
            compareChanged({ scope: 'all', order: 'event' }),
            '5150'
        );
        expect(rows().map(({ gap }) => gap)).toEqual(['1.50 slower', '0.50 slower', '0.50 faster', 'on the Converter']);
    });

    test('from different sources stand on one scale, say what was scored afresh, and leave the stored points alone', async () => {
        const swims = [
            { category: 'Masters', ageKey: '40-44', timeHundredths: 6000, points: 604 },
            { ...YARDS, category: 'Open', timeHundredths: 4500, points: 771 },
            { category: 'Masters', ageKey: '105-109' }
        ];
        const stored = storedWorksheets([3], (index) => swims[index]);
        const { rows, storage } = await open(stored);
        expect(rows().map(({ points, remark }) => [points, remark])).toEqual([
            ['771', 'on USA'],
            ['604', ''],
            ['–', 'No table']
        ]);

        expect(storage.snapshot()).toMatchObject(stored);
    });

    test('say when today’s points are not the saved ones', async () => {
        const { rows } = await open(storedWorksheets([1]), raceChosen({ source: 'USA' }));
        expect(rows()).toMatchObject([{ points: '872', remark: 'saved as 799 WA' }]);
    });
});
