import { launch, settle } from '../../test/launch';
import { MemoryStorage } from '../../test/MemoryStorage';
import { named } from '../../test/steps';
import { storedWorksheets, worksheetIdOf } from '../../test/storedWorksheets';
import { openSession } from '../session';
import { crashesCleared, MAX_CRASH_REPORTS } from '../store/crashes';
import { noticeWithdrawn, selectNotice } from '../store/notices';
import {
    columnToggled,
    entryOpened,
    fieldLocked,
    keyTyped,
    placeChanged,
    raceChosen,
    sourceChosen,
    textReplaced
} from '../store/selection/slice';
import { changeSettings } from '../store/selection/thunks';
import { settingsChanged } from '../store/settings';
import { deletionAsked } from '../store/worksheets/requests';
import { saveSwim } from '../store/worksheets/saving';
import {
    selectEntries,
    selectIsDeleted,
    selectSavedSwim,
    selectTotals,
    selectWorksheets
} from '../store/worksheets/selectors';
import {
    entryDeleted,
    entryToggled,
    everyEntrySelected,
    worksheetActivated,
    worksheetClosed,
    worksheetEdited
} from '../store/worksheets/slice';
import { createWorksheet, undoDeletion } from '../store/worksheets/thunks';

import sample from './samples/format-1.json';
import secondSample from './samples/format-2.json';
import thirdSample from './samples/release-1.2.json';
import fourthSample from './samples/release-1.3.json';

jest.useFakeTimers();

const FIRST = worksheetIdOf(0);

const storageOf = (documents) =>
    new MemoryStorage(
        Object.fromEntries(Object.entries(documents).map(([key, value]) => [key, JSON.stringify(value)]))
    );

test('the sample of format 1 opens whole, as it must in every later release', async () => {
    const app = await launch(storageOf(sample));
    const id = sample.selection.openWorksheetId;

    expect(await app.times()).toEqual({ 'My swims': [], 'Été "A" 🏊 <b>': [6500, 5000] });
    const state = app.getState();
    expect(selectEntries(state, id)).toMatchObject(sample[`worksheets/${id}`].entries);
    expect(state.worksheets.activeId).toBe(id);
    expect(selectEntries(state, id).map(({ name }) => name)).toEqual(["Heat 3, l'été 🎉", '']);
    expect(selectWorksheets(state).map(({ day }) => day)).toEqual([null, null]);
    expect({ format: 1, ...state.settings }).toEqual(sample.settings);
    expect(state.crashes).toEqual(sample.crashes.reports);
    expect(state.selection).toMatchObject({
        race: { source: 'USA', ageKey: '12', gender: 'F', pool: 'SCY', stroke: 'BK', distance: 200 },
        lastAges: { Youth: '12', Masters: '45-49' },
        input: { anchor: 'points', text: '459' },
        compare: { pool: 'LCM', gender: 'M', columns: sample.selection.columns },
        place: { tab: 'worksheet', openWorksheetId: id }
    });
    expect(app.notices).toEqual([]);
    expect(app.storage.writes).toEqual([]);
});

test('format 1 is migrated with no set-aside copy, and only what is written takes its new format', async () => {
    const app = await launch(storageOf(sample));
    await app.save('23100');
    const formats = [...app.storage.map].map(([key, text]) => [key, JSON.parse(text).format]);
    expect(formats).toEqual(Object.keys(sample).map((key, index) => [key, [3, 1, 1, 1, 2, 1][index]]));
    expect((await app.relaunch()).notices).toEqual([]);
});

test('the sample of the selection’s format 2 opens whole', async () => {
    const withHerSwim = JSON.parse(JSON.stringify(sample).replace(", l'été 🎉", ''));
    const app = await launch(storageOf({ ...withHerSwim, ...secondSample }));
    expect(app.getState().selection).toMatchObject({
        race: { stroke: 'FR', distance: 100 },
        input: { anchor: 'points', focus: 'points', text: '479', swim: { hundredths: 6500 } },
        compare: { view: 'saved', scope: 'all', order: 'event', nameKey: 'heat3' }
    });
    expect(selectSavedSwim(app.getState()).id).toBe(secondSample.selection.savedId);
    expect([app.notices, app.storage.writes]).toEqual([[], []]);
});

