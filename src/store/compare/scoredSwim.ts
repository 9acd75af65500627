import {
    type BaseTime,
    baseTimeOf,
    equivalentIn,
    isOnScale,
    isSameRace,
    pairedDistance,
    pointsIn,
    POOLS,
    scoredUnder,
    type Source,
    STROKES,
    type Swim
} from '../../scoring';
import type { CompareState } from '../selection/state';
import { nameKeyOf } from '../swimmers/names';
import type { Entry } from '../worksheets/model';

/** A saved swim, scored afresh on today's tables. */
export interface ScoredSwim extends Swim {
    entry: Entry;
    /** Both are `null` where there is no table. */
    base: BaseTime | null;
    points: number | null;
    /** It was really swum and is on the scale, and so it is in bests, averages and sums. */
    counts: boolean;
    nameKey: string;
    /** The same for one swimmer's swims in one event and pool. Without a name, only one age is one swimmer. */
    series: string;
    /** Sorts by stroke, then by distance with the pools' paired, then by pool. */
    eventRank: number;
}

export function scoreEntry(entry: Entry, source: Source): ScoredSwim {
    const { stroke, distance, pool, gender, ageKey, timeHundredths: hundredths } = entry;
    const race = scoredUnder(entry, source);
    const points = pointsIn(race, hundredths);
    const nameKey = nameKeyOf(entry.name);
    return {
        race,
        hundredths,
        entry,
        base: baseTimeOf(race),
        points,
        counts: !entry.isTarget && isOnScale(points),
        nameKey,
        series: `${stroke} ${distance} ${pool} ${gender} ${nameKey ? '' : ageKey}:${nameKey}`,
        eventRank: STROKES.indexOf(stroke) * 1e5 + pairedDistance(race, pool, 'SCM') * 10 + POOLS.indexOf(pool)
    };
}

type Order = (one: ScoredSwim, other: ScoredSwim) => number;

const offScaleLast: Order = (one, other) => Number(isOnScale(other.points)) - Number(isOnScale(one.points));

export const ORDERS: Record<CompareState['order'], Order> = {
    // By the ratio to the base time, which is the order of the points with their ties broken.
    points: (one, other) =>
        offScaleLast(one, other) ||
        (other.base?.hundredths ?? 0) * one.hundredths - (one.base?.hundredths ?? 0) * other.hundredths,
    event: (one, other) =>
        offScaleLast(one, other) ||
        one.eventRank - other.eventRank ||
        one.entry.createdAt.localeCompare(other.entry.createdAt)
};

/** The fastest and the next fastest time of a series, by its name. A tie gives one time twice. */
export type Bests = Map<string, { fastest: number; next: number | null }>;

export function bestsOf(swims: ScoredSwim[]): Bests {
    const bests: Bests = new Map();
    for (const { series, hundredths } of swims.filter(({ counts }) => counts)) {
        const { fastest, next } = bests.get(series) ?? {};
        bests.set(series, {
            fastest: Math.min(hundredths, fastest ?? Infinity),
            next: fastest === undefined ? null : Math.min(Math.max(hundredths, fastest), next ?? Infinity)
        });
    }
    return bests;
}

/** A swim's equal time in the yardstick's race, and by how many hundredths that is better. */
export function measureAgainst(swim: ScoredSwim, yardstick: ScoredSwim): { equal: number; gain: number } | null {
    const isByTime = isSameRace(swim.race, yardstick.race) || swim.series === yardstick.series;
    const equal = isByTime ? swim.hundredths : equivalentIn(swim, yardstick.race).hundredths;
    if (equal === null) return null;
    return { equal, gain: !isByTime && swim.points === yardstick.points ? 0 : yardstick.hundredths - equal };
}
