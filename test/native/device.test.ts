import { storedWorksheets } from '../storedWorksheets';
import { WINDOWS } from '../windows';

import { launch, openWorksheet } from './device';
import { findFaults } from './layoutFaults';
import { boxOf } from './yoga';

// What only a device runs, and the browser tests never load.
jest.useFakeTimers();

describe('Tap', () => {
    test('gives each control its role, name and state', async () => {
        const { screen } = await launch();
        expect(screen.getByRole('tab', { selected: true }).props.testID).toBe('tab-converter');
        expect(screen.getByRole('radio', { name: 'male', checked: true }).props.testID).toBe('gender-M');
        expect(screen.getByRole('switch', { checked: true }).props.testID).toBe('time-lock');
        expect(screen.getByRole('button', { name: 'Save', disabled: true }).props.testID).toBe('save');
    });

    test('does nothing while disabled', async () => {
        const app = await launch();
        await app.tap('distance-500', 'key-swap', 'key-point');
        expect([app.text('race-heading'), app.value('points')]).toEqual(['100 Free · LCM · M Open', '']);
        expect(app.id('distance-500').props.onStartShouldSetResponder()).toBe(false);
    });

    test('deletes one digit on a press, and all on a long one', async () => {
        const app = await launch();
        await app.type('5000');
        await app.tap('key-delete');
        expect(app.value('time')).toBe('5.00');
        await app.userEvent
            .setup({ advanceTimers: jest.advanceTimersByTime })
            .longPress(app.id('key-delete'), { duration: 700 });
        expect(app.value('time')).toBe('');
    });

    test('acts once on a double tap, but takes a quick tap elsewhere, a later one, and every typed key', async () => {
        const app = await launch();
        const [here, near, far] = [0, 20, 100].map((offset) => ({ pageX: 500 + offset, pageY: 500 }));
        for (const key of '5000') app.press(`key-${key}`, -1, here);
        app.press('key-compare', -1, here);
        await app.settle();
        expect(app.all('tap-shield', { includeHiddenElements: true })).toHaveLength(1);
        app.press('compare-age-25-29', -1, near);
        app.press('compare-age-30-34', -1, far);
        await app.wait(350);
        app.press('compare-age-35-39', -1, here);
        await app.wait(350);
        expect(app.texts(/^compare-remove-/)).toEqual(['M 30-34WA', 'M 35-39WA']);
        expect([app.text('compare-equal-FR-100'), app.all('tap-shield', { includeHiddenElements: true })]).toEqual([
            '50.00',
            []
        ]);
    });
});

describe('the fields', () => {
    const select = (app, start, end = start) =>
        app.fireEvent(app.id('time-field'), 'selectionChange', { nativeEvent: { selection: { start, end } } });

    /** A hardware keyboard, on a field that keeps its caret's distance from the end unless it is told otherwise. */
    function keyboardAt(app, start) {
        const { setSelection } = app.methods;
        let caret = start;
        select(app, caret);
        return (key) => {
            const before = app.value('time');
            const fromEnd = before.length - caret;
            setSelection.mockClear();
            app.fireEvent.changeText(app.id('time-field'), before.slice(0, caret) + key + before.slice(caret));
            const { calls, contexts } = setSelection.mock;
            const [set] = calls.findLast((_, index) => contexts[index].props.testID === 'time-field') ?? [];
            caret = set ?? Math.max(0, app.value('time').length - fromEnd);
            select(app, caret);
        };
    }

    test('a tap inside 1:02.34, then 5000 on a hardware keyboard, gives 50.00', async () => {
        const app = await launch();
        await app.type('1:02.34');
        await app.tap('time-field');
        [...'5000'].forEach(keyboardAt(app, 2));
        expect([app.value('time'), app.value('points')]).toEqual(['50.00', '799']);
    });

    test('an edit in the middle keeps its caret, and a paste over everything replaces it', async () => {
        const app = await launch();
        await app.type('1:2.3');
        [...'0'].forEach(keyboardAt(app, 2));
        expect(app.value('time')).toBe('1:02.3');
        select(app, 0, 6);
        app.fireEvent.changeText(app.id('time-field'), '50.99');
        expect(app.value('points')).toBe('753');
    });

    test('bring up no system keyboard, and no iPad shortcut bar', async () => {
        const app = await launch();
        expect(app.id('time-field').props).toMatchObject({
            showSoftInputOnFocus: false,
            disableKeyboardShortcuts: true,
            spellCheck: false
        });
    });

    test('a key redraws the figures and nothing else, whether or not Compare has been opened', async () => {
        const app = await launch();
        const drawn = jest.spyOn(require('../../src/components/shared/AppText'), 'AppText');
        async function drawnByAKey() {
            await app.tap('pool-SCM', 'pool-LCM');
            await app.type('62.3');
            drawn.mockClear();
            app.press('key-9');
            return drawn.mock.calls.map(([{ children }]) => children);
        }
        await drawnByAKey();
        const before = await drawnByAKey();
        await app.tap('tab-compare', 'tab-converter');
        expect(await drawnByAKey()).toEqual(before);
        expect(before).toContain('411 points at other ages');
        expect(before.filter((shown) => !/^(\d+:)?\d\d\.\d\d$|^411 points|faster is/.test(shown))).toEqual([]);
    });
});

