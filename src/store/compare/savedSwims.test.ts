import { launch } from '../../../test/launch';
import { storedMeets, threeMeets, yards } from '../../../test/meets';
import { MemoryStorage } from '../../../test/MemoryStorage';
import { GIRL, named, run, SWAP } from '../../../test/steps';
import { storedWorksheets, worksheetIdOf } from '../../../test/storedWorksheets';
import { describeSwim } from '../../components/compare/saved/describeSwim';
import { compareChanged, raceChosen, sourceChosen } from '../selection/slice';
import { deletionAsked } from '../worksheets/requests';
import { saveSwim } from '../worksheets/saving';
import { selectSavedSwim } from '../worksheets/selectors';
import { entryDeleted, worksheetActivated } from '../worksheets/slice';
import { createWorksheet } from '../worksheets/thunks';

import {
    selectBests,
    selectRowTotals,
    selectScale,
    selectSwimmerChips,
    selectSwimRows,
    selectYardstick
} from './savedSwims';
import { selectScope } from './scope';

jest.useFakeTimers();

const ALL = compareChanged({ scope: 'all' });

async function open(stored, { isRead = true } = {}) {
    const app = await launch(new MemoryStorage(stored));
    run(app.store, sourceChosen('USA'));
    if (isRead) await app.readAll();
    function rows(...steps) {
        const { state } = run(app.store, steps);
        const context = { bests: selectBests(state), yardstick: selectYardstick(state), separator: '.' };
        return selectSwimRows(state).map((swim) => describeSwim(swim, context));
    }
    const entryAt = (row) => selectSwimRows(app.getState())[row].entry;
    const tap = (row) => compareChanged({ yardstickId: entryAt(row).id });
    return { ...app, rows, entryAt, tap };
}

const column = (rows, ...parts) => rows.map((row) => parts.map((part) => row[part]).join(' | '));

describe('the rows', () => {
    test('are saved swims only, whatever is on the Converter', async () => {
        const { rows } = await open(
            storedMeets([yards('A F 12 FR 50', 3050), yards('a F 12 FR 500', 36200), yards('B F 12 FR 50', 2720)])
        );
        const hers = rows(compareChanged({ nameKey: 'a' }));
        expect(column(hers, 'event', 'points', 'equalTime', 'against')).toEqual([
            '500 Free SCY | 555 |  | ',
            '50 Free SCY | 447 |  | '
        ]);
        expect(rows(GIRL, '2720')).toEqual(hers);
        expect(rows(raceChosen({ distance: 1000 }), '120000')).toEqual(hers);
    });

    test('leave out a swim that storage has refused, and a deleted one', async () => {
        const app = await open(storedMeets([yards('A F 12 FR 50', 3050), yards('B F 12 FR 50', 3150)]));
        app.storage.fill();
        await app.save('5500');
        expect(column(app.rows(entryDeleted(app.entryAt(0))), 'name')).toEqual(['B']);
    });

    test('on equal points stand by the exact ratio, and by event put sprints first and then go by date', async () => {
        const { rows } = await open(
            storedMeets([yards('A F 12 FR 500', 38025), yards('A F 12 FR 100', 6500)], [yards('A F 12 FR 100', 6498)])
        );
        expect(column(rows(ALL), 'points', 'time')).toEqual(['479 | 1:04.98', '479 | 1:05.00', '479 | 6:20.25']);
        expect(column(rows(compareChanged({ order: 'event' })), 'time')).toEqual(['1:04.98', '1:05.00', '6:20.25']);
    });

    test('mark an estimate, and put a typo last and out of every sum', async () => {
        const app = await open(
            storedMeets([yards('A F 12 FR 200', 6500), yards('B M 8 FR 50', 3650), yards('A F 12 FR 200', 14200)])
        );
        expect(column(app.rows(), 'points', 'remark', 'progress')).toEqual([
            '539† |  | ',
            '479 |  | ',
            '4996 | Check the time and event | '
        ]);
        expect(selectRowTotals(app.getState())).toEqual({ swims: 3, targets: 0, points: 539 + 479 });
        expect(selectSwimmerChips(app.getState()).map(({ average }) => average)).toEqual([509, 479, 539]);
    });

    test('keep a target out of bests, averages and sums', async () => {
        const app = await open(storedMeets([yards('- F 12 FR 100', 6500)]));
        run(app.store, GIRL, SWAP, '600');
        await app.act(saveSwim());
        expect(column(app.rows(), 'points', 'progress', 'nextMark')).toEqual(['600 |  | ', '479 |  | 1.01 to A']);
        expect(app.rows()[0].spoken).toMatch(/^target/);
        expect(selectRowTotals(app.getState())).toEqual({ swims: 1, targets: 1, points: 479 });
    });
});

describe('the scale', () => {
    const metres = { source: 'WA', category: 'Open', pool: 'LCM', tableVersion: 'wa-lcm-2026' };

    test('is USA for all where World Aquatics lacks a table for any, and stored points never change', async () => {
        const stored = storedMeets([yards('A F open FR 100', 6200, metres)], [yards('A F open FR 100', 5500)]);
        const app = await open(stored);
        expect(column(app.rows(sourceChosen('WA')), 'points', 'remark')).toEqual(['580 | ']);
        expect(column(app.rows(ALL), 'time', 'points', 'remark')).toEqual([
            '1:02.00 | 630* | saved as 580 WA',
            '55.00 | 604* | '
        ]);
        expect(selectScale(app.getState())).toMatchObject({ source: 'USA', lacking: { pool: 'SCY' } });
        expect(app.storage.snapshot()).toMatchObject(stored);
    });

    test('says where today’s points are not the saved ones, and where there is no table', async () => {
        const { rows } = await open(
            storedMeets([yards('A F 12 FR 100', 6500, { points: 459 }), yards('B F 105-109 FR 50', 9000)])
        );
        expect(column(rows(), 'points', 'remark')).toEqual(['479 | saved as 459', '– | No table']);
    });
});

