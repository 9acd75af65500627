import * as fc from 'fast-check';

import { launch } from '../../test/launch';
import { MemoryStorage } from '../../test/MemoryStorage';
import { storedWorksheets, worksheetIdOf } from '../../test/storedWorksheets';
import { selectFieldText } from '../store/converterSelectors';
import { now } from '../store/now';
import { keyTyped, poolChosen } from '../store/selectionSlice';
import { settingsChanged } from '../store/settingsSlice';
import { selectEntries, selectEntryIds } from '../store/worksheetSelectors';
import { entryDeleted, worksheetDeleted } from '../store/worksheetsSlice';
import { createWorksheet } from '../store/worksheetThunks';

import { DAMAGE_NOTICE } from './Documents';
import { READ_FAILED } from './openSession';
import sample from './samples/format-1.json';
import { SAVE_FAILED } from './Saver';

jest.useFakeTimers();

const FIRST = worksheetIdOf(0);
const FIRST_KEY = `worksheets/${FIRST}`;
const STORED = {
    ...storedWorksheets([2, 1]),
    selection: JSON.stringify({ ...sample.selection, anchor: 'time', text: '' }),
    settings: JSON.stringify(sample.settings),
    crashes: JSON.stringify(sample.crashes)
};
const KEYS = ['selection', 'settings', 'crashes', 'worksheets', FIRST_KEY];
const UNTOUCHED = { 'Meet 0': [5000, 5000], 'Meet 1': [5000] };
const WITH_NEW_SWIM = { ...UNTOUCHED, 'Meet 0': [5000, 5000, 15100] };

function storageWith(changes = {}, fault = () => false) {
    return Object.assign(new MemoryStorage({ ...STORED, ...changes }), { fault });
}

const delay = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const timesAfterRelaunch = async (app) => (await app.relaunch()).times();
const copiesOf = ({ storage }, key) =>
    [...storage.map].filter(([name]) => name.startsWith(`damaged/${key}/`)).map(([, text]) => text);

describe('a rejected write', () => {
    test('shows the toast, keeps the calculation, and is saved by the next change', async () => {
        const app = await launch(storageWith({}, (operation) => operation === 'write'));
        await app.save('23100');
        expect(new Set(app.notices)).toEqual(new Set([SAVE_FAILED]));
        expect(selectFieldText(app.getState(), 'time')).toBe('2:31,00');

        app.storage.fault = () => false;
        await app.act(keyTyped('1'));
        expect(await timesAfterRelaunch(app)).toEqual(WITH_NEW_SWIM);
    });

    test('of the list does not keep a deletion from freeing storage', async () => {
        const app = await launch(storageWith({}, (operation, key) => operation === 'write' && key === 'worksheets'));
        await app.act(worksheetDeleted(FIRST));
        expect(app.storage.map.has(FIRST_KEY)).toBe(false);
    });
});

describe('a read that fails or is slow', () => {
    test.each([...KEYS, '*'])('under %s, followed by a Save, overwrites nothing', async (failing) => {
        const app = await launch(storageWith({}, (operation, key) => operation === 'read' && key === failing));
        await app.save('23100');
        expect(app.storage.map.get(failing)).toBe(STORED[failing]);

        app.storage.fault = () => false;
        await app.act(keyTyped('1'));
        const times = await timesAfterRelaunch(app);
        // With the list unread, the active worksheet is unknown.
        expect(times).toEqual(failing === 'worksheets' ? { ...UNTOUCHED, 'My swims': [15100] } : WITH_NEW_SWIM);
    });

    test('is reported, and a Save that it blocks is not called saved', async () => {
        const app = await launch(storageWith({}, (operation) => operation === 'read'));
        await app.save('23100');
        expect(new Set(app.notices)).toEqual(new Set([READ_FAILED, SAVE_FAILED]));
        expect(app.storage.writes).toEqual([]);
    });

    test('only once is tried again by Save, which then finds the active worksheet', async () => {
        const app = await launch(storageWith({}, (operation) => operation === 'read'));
        app.storage.fault = () => false;
        await app.save('23100');
        await app.act(settingsChanged({ defaultPool: 'SCM' }));
        const next = await app.relaunch();
        expect(await next.times()).toEqual(WITH_NEW_SWIM);
        expect(next.getState().settings).toMatchObject({ defaultPool: 'SCM', decimalSeparator: ',' });
        expect(next.getState().selection.compare.columns).toEqual(sample.selection.columns);
    });

    test('for ten seconds neither blocks the app nor loses a Save or moves the event under it', async () => {
        const app = await launch(storageWith({}, (operation) => operation === 'read' && delay(10000)));
        await jest.advanceTimersByTimeAsync(4000);
        await app.restored;
        await app.save('23100');
        await jest.advanceTimersByTimeAsync(100000);
        expect(app.getState().selection.race).toMatchObject({ source: 'WA', stroke: 'FR' });
        expect(await timesAfterRelaunch(app)).toEqual(WITH_NEW_SWIM);
    });
});

