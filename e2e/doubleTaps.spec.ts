import { storedWorksheets } from '../test/storedWorksheets';
import { WINDOWS } from '../test/windows';

import { expect, test } from './app';

const selectionOf = async (app) => JSON.parse((await app.settled()).selection);

test('a digit is typed twice, but Save keeps one swim and opens no note @phone', async ({ app, page }) => {
    await app.type('50');
    await app.doubleTap(app.id('key-0'));
    await expect(app.time).toHaveValue('50.00');
    await app.doubleTap(app.id('save'));
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await app.tap('tab-worksheet', 'worksheet-row');
    await expect(app.id('entry-row')).toHaveCount(1);
});

test('the keypad’s Compare opens Compare as it was @phone', async ({ app }) => {
    await app.type('5000');
    await app.doubleTap(app.id('key-compare'));
    await expect(app.id('compare-title')).toBeVisible();
    expect(await selectionOf(app)).toMatchObject({
        columns: [],
        comparePool: 'LCM',
        compareView: 'events',
        text: '5000'
    });
});

for (const cell of ['compare-equal-FR-200', 'compare-points-FR-400']) {
    test(`${cell} loads its race, and changes nothing on the Converter @phone`, async ({ app }) => {
        await app.type('15000');
        await app.tap('key-compare');
        await app.doubleTap(app.id(cell));
        await expect(app.id('race-heading')).toHaveText(`${cell.slice(-3)} Free · LCM · M Open`);
        await expect(app.time).toBeFocused();
        expect(await selectionOf(app)).toMatchObject({
            source: 'WA',
            anchor: cell.includes('equal') ? 'points' : 'time'
        });
    });
}

test('the folded pickers open, and their Done closes them, and neither does more', async ({ closedApp: app }) => {
    await app.setWindow(WINDOWS['small phone']);
    await app.open();
    await app.type('5000');
    await app.doubleTap(app.id('open-selectors'));
    await app.doubleTap(app.id('sheet-done'));
    await expect(app.id('sheet-done')).toHaveCount(0);
    await expect(app.id('race-heading')).toHaveText('100 Free · LCM · M Open');
    await expect(app.id('time-lock')).toBeChecked();
    await expect(app.time).toHaveValue('50.00');
});

test('the gear opens Settings, and its Done closes it', async ({ app }) => {
    await app.doubleTap(app.id('open-settings'));
    await app.doubleTap(app.id('close-settings'));
    await expect(app.id('close-settings')).toHaveCount(0);
});

test('any row’s pencil opens its dialog, and its Save ticks nothing', async ({ closedApp: app, page }) => {
    await app.open(storedWorksheets([4]));
    await app.tap('tab-worksheet', 'worksheet-row');
    for (const pencil of await app.id('entry-edit').all()) {
        await app.doubleTap(pencil);
        await expect(app.id('dialog-field')).toBeFocused();
        await app.doubleTap(app.id('dialog-confirm'));
        await expect(page.getByRole('dialog')).toHaveCount(0);
    }
    await expect(app.id('worksheet-total')).toContainText('4 swims');
    await expect(app.id('selected-count')).toHaveText('0 selected');
});

test('a swiped row’s Delete takes one swim, and does nothing to the next', async ({ closedApp: app, page }) => {
    await app.open(storedWorksheets([3]));
    await app.tap('tab-worksheet', 'worksheet-row');
    await app.swipeAside(app.id('entry-row').first());
    await app.doubleTap(app.id('entry-delete'));
    await expect(app.id('entry-row')).toHaveCount(2);
    await expect(app.id('selected-count')).toHaveText('0 selected');
    await expect(page.getByRole('dialog')).toHaveCount(0);
});
