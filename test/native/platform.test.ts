import { WINDOWS } from '../windows';

import { launch, openWorksheet } from './device';
import { boxesIn, boxOf } from './yoga';

// What differs between iOS and Android.
jest.useFakeTimers();

const IS_IOS = process.env.EXPO_OS === 'ios';
const onIos = IS_IOS ? test : test.skip;
const onAndroid = IS_IOS ? test.skip : test;

test('each key gives the platform’s own haptic', async () => {
    const app = await launch();
    await app.type('50');
    const { performAndroidHapticsAsync, selectionAsync } = require('expo-haptics');
    const calls = [selectionAsync.mock.calls, performAndroidHapticsAsync.mock.calls];
    expect(calls).toEqual(IS_IOS ? [[[], []], []] : [[], [['keyboard-tap'], ['keyboard-tap']]]);
});

onAndroid('the back button closes a dialog, then leads to the list, to the Converter, and out', async () => {
    const app = await openWorksheet();
    const pressBack = async () => {
        app.act(() => app.native.DeviceEventEmitter.emit('hardwareBackPress'));
        await app.settle();
    };
    const exit = jest.spyOn(app.native.BackHandler, 'exitApp');
    await app.tap('rename-worksheet');
    app.fireEvent(app.screen.UNSAFE_getByType(app.native.Modal), 'requestClose');
    expect(app.all('dialog-field')).toEqual([]);
    await pressBack();
    expect([app.all('entry-row').length, app.all('worksheet-row').length]).toEqual([0, 1]);
    await pressBack();
    expect([app.id('tab-converter').props.accessibilityState.selected, exit.mock.calls.length]).toEqual([true, 0]);
    await pressBack();
    expect(exit).toHaveBeenCalledTimes(1);
});

describe('a screen reader', () => {
    const SPEECH = '50.00 in 100 metres freestyle is 799 points. 0.02 faster is 800 points.';

    test('hears the result after a pause: told on iOS, and from a live region on Android', async () => {
        const app = await launch();
        await app.type('5000');
        const announced = app.native.AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls;
        expect([announced, app.text('spoken-result')]).toEqual([[], '']);
        await app.wait(1000);
        expect([announced, app.text('spoken-result')]).toEqual([IS_IOS ? [[SPEECH, { queue: true }]] : [], SPEECH]);
    });

    test('hears of a deletion, and of the new sum in its turn', async () => {
        const app = await openWorksheet();
        await app.tap('select-all', 'entry-edit');
        const announce = app.native.AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
        await app.tap('dialog-delete');
        const speeches = ['Deleted 100 Free · 50.00', '2 selected, 1598 points, 1:40.00 in all'];
        expect([app.text('spoken-deletion'), announce.mock.calls]).toEqual([
            speeches[0],
            IS_IOS ? speeches.map((text) => [text, { queue: true }]) : []
        ]);
    });

    test('has live regions that are not flattened away', async () => {
        const app = await openWorksheet();
        await app.tap('rename-worksheet');
        const regions = boxesIn(await app.settle()).filter(({ props }) => props['aria-live']);
        expect(regions.length).toBeGreaterThan(3);
        expect(regions.filter(({ props }) => props.collapsable !== false)).toEqual([]);
    });
});

test('a dialog’s field takes the focus only once the dialog shows, and on Android a moment later', async () => {
    const app = await openWorksheet();
    const { focus } = app.methods;
    focus.mockClear();
    await app.tap('rename-worksheet');
    expect([app.id('dialog-field').props.autoFocus, focus.mock.calls.length]).toEqual([false, 0]);
    app.fireEvent(app.screen.UNSAFE_getByType(app.native.Modal), 'show');
    await app.wait(50);
    expect(focus).toHaveBeenCalledTimes(IS_IOS ? 1 : 0);
    await app.wait(50);
    expect(focus).toHaveBeenCalledTimes(1);
});

onIos('only a swipe from the edge leaves a worksheet', async () => {
    const app = await openWorksheet();
    const screens = boxesIn(await app.settle()).filter(({ type }) => type === 'RNSScreen');
    expect(screens.at(-1).props).toMatchObject({ gestureEnabled: true, fullScreenSwipeEnabled: 'false' });
});

onIos('the first tab keeps clear of iPadOS 26’s window buttons in a narrow window', async () => {
    const app = await launch({
        window: { ...WINDOWS['split view'], width: 400 },
        before({ Platform, Dimensions }) {
            jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true);
            jest.spyOn(Platform, 'Version', 'get').mockReturnValue('26.1');
            Dimensions.set({ window: Dimensions.get('window'), screen: { ...Dimensions.get('window'), width: 1180 } });
        }
    });
    expect(boxOf(await app.settle(), 'tab-converter').x).toBeGreaterThanOrEqual(78);
});

onAndroid('the back button cancels a correction', async () => {
    const app = await openWorksheet();
    await app.tap('entry-edit', 'dialog-correct', 'key-6');
    app.act(() => app.native.DeviceEventEmitter.emit('hardwareBackPress'));
    await app.settle();
    expect(app.texts('entry-time')).toEqual(Array(3).fill('50.00'));
});

onAndroid('Compare fits no text at the normal size, and no figure at a larger one', async () => {
    async function fittedAt(fontScale) {
        const app = await launch({ fontScale });
        await app.type('5000');
        await app.tap('tab-compare');
        return boxesIn(await app.settle())
            .filter(({ props }) => props.adjustsFontSizeToFit)
            .map(({ props }) => props.testID);
    }
    expect(await fittedAt(1)).toEqual([]);
    expect((await fittedAt(1.3)).filter((id) => /^(compare-.*FR-100|curve-)/.test(id))).toEqual([
        'compare-event-FR-100'
    ]);
});

test('a worksheet takes its date from the platform’s own control', async () => {
    const app = await openWorksheet();
    const { DateTimePickerAndroid } = require('@react-native-community/datetimepicker');
    await app.tap('rename-worksheet', 'dialog-date');
    const { onValueChange } = IS_IOS ? app.id('dialog-date').props : DateTimePickerAndroid.open.mock.lastCall[0];
    // Any other display presents a popover, which can freeze iOS as the dialog closes.
    if (IS_IOS) expect(app.id('dialog-date').props.display).toBe('inline');
    app.act(() => onValueChange({}, new Date(2026, 5, 1, 23, 30)));
    await app.tap('dialog-confirm');
    expect(JSON.parse(app.stored.worksheets).worksheets[0].day).toBe('2026-06-01');
});
