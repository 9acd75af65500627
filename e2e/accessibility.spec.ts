import { expect, test } from './app';
import { MAN, pointsFor } from './figures';

test('events and results are spoken in words', async ({ app }) => {
    await app.choose('source-USA', 'pool-SCY');
    await app.type('5000');
    await expect(app.id('spoken-result')).toHaveText(
        /^50.00 in 100 yards freestyle is \d+ points\. [\d.]+ faster is \d+ points\.$/
    );
    await expect(app.id('spoken-result')).toHaveAttribute('aria-live', 'polite');
    await Promise.all([expect(app.toast.locator('..')).toHaveAttribute('aria-live', 'polite'), app.tap('save')]);
    await app.tap('key-compare');
    await expect(app.id('compare-event-FR-100').locator('..')).toHaveAccessibleName('100 yards freestyle');
    await expect(app.id('compare-age-13').locator('..')).toHaveRole('listitem');
});

test('a keyboard alone converts, compares, saves, ticks and deletes', async ({ app, page }) => {
    async function reach(id, key = 'Space') {
        const hasFocus = () => page.evaluate((testId) => document.activeElement.dataset.testid === testId, id);
        for (let presses = 0; presses < 200 && !(await hasFocus()); presses++) await page.keyboard.press('Tab');
        await expect(app.id(id)).toBeFocused();
        await page.keyboard.press(key);
    }
    await reach('stroke-BK');
    await reach('key-swap');
    await page.keyboard.type('6000');
    await reach('save', 'Enter');
    await reach('key-compare');
    await reach('compare-age-13');
    await expect(app.id('compare-age-13')).toBeChecked();
    for (const id of ['tab-worksheet', 'worksheet-row', 'entry-checkbox']) await reach(id);
    await expect(app.id('selected-total')).toHaveText(pointsFor({ ...MAN, stroke: 'BK' }, '1:00.00'));
    await reach('entry-edit');
    await expect(app.id('dialog-field')).toBeFocused();
    await reach('dialog-delete');
    await expect(app.id('entry-row')).toHaveCount(0);
});
