export const MIN_HUNDREDTHS = 100;
export const MAX_HUNDREDTHS = 359999;

/** The points that can be typed or locked. */
export const MIN_POINTS = 1;
export const MAX_POINTS = 1500;

/** A score above this is a mistyped time: it is neither compared nor saved. */
export const MAX_SHOWN_POINTS = 9999;

export const MAX_TEXT_LENGTH = 32;

export function isOverScale(points: number | null): boolean {
    return points !== null && points > MAX_POINTS;
}

/** Any other score is most likely a mistyped time, or the wrong event. */
export function isOnScale(points: number | null): points is number {
    return points !== null && points >= MIN_POINTS && !isOverScale(points);
}
