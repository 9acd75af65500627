import { launch as launchDevice } from './device';

// The specification's eleven checks, on the components that a device runs, at one key every two seconds. The browser
// tests type them at full speed.
jest.useFakeTimers();

const launch = () => launchDevice({ keyGapMs: 2000 });

const OPEN_SHEET = ['tab-worksheet', 'worksheet-row'];
const stateOf = (app, id) => app.id(id).props.accessibilityState;

async function save(app, ...times) {
    for (const time of times) {
        await app.type(time);
        await app.tap('save');
    }
}

test('1: points appear at once, with no button', async () => {
    const app = await launch();
    await app.tap('source-WA', 'category-Open', 'gender-M', 'pool-LCM', 'stroke-FR', 'distance-100');
    await app.type('50.00');
    expect(app.value('points')).toBe('799');
});

test('2: 600 points gives a time that gives 600 back', async () => {
    const app = await launch();
    await app.tap('points-tile');
    await app.type('600');
    expect(app.value('time')).toBe('55.01');
    await app.tap('time-field');
    await app.type('5501');
    expect([app.value('points'), stateOf(app, 'time-lock').checked]).toEqual(['600', true]);
});

test('3: a locked time stays as the stroke changes', async () => {
    const app = await launch();
    await app.type('5000');
    await app.tap('stroke-BK');
    expect([app.value('time'), app.value('points')]).toEqual(['50.00', '1099']);
});

test('4: at 600 points, every LCM event has a time and shows 600', async () => {
    const app = await launch();
    await app.tap('key-swap');
    await app.type('600');
    await app.tap('tab-compare');
    expect(app.texts(/^compare-event-/)).toHaveLength(17);
    expect(app.texts(/^compare-time-/)).toEqual(Array(17).fill(expect.stringMatching(/^[\d:]+\.\d\d$/)));
    expect(app.texts(/^compare-points-/)).toEqual(Array(17).fill('600'));
});

test('5: ages 13, 18 and Open each show a time for the same points', async () => {
    const app = await launch();
    await app.tap('category-Youth', 'gender-F', 'pool-SCY');
    await app.type('10500');
    await app.tap('key-compare', 'compare-age-18', 'compare-age-open', 'compare-age-13');
    expect(app.texts(/^compare-cell-FR-100-/)).toEqual(['1:02.99', '59.44', '59.44']);
    await app.tap('curve-same-time');
    expect(app.text('curve-stop-13')).toBe('436BB');
});

test('6: Youth switches World Aquatics to USA Swimming, with a notice', async () => {
    const app = await launch();
    await app.tap('category-Youth');
    expect(stateOf(app, 'source-USA').checked).toBe(true);
    expect(app.text('toast')).toMatch('Switched to USA Swimming');
});

test('7: yards enables its own distances', async () => {
    const app = await launch();
    await app.tap('pool-SCY');
    const disabled = [400, 500, 800, 1000, 1500, 1650].filter(
        (distance) => stateOf(app, `distance-${distance}`).disabled
    );
    expect(disabled).toEqual([400, 800, 1500]);
});

test('8: two of three swims are summed', async () => {
    const app = await launch();
    await save(app, '5000', '5800', '5099');
    await app.tap(...OPEN_SHEET, ['entry-checkbox', 0], ['entry-checkbox', 2]);
    expect(['selected-count', 'selected-total', 'selected-time', 'worksheet-total'].map(app.text)).toEqual([
        '2 selected',
        String(799 + 753),
        'Total time 1:40.99',
        `3 swims · ${799 + 512 + 753} points in all`
    ]);
});

test('9: entries, ticks and the Converter come back after a force-quit', async () => {
    const first = await launch();
    await save(first, '5000', '5800');
    await first.tap('stroke-BK', 'points-lock', ...OPEN_SHEET, ['entry-checkbox', 0]);

    const app = await first.relaunch();
    expect([app.texts('entry-time'), app.text('selected-total')]).toEqual([['58.00', '50.00'], '512']);
    await app.tap('tab-converter');
    expect([app.text('race-heading'), app.value('time')]).toEqual(['100 Back · LCM · M Open', '58.00']);
    expect(stateOf(app, 'points-lock').checked).toBe(true);
});

test('10: 1:75.00 is invalid, and the output is blank', async () => {
    const app = await launch();
    await app.type('1:75.00');
    expect(app.id('time-field').props['aria-invalid']).toBe(true);
    expect([app.text('time-message'), app.value('points')]).toEqual(['Seconds must be below 60', '']);
});

test('11: a swiped entry and a deleted worksheet stay gone', async () => {
    const first = await launch();
    await save(first, '5000', '5800');
    await first.tap(...OPEN_SHEET);
    expect(first.all('entry-delete')).toEqual([]);
    first.fireEvent(first.id('entry-row', 0), 'swipeableOpenStartDrag');
    await first.tap('entry-delete');

    const second = await first.relaunch();
    expect(second.texts('entry-time')).toEqual(['50.00']);
    await second.tap('delete-worksheet', 'dialog-confirm');

    const app = await second.relaunch();
    expect(app.screen.getAllByText('No swims saved yet — tap Save on the Converter.')).toHaveLength(1);
    expect(Object.keys(app.stored).sort()).toEqual(['selection', 'stamp', 'worksheets']);
});
