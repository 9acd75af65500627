import { createSelector } from '@reduxjs/toolkit';

import { AGES, atAge, baseTimeOf, letterIn, pointsIn, type Race } from '../../scoring';
import { selectConversion, selectRace } from '../selection/selectors';
import type { RootState } from '../store';

import { type Cell, equalCell, selectCompareGender, selectViewedRace } from './columns';

export const selectIsSameTime = (state: RootState): boolean => state.selection.compare.curve === 'time';

/** The same time is scored in the pool where it was swum, whichever is on view. */
export function selectCurveRace(state: RootState): Race {
    return selectIsSameTime(state) ? selectRace(state) : selectViewedRace(state);
}

/** At every age, either the equal time or what the swimmer's time would score. */
export const selectCurve = createSelector(
    [selectCurveRace, selectIsSameTime, selectConversion, selectCompareGender],
    (own, isSameTime, { level, hundredths }, gender): Cell[] =>
        AGES.map((ageKey) => {
            const race = atAge(own, { gender, ageKey });
            if (!isSameTime) return equalCell(level, race);
            const points = hundredths && pointsIn(race, hundredths);
            return {
                race,
                base: baseTimeOf(race),
                hundredths: points === null ? null : hundredths,
                points,
                letter: letterIn(race, hundredths)
            };
        })
);
