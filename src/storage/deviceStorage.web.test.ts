import { Browser } from '../../test/Browser';
import { named } from '../../test/steps';
import { inFirstFormat, storedWorksheets, worksheetIdOf } from '../../test/storedWorksheets';
import { deletionAsked } from '../store/worksheets/requests';
import { selectActiveId, selectEntries, selectSavedSwim, selectTotals } from '../store/worksheets/selectors';
import { entryDeleted, worksheetActivated } from '../store/worksheets/slice';
import { createWorksheet } from '../store/worksheets/thunks';

import sample from './samples/format-1.json';
import fifthSample from './samples/release-1.4.json';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const [FIRST, SECOND] = [0, 1].map(worksheetIdOf);
const FIRST_KEY = `worksheets/${FIRST}`;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const answerTo = async (request) => (await Promise.all([request, wait(50)]))[0];
const leftovers = () => ({ ...localStorage });
const spareOf = (app) => app.getState().worksheets.spare;
const earlier = (...sheets) => inFirstFormat(storedWorksheets(...sheets));
const timesAfterRestart = async (browser) => (await browser.restart()).times();

async function open(stored = storedWorksheets([1, 1]), inLocalStorage = {}) {
    const browser = new Browser(inLocalStorage);
    return { browser, app: await browser.openTab(stored) };
}

describe('a connection', () => {
    test('that dies without a word is replaced, and the user sees no fault', async () => {
        const { browser, app } = await open();
        browser.cutOff();
        await app.save('5100');
        expect([app.notices, leftovers()]).toEqual([['Saved to Meet 0'], {}]);
    });

    test('whose opening is never answered gives way to another', async () => {
        const { browser } = await open();
        const app = await browser.restart('hang');
        browser.fault = null;
        await wait(3100);
        expect([await app.times(), app.notices]).toEqual([{ 'Meet 0': [5000], 'Meet 1': [5000] }, []]);
    });
});

describe.each(['open', 'hang', 'put'])('swims saved under the fault "%s"', (fault) => {
    const BOTH = { 'Meet 0': [5000, 5100, 5200], 'Meet 1': [5000] };

    async function refused() {
        const { browser, app } = await open();
        browser.cutOff(fault);
        for (const time of ['5100', '5200']) await app.save(time);
        await wait(20000);
        return { browser, app };
    }

    test('are not called saved, and the next launch files each once', async () => {
        const { browser, app } = await refused();
        expect(selectTotals(app.getState(), FIRST).unsaved).toBe(2);
        expect(spareOf(app)).toEqual({ ownSwims: 'kept', earlierSwims: [], isCutOff: fault !== 'put' });
        expect([await timesAfterRestart(browser), await timesAfterRestart(browser), leftovers()]).toEqual([
            BOTH,
            BOTH,
            {}
        ]);
    });

    test('are filed once if the fault passes first', async () => {
        const { browser, app } = await refused();
        browser.fault = null;
        await wait(7000);
        expect([app.notices.at(-1), leftovers()]).toEqual(['Saved to Meet 0', {}]);
        expect([await app.times(), await timesAfterRestart(browser)]).toEqual([BOTH, BOTH]);
    });
});

