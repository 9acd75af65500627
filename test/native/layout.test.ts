import { squad, storedWorksheets } from '../storedWorksheets';
import { tour } from '../tour';
import { WINDOWS } from '../windows';

import { launch, openWorksheet } from './device';
import { draw } from './draw';
import { findFaults } from './layoutFaults';
import { boxesIn, boxOf } from './yoga';

// No figure is asserted here, and the real tables have the longest ones.
jest.unmock('../../src/scoring/tables.json');
jest.useFakeTimers();

const PLATFORM = process.env.EXPO_OS;
// Yoga is the same on both platforms, so they share the work. The largest text that iOS allows is larger than Android's.
const everyWindow = (fontScale) => Object.keys(WINDOWS).map((name) => [name, fontScale]);
const TOURS = { android: everyWindow(1), ios: [...everyWindow(3.571), ['tablet', 1], ['phone', 1]] };

test.each(TOURS[PLATFORM])(
    '%s, text at %s: nothing overflows, is squeezed, small or undrawn',
    async (name, fontScale) => {
        const window = WINDOWS[name];
        const faults = new Map();
        await tour(
            (stored) => launch({ stored, window, fontScale }),
            async (screen, app) => {
                const root = await app.settle();
                draw(root, `${PLATFORM} ${name} ${screen}`);
                const save = boxesIn(root).find(({ props }) => props.testID === 'save');
                const isKeypadCut = fontScale === 1 && save.y + save.height > window.height - window.insets.bottom;
                for (const fault of [...findFaults(root), ...(isKeypadCut ? ['the keypad needs scrolling'] : [])]) {
                    if (!faults.has(fault)) faults.set(fault, `${screen}: ${fault}`);
                }
            }
        );
        expect([...faults.values()]).toEqual([]);
    }
);

test.each([
    ['tablet', 420],
    ['small phone', 290],
    ['small phone on its side', 220]
])('%s, under a keyboard of %i: each dialog’s field and buttons stay in view', async (name, height) => {
    const window = WINDOWS[name];
    const app = await openWorksheet({ window, stored: storedWorksheets([14], squad) });
    const keyboardTop = window.height - height;

    for (const [opener, field] of [
        [['rename-worksheet'], 'dialog-field'],
        [['entry-edit'], 'dialog-field'],
        [['entry-edit'], 'dialog-note'],
        [['tab-converter', 'swimmer-key'], 'dialog-field']
    ]) {
        await app.tap(...opener);
        app.fireEvent(app.id(field), 'focus');
        const event = PLATFORM === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
        app.act(() => app.native.DeviceEventEmitter.emit(event, { endCoordinates: { screenY: keyboardTop, height } }));
        const root = await app.settle();
        draw(root, `${PLATFORM} ${name} ${opener} keyboard`);

        const [scroller, input] = [boxOf(root, 'dialog-scroller'), boxOf(root, field)];
        const [{ y: wanted }] = app.native.ScrollView.prototype.scrollTo.mock.lastCall;
        const top = input.y - Math.min(wanted, scroller.children[0].height - scroller.height);
        const footOf = ({ y, height }) => y + height;
        expect([field, top >= scroller.y, top + input.height <= footOf(scroller), findFaults(root)]).toEqual([
            field,
            true,
            true,
            []
        ]);
        for (const id of ['dialog-scroller', 'dialog-cancel', 'dialog-confirm']) {
            expect(boxOf(root, id).y).toBeGreaterThanOrEqual(window.insets.top);
            expect(footOf(boxOf(root, id))).toBeLessThanOrEqual(keyboardTop);
        }
        await app.tap('dialog-cancel');
    }
});
