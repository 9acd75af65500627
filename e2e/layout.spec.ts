import { expect, test } from './app';
import { tour } from './tour';

const WINDOWS = {
    'tablet, landscape': [1180, 820],
    'tablet, portrait': [820, 1180],
    'tablet at 200% zoom': [590, 410],
    'split view': [507, 820],
    laptop: [1366, 600],
    phone: [390, 844],
    'phone, landscape': [844, 390],
    'small phone': [360, 640]
};

/** Runs in the page. */
function findFaults() {
    const shown = [...document.querySelectorAll('#root *, [role=dialog] *')].filter((node) => node.checkVisibility());
    const nameOf = (node) => node.dataset.testid ?? node.value ?? node.textContent;
    const isSmall = (node) => Math.min(node.offsetWidth, node.offsetHeight) < 44;
    const isCut = (node) =>
        node.matches('[dir]') &&
        !node.matches('[data-testid=dialog-field], [data-testid=spoken-result] *') &&
        node.scrollWidth > node.clientWidth + 1;
    return [
        ...shown
            .filter((node) => node.matches('button, input') && isSmall(node))
            .map((node) => `small: ${nameOf(node)}`),
        ...shown.filter(isCut).map((node) => `cut: ${nameOf(node)}`)
    ];
}

for (const [name, [width, height]] of Object.entries(WINDOWS)) {
    test(`${name}: no text is cut, every target is 44 points, and the keypad needs no scrolling`, async ({
        app,
        page
    }) => {
        await page.setViewportSize({ width, height });
        await tour(app, async (screen) => {
            expect.soft(await page.evaluate(findFaults), screen).toEqual([]);
            if (!(await app.time.isVisible())) return;
            for (const id of ['time-field', 'points-field', 'time-lock', 'key-1', 'save']) {
                await expect.soft(app.id(id), `${screen}: ${id}`).toBeInViewport({ ratio: 0.99, timeout: 1000 });
            }
        });
    });
}