describe('a spare swim', () => {
    async function cutOff(stored) {
        const { browser, app } = await open(stored);
        browser.cutOff('open');
        await app.save('5100');
        return { browser, app };
    }

    test('has its latest name, and is dropped if it is deleted', async () => {
        const { browser, app } = await cutOff();
        await app.act(named(selectSavedSwim(app.getState()), 'A.B.'));
        await app.act(worksheetActivated(SECOND));
        await app.save('5200');
        await app.act(entryDeleted(selectSavedSwim(app.getState())));
        const next = await browser.restart();
        expect(await next.times()).toEqual({ 'Meet 0': [5000, 5100], 'Meet 1': [5000] });
        expect(selectEntries(next.getState(), FIRST)[1].name).toBe('A.B.');
    });

    test('goes to its own worksheet, stored or not', async () => {
        const { browser, app } = await cutOff();
        await app.act(worksheetActivated(SECOND));
        await app.save('5200');
        await app.act(createWorksheet('New'));
        await app.save('5300');
        expect(await timesAfterRestart(browser)).toEqual({
            'Meet 0': [5000, 5100],
            'Meet 1': [5000, 5200],
            New: [5300]
        });
    });

    test.each([
        ['the active worksheet', storedWorksheets([1, 1]), { 'Meet 0': [5000], 'Meet 1': [5000, 5100, 5200] }],
        ['a first worksheet', {}, { 'My swims': [5100, 5200] }]
    ])('that had none shows at each launch, until it goes to %s', async (_, stored, times) => {
        const { browser, app } = await open(stored);
        if (stored.worksheets) await app.act(worksheetActivated(SECOND));
        await (await browser.restart('open')).save('5100');
        const second = await browser.restart('open');
        await second.save('5200');
        expect(spareOf(second).earlierSwims).toMatchObject([{ timeHundredths: 5100 }]);
        const third = await browser.restart();
        expect([await third.times(), selectActiveId(third.getState())]).toEqual([
            times,
            expect.stringMatching(/^[\da-f-]{36}$/)
        ]);
    });

    test('that had none gets a worksheet of its own where the list is a newer release’s', async () => {
        const { browser } = await open({ worksheets: '{"format":99}' });
        await (await browser.restart('open')).save('5100');
        const { storage } = await browser.restart();
        const key = (await answerTo(storage.getAllKeys())).find((each) => each.startsWith('worksheets/'));
        expect(JSON.parse(await answerTo(storage.getItem(key))).entries).toMatchObject([{ timeHundredths: 5100 }]);
        expect(leftovers()).toEqual({});
    });

    test('that still waits when the fault passes goes only to the worksheet chosen since', async () => {
        const { browser, app } = await open();
        browser.cutOff('hang');
        await app.save('5100');
        await app.act(worksheetActivated(SECOND));
        browser.fault = null;
        await wait(7000);
        expect(await timesAfterRestart(browser)).toEqual({ 'Meet 0': [5000], 'Meet 1': [5000, 5100] });
    });

    test('that another tab has filed is not filed again', async () => {
        const { browser } = await open();
        const app = await browser.restart('open');
        await app.save('5100');
        browser.fault = null;
        await browser.openTab();
        await wait(3100);
        expect((await app.times())['Meet 0']).toEqual([5000, 5100]);
    });

    test('is kept as the page closes, before its write is even late', async () => {
        const { browser, app } = await open();
        browser.cutOff('hang');
        await app.save('5100');
        app.flush();
        expect((await timesAfterRestart(browser))['Meet 0']).toEqual([5000, 5100]);
    });

    test('does not bring back a worksheet that was deleted, nor come back itself', async () => {
        const { browser } = await cutOff();
        const spare = leftovers();
        for (const key of Object.keys(spare)) localStorage.removeItem(key);
        await (await browser.restart()).act(deletionAsked(FIRST));
        Object.assign(localStorage, spare);
        const app = await browser.restart();
        expect(await app.times()).toEqual({ 'Meet 1': [5000, 5100] });
        await app.act(entryDeleted(selectEntries(app.getState(), SECOND)[1]));
        Object.assign(localStorage, spare);
        expect(await timesAfterRestart(browser)).toEqual({ 'Meet 1': [5000] });
    });

    test('that has no room either is not said to be kept', async () => {
        const { app } = await cutOff();
        jest.spyOn(Object.getPrototypeOf(localStorage), 'setItem').mockImplementation(() => {
            throw new Error('full');
        });
        await app.save('5200');
        expect(spareOf(app).ownSwims).toBe('refused');
    });
});

test('the sample of release 1.4 opens whole, with its spare swim', async () => {
    const texts = Object.entries(fifthSample).map(([key, value]) => [key, JSON.stringify(value)]);
    const spare = texts.pop();
    const { browser } = await open(Object.fromEntries(texts));
    localStorage.setItem(...spare);
    const app = await browser.restart();
    const state = app.getState();
    expect([selectEntries(state, selectActiveId(state)), app.notices, leftovers()]).toEqual([
        Object.values(fifthSample).flatMap(({ entries = [] }) => entries),
        [],
        {}
    ]);
    expect(state.selection).toMatchObject({
        swimmer: { name: 'Lane A', isTyped: true },
        compare: { nameKey: 'lane a' }
    });
});

