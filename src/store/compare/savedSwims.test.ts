import { launch } from '../../../test/launch';
import { storedMeets, threeMeets, yards } from '../../../test/meets';
import { MemoryStorage } from '../../../test/MemoryStorage';
import { GIRL, named, run, SWAP } from '../../../test/steps';
import { storedWorksheets, worksheetIdOf } from '../../../test/storedWorksheets';
import { describeSwim, selectRowContext } from '../../components/compare/saved/describeSwim';
import { eventName, groupName } from '../../wording/names';
import { compareChanged, raceChosen, sourceChosen } from '../selection/slice';
import { chooseSwimmer } from '../swimmers/chosen';
import { deletionAsked } from '../worksheets/requests';
import { saveSwim } from '../worksheets/saving';
import { selectSavedSwim } from '../worksheets/selectors';
import { entryDeleted, worksheetActivated, worksheetEdited } from '../worksheets/slice';
import { createWorksheet } from '../worksheets/thunks';

import { selectScale, selectSwimmersOnView, selectSwimRows } from './savedSwims';
import { selectScope } from './scope';

jest.useFakeTimers();

const ALL = compareChanged({ scope: 'all' });

async function open(stored, fault = () => false) {
    const app = await launch(Object.assign(new MemoryStorage(stored), { fault }));
    run(app.store, sourceChosen('USA'));
    function rows(...steps) {
        const { state } = run(app.store, steps);
        const context = selectRowContext(state);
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

    test('mark an estimate, and put a typo last', async () => {
        const app = await open(
            storedMeets([yards('A F 12 FR 200', 6500), yards('B M 8 FR 50', 3650), yards('A F 12 FR 200', 14200)])
        );
        expect(column(app.rows(), 'points', 'remark', 'progress')).toEqual([
            '539† |  | First swim',
            '479 |  | First swim',
            '4996 | Check the time and event | '
        ]);
        expect(column(app.rows(app.tap(1)), 'equalTime', 'against')[2]).toBe('– | ');
        expect(column(app.rows(app.tap(2)), 'equalTime')).toEqual(['', '', '']);
    });

    test('by event go by stroke, paired distance and pool, and a heat by points', async () => {
        const inOrder = [
            yards('B F 12 FR 50', 3000),
            yards('A F 12 FR 50', 3100),
            yards('A F 12 FR 50', 3000, { pool: 'LCM' }),
            yards('A F 12 FR 500', 38000),
            yards('A F 12 FR 400', 30000, { pool: 'SCM' }),
            yards('A F 12 FR 1650', 130000),
            yards('A F 12 BK 50', 3000),
            yards('A F 12 IM 100', 6000)
        ];
        const { rows } = await open(storedMeets(inOrder.toReversed()));
        expect(column(rows(compareChanged({ order: 'event' })), 'name', 'event')).toEqual(
            inOrder.map((swim) => `${swim.name} | ${eventName(swim)} ${swim.pool}`)
        );
    });

    test('by drop and by mark go by the share of the time, with the rows that lack the figure last', async () => {
        const { rows } = await open(
            storedMeets(
                [
                    yards('A F 12 FR 100', 6500),
                    yards('B F 12 FR 50', 3000),
                    yards('C F 12 FR 50', 2900),
                    yards('D F 12 FR 50', 2810),
                    yards('E F 12 FR 50', 2600, { isTarget: true })
                ],
                [yards('A F 12 FR 100', 6650), yards('B F 12 FR 50', 3100), yards('C F 12 FR 50', 2890)]
            )
        );
        const names = (order) => column(rows(compareChanged({ order })), 'name').join('');
        expect([names('drop'), names('mark')]).toEqual(['BACED', 'DABCE']);
    });

    test('can be narrowed to the girl or the boy of one name', async () => {
        const app = await open(
            storedMeets([
                yards('A F 12 FR 100', 6500),
                yards('A F 12 FR 100', 6495),
                yards('A F 12 FR 100', 6495),
                yards('A M 10 FR 50', 3402)
            ])
        );
        expect(selectSwimmersOnView(app.getState()).map(groupName)).toEqual(['F 12', 'M 10']);
        expect(column(app.rows(compareChanged({ nameKey: 'a', nameGender: 'M' })), 'time')).toEqual(['34.02']);
    });

    test('call a target of 1500 points a target, though it scores 1501', async () => {
        const { rows } = await open(storedMeets([yards('A F 12 BK 50', 2308, { isTarget: true, points: 1500 })]));
        expect(column(rows(), 'points', 'remark')).toEqual(['1501 | saved as 1500']);
    });

    test('of other worksheets are not scored again by a Save', async () => {
        const app = await open(threeMeets());
        const others = () =>
            selectSwimRows(run(app.store, ALL).state).filter(({ entry }) => entry.worksheetId !== worksheetIdOf(0));
        const before = new Set(others());
        await app.save('5500');
        expect([before.size, others().filter((swim) => !before.has(swim))]).toEqual([18, []]);
    });

    test('keep a target out of bests', async () => {
        const app = await open(storedMeets([yards('A F 12 FR 100', 6500)]));
        run(app.store, GIRL, chooseSwimmer('A'), SWAP, '600');
        await app.act(saveSwim());
        expect(column(app.rows(), 'points', 'progress', 'isBest', 'nextMark')).toEqual([
            '600 |  | false | ',
            '479 | First swim | false | 1.01 to A'
        ]);
        expect(app.rows()[0].spoken).toMatch(/^A, target/);
    });
});

