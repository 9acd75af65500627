import { weakMapMemoize } from '@reduxjs/toolkit';

import { type AgeKey, atAge, baseTimeOf } from '../../scoring';

import type { ScoredSwim } from './scoredSwim';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const momentsOf = weakMapMemoize(({ day, entry }: ScoredSwim) => ({
    swum: Date.parse(day),
    saved: Date.parse(entry.createdAt)
}));

/** The age of her nearest Youth swim, by day and then by saving, if that is within a year and has a table for the event. */
export function likelyAgeAt(swim: ScoredSwim, youthSwims: ScoredSwim[]): AgeKey | null {
    if (youthSwims.length === 0) return null;
    const own = momentsOf(swim);
    const gap = (other: ScoredSwim, moment: keyof typeof own): number =>
        Math.abs(momentsOf(other)[moment] - own[moment]);
    const nearest = youthSwims.reduce((one, other) =>
        (gap(one, 'swum') - gap(other, 'swum') || gap(one, 'saved') - gap(other, 'saved')) < 0 ? one : other
    );
    return gap(nearest, 'swum') <= YEAR_MS && baseTimeOf(atAge(swim.race, nearest.race)) ? nearest.race.ageKey : null;
}
