import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT, MAX_CONTROL_FONT_SCALE, space } from '../theme';

const NARROW_WIDTH = 660;
const SHORT_HEIGHT = 480;

export interface Window {
    /** The room for a screen: inside the safe area and under the header. */
    width: number;
    height: number;
    isNarrow: boolean;
    isShort: boolean;
    /** Narrow or short. */
    isCompact: boolean;
    /** The margin around a screen. */
    gutter: number;
    fontScale: number;
}

export function useWindow(): Window {
    const window = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const width = window.width - insets.left - insets.right;
    const height = window.height - insets.top - insets.bottom - HEADER_HEIGHT;
    const isNarrow = width < NARROW_WIDTH;
    const isShort = height < SHORT_HEIGHT;
    const isCompact = isNarrow || isShort;
    return {
        width,
        height,
        isNarrow,
        isShort,
        isCompact,
        gutter: isCompact ? space.sm : space.lg,
        fontScale: Math.min(Math.max(window.fontScale, 1), MAX_CONTROL_FONT_SCALE)
    };
}
