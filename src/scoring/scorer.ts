import { eventKey, type Stroke } from './events';
import { cubicPoints, fittedPowerPoints, slowestTimeFor } from './formulas';
import { MAX_HUNDREDTHS, MAX_SHOWN_POINTS, MIN_HUNDREDTHS, MIN_POINTS } from './limits';
import { isSameRace, type Race, tableIdOf } from './race';
import type { BaseTime, ScoringTables } from './tables';

/** A level of performance: a time swum in one race, or points alone. */
export type Level = { race: Race; hundredths: number } | { points: number };

export interface Equivalent {
    race: Race;
    /** `null` where the race has no table. */
    base: BaseTime | null;
    /** `null` where there is no base time, no level, or the time falls outside the valid range. */
    hundredths: number | null;
}

type Lookup = (tableId: string, stroke: Stroke, distance: number, value: number) => number | null;

export interface Scorer {
    pointsFromTime: Lookup;
    timeFromPoints: Lookup;
    powerPoints: Lookup;
    baseTimeOf: (race: Race) => BaseTime | null;
    /** The whole points that a level stands for, or `null` where it has no equivalents. */
    pointsOf: (level: Level | null) => number | null;
    /** The time that equals one level in each of the races. */
    equivalents: (level: Level | null, races: readonly Race[]) => Equivalent[];
}

function isCount(value: number): boolean {
    return Number.isSafeInteger(value) && value > 0;
}

export function createScorer(tables: ScoringTables): Scorer {
    const pointsFromTime: Lookup = (tableId, stroke, distance, hundredths) => {
        const base = tables[tableId]?.times[eventKey({ stroke, distance })];
        return base && isCount(hundredths) ? cubicPoints(base, hundredths) : null;
    };

    const timeFromPoints: Lookup = (tableId, stroke, distance, points) => {
        const base = tables[tableId]?.times[eventKey({ stroke, distance })];
        if (!base || !isCount(points)) return null;
        const hundredths = slowestTimeFor(base, points);
        return hundredths >= MIN_HUNDREDTHS && hundredths <= MAX_HUNDREDTHS ? hundredths : null;
    };

    const powerPoints: Lookup = (tableId, stroke, distance, hundredths) => {
        const key = eventKey({ stroke, distance });
        const base = tables[tableId]?.times[key];
        const curve = tables[tableId]?.powerCurves?.[key];
        return base && curve && isCount(hundredths) ? fittedPowerPoints(base, curve, hundredths) : null;
    };

    function baseTimeOf(race: Race): BaseTime | null {
        const key = eventKey(race);
        const table = tables[tableIdOf(race)];
        const hundredths = table?.times[key];
        if (!table || !hundredths) return null;
        const standing = table.estimates?.includes(key) ? 'estimate' : table.standing;
        return { hundredths, version: table.version, standing, derivations: table.derivations ?? [] };
    }

    function pointsOf(level: Level | null): number | null {
        if (!level) return null;
        const points =
            'points' in level
                ? level.points
                : pointsFromTime(tableIdOf(level.race), level.race.stroke, level.race.distance, level.hundredths);
        return points !== null && points >= MIN_POINTS && points <= MAX_SHOWN_POINTS ? points : null;
    }

    function equivalents(level: Level | null, races: readonly Race[]): Equivalent[] {
        const points = pointsOf(level);
        function timeIn(race: Race): number | null {
            if (!level || points === null) return null;
            // Several times share one score, and the swimmer's own must not turn into the slowest of them.
            if ('race' in level && isSameRace(level.race, race)) return level.hundredths;
            return timeFromPoints(tableIdOf(race), race.stroke, race.distance, points);
        }
        return races.map((race) => ({ race, base: baseTimeOf(race), hundredths: timeIn(race) }));
    }

    return { pointsFromTime, timeFromPoints, powerPoints, baseTimeOf, pointsOf, equivalents };
}
