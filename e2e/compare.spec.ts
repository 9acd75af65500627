import { standardsOf } from '../src/scoring';
import { storedMeets, threeMeets, yards } from '../test/meets';
import { squad, storedWorksheets } from '../test/storedWorksheets';
import { GIRL } from '../test/tour';
import { WINDOWS } from '../test/windows';

import { expect, test } from './app';
import { DAUGHTER, equalTime, MAN, pointsFor, timeFor } from './figures';

const AGE_CHIPS = /^compare-age-/;
const herEqual = (change) => equalTime(DAUGHTER, '1:05.00', change);

async function openAsParent(app, ...ids) {
    await app.choose(...GIRL);
    await app.type('10500');
    await app.tap('key-compare', ...ids);
}

async function openAtPoints(app, points, ...ids) {
    await app.points.fill(points);
    await app.tap('tab-compare', ...ids);
}

test.describe('Events', () => {
    test('check 4: at 600 points, every LCM event has a time and shows 600', async ({ app }) => {
        await openAtPoints(app, '600');
        await expect(app.id(/^compare-time-/)).toHaveText(Array(17).fill(/^[\d:]+\.\d\d$/));
        await expect(app.id(/^compare-points-/)).toHaveText(Array(17).fill('600'));
    });

    test('check 5: ages 13, 18 and Open each show a time for the same points', async ({ app }) => {
        await openAsParent(app, 'compare-age-open', 'compare-age-13', 'compare-age-18');
        await expect(app.id(/^compare-cell-FR-100-/)).toHaveText(
            ['13', '18', 'open'].map((ageKey) => herEqual({ ageKey }))
        );
    });

    test('a parent sees the equal time first, the ages in order, and what the time scores after a birthday', async ({
        app,
        page
    }) => {
        await openAsParent(app, 'compare-age-45-49', 'compare-gender-M', 'compare-age-10', 'compare-gender-F');
        await expect(page.getByRole('columnheader')).toContainText([
            'Event',
            'Equal time',
            'M 10',
            'F 45-49',
            'Same time',
            'Would score'
        ]);
        await expect(app.id('compare-equal-FR-100')).toHaveText('1:05.00');
        await expect(app.id('curve-time-13')).toHaveText(herEqual({ ageKey: '13' }));
        await expect(app.id('compare-equal-FR-200').locator('..')).toHaveText(/^[\d:.]+(BB?|A+)$/);
        await expect(app.id('compare-letter-13')).toHaveText(/^(BB?|A+)$/);
        await expect(app.id('compare-points-FR-1650')).toHaveText('1500+');
        await expect(app.id('compare-title')).toHaveText(/^F 100 Free SCY at \d+ points, by age · USA$/);

        await app.tap('compare-age-12');
        await expect(app.toast).toContainText('own age');
        await expect(app.id(/^compare-remove-/)).toHaveCount(2);
        await app.tap('compare-remove-M-10');
        await expect(app.id(/^compare-remove-/)).toHaveCount(1);
        await app.tap('compare-clear-ages', 'curve-same-time');
        await expect(app.id(/^compare-remove-/)).toHaveCount(0);

        await page.reload();
        await expect(app.id('curve-stop-13')).toContainText(pointsFor({ ...DAUGHTER, ageKey: '13' }, '1:05.00'));
        await expect(app.id('compare-title')).toContainText('in 1:05.00');
    });

    test('a double tap adds an age once, and the swimmer’s own age leaves nothing to clear', async ({ app }) => {
        await openAsParent(app);
        await app.doubleTap(app.id('compare-age-13'));
        await expect(app.id('compare-age-13')).toBeChecked();
        await app.tap('tab-converter', 'age-13', 'tab-compare');
        await expect(app.id('compare-title')).toBeVisible();
        await expect(app.id('compare-clear-ages')).toHaveCount(0);
    });

    test('a toast leaves the grid over three rows @phone', async ({ app }) => {
        await openAtPoints(app, '600', 'compare-age-open');
        await expect(app.toast).toBeInViewport();
        await expect(app.id('tap-shield')).toHaveCount(0);
        expect((await app.id('compare-grid').boundingBox()).height).toBeGreaterThan(52 + 3.5 * 44);
    });

    test('a coach is offered the other source for yards, and keeps the level and the pool', async ({ app }) => {
        await openAtPoints(app, '600', 'compare-pool-SCM');
        await expect(app.id('compare-time-IM-100')).toHaveText(timeFor({ ...MAN, pool: 'SCM', stroke: 'IM' }, 600));
        await app.tap('compare-pool-SCY');
        await expect(app.id(/^compare-time-/)).toHaveText(Array(18).fill('–'));
        await expect(app.id('compare-obstacle')).toHaveText('World Aquatics has no yards table.');
        await app.tap('compare-other-source');
        await expect(app.id(/^compare-equal-/)).toHaveText(Array(18).fill(/\d\.\d\d$/));
        await expect(app.id('compare-equal-FR-100')).toHaveText(
            equalTime({ ...MAN, source: 'USA' }, timeFor(MAN, 600), { pool: 'SCY' })
        );
    });

    test('a Masters swimmer loads the next band’s time', async ({ app }) => {
        await app.choose('category-Masters', 'age-70-74');
        await app.type('11500');
        const points = await app.points.inputValue();
        await app.tap('key-compare');
        for (const age of ['open', '70-74', '75-79'])
            await expect(app.id(`compare-age-${age}`)).toBeInViewport({ ratio: 0.99 });
        await app.tap('compare-age-75-79');
        const nextBand = await app.id('compare-cell-FR-100-M-75-79').innerText();
        await app.tap('compare-cell-FR-100-M-75-79');
        await expect(app.id('age-75-79')).toBeChecked();
        await expect(app.id('age-75-79')).toBeInViewport({ ratio: 0.9 });
        await expect(app.time).toHaveValue(nextBand);
        await expect(app.points).toHaveValue(points);
    });

    test('a row loads the same level, and its same-time cell loads the locked time', async ({ app }) => {
        await openAsParent(app, 'compare-time-BK-100');
        await expect(app.time).toHaveValue('1:05.00');
        await expect(app.id('race-heading')).toHaveText('100 Back · SCY · F 12');
        await app.tap('stroke-FR', 'key-compare', 'compare-pool-LCM', 'compare-event-FR-100');
        await expect(app.id('race-heading')).toHaveText('100 Free · LCM · F 12');
        await expect(app.time).toHaveValue(herEqual({ pool: 'LCM' }));
        await expect(app.id('points-lock')).toBeChecked();
    });

    test('with every age chosen, the newest column comes into view, and the events and header stay pinned', async ({
        app
    }) => {
        await openAtPoints(app, '1500');
        await expect(app.id(AGE_CHIPS)).toHaveCount(29);
        await app.id(AGE_CHIPS).evaluateAll((ages) => ages.slice(0, -1).forEach((age) => age.click()));
        await app.tap('compare-age-105-109');
        await app.id('compare-grid').evaluate((grid) => (grid.scrollTop = 9999));
        for (const id of [
            'compare-event-IM-400',
            'compare-time-IM-400',
            'compare-cell-IM-400-M-105-109',
            'compare-remove-M-105-109'
        ]) {
            await expect(app.id(id)).toBeInViewport();
        }
        await expect(app.id('compare-remove-M-105-109')).toContainText('WA');
        await app.tap('more-columns');
        await expect(app.id('compare-points-IM-400')).toBeInViewport();
        await app.tap('more-columns');
        await expect(app.id('compare-remove-M-12')).toBeInViewport();
        await expect(app.id('compare-remove-M-12')).toContainText('USA');
    });

    test('gaps stay gaps, and say why', async ({ app }) => {
        await app.choose(...GIRL, 'distance-1650');
        await openAtPoints(app, '500', 'compare-age-10', 'compare-cell-FR-1650-F-10');
        await expect(app.toast).toContainText('1650 Free is not scored for F 10');
        await expect(app.id('compare-age-10')).toHaveAccessibleName('female age 10: no table');

        await app.tap('compare-event-IM-100', 'tab-compare', 'compare-pool-LCM');
        await expect(app.id(/^curve-time-/)).toHaveText(Array(29).fill('–'));
    });

    test('with nothing to compare typed there are no equivalents, and Compare says what to do', async ({ app }) => {
        for (const [text, words] of [
            ['', 'Type a time or points'],
            ['1:75', 'not valid'],
            ['5.00', 'over 9999 points'],
            ['59:59.99', 'under 1 point']
        ]) {
            await app.time.fill(text);
            await app.tap('tab-compare');
            await expect(app.id('compare-obstacle')).toContainText(words);
            await expect(app.id(/^compare-equal-/)).toHaveText(Array(17).fill('–'));
            await app.tap('tab-converter');
        }
    });

    test('on a small phone, labels are whole, four rows show, and chosen ages are there after a restart', async ({
        app,
        page
    }) => {
        await app.setWindow(WINDOWS['small phone']);
        await app.choose(...GIRL, 'age-13', 'distance-1650');
        await app.type('232565');
        await app.tap('key-compare', ...[11, 14, 15, 16, 17].map((age) => `compare-age-${age}`));
        await page.reload();
        for (const id of [
            'compare-equal-FR-1650',
            'compare-cell-FR-1650-F-11',
            'compare-cell-FR-1650-F-14',
            'curve-time-13'
        ]) {
            await expect(app.id(id)).toBeInViewport({ ratio: 1 });
        }
        await expect(app.id('more-columns')).toHaveText(/^5 more/);
        const [grid, strip] = await Promise.all(
            [app.id('compare-grid'), app.id('compare-age-13').locator('../../../..')].map((each) => each.boundingBox())
        );
        expect(grid.height).toBeGreaterThan(52 + 4 * 44);
        for (const label of await app.id(/^curve-time-/).all()) {
            const { x, width } = await label.boundingBox();
            const isCut = [strip.x, strip.x + strip.width].some((edge) => x < edge - 1 && x + width > edge + 1);
            expect(isCut, await label.innerText()).toBe(false);
        }
        await page.getByRole('button', { name: 'More ages' }).click();
        await expect(app.id('compare-age-18')).toBeInViewport({ ratio: 0.99 });
    });

    test('one legend explains the signs, and † stands on the age alone', async ({ app, page }) => {
        await openAsParent(app, 'compare-age-8', 'compare-age-open');
        await expect(page.getByText('†')).toHaveText(['8†', '9†', 'F 8†']);
        await expect(page.getByText('*')).toHaveCount(1);
        await expect(app.id('compare-notes')).toContainText('How this is scored');
        await app.tap('compare-notes');
        await expect(page.getByRole('dialog')).toContainText(/†.*100 IM.*dash.*last column.*USA tables.*raw records/s);
    });

    test('turning a tablet keeps the current row in view', async ({ app }) => {
        await app.setWindow(WINDOWS['upright tablet']);
        await app.choose('stroke-FL');
        await app.type('6000');
        await app.tap('key-compare');
        for (const window of ['tablet', 'upright tablet', 'phone on its side']) {
            await app.setWindow(WINDOWS[window]);
            await expect(app.id('compare-equal-FL-100')).toBeInViewport({ ratio: 1 });
        }
    });
});

