import { readdirSync, statSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findBrowser } from '../scripts/findBrowser.cjs';
import first from '../src/storage/samples/format-1.json';
import second from '../src/storage/samples/format-2.json';
import third from '../src/storage/samples/release-1.2.json';
import { inFirstFormat, storedWorksheets, worksheetIdOf } from '../test/storedWorksheets';

import { drive, expect, test } from './app';

const FIRST_KEY = `worksheets/${worksheetIdOf(0)}`;
const earlier = (...sheets) => inFirstFormat(storedWorksheets(...sheets));
const leftBehind = (page) => page.evaluate(() => ({ ...localStorage }));
const timesIn = async (app, key = FIRST_KEY) =>
    JSON.parse((await app.stored())[key]).entries.map((entry) => entry.timeHundredths);

/** A browser on a profile of the test's own, which can be killed. */
async function browserOn(profile, baseURL) {
    const context = await chromium.launchPersistentContext(profile, { executablePath: findBrowser(), baseURL });
    const [page] = context.pages();
    await page.goto('/');
    const session = await context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    async function kill() {
        const closed = context.waitForEvent('close');
        for (const { id } of processInfo) {
            try {
                process.kill(id, 'SIGKILL');
            } catch (error) {
                if (error.code !== 'ESRCH') throw error;
            }
        }
        await closed;
    }
    return { ...drive(page), page, kill, close: () => context.close() };
}

test('check 9: a swim survives a kill of the browser just after "Saved"', async ({ baseURL }, info) => {
    const killed = await browserOn(info.outputPath('profile'), baseURL);
    await killed.save('5000');
    await killed.kill();
    const app = await browserOn(info.outputPath('profile'), baseURL);
    await app.tap('tab-worksheet', 'worksheet-row');
    await expect(app.id('entry-time')).toHaveText(['50.00']);
    await app.close();
});

