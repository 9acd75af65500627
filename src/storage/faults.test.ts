import * as fc from 'fast-check';

import { launch } from '../../test/launch';
import { MemoryStorage } from '../../test/MemoryStorage';
import { named } from '../../test/steps';
import { storedWorksheets, worksheetIdOf } from '../../test/storedWorksheets';
import { selectNotice } from '../store/notices';
import { selectFieldText } from '../store/selection/selectors';
import { keyTyped, raceChosen } from '../store/selection/slice';
import { settingsChanged } from '../store/settings';
import { deletionAsked } from '../store/worksheets/requests';
import { saveSwim } from '../store/worksheets/saving';
import { selectEntries, selectIsUnsaved, selectReadStatus, selectTotals } from '../store/worksheets/selectors';
import {
    entryDeleted,
    entryToggled,
    everyEntrySelected,
    worksheetActivated,
    worksheetEdited
} from '../store/worksheets/slice';
import { createWorksheet, undoDeletion } from '../store/worksheets/thunks';
import { DAMAGE_NOTICE, NEWER_FORMAT, READ_FAILED, SAVE_FAILED } from '../wording/storage';

import { decode } from './codec';
import { WORKSHEET_FORMAT } from './formats';
import sample from './samples/format-1.json';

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

// Every fault is tried on storage that reads back what it refused, as iOS does. The random runs try both kinds.
function storageWith(changes = {}, fault = () => false, echoesRefusals = true) {
    return Object.assign(new MemoryStorage({ ...STORED, ...changes }), { fault, echoesRefusals });
}

const delay = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const hasSign = (app) => app.getState().worksheets.hasUnsavedChanges;
const timesAfterRelaunch = async (app) => (await app.relaunch()).times();
const copiesOf = ({ storage }, key) =>
    [...storage.map].filter(([name]) => name.startsWith(`damaged/${key}/`)).map(([, text]) => text);

/** All that a user could see of the worksheets that have been read, and of the settings. */
async function onScreen(app, ids = app.getState().worksheets.list.ids) {
    await app.readAll();
    return seen(app.getState(), ids);
}

function seen(state, ids) {
    const { list, activeId } = state.worksheets;
    return { list, activeId, entries: ids.map((id) => selectEntries(state, id)), settings: state.settings };
}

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

    test('is tried again by itself, and its toast gives way to "Saved"', async () => {
        const app = await launch(storageWith({}, (operation) => operation === 'write'));
        await app.save('23100');
        app.storage.fault = () => false;
        await jest.advanceTimersByTimeAsync(3000);
        expect(selectNotice(app.getState()).text).toBe('Saved to Meet 0');
        expect(await timesAfterRelaunch(app)).toEqual(WITH_NEW_SWIM);
    });

    test('of a tick has its toast withdrawn once it lands', async () => {
        const app = await launch(storageWith({}, (operation) => operation === 'write'));
        await app.act(entryToggled(selectEntries(app.getState(), FIRST)[0]));
        expect(selectNotice(app.getState()).text).toBe(SAVE_FAILED);
        app.storage.fault = () => false;
        await jest.advanceTimersByTimeAsync(3000);
        expect(selectNotice(app.getState())).toBeNull();
    });

    test('that lands after all is written over, though its change has been taken back', async () => {
        const app = await launch(storageWith({}, (operation) => operation === 'write'));
        const [entry] = selectEntries(app.getState(), FIRST);
        await app.act(entryToggled(entry));
        // As when iOS next stores its manifest, which holds the short values.
        app.storage.map.set(FIRST_KEY, app.storage.refused.get(FIRST_KEY));
        app.storage.fault = () => false;
        await app.act(entryToggled(entry));
        expect(selectEntries((await app.relaunch()).getState(), FIRST)[0].selected).toBe(false);
    });

    test('of the selection is reported once, so that it does not hide "Saved"', async () => {
        const app = await launch(storageWith({}, (operation, key) => operation === 'write' && key === 'selection'));
        for (const key of '231') await app.act(keyTyped(key));
        await app.save('23100');
        expect(app.notices).toEqual([SAVE_FAILED, 'Saved to Meet 0']);
    });
});

