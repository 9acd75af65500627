import { isDeepStrictEqual } from 'node:util';

import { test as base, expect } from '@playwright/test';

import { seedDatabase } from '../test/seedDatabase';
import { keyIdOf } from '../test/tour';
import { WINDOWS } from '../test/windows';

export function drive(page) {
    const id = (testId) => page.getByTestId(testId);

    async function tap(...ids) {
        // A tab that is behind another draws few frames, and a click waits for two.
        await page.bringToFront();
        for (const [testId, index = -1] of ids.map((each) => [each].flat())) await id(testId).nth(index).click();
    }

    /** Runs `act` with the pickers in reach: a small window keeps them in a sheet. */
    async function withPickers(act) {
        await expect(id('time-field')).toBeVisible();
        const isFolded = await id('open-selectors').isVisible();
        if (isFolded) await tap('open-selectors');
        await act();
        if (isFolded) await tap('sheet-done');
    }

    /** `leftBehind` goes in `localStorage`, as an earlier release would leave it. */
    async function open(stored = null, leftBehind = null) {
        // The manifest is on the app's origin, and runs no code that could write over what is stored.
        if (stored ?? leftBehind) await page.goto('/manifest.json');
        if (stored) await seedDatabase(page, stored);
        if (leftBehind) await page.evaluate((keys) => void Object.assign(localStorage, keys), leftBehind);
        await page.goto('/');
        await expect(id('tab-converter')).toBeVisible();
        return app;
    }

    /** No key moves, so the keypad is found once, and the keys then come at an even pace. */
    async function type(keys) {
        const [first, ...rest] = [...keys].map(keyIdOf);
        await tap(first);
        const spots = await page.evaluate(async (ids) => {
            while (document.querySelector('[data-testid=tap-shield]')) await new Promise(requestAnimationFrame);
            return ids.map((key) => document.querySelector(`[data-testid=${key}]`).getBoundingClientRect().toJSON());
        }, rest);
        for (const { x, y, width, height } of spots) await page.mouse.click(x + width / 2, y + height / 2);
    }

    /** Resolves to the last toast's words. They are noted as they show, since a busy test could look too late. */
    async function save(...times) {
        let told;
        for (const time of times) {
            await type(time);
            await page.evaluate(() => {
                const find = () => document.querySelector('[data-testid=toast]');
                const last = find();
                window.told = null;
                new MutationObserver((_, observer) => {
                    if (!find() || find() === last) return;
                    window.told = find().textContent;
                    observer.disconnect();
                }).observe(document, { childList: true, subtree: true });
            });
            await tap('save');
            told = await (await page.waitForFunction(() => window.told)).jsonValue();
            expect(told).toContain('Saved to');
        }
        return told;
    }

    /** Two taps on one spot, 120 ms apart, whatever is there by then. */
    async function doubleTap(control) {
        await control.click({ trial: true });
        const { x, y, width, height } = await control.boundingBox();
        const browser = await page.context().newCDPSession(page);
        // So that a busy machine cannot pull the taps apart, they carry their own times, and a longer timer waits for them.
        await page.evaluate(() => {
            const { setTimeout } = window;
            const { promise, resolve } = Promise.withResolvers();
            window.setTimeout = (run, ms) => setTimeout(ms > 160 ? () => promise.then(run) : run, ms);
            window.endDoubleTap = () => resolve(void (window.setTimeout = setTimeout));
        });
        const start = Date.now() / 1000;
        for (const [type, after] of [
            ['touchStart', 0],
            ['touchEnd', 0.04],
            ['touchStart', 0.12],
            ['touchEnd', 0.16]
        ]) {
            const touchPoints = type === 'touchStart' ? [{ x: x + width / 2, y: y + height / 2 }] : [];
            await browser.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: start + after });
            await page.waitForTimeout(30);
        }
        // The second tap's click has come by the next frame.
        await page.evaluate(() => new Promise(requestAnimationFrame).then(window.endDoubleTap));
        await expect(id('tap-shield')).toHaveCount(0);
    }

    async function swipeAside(row) {
        await row.hover();
        const { x, y, width } = await row.boundingBox();
        await page.mouse.move(x + width / 2, y + 20);
        await page.mouse.down();
        await page.mouse.move(x + width / 2 - 160, y + 20, { steps: 10 });
        await page.mouse.up();
    }

    async function setWindow({ width, height, insets }) {
        await page.setViewportSize({ width, height });
        await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
    }

    const stored = () =>
        page.evaluate(async () => {
            const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
            const database = await answer(indexedDB.open('swim-time-converter'));
            const store = database.transaction('values').objectStore('values');
            const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(answer));
            database.close();
            return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
        });

    /** What is stored once the writes under way have landed. One may lead to another. */
    async function settled() {
        await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
        for (let last = await stored(), now; ; last = now) {
            now = await stored();
            if (isDeepStrictEqual(now, last)) return now;
        }
    }

    /** From the next launch, `get` or `put` fails for the keys with a prefix, until it is mended. */
    async function breakStorage(method, prefix = '') {
        await page.addInitScript(
            ([name, start]) => {
                const works = IDBObjectStore.prototype[name];
                IDBObjectStore.prototype[name] = function (...args) {
                    const request = works.apply(this, args);
                    if (args.at(-1).startsWith(start) && !sessionStorage.isMended) this.transaction.abort();
                    return request;
                };
            },
            [method, prefix]
        );
        return () => page.evaluate(() => (sessionStorage.isMended = true));
    }

    const app = {
        stored,
        settled,
        restart: () => settled().then(() => page.reload()),
        breakStorage,
        doubleTap,
        explain: async () => tap((await id('explain').count()) ? 'explain' : 'time-caption'),
        swipeAside,
        setWindow,
        fill: (testId, text) => id(testId).fill(text),
        id,
        tap,
        open,
        type,
        save,
        withPickers,
        choose: (...ids) => withPickers(() => tap(...ids)),
        time: id('time-field'),
        points: id('points-field'),
        toast: id('toast')
    };
    return app;
}

/** Every test fails on an error in the page, or on a request to any other origin. */
export const test = base.extend({
    device: [WINDOWS.tablet, { option: true }],
    /** For a test that opens the app itself, on stored keys of its own. */
    closedApp: async ({ page, context, baseURL, device }, run) => {
        const faults = [];
        page.on('pageerror', ({ message }) => message.includes('on purpose') || faults.push(message));
        context.on('request', (request) => request.url().startsWith(baseURL) || faults.push(request.url()));
        const app = drive(page);
        await app.setWindow(device);
        await run(app);
        expect(faults).toEqual([]);
    },
    app: async ({ closedApp }, run) => run(await closedApp.open())
});

export { expect };
