import { type RefObject, useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import type { PinnedGridProps } from './PinnedGrid';

/**
 * Opens the grid with the current event in view, and brings each new column into view. Returns the layout handler
 * for the vertical scroller.
 */
export function useGridScrolling(
    vertical: RefObject<ScrollView | null>,
    horizontal: RefObject<ScrollView | null>,
    { rows, columnCount, metrics }: PinnedGridProps,
    scrollToLastColumn: (scroller: ScrollView) => void
): (event: LayoutChangeEvent) => void {
    const shownColumns = useRef(columnCount);
    useEffect(() => {
        if (columnCount > shownColumns.current && horizontal.current) scrollToLastColumn(horizontal.current);
        shownColumns.current = columnCount;
    }, [columnCount, horizontal, scrollToLastColumn]);

    const hasOpened = useRef(false);
    return ({ nativeEvent: { layout } }) => {
        if (hasOpened.current || layout.height === 0) return;
        hasOpened.current = true;
        const index = rows.findIndex(({ isCurrent }) => isCurrent);
        const isHidden = (index + 1) * metrics.rowHeight + metrics.headerHeight > layout.height;
        if (isHidden) vertical.current?.scrollTo({ y: (index - 1) * metrics.rowHeight, animated: false });
    };
}
