import { Platform, StyleSheet, type ViewStyle } from 'react-native';

const inBrowser = (style: object): ViewStyle => (Platform.OS === 'web' ? style : {});

/** A browser comes to rest on the items that say so. A device has `snapToInterval` instead. */
export const snapping = StyleSheet.create({
    scroller: inBrowser({ scrollSnapType: 'x mandatory' }),
    item: inBrowser({ scrollSnapAlign: 'start' })
});

/** The items that are wholly in view: from `first` up to, but not including, `end`. */
export interface Span {
    first: number;
    end: number;
}

/** As many as fit from `first`, held inside the row. */
export function spanFrom(first: number, shown: number, count: number): Span {
    const start = Math.max(0, Math.min(first, count - shown));
    return { first: start, end: Math.min(count, start + shown) };
}
