import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { snapping } from '../../shared/snapping';

import { useGridStyles } from './gridStyles';
import type { PinnedGridProps } from './pinnedGridProps';

const HEADER_CLEARANCE = 64;

/** A browser has no native thread to keep a header in step, so it scrolls one real table and pins by itself. */
export function PinnedGrid({ ref, label, header, rows, metrics, ...on }: PinnedGridProps): ReactElement {
    const { onScrollX, onBodyHeight } = on;
    const grid = useGridStyles();
    const scroller = useRef<ScrollView>(null);
    // Its own `scrollTo` would move both ways at once.
    const element = (): HTMLElement => scroller.current?.getScrollableNode();
    useImperativeHandle(ref, () => ({
        scrollToX: (left) => void (element().scrollLeft = left),
        scrollToY: (top) => void (element().scrollTop = top)
    }));

    const first = [grid.pinned, metrics.overflows && grid.edge, styles.first];
    // Keeps a cell that the keyboard reaches out from under what is pinned.
    const clearance = {
        scrollPaddingTop: HEADER_CLEARANCE,
        scrollPaddingLeft: metrics.eventWidth + metrics.columnWidth
    };
    return (
        <ScrollView
            ref={scroller}
            onLayout={({ nativeEvent }) => onBodyHeight(nativeEvent.layout.height - HEADER_CLEARANCE)}
            onScroll={({ nativeEvent }) => onScrollX(nativeEvent.contentOffset.x)}
            scrollEventThrottle={16}
            testID="compare-grid"
            style={[styles.scroller, snapping.scroller, clearance as ViewStyle]}
            contentContainerStyle={styles.content}>
            <View role="table" aria-label={label}>
                <View role="row" style={[grid.row, styles.header]}>
                    <View style={first}>{header.pinned}</View>
                    {header.cells}
                </View>
                {rows.map(({ key, isCurrent, pinned, cells }) => (
                    <View key={key} role="row" style={[grid.row, isCurrent && grid.current]}>
                        <View style={[first, isCurrent && grid.current]}>{pinned}</View>
                        {cells}
                    </View>
                ))}
            </View>
        </ScrollView>
    );
}

// These values exist only in CSS, which React Native's types do not cover.
const styles = StyleSheet.create({
    scroller: { overflowX: 'auto', flexBasis: 0 },
    content: { width: 'max-content', minWidth: '100%' },
    header: { position: 'sticky', top: 0, zIndex: 2 },
    first: { position: 'sticky', left: 0, zIndex: 1 }
} as unknown as Record<'scroller' | 'content' | 'header' | 'first', ViewStyle>);