test('the sample of release 1.2, whose new fields took no new format, opens whole', async () => {
    const app = await launch(storageOf({ ...sample, ...thirdSample }));
    const { savedId, savedIn } = thirdSample.selection;
    expect(selectSavedSwim(app.getState())).toEqual({
        ...thirdSample[`worksheets/${savedIn}`].entries[0],
        name: 'Lane 4'
    });
    expect(app.getState().selection).toMatchObject({
        input: { isDerived: true, swim: { hundredths: 6500 } },
        compare: { nameKey: 'lane4', yardstickId: savedId }
    });
    expect([app.notices, app.storage.writes]).toEqual([[], []]);
});

test('the sample of release 1.3 opens whole', async () => {
    const app = await launch(storageOf(fourthSample));
    const [{ id, day }] = selectWorksheets(app.getState());
    expect([day, selectSavedSwim(app.getState())]).toEqual(['2026-06-01', fourthSample[`worksheets/${id}`].entries[0]]);
    expect(app.getState().selection).toMatchObject({
        swimmer: { name: 'Lane 4', group: { gender: 'F', ageKey: '12' } },
        compare: { curve: 'time', order: 'drop', nameKey: 'lane4', nameGender: 'F' }
    });
    expect([app.notices, app.storage.writes]).toEqual([[], []]);
});

test('a restart keeps the swim behind locked points, and the focus on the anchor', async () => {
    const app = await launch();
    for (const action of [raceChosen({ distance: 1500 }), ...[...'250010'].map((key) => keyTyped(key))])
        await app.act(action);
    await app.act(fieldLocked('points'));
    await app.act(raceChosen({ stroke: 'BK' }));

    const next = await app.relaunch();
    await next.act(raceChosen({ stroke: 'FR', distance: 1500 }));
    await next.act(saveSwim());
    expect(await next.times()).toEqual({ 'My swims': [150010] });
    for (const key of '750') await next.act(keyTyped(key));
    expect(next.getState().selection.input).toMatchObject({ anchor: 'points', text: '750' });
});

describe('a worksheet', () => {
    test('that is deleted hands Save to the one last changed', async () => {
        const app = await launch(new MemoryStorage(storedWorksheets([1, 1, 1])));
        await app.readAll();
        jest.setSystemTime(new Date('2030-01-01'));
        await app.act(worksheetEdited({ worksheetId: worksheetIdOf(1), name: 'Latest' }));
        const next = await app.relaunch();
        await next.act(deletionAsked(FIRST));
        expect(next.getState().worksheets.activeId).toBe(worksheetIdOf(1));
        await next.save('5100');
        expect(await (await next.relaunch()).times()).toEqual({ Latest: [5000, 5100], 'Meet 2': [5000] });
    });

    test('gets every deleted swim back by Undo, with its note, tick and place, whatever was saved since', async () => {
        const stored = storedWorksheets([3], (index) => ({ note: `Lane ${index}`, selected: index === 1 }));
        const app = await launch(new MemoryStorage(stored));
        const before = selectEntries(app.getState(), FIRST);
        await app.act(entryDeleted(before[1]));
        await app.act(entryDeleted(before[0]));
        await app.save('5100');
        expect(await (await app.relaunch()).times()).toEqual({ 'Meet 0': [5000, 5100] });
        expect(selectTotals(app.getState(), FIRST).swims.count).toBe(2);
        await app.act(undoDeletion(before[1]));
        await app.act(undoDeletion(before[0]));
        expect(selectEntries((await app.relaunch()).getState(), FIRST).slice(0, 3)).toEqual(before);
    });

    test('that is full refuses an Undo, and keeps its line until the list is shown', async () => {
        const app = await launch(new MemoryStorage(storedWorksheets([500])));
        const [entry] = selectEntries(app.getState(), FIRST);
        await app.act(entryDeleted(entry));
        await app.save('5100');
        await app.act(undoDeletion(entry));
        expect([app.notices.at(-1), selectIsDeleted(app.getState(), FIRST, entry.id)]).toEqual([
            expect.stringContaining('limit of 500'),
            true
        ]);
        await app.act(worksheetClosed());
        expect(app.getState().worksheets.contents[FIRST].entries.ids).toHaveLength(500);
    });

    test('that is deleted takes "Saved to" with it', async () => {
        const app = await launch(new MemoryStorage(storedWorksheets([1])));
        await app.save('5100');
        await app.act(deletionAsked(FIRST));
        expect(selectNotice(app.getState())).toBeNull();
    });

    test('keeps its date when a note or its name is saved unchanged', async () => {
        const app = await launch(new MemoryStorage(storedWorksheets([1], { name: 'Lane 1', note: 'Final' })));
        await app.act(named(selectEntries(app.getState(), FIRST)[0], 'Lane 1', 'Final'));
        await app.act(worksheetEdited({ worksheetId: FIRST, name: 'Meet 0' }));
        expect(app.storage.writes).toEqual([]);
    });

    test('sums all its swims but targets, and the ticked ones’ points and time, and knows when sources mix', async () => {
        const changes = (index) => ({
            timeHundredths: 5000 + index,
            selected: index > 0,
            isTarget: index === 2,
            source: index ? 'WA' : 'USA'
        });
        const app = await launch(new MemoryStorage(storedWorksheets([3], changes)));
        expect(selectTotals(app.getState(), FIRST)).toMatchObject({
            swims: { count: 2, points: 2 * 799, mixesSources: true },
            ticked: { count: 2, points: 2 * 799, hundredths: 10003, mixesSources: false },
            targets: 1
        });
    });

    test('opens a swim in the Converter', async () => {
        const app = await launch(new MemoryStorage(storedWorksheets([1], { stroke: 'BK', timeHundredths: 6000 })));
        await app.act(entryOpened(selectEntries(app.getState(), FIRST)[0]));
        expect(app.getState().selection).toMatchObject({
            race: { stroke: 'BK' },
            input: { anchor: 'time', text: '1:00.00' }
        });
    });
});

