/** The items that are in view: from `first` up to, but not including, `end`. */
export interface Span {
    first: number;
    end: number;
}

/** As many as fit from `first`, held inside the row. */
export function spanFrom(first: number, shown: number, count: number): Span {
    const start = Math.max(0, Math.min(first, count - shown));
    return { first: start, end: Math.min(count, start + shown) };
}

/** The first item to show so that the current one and the next are in view, and a landmark too where that fits. */
export function openingOf(current: number, shown: number, landmark = current): number {
    // What follows the current item is more often wanted than what comes before it.
    const around = current - Math.floor((shown - 1) / 3);
    const [latest, earliest] = [Math.min(current, landmark), Math.max(current + 1, landmark) + 1 - shown];
    return earliest <= latest ? Math.max(earliest, Math.min(around, latest)) : around;
}
