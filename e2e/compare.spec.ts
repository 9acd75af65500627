import { expect, GIRL, test } from './app';

async function openAsParent(app, ...ids) {
    await app.choose(...GIRL);
    await app.type('10500');
    await app.tap('key-compare', ...ids);
}

async function openAtPoints(app, points, ...ids) {
    await app.points.fill(points);
    await app.tap('tab-compare', ...ids);
}

test('check 4: at 600 points, every LCM event has a time and shows 600', async ({ app }) => {
    await openAtPoints(app, '600');
    await expect(app.id(/^compare-time-/)).toHaveText(Array(17).fill(/^[\d:]+\.\d\d$/));
    await expect(app.id(/^compare-points-/)).toHaveText(Array(17).fill('600'));
});

test('check 5: ages 13, 18 and Open each show a time for the same points', async ({ app }) => {
    await openAsParent(app, 'compare-age-13', 'compare-age-18', 'compare-age-open');
    await expect(app.id(/^compare-cell-FR-100-/)).toHaveText(['1:03.93', '1:01.52', '1:01.52']);
    await expect(app.id('compare-notes')).toContainText('Open on the age 18 table');
});

test('a parent sees a daughter’s level at other ages, for her brother and for themselves', async ({ app }) => {
    await openAsParent(app, 'compare-age-13', 'compare-age-16', 'compare-gender-M', 'compare-age-10');
    await app.tap('compare-gender-F', 'compare-age-45-49', 'compare-age-open');
    await expect(app.id('compare-points-FR-100')).toHaveText('459');
    await expect(app.id('compare-equal-FR-100')).toHaveText('1:05.00');
    await expect(app.id(/^compare-cell-FR-100-/)).toHaveText(['1:03.93', '1:01.87', '1:09.70', '1:06.45', '1:01.52']);

    await app.tap('tab-converter');
    await expect(app.id(/^equivalent-/)).toHaveText(['1:11.81', '1:14.13', '1:03.93', '1:01.87', '1:09.70', '1:06.45']);
    await expect(app.id('equivalent-SCM').locator('..')).toContainText('derived');
});

test('a coach locks 600 points and reads every event in each pool', async ({ app }) => {
    await openAtPoints(app, '600', 'compare-pool-SCM');
    await expect(app.id('compare-time-IM-100')).toHaveText('58.42');
    await app.tap('compare-pool-SCY');
    await expect(app.id(/^compare-time-/)).toHaveText(Array(18).fill('–'));
    await expect(app.id('compare-obstacle')).toHaveText('World Aquatics has no yards table.');
    await app.tap('compare-other-source');
    await expect(app.id(/^compare-time-/)).toHaveText(Array(18).fill(/\d\.\d\d$/));
    await expect(app.id(/^compare-points-/)).toHaveText(Array(18).fill('600'));
});

test('a Masters swimmer sees today’s swim at 25-29 and in the next band', async ({ app }) => {
    await app.choose('category-Masters', 'age-70-74');
    await app.type('11500');
    const points = await app.points.inputValue();
    await app.tap('key-compare');
    await expect(app.id('compare-age-70-74')).toBeInViewport({ ratio: 1 });
    await app.tap('compare-age-75-79', 'compare-age-25-29');
    await expect(app.id('compare-cell-FR-100-M-25-29')).toHaveText(/^\d\d\.\d\d$/);

    const nextBand = await app.id('compare-cell-FR-100-M-75-79').innerText();
    await app.tap('compare-cell-FR-100-M-75-79');
    await expect(app.id('age-75-79')).toBeChecked();
    await expect(app.id('age-75-79')).toBeInViewport({ ratio: 0.9 });
    await expect(app.time).toHaveValue(nextBand);
    await expect(app.points).toHaveValue(points);
});

test('a row loads the same level, and its Time cell loads the locked time', async ({ app }) => {
    await openAsParent(app, 'compare-time-BK-100');
    await expect(app.time).toHaveValue('1:05.00');
    await expect(app.points).toHaveValue('630');
    await app.tap('stroke-FR', 'key-compare', 'compare-pool-LCM', 'compare-event-FR-100');
    await expect(app.id('race-heading')).toHaveText('100 Free · LCM · F 12');
    await expect(app.time).toHaveValue('1:14.13');
    await expect(app.id('points-lock')).toBeChecked();
});

test('the empty end of a row loads it too', async ({ app, page }) => {
    await openAtPoints(app, '600');
    const { y } = await app.id('compare-event-BK-50').boundingBox();
    await page.touchscreen.tap(1000, y + 5);
    await expect(app.id('race-heading')).toHaveText('50 Back · LCM · M Open');
    await expect(app.time).toHaveValue('27.92');
});

test('a column is removed from the strip or from its header', async ({ app }) => {
    await openAsParent(
        app,
        'compare-age-13',
        'compare-age-14',
        'compare-age-15',
        'compare-age-13',
        'compare-remove-F-15'
    );
    await expect(app.id(/^compare-cell-FR-100-/)).toHaveText(['1:03.00']);
});

test('with every age chosen, the events and the header stay pinned', async ({ app }) => {
    await openAtPoints(app, '1500');
    for (const age of await app.id(/^compare-age-/).all()) await age.click();
    await expect(app.id(/^compare-cell-FR-100-/)).toHaveCount(29);
    await app.id('compare-cell-IM-400-M-105-109').scrollIntoViewIfNeeded();
    for (const id of ['compare-event-IM-400', 'compare-remove-M-105-109']) await expect(app.id(id)).toBeInViewport();
    await expect(app.id('compare-remove-M-12')).toContainText('USA');
    await expect(app.id('compare-remove-M-open')).toContainText('WA');
});

test('gaps stay gaps, and say why', async ({ app }) => {
    await app.choose(...GIRL, 'distance-1650');
    await openAtPoints(app, '500', 'compare-age-10');
    await expect(app.id('compare-cell-FR-1650-F-10')).toHaveText('–');
    await expect(app.id('compare-age-10')).toHaveAccessibleName('female age 10: no table');
    await expect(app.id('compare-notes')).toContainText('1650 Free is not scored at age 10');

    await app.tap('compare-event-IM-100', 'tab-compare', 'compare-pool-LCM');
    await expect(app.id('compare-notes')).toContainText('100 IM is not swum in LCM');
    await expect(app.id(/^curve-time-/)).toHaveText(Array(29).fill('–'));
});

for (const [text, words] of [
    ['', 'Type a time or points'],
    ['1:75', 'not valid'],
    ['5.00', 'over 9999 points'],
    ['59:59.99', 'under 1 point']
]) {
    test(`with "${text}" typed there are no equivalents, and Compare says what to do`, async ({ app }) => {
        await app.time.fill(text);
        await app.tap('tab-compare');
        await expect(app.id('compare-obstacle')).toContainText(words);
        await expect(app.id(/^compare-equal-/)).toHaveText(Array(17).fill('–'));
    });
}
