import { MIN_TARGET } from '../../theme';

export interface GridMetrics {
    rowHeight: number;
    headerHeight: number;
    eventWidth: number;
    /** The width of every column that scrolls. */
    columnWidth: number;
    /** There are more columns than fit. */
    overflows: boolean;
    /** The columns leave part of each row empty. */
    hasSpareRoom: boolean;
    /** Figures are set a size smaller. */
    isCompact: boolean;
}

export function isCompactGrid(width: number): boolean {
    return width < 600;
}

/** Any wider, and a row is hard to follow. The room left over is where the next age goes. */
const WIDEST_COLUMN = 170;

/** A whole number of columns fills the width, since 21:01.87 half hidden by the pinned column reads as 1:01.87. */
export function measureGrid(width: number, ageColumns: number, fontScale: number): GridMetrics {
    const isCompact = isCompactGrid(width);
    const [event, narrowest] = isCompact ? [96, 80] : [124, 108];
    const room = width - event * fontScale;
    const columns = 2 + ageColumns;
    const shown = Math.max(1, Math.min(columns, Math.floor(room / (narrowest * fontScale))));
    const columnWidth = Math.floor(Math.min(room / shown, WIDEST_COLUMN * fontScale));
    return {
        rowHeight: MIN_TARGET + 1,
        headerHeight: Math.ceil(52 * fontScale),
        eventWidth: shown < columns ? width - shown * columnWidth : Math.floor(event * fontScale),
        columnWidth,
        overflows: shown < columns,
        hasSpareRoom: room / shown > WIDEST_COLUMN * fontScale,
        isCompact
    };
}
