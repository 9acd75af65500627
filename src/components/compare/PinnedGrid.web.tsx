import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { useGridStyles } from './gridStyles';
import type { PinnedGridProps } from './PinnedGrid';
import { useGridScrolling } from './useGridScrolling';

function scrollToLastColumn(scroller: ScrollView): void {
    const element: HTMLElement = scroller.getScrollableNode();
    element.scrollLeft = element.scrollWidth;
}

/** A browser scrolls one box both ways and pins by itself, which also leaves a real table for screen readers. */
export function PinnedGrid(props: PinnedGridProps): ReactElement {
    const { label, header, rows, metrics } = props;
    const grid = useGridStyles();
    const scroller = useRef<ScrollView>(null);
    const onLayout = useGridScrolling(scroller, scroller, props, scrollToLastColumn);

    const first = [grid.pinned, metrics.overflows && grid.edge, styles.first];
    // Keeps a cell that the keyboard reaches out from under what is pinned.
    const clearance = { scrollPaddingTop: metrics.headerHeight, scrollPaddingLeft: metrics.eventWidth } as ViewStyle;
    return (
        <ScrollView
            ref={scroller}
            onLayout={onLayout}
            testID="compare-grid"
            style={[styles.scroller, clearance]}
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
    scroller: { overflowX: 'auto', scrollSnapType: 'x mandatory', flexBasis: 0 },
    content: { width: 'max-content', minWidth: '100%' },
    header: { position: 'sticky', top: 0, zIndex: 2 },
    first: { position: 'sticky', left: 0, zIndex: 1 }
} as unknown as Record<'scroller' | 'content' | 'header' | 'first', ViewStyle>);
