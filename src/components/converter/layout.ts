import type { Size } from '../../hooks/useSize';
import type { Window } from '../../hooks/useWindow';

/** Where the pickers are: over the keypad, next to it, or in a sheet behind one row. */
export type PickersPlace = 'above' | 'aside' | 'folded';

export function placePickers({ isLandscape, isNarrow, isShort, isLow, isTall, isWide }: Window): PickersPlace {
    if (!isLandscape) return isNarrow ? (isTall ? 'above' : 'folded') : 'aside';
    if (!isLow) return 'above';
    return isWide && !isShort ? 'aside' : 'folded';
}

/** The panel's width where it stands beside the results. */
export function panelWidthOf({ width }: Window, pickers: PickersPlace): number {
    return pickers === 'aside' ? 660 : Math.min(440, Math.max(320, Math.round(width * 0.42)));
}

/** The measured size from which the results show each part, at normal text size. */
const ROOM_FOR = { tiles: 250, oneCard: 360, ladder: 500, twoCards: 660, largeType: 480 };

export interface ResultsLayout {
    cards: 0 | 1 | 2;
    hasLadder: boolean;
    hasLargeType: boolean;
}

/** The numerals do not grow with large text, so only about half of the height does. */
const growthAt = (fontScale: number): number => (1 + fontScale) / 2;

/** With any less, the screen scrolls instead. */
export const leastResultsHeight = (fontScale: number): number => ROOM_FOR.tiles * growthAt(fontScale);

export function layOutResults({ width, height }: Size, fontScale: number): ResultsLayout {
    const room = height / growthAt(fontScale);
    return {
        cards: room >= ROOM_FOR.twoCards ? 2 : room >= ROOM_FOR.oneCard ? 1 : 0,
        hasLadder: room >= ROOM_FOR.ladder,
        hasLargeType: width >= ROOM_FOR.largeType && room >= ROOM_FOR.ladder
    };
}
