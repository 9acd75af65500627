import { AxeBuilder } from '@axe-core/playwright';

import { datedMeet } from '../test/meets';
import { GIRL, mayBeCut, tour } from '../test/tour';
import { WINDOWS } from '../test/windows';

import { expect, test } from './app';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const softly = expect.configure({ soft: true });

// Yoga tours every window of `WINDOWS`. These are the narrowest of each layout. Axe runs where there is a colour scheme.
const TOURS = {
    tablet: { ...WINDOWS.tablet, colorScheme: 'light' },
    'small phone': { ...WINDOWS['small phone'], colorScheme: 'dark' },
    'upright tablet': WINDOWS['upright tablet'],
    'small phone on its side': WINDOWS['small phone on its side'],
    'tablet at 200% zoom': { width: 590, height: 410, insets: {} },
    laptop: { width: 1366, height: 600, insets: {} }
};

/** Runs in the page. */
function measureFaults() {
    const shown = [...document.querySelectorAll('#root *, [role=dialog] *')].filter((node) => node.checkVisibility());
    const nameOf = (node) => node.dataset.testid ?? (node.value || node.textContent);
    // The switch is the platform's own.
    const isSmall = (node) =>
        node.matches('button, input:not([role=switch])') && Math.min(node.offsetWidth, node.offsetHeight) < 44;
    const isCut = (node) =>
        node.matches('[dir]') &&
        !node.matches('[data-testid=dialog-field], [data-testid^=spoken-] *') &&
        node.scrollWidth > node.clientWidth + 1;
    return {
        small: shown.filter(isSmall).map(nameOf),
        cut: shown.filter(isCut).map((node) => [node.value ?? node.textContent, node.dataset.testid]),
        isTooWide: document.body.scrollWidth > innerWidth
    };
}

for (const [name, { colorScheme, ...window }] of Object.entries(TOURS)) {
    test(`${name}: no text is cut, every target is 44 points, and the keypad needs no scrolling`, async ({
        closedApp: app,
        page
    }) => {
        test.slow();
        await app.setWindow(window);
        await page.emulateMedia({ colorScheme });
        await tour(app.open, async (screen) => {
            async function findFaults() {
                const faults = await page.evaluate(measureFaults);
                return { ...faults, cut: faults.cut.filter((each) => !mayBeCut(...each)) };
            }
            // What follows a measured size does so a frame later.
            await softly.poll(findFaults, screen).toEqual({ small: [], cut: [], isTooWide: false });
            if (await app.time.isVisible()) {
                for (const id of ['time-field', 'points-field', 'key-1', 'save']) {
                    await softly(app.id(id), `${screen}: ${id}`).toBeInViewport({ ratio: 0.99 });
                }
            }
            if (!colorScheme) return;
            // A sheet is judged at rest.
            if (await app.id('sheet-done').count()) await app.id('sheet-done').click({ trial: true });
            const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
            const { violations } = await axe.withTags(WCAG_22_AA).analyze();
            softly(
                violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
                screen
            ).toEqual([]);
        });
    });
}

test('every upright phone shows the other pools', async ({ app }) => {
    await app.choose(...GIRL);
    await app.type('10500');
    for (const [width, height, top, bottom] of [
        [375, 812, 50, 34],
        [360, 800, 24, 48],
        [375, 667, 20, 0],
        [360, 640, 24, 24]
    ]) {
        await app.setWindow({ width, height, insets: { top, bottom } });
        for (const id of ['equivalent-LCM', 'save']) await expect(app.id(id)).toBeInViewport({ ratio: 0.99 });
    }
});

test('the pickers’ sheet stays on screen as a phone turns, and the next key types', async ({ app }) => {
    await app.setWindow(WINDOWS.phone);
    await app.tap('open-selectors');
    for (const window of ['phone', 'phone on its side', 'phone']) {
        await app.setWindow(WINDOWS[window]);
        await app.id('sheet-done').click({ trial: true });
        await expect(app.id('source-USA')).toBeInViewport({ ratio: 0.99 });
    }
    await app.tap('sheet-done');
    await app.type('5000');
    await expect(app.time).toHaveValue('50.00');
});

test('a Save’s date shows beforehand, and a toast covers no tab, heading or button @phone', async ({
    closedApp: app,
    page,
    device
}) => {
    async function expectNothingCovered() {
        await expect(app.toast).toBeInViewport({ ratio: 0.99 });
        const covered = () =>
            app.toast.evaluate((toast) => {
                const { left, right, top, bottom } = toast.getBoundingClientRect();
                return [...document.querySelectorAll('button, [role=heading], [data-testid=compare-grid]')]
                    .filter((node) => node.checkVisibility() && !toast.contains(node) && !node.closest('[role=table]'))
                    .filter((node) => {
                        const box = node.getBoundingClientRect();
                        return box.left < right && box.right > left && box.top < bottom && box.bottom > top;
                    })
                    .map((node) => node.dataset.testid ?? node.textContent);
            });
        await expect.poll(covered).toEqual([]);
    }
    await page.clock.install();
    await app.open(datedMeet('Winter Invitational, Senior Girls Finals', '2026-12-06'));
    await expect(app.id('converter').getByText('Dec 6, 2026')).toBeInViewport({ ratio: 0.99 });
    await app.type('5500');
    await app.choose('category-Youth');
    await expectNothingCovered();
    await app.choose(...GIRL);
    await app.save('3000');
    await expectNothingCovered();
    await app.tap('save', 'dialog-correct', 'key-delete', 'key-9', 'save');
    for (const window of [WINDOWS['small phone on its side'], WINDOWS['phone on its side'], device]) {
        await app.setWindow(window);
        await expectNothingCovered();
    }
    await page.clock.runFor(60_000);
    await expect(app.id('undo')).toBeVisible();
    await app.tap('key-compare', 'compare-age-12');
    await expectNothingCovered();
});

test('a row of ages shows that there are more, and goes to them', async ({ app, page }) => {
    await app.setWindow(WINDOWS['upright tablet']);
    await app.tap('category-Masters');
    await expect(app.id('age-70-74')).not.toBeInViewport();
    await page.getByRole('button', { name: 'More ages' }).click();
    await expect(app.id('age-65-69')).toBeInViewport({ ratio: 0.9 });
});
