import type { Window } from '../../../hooks/useWindow';
import { categoryOf } from '../../../scoring';
import { type GridColumn, holdsEqualTimes } from '../../../store/compare/columns';
import { MIN_TARGET, space } from '../../../theme';
import { type Span, spanFrom } from '../../shared/span';

export const ROW_HEIGHT = MIN_TARGET + 1;

/** At the normal text size. */
export const narrowestColumn = (isCompact: boolean): number => (isCompact ? 80 : 128);

export interface GridMetrics {
    eventWidth: number;
    /** The width of every column of figures. */
    columnWidth: number;
    /** How many of the columns that scroll are in view at once. */
    shown: number;
    overflows: boolean;
    isCompact: boolean;
}

/**
 * The columns share the width. A whole number of them fills it, since 21:01.87 half hidden by the pinned ones reads
 * as 1:01.87. `count` leaves out the swimmer's own column, which is pinned with the events.
 */
export function measureGrid(width: number, count: number, { isCompact, fontScale }: Window): GridMetrics {
    const [event, narrowest] = [isCompact ? 92 : 124, narrowestColumn(isCompact)];
    const room = width - event * Math.min(fontScale, 1.2);
    const shown = Math.max(1, Math.min(count, Math.floor(room / (narrowest * fontScale)) - 1));
    const columnWidth = Math.floor(room / (shown + 1));
    return { eventWidth: width - (shown + 1) * columnWidth, columnWidth, shown, overflows: shown < count, isCompact };
}

/** The rows that show in a height: the first ones, or those around the current one where it is further down. */
export function rowsAround(currentRow: number, height: number, count: number): Span {
    const shown = Math.floor(height / ROW_HEIGHT);
    return spanFrom(currentRow < shown ? 0 : currentRow - Math.floor((shown - 1) / 2), shown, count);
}

/** The room after a column's figures. On a tablet a child's letters stand there, so that the times stay in line. */
export function marginOf(column: GridColumn, { isCompact, fontScale }: Window): number {
    const hasLetters = !isCompact && holdsEqualTimes(column) && categoryOf(column.race.ageKey) === 'Youth';
    return space.md + (hasLetters ? Math.ceil(34 * fontScale) : 0);
}