describe('damaged text', () => {
    const DAMAGE = {
        torn: (text) => text.slice(0, 25),
        empty: () => '',
        null: () => 'null',
        'an array': () => '[1,2]',
        'the wrong shape': () => '{"format":1,"worksheets":7,"entries":{"a":1},"reports":"x","pool":[]}'
    };

    describe.each(KEYS)('under %s', (key) => {
        test.each(Object.keys(DAMAGE))('%s is copied before anything is written, and reported once', async (kind) => {
            const text = DAMAGE[kind](STORED[key]);
            const app = await launch(storageWith({ [key]: text }));
            expect(app.notices).toEqual([DAMAGE_NOTICE]);
            expect(copiesOf(app, key)).toEqual([text]);

            const next = await app.relaunch();
            expect(await next.times()).toEqual(key === FIRST_KEY ? { ...UNTOUCHED, 'Meet 0': [] } : UNTOUCHED);
            expect(next.notices).toEqual([]);
        });
    });

    test('is left alone while it cannot be copied', async () => {
        const app = await launch(storageWith({ [FIRST_KEY]: '{"for' }, (_, key) => key.startsWith('damaged/')));
        await app.save('23100');
        expect(app.storage.map.get(FIRST_KEY)).toBe('{"for');
        expect(app.notices.at(-1)).toBe(SAVE_FAILED);
    });

    test('torn in its last entry keeps the entries before it', async () => {
        const app = await launch(storageWith({ [FIRST_KEY]: STORED[FIRST_KEY].slice(0, -20) }));
        expect(await timesAfterRelaunch(app)).toEqual({ ...UNTOUCHED, 'Meet 0': [5000] });
    });

    test('that appears while the app runs is repaired from memory', async () => {
        const app = await launch(storageWith());
        app.storage.map.set(FIRST_KEY, '{"for');
        await app.save('23100');
        expect(await timesAfterRelaunch(app)).toEqual(WITH_NEW_SWIM);
    });

    test('one bad entry or field does not cost the rest', async () => {
        const stored = JSON.parse(STORED[FIRST_KEY]);
        const [one, other] = stored.entries;
        const entries = [null, { ...one, id: 'bad', points: 'many' }, { ...one, note: 5 }, other];
        const text = JSON.stringify({ ...stored, entries });
        const selection = JSON.stringify({ ...sample.selection, stroke: 'XX', distance: 1500 });
        const app = await launch(storageWith({ [FIRST_KEY]: text, selection }));

        expect(selectEntries(app.getState(), FIRST)).toEqual([one, other]);
        expect(copiesOf(app, FIRST_KEY)).toEqual([text]);
        expect(app.getState().selection.race).toMatchObject({
            ageKey: '12',
            pool: 'SCY',
            stroke: 'FR',
            distance: 1650
        });
    });

    test('a lost list is rebuilt from the worksheets’ own keys, names included', async () => {
        const storage = storageWith({ [FIRST_KEY]: STORED[FIRST_KEY].slice(0, -20) });
        storage.map.delete('worksheets');
        expect(await timesAfterRelaunch(await launch(storage))).toEqual({ ...UNTOUCHED, 'Meet 0': [5000] });
    });
});