describe('full storage', () => {
    test('keeps a swim once however often Save is tapped, out of the totals, until a deletion makes room', async () => {
        const app = await launch(storageWith().fill());
        await app.save('23100');
        await app.act(saveSwim());
        await app.act(saveSwim());
        expect(selectTotals(app.getState(), FIRST)).toMatchObject({ swims: { count: 2, points: 2 * 799 }, unsaved: 1 });
        expect(app.notices.at(-1)).toBe(SAVE_FAILED);

        await app.act(deletionAsked(worksheetIdOf(1)));
        expect(selectNotice(app.getState()).text).toBe('Saved to Meet 0');
        expect(selectTotals(app.getState(), FIRST).unsaved).toBe(0);
        expect(await timesAfterRelaunch(app)).toEqual({ 'Meet 0': WITH_NEW_SWIM['Meet 0'] });
    });

    test('is not taken to have a swim because it reads it back', async () => {
        const app = await launch(storageWith().fill());
        await app.save('23100');
        await jest.advanceTimersByTimeAsync(10000);
        expect([app.notices, selectTotals(app.getState(), FIRST).unsaved]).toEqual([[SAVE_FAILED], 1]);
        app.storage.quota = Infinity;
        await jest.advanceTimersByTimeAsync(3000);
        expect(await timesAfterRelaunch(app)).toEqual(WITH_NEW_SWIM);
    });

    test.each([
        ['a note', (entry) => named(entry, 'Lane 1', 'Final')],
        ['a name', () => worksheetEdited({ worksheetId: FIRST, name: 'A longer name' })],
        ['an untick', entryToggled],
        ['a setting', () => settingsChanged({ keypadSide: 'right' })]
    ])('leaves a standing sign for %s, until there is room', async (_, change) => {
        const app = await launch(storageWith(storedWorksheets([2, 1], { selected: true, isTarget: false })).fill());
        await app.act(change(selectEntries(app.getState(), FIRST)[0]));
        await jest.advanceTimersByTimeAsync(9000);
        expect(hasSign(app)).toBe(true);
        app.storage.quota = Infinity;
        await jest.advanceTimersByTimeAsync(3000);
        expect([hasSign(app), await onScreen(await app.relaunch())]).toEqual([false, await onScreen(app)]);
    });

    test('with two swims waiting shows a deletion as not saved, and can undo it', async () => {
        const app = await launch(storageWith().fill());
        await app.save('23100');
        await app.save('23200');
        const [entry] = selectEntries(app.getState(), FIRST);
        await app.act(entryDeleted(entry));
        expect([hasSign(app), (await app.times())['Meet 0']]).toEqual([true, [5000, 15100, 15200]]);
        await app.act(undoDeletion(entry));
        expect((await app.times())['Meet 0']).toEqual([5000, 5000, 15100, 15200]);
    });

    test('does not list a new worksheet whose key it refused', async () => {
        const app = await launch(storageWith().fill());
        await app.act(createWorksheet('New'));
        const next = await app.relaunch();
        expect([await next.times(), next.notices]).toEqual([UNTOUCHED, []]);
    });
});

describe('a deletion', () => {
    test('with writes refused leaves the worksheet gone, never emptied', async () => {
        const app = await launch(storageWith({}, (operation) => operation === 'write'));
        await app.act(deletionAsked(FIRST));
        expect(await timesAfterRelaunch(app)).toEqual({ 'Meet 1': [5000] });
    });

    test('that is refused leaves it whole, on screen too, and says so', async () => {
        const app = await launch(storageWith({}, (operation) => operation !== 'read'));
        await app.act(deletionAsked(FIRST));
        expect([await app.times(), await timesAfterRelaunch(app)]).toEqual([UNTOUCHED, UNTOUCHED]);
        expect(selectNotice(app.getState()).text).toMatch('was not deleted');
    });

    test.each(['with room', 'with none'])('of a damaged worksheet takes its copy too, %s', async (room) => {
        const storage = storageWith({ [FIRST_KEY]: '{"for' });
        const app = await launch(room === 'with none' ? storage.fill() : storage);
        await app.act(deletionAsked(FIRST));
        expect([...storage.map.keys()].filter((key) => key.includes(FIRST))).toEqual([]);
        const next = await app.relaunch();
        expect([await next.times(), next.notices]).toEqual([{ 'Meet 1': [5000] }, []]);
    });

    test('is not undone by a refused write that is tried again', async () => {
        const app = await launch(storageWith({}, (operation) => operation === 'write'));
        await app.save('23100');
        app.storage.fault = () => false;
        await app.act(deletionAsked(FIRST));
        await jest.advanceTimersByTimeAsync(5000);
        expect(app.storage.map.has(FIRST_KEY)).toBe(false);
    });
});

