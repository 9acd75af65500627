// Stand-ins for what only a device has. `globalThis.device` holds what outlives a relaunch.

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

jest.mock('@react-native-async-storage/async-storage', () => {
    const storage = require('@react-native-async-storage/async-storage/jest/async-storage-mock');
    storage.__INTERNAL_MOCK_STORAGE__ = globalThis.device.stored;
    // As on a device, where only `getItem` turns an empty value into null.
    storage.multiGet = jest.fn(async (keys) => keys.map((key) => [key, globalThis.device.stored[key] ?? null]));
    storage.getItem = async (key) => globalThis.device.stored[key] || null;
    return storage;
});

jest.mock('expo-haptics', () => ({
    AndroidHaptics: { Keyboard_Tap: 'keyboard-tap' },
    performAndroidHapticsAsync: jest.fn(),
    selectionAsync: jest.fn()
}));

jest.mock('react-native-safe-area-context', () => {
    const { createElement } = require('react');
    const { View } = require('react-native');
    const { insets } = globalThis.device;
    const padding = {
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left
    };
    return {
        ...require('react-native-safe-area-context/jest/mock').default,
        useSafeAreaInsets: () => insets,
        SafeAreaProvider: ({ children, style }) =>
            createElement(View, { testID: 'safe-area-provider', style: [{ flex: 1 }, style] }, children),
        SafeAreaView: ({ style, ...props }) => createElement(View, { ...props, style: [style, padding] })
    };
});

// The library's own mock leaves out the handle and has no layout. This is a sheet at rest.
jest.mock('@gorhom/bottom-sheet', () => {
    const { createElement, useImperativeHandle } = require('react');
    const { ScrollView, View } = require('react-native');
    const snapToIndex = jest.fn();
    return {
        __esModule: true,
        snapToIndex,
        default: function Sheet({ ref, handleComponent, topInset, style, children }) {
            useImperativeHandle(ref, () => ({ snapToIndex }));
            return createElement(
                View,
                { style: { position: 'absolute', inset: 0, top: topInset, justifyContent: 'flex-end' } },
                createElement(
                    View,
                    { testID: 'sheet', style: [style, { flexShrink: 1 }] },
                    createElement(handleComponent),
                    children
                )
            );
        },
        BottomSheetScrollView: ScrollView
    };
});

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() }
}));
