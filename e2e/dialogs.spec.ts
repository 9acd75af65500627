import { squad, storedWorksheets } from '../test/storedWorksheets';
import { WINDOWS } from '../test/windows';

import { drive, expect, test } from './app';

const OPEN_SHEET = ['tab-worksheet', 'worksheet-row'];

/** A stand-in for the keyboard, which in a browser changes only the visual viewport. */
const showKeyboard = (page, viewport) =>
    page.evaluate((fields) => {
        for (const [name, value] of Object.entries(fields))
            Object.defineProperty(visualViewport, name, { value, configurable: true });
        visualViewport.dispatchEvent(new Event('resize'));
    }, viewport);

/** Runs in the page: whether both edges of a control are in the visual viewport, with nothing over them. */
function isInReach(control) {
    const { x, top, bottom, width } = control.getBoundingClientRect();
    const { offsetTop, height } = visualViewport;
    return [top + 1, bottom - 1].every(
        (y) => y > offsetTop && y < offsetTop + height && control.contains(document.elementFromPoint(x + width / 2, y))
    );
}

for (const [name, viewport] of [
    ['tablet', { offsetTop: 200, height: 390 }],
    ['small phone on its side', { offsetTop: 0, height: 140 }]
]) {
    test(`${name}: a dialog’s field and buttons stay over the keyboard`, async ({ closedApp: app, page }) => {
        await app.setWindow(WINDOWS[name]);
        await app.open(storedWorksheets([12], squad));
        await app.tap(...OPEN_SHEET, ['entry-edit', 0]);
        await showKeyboard(page, viewport);
        for (const field of ['dialog-note', 'dialog-field']) {
            await app.id(field).focus();
            for (const id of [field, 'dialog-cancel', 'dialog-confirm'])
                await expect.poll(() => app.id(id).evaluate(isInReach), id).toBe(true);
        }
    });
}

test('a new worksheet’s name has the focus within the tap, and its date cannot be far ahead', async ({ app, page }) => {
    await app.tap('tab-worksheet');
    await expect(app.id('new-worksheet')).toBeEnabled();
    const focused = await app.id('new-worksheet').evaluate(async (button) => {
        button.focus();
        await button.click();
        return document.activeElement.dataset.testid;
    });
    expect(focused).toBe('dialog-field');
    await app.fill('dialog-field', 'Dual');
    await app.fill('dialog-date', `${new Date().getFullYear() + 1}-12-06`);
    await app.tap('dialog-confirm');
    await expect(page.getByRole('dialog')).toContainText('over a month ahead');
    await app.tap('dialog-cancel');
    await expect(app.id('new-worksheet')).toBeFocused();
});

test('no dialog or sheet closes on a turn', async ({ closedApp: app, page }) => {
    await page.setViewportSize({ width: 768, height: 954 });
    await app.open(storedWorksheets([3], squad));
    await app.tap('swimmer-key');
    await app.fill('dialog-field', 'A.B.');
    await page.setViewportSize({ width: 1024, height: 698 });
    await expect(app.id('open-selectors')).toBeVisible();
    await expect(app.id('dialog-field')).toHaveValue('A.B.');
    await app.tap('dialog-cancel', 'tab-compare', 'compare-view-saved', 'swim-scope');
    await page.setViewportSize({ width: 600, height: 960 });
    await expect(app.id('swim-header')).not.toContainText('Next mark');
    await app.tap('swim-scope-all');
    await expect(app.id('swim-scope')).toContainText('All worksheets');
});

test('a dialog left open keeps the note and the date that another tab changes', async ({ closedApp: app, context }) => {
    await app.open(storedWorksheets([1]));
    const other = await drive(await context.newPage()).open();
    for (const tab of [app, other]) await tab.tap(...OPEN_SHEET, 'entry-edit');
    await other.fill('dialog-note', 'Final');
    await other.tap('dialog-confirm', 'rename-worksheet');
    await expect(app.id('entry-note')).toHaveText('Final');
    await app.fill('dialog-field', 'A.B.');
    await app.tap('dialog-confirm', 'rename-worksheet');
    await other.fill('dialog-date', '2026-06-01');
    await other.tap('dialog-confirm');
    await expect(app.id('worksheet-date')).toBeVisible();
    await app.fill('dialog-field', 'Dual');
    await app.tap('dialog-confirm');
    await expect(app.id('entry-row')).toContainText(/A\.B\..*Jun\s1,\s2026.*Final/);
});
