import { createSelector } from '@reduxjs/toolkit';

import {
    AGES,
    atAge,
    baseTimeOf,
    type Equivalent,
    equivalentIn,
    type Gender,
    GENDERS,
    groupKey,
    inPool,
    isSameGroup,
    type Letter,
    letterIn,
    type Level,
    pointsIn,
    pointsOf,
    type Pool,
    type Race,
    type SwimEvent
} from '../../scoring';
import { selectAnchor, selectColumns, selectRace } from '../selection/selectors';
import type { RootState } from '../store';

/**
 * - `own` and `age` hold equal times, for the swimmer and for a chosen age.
 * - `sameTime` and `itsPoints` hold a locked time, and what it would score in each event.
 * - `samePoints` holds locked points.
 */
export type ColumnKind = 'own' | 'age' | 'sameTime' | 'itsPoints' | 'samePoints';

export interface GridColumn {
    key: string;
    kind: ColumnKind;
    /** The column's table, in the Converter's event. */
    race: Race;
}

/** One figure of the grid or of the curve. All its parts describe one swim. */
export interface Cell extends Equivalent {
    /** Where there are any, they show in place of the time. */
    points: number | null;
    letter: Letter | null;
}

export const selectComparePool = (state: RootState): Pool => state.selection.compare.pool;
export const selectCompareGender = (state: RootState): Gender => state.selection.compare.gender;

/** The Converter's race, in the pool on view. */
export const selectViewedRace = createSelector([selectRace, selectComparePool], inPool);

export const selectOwnColumn = createSelector([selectViewedRace], (race): GridColumn => ({
    key: 'own',
    kind: 'own',
    race
}));

function byAge(one: Race, other: Race): number {
    return (
        AGES.indexOf(one.ageKey) - AGES.indexOf(other.ageKey) ||
        GENDERS.indexOf(one.gender) - GENDERS.indexOf(other.gender)
    );
}

/** The columns after the swimmer's own. */
export const selectGridColumns = createSelector(
    [selectViewedRace, selectAnchor, selectColumns],
    (viewed, anchor, groups): GridColumn[] => {
        const ages = groups
            .filter((group) => !isSameGroup(group, viewed))
            .map((group) => atAge(viewed, group))
            .sort(byAge)
            .map((race): GridColumn => ({ key: groupKey(race), kind: 'age', race }));
        const literal = (kind: ColumnKind): GridColumn => ({ key: kind, kind, race: viewed });
        return [
            ...ages,
            ...(anchor === 'time' ? [literal('sameTime'), literal('itsPoints')] : [literal('samePoints')])
        ];
    }
);

export function holdsEqualTimes({ kind }: GridColumn): boolean {
    return kind === 'own' || kind === 'age';
}

export function equalCell(level: Level | null, race: Race): Cell {
    const equal = equivalentIn(level, race);
    return { ...equal, points: null, letter: letterIn(race, equal.hundredths) };
}

export function cellOf(level: Level | null, column: GridColumn, event: SwimEvent): Cell {
    const race = { ...column.race, ...event };
    if (holdsEqualTimes(column)) return equalCell(level, race);

    const empty = { race, base: baseTimeOf(race), hundredths: null, points: null, letter: null };
    if (!level || !empty.base) return empty;
    if (column.kind === 'samePoints') return { ...empty, points: pointsOf(level) };
    if (!('hundredths' in level)) return empty;
    const { hundredths } = level;
    return column.kind === 'sameTime' ? { ...empty, hundredths } : { ...empty, points: pointsIn(race, hundredths) };
}
