import { storedMeets, yards } from '../test/meets';
import { storedWorksheets } from '../test/storedWorksheets';

import { expect, test } from './app';
import { DAUGHTER, pointsFor } from './figures';

const OPEN_SHEET = ['tab-worksheet', 'worksheet-row'];

test('a known swimmer’s swim costs its digits and three taps, and her next event none for her name @phone', async ({
    closedApp: app
}) => {
    await app.open(
        storedWorksheets([0, 40], (index) => yards(`Lane ${index} ${index % 2 ? 'M 10' : 'F 13'} FR 50`, 3000))
    );
    await app.tap('source-USA', 'swimmer-key');
    await expect(app.id('dialog-suggestion')).toHaveCount(40);
    await expect(app.id('dialog-field')).not.toBeFocused();
    await app.fill('dialog-field', 'e 39');
    await expect(app.id('dialog-suggestion')).toHaveText(['Lane 39M 10']);
    await app.tap('dialog-suggestion');
    await expect(app.id('save')).toHaveText('SaveLane 39');
    await app.save('11500');
    await app.choose('stroke-BK');
    await app.save('12500');
    await app.tap(...OPEN_SHEET);
    await expect(app.id('entry-row')).toContainText([/Lane 39.*100 Back.*M 10/, /Lane 39.*100 Free.*M 10/]);
});

test('a new name is asked about, Cancel stores nothing, and "No one" asks nothing', async ({ app }) => {
    await expect(app.id('saving-to')).toContainText('My swims');
    await app.tap('swimmer-key');
    await expect(app.id('dialog-field')).toBeFocused();
    await app.fill('dialog-field', 'B.C.');
    await app.tap('dialog-confirm');
    await app.type('5500');
    await app.tap('save');
    await expect(app.id('dialog-question')).toHaveText(/^B.C. is a new name.* M Open\?$/);
    await app.tap('dialog-cancel', 'swimmer-key', 'no-swimmer', 'save', ...OPEN_SHEET);
    await expect(app.id('entry-time')).toHaveText(['55.00']);
    await expect(app.id('entry-name')).toHaveCount(0);
});

test('a typo is corrected from its row or from the Converter, and Undo brings it back @phone', async ({ app }) => {
    await app.save('5000', '2650', '5100');
    await app.tap(...OPEN_SHEET);
    await expect(app.id('off-scale-badge')).toHaveCount(1);
    await expect(app.id('worksheet-total')).toHaveText(/^2 swims .* 1 off the scale$/);
    await app.tap(['entry-edit', 1], 'dialog-correct');
    await expect(app.id('correcting')).toContainText('26.50 · 100 Free');
    for (const id of [
        'swimmer-key',
        'key-compare',
        'key-swap',
        'points-field',
        'points-lock',
        'time-lock',
        'equivalent-SCM'
    ])
        await expect(app.id(id)).toBeDisabled();
    await expect(app.id('save')).toHaveText('Replace');
    await app.type('56');
    await app.id('points-tile').tap({ position: { x: 60, y: 12 } });
    await app.type('50');
    await app.doubleTap(app.id('save'));
    await expect(app.id('entry-time')).toHaveText(['51.00', '56.50', '50.00']);
    await app.tap('undo');
    await expect(app.id('entry-time')).toHaveText(['51.00', '26.50', '50.00']);

    await app.tap('tab-converter', 'save', 'dialog-correct', 'key-5', 'cancel-correction');
    await expect(app.time).toHaveValue('51.00');
    await app.tap('save', 'dialog-correct', 'key-delete', 'key-9', 'save');
    await expect(app.time).toHaveValue('51.09');
    await app.tap('undo');
    await expect(app.time).toHaveValue('51.00');
});