test('a database that the browser has lost is told of', async ({ baseURL }, info) => {
    const before = await browserOn(info.outputPath('profile'), baseURL);
    await before.save('5000');
    await before.close();
    const folder = info.outputPath('profile/Default/IndexedDB');
    const files = readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`);
    for (const file of files.filter((path) => statSync(path).isFile())) writeFileSync(file, 'x'.repeat(5000));
    const app = await browserOn(info.outputPath('profile'), baseURL);
    await expect(app.toast).toContainText('found its storage damaged');
    await app.close();
});

test('where the database will not open again, Reload keeps the swim', async ({ app, page }) => {
    await app.save('5000');
    // As Safari does once its network process has ended.
    await page.evaluate(() => {
        IDBDatabase.prototype.transaction = IDBFactory.prototype.open = () => {
            throw new DOMException('Connection to Indexed Database server lost', 'UnknownError');
        };
    });
    await app.type('5100');
    await app.tap('save', 'tab-worksheet', 'worksheet-row');
    await expect(app.id('entry-unsaved')).toHaveCount(1);
    await expect(app.id('unsaved-changes')).toContainText('only new swims will be kept');
    await Promise.all([page.waitForEvent('load'), app.tap('reload')]);
    await app.tap('tab-worksheet', 'worksheet-row');
    await expect(app.id('entry-time')).toHaveText(['51.00', '50.00']);
    await expect(app.id(/unsaved/)).toHaveCount(0);
});

test('a key typed just before a reload is restored', async ({ app, page }) => {
    await app.type('500');
    await Promise.all([
        page.waitForEvent('load'),
        app.id('key-1').evaluate((key) => {
            key.click();
            location.reload();
        })
    ]);
    await expect(app.time).toHaveValue('50.01');
});

test('all 100 worksheets of 500 swims fit', async ({ closedApp: app }) => {
    test.slow();
    await app.open(storedWorksheets([499, ...Array(99).fill(500)]));
    await app.save('5100');
    await app.tap('tab-worksheet');
    await expect(app.id('worksheet-row').filter({ hasText: '500 swims' })).toHaveCount(100, { timeout: 90_000 });
    await expect(app.id('unsaved-changes')).toHaveCount(0);
});

test('two tabs that race 200 Saves each keep all 400', async ({ closedApp: app, page, context }) => {
    test.slow();
    await app.open(storedWorksheets([0]));
    const other = await context.newPage();
    await other.goto('/');
    await Promise.all(
        [page, other].map((tab, index) =>
            tab.getByTestId('save').evaluate(
                async (save, start) => {
                    const pause = () => new Promise((resolve) => setTimeout(resolve));
                    for (let time = start; time < start + 200; time++) {
                        for (const key of `${time}`) document.querySelector(`[data-testid=key-${key}]`).click();
                        await pause();
                        save.click();
                    }
                },
                5000 + 200 * index
            )
        )
    );
    await expect
        .poll(async () => (await timesIn(app)).sort(), { timeout: 60_000 })
        .toEqual(Array.from({ length: 400 }, (_, index) => 5000 + index));
});

test.describe('the move from localStorage', () => {
    for (const [release, documents] of Object.entries({ '1.0': first, 1.1: second, 1.2: third })) {
        test(`takes what ${release} stored as it is, with no notice`, async ({ closedApp: app, page }) => {
            const texts = Object.fromEntries(
                Object.entries({ ...first, ...documents }).map(([key, value]) => [key, JSON.stringify(value)])
            );
            // The app may write its selection again at any moment, so each value is noted as it is first stored.
            await page.addInitScript(() => {
                const { put } = IDBObjectStore.prototype;
                window.firstStored = {};
                IDBObjectStore.prototype.put = function (value, key) {
                    if (this.name === 'values') window.firstStored[key] ??= value;
                    return put.call(this, value, key);
                };
            });
            await app.open(null, { ...texts, unrelated: 'kept' });
            await expect.poll(() => leftBehind(page)).toEqual({ unrelated: 'kept' });
            expect([await page.evaluate(() => window.firstStored), await app.stored()]).toEqual([
                texts,
                { ...texts, selection: expect.any(String) }
            ]);
            for (let launch = 0; launch < 2; launch++) {
                await app.tap('tab-compare', 'compare-view-saved', 'tab-worksheet', 'tab-worksheet');
                await expect(app.id('worksheet-row').first()).toContainText('2 swims');
                expect(await app.toast.count()).toBe(0);
                await page.reload();
            }
        });
    }

    test('brings damaged values and their copies, and a deletion takes them all', async ({ closedApp: app, page }) => {
        await app.open(null, { ...earlier([1]), [FIRST_KEY]: '{"for', [`damaged/${FIRST_KEY}/1`]: 'earlier' });
        await expect(app.toast).toContainText('was cut short');
        await expect
            .poll(async () => Object.values(await app.stored()))
            .toEqual(expect.arrayContaining(['{"for', 'earlier']));
        await app.tap('tab-worksheet', 'worksheet-row', 'delete-worksheet', 'dialog-confirm');
        await expect
            .poll(async () => Object.keys({ ...(await app.stored()), ...(await leftBehind(page)) }))
            .toEqual(['selection', 'worksheets']);
    });

    test('that is refused removes nothing, and the swims still open', async ({ closedApp: app, page }) => {
        const mend = await app.breakStorage('put');
        await app.open(null, earlier([2]));
        await app.tap('tab-worksheet');
        await expect(app.id('worksheet-row')).toContainText('2 swims');
        expect(await leftBehind(page)).toEqual(earlier([2]));
        await mend();
        await app.tap('tab-converter');
        await app.save('5100');
        await page.reload();
        await expect.poll(() => leftBehind(page)).toEqual({});
        expect(await timesIn(app)).toEqual([5000, 5000, 5100]);
    });

    test('adds what an old tab saves later, and brings back nothing that was deleted since', async ({
        closedApp: app,
        page
    }) => {
        await app.open(null, earlier([2, 1]));
        await app.save('5100');
        await app.tap('tab-worksheet', ['worksheet-row', 0], 'delete-worksheet', 'dialog-confirm');
        await expect(app.id('worksheet-row')).toHaveCount(1);
        await app.tap('worksheet-row', 'entry-edit', 'dialog-delete');
        await expect.poll(() => timesIn(app)).toEqual([5000, 5100]);

        // A kill before the removal reached the disk leaves the same, but for the new swim.
        const old = earlier([3, 1], (index) => (index === 2 ? { timeHundredths: 5200 } : {}));
        await page.evaluate((keys) => void Object.assign(localStorage, keys), old);
        await page.reload();
        await expect(app.id('entry-time')).toHaveText(['52.00', '51.00', '50.00']);
        expect([Object.keys(await app.stored()), await leftBehind(page)]).toEqual([
            ['selection', 'worksheets', FIRST_KEY],
            {}
        ]);
    });
});
