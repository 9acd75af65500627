import { defineConfig } from '@playwright/test';

import { findBrowser } from './scripts/findBrowser.cjs';
import { WINDOWS } from './test/windows';

const PORT = 4174;

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    workers: '100%',
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    outputDir: 'test-results/browser',
    timeout: 90_000,
    expect: { timeout: 10_000 },
    use: {
        hasTouch: true,
        // Filling the offline cache takes longer than most tests. `offline.spec.ts` allows it.
        serviceWorkers: 'block',
        viewport: { width: 1180, height: 820 },
        baseURL: `http://127.0.0.1:${PORT}`,
        launchOptions: { executablePath: findBrowser() }
    },
    webServer: { command: `sirv dist --quiet --host 127.0.0.1 --port ${PORT}`, url: `http://127.0.0.1:${PORT}` },
    // A test tagged `@phone` depends on the layout, and so runs on the smallest phone too.
    projects: [{ name: 'tablet' }, { name: 'small phone', grep: /@phone/, use: { device: WINDOWS['small phone'] } }]
});
