import { tour } from '../test/tour';
import { WINDOWS } from '../test/windows';

import { expect, test } from './app';

const BROWSER_WINDOWS = {
    ...WINDOWS,
    'tablet at 200% zoom': { width: 590, height: 410, insets: {} },
    laptop: { width: 1366, height: 600, insets: {} }
};

/** Runs in the page. */
function findFaults() {
    const shown = [...document.querySelectorAll('#root *, [role=dialog] *')].filter((node) => node.checkVisibility());
    const nameOf = (node) => node.dataset.testid ?? (node.value || node.textContent);
    // The switch is the platform's own.
    const isSmall = (node) =>
        node.matches('button, input:not([role=switch])') && Math.min(node.offsetWidth, node.offsetHeight) < 44;
    const isCut = (node) =>
        node.matches('[dir]') &&
        !node.matches('[data-testid=dialog-field], [data-testid=spoken-result] *') &&
        // Only the user's own words end in an ellipsis.
        (node.matches('input') || getComputedStyle(node).overflowX !== 'hidden') &&
        node.scrollWidth > node.clientWidth + 1;
    return [
        ...shown.filter(isSmall).map((node) => `small: ${nameOf(node)}`),
        ...shown.filter(isCut).map((node) => `cut: ${nameOf(node)}`),
        ...(document.body.scrollWidth > innerWidth ? ['the page is wider than the window'] : [])
    ];
}

for (const [name, window] of Object.entries(BROWSER_WINDOWS)) {
    test(`${name}: no text is cut, every target is 44 points, and the keypad needs no scrolling`, async ({
        app,
        page
    }) => {
        await app.setWindow(window);
        await tour(app.open, async (screen) => {
            expect.soft(await page.evaluate(findFaults), screen).toEqual([]);
            if (!(await app.time.isVisible())) return;
            for (const id of ['time-field', 'points-field', 'key-1', 'save']) {
                await expect.soft(app.id(id), `${screen}: ${id}`).toBeInViewport({ ratio: 0.99, timeout: 1000 });
            }
        });
    });
}

for (const width of [768, 820]) {
    test(`at ${width} wide, a row of ages shows that there are more, and goes to them`, async ({ app, page }) => {
        await app.setWindow({ width, height: 1180, insets: {} });
        await app.tap('category-Masters');
        await expect(app.id('age-70-74')).not.toBeInViewport();
        await page.getByRole('button', { name: 'More ages' }).click();
        await expect(app.id('age-65-69')).toBeInViewport({ ratio: 0.9 });
    });
}
