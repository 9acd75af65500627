import { weakMapMemoize } from '@reduxjs/toolkit';

import {
    type AgeKey,
    ageUnder,
    type BaseTime,
    baseTimeOf,
    equivalentIn,
    isSameRace,
    pairedDistance,
    pointsIn,
    POOLS,
    scoredUnder,
    type Source,
    STROKES,
    type Swim
} from '../../scoring';
import { dayBorne } from '../now';
import { swimmerKeyOf } from '../swimmers/names';
import { counts, type Entry, isOffScale } from '../worksheets/model';

/** A saved swim, scored afresh on today's tables. */
export interface ScoredSwim extends Swim {
    entry: Entry;
    /** A child's likely age, where the entry calls her Open. */
    likelyAge: AgeKey | null;
    /** Both are `null` where there is no table. */
    base: BaseTime | null;
    points: number | null;
    /** It comes last, and compares with nothing. */
    isOffScale: boolean;
    counts: boolean;
    day: string;
    swimmerKey: string;
    /** Stands for the event and pool. It sorts by stroke, then by distance with the pools' paired, then by pool. */
    eventRank: number;
}

function score(source: Source, worksheetDay: string | null, likelyAge: AgeKey | null, entry: Entry): ScoredSwim {
    const { stroke, pool, timeHundredths: hundredths } = entry;
    const race = scoredUnder(likelyAge ? { ...entry, ageKey: ageUnder(source, likelyAge) } : entry, source);
    const points = pointsIn(race, hundredths);
    return {
        race,
        hundredths,
        entry,
        likelyAge,
        base: baseTimeOf(race),
        points,
        isOffScale: isOffScale(entry, points),
        counts: counts(entry, points),
        day: dayBorne(worksheetDay, entry.createdAt),
        swimmerKey: swimmerKeyOf(entry),
        eventRank: STROKES.indexOf(stroke) * 1e5 + pairedDistance(race, pool, 'SCM') * 10 + POOLS.indexOf(pool)
    };
}

export const scoreEntry = weakMapMemoize(score);

const byText = (one: string, other: string): number => Number(one > other) - Number(one < other);

export function oldestFirst(one: ScoredSwim, other: ScoredSwim): number {
    return byText(one.day, other.day) || byText(one.entry.createdAt, other.entry.createdAt);
}

/** Between two races, the scale is no finer than this share of a time. */
const LEVEL_WITHIN = 0.01;

/** A swim's equal time in the yardstick's race, and by how many hundredths that is better: `null` if about level. */
export function measureAgainst(swim: ScoredSwim, yardstick: ScoredSwim): { equal: number; gain: number | null } | null {
    const equal = swim.isOffScale ? null : equivalentIn(swim, yardstick.race).hundredths;
    if (equal === null) return null;
    const gain = yardstick.hundredths - equal;
    const isClose = swim.points === yardstick.points || Math.abs(gain) / yardstick.hundredths <= LEVEL_WITHIN;
    return { equal, gain: isClose && !isSameRace(swim.race, yardstick.race) ? null : gain };
}
