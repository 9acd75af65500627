import { eventKey, type Stroke } from './events';
import { cubicPoints, fittedPowerPoints, slowestTimeFor } from './formulas';
import { isOnScale, MAX_HUNDREDTHS, MAX_SHOWN_POINTS, MIN_HUNDREDTHS, MIN_POINTS } from './limits';
import { findGrade, type Grade } from './marks';
import { isSameEvent, type Race, raceOf, type Swim, tableIdOf } from './race';
import { FALLBACK_SOURCE, type Source, SOURCES } from './sources';
import { findStandards, findTimes, type Letter, letterOf, type Standards } from './standards';
import type { BaseTime, Derivation, ScoringTables, StandardTables } from './tables';

/** A level of performance: a swim, or points alone. */
export type Level = Swim | { points: number };

export interface Equivalent {
    race: Race;
    /** `null` where the race has no table. */
    base: BaseTime | null;
    /** `null` where there is no base time, no level, or the time falls outside the valid range. */
    hundredths: number | null;
}

type Lookup = (tableId: string, stroke: Stroke, distance: number, value: number) => number | null;
type RaceLookup = (race: Race, value: number) => number | null;

export interface Scorer {
    pointsFromTime: Lookup;
    timeFromPoints: Lookup;
    powerPoints: Lookup;
    /** The same three, for a race. */
    pointsIn: RaceLookup;
    timeIn: RaceLookup;
    powerPointsIn: RaceLookup;
    baseTimeOf: (race: Race) => BaseTime | null;
    /** The race under a source, or under the fallback where that source has no table for it. */
    scoredUnder: (race: Race, source: Source) => Race;
    /** A source that has the base time which this race lacks. */
    otherSourceWithTable: (race: Race) => Source | null;
    /** The whole points that a level stands for, or `null` where it has no equivalents. */
    pointsOf: (level: Level | null) => number | null;
    /** The time that equals one level in a race, or in each of several. */
    equivalentIn: (level: Level | null, race: Race) => Equivalent;
    equivalents: (level: Level | null, races: readonly Race[]) => Equivalent[];
    standardsOf: (race: Race) => Standards | null;
    singleAgeTimesOf: (race: Race) => number[] | null;
    /** `null` for a time that is slower than B or off the scale, and where there are no standards. */
    letterIn: (race: Race, hundredths: number | null) => Letter | null;
    gradeOf: (race: Race, hundredths: number | null) => Grade;
}

const NO_DERIVATIONS: readonly Derivation[] = [];

function isCount(value: number): boolean {
    return Number.isSafeInteger(value) && value > 0;
}

function byRace(lookup: Lookup): RaceLookup {
    return (race, value) => lookup(tableIdOf(race), race.stroke, race.distance, value);
}

export function createScorer(tables: ScoringTables, standards: StandardTables = {}): Scorer {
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
        const curve = tables[tableId]?.powerCurves?.[eventKey({ stroke, distance })];
        return curve && isCount(hundredths) ? fittedPowerPoints(curve, hundredths) : null;
    };

    function baseTimeOf(race: Race): BaseTime | null {
        const key = eventKey(race);
        const table = tables[tableIdOf(race)];
        const hundredths = table?.times[key];
        if (!table || !hundredths) return null;
        const derivations = table.derivations?.[key] ?? NO_DERIVATIONS;
        return { hundredths, version: table.version, derivations, record: table.records?.[key] };
    }

    function scoredUnder(race: Race, source: Source): Race {
        const preferred = { ...raceOf(race), source };
        return baseTimeOf(preferred) ? preferred : { ...preferred, source: FALLBACK_SOURCE };
    }

    function otherSourceWithTable(race: Race): Source | null {
        return baseTimeOf(race) ? null : (SOURCES.find((source) => baseTimeOf({ ...race, source })) ?? null);
    }

    function pointsOf(level: Level | null): number | null {
        if (!level) return null;
        const points = 'points' in level ? level.points : scorer.pointsIn(level.race, level.hundredths);
        return points !== null && points >= MIN_POINTS && points <= MAX_SHOWN_POINTS ? points : null;
    }

    function equivalentIn(level: Level | null, race: Race, points = pointsOf(level)): Equivalent {
        const base = baseTimeOf(race);
        if (!level || points === null) return { race, base, hundredths: null };
        // Several times share one score, and the swimmer's own must not turn into the slowest of them.
        const isOwn =
            'race' in level && isSameEvent(level.race, race) && baseTimeOf(level.race)?.hundredths === base?.hundredths;
        return { race, base, hundredths: isOwn ? level.hundredths : scorer.timeIn(race, points) };
    }

    const scorer: Scorer = {
        pointsFromTime,
        timeFromPoints,
        powerPoints,
        pointsIn: byRace(pointsFromTime),
        timeIn: byRace(timeFromPoints),
        powerPointsIn: byRace(powerPoints),
        baseTimeOf,
        scoredUnder,
        otherSourceWithTable,
        pointsOf,
        equivalentIn,
        equivalents(level, races) {
            const points = pointsOf(level);
            return races.map((race) => equivalentIn(level, race, points));
        },
        standardsOf: (race) => findStandards(standards, race),
        singleAgeTimesOf: (race) => findTimes(standards, race, race.ageKey),
        letterIn(race, hundredths) {
            const times = scorer.standardsOf(race)?.times;
            return times && hundredths && isOnScale(scorer.pointsIn(race, hundredths))
                ? letterOf(times, hundredths)
                : null;
        },
        gradeOf: (race, hundredths) => findGrade(scorer, race, hundredths)
    };
    return scorer;
}
