import { readChecks } from '../test/checks';
import { GIRL } from '../test/tour';

import { expect, test } from './app';
import { DAUGHTER, equalTime, MAN, pointsFor, timeFor } from './figures';

test('check 1: with no network, 50.00 gives points at once @phone', async ({ app, context }) => {
    await context.setOffline(true);
    await app.choose('source-WA', 'category-Open', 'gender-M', 'pool-LCM', 'stroke-FR', 'distance-100');
    await app.type('50.00');
    await expect(app.points).toHaveValue(pointsFor(MAN, '50.00'));
    await expect(app.id('time-caption')).toContainText(`1000 points = ${timeFor(MAN, 1000)}`);
    await expect(app.id('edition')).toHaveText(/^World Aquatics .*\d{4}/);
    await expect(app.id('pool-unit')).toHaveText('metres');
    await expect(app.id('key-swap')).toContainText('Type points');
    await expect(app.id('next-mark')).toHaveText(/ \d+ points$/);
});

test('check 2: 600 points gives a time that gives 600 back, and 2000 are clamped with a hint', async ({ app }) => {
    await app.points.click();
    await app.type('600');
    await expect(app.time).toHaveValue(timeFor(MAN, 600));
    await expect(app.id('points-lock')).toBeChecked();
    await app.time.click();
    await app.type(timeFor(MAN, 600));
    await expect(app.id('time-lock')).toBeChecked();
    await expect(app.points).toHaveValue('600');
    await app.tap('key-swap');
    await app.type('2000');
    await expect(app.points).toHaveValue('1500');
    await expect(app.id('points-message')).toHaveText('Points run from 1 to 1500');
});

test('check 3: a locked time stays as the stroke changes', async ({ app }) => {
    await app.type('5000');
    await app.choose('stroke-BK');
    await expect(app.time).toHaveValue('50.00');
    await expect(app.points).toHaveValue(pointsFor({ ...MAN, stroke: 'BK' }, '50.00'));
});

test('check 6: Youth switches World Aquatics to USA Swimming, with a notice @phone', async ({ app }) => {
    await app.withPickers(async () => {
        await app.tap('category-Youth');
        await expect(app.id('source-USA')).toBeChecked();
        await expect(app.toast).toContainText('Switched to USA Swimming');
        await expect(app.toast).toBeInViewport();
    });
});

test('check 7: yards enables its own distances', async ({ app }) => {
    await app.withPickers(async () => {
        await app.tap('pool-SCY');
        for (const distance of [500, 1000, 1650]) await expect(app.id(`distance-${distance}`)).toBeEnabled();
        for (const distance of [400, 800, 1500])
            await expect(app.id(`distance-${distance}`)).toHaveAttribute('aria-disabled', 'true');
    });
});

test('check 10: 1:75.00 is invalid, says why, and blanks the output @phone', async ({ app }) => {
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
    await expect(app.points).toHaveValue(pointsFor({ ...MAN, distance: 200 }, '2:50.00'));
});

