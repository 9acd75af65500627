import { readChecks } from '../test/checks';

import { expect, GIRL, test } from './app';

test('check 1: with no network, 50.00 gives points at once', async ({ app, context }) => {
    await context.setOffline(true);
    await app.choose('source-WA', 'category-Open', 'gender-M', 'pool-LCM', 'stroke-FR', 'distance-100');
    await app.type('50.00');
    await expect(app.points).toHaveValue('799');
    await expect(app.id('time-caption')).toContainText('1000 points = 46.40');
    await expect(app.id('edition')).toHaveText('World Aquatics 2026 · official');
});

test('check 2: 600 points gives a time that gives 600 back', async ({ app }) => {
    await app.points.click();
    await app.type('600');
    await expect(app.time).toHaveValue('55.01');
    await expect(app.id('points-lock')).toBeChecked();
    await app.time.click();
    await app.type('5501');
    await expect(app.id('time-lock')).toBeChecked();
    await expect(app.points).toHaveValue('600');
});

test('check 3: a locked time stays as the stroke changes', async ({ app }) => {
    await app.type('5000');
    await app.choose('stroke-BK');
    await expect(app.time).toHaveValue('50.00');
    await expect(app.points).toHaveValue('1099');
});

test('check 6: Youth switches World Aquatics to USA Swimming, with a notice', async ({ app }) => {
    await app.withSelectors(async () => {
        await app.tap('category-Youth');
        await expect(app.id('source-USA')).toBeChecked();
        await expect(app.toast).toContainText('Switched to USA Swimming');
        await expect(app.toast).toBeInViewport();
    });
});

test('check 7: yards enables its own distances', async ({ app }) => {
    await app.withSelectors(async () => {
        await app.tap('pool-SCY');
        for (const distance of [500, 1000, 1650]) await expect(app.id(`distance-${distance}`)).toBeEnabled();
        for (const distance of [400, 800, 1500])
            await expect(app.id(`distance-${distance}`)).toHaveAttribute('aria-disabled', 'true');
    });
});

test('check 10: 1:75.00 is invalid, says why, and blanks the output', async ({ app }) => {
    await app.type('1:75.00');
    await expect(app.time).toHaveAttribute('aria-invalid', 'true');
    await expect(app.id('time-message')).toHaveText('Seconds must be below 60');
    await expect(app.points).toHaveValue('');
    await expect(app.id('save')).toBeDisabled();
});

test('every typed time in the checks gives its result when pasted', async ({ app }) => {
    await app.choose('source-USA');
    for (const { text, expected } of readChecks('typed-times')) {
        await app.time.fill(text);
        await app.time.press('Enter');
        const isTime = /^\d+$/.test(expected);
        await expect(app.time, text).toHaveAttribute('aria-invalid', String(!isTime && text !== ''));
        await expect(app.points, text).toHaveValue(isTime ? /\d/ : '');
        if (!isTime) continue;
        const [hundredths, seconds, minutes = 0] = (await app.time.inputValue()).split(/[:.]/).map(Number).reverse();
        expect(minutes * 6000 + seconds * 100 + hundredths, text).toBe(Number(expected));
    }
});

test('a hardware keyboard types as the keypad does, also after a chip is clicked', async ({ app, page }) => {
    await page.keyboard.type('50009');
    await page.keyboard.press('Backspace');
    await expect(app.time).toHaveValue('50.00');
    await app.choose('distance-200');
    await page.keyboard.type('2:5');
    await app.type('0');
    await page.keyboard.type('.00');
    await expect(app.time).toHaveValue('2:50.00');
    await expect(app.points).toHaveValue('216');
});

test('a paste replaces the value, and its course letter sets the pool', async ({ app, page, context }) => {
    await context.grantPermissions(['clipboard-write']);
    await app.type('5000');
    await page.evaluate(() => navigator.clipboard.writeText('x1:02.73S'));
    await page.keyboard.press('ControlOrMeta+v');
    await expect(app.points).toHaveValue('365');
    await expect(app.toast).toContainText('Pool set to SCM');
});

test('a long press on delete clears, and a short one does not', async ({ app }) => {
    await app.type('5000');
    await app.id('key-delete').tap();
    await expect(app.time).toHaveValue('5.00');
    await app.id('key-delete').click({ delay: 700 });
    await expect(app.time).toHaveValue('');
    await expect(app.time).toHaveAttribute('aria-invalid', 'false');
});

test('a finger types each key once, two fingers may overlap, and a disabled key does nothing', async ({
    app,
    page,
    context
}) => {
    await app.tap('key-swap');
    await app.id('key-point').tap({ force: true });
    await expect(app.points).toHaveValue('');
    await app.tap('key-swap');
    for (const digit of '50') await app.id(`key-${digit}`).tap();
    const [nine, one] = await Promise.all(
        ['key-9', 'key-1'].map(async (id, finger) => {
            const { x, y } = await app.id(id).boundingBox();
            return { x: x + 20, y: y + 20, id: finger };
        })
    );
    const browser = await context.newCDPSession(page);
    for (const [type, ...touchPoints] of [
        ['touchStart', nine],
        ['touchStart', nine, one],
        ['touchEnd', nine],
        ['touchEnd', one]
    ]) {
        await browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    await expect(app.time).toHaveValue('50.91');
});

test('points out of range are clamped, with a hint', async ({ app }) => {
    await app.tap('key-swap');
    await app.type('2000');
    await expect(app.points).toHaveValue('1500');
    await expect(app.id('points-message')).toHaveText('Points run from 1 to 1500');
});

test('hints wait for a pause in the typing', async ({ app, page }) => {
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60_000);
    await app.type('5');
    await page.clock.runFor(900);
    await expect(app.time).toHaveAttribute('aria-invalid', 'false');
    await page.clock.runFor(200);
    await expect(app.time).toHaveAttribute('aria-invalid', 'true');
    await app.type('00');
    await expect(app.points).toHaveValue('9999+');
    await expect(app.id('points-message')).toBeHidden();
    await page.clock.runFor(1100);
    await expect(app.id('points-message')).toContainText('check the time and event');
});

test('a missing table says why, and offers the other source', async ({ app, page }) => {
    await app.type('5000');
    await app.choose('pool-SCY');
    await expect(page.getByText('No table for this selection')).toBeVisible();
    await expect(app.id('time-message')).toHaveText('World Aquatics has no yards table');
    await expect(app.id('save')).toBeDisabled();
    await app.tap('use-other-source');
    await expect(app.points).toHaveValue(/^\d{3}$/);
});

test('the caption opens what the score stands on', async ({ app, page }) => {
    await app.choose(...GIRL);
    await app.type('10500');
    await expect(app.id('points-caption')).toContainText('Power Points: about 395');
    await app.tap('points-caption');
    for (const words of [
        '1000 points = 50.14',
        'usa-youth-2026',
        'Why Power Points differ',
        '25-yard',
        '31 December',
        'not a forecast'
    ]) {
        await expect(page.getByRole('dialog')).toContainText(words);
    }
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
});

test('no key moves as the selection and the text change', async ({ app }) => {
    const before = await app.id('key-5').boundingBox();
    await app.choose(...GIRL, 'pool-SCM', 'category-Masters', 'age-105-109');
    await app.type('1:75');
    expect(await app.id('key-5').boundingBox()).toEqual(before);
});
