import { Platform, StyleSheet, type ViewStyle } from 'react-native';

const inBrowser = (style: object): ViewStyle => (Platform.OS === 'web' ? style : {});

/** A browser comes to rest on the items that say so. A device has `snapToInterval` instead. */
export const snapping = StyleSheet.create({
    scroller: inBrowser({ scrollSnapType: 'x mandatory' }),
    item: inBrowser({ scrollSnapAlign: 'start' })
});
