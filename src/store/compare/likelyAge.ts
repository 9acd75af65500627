import { weakMapMemoize } from '@reduxjs/toolkit';

import { type AgeKey, atAge, baseTimeOf } from '../../scoring';
import { swimmerKeyOf } from '../swimmers/names';
import { type BySwimmer, tellsAge } from '../swimmers/selectors';
import type { Entry } from '../worksheets/model';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/**
 * For a swim that does not tell a child's age, gives that of her nearest Youth swim, by day and then by saving. That
 * has to lie within a year, and have a table for the event.
 */
export function likelyAges(
    entriesOf: BySwimmer<Entry[]>,
    dayOf: (entry: Entry) => string
): (entry: Entry) => AgeKey | null {
    const placeInTime = (entry: Entry): { entry: Entry; swum: number; saved: number } => ({
        entry,
        swum: Date.parse(dayOf(entry)),
        saved: Date.parse(entry.createdAt)
    });
    const youthSwimsOf = weakMapMemoize((key: string) =>
        entriesOf(key)
            .filter(({ category, isTarget }) => category === 'Youth' && !isTarget)
            .map(placeInTime)
    );
    return (entry) => {
        const hers = tellsAge(entry) ? [] : youthSwimsOf(swimmerKeyOf(entry));
        if (hers.length === 0) return null;
        const { swum, saved } = placeInTime(entry);
        const nearest = hers.reduce((one, other) => {
            const byDay = Math.abs(one.swum - swum) - Math.abs(other.swum - swum);
            return (byDay || Math.abs(one.saved - saved) - Math.abs(other.saved - saved)) < 0 ? one : other;
        });
        const isNear = Math.abs(nearest.swum - swum) <= YEAR_MS;
        return isNear && baseTimeOf(atAge(entry, nearest.entry)) ? nearest.entry.ageKey : null;
    };
}
