import { type RefObject, useLayoutEffect, useRef, useState } from 'react';

import { useWindow } from '../../../hooks/useWindow';
import type { GridColumn } from '../../../store/compare/columns';
import { type Span, spanFrom } from '../../shared/span';

import { type GridMetrics, ROW_HEIGHT, rowsAround } from './gridMetrics';
import type { GridScroller, PinnedGridProps } from './pinnedGridProps';

export interface GridScrolling extends Pick<PinnedGridProps, 'onScrollX' | 'onBodyHeight'> {
    scroller: RefObject<GridScroller | null>;
    /** The columns in view. */
    span: Span;
    showFrom: (column: number) => void;
}

/** Follows what is in view, brings a new column there, and keeps the current row there as a tablet turns. */
export function useGridScrolling(
    columns: GridColumn[],
    currentRow: number,
    { columnWidth, shown }: GridMetrics
): GridScrolling {
    const scroller = useRef<GridScroller>(null);
    const [scrolledTo, setScrolledTo] = useState(0);
    const span = spanFrom(scrolledTo, shown, columns.length);
    const showFrom = (column: number): void =>
        scroller.current?.scrollToX(spanFrom(column, shown, columns.length).first * columnWidth);

    const known = useRef({ columns, columnWidth });
    useLayoutEffect(() => {
        const before = known.current;
        if (before.columns === columns && before.columnWidth === columnWidth) return;
        known.current = { columns, columnWidth };
        const added = columns.findIndex(({ key }) => !before.columns.some((column) => column.key === key));
        if (added >= span.end) showFrom(added + 1 - shown);
        // Even where nothing need move, since a browser follows the column that it last came to rest on.
        else showFrom(added < 0 ? span.first : Math.min(added, span.first));
    });

    const windowHeight = useWindow().height;
    const lastHeights = useRef({ windowHeight: 0, measured: 0 });
    function onBodyHeight(measured: number): void {
        if (measured <= 0) return;
        const before = lastHeights.current;
        lastHeights.current = { windowHeight, measured };
        // Not as a toast takes its row, which would undo the user's scrolling.
        if (before.windowHeight === windowHeight && Math.abs(measured - before.measured) < 2 * ROW_HEIGHT) return;
        scroller.current?.scrollToY(rowsAround(currentRow, measured, Infinity).first * ROW_HEIGHT);
    }

    return { scroller, span, showFrom, onScrollX: (x) => setScrolledTo(Math.round(x / columnWidth)), onBodyHeight };
}