test.describe('Saved swims', () => {
    test('after three meets, a coach’s five questions each take two taps at most @phone', async ({
        closedApp: app
    }) => {
        const sister = { ...DAUGHTER, ageKey: '13', stroke: 'IM', distance: 200 };
        const brother = { ...DAUGHTER, gender: 'M', ageKey: '10', distance: 50 };
        const rowOf = (text) => app.id('swim-row').filter({ hasText: text });
        await app.open(threeMeets());
        await app.type('5500');
        await app.tap('tab-compare');
        const place = await app.id('compare-view-saved').locator('..').boundingBox();
        await app.tap('compare-view-saved');
        expect(await app.id('compare-view-saved').locator('..').boundingBox()).toEqual(place);

        await expect(app.id('swim-header')).toContainText(
            'World Aquatics has no yards table, so all are scored under USA'
        );
        await expect(app.id('swim-row').first()).toContainText('Lane 1');
        await expect(rowOf('28.90').getByTestId('swim-progress')).toHaveText('0.48 faster');
        await expect(rowOf('28.90').getByTestId('swim-next-mark')).toHaveText(/^\d\.\d\d to A+\(13-14: [\d.]+\)$/);
        await expect(rowOf('2:38.00').getByTestId('swim-progress')).toHaveText('1.50 slower');

        await rowOf('34.02').click();
        await expect(app.id('swim-header')).toContainText('Against 34.02 · Brother');
        await expect(rowOf('2:38.00').getByTestId('swim-equal-time')).toHaveText(equalTime(sister, '2:38.00', brother));
        await expect(rowOf('2:38.00').getByTestId('swim-against')).toHaveText(/^\d\.\d\d better$/);
        await rowOf('34.02').click();
        await expect(app.id('swim-against')).toHaveCount(0);

        await app.tap('swim-swimmer', 'swim-swimmer-sister F');
        await expect(app.id('swim-row')).toContainText(['50 Free', '200 IM']);
        await expect(app.id('swim-count')).toHaveText('2 swims');
        await app.tap('swim-scope', 'swim-scope-all');
        await expect(app.id('swim-count')).toHaveText(/^6 swims/);
        await expect(app.id('swim-row').first()).toContainText('Meet 0');
        await app.tap('tab-converter');
        await expect(app.time).toHaveValue('55.00');
        await expect(app.id('source-WA')).toBeChecked();
    });

    test('after a second meet of twelve, the three biggest drops and the three nearest a cut take two taps each @phone', async ({
        closedApp: app
    }) => {
        const cut = standardsOf(DAUGHTER).times[2];
        const meet = (drop) =>
            Array.from({ length: 12 }, (_, lane) => yards(`Lane ${lane} F 12 FR 100`, cut + 10 + lane * (20 + drop)));
        await app.open(storedMeets(meet(0), meet(15)));
        await app.tap('source-USA', 'tab-compare', 'compare-view-saved');
        for (const [order, lanes] of [
            ['drop', [11, 10, 9]],
            ['mark', [0, 1, 2]]
        ]) {
            await app.tap('swim-order', `swim-order-${order}`);
            for (const [row, lane] of lanes.entries()) {
                await expect(app.id('swim-name').nth(row)).toHaveText(`Lane ${lane}`);
                await expect(app.id('swim-row').nth(row)).toBeInViewport({ ratio: 0.99 });
            }
        }
        const share = await app
            .id('swim-bar')
            .first()
            .evaluate((bar) => bar.offsetWidth / bar.parentElement.offsetWidth);
        expect(share).toBeCloseTo((await app.id('swim-points').first().innerText()) / 1000, 2);
    });

    test('the list keeps its place and its swimmer after a visit to another tab @phone', async ({ closedApp: app }) => {
        await app.open(storedWorksheets([400], squad));
        await app.tap('tab-compare', 'compare-view-saved', 'swim-swimmer', 'swim-swimmer-relay b F');
        await app.id('swim-list').evaluate((list) => (list.scrollTop = 900));
        await app.tap('tab-converter', 'tab-compare');
        await expect(app.id('swim-swimmer')).toContainText('Relay B');
        await expect.poll(() => app.id('swim-list').evaluate((list) => list.scrollTop)).toBe(900);
    });

    test('long names that begin alike show whole, beside a target and an estimate’s note @phone', async ({
        closedApp: app
    }) => {
        await app.open(
            storedMeets([
                yards('Squad A, second heat, lane 4 M 8 FR 50', 3650),
                yards('Squad A, second heat, lane 5 F 12 FR 50', 3000, { isTarget: true })
            ])
        );
        await app.tap('source-USA', 'tab-compare', 'compare-view-saved');
        await expect(app.id('swim-name')).toHaveCount(2);
        const isWhole = (names) => names.map((name) => name.scrollWidth <= name.clientWidth);
        expect(await app.id('swim-name').evaluateAll(isWhole)).toEqual([true, true]);
        await expect(app.id('target-badge')).toHaveCount(1);
        await expect(app.id('swim-notes')).toContainText('† Ages 8 and 9 are estimated');
    });

    test('a new worksheet offers the swims of the others', async ({ closedApp: app, page }) => {
        await app.open(storedWorksheets([0, 2]));
        await app.tap('tab-compare', 'compare-view-saved');
        await expect(page.getByText('“Meet 0” has no saved swims yet.')).toBeVisible();
        await app.tap('swims-show-all');
        await expect(app.id('swim-row')).toHaveCount(2);
    });

    test('says when nothing is saved, and when a worksheet cannot be read', async ({ app, page }) => {
        await app.tap('tab-compare', 'compare-view-saved');
        await expect(page.getByText('No swims saved yet')).toBeVisible();

        const stored = storedWorksheets([2, 2]);
        const newer = Object.keys(stored).at(-1);
        await app.open({ ...stored, [newer]: '{"format":99}' });
        await app.tap('tab-compare', 'compare-view-saved', 'swim-scope', 'swim-scope-all');
        await expect(app.id('swims-unread')).toContainText('1 worksheet could not be read');
        await expect(app.id('swim-row')).toHaveCount(2);
    });
});
