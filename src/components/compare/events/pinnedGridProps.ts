import type { ReactNode, RefObject } from 'react';

import type { GridMetrics } from './gridMetrics';

export interface PinnedRow {
    key: string;
    isCurrent: boolean;
    pinned: ReactNode;
    cells: ReactNode;
}

export interface GridScroller {
    scrollToX: (x: number) => void;
    scrollToY: (y: number) => void;
}

/** What the grid asks of its layout, on a device or in a browser. */
export interface PinnedGridProps {
    ref: RefObject<GridScroller | null>;
    label: string;
    header: Pick<PinnedRow, 'pinned' | 'cells'>;
    rows: PinnedRow[];
    metrics: GridMetrics;
    onScrollX: (x: number) => void;
    /** The rows' own room, without the header. */
    onBodyHeight: (height: number) => void;
}