describe('progress', () => {
    test('is by time, at any age and in every worksheet, and only the fastest has a next mark', async () => {
        const { rows } = await open(
            storedMeets([yards('A F 13 FR 50', 3159)], [yards('a F 12 FR 50', 3207), yards('A F 12 FR 50', 3309)])
        );
        expect(column(rows(), 'points', 'progress', 'nextMark')).toEqual(['371 | Best by 0.48 | 1.40 to BB']);
        expect(column(rows(ALL), 'points', 'progress', 'nextMark')).toEqual([
            '384 | 0.48 off best | ',
            '371 | Best by 0.48 | 1.40 to BB',
            '350 | 1.50 off best | '
        ]);
    });

    test.each([
        ['a tie', 'A F 12 FR 100', 6500, ['Equals best', 'Equals best']],
        ['one name and another gender', 'A M 10 FR 100', 7200, ['', '']],
        ['another name', 'B F 12 FR 100', 6600, ['', '']]
    ])('for %s', async (_, swim, time, expected) => {
        const { rows } = await open(storedMeets([yards('A F 12 FR 100', 6500), yards(swim, time)]));
        expect(column(rows(), 'progress')).toEqual(expected);
    });

    test('joins unnamed swims only at one age', async () => {
        const { rows } = await open(
            storedMeets([yards('- F 12 FR 50', 3000), yards('- F 12 FR 50', 3100), yards('- F 13 FR 50', 3200)])
        );
        expect(column(rows(), 'progress')).toEqual(['Best by 1.00', '1.00 off best', '']);
    });

    test('appears only once every worksheet has been read, while the rows show before that', async () => {
        const app = await open(threeMeets(), { isRead: false });
        expect([app.rows().length, app.rows(ALL).length]).toEqual([9, 9]);
        expect(new Set(column(app.rows(), 'progress', 'nextMark'))).toEqual(new Set([' | ']));
        await app.readAll();
        expect(app.rows().filter(({ progress }) => progress)).toHaveLength(27);
    });
});

describe('the yardstick', () => {
    test('shows a sister against her brother, and changes nothing on the Converter', async () => {
        const app = await open(storedMeets([yards('Brother M 10 FR 50', 3402), yards('Sister F 13 IM 200', 15800)]));
        const { race, input } = run(app.store, sourceChosen('WA'), '5500');
        expect(column(app.rows(app.tap(1)), 'equalTime', 'against')).toEqual(['32.57 | 1.45 better', '34.02 | ']);
        expect(run(app.store)).toMatchObject({ race, input });
    });

    test('finds swims on equal points level, either way round', async () => {
        const app = await open(storedMeets([yards('A F 12 FR 100', 6500), yards('B M 10 FR 200', 15378)]));
        expect([column(app.rows(app.tap(0)), 'against'), column(app.rows(app.tap(1)), 'against')]).toEqual([
            ['', 'level'],
            ['level', '']
        ]);
    });

    test('compares by time in one race, and for one swimmer at two ages', async () => {
        const app = await open(
            storedMeets([yards('A F 12 FR 100', 6500), yards('B F 12 FR 100', 6501), yards('A F 13 FR 100', 6450)])
        );
        expect(column(app.rows(app.tap(0)), 'equalTime', 'against')).toEqual([
            '1:05.00 | ',
            '1:05.01 | 0.01 worse',
            '1:04.50 | 0.50 better'
        ]);
    });

    test('stays when the rows are narrowed, and goes for good with its worksheet', async () => {
        const app = await open(threeMeets());
        expect(app.rows(app.tap(0), compareChanged({ nameKey: 'brother' }))[0].against).toMatch('worse');
        const [other, own] = [1, 0].map((sheet) => compareChanged({ scope: worksheetIdOf(sheet) }));
        expect(app.rows(other, own)[0].against).toBe('');
    });
});

describe('the scope', () => {
    test('follows "Saving here", and gives up a worksheet that is deleted', async () => {
        const app = await open(storedWorksheets([1, 1, 1]));
        const scopeAfter = async (action) => {
            await app.act(action);
            return selectScope(app.getState());
        };
        expect(await scopeAfter(compareChanged({ order: 'event' }))).toBe(worksheetIdOf(0));
        expect(await scopeAfter(compareChanged({ scope: worksheetIdOf(1) }))).toBe(worksheetIdOf(1));
        expect(await scopeAfter(deletionAsked(worksheetIdOf(1)))).toBe(worksheetIdOf(0));
        await app.act(ALL);
        expect(await scopeAfter(worksheetActivated(worksheetIdOf(2)))).toBe(worksheetIdOf(2));
    });

    test('lets go of a name that leaves it, for good, and counts only the rows on show', async () => {
        const app = await open(threeMeets());
        await app.act(compareChanged({ nameKey: 'sister' }));
        expect(selectRowTotals(app.getState())).toEqual({ swims: 2, targets: 0, points: 484 + 439 });
        await app.act(createWorksheet('Next'));
        await app.save('5500');
        await app.save('5600');
        await app.act(named(selectSavedSwim(app.getState()), 'Sister'));
        expect(column(app.rows(), 'name')).toEqual(['', 'Sister']);
    });
});