describe('saving', () => {
    test('a score over 1500 is saved with the hint in its toast', async () => {
        const app = await launch();
        await app.save('3000');
        expect(app.notices).toEqual(['Saved to My swims. Over 1500: check the time and event']);
    });

    test('a second Save of the same value adds nothing, even before the first has landed', async () => {
        const app = await launch();
        for (const key of '5000') app.store.dispatch(keyTyped(key));
        app.store.dispatch(saveSwim());
        await app.act(saveSwim());
        await app.act(saveSwim());
        expect(await app.times()).toEqual({ 'My swims': [5000] });
    });

    test('the key stays with the saved swim under either source, in any worksheet, until a field is edited', async () => {
        const app = await launch();
        await app.save('5000');
        const isSaved = async (...actions) => {
            for (const action of actions) await app.act(action);
            return selectSavedSwim(app.getState()) !== undefined;
        };
        expect(await isSaved(sourceChosen('USA'))).toBe(true);
        expect(await isSaved(sourceChosen('WA'), saveSwim(), createWorksheet('Next'))).toBe(true);
        expect(selectSavedSwim((await app.relaunch()).getState())).toMatchObject({ timeHundredths: 5000 });
        expect(await isSaved(raceChosen({ stroke: 'BK' }))).toBe(false);
        expect(await isSaved(raceChosen({ stroke: 'FR' }))).toBe(true);
        const entry = selectSavedSwim(app.getState());
        expect(await isSaved(textReplaced('5000'))).toBe(false);
        expect(await isSaved(entryOpened(entry), saveSwim())).toBe(true);
        expect(await app.times()).toEqual({ 'My swims': [5000], Next: [] });
        expect(await isSaved(entryDeleted(entry))).toBe(false);
    });

    test('the first Save makes "My swims", and stores what is on screen, unselected', async () => {
        const app = await launch();
        await app.save('5000');
        await app.save('5000');
        expect(app.notices).toEqual(['Saved to My swims', 'Saved to My swims']);

        const next = await app.relaunch();
        const entry = {
            timeHundredths: 5000,
            points: 799,
            tableVersion: 'wa-lcm-2026',
            category: 'Open',
            selected: false
        };
        expect(selectEntries(next.getState(), next.getState().worksheets.activeId)).toMatchObject([entry, entry]);
        expect(next.notices).toEqual([]);
    });

    test.each(['', '1:75.00', '1.00', '28:45'])('"%s" has no result to save', async (text) => {
        const app = await launch();
        await app.save(text);
        expect(await app.times()).toEqual({});
    });

    test('Save goes to the worksheet last created or chosen, never to one that was only opened', async () => {
        const app = await launch(new MemoryStorage(storedWorksheets([0, 0])));
        await app.act(placeChanged({ openWorksheetId: worksheetIdOf(1) }));
        await app.save('5100');
        await app.act(createWorksheet('Relay'));
        await app.save('5200');
        await app.act(worksheetActivated(worksheetIdOf(1)));
        await app.save('5300');
        expect(await (await app.relaunch()).times()).toEqual({ 'Meet 0': [5100], 'Meet 1': [5300], Relay: [5200] });
    });

    test('names and notes come back as typed', async () => {
        const text = '👩‍👩‍👧 Zoë\'s "A" <b>\\n},{"id":';
        const app = await launch(new MemoryStorage(storedWorksheets([1])));
        const [id] = selectEntries(app.getState(), FIRST).map(({ id }) => id);
        await app.act(worksheetEdited({ worksheetId: FIRST, name: text }));
        await app.act(named({ worksheetId: FIRST, id }, '', text));
        const state = (await app.relaunch()).getState();
        expect([selectWorksheets(state)[0].name, selectEntries(state, FIRST)[0].note]).toEqual([text, text]);
    });

    test('keys typed within one frame make one write', async () => {
        const app = await launch();
        for (const key of '5000') app.store.dispatch(keyTyped(key));
        await settle();
        expect(app.storage.writes).toEqual(['selection']);
        expect((await app.relaunch()).getState().selection.input.text).toBe('5000');
    });

    test('a relaunch restores the last state, and uses the defaults only without one', async () => {
        const app = await launch();
        await app.act(changeSettings({ defaultPool: 'SCM' }));
        await app.act(raceChosen({ pool: 'LCM' }));
        expect((await app.relaunch()).getState().selection.race.pool).toBe('LCM');
        app.storage.map.delete('selection');
        expect((await app.relaunch()).getState().selection.race.pool).toBe('SCM');
    });
});

