const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The Chromium that tests and the benchmark drive: `CHROMIUM_PATH`, one on the PATH, or Playwright's own. */
function findBrowser() {
    const onPath = (process.env.PATH ?? '')
        .split(delimiter)
        .flatMap((folder) => NAMES.map((name) => join(folder, name)));
    const playwrights = require('@playwright/test').chromium.executablePath();
    return [process.env.CHROMIUM_PATH, ...onPath, playwrights].find((path) => path && existsSync(path));
}

module.exports = { findBrowser };
