import { weakMapMemoize } from '@reduxjs/toolkit';

import { type AgeKey, atAge, categoryOf, gradeOf, type NextMark, type Race } from '../../scoring';
import type { Swimmer } from '../swimmers/selectors';

import { oldestFirst, type ScoredSwim } from './scoredSwim';

// What a swimmer's other swims in an event and pool say of one of them.

export interface Progress {
    /** Her best before this swim, or `null` for her first. */
    earlierBest: number | null;
    isBest: boolean;
}

/** A swimmer's best time, and the mark that it has yet to reach at her present age. */
export interface Aim {
    best: ScoredSwim;
    race: Race;
    next: NextMark;
}

export interface History {
    progress: Map<ScoredSwim, Progress>;
    aimOf: (swim: ScoredSwim) => Aim | null;
}

/** Each series in the order swum. */
function seriesIn(swims: ScoredSwim[]): Map<string, ScoredSwim[]> {
    const all = new Map<string, ScoredSwim[]>();
    for (const swim of swims.filter(({ series }) => series)) {
        if (all.has(swim.series)) all.get(swim.series)?.push(swim);
        else all.set(swim.series, [swim]);
    }
    for (const series of all.values()) series.sort(oldestFirst);
    return all;
}

/** The first, in a tie. */
function fastestOf(swims: ScoredSwim[]): ScoredSwim | undefined {
    return swims.reduce<ScoredSwim | undefined>(
        (best, swim) => (best && best.hundredths <= swim.hundredths ? best : swim),
        undefined
    );
}

export function historyOf(swims: ScoredSwim[], swimmers: Map<string, Swimmer>, worksheetsOnView: string[]): History {
    const everySeries = seriesIn(swims);
    const onView = new Set(worksheetsOnView);

    const progress = new Map<ScoredSwim, Progress>();
    for (const series of everySeries.values()) {
        const best = fastestOf(series);
        let earlierBest: number | null = null;
        for (const swim of series) {
            progress.set(swim, { earlierBest, isBest: swim === best });
            earlierBest = Math.min(earlierBest ?? Infinity, swim.hundredths);
        }
    }

    /** Her best, and her fastest on view. A Masters swimmer's bests begin again in each band. */
    const bestsOf = weakMapMemoize((series: string, ageKey: AgeKey) => {
        const hers = (everySeries.get(series) ?? []).filter(
            ({ race }) => race.ageKey === ageKey || categoryOf(ageKey) !== 'Masters'
        );
        return [fastestOf(hers), fastestOf(hers.filter(({ entry }) => onView.has(entry.worksheetId)))];
    });

    const aimOf = weakMapMemoize((swim: ScoredSwim): Aim | null => {
        const { ageKey } = swimmers.get(swim.swimmerKey) ?? swim.race;
        const [best, shownOn] = swim.series ? bestsOf(swim.series, ageKey) : [swim, swim];
        if (!best || !swim.counts || shownOn !== swim) return null;
        const race = atAge(swim.race, { ...swim.race, ageKey });
        const { next } = gradeOf(race, best.hundredths);
        return next && { best, race, next };
    });

    return { progress, aimOf };
}
