import { weakMapMemoize } from '@reduxjs/toolkit';

import { type AgeGroup, type AgeKey, atAge, categoryOf, gradeOf, type NextMark, type Race } from '../../scoring';
import type { BySwimmer, Swimmer } from '../swimmers/selectors';

import { oldestFirst, type ScoredSwim } from './scoredSwim';

// What a swimmer's other swims in an event and pool say of one of them.

export interface Progress {
    /** Her best before this swim, or `null` for the first of a series. */
    earlierBest: number | null;
    /** Its age, unless it is her very first. The first of a later series goes by that. */
    firstAt: AgeKey | null;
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

/** A Masters swimmer's bests begin again in each band. Her Youth and Open swims are one series. */
const bandOf = ({ ageKey }: AgeGroup): AgeKey | null => (categoryOf(ageKey) === 'Masters' ? ageKey : null);

function progressIn(series: ScoredSwim[], herFirst: ScoredSwim | undefined): Map<ScoredSwim, Progress> {
    const best = series.length > 1 && fastestOf(series);
    const progress = new Map<ScoredSwim, Progress>();
    let earlierBest: number | null = null;
    for (const swim of series) {
        const firstAt = swim === herFirst ? null : swim.race.ageKey;
        progress.set(swim, { earlierBest, firstAt, isBest: swim === best });
        earlierBest = Math.min(earlierBest ?? Infinity, swim.hundredths);
    }
    return progress;
}

/** It looks only at the swimmers that it is asked about. */
export function historyOf(
    swimsOf: BySwimmer<ScoredSwim[]>,
    swimmerOf: BySwimmer<Swimmer | undefined>,
    worksheetsOnView: string[]
): History {
    const seriesOf = weakMapMemoize((swimmerKey: string, eventRank: number, band: AgeKey | null) => {
        const hers = swimsOf(swimmerKey)
            .filter((swim) => swim.counts && swim.eventRank === eventRank)
            .sort(oldestFirst);
        const series = hers.filter(({ race }) => bandOf(race) === band);
        const onView = series.filter(({ entry }) => worksheetsOnView.includes(entry.worksheetId));
        return { progress: progressIn(series, hers[0]), best: fastestOf(series), bestOnView: fastestOf(onView) };
    });

    return {
        progress: (swim) => seriesOf(swim.swimmerKey, swim.eventRank, bandOf(swim.race)).progress.get(swim) ?? null,
        aim(swim) {
            const { swimmerKey, eventRank } = swim;
            const present = swimmerOf(swimmerKey) ?? swim.race;
            const alone = { best: swim, bestOnView: swim };
            const { best, bestOnView } = swimmerKey ? seriesOf(swimmerKey, eventRank, bandOf(present)) : alone;
            if (!best || !swim.counts || bestOnView !== swim) return null;
            const race = atAge(swim.race, present);
            const { next } = gradeOf(race, best.hundredths);
            return next && { best, race, next };
        }
    };
}