describe('the scale', () => {
    const metres = { source: 'WA', category: 'Open', pool: 'LCM', tableVersion: 'wa-lcm-2026' };

    test('is USA for all where World Aquatics lacks a table for any, and stored points never change', async () => {
        const stored = storedMeets([yards('A F open FR 100', 6200, metres)], [yards('A F open FR 100', 5500)]);
        const app = await open(stored);
        expect(column(app.rows(sourceChosen('WA')), 'points', 'remark')).toEqual(['580 | ']);
        expect(column(app.rows(ALL), 'time', 'points', 'remark')).toEqual([
            '1:02.00 | 630 | saved as 580 WA',
            '55.00 | 604 | '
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

describe('a child’s swim saved as Open under World Aquatics', () => {
    const on = (day) => ({ pool: 'LCM', createdAt: `${day}T12:00:00.000Z` });
    const youth = (age, day, changes) => yards(`A F ${age} FR 100`, 7400, { ...on(day), ...changes });
    const asOpen = (changes) =>
        yards('A F open FR 100', 7200, { ...on('2026-12-01'), source: 'WA', category: 'Open', ...changes });

    test('is scored at her age on the USA scale, and nothing stored changes', async () => {
        const stored = storedMeets([asOpen()], [youth(12, '2026-11-01')]);
        const app = await open(stored);
        expect(column(app.rows(sourceChosen('WA')), 'group', 'points')).toEqual(['F about 12 | 370']);
        app.rows(ALL);
        expect(column(app.rows(app.tap(1)), 'group', 'points', 'letter', 'against')).toEqual([
            'F about 12 | 531 | A · 11-12 | 2.00 better',
            'F 12 | 489 | BB · 11-12 | '
        ]);
        await app.flush();
        expect(app.storage.snapshot()).toMatchObject(stored);
    });

    test.each([
        ['the nearest, before it', [youth(12, '2026-11-20'), youth(13, '2026-12-20')], {}, 'F about 12'],
        ['the nearest, after it', [youth(13, '2026-12-20'), youth(12, '2026-10-20')], {}, 'F about 13'],
        [
            'the nearest saved that day',
            [youth(12, '2026-12-01'), youth(13, '', { createdAt: '2026-12-01T12:05:00.000Z' })],
            {},
            'F about 12'
        ],
        ['one a year away', [youth(12, '2025-12-01')], {}, 'F about 12'],
        ['none further', [youth(12, '2025-11-30')], {}, 'F Open'],
        ['no target', [youth(12, '2026-12-01', { isTarget: true })], {}, 'F Open'],
        ['no age that lacks the event', [youth(10, '2026-12-01')], { distance: 1500 }, 'F Open'],
        ['nobody’s', [youth(12, '2026-12-01', { name: '' })], { name: '' }, 'F Open'],
        ['none under USA', [youth(12, '2026-12-01')], { source: 'USA' }, 'F Open']
    ])('takes the age of her Youth swims: %s', async (_, others, changes, group) => {
        expect(column((await open(storedMeets([asOpen(changes)], others))).rows(), 'group')).toEqual([group]);
    });
});

describe('progress', () => {
    const hers = (time, age = 12) => yards(`A F ${age} FR 100`, time);
    const BY_DATE = compareChanged({ order: 'event' });

    test.each([
        [
            [6600, 6460, 6450],
            ['First swim | false', '1.40 faster | false', '0.10 faster | true']
        ],
        [
            [6450, 6600],
            ['First swim | true', '1.50 slower | false']
        ],
        [
            [6450, 6450],
            ['First swim | true', 'No change | false']
        ]
    ])('of %j is against her best before each', async (times, expected) => {
        const { rows } = await open(storedMeets(times.map((time) => hers(time))));
        expect(column(rows(BY_DATE), 'progress', 'isBest')).toEqual(expected);
    });

    test('begins again in each Masters band, and runs on from Youth to Open', async () => {
        const master = await open(storedMeets([hers(6800, '45-49'), hers(7000, '50-54'), hers(6900, '50-54')]));
        expect(column(master.rows(BY_DATE), 'progress', 'isBest', 'markTime')).toEqual([
            'First swim | false | ',
            'First at 50-54 | false | ',
            '1.00 faster | true | F 50-54: 1:07.37'
        ]);
        const child = await open(storedMeets([hers(6800, 13), hers(6700, 18), hers(6650, 'open')]));
        expect(column(child.rows(BY_DATE), 'progress')).toEqual(['First swim', '1.00 faster', '0.50 faster']);
    });

    test('by mark puts a letter before a nearer round score, and gives an unnamed target no mark', async () => {
        const { rows } = await open(
            storedMeets([hers(6800), yards('B F 45-49 FR 100', 6400), yards('- F 12 FR 100', 6400, { isTarget: true })])
        );
        expect(column(rows(compareChanged({ order: 'mark' })), 'nextMark')).toEqual([
            '4.01 to A',
            '0.03 to 500 points',
            ''
        ]);
    });

    test('follows a worksheet’s date, and not the order of saving', async () => {
        const app = await open(storedMeets([hers(6600)], [hers(6450)]));
        await app.act(worksheetEdited({ worksheetId: worksheetIdOf(0), name: 'Earlier', day: '2026-11-01' }));
        expect(column(app.rows(ALL, BY_DATE), 'time', 'progress')).toEqual([
            '1:06.00 | First swim',
            '1:04.50 | 1.50 faster'
        ]);
    });

    test.each([
        ['gender', yards('A M 10 FR 100', 7200)],
        ['name', yards('B F 12 FR 100', 6600)],
        ['stroke', yards('A F 12 BK 100', 7200)],
        ['distance', yards('A F 12 FR 50', 3000)],
        ['pool', yards('A F 12 FR 100', 7200, { pool: 'LCM' })]
    ])('begins again for another %s', async (_, other) => {
        const { rows } = await open(storedMeets([hers(6500), other]));
        expect(column(rows(), 'progress')).toEqual(['First swim', 'First swim']);
    });

    test('needs a name, and an unnamed swim’s next mark is its own', async () => {
        const { rows } = await open(storedMeets([yards('- F 12 FR 100', 6500), yards('- F 12 FR 100', 6600)]));
        expect(column(rows(), 'progress', 'isBest', 'nextMark')).toEqual([
            ' | false | 1.01 to A',
            ' | false | 2.01 to A'
        ]);
    });

    test.each([
        ['is slow', {}, () => new Promise(() => {})],
        ['cannot be read', {}, () => true],
        ['is in a newer format', { [`worksheets/${worksheetIdOf(2)}`]: '{"format":99}' }, () => false]
    ])('is missing while a worksheet %s, though the rows show', async (_, changes, fault) => {
        const { rows } = await open(
            { ...threeMeets(), ...changes },
            (__, key) => key.endsWith(worksheetIdOf(2)) && fault()
        );
        expect(column(rows(), 'progress', 'nextMark')).toEqual(Array(9).fill(' | '));
    });

    test('returns once the unreadable worksheet is deleted', async () => {
        const app = await open({ ...threeMeets(), [`worksheets/${worksheetIdOf(2)}`]: '{"format":99}' });
        await app.act(deletionAsked(worksheetIdOf(2)));
        expect(app.rows().filter(({ progress }) => progress)).toHaveLength(9);
    });

    test.each([
        ['in a meet out of view', [[hers(6600)], [hers(6450)]], ['Best 1:04.50: 0.51 to A | 11-12: 1:03.99']],
        ['at her present age', [[hers(6300), hers(6350, 13)]], ['2.11 to A | 13-14: 1:00.89', ' | ']],
        ['unless there is none', [[hers(6500)], [yards('A F 105-109 BK 50', 9000)]], [' | ']],
        ['unless it tops the scale', [[hers(4443)]], [' | ']],
        [
            'in her present Masters band',
            [[hers(6500, '45-49')], [hers(6000, 'open')]],
            ['1.03 to 500 points | F 45-49: 1:03.97']
        ]
    ])('has the next mark of her best %s', async (_, meets, expected) => {
        const { rows } = await open(storedMeets(...meets));
        expect(column(rows(), 'nextMark', 'markTime')).toEqual(expected);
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
            ['', 'about level'],
            ['about level', '']
        ]);
    });

    test('compares by time in one race, and gives her own swim at 13 a teammate’s verdict', async () => {
        const app = await open(
            storedMeets([
                yards('A F 12 FR 100', 6500),
                yards('B F 12 FR 100', 6501),
                yards('A F 13 FR 100', 6350),
                yards('C F 13 FR 100', 6350)
            ])
        );
        expect(column(app.rows(app.tap(0)), 'equalTime', 'against')).toEqual([
            '1:05.00 | ',
            '1:05.01 | 0.01 worse',
            '1:05.56 | about level',
            '1:05.56 | about level'
        ]);
    });

    test.each([
        [6556, 'about level'],
        [6492, 'about level'],
        [6491, '0.65 worse'],
        [6622, 'about level'],
        [6623, '0.67 better']
    ])('of %i finds another race’s equal 1:05.56 %s', async (time, verdict) => {
        const app = await open(
            storedMeets([yards('A F 12 FR 100', time, { id: 'mine' }), yards('B F 13 FR 100', 6350)])
        );
        expect(column(app.rows(compareChanged({ yardstickId: 'mine' })), 'against').join('')).toBe(verdict);
    });

    test.each([
        ['points', true],
        ['event', true],
        ['drop', false],
        ['mark', false]
    ])('stays when the order becomes by %s: %s', async (order, stays) => {
        const app = await open(threeMeets());
        expect(app.rows(app.tap(0), compareChanged({ order }))[0].equalTime !== '').toBe(stays);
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

    test('keeps a name that 1.3 stored without its space, and at no other time takes one for the other', async () => {
        const selection = JSON.stringify({ format: 3, swimName: 'anna', swimGender: 'F' });
        const app = await open({
            ...storedMeets(
                [yards('Ann A F 12 FR 50', 3000), yards('B F 12 FR 50', 3100)],
                [yards('Anna F 12 FR 50', 3000)]
            ),
            selection
        });
        expect(column(app.rows(), 'name')).toEqual(['Ann A']);
        app.rows(compareChanged({ scope: 'all', nameKey: 'anna' }));
        expect(app.rows(compareChanged({ scope: null }))).toHaveLength(2);
    });

    test('lets go of a name that leaves it, for good', async () => {
        const app = await open(threeMeets());
        await app.act(compareChanged({ nameKey: 'sister' }));
        expect(app.rows()).toHaveLength(2);
        await app.act(createWorksheet('Next'));
        await app.save('5500');
        await app.save('5600');
        await app.act(named(selectSavedSwim(app.getState()), 'Sister'));
        expect(column(app.rows(), 'name')).toEqual(['', 'Sister']);
    });
});
