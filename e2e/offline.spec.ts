import { once } from 'node:events';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';

import { expect, test } from '@playwright/test';
import sirv from 'sirv';

import { writeServiceWorker } from '../scripts/serviceWorker';

import { drive } from './app';
import { MAN, pointsFor } from './figures';

test.use({ serviceWorkers: 'allow' });

/** Serves a copy of the export from a subfolder of a server of its own, and waits for it to be cached. */
async function visitCopy(page, root) {
    const folder = `${root}/club/app`;
    cpSync('dist', folder, { recursive: true });
    const server = createServer(sirv(root, { dev: true })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const url = `http://127.0.0.1:${server.address().port}/club/app/`;
    await page.goto(url);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    return { folder, url, stop: () => server.close().closeAllConnections() };
}

test('after one visit it works with the server stopped, and asks no other origin for anything', async ({
    page,
    context
}, info) => {
    const requests = [];
    context.on('request', (request) => requests.push(request.url()));
    const { url, stop } = await visitCopy(page, info.outputPath());
    const { installabilityErrors } = await (await context.newCDPSession(page)).send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    stop();

    await page.goto(`${url}?from=home-screen`);
    const app = drive(page);
    await app.save('5000');
    await app.tap(
        'time-caption',
        'sheet-done',
        'tab-compare',
        'compare-view-saved',
        'tab-worksheet',
        'worksheet-row',
        'select-all'
    );
    await expect(app.id('selected-total')).toHaveText(pointsFor(MAN, '50.00'));
    await app.tap('open-settings');
    expect(await page.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual(['loaded']);
    expect(requests.length).toBeGreaterThan(2);
    expect(requests.filter((request) => !request.startsWith(url))).toEqual([]);
});

test('a new release replaces the cached one, and leaves the user’s data alone', async ({ page }, info) => {
    const { folder, stop } = await visitCopy(page, info.outputPath());
    const app = drive(page);
    await app.save('5000');

    const index = `${folder}/index.html`;
    writeFileSync(index, readFileSync(index, 'utf8').replace(/<title>.*<\/title>/, '<title>Next release</title>'));
    await writeServiceWorker(folder);
    await page.evaluate(async () => {
        const { serviceWorker } = navigator;
        const replaced = new Promise((resolve) => serviceWorker.addEventListener('controllerchange', resolve));
        // What the browser does by itself at each visit.
        await (await serviceWorker.ready).update();
        await replaced;
    });
    stop();

    await page.reload();
    await expect(page).toHaveTitle('Next release');
    await app.tap('tab-worksheet', 'worksheet-row');
    await expect(app.id('entry-time')).toHaveText(['50.00']);
});
