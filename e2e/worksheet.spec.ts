import { squad, storedWorksheets } from '../test/storedWorksheets';
import { GIRL } from '../test/tour';

import { drive, expect, test } from './app';
import { DAUGHTER, MAN, pointsFor } from './figures';

const OPEN_SHEET = ['tab-worksheet', 'worksheet-row'];
const EMPTY = 'No swims saved yet — tap Save on the Converter.';

const sumOf = (...times) => String(times.reduce((sum, time) => sum + Number(pointsFor(MAN, time)), 0));

async function answer(app, text) {
    await app.id('dialog-field').fill(text);
    await app.tap('dialog-confirm');
}

test('check 8: two of three swims are summed', async ({ app }) => {
    await app.save('5000', '5800', '5099');
    await app.tap(...OPEN_SHEET);
    await expect(app.id('selected-total')).toHaveText('0');
    await app.id('entry-checkbox').nth(0).click();
    await app.id('entry-checkbox').nth(2).click();
    await expect(app.id('selected-count')).toHaveText('2 selected');
    await expect(app.id('selected-total')).toHaveText(sumOf('50.00', '50.99'));
    await app.tap('select-all');
    await expect(app.id('selected-total')).toHaveText(sumOf('50.00', '58.00', '50.99'));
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
    await app.restart();

    await expect(app.id('entry-time')).toHaveText(['1:04.00', '1:05.00']);
    await expect(app.id('selected-total')).toHaveText(pointsFor(DAUGHTER, '1:04.00'));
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
    await app.swipeAside(app.id('entry-row').first());
    await expect(app.id('selected-count')).toHaveText('0 selected');
    await app.tap('entry-delete');
    await app.restart();
    await expect(app.id('entry-time')).toHaveText(['50.00']);

    await app.tap('delete-worksheet', 'dialog-cancel', 'delete-worksheet', 'dialog-confirm');
    await expect(page.getByText(EMPTY)).toBeVisible();
    await app.restart();
    await expect(page.getByText(EMPTY)).toBeVisible();
    expect(Object.keys(await app.settled())).toEqual(['selection', 'worksheets']);
});

test('a finger scrolls the list, and swipes one row aside at a time', async ({ closedApp: app, page, context }) => {
    await app.open(storedWorksheets([60]));
    await app.tap(...OPEN_SHEET);
    const browser = await context.newCDPSession(page);
    async function drag(dx, dy, from = 500) {
        for (let step = 0; step <= 10; step++) {
            const touchPoints = [{ x: 600 + (dx * step) / 10, y: from + (dy * step) / 10 }];
            await browser.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
        }
        await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }
    await expect(app.id('tap-shield')).toHaveCount(0);
    await drag(-160, 0);
    await expect(app.id('entry-delete')).toBeInViewport();
    const offset = () => app.id('entry-list').evaluate((list) => list.scrollTop);
    await drag(-160, 0, 280);
    await expect
        .poll(() =>
            app.id('entry-delete').evaluateAll((all) => all.map((each) => each.getBoundingClientRect().y < 300))
        )
        .toEqual([true]);
    await drag(0, -200, 600);
    await expect.poll(offset).toBeGreaterThan(100);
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
    expect(await app.save('5000')).toContain(`Saved to ${text}`);

    await app.tap('tab-worksheet', 'entry-edit');
    await answer(app, 'x'.repeat(81));
    await expect(page.getByRole('dialog')).toContainText('can have 80 characters');
    await answer(app, text);
    await app.restart();
    await expect(page.getByRole('heading', { name: text })).toBeVisible();
    await expect(app.id('entry-name')).toHaveText(text);
});

test('an entry from another edition keeps its points and wears a badge', async ({ closedApp: app }) => {
    await app.open(storedWorksheets([1], { tableVersion: 'wa-lcm-2024', points: 823 }));
    await app.save('5000');
    await app.tap(...OPEN_SHEET);
    await expect(app.id('entry-points')).toHaveText([`${sumOf('50.00')} points`, '823 points']);
    await expect(app.id('version-badge')).toHaveText(['Earlier table (2024)']);
});

test('a full worksheet refuses a swim, draws only the rows in view, and sums them all', async ({ closedApp: app }) => {
    await app.open(storedWorksheets([500]));
    await app.type('5000');
    await app.tap('save');
    await expect(app.toast).toContainText('limit of 500 swims');
    await app.tap(...OPEN_SHEET, 'select-all');
    await expect(app.id('selected-total')).toHaveText(String(500 * 799));
    await expect(app.id('selected-time')).toHaveText('Total time 6:56:40.00');
    expect(await app.id('entry-row').count()).toBeLessThan(60);
});

test('a full browser shows the storage toast, and the swim is saved once there is room', async ({
    closedApp: app,
    page
}) => {
    const mend = await app.breakStorage('put');
    await app.open();
    await app.type('5000');
    await app.tap('save');
    await expect(app.toast).toContainText("Couldn't save — storage full or unavailable");
    await expect(app.points).toHaveValue(sumOf('50.00'));

    await app.tap('save', 'save', ...OPEN_SHEET);
    await expect(app.id('entry-unsaved')).toHaveCount(1);
    await expect(app.id('worksheet-total')).toHaveText('0 swims · 0 points in all · 1 not saved yet');
    await app.tap('open-settings');
    await expect(app.id('unsaved-changes').last()).toBeInViewport();
    await app.tap('close-settings');
    await expect(app.id('unsaved-changes')).toBeInViewport();

    await mend();
    await expect(app.id('entry-unsaved')).toHaveCount(0);
    await expect(app.id('unsaved-changes')).toHaveCount(0);
    await page.reload();
    await expect(app.id('entry-time')).toHaveText(['50.00']);
});