describe('the grid', () => {
    async function withManyColumns() {
        const app = await launch({ window: WINDOWS.phone });
        await app.type('5000');
        await app.tap('key-compare', ...['25-29', '30-34', '35-39'].map((age) => `compare-age-${age}`));
        return app;
    }

    test('pins the events and the swimmer’s own column outside what scrolls sideways', async () => {
        const app = await withManyColumns();
        const idsIn = (id) =>
            app
                .within(app.id(id))
                .queryAllByTestId(/^compare-\w+-FR-100/)
                .map(({ props }) => props.testID);
        expect(idsIn('grid-pinned')).toEqual(['compare-event-FR-100', 'compare-equal-FR-100']);
        expect(idsIn('grid-columns')).toContain('compare-cell-FR-100-M-30-34');
    });

    test('has each header over its column, and moves it on the native thread', async () => {
        let event;
        const app = await launch({
            window: WINDOWS.phone,
            before: ({ Animated }) => (event = jest.spyOn(Animated, 'event'))
        });
        await app.tap('tab-compare', 'compare-age-25-29');
        const root = await app.settle();
        const rightOf = (id) => boxOf(root, id).x + boxOf(root, id).width;
        expect(rightOf('compare-remove-M-25-29') - rightOf('compare-cell-FR-100-M-25-29')).toBe(12);

        const [[{ nativeEvent }], { useNativeDriver }] = event.mock.lastCall;
        app.act(() => nativeEvent.contentOffset.x.setValue(90));
        const header = app.screen.UNSAFE_getAllByProps({ testID: 'grid-header' })[0];
        expect([useNativeDriver, header.props.style[1].transform[0].translateX.__getValue()]).toEqual([true, -90]);
    });

    test('scrolls to a new last column again once the content has grown', async () => {
        const app = await withManyColumns();
        const { scrollTo } = app.native.ScrollView.prototype;
        const [wanted] = scrollTo.mock.calls.findLast(([{ x }]) => x > 0);
        scrollTo.mockClear();
        app.fireEvent(app.id('grid-columns'), 'contentSizeChange', 900, 700);
        expect(scrollTo.mock.calls).toEqual([[wanted]]);
    });

    test('scrolls its pinned and its other rows as one, under a header that stays', async () => {
        const app = await launch();
        await app.tap('category-Youth', 'gender-F', 'pool-SCY');
        await app.type('10500');
        await app.tap('key-compare', 'compare-age-13');
        const scrolled = app.within(app.id('grid-rows')).queryAllByTestId(/^grid-(pinned|columns|header)$/);
        expect(scrolled.map(({ props }) => props.testID)).toEqual(['grid-pinned', 'grid-columns']);
    });

    test('counts the columns out of view as it scrolls', async () => {
        const app = await withManyColumns();
        const scrollTo = (x) => app.fireEvent.scroll(app.id('grid-columns'), { nativeEvent: { contentOffset: { x } } });
        scrollTo(0);
        expect(app.id('more-columns').props.accessibilityLabel).toBe('3 more columns to the right');
        scrollTo(1000);
        expect(app.id('more-columns').props.accessibilityLabel).toBe('3 more columns to the left');
    });
});

