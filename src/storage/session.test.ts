import { launch, settle } from '../../test/launch';
import { MemoryStorage } from '../../test/MemoryStorage';
import { storedWorksheets, worksheetIdOf } from '../../test/storedWorksheets';
import { crashesCleared, MAX_CRASH_REPORTS } from '../store/crashesSlice';
import { now } from '../store/now';
import { keyTyped, poolChosen } from '../store/selectionSlice';
import { settingsChanged } from '../store/settingsSlice';
import { selectEntries, selectEntryIds, selectTotals, selectWorksheets } from '../store/worksheetSelectors';
import {
    entryDeleted,
    entryNoted,
    entryToggled,
    everyEntrySelected,
    worksheetActivated,
    worksheetDeleted,
    worksheetRenamed
} from '../store/worksheetsSlice';
import { createWorksheet, loadWorksheet } from '../store/worksheetThunks';

import sample from './samples/format-1.json';

jest.useFakeTimers();

const FIRST = worksheetIdOf(0);

test('the sample of format 1 opens whole, as it must in every later release', async () => {
    const texts = Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)]);
    const app = await launch(new MemoryStorage(Object.fromEntries(texts)));
    const id = sample.selection.openWorksheetId;

    expect(await app.times()).toEqual({ 'My swims': [], 'Été "A" 🏊 <b>': [6500, 5000] });
    const state = app.getState();
    expect(selectEntries(state, id)).toEqual(sample[`worksheets/${id}`].entries);
    expect(state.worksheets.activeId).toBe(id);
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

describe('saving', () => {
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

    test.each(['', '1:75.00', '1.00'])('"%s" has no result to save', async (text) => {
        const app = await launch();
        await app.save(text);
        expect(await app.times()).toEqual({});
    });

    test('Save goes to the worksheet last created or chosen, never to one that was only opened', async () => {
        const app = await launch(new MemoryStorage(storedWorksheets([0, 0])));
        await app.act(loadWorksheet(worksheetIdOf(1)));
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
        const [id] = selectEntryIds(app.getState(), FIRST);
        await app.act(worksheetRenamed({ id: FIRST, name: text, at: now() }));
        await app.act(entryNoted({ worksheetId: FIRST, id, note: text, at: now() }));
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
        await app.act(settingsChanged({ defaultPool: 'SCM' }));
        await app.act(poolChosen('LCM'));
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
        await app.act(entryToggled({ worksheetId: FIRST, id: selectEntryIds(app.getState(), FIRST)[0] }));
        await app.act(everyEntrySelected({ worksheetId: FIRST, selected: true }));

        expect(app.storage.writes.filter((key) => key !== 'selection')).toEqual(Array(3).fill(`worksheets/${FIRST}`));
        expect(selectTotals(app.getState(), FIRST)).toEqual({ count: 500, points: 499 * 799 + 753 });
        expect(Math.max(...[...app.storage.map.values()].map((text) => Buffer.byteLength(text)))).toBeLessThan(1e6);
    });

    test('the 501st swim and the 101st worksheet are refused in words', async () => {
        const app = await launch(new MemoryStorage(full));
        await app.save('5100');
        await app.save('5200');
        await app.act(createWorksheet('One more'));
        expect(app.notices).toEqual([
            'Saved to Meet 0',
            expect.stringContaining('limit of 500 swims'),
            expect.stringContaining('limit of 100 worksheets')
        ]);
        expect(selectEntryIds(app.getState(), FIRST)).toHaveLength(500);
        expect(selectWorksheets(app.getState())).toHaveLength(100);
    });

    test('start-up reads no entries but the active worksheet’s', async () => {
        const storage = new MemoryStorage(full);
        const reads = [];
        storage.fault = (_, key) => void reads.push(key);
        await launch(storage);
        expect(reads.filter((key) => key.startsWith('worksheets/'))).toEqual([`worksheets/${FIRST}`]);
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
        const [gone, kept] = selectEntryIds(one.getState(), FIRST);
        await one.act(entryDeleted({ worksheetId: FIRST, id: gone, at: now() }));
        await one.act(entryNoted({ worksheetId: FIRST, id: kept, note: 'Final', at: now() }));
        await other.act(entryToggled({ worksheetId: FIRST, id: kept }));
        const entries = selectEntries((await one.relaunch()).getState(), FIRST);
        expect(entries).toMatchObject([{ id: kept, note: 'Final', selected: true }]);
    });

    test('keep a swim saved to a worksheet that the other has deleted', async () => {
        const [one, other] = await twoWindows(storedWorksheets([1]));
        await one.act(worksheetDeleted(FIRST));
        await other.save('5100');
        expect(await (await one.relaunch()).times()).toEqual({ 'Meet 0': [5000, 5100] });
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
