import { MIN_TARGET } from '../../theme';

export interface GridMetrics {
    rowHeight: number;
    headerHeight: number;
    eventWidth: number;
    timeWidth: number;
    pointsWidth: number;
    ageWidth: number;
    /** Figures are set a size smaller. */
    isCompact: boolean;
}

/** Columns share out spare width up to a point, beyond which a row would be hard to follow. */
const MAX_STRETCH = 1.7;

export function measureGrid(width: number, ageColumns: number, fontScale: number): GridMetrics {
    const isCompact = width < 600;
    const [event, time, points, age] = isCompact ? [98, 84, 66, 96] : [120, 104, 96, 116];
    const natural = event + time + points + age * ageColumns;
    const scale = Math.max(fontScale, Math.min(MAX_STRETCH, width / natural));
    return {
        rowHeight: MIN_TARGET + 1,
        headerHeight: Math.ceil(52 * fontScale),
        eventWidth: Math.floor(event * scale),
        timeWidth: Math.floor(time * scale),
        pointsWidth: Math.floor(points * scale),
        ageWidth: Math.floor(age * scale),
        isCompact
    };
}