test('a paste replaces the value, and its course letter sets the pool', async ({ app, page, context }) => {
    await context.grantPermissions(['clipboard-write']);
    await app.type('5000');
    await page.evaluate(() => navigator.clipboard.writeText('x1:02.73S'));
    await page.keyboard.press('ControlOrMeta+v');
    await expect(app.points).toHaveValue(pointsFor({ ...MAN, pool: 'SCM' }, '1:02.73'));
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

test('a result after a stopwatch’s tenths is not joined to them', async ({ app, page }) => {
    await page.clock.install();
    await app.type('1:05.3');
    await page.clock.runFor(2000);
    await app.save('1:07.8');
    await app.tap('tab-worksheet', 'worksheet-row');
    await expect(app.id('entry-time')).toHaveText(['1:07.80']);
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

test('a missing table says why, and offers the other source @phone', async ({ app, page }) => {
    await app.type('5000');
    await app.choose('pool-SCY');
    await expect(page.getByText('No table for this selection')).toBeVisible();
    await expect(app.id('time-message')).toHaveText('World Aquatics has no yards table');
    await expect(app.id('save')).toBeDisabled();
    await app.tap('use-other-source');
    await expect(app.points).toHaveValue(/^\d{3}$/);
});

test('the caption opens what the score stands on @phone', async ({ app, page }) => {
    await app.choose(...GIRL);
    await app.type('10500');
    await expect(app.id('points-caption')).toContainText(/Power Points: about\s\d+/);
    await app.explain();
    for (const words of [
        `What ${pointsFor(DAUGHTER, '1:05.00')} points means`,
        'six levels',
        'Why the points and the letter can differ',
        'Power Points',
        '25-yard',
        'not a forecast'
    ]) {
        await expect(page.getByRole('dialog')).toContainText(words);
    }
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
});

test('one swim follows another after a pause, which the tile shows', async ({ app, page }) => {
    await page.clock.install();
    for (const [keys, time] of [
        ['50.00', '50.00'],
        ['5123', '51.23'],
        ['10500', '1:05.00']
    ]) {
        await app.type(keys);
        await page.clock.runFor(1500);
        await expect(app.id('time-finished')).toBeVisible();
        await expect(app.time).toHaveValue(time);
        await expect(app.points).toHaveValue(pointsFor(MAN, time));
    }
    await app.tap('clear');
    await expect(app.time).toHaveValue('');
    await expect(app.id('time-empty')).toHaveText('Type 10500 for 1:05.00');
});

test('the middle of the Points tile takes the typing, and so does the anchor after a restart @phone', async ({
    app,
    page
}) => {
    await app.id('points-tile').tap();
    await app.type('700');
    await expect(app.time).toHaveValue(timeFor(MAN, 700));
    await page.reload();
    await app.type('750');
    await expect(app.points).toHaveValue('750');
});

test('the letter and the next mark follow the keys, and nothing on the tile or the keypad moves @phone', async ({
    app
}) => {
    const keyBefore = await app.id('key-5').boundingBox();
    await app.choose(...GIRL);
    const boxes = () =>
        Promise.all(['time-field', 'points-field', 'points-tile', 'time-lock'].map((id) => app.id(id).boundingBox()));
    const before = await boxes();
    for (const key of '10500') {
        await expect(app.id('next-mark')).toHaveCount(0);
        await app.type(key);
        expect(await boxes()).toEqual(before);
    }
    await expect(app.id('standard')).toHaveText(/^(BB?|A+) 11-12$/);
    await expect(app.id('standard-next-age')).toHaveText(/^At 13: (BB?|A+), \d\.\d\d to (BB?|A+)$/);
    await expect(app.id('next-mark')).toHaveText(/^\d\.\d\d (faster is an?|to) (BB?|A+)$/);
    await app.choose('pool-SCM', 'category-Masters', 'age-105-109');
    await app.type('1:75');
    expect(await app.id('key-5').boundingBox()).toEqual(keyBefore);
});

test('the source takes one tap, and the time and points stay in view beside the pickers @phone', async ({ app }) => {
    await app.type('5000');
    await app.tap('source-USA');
    await expect(app.points).toHaveValue(pointsFor({ ...MAN, source: 'USA' }, '50.00'));
    await app.withPickers(async () => {
        await app.tap('category-Open');
        const pickers = await app.id('source-WA').boundingBox();
        const done = (await app.id('sheet-done').count()) ? await app.id('sheet-done').boundingBox() : pickers;
        for (const field of [app.time, app.points]) {
            const { x, y, width, height } = await field.boundingBox();
            expect(y + height <= done.y || x + width <= pickers.x).toBe(true);
        }
    });
});

test('a figure under the tiles loads when tapped, and one tap leads back @phone', async ({ app }) => {
    await app.choose(...GIRL);
    await app.type('10500');
    await expect(app.id('letter-LCM')).toHaveText(/^(BB?|A+)$/);
    await app.tap('equivalent-LCM');
    await expect(app.id('race-heading')).toHaveText('100 Free · LCM · F 12');
    await expect(app.time).toHaveValue(equalTime(DAUGHTER, '1:05.00', { pool: 'LCM' }));
    await app.tap('source-WA');
    await expect(app.id('back-to-swim')).toContainText('Back to 1:05.00 · 100 Free · SCY · F 12 · USA');
    await app.tap('back-to-swim');
    await expect(app.id('race-heading')).toHaveText('100 Free · SCY · F 12');
    await expect(app.time).toHaveValue('1:05.00');
});

test('no control lies over the time’s numerals, so a tap there only starts a new time @phone', async ({ app }) => {
    await app.choose('stroke-IM');
    await app.type('23000');
    await app.tap('points-lock');
    await app.choose('stroke-FR');
    await expect(app.id('back-to-swim')).toBeVisible();
    const { height } = await app.time.boundingBox();
    await app.time.tap({ position: { x: 60, y: height * 0.8 } });
    await app.type('22500');
    await expect(app.points).toHaveValue(pointsFor({ ...MAN, distance: 200 }, '2:25.00'));
});

test('a key counts though the thumb slides within it, and not once it has slid away @phone', async ({
    app,
    page,
    context
}) => {
    const browser = await context.newCDPSession(page);
    const { x, y } = await app.id('key-4').boundingBox();
    for (const slide of [20, 40, 200]) {
        for (let step = 0; step <= 4; step++) {
            const touchPoints = [{ x: x + 10 + (slide * step) / 4, y: y + 20 }];
            await browser.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
        }
        await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }
    await expect(app.time).toHaveValue('0.44');
});
