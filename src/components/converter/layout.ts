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
    return pickers === 'aside' ? 660 : Math.min(440, Math.floor(width / 2), Math.max(320, Math.round(width * 0.42)));
}

/** The measured size from which the results show each part, at normal text size. */
const ROOM_FOR = { tiles: 266, fullCard: 330, captions: 380, ladder: 500, twoCards: 660, largeType: 480 };

/** A `tight` tile has no room for its caption to be a button, and a `brief` one is the name and the number alone. */
export type TileForm = 'large' | 'small' | 'tight' | 'brief';

/** What a card of equal times holds. `slim` is the other pools, in one row with their title. */
export type CardKind = 'pools' | 'ages' | 'both' | 'slim';

export interface ResultsLayout {
    form: TileForm;
    hasLadder: boolean;
    cards: CardKind[];
}

/** The numerals do not grow with large text, so only about half of the height does. */
const growthAt = (fontScale: number): number => (1 + fontScale) / 2;

/** With any less, the screen scrolls instead. */
export const leastResultsHeight = (fontScale: number): number => ROOM_FOR.tiles * growthAt(fontScale);

export function layOutResults({ width, height }: Size, fontScale: number, isUnderSheet: boolean): ResultsLayout {
    const room = height / growthAt(fontScale);
    if (room < ROOM_FOR.captions) {
        // The pickers' sheet would cover the points, so the tiles move up side by side.
        if (isUnderSheet) return { form: 'brief', hasLadder: false, cards: [] };
        return { form: 'tight', hasLadder: false, cards: [room < ROOM_FOR.fullCard ? 'slim' : 'both'] };
    }
    const hasLadder = room >= ROOM_FOR.ladder;
    return {
        form: hasLadder && width >= ROOM_FOR.largeType ? 'large' : 'small',
        hasLadder,
        cards: room >= ROOM_FOR.twoCards ? ['pools', 'ages'] : ['both']
    };
}
