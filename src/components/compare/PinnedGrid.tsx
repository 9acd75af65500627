import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { GridMetrics } from './gridMetrics';
import { useGridStyles } from './gridStyles';
import { useGridScrolling } from './useGridScrolling';

export interface PinnedRow {
    key: string;
    isCurrent: boolean;
    pinned: ReactNode;
    cells: ReactNode;
}

export interface PinnedGridProps {
    label: string;
    header: Pick<PinnedRow, 'pinned' | 'cells'>;
    rows: PinnedRow[];
    columnCount: number;
    metrics: GridMetrics;
}

function scrollToLastColumn(scroller: ScrollView): void {
    scroller.scrollToEnd();
}

/** The first column stands outside the sideways scroller, and the header is kept in step with that. */
export function PinnedGrid(props: PinnedGridProps): ReactElement {
    const { label, header, rows, metrics } = props;
    const grid = useGridStyles();
    const vertical = useRef<ScrollView>(null);
    const horizontal = useRef<ScrollView>(null);
    const headerScroller = useRef<ScrollView>(null);
    const onLayout = useGridScrolling(vertical, horizontal, props, scrollToLastColumn);

    const part = (name: 'pinned' | 'cells'): ReactElement[] =>
        rows.map((row) => (
            <View key={row.key} style={[grid.row, row.isCurrent && grid.current]}>
                {row[name]}
            </View>
        ));

    return (
        <View aria-label={label} style={styles.grid} onLayout={onLayout}>
            <View style={grid.row}>
                {header.pinned}
                <ScrollView
                    ref={headerScroller}
                    horizontal
                    scrollEnabled={false}
                    showsHorizontalScrollIndicator={false}>
                    {header.cells}
                </ScrollView>
            </View>
            <ScrollView ref={vertical} contentContainerStyle={styles.body}>
                <View style={metrics.overflows && grid.edge}>{part('pinned')}</View>
                <ScrollView
                    ref={horizontal}
                    horizontal
                    bounces={false}
                    snapToInterval={metrics.columnWidth}
                    scrollEventThrottle={16}
                    onScroll={({ nativeEvent }) =>
                        headerScroller.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })
                    }
                    contentContainerStyle={styles.cells}>
                    {part('cells')}
                </ScrollView>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flex: 1 },
    body: { flexDirection: 'row' },
    cells: { flexGrow: 1, flexDirection: 'column' }
});
