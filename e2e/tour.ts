import { storedWorksheets } from '../test/storedWorksheets';

import { expect, GIRL } from './app';

/** Visits every screen, sheet and dialog, with their hardest contents, and calls `inspect` on each. */
export async function tour(app, inspect) {
    await inspect('empty Converter');
    await app.tap('tab-compare');
    await inspect('empty Compare');
    await app.tap('tab-worksheet');
    await inspect('no worksheets');

    await app.open(storedWorksheets([3, 0], { tableVersion: 'wa-lcm-2024', note: 'W'.repeat(80) }));
    await app.tap('tab-converter');
    await app.type('1:75');
    await inspect('invalid time');
    await app.choose('pool-SCY');
    await app.type('5000');
    await inspect('no table');
    await app.choose(...GIRL);
    await app.save('10500');
    await inspect('saved, with its toast');
    await app.tap('time-caption');
    await expect(app.id('sheet-done')).toBeInViewport();
    await inspect('explanation');
    await app.tap('sheet-done');

    await app.withSelectors(async () => {
        await app.tap('category-Masters', 'age-90-94', 'pool-SCM', 'distance-1500');
        await inspect('selectors');
    });
    await app.type('595999');
    await inspect('59:59.99');
    await app.tap('key-compare', 'compare-age-11', 'compare-age-open', 'compare-age-100-104');
    await inspect('Compare');

    await app.tap('tab-worksheet');
    await inspect('worksheets');
    await app.id('worksheet-row').last().click();
    await app.tap('select-all');
    await inspect('worksheet');
    await app.id('entry-edit').first().click();
    await inspect('note dialog');
    await app.tap('dialog-cancel', 'rename-worksheet');
    await app.id('dialog-field').fill(' ');
    await app.tap('dialog-confirm');
    await inspect('refused name');
    await app.tap('dialog-cancel', 'delete-worksheet');
    await inspect('delete dialog');
    await app.tap('dialog-cancel', 'open-settings');
    await inspect('Settings');
}
