import type { Window } from './useWindow';

export interface ConverterLayout {
    /** The panel stands beside the results, not below them. */
    isBeside: boolean;
    /** Where the selectors are: over the keypad, next to it, or in a sheet behind a summary row. */
    selectors: 'above' | 'aside' | 'folded';
    panelWidth: number;
    resultsWidth: number;
    keyHeight: number;
    stacksTiles: boolean;
    numeralSize: number;
    /** How many of the two cards of equivalents fit under the tiles. */
    cards: number;
}

// The least that each part needs, in points.
const SELECTORS_HEIGHT = 336;
const KEYPAD_HEIGHT = 200;
const SUMMARY_HEIGHT = 52;
const TILES_HEIGHT = 146;
const HEADING_HEIGHT = 44;
const CARD_HEIGHT = 104;
const PANEL_CHROME = 40;
const TILE_CHROME = 108;
const LEAST_WIDTH_FOR_TWO_TILES = 300;

/** `59:59.99` in a bold system typeface, in ems. */
const LONGEST_TIME_EMS = 4.8;
export const LINE_HEIGHT = 1.2;
export const TIME_TILE_SHARE = 0.57;

function placeSelectors({ width, height, isNarrow }: Window, isBeside: boolean): ConverterLayout['selectors'] {
    const stackHeight = SELECTORS_HEIGHT + KEYPAD_HEIGHT + PANEL_CHROME;
    if (isBeside) {
        if (height >= stackHeight + 24) return 'above';
        return width >= 1100 && height >= SELECTORS_HEIGHT + PANEL_CHROME ? 'aside' : 'folded';
    }
    if (!isNarrow) return 'aside';
    return height >= stackHeight + TILES_HEIGHT + HEADING_HEIGHT ? 'above' : 'folded';
}

export function layOutConverter(window: Window): ConverterLayout {
    const { width, height, gutter, fontScale } = window;
    const isBeside = width >= 560 && width > height + 120;
    const selectors = placeSelectors(window, isBeside);
    const innerWidth = width - 2 * gutter;

    const besideWidth = selectors === 'aside' ? 660 : Math.min(440, Math.max(320, Math.round(innerWidth * 0.45)));
    const panelWidth = isBeside ? besideWidth : innerWidth;
    const resultsWidth = isBeside ? innerWidth - panelWidth - gutter : innerWidth;

    const keyHeight = !isBeside && selectors === 'folded' && height >= 560 ? 54 : 44;
    const keypadHeight = KEYPAD_HEIGHT + 4 * (keyHeight - 44);
    const controlsHeight = {
        above: SELECTORS_HEIGHT + keypadHeight,
        aside: SELECTORS_HEIGHT + 40,
        folded: SUMMARY_HEIGHT + keypadHeight
    }[selectors];
    const resultsHeight = height - HEADING_HEIGHT - (isBeside ? gutter : controlsHeight + PANEL_CHROME);

    const stacksTiles = resultsWidth < LEAST_WIDTH_FOR_TWO_TILES;
    const timeWidth = resultsWidth * (stacksTiles ? 1 : TIME_TILE_SHARE) - 28;
    const valueHeight = resultsHeight / (stacksTiles ? 2 : 1) - TILE_CHROME;
    const numeralSize = Math.floor(Math.max(24, Math.min(timeWidth / LONGEST_TIME_EMS, valueHeight / LINE_HEIGHT)));

    const spareHeight = resultsHeight - Math.max(TILES_HEIGHT, TILE_CHROME + numeralSize * LINE_HEIGHT);
    const cards = stacksTiles ? 0 : Math.max(0, Math.min(2, Math.floor(spareHeight / (CARD_HEIGHT * fontScale))));
    return { isBeside, selectors, panelWidth, resultsWidth, keyHeight, stacksTiles, numeralSize, cards };
}
