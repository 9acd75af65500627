import { createSelector } from '@reduxjs/toolkit';

import { AGES, atAge, type Equivalent, equivalentIn, isOnScale, letterOf, pointsIn, standardsOf } from '../../scoring';
import { selectConversion, selectRace } from '../selection/selectors';

import { selectCompareGender, selectViewedRace } from './columns';

export interface CurveStop extends Equivalent {
    /** What the swimmer's own time would score at this age, in the pool where it was swum. */
    points: number | null;
    /** Its letter there, if the age has standards. */
    letter: string | null;
}

export const selectCurve = createSelector(
    [selectRace, selectViewedRace, selectConversion, selectCompareGender],
    (own, viewed, { level, hundredths }, gender): CurveStop[] =>
        AGES.map((ageKey) => {
            const aged = atAge(own, { gender, ageKey });
            const points = hundredths && pointsIn(aged, hundredths);
            const standards = isOnScale(points) && standardsOf(aged);
            const letter = standards && hundredths ? (letterOf(standards.times, hundredths) ?? 'below B') : null;
            return { ...equivalentIn(level, atAge(viewed, { gender, ageKey })), points, letter };
        })
);