describe('the move from localStorage', () => {
    const withThird = earlier([3], (index) => ({ timeHundredths: 5000 + index }));

    test('takes all that this app wrote', async () => {
        const texts = Object.entries({ ...sample, 'damaged/settings/1': 'x' }).map(([key, value]) => [
            key,
            JSON.stringify(value)
        ]);
        const { app } = await open({}, Object.fromEntries(texts));
        expect(leftovers()).toEqual({});
        for (const [key, text] of texts) expect(await answerTo(app.storage.getItem(key))).toBe(text);
    });

    test('neither reads nor removes what other apps wrote under the same keys', async () => {
        const theirs = {
            settings: '{"format":1,"theme":"dark"}',
            selection: 'row 4',
            crashes: '{"reports":[]}',
            worksheets: '[{"id":"7"}]',
            'worksheets/7': '{"cells":[]}',
            'damaged/goods': '3'
        };
        const { browser, app } = await open({}, theirs);
        await app.save('5100');
        expect([app.notices, await timesAfterRestart(browser), leftovers()]).toEqual([
            ['Saved to My swims'],
            { 'My swims': [5100] },
            theirs
        ]);
    });

    test.each([
        ['past knowing, by the list', { ...earlier([2]), [FIRST_KEY]: '{"for' }, []],
        ['with no list, by its swims', { [FIRST_KEY]: earlier([2])[FIRST_KEY].slice(5, -20) }, [5000]]
    ])('takes a worksheet that is damaged %s', async (_, texts, times) => {
        const { app } = await open({}, texts);
        expect([await app.times(), leftovers()]).toEqual([{ 'Meet 0': times }, {}]);
    });

    test('that was refused does not bring back a swim deleted since', async () => {
        const browser = new Browser(earlier([2]));
        const app = await browser.restart('put');
        browser.fault = null;
        await app.act(entryDeleted(selectEntries(app.getState(), FIRST)[0]));
        expect([await timesAfterRestart(browser), leftovers()]).toEqual([{ 'Meet 0': [5000] }, {}]);
    });

    test('adds only the new swims to a worksheet that the database has, and nothing else of an old tab’s', async () => {
        const { browser } = await open(storedWorksheets([2, 1], { name: 'A.B.' }));
        Object.assign(localStorage, withThird, { [FIRST_KEY]: withThird[FIRST_KEY].replace('Meet 0', 'Old name') });
        const { storage } = await browser.restart();
        expect(JSON.parse(await answerTo(storage.getItem(FIRST_KEY)))).toMatchObject({
            name: 'Meet 0',
            entries: [{ name: 'A.B.' }, { name: 'A.B.' }, { timeHundredths: 5002 }]
        });
        expect([await answerTo(storage.getAllKeys()), leftovers()]).toEqual([
            Object.keys(storedWorksheets([2, 1])).sort(),
            {}
        ]);
    });

    test('brings back no worksheet that was deleted since, even an empty one', async () => {
        const { browser, app } = await open({}, earlier([1, 0]));
        for (const id of [FIRST, SECOND]) await app.act(deletionAsked(id));
        Object.assign(localStorage, earlier([1, 0]));
        expect([await timesAfterRestart(browser), leftovers()]).toEqual([{}, {}]);
    });

    test.each([
        [withThird, [5000, 5001]],
        [earlier([2]), [5000]]
    ])('sets a damaged text aside as it takes any new swims out of it: %#', async (texts, times) => {
        const { browser } = await open();
        localStorage.setItem(FIRST_KEY, texts[FIRST_KEY].slice(0, -20));
        const app = await browser.restart();
        expect((await app.times())['Meet 0']).toEqual(times);
        expect(await answerTo(app.storage.getAllKeys())).toContainEqual(
            expect.stringMatching(`^damaged/${FIRST_KEY}/`)
        );
    });

    test.each([
        ['what is stored is damaged', '{"for', withThird[FIRST_KEY]],
        ['what is stored is newer', '{"format":99}', withThird[FIRST_KEY]],
        ['it is newer itself', storedWorksheets([1])[FIRST_KEY], '{"format":99,"timeHundredths":1}']
    ])('leaves a worksheet where it lies while %s, and takes the rest', async (_, stored, text) => {
        const { browser, app } = await open();
        await answerTo(app.storage.setItem(FIRST_KEY, stored));
        Object.assign(localStorage, { [FIRST_KEY]: text, settings: JSON.stringify(sample.settings) });
        await browser.restart();
        expect(leftovers()).toEqual({ [FIRST_KEY]: text });
    });

    test('leaves a value that an old tab changes meanwhile', async () => {
        const browser = new Browser(earlier([2]));
        const { get } = IDBObjectStore.prototype;
        jest.spyOn(IDBObjectStore.prototype, 'get').mockImplementationOnce(function (key) {
            localStorage.setItem(FIRST_KEY, withThird[FIRST_KEY]);
            return get.call(this, key);
        });
        await browser.openTab();
        expect(await timesAfterRestart(browser)).toEqual({ 'Meet 0': [5000, 5000, 5002] });
    });

    test('writes nothing at a launch with nothing to take', async () => {
        await new Browser().openTab();
        expect(IDBObjectStore.prototype.put).not.toHaveBeenCalled();
    });
});