describe('at the limits', () => {
    const full = storedWorksheets([499, ...Array(99).fill(500)], { note: '🏊'.repeat(80), ageKey: '100-104' });

    test('a save or a tick writes only its own worksheet, and no key passes 1 MB', async () => {
        const app = await launch(new MemoryStorage(full));
        expect(Object.values(await app.times()).flat()).toHaveLength(49999);
        await app.save('5100');
        await app.act(
            entryToggled({ worksheetId: FIRST, id: selectEntries(app.getState(), FIRST).map(({ id }) => id)[0] })
        );
        await app.act(everyEntrySelected({ worksheetId: FIRST, selected: true }));

        expect(app.storage.writes.filter((key) => key !== 'selection')).toEqual(Array(3).fill(`worksheets/${FIRST}`));
        expect(selectTotals(app.getState(), FIRST).ticked).toMatchObject({ count: 500, points: 499 * 799 + 753 });
        expect(Math.max(...[...app.storage.map.values()].map((text) => Buffer.byteLength(text)))).toBeLessThan(1e6);
    });

    test('the 501st swim and the 101st worksheet are refused in words', async () => {
        const app = await launch(new MemoryStorage(full));
        await app.save('5100');
        await app.save('5200');
        await app.act(createWorksheet('One more'));
        await app.act(noticeWithdrawn());
        expect(app.notices).toEqual([
            'Saved to Meet 0',
            expect.stringContaining('limit of 500 swims'),
            expect.stringContaining('limit of 100 worksheets')
        ]);
        expect(selectEntries(app.getState(), FIRST).map(({ id }) => id)).toHaveLength(500);
        expect(selectWorksheets(app.getState())).toHaveLength(100);
    });

    test('the first screen waits for no worksheet, and the active one is read first', async () => {
        const storage = new MemoryStorage(full);
        const reads = [];
        storage.fault = (_, key) => void reads.push(key);
        await openSession(storage).restored;
        const worksheetsRead = () => reads.filter((key) => key.startsWith('worksheets/'));
        expect(worksheetsRead()).toEqual([]);
        await settle();
        expect(worksheetsRead()[0]).toBe(`worksheets/${FIRST}`);
    });
});