test('a swim under the wrong name moves to the right one at her age, and a deletion can be undone @phone', async ({
    closedApp: app
}) => {
    await app.open(storedMeets([yards('A.B. F 12 FR 50', 3000), yards('C.D. F 15 FR 50', 2900)]));
    await app.choose('source-USA', 'pool-SCY');
    await app.tap('swimmer-key', ['dialog-suggestion', 1]);
    await app.save('10777');
    await app.tap('save', ['dialog-suggestion', 0]);
    await expect(app.id(/^dialog-(her-age|confirm)$/)).toHaveText(['Save at F 12', 'Save at F 15']);
    await app.tap('dialog-cancel');
    await app.fill('dialog-field', 'A.B.');
    await app.tap('dialog-correct', 'dialog-her-age');
    await expect(app.id('correcting')).toContainText('A.B.1:07.77 · 100 Free · SCY · F 12');
    await app.tap('cancel-correction');
    await expect(app.points).toHaveValue(pointsFor(DAUGHTER, '1:07.77'));
    await app.tap('save', 'dialog-delete');
    await expect(app.toast).toContainText('Deleted 100 Free · 1:07.77 · A.B.');
    await app.tap('undo');
    await expect(app.id('save')).toHaveText('Edit');
});

test('ticked swims are named at once, and those with a name keep it', async ({ closedApp: app }) => {
    await app.open(storedWorksheets([3], (index) => ({ name: index ? '' : 'A.B.' })));
    await app.tap(...OPEN_SHEET, 'select-all', 'name-ticked');
    await app.fill('dialog-field', 'C.D.');
    await app.tap('dialog-confirm');
    await expect(app.id('entry-name')).toHaveText(['C.D.', 'C.D.', 'A.B.']);
});

test('an empty worksheet’s button saves to it, and a target is called one throughout', async ({
    closedApp: app,
    page
}) => {
    await app.open(storedWorksheets([1, 0]));
    await app.tap('tab-worksheet', ['worksheet-row', 0], 'open-converter', 'key-swap');
    expect(await app.save('600')).toContain('Saved to Meet 1 as a target');
    await app.tap('tab-worksheet', 'entry-checkbox');
    await expect(app.id('selected-total').locator('..')).toContainText('1 target');
    await app.tap('delete-worksheet');
    await expect(page.getByRole('dialog')).toContainText('and its 1 target will');
});

test('one flick reaches the oldest of 30 worksheets, a new one comes into view, and namesakes are told apart', async ({
    closedApp: app,
    page
}) => {
    await app.open(storedWorksheets(Array(30).fill(0)));
    await app.tap('tab-worksheet');
    for (const hour of [10, 11]) {
        await page.clock.setFixedTime(new Date(2027, 1, 1, hour));
        await app.id('worksheet-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
        await expect(app.id('worksheet-row').filter({ hasText: 'Meet 0' })).toBeInViewport();
        await app.tap('new-worksheet');
        await app.fill('dialog-field', 'Dual');
        await app.tap('dialog-confirm');
        await expect(app.id('worksheet-row').first()).toBeInViewport();
    }
    await expect(app.id('worksheet-row').filter({ hasText: 'Dual' })).toContainText(['11:00', '10:00']);
});

for (const timezoneId of ['Pacific/Auckland', 'Pacific/Honolulu']) {
    test.describe(timezoneId, () => {
        test.use({ timezoneId });

        test('a worksheet dated 1 June shows 1 June, until its date is removed', async ({ app, page }) => {
            await app.tap('tab-worksheet', 'new-worksheet');
            await app.fill('dialog-field', 'Dual');
            await app.id('dialog-date').pressSequentially('06');
            await app.tap('dialog-confirm');
            await expect(page.getByRole('dialog')).toContainText('Finish the date');
            await app.fill('dialog-date', '2026-06-01');
            await app.tap('dialog-confirm', 'tab-converter');
            expect(await app.save('5000')).toMatch(/Jun\s1,\s2026/);
            await app.restart();
            await app.tap('tab-worksheet');
            await expect(app.id('worksheet-row')).toContainText('Jun 1, 2026');
            await app.tap('worksheet-row');
            await expect(app.id('entry-row')).toContainText('Jun 1, 2026');
            await app.tap('rename-worksheet', 'remove-date', 'dialog-confirm');
            await expect(app.id('entry-row')).not.toContainText('Jun 1, 2026');
        });
    });
}
