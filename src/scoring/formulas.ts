import type { PowerCurve } from './tables';

function cube(value: number): bigint {
    const big = BigInt(value);
    return big * big * big;
}

/** floor(1000 × (base / time)³), in integers because floats fall just short on exact cubes. */
export function cubicPoints(base: number, hundredths: number): number {
    return Number((1000n * cube(base)) / cube(hundredths));
}

/** The slowest time that earns the points. The cube root differs by engine, so it only starts the search. */
export function slowestTimeFor(base: number, points: number): number {
    let hundredths = Math.round(base / Math.cbrt(points / 1000)) + 1;
    while (hundredths > 0 && cubicPoints(base, hundredths) < points) hundredths -= 1;
    return hundredths;
}

export function fittedPowerPoints({ time, k, r }: PowerCurve, hundredths: number): number {
    const margin = Math.max(0, r - hundredths / time);
    return Math.max(1, Math.round(1000 * (margin / (r - 1)) ** k));
}