test('a listed worksheet whose key is missing is named in a notice, not shown as empty', async () => {
    const storage = storageWith();
    storage.map.delete(`worksheets/${worksheetIdOf(1)}`);
    const app = await launch(storage);
    expect(app.notices).toEqual([expect.stringContaining('“Meet 1” is no longer in storage')]);
    expect(await app.times()).toEqual({ 'Meet 0': [5000, 5000] });
});

test.each(['constructor', '__proto__', 'toString'])('a worksheet with the id %s is set aside', async (id) => {
    const rename = (text) => text.replaceAll(worksheetIdOf(1), id);
    const app = await launch(new MemoryStorage(JSON.parse(rename(JSON.stringify(STORED)))));
    expect([await app.times(), app.notices]).toEqual([{ 'Meet 0': [5000, 5000] }, [DAMAGE_NOTICE]]);
    expect(app.storage.map.get(`worksheets/${id}`)).toBe(rename(STORED[`worksheets/${worksheetIdOf(1)}`]));
});

describe('a read that fails or is slow', () => {
    test('of the keys alone lists no worksheet as gone', async () => {
        const app = await launch(storageWith({}, (_, key) => key === '*'));
        await app.save('23100');
        expect([await timesAfterRelaunch(app), app.notices]).toEqual([WITH_NEW_SWIM, ['Saved to Meet 0']]);
    });

    test.each(KEYS)('that gives null for %s, which exists, overwrites nothing', async (key) => {
        const storage = storageWith();
        storage.blanks.add(key);
        const app = await launch(storage);
        await app.act(settingsChanged({ crashReports: true }));
        await app.crashSink.record(new Error('fault'));
        await app.save('23100');
        expect(storage.map.get(key)).toBe(STORED[key]);
        storage.blanks.clear();
        await jest.advanceTimersByTimeAsync(3100);
        expect(await timesAfterRelaunch(app)).toEqual(WITH_NEW_SWIM);
    });

    test.each(KEYS)('under %s, followed by a Save, overwrites nothing', async (failing) => {
        const app = await launch(storageWith({}, (operation, key) => operation === 'read' && key === failing));
        await app.save('23100');
        expect(app.storage.map.get(failing)).toBe(STORED[failing]);

        app.storage.fault = () => false;
        await app.act(keyTyped('1'));
        expect(await timesAfterRelaunch(app)).toEqual(WITH_NEW_SWIM);
    });

    test('holds a swim back until it is known which worksheet is active', async () => {
        const app = await launch(storageWith({}, (operation) => operation === 'read'));
        await app.save('23100');
        expect(await app.times()).toEqual({});
        app.storage.fault = () => false;
        await app.save('23200');
        expect(await timesAfterRelaunch(app)).toEqual({ ...UNTOUCHED, 'Meet 0': [5000, 5000, 15100, 15200] });
    });

    test('of one worksheet is still known after a Save to it', async () => {
        const app = await launch(storageWith({}, (operation, key) => operation === 'read' && key === FIRST_KEY));
        await app.save('23100');
        expect([
            selectReadStatus(app.getState(), FIRST),
            app.getState().worksheets.waiting.length,
            hasSign(app)
        ]).toEqual(['failed', 1, true]);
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
        'the wrong shape': () =>
            '{"format":1,"worksheets":7,"entries":{"a":1},"reports":"x","pool":[],"defaultPool":[]}'
    };

    describe.each(KEYS)('under %s', (key) => {
        test.each(Object.keys(DAMAGE))('%s is copied before anything is written, and reported once', async (kind) => {
            const text = DAMAGE[kind](STORED[key]);
            const app = await launch(storageWith({ [key]: text }));
            expect(app.notices).toEqual([
                key === FIRST_KEY ? expect.stringMatching(/^“Meet 0” .* 0 swims restored/) : DAMAGE_NOTICE
            ]);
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
        expect(hasSign(app)).toBe(true);
    });

    test('torn in its last entry keeps the entries before it', async () => {
        const app = await launch(storageWith({ [FIRST_KEY]: STORED[FIRST_KEY].slice(0, -20) }));
        expect(await timesAfterRelaunch(app)).toEqual({ ...UNTOUCHED, 'Meet 0': [5000] });
    });

    test('in entry 499 of 500 costs that swim alone, and says so', async () => {
        const stored = storedWorksheets([500]);
        const text = stored[FIRST_KEY].replace('0498"', "0498'");
        const app = await launch(new MemoryStorage({ ...stored, [FIRST_KEY]: text }));
        expect(app.notices).toEqual([expect.stringContaining('499 swims restored, and 1 could not be read')]);
        expect(copiesOf(app, FIRST_KEY)).toEqual([text]);
        expect((await timesAfterRelaunch(app))['Meet 0']).toHaveLength(499);
    });

    test('at any one position of a worksheet costs at most the two entries that touch it', () => {
        const notes = ['', 'a "quoted" },{"id": note', '[\\', 'Zoë 🏊', '}]}', '{'];
        const text = storedWorksheets([notes.length], (index) => ({ note: notes[index] }))[FIRST_KEY];
        const { entries } = JSON.parse(text);
        const startOf = (entry) => text.indexOf(JSON.stringify(entry));
        const touches = (entry, at) => at >= startOf(entry) - 1 && at <= startOf(entry) + JSON.stringify(entry).length;
        // From after the format's number, since a higher one cannot be told from a later release's.
        const position = fc.integer({ min: '{"format":1,'.length, max: text.length - 1 });
        const character = fc.oneof(fc.constantFrom('', ...'"\\{}[],:0 '), fc.string({ unit: 'binary', maxLength: 1 }));
        fc.assert(
            fc.property(position, character, fc.nat(1), (at, inserted, removed) => {
                const { value } = decode(WORKSHEET_FORMAT, text.slice(0, at) + inserted + text.slice(at + removed));
                expect(value.entries).toEqual(
                    expect.arrayContaining(
                        entries.filter((entry) => !touches(entry, at)).map((entry) => expect.objectContaining(entry))
                    )
                );
            }),
            { numRuns: 4000 }
        );
    });

    test('in the settings costs only its own field', async () => {
        const app = await launch(storageWith({ settings: STORED.settings.replace('"defaultPool"', '"defaultPool') }));
        expect(app.getState().settings).toMatchObject({ defaultPool: 'LCM', defaultGender: 'F', keypadSide: 'left' });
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

        expect(selectEntries(app.getState(), FIRST)).toMatchObject([one, other]);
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
    const text = '{"format":99,"anything":"else"}';
    const app = await launch(storageWith({ [key]: text }));
    await app.crashSink.record(new Error('fault'));
    await app.act(settingsChanged({ crashReports: true, keypadSide: 'right', decimalSeparator: ',' }));
    await app.crashSink.record(new Error('fault'));
    await app.act(raceChosen({ stroke: 'FR' }));
    await app.save('23100');
    expect(app.storage.map.get(key)).toBe(text);
    expect(app.notices).toContain(NEWER_FORMAT);
});

test('a swim for a newer release’s worksheet does not blame storage, and goes to the next one chosen', async () => {
    const app = await launch(storageWith({ [FIRST_KEY]: '{"format":99}' }));
    await app.save('23100');
    expect(app.notices).toEqual([NEWER_FORMAT]);
    await app.act(worksheetActivated(worksheetIdOf(1)));
    expect([(await timesAfterRelaunch(app))['Meet 1'], hasSign(app)]).toEqual([[5000, 15100], false]);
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
        const { times } = await killedDuring(STORED, (app) => app.act(deletionAsked(FIRST)));
        expect(times).toEqual(writes < 1 ? UNTOUCHED : { 'Meet 1': [5000] });
    });

    test('of an entry’s deletion keeps the others', async () => {
        const remove = (app) =>
            app.act(
                entryDeleted({ worksheetId: FIRST, id: selectEntries(app.getState(), FIRST).map(({ id }) => id)[0] })
            );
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
            fc.boolean(),
            async (steps, outcomes, echoes) => {
                const fault = () => (typeof outcomes[0] === 'number' ? delay(outcomes.shift()) : outcomes.shift());
                const app = await launch(storageWith({}, fault, echoes));
                const expected = new Set();
                for (const [index, name] of steps.entries()) {
                    if (name === 'create') await app.act(createWorksheet(`New ${index}`));
                    if (name === 'delete') await app.act(deletionAsked(worksheetIdOf(1)));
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

test('at any kill, no swim that looked stored is lost, and a screen without the sign is what a restart shows', async () => {
    const firstOf = (state) => selectEntries(state, state.worksheets.activeId)[0];
    const CHANGES = {
        create: (_, index) => createWorksheet(`New ${index}`),
        delete: ({ worksheets }) => deletionAsked(worksheets.activeId),
        tick: ({ worksheets }, index) =>
            everyEntrySelected({ worksheetId: worksheets.activeId, selected: index % 2 > 0 }),
        rename: ({ worksheets }, index) =>
            worksheetEdited({ worksheetId: worksheets.activeId, name: `Renamed ${index}` }),
        note: (state, index) => named(firstOf(state), `Lane ${index}`),
        remove: (state) => entryDeleted({ ...firstOf(state) }),
        setting: (_, index) => settingsChanged({ keypadSide: index % 2 ? 'left' : 'right' })
    };
    const step = fc.constantFrom('save', 'save', 'save', 'fill', 'free', 'wait', ...Object.keys(CHANGES));
    const outcome = fc.oneof(
        { weight: 6, arbitrary: fc.constant(false) },
        fc.constant(true),
        fc.integer({ min: 1, max: 200 })
    );
    const checked = { swims: 0, screens: 0, signs: 0 };
    await fc.assert(
        fc.asyncProperty(
            fc.array(step, { minLength: 4 }),
            fc.array(outcome, { minLength: 60 }),
            fc.nat(40),
            fc.boolean(),
            async (steps, outcomes, lastWrite, echoes) => {
                jest.clearAllTimers();
                const fault = () => (typeof outcomes[0] === 'number' ? delay(outcomes.shift()) : outcomes.shift());
                const app = await launch(storageWith({}, fault, echoes));
                await jest.advanceTimersByTimeAsync(2000);
                app.storage.killAfter(lastWrite);
                for (const [index, name] of steps.entries()) {
                    const state = app.getState();
                    const isOpen = selectReadStatus(state, state.worksheets.activeId) === 'ready';
                    if (name === 'save') await app.save(`2${30 + index}00`);
                    if (name === 'fill') app.storage.fill();
                    if (name === 'free') app.storage.quota = Infinity;
                    if (name === 'wait') await jest.advanceTimersByTimeAsync(3500);
                    if (CHANGES[name] && isOpen) await app.act(CHANGES[name](state, index));
                }
                // A write has a second in which to land before the sign shows.
                app.storage.killAfter(0);
                await jest.advanceTimersByTimeAsync(1000);

                const state = app.getState();
                const read = state.worksheets.list.ids.filter((id) => state.worksheets.contents[id]);
                const lookStored = read
                    .flatMap((id) => selectEntries(state, id))
                    .filter(({ id }) => !selectIsUnsaved(state, id));
                const next = await app.relaunch();
                const restarted = await onScreen(next, read);
                expect(restarted.entries.flat().map(({ id }) => id)).toEqual(
                    expect.arrayContaining(lookStored.map(({ id }) => id))
                );
                checked.swims += lookStored.filter(({ timeHundredths }) => timeHundredths !== 5000).length;
                checked[hasSign(app) ? 'signs' : 'screens'] += 1;
                const wasAllRead = state.worksheets.listStatus === 'ready' && !app.notices.includes(READ_FAILED);
                if (!hasSign(app) && wasAllRead) expect(restarted).toEqual(seen(state, read));
            }
        ),
        { numRuns: Number(process.env.FAULT_RUNS ?? 150) }
    );
    expect(Math.min(...Object.values(checked))).toBeGreaterThan(20);
});

describe.each([
    ['listing the keys', '*'],
    ['reading a worksheet', FIRST_KEY]
])('with the list lost, and %s failing at launch', (_, failing) => {
    async function launchWithoutList() {
        const storage = new MemoryStorage({ ...storedWorksheets([2]), worksheets: '{"for' });
        storage.fault = (operation, key) => operation === 'read' && key === failing;
        return launch(storage);
    }

    test.each([[[]], [[5100]]])('the worksheet comes back when storage answers, and takes %j', async (saved) => {
        const app = await launchWithoutList();
        for (const time of saved) await app.save(`${time}`);
        app.storage.fault = () => false;
        await jest.advanceTimersByTimeAsync(3100);
        expect(await app.times()).toEqual({ 'Meet 0': [5000, 5000, ...saved] });
    });
});

test('of three waiting swims with room for one, the user learns that two were not saved', async () => {
    const app = await launch(storageWith(storedWorksheets([499, 1]), (_, key) => key === FIRST_KEY));
    for (const time of ['23100', '23200', '23300']) await app.save(time);
    app.storage.fault = () => false;
    await jest.advanceTimersByTimeAsync(3100);
    expect(selectNotice(app.getState()).text).toBe('2 swims not saved: Meet 0 has reached the limit of 500 swims.');
    expect((await timesAfterRelaunch(app))['Meet 0']).toHaveLength(500);
});

test('a refused Undo leaves its swim unsaved and in no total, until it lands', async () => {
    const app = await launch(storageWith());
    const [entry] = selectEntries(app.getState(), FIRST);
    await app.act(entryDeleted(entry));
    app.storage.fill();
    await app.act(undoDeletion(entry));
    expect(selectTotals(app.getState(), FIRST)).toMatchObject({ swims: { count: 1 }, unsaved: 1 });
    app.storage.quota = Infinity;
    await jest.advanceTimersByTimeAsync(3100);
    expect([selectTotals(app.getState(), FIRST).swims.count, selectNotice(app.getState())]).toEqual([2, null]);
});

test('a refused new worksheet leaves the stored list saving to the old one', async () => {
    const app = await launch(
        storageWith({}, (operation, key) => operation === 'write' && key.startsWith('worksheets/'))
    );
    await app.act(createWorksheet('New'));
    await app.act(createWorksheet('Newer'));
    expect((await app.relaunch()).getState().worksheets.activeId).toBe(FIRST);
});

test('storage that is emptied while the app runs is filled again from memory', async () => {
    const app = await launch(storageWith());
    await app.readAll();
    app.storage.map.clear();
    await app.act(entryToggled(selectEntries(app.getState(), worksheetIdOf(1))[0]));
    expect(await timesAfterRelaunch(app)).toEqual(UNTOUCHED);
});

test('storage that is emptied is filled again where the next act is a new worksheet', async () => {
    const app = await launch(storageWith());
    app.storage.map.clear();
    await app.act(createWorksheet('New'));
    expect([await timesAfterRelaunch(app), hasSign(app)]).toEqual([{ ...UNTOUCHED, New: [] }, false]);
});

test.each([
    ['in a newer format', { [FIRST_KEY]: '{"format":99}' }, undefined],
    ['that cannot be read', {}, (operation, key) => operation === 'read' && key === FIRST_KEY]
])('a worksheet %s can be deleted', async (_, changes, fault) => {
    const app = await launch(storageWith(changes, fault));
    await app.act(deletionAsked(FIRST));
    expect(await timesAfterRelaunch(app)).toEqual({ 'Meet 1': [5000] });
});
