import { weakMapMemoize } from '@reduxjs/toolkit';

import { type AgeKey, atAge, categoryOf, gradeOf, type NextMark, type Race } from '../../scoring';
import type { BySwimmer, Swimmer } from '../swimmers/selectors';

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
    progress: (swim: ScoredSwim) => Progress | null;
    aim: (swim: ScoredSwim) => Aim | null;
}

/** The first, in a tie. */
function fastestOf(swims: ScoredSwim[]): ScoredSwim | undefined {
    return swims.reduce<ScoredSwim | undefined>(
        (best, swim) => (best && best.hundredths <= swim.hundredths ? best : swim),
        undefined
    );
}

const progressIn = weakMapMemoize((series: ScoredSwim[]) => {
    const best = fastestOf(series);
    const progress = new Map<ScoredSwim, Progress>();
    let earlierBest: number | null = null;
    for (const swim of series) {
        progress.set(swim, { earlierBest, isBest: swim === best });
        earlierBest = Math.min(earlierBest ?? Infinity, swim.hundredths);
    }
    return progress;
});

/** It looks only at the swimmers that it is asked about. */
export function historyOf(
    swimsOf: BySwimmer<ScoredSwim[]>,
    swimmerOf: BySwimmer<Swimmer | undefined>,
    worksheetsOnView: string[]
): History {
    const seriesOf = weakMapMemoize((swimmerKey: string, eventRank: number) =>
        swimsOf(swimmerKey)
            .filter((swim) => swim.counts && swim.eventRank === eventRank)
            .sort(oldestFirst)
    );

    /** Her best, and her fastest on view. A Masters swimmer's bests begin again in each band. */
    const bestsIn = weakMapMemoize((series: ScoredSwim[], ageKey: AgeKey) => {
        const hers = series.filter(({ race }) => race.ageKey === ageKey || categoryOf(ageKey) !== 'Masters');
        return [fastestOf(hers), fastestOf(hers.filter(({ entry }) => worksheetsOnView.includes(entry.worksheetId)))];
    });

    return {
        progress: (swim) => progressIn(seriesOf(swim.swimmerKey, swim.eventRank)).get(swim) ?? null,
        aim(swim) {
            const { swimmerKey, eventRank } = swim;
            const { gender, ageKey } = swimmerOf(swimmerKey) ?? swim.race;
            const [best, shownOn] = swimmerKey ? bestsIn(seriesOf(swimmerKey, eventRank), ageKey) : [swim, swim];
            if (!best || !swim.counts || shownOn !== swim) return null;
            const race = atAge(swim.race, { gender, ageKey });
            const { next } = gradeOf(race, best.hundredths);
            return next && { best, race, next };
        }
    };
}
