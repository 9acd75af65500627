import { createSelector } from '@reduxjs/toolkit';

import { AGES, atAge, type Equivalent, equivalentIn, pointsIn, progressOf } from '../../scoring';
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
            const { standards, letter, place } = progressOf(aged, hundredths);
            return {
                ...equivalentIn(level, atAge(viewed, { gender, ageKey })),
                points: hundredths && pointsIn(aged, hundredths),
                letter: standards && place !== null ? (letter ?? 'below B') : null
            };
        })
);
