import { createContext, use } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT, MAX_CONTROL_FONT_SCALE, space } from '../theme';

import type { Size } from './useSize';

/** Every size at which the room for a screen changes its layout. */
const BREAKPOINTS = {
    /** Under this width, a phone or a split view. */
    narrow: 660,
    /** Under this height, a phone on its side. */
    short: 480,
    /** Under this height, all the pickers and the keypad do not fit in one column. */
    low: 652,
    /** From this height, they fit in one column under the results. */
    tall: 960,
    /** From this width, they fit side by side next to the results. */
    wide: 1100,
    /** From this width, a window that is clearly wider than it is high has two columns. */
    twoColumns: 560
};

export interface Window {
    /** The room for a screen: inside the safe area and under the header. */
    width: number;
    height: number;
    isNarrow: boolean;
    isShort: boolean;
    isLow: boolean;
    isTall: boolean;
    isWide: boolean;
    isLandscape: boolean;
    /** Narrow or short: type and spacing are a size smaller. */
    isCompact: boolean;
    /** Narrow but not short, as an upright phone is: what would stand side by side is stacked. */
    isStacked: boolean;
    /** The margin around a screen. */
    gutter: number;
    /** The space inside a card, and between cards. */
    gap: number;
    fontScale: number;
    isLeftHanded: boolean;
    /** A row that ends on the side of the thumb. */
    towardThumb: { flexDirection: 'row' | 'row-reverse' };
}

export function describeWindow(frame: Size, insets: EdgeInsets, fontScale: number, isLeftHanded: boolean): Window {
    const width = frame.width - insets.left - insets.right;
    const height = frame.height - insets.top - insets.bottom - HEADER_HEIGHT;
    const isNarrow = width < BREAKPOINTS.narrow;
    const isShort = height < BREAKPOINTS.short;
    const isCompact = isNarrow || isShort;
    return {
        width,
        height,
        isNarrow,
        isShort,
        isLow: height < BREAKPOINTS.low,
        isTall: height >= BREAKPOINTS.tall,
        isWide: width >= BREAKPOINTS.wide,
        isLandscape: width >= BREAKPOINTS.twoColumns && width > height + 2 * HEADER_HEIGHT,
        isCompact,
        isStacked: isNarrow && !isShort,
        gutter: isCompact ? space.sm : space.lg,
        gap: isCompact ? space.sm : space.md,
        fontScale: Math.min(Math.max(fontScale, 1), MAX_CONTROL_FONT_SCALE),
        isLeftHanded,
        towardThumb: { flexDirection: isLeftHanded ? 'row-reverse' : 'row' }
    };
}

export const WindowContext = createContext<Window | null>(null);

export function useWindow(): Window {
    const window = use(WindowContext);
    if (!window) throw new Error('useWindow needs a WindowFrame');
    return window;
}