test('a second tab keeps the first one’s saves, and both see them all', async ({ app, context }) => {
    const second = await context.newPage();
    await second.goto('/');
    const other = drive(second);
    await app.save('5000');
    await other.save('5800');
    await app.save('5099');
    for (const tab of [app, other]) {
        await tab.tap(...OPEN_SHEET);
        await expect(tab.id('entry-time')).toHaveText(['50.99', '58.00', '50.00']);
    }
});

test('a swim is named in two taps from another worksheet’s names, and a note names no one @phone', async ({
    closedApp: app
}) => {
    await app.open(storedWorksheets([0, 12], squad));
    await app.choose(...GIRL);
    await app.save('10500');
    await expect(app.id('save')).toHaveText('Add name');
    await app.tap('save');
    await expect(app.id('dialog-suggestion')).toHaveCount(12);
    await app.id('dialog-suggestion').first().click();
    await expect(app.id('save')).toHaveText('Edit');

    await app.tap('tab-worksheet');
    await app.tap('worksheet-row', 'entry-edit');
    for (const id of ['dialog-delete', 'dialog-field', 'dialog-confirm'])
        await expect(app.id(id)).toBeInViewport({ ratio: 1 });
    await app.fill('dialog-note', 'felt sick');
    await app.tap(['dialog-suggestion', 1]);
    await expect(app.id('dialog-question')).toContainText('Lane 2 is F 13, and this swim is F 12');
    await app.tap('dialog-cancel', ['dialog-suggestion', 2]);
    await expect(app.id(/^entry-(name|note)$/)).toHaveText(['Lane 3', 'felt sick']);
    await app.tap('entry-edit');
    await expect(app.id('dialog-suggestion')).toHaveCount(12);
});

test('each deletion leaves an Undo line in its place, until the list is shown', async ({ closedApp: app }) => {
    await app.open(storedWorksheets([3], squad));
    await app.tap(...OPEN_SHEET, 'entry-edit', 'dialog-delete', 'entry-edit', 'dialog-delete', 'tab-converter');
    await app.save('5000');
    await app.tap('tab-worksheet');
    await expect(app.id('undo-line')).toContainText(['Lane 2', 'Lane 1']);
    await expect(app.id('worksheet-total')).toHaveText(/^2 swims · \d+ points in all · WA and USA mixed$/);
    await app.tap('undo');
    await expect(app.id('entry-name')).toHaveText(['Lane 3', 'Lane 1']);
    await expect(app.id('entry-letter')).toHaveText([/11-12$/, /11-12$/]);
    await app.tap('back-to-worksheets', 'worksheet-row');
    await expect(app.id(/^(entry-row|undo-line)$/)).toHaveCount(3);
});

test('a long worksheet reaches its oldest swim, and returns to the one opened or to a new one @phone', async ({
    closedApp: app
}) => {
    await app.open(storedWorksheets([499], (index) => ({ name: `Swim ${index}.` })));
    await app.tap(...OPEN_SHEET);
    const rowOf = (index) => app.id('entry-row').filter({ hasText: `Swim ${index}.` });
    await expect(rowOf(498)).toBeInViewport();
    await app.id('entry-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(rowOf(0)).toBeInViewport();
    await rowOf(2).getByTestId('entry-open').click();
    await expect(app.id('save')).toHaveText('Edit');
    await app.tap('tab-worksheet');
    await expect(rowOf(2)).toBeInViewport({ ratio: 0.99 });

    await rowOf(2).getByTestId('entry-open').click();
    await app.save('5500');
    await app.tap('tab-worksheet');
    await expect(app.id('entry-row').filter({ hasText: '55.00' })).toBeInViewport();
});

test('a swim that waits for an unreadable worksheet does not hide that the rest could not be read', async ({
    closedApp: app,
    page
}) => {
    const mend = await app.breakStorage('get', 'worksheets/');
    await app.open(storedWorksheets([2]));
    await app.type('5800');
    await app.tap('save', ...OPEN_SHEET);
    await expect(page.getByText('Your saved swims could not be read')).toBeVisible();
    await expect(app.id('entry-unsaved').filter({ visible: true })).toHaveCount(1);
    await mend();
    await expect(app.id('entry-time')).toHaveText(['58.00', '50.00', '50.00']);
});

test('the first Save, and nothing before it, asks the browser to keep the storage', async ({
    closedApp: app,
    page
}) => {
    await page.addInitScript(() => {
        window.asked = 0;
        navigator.storage.persist = async () => ++window.asked;
    });
    await app.open();
    await app.type('5');
    expect(await page.evaluate(() => window.asked)).toBe(0);
    await app.tap('clear');
    await app.save('5000', '5800');
    expect(await page.evaluate(() => window.asked)).toBe(1);
});
