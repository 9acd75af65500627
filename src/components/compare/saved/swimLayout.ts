import { StyleSheet, type ViewStyle } from 'react-native';

import type { Window } from '../../../hooks/useWindow';
import { space } from '../../../theme';
import { layOutFrame } from '../CompareFrame';

/** The table's width, at normal text size, from which a row has each form. */
const ROOM_FOR = { sharedLines: 340, columns: 760, progressColumn: 1000 };
const HEIGHTS = { columns: 62, lines: 92, line: 16 };

export interface SwimLayout {
    /** A row's parts stand in columns, and not in lines. */
    hasColumns: boolean;
    /** Progress is beside the time, and not under it. */
    isWide: boolean;
    /** The next mark takes two lines. */
    isCramped: boolean;
    /** The date has a line apart from the event, and the worksheet shares it. */
    hasDateLine: boolean;
    height: number;
    columns: Record<'swim' | 'time' | 'points' | 'end', ViewStyle>;
}

/** Figures get the width that their longest needs, and the user's own words have the rest. */
export function layOutSwims(window: Window, namesWorksheets: boolean): SwimLayout {
    const { fontScale } = window;
    const width = layOutFrame(window).tableWidth / fontScale;
    const [hasColumns, isWide, isCramped] = [
        width >= ROOM_FOR.columns,
        width >= ROOM_FOR.progressColumn,
        width < ROOM_FOR.sharedLines
    ];
    const hasDateLine = isCramped || namesWorksheets;
    const lines = HEIGHTS.lines + HEIGHTS.line * (Number(hasDateLine) + Number(isCramped));
    return {
        hasColumns,
        isWide,
        isCramped,
        hasDateLine,
        height: Math.ceil((hasColumns ? HEIGHTS.columns : lines) * fontScale),
        columns: {
            swim: { flex: 1, minWidth: 0 },
            time: { width: (isWide ? 240 : 124) * fontScale },
            points: { width: (isWide ? 300 : 172) * fontScale },
            end: { width: (isWide ? 230 : 186) * fontScale, alignItems: 'flex-end' }
        }
    };
}

export const rowStyles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.md },
    line: { maxWidth: '100%', flexShrink: 1, minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: 6 },
    apart: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
    /** A time with its progress beside it. */
    time: { width: '35%', marginRight: space.xs, alignItems: 'flex-end' },
    fill: { flex: 1, minWidth: 0 }
});
