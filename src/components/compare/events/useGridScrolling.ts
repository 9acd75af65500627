import { type RefObject, useLayoutEffect, useRef, useState } from 'react';

import type { GridColumn } from '../../../store/compare/grid';
import { type Span, spanFrom } from '../../shared/snapping';

import { type GridMetrics, ROW_HEIGHT, rowsAround } from './gridMetrics';
import type { GridScroller, PinnedGridProps } from './pinnedGridProps';

export interface GridScrolling extends Pick<PinnedGridProps, 'onScrollX' | 'onBodyHeight'> {
    scroller: RefObject<GridScroller | null>;
    /** The columns in view. */
    span: Span;
    showFrom: (column: number) => void;
}

/** Follows which columns are in view, brings a new one into view, and keeps the current row there as a tablet turns. */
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

    // Not at a slight change of height, or a footnote that wraps would undo the user's scrolling.
    const revealedAt = useRef(-Infinity);
    function onBodyHeight(height: number): void {
        if (height <= 0 || Math.abs(height - revealedAt.current) < ROW_HEIGHT / 2) return;
        revealedAt.current = height;
        scroller.current?.scrollToY(rowsAround(currentRow, height, Infinity).first * ROW_HEIGHT);
    }

    const onScrollX = (x: number): void => setScrolledTo(Math.round(x / columnWidth));
    return { scroller, span, showFrom, onScrollX, onBodyHeight };
}
