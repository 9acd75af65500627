import { storedWorksheets } from '../storedWorksheets';
import { keyIdOf } from '../tour';
import { WINDOWS } from '../windows';

import { boxesIn, layOut } from './yoga';

let unmountLast = () => {};

/** Starts the app from its entry point in fresh modules, as a launch does. Needs Jest's fake timers. */
export async function launch({
    stored = {},
    window = WINDOWS.tablet,
    fontScale = 1,
    keyGapMs = 0,
    before = () => {}
} = {}) {
    unmountLast();
    jest.clearAllTimers();
    jest.resetModules();
    globalThis.device = { stored, insets: window.insets };
    // Sizes come from Yoga, as layout events. This is set before any component copies the methods.
    const { default: methods } = jest.requireActual('@react-native/jest-preset/jest/MockNativeMethods');
    Object.assign(methods, { getBoundingClientRect: () => undefined, setSelection: jest.fn() });
    const native = require('react-native');
    const library = require('@testing-library/react-native/pure');
    const { act, fireEvent, render } = library;
    const size = { width: window.width, height: window.height, scale: 2, fontScale };
    native.Dimensions.set({ window: size, screen: size });
    const registered = jest.spyOn(native.AppRegistry, 'registerComponent');
    before(native);

    require('../../index');
    const Root = registered.mock.calls.findLast(([name]) => name === 'main')[1]();
    const screen = render(require('react').createElement(Root));
    unmountLast = screen.unmount;

    const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
    const layOutNow = () => layOut(screen.toJSON(), size, native.StyleSheet.flatten);

    /** Sends layout events, as a device does, until the views stop changing. */
    let known = new Set();
    async function settle() {
        for (let pass = 0; pass < 10; pass++) {
            await wait(20);
            const root = await layOutNow();
            const events = boxesIn(root).flatMap(layoutEventsOf);
            const fresh = events.filter(({ key }) => !known.has(key));
            known = new Set(events.map(({ key }) => key));
            if (fresh.length === 0) return root;
            act(() => events.forEach(({ send }) => send()));
        }
        throw new Error('The layout does not settle');
    }

    const all = (id, options) => screen.queryAllByTestId(id, options);
    const id = (testID, index = -1) => screen.getAllByTestId(testID).at(index);

    /** With no spot, it is a screen reader's press, which is never half of a double tap. */
    function press(testID, index = -1, at = null) {
        const element = id(testID, index);
        fireEvent.press(element, { nativeEvent: { ...at, timestamp: Date.now() } });
    }

    async function tap(...ids) {
        for (const each of ids) {
            press(...[each].flat());
            await settle();
        }
    }

    /** Runs `choose` with the pickers in reach: a small window keeps them in a sheet. */
    async function withPickers(choose) {
        const isFolded = all('open-selectors').length > 0;
        if (isFolded) await tap('open-selectors');
        await choose();
        if (isFolded) await tap('sheet-done');
    }

    await settle();
    return {
        ...library,
        screen,
        native,
        methods,
        stored,
        id,
        all,
        wait,
        settle,
        press,
        tap,
        async type(keys) {
            for (const key of keys) {
                if (keyGapMs) await wait(keyGapMs);
                press(keyIdOf(key));
            }
            await settle();
        },
        value: (field) => id(`${field}-field`).props.value,
        text: (testID) => textOf(id(testID)),
        texts: (testID) => all(testID).map(textOf),
        withPickers,
        choose: (...ids) => withPickers(() => tap(...ids)),
        fill: (testID, text) => fireEvent.changeText(id(testID), text),
        explain: () => tap(all('explain').length ? 'explain' : 'time-caption'),
        relaunch: () => launch({ stored, window, fontScale })
    };
}

export async function openWorksheet(options) {
    const app = await launch({ stored: storedWorksheets([3]), ...options });
    await app.tap('tab-worksheet', 'worksheet-row');
    return app;
}

function textOf(element) {
    return typeof element === 'string' ? element : element.children.map(textOf).join('');
}

function layoutEventsOf({ props, children, left: x, top: y, width, height, ...box }) {
    const key = [box.x, box.y, width, height, children.length].join();
    const event = { persist() {}, nativeEvent: { layout: { x, y, width, height } } };
    const [content] = children;
    return [
        props.onLayout && { key, send: () => props.onLayout(event) },
        props.onContentSizeChange && {
            key: `${key} ${content.width} ${content.height}`,
            send: () => props.onContentSizeChange(content.width, content.height)
        }
    ].filter(Boolean);
}