describe('two windows that do not hear each other', () => {
    async function twoWindows(stored) {
        const storage = new MemoryStorage(stored);
        return [await launch(storage), await launch(storage)];
    }

    test('keep each other’s saves, worksheets and settings', async () => {
        const [one, other] = await twoWindows(storedWorksheets([0]));
        await one.save('5100');
        await other.save('5200');
        await one.save('5300');
        await one.act(createWorksheet('One'));
        await other.act(createWorksheet('Other'));
        await one.act(settingsChanged({ keypadSide: 'left' }));
        await other.act(settingsChanged({ decimalSeparator: ',' }));

        const next = await one.relaunch();
        expect(await next.times()).toEqual({ 'Meet 0': [5100, 5200, 5300], One: [], Other: [] });
        expect(next.getState().settings).toMatchObject({ keypadSide: 'left', decimalSeparator: ',' });
        expect(one.getState().selection.input.text).toBe('5300');
    });

    test('do not undo each other’s deletions or edits', async () => {
        const [one, other] = await twoWindows(storedWorksheets([2]));
        const [gone, kept] = selectEntries(one.getState(), FIRST).map(({ id }) => id);
        await one.act(entryDeleted({ worksheetId: FIRST, id: gone }));
        await one.act(named({ worksheetId: FIRST, id: kept }, '', 'Final'));
        await other.act(entryToggled({ worksheetId: FIRST, id: kept }));
        const entries = selectEntries((await one.relaunch()).getState(), FIRST);
        expect(entries).toMatchObject([{ id: kept, note: 'Final', selected: true }]);
    });

    test('each keep their own Converter and columns', async () => {
        const [one, other] = await twoWindows({});
        await one.act(columnToggled({ gender: 'F', ageKey: '13' }));
        await other.act(keyTyped('5'));
        expect(other.getState().selection.compare.columns).toEqual([]);
    });

    test('leave a worksheet deleted, and put a swim that it had refused in the next', async () => {
        const [one, other] = await twoWindows(storedWorksheets([1, 1]));
        one.storage.fault = (operation) => operation === 'write';
        await one.save('5100');
        one.storage.fault = () => false;
        await other.act(deletionAsked(FIRST));
        await one.act(keyTyped('1'));
        expect(await (await one.relaunch()).times()).toEqual({ 'Meet 1': [5000, 5100] });
    });

    test('leave it deleted when a write falls between its removal and the list’s change', async () => {
        const [one] = await twoWindows(storedWorksheets([1, 1]));
        one.storage.map.delete(`worksheets/${FIRST}`);
        await one.save('5100');
        expect([await (await one.relaunch()).times(), one.getState().worksheets.hasUnsavedChanges]).toEqual([
            { 'Meet 1': [5000, 5100] },
            false
        ]);
    });

    test('keep a swim saved after the other has deleted its worksheet', async () => {
        const [one, other] = await twoWindows(storedWorksheets([1]));
        await one.act(deletionAsked(FIRST));
        await other.save('5100');
        expect(await (await one.relaunch()).times()).toEqual({ 'My swims': [5100] });
    });
});

describe('the crash log', () => {
    test('keeps the newest reports across launches, and can be cleared', async () => {
        const app = await launch();
        for (let index = 0; index <= MAX_CRASH_REPORTS; index++)
            await app.crashSink.record(new Error(`fault ${index}`));
        const next = await app.relaunch();
        expect(next.getState().crashes).toHaveLength(MAX_CRASH_REPORTS);
        expect(next.getState().crashes[0].message).toBe('Error: fault 1');
        await next.act(crashesCleared());
        expect((await next.relaunch()).getState().crashes).toEqual([]);
    });

    test('records nothing when it is off, or when that cannot be known', async () => {
        const app = await launch();
        await app.act(settingsChanged({ crashReports: false }));
        await app.crashSink.record(new Error('fault'));
        app.storage.fault = (operation, key) => operation === 'read' && key === 'settings';
        await (await launch(app.storage)).crashSink.record(new Error('fault'));
        expect(app.storage.map.has('crashes')).toBe(false);
    });
});
