import { defineConfig } from '@playwright/test';

import { findBrowser } from './scripts/findBrowser.cjs';

const PORT = 4174;

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 10_000 },
    use: { baseURL: `http://127.0.0.1:${PORT}`, launchOptions: { executablePath: findBrowser() } },
    webServer: { command: `sirv dist --quiet --host 127.0.0.1 --port ${PORT}`, url: `http://127.0.0.1:${PORT}` },
    projects: [
        { name: 'tablet', use: { viewport: { width: 1180, height: 820 }, hasTouch: true } },
        {
            name: 'phone',
            testMatch: 'converter.spec.ts',
            use: { viewport: { width: 390, height: 844 }, hasTouch: true }
        },
        {
            name: 'small phone',
            testMatch: 'converter.spec.ts',
            use: { viewport: { width: 360, height: 640 }, hasTouch: true }
        }
    ]
});