test.each(KEYS)('a newer format under %s is never written to', async (key) => {
    const text = '{"format":2,"anything":"else"}';
    const app = await launch(storageWith({ [key]: text }));
    await app.crashSink.record(new Error('fault'));
    await app.act(settingsChanged({ crashReports: true, keypadSide: 'right', decimalSeparator: ',' }));
    await app.crashSink.record(new Error('fault'));
    await app.act(poolChosen('SCM'));
    await app.save('23100');
    await app.act(worksheetDeleted(FIRST));
    expect(app.storage.map.get(key)).toBe(text);
    expect(app.notices).toContain(SAVE_FAILED);
});

const EVERY_WRITE = 5;

describe.each([0, 1, 2, 3, 4, EVERY_WRITE])('a kill after %i writes', (writes) => {
    async function killedDuring(stored, act) {
        const app = await launch(new MemoryStorage(stored));
        app.storage.killAfter(writes);
        await act(app);
        return {
            times: await timesAfterRelaunch(app),
            saidSaved: app.notices.some((text) => text.startsWith('Saved'))
        };
    }

    test('of a first Save keeps the swim if it was called saved', async () => {
        const { times, saidSaved } = await killedDuring({}, (app) => app.save('23100'));
        const whole = { 'My swims': [15100] };
        expect(saidSaved || writes === EVERY_WRITE ? [whole] : [{}, { 'My swims': [] }, whole]).toContainEqual(times);
    });

    test('of a later Save keeps every earlier swim', async () => {
        const { times, saidSaved } = await killedDuring(STORED, (app) => app.save('23100'));
        expect(saidSaved || writes === EVERY_WRITE ? [WITH_NEW_SWIM] : [UNTOUCHED, WITH_NEW_SWIM]).toContainEqual(
            times
        );
    });

    test('of a deletion leaves the worksheet whole or gone', async () => {
        const { times } = await killedDuring(STORED, (app) => app.act(worksheetDeleted(FIRST)));
        expect(times).toEqual(writes < 2 ? UNTOUCHED : { 'Meet 1': [5000] });
    });

    test('of an entry’s deletion keeps the others', async () => {
        const remove = (app) =>
            app.act(entryDeleted({ worksheetId: FIRST, id: selectEntryIds(app.getState(), FIRST)[0], at: now() }));
        const { times } = await killedDuring(STORED, remove);
        expect(times).toEqual(writes < 1 ? UNTOUCHED : { ...UNTOUCHED, 'Meet 0': [5000] });
    });
});

test('a slow early write cannot land over a later one', async () => {
    const delays = [900, 600, 300];
    const app = await launch(
        storageWith({}, (operation, key) => operation === 'write' && key === FIRST_KEY && delay(delays.shift()))
    );
    for (const time of ['23100', '23200', '23300']) await app.save(time);
    await jest.advanceTimersByTimeAsync(5000);
    expect((await timesAfterRelaunch(app))['Meet 0']).toEqual([5000, 5000, 15100, 15200, 15300]);
});

test('through any mix of refusals and delays, storage ends up holding what the app shows', async () => {
    const step = fc.constantFrom('save', 'save', 'create', 'delete');
    const outcome = fc.oneof(fc.boolean(), fc.integer({ min: 1, max: 200 }));
    await fc.assert(
        fc.asyncProperty(
            fc.array(step, { maxLength: 8 }),
            fc.array(outcome, { minLength: 40 }),
            async (steps, outcomes) => {
                const fault = () => (typeof outcomes[0] === 'number' ? delay(outcomes.shift()) : outcomes.shift());
                const app = await launch(storageWith({}, fault));
                const expected = new Set();
                for (const [index, name] of steps.entries()) {
                    if (name === 'create') await app.act(createWorksheet(`New ${index}`));
                    if (name === 'delete') await app.act(worksheetDeleted(worksheetIdOf(1)));
                    if (name !== 'save') continue;
                    await app.save(`23${index}00`);
                    expected.add(15000 + index * 100);
                }
                outcomes.length = 0;
                await jest.advanceTimersByTimeAsync(10000);
                await app.save('24000');

                const times = await timesAfterRelaunch(app);
                expect(times).toEqual(await app.times());
                expect(Object.values(times).flat()).toEqual(expect.arrayContaining([...expected, 16000]));
                expect(times['Meet 0'].slice(0, 2)).toEqual([5000, 5000]);
            }
        ),
        { numRuns: 60 }
    );
});
