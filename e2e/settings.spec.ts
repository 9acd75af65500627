import { version } from '../package.json';
import { EDITIONS } from '../src/scoring';
import { storedWorksheets } from '../test/storedWorksheets';

import { expect, test } from './app';

test('a default applies at once and on reset, and never pairs World Aquatics with Youth', async ({ app }) => {
    await app.tap('open-settings', 'defaultCategory-Youth', 'defaultGender-F');
    await expect(app.id('defaultSource-USA')).toBeChecked();
    await expect(app.id('tab-converter')).toBeHidden();
    await app.tap('close-settings');
    await expect(app.id('race-heading')).toHaveText('100 Free · LCM · F 12');
    await app.tap('category-Masters', 'pool-SCY', 'open-settings', 'reset-converter', 'close-settings');
    await expect(app.id('race-heading')).toHaveText('100 Free · LCM · F 12');
});

test('the decimal comma shows wherever a time does', async ({ app, page }) => {
    async function expectCommasOnly(within = page.getByRole('main')) {
        const text = await within.innerText();
        expect(text).toMatch(/\d,\d\d/);
        expect(text).not.toMatch(/\d\.\d\d/);
    }
    await app.tap('open-settings', 'decimalSeparator-comma', 'close-settings');
    await app.save('50.00');
    await page.reload();
    await expect(app.time).toHaveValue('50,00');
    await expectCommasOnly();
    await app.tap('time-caption');
    await expectCommasOnly(page.getByRole('dialog'));
    await app.tap('sheet-done', 'tab-compare', 'compare-age-13');
    await expectCommasOnly();
    await app.tap('compare-view-saved', 'swim-row');
    await expectCommasOnly();
    await app.tap('tab-worksheet', 'worksheet-row');
    await expectCommasOnly();
});

test('the keypad moves to the left', async ({ app }) => {
    await app.tap('open-settings', 'keypadSide-left', 'close-settings');
    expect((await app.id('save').boundingBox()).x).toBeLessThan(50);
});

test('About names the app’s version and each table’s', async ({ app }) => {
    await app.tap('open-settings');
    await expect(app.id('about-row')).toContainText([version, ...EDITIONS.map((edition) => edition.version)]);
});

test('uncaught errors are logged until the toggle is off, and the log can be cleared', async ({ app, page }) => {
    const crash = () =>
        page.evaluate(async () => {
            setTimeout(() => {
                throw new Error('thrown on purpose');
            });
            await new Promise((resolve) => setTimeout(resolve, 50));
            Promise.reject(new Error('rejected on purpose'));
            await new Promise((resolve) => setTimeout(resolve, 50));
        });
    await crash();
    await app.tap('open-settings');
    await expect(app.id('crash-report')).toHaveCount(2);
    await page.getByRole('switch', { name: 'Keep crash reports' }).click();
    await crash();
    await app.restart();
    await app.tap('open-settings');
    await expect(app.id('crash-report')).toHaveText([/rejected on purpose/, /thrown on purpose/]);
    await app.tap('clear-crashes');
    await expect(app.id('crash-report')).toHaveCount(0);
});

for (const [locale, time, date] of [
    ['de-DE', '50,00', /6\.\sJan/],
    ['en-US', '50.00', /Jan\s6/]
]) {
    test.describe(locale, () => {
        test.use({ locale });
        test('a first launch follows the device’s region', async ({ closedApp: app }) => {
            await app.open(storedWorksheets([1]));
            await app.tap('tab-worksheet', 'worksheet-row');
            await expect(app.id('entry-time')).toHaveText(time);
            await expect(app.id('entry-row')).toContainText(date);
        });
    });
}
