import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Animated, type NativeScrollEvent, ScrollView, StyleSheet, useAnimatedValue, View } from 'react-native';

import { useGridStyles } from './gridStyles';
import type { PinnedGridProps } from './pinnedGridProps';

/** The pinned columns stand outside the sideways scroller, and the header follows that on the native thread. */
export function PinnedGrid({ ref, label, header, rows, metrics, ...on }: PinnedGridProps): ReactElement {
    const { onScrollX, onBodyHeight } = on;
    const grid = useGridStyles();
    const vertical = useRef<ScrollView>(null);
    const horizontal = useRef<ScrollView>(null);
    // Android scrolls before it mounts a new column, so the scroll is repeated once the content has grown.
    const wantedX = useRef(0);
    const scrollAcross = (): void => horizontal.current?.scrollTo({ x: wantedX.current, animated: false });
    useImperativeHandle(ref, () => ({
        scrollToX(x) {
            wantedX.current = x;
            scrollAcross();
        },
        scrollToY: (y) => vertical.current?.scrollTo({ y, animated: false })
    }));

    const offset = useAnimatedValue(0);
    const shift = { transform: [{ translateX: Animated.multiply(offset, -1) }] };
    const follow = Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: offset } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) => onScrollX(nativeEvent.contentOffset.x)
    });

    const part = (name: 'pinned' | 'cells'): ReactElement[] =>
        rows.map((row) => (
            <View key={row.key} style={[grid.row, row.isCurrent && grid.current]}>
                {row[name]}
            </View>
        ));

    return (
        <View aria-label={label} testID="compare-grid" style={styles.grid}>
            <View style={grid.row}>
                {header.pinned}
                <View testID="grid-header-window" style={styles.headerWindow}>
                    <Animated.View testID="grid-header" style={[styles.header, shift]}>
                        {header.cells}
                    </Animated.View>
                </View>
            </View>
            <ScrollView
                ref={vertical}
                onLayout={({ nativeEvent }) => onBodyHeight(nativeEvent.layout.height)}
                testID="grid-rows"
                contentContainerStyle={styles.body}>
                <View testID="grid-pinned" style={metrics.overflows && grid.edge}>
                    {part('pinned')}
                </View>
                <Animated.ScrollView
                    ref={horizontal}
                    horizontal
                    bounces={false}
                    snapToInterval={metrics.columnWidth}
                    onScroll={follow}
                    onContentSizeChange={scrollAcross}
                    testID="grid-columns"
                    contentContainerStyle={styles.cells}>
                    {part('cells')}
                </Animated.ScrollView>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flex: 1 },
    headerWindow: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
    header: { flexDirection: 'row' },
    body: { flexDirection: 'row' },
    cells: { flexDirection: 'column' }
});