test('going to the background writes the selection without waiting for its frame', async () => {
    const app = await launch();
    app.press('key-5');
    const [, onChange] = app.native.AppState.addEventListener.mock.calls.find(([type]) => type === 'change');
    await app.act(async () => void onChange('background'));
    await app.wait(0);
    expect(JSON.parse(app.stored.selection).text).toBe('5');
});

test('Settings has its own safe area, and the platform’s own switch with its name', async () => {
    const app = await launch();
    await app.tap('open-settings');
    const settings = app.screen.UNSAFE_getByType(require('../../src/screens/SettingsScreen').SettingsScreen);
    expect(app.within(settings).getAllByTestId('safe-area-provider')).toHaveLength(1);
    expect(app.id('crash-reports').props.accessibilityLabel).toBe('Keep crash reports');
    app.fireEvent(app.screen.UNSAFE_getByType(app.native.Switch), 'valueChange', false);
    await app.settle();
    expect(JSON.parse(app.stored.settings).crashReports).toBe(false);
});

test('a row shows what another window has changed', async () => {
    const app = await openWorksheet();
    const key = Object.keys(app.stored).find((each) => each.startsWith('worksheets/'));
    app.stored[key] = app.stored[key].replaceAll('"points":799', '"points":800');
    await app.tap('entry-checkbox');
    expect(app.texts('entry-points')).toEqual(Array(3).fill('800 points'));
});

describe('13 swims on an upright Android tablet', () => {
    const options = { window: { width: 800, height: 1280, insets: WINDOWS.tablet.insets } };

    test('are 13 rows, newest first', async () => {
        const app = await openWorksheet({
            ...options,
            stored: storedWorksheets([13], (index) => ({ name: `${index}` }))
        });
        expect([app.texts('entry-name').join(' '), findFaults(await app.settle())]).toEqual([
            '12 11 10 9 8 7 6 5 4 3 2 1 0',
            []
        ]);
    });

    test('would fail the layout test if the list opened part of the way down', async () => {
        function before(native) {
            const { FlatList } = native;
            const opensLower = (props) => require('react').createElement(FlatList, { ...props, initialScrollIndex: 3 });
            jest.spyOn(native, 'FlatList', 'get').mockReturnValue(opensLower);
        }
        const app = await openWorksheet({ ...options, stored: storedWorksheets([13]), before });
        expect(findFaults(await app.settle())).toEqual(['a row in sight is undrawn: entry-list']);
    });
});

test('a sheet is told to rise once it is laid out', async () => {
    const app = await launch();
    await app.explain();
    await app.wait(250);
    expect(require('@gorhom/bottom-sheet').snapToIndex).toHaveBeenCalledWith(0);
});

test('the layout follows the measured window, even where the system’s size is stale', async () => {
    const app = await launch({
        window: WINDOWS['split view'],
        before: ({ Dimensions }) => Dimensions.set({ window: { ...Dimensions.get('window'), width: 1180 } })
    });
    expect(app.all('open-selectors')).toHaveLength(1);
});

test('an emptied value is set aside and repaired, though a device’s getItem gives null for it', async () => {
    const app = await launch({ stored: { settings: '' } });
    expect([app.text('toast'), JSON.parse(app.stored.settings).format]).toEqual([
        expect.stringContaining('damaged'),
        1
    ]);
});

test('nothing is drawn until the last state is restored', async () => {
    const app = await launch({
        before() {
            const { multiGet } = require('@react-native-async-storage/async-storage');
            multiGet.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 500, [])));
        }
    });
    expect(app.all('key-1')).toEqual([]);
    await app.wait(500);
    await app.settle();
    expect(app.all('key-1')).toHaveLength(1);
});

test('a screen that crashes is logged, and the way back keeps the worksheets', async () => {
    const app = await launch({ stored: storedWorksheets([3]) });
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(require('../../src/components/compare/events/gridMetrics'), 'measureGrid').mockImplementation(() => {
        throw new Error('broken grid');
    });
    await app.tap('tab-compare');
    quiet.mockRestore();
    app.fireEvent.press(app.screen.getByText('Back to the Converter'), { nativeEvent: {} });
    await app.tap('tab-worksheet');
    expect(app.text('worksheet-row')).toMatch('3 swims');
    await app.tap('open-settings');
    expect(app.text('crash-report')).toMatch('broken grid');
});
