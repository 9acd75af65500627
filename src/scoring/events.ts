export const POOLS = ['SCY', 'SCM', 'LCM'] as const;
export const STROKES = ['FR', 'BK', 'BR', 'FL', 'IM'] as const;
export const DISTANCES = [50, 100, 200, 400, 500, 800, 1000, 1500, 1650] as const;

export type Pool = (typeof POOLS)[number];
export type Stroke = (typeof STROKES)[number];

export interface SwimEvent {
    stroke: Stroke;
    distance: number;
}

const SPRINTS = [50, 100, 200];
const LONG_FREESTYLE_YARDS = [500, 1000, 1650];
const LONG_FREESTYLE_METRES = [400, 800, 1500];

function longFreestyle(pool: Pool): number[] {
    return pool === 'SCY' ? LONG_FREESTYLE_YARDS : LONG_FREESTYLE_METRES;
}

function distancesOf(pool: Pool, stroke: Stroke): number[] {
    if (stroke === 'FR') return [...SPRINTS, ...longFreestyle(pool)];
    if (stroke === 'IM') return pool === 'LCM' ? [200, 400] : [100, 200, 400];
    return SPRINTS;
}

export function eventsOf(pool: Pool): SwimEvent[] {
    return STROKES.flatMap((stroke) => distancesOf(pool, stroke).map((distance) => ({ stroke, distance })));
}

export function isSwumIn(pool: Pool, { stroke, distance }: SwimEvent): boolean {
    return distancesOf(pool, stroke).includes(distance);
}

export function eventKey({ stroke, distance }: SwimEvent): string {
    return `${stroke}-${distance}`;
}

/** The event's distance in another pool: 500 yd pairs with 400 m, 1000 with 800 and 1650 with 1500. */
export function pairedDistance({ stroke, distance }: SwimEvent, from: Pool, to: Pool): number {
    return stroke === 'FR' ? (longFreestyle(to)[longFreestyle(from).indexOf(distance)] ?? distance) : distance;
}

export function nearestDistance(pool: Pool, { stroke, distance }: SwimEvent): number {
    return distancesOf(pool, stroke).reduce((nearest, candidate) =>
        Math.abs(candidate - distance) < Math.abs(nearest - distance) ? candidate : nearest
    );
}
