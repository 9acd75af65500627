import { storedWorksheets } from '../test/storedWorksheets';

import { drive, expect, GIRL, test } from './app';

const OPEN_SHEET = ['tab-worksheet', 'worksheet-row'];
const EMPTY = 'No swims saved yet — tap Save on the Converter.';

async function answer(app, text) {
    await app.id('dialog-field').fill(text);
    await app.tap('dialog-confirm');
}

async function swipeWithMouse(page, row) {
    const { x, y, width } = await row.boundingBox();
    await page.mouse.move(x + width / 2, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width / 2 - 160, y + 20, { steps: 10 });
    await page.mouse.up();
}

test('check 8: two of three swims are summed', async ({ app }) => {
    await app.save('5000', '5800', '5099');
    await app.tap(...OPEN_SHEET);
    await expect(app.id('selected-total')).toHaveText('0');
    await app.id('entry-checkbox').nth(0).click();
    await app.id('entry-checkbox').nth(2).click();
    await expect(app.id('selected-count')).toHaveText('2 selected');
    await expect(app.id('selected-total')).toHaveText(String(799 + 753));
    await app.tap('select-all');
    await expect(app.id('selected-total')).toHaveText(String(799 + 512 + 753));
    await app.tap('clear-selection');
    await expect(app.id('selected-count')).toHaveText('0 selected');
});

test('check 9: entries, ticks, the Converter and Compare come back after a restart', async ({ app, page }) => {
    await app.choose(...GIRL);
    await app.save('10500', '10400');
    await app.tap('key-swap');
    await app.type('600');
    await app.tap('key-compare', 'compare-age-16', 'compare-pool-LCM', ...OPEN_SHEET);
    await app.id('entry-checkbox').first().click();
    await page.reload();

    await expect(app.id('entry-time')).toHaveText(['1:05.00', '1:04.00']);
    await expect(app.id('selected-total')).toHaveText('459');
    await app.tap('tab-compare');
    await expect(app.id('compare-pool-LCM')).toBeChecked();
    await expect(app.id('compare-age-16')).toBeChecked();
    await app.tap('tab-converter');
    await page.reload();
    await expect(app.id('race-heading')).toHaveText('100 Free · SCY · F 12');
    await expect(app.points).toHaveValue('600');
    await expect(app.id('points-lock')).toBeChecked();
});

test('check 11: a swiped entry and a deleted worksheet stay gone', async ({ app, page }) => {
    await app.save('5000', '5800');
    await app.tap(...OPEN_SHEET);
    await expect(app.id('entry-delete')).toHaveCount(0);
    await swipeWithMouse(page, app.id('entry-row').first());
    await expect(app.id('selected-count')).toHaveText('0 selected');
    await app.tap('entry-delete');
    await page.reload();
    await expect(app.id('entry-time')).toHaveText(['58.00']);

    await app.tap('delete-worksheet', 'dialog-cancel', 'delete-worksheet', 'dialog-confirm');
    await expect(page.getByText(EMPTY)).toBeVisible();
    await page.reload();
    await expect(page.getByText(EMPTY)).toBeVisible();
    expect(await page.evaluate(() => Object.keys(localStorage).sort())).toEqual(['selection', 'worksheets']);
});

test('a finger scrolls the list up and down, and swipes a row aside', async ({ app, page, context }) => {
    await app.open(storedWorksheets([60]));
    await app.tap(...OPEN_SHEET);
    const browser = await context.newCDPSession(page);
    async function drag(dx, dy) {
        for (let step = 0; step <= 10; step++) {
            const touchPoints = [{ x: 600 + (dx * step) / 10, y: 500 + (dy * step) / 10 }];
            await browser.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
        }
        await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }
    await expect(app.id('entry-row').nth(8)).toBeVisible();
    await drag(-160, 0);
    await expect(app.id('entry-delete')).toBeInViewport();
    await drag(0, -200);
    await expect.poll(() => app.id('entry-list').evaluate((list) => list.scrollTop)).toBeGreaterThan(100);
    await expect(app.id('selected-count')).toHaveText('0 selected');
});

test('names and notes stay text, and bad ones are refused in words', async ({ app, page }) => {
    const text = '🏊 Zoë’s "A" <b>final</b>';
    await app.tap('tab-worksheet', 'new-worksheet');
    await answer(app, '   ');
    await expect(page.getByRole('dialog')).toContainText('cannot be empty or only spaces');
    await answer(app, 'x'.repeat(41));
    await expect(page.getByRole('dialog')).toContainText('can have 40 characters');
    await answer(app, '🏊'.repeat(40));
    await app.tap('worksheet-row', 'rename-worksheet');
    await answer(app, text);
    await app.tap('tab-converter');
    await app.save('5000');
    await expect(app.toast).toContainText(`Saved to ${text}`);

    await app.tap('tab-worksheet', 'entry-edit');
    await answer(app, 'x'.repeat(81));
    await expect(page.getByRole('dialog')).toContainText('can have 80 characters');
    await answer(app, text);
    await page.reload();
    await expect(page.getByRole('heading', { name: text })).toBeVisible();
    await expect(app.id('entry-note')).toHaveText(text);
});

test('an entry from another edition keeps its points and wears a badge', async ({ app }) => {
    await app.open(storedWorksheets([1], { tableVersion: 'wa-lcm-2024', points: 823 }));
    await app.save('5000');
    await app.tap(...OPEN_SHEET);
    await expect(app.id('entry-points')).toHaveText(['823 points', '799 points']);
    await expect(app.id('version-badge')).toHaveText(['Table wa-lcm-2024']);
});

test('a full worksheet refuses a swim, draws only the rows in view, and sums them all', async ({ app }) => {
    await app.open(storedWorksheets([500]));
    await app.type('5000');
    await app.tap('save');
    await expect(app.toast).toContainText('limit of 500 swims');
    await app.tap(...OPEN_SHEET, 'select-all');
    await expect(app.id('selected-total')).toHaveText(String(500 * 799));
    expect(await app.id('entry-row').count()).toBeLessThan(60);
});

test('a full browser shows the storage toast, and the swim is saved once there is room', async ({ app, page }) => {
    await app.type('5000');
    await page.evaluate(() => {
        for (let size = 2 ** 22; size >= 1; size /= 2) {
            try {
                localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
            } catch {}
        }
    });
    await app.tap('save');
    await expect(app.toast).toContainText("Couldn't save — storage full or unavailable");
    await expect(app.points).toHaveValue('799');

    await page.evaluate(() => localStorage.removeItem('filler'));
    await app.tap(...OPEN_SHEET);
    await page.reload();
    await expect(app.id('entry-time')).toHaveText(['50.00']);
});

test('a second tab keeps the first one’s saves, and both see them all', async ({ app, context }) => {
    const other = drive(await context.newPage());
    await other.open();
    await app.save('5000');
    await other.save('5800');
    await app.save('5099');
    for (const tab of [app, other]) {
        await tab.tap(...OPEN_SHEET);
        await expect(tab.id('entry-time')).toHaveText(['50.00', '58.00', '50.99']);
    }
});
