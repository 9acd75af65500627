import { createSelector } from '@reduxjs/toolkit';

import {
    AGES,
    atAge,
    baseTimeOf,
    type Equivalent,
    equivalentIn,
    equivalents,
    eventsOf,
    type Gender,
    GENDERS,
    groupKey,
    inPool,
    isSameEvent,
    isSameGroup,
    type Level,
    offersPool,
    otherSourceWithTable,
    pointsIn,
    pointsOf,
    type Pool,
    type Race,
    type Source,
    type SwimEvent
} from '../../scoring';
import { footnotesFor, SAME_TIME_NOTE } from '../../wording/footnotes';
import { whyNoTable } from '../../wording/provenance';
import {
    selectAnchor,
    selectColumns,
    selectConversion,
    selectLevel,
    selectRace,
    selectWhyNoLevel
} from '../selection/selectors';
import { placeChanged, raceChosen } from '../selection/slice';
import { openEquivalent } from '../selection/thunks';
import type { AppThunk, RootState } from '../store';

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

export interface Cell extends Equivalent {
    /** Only in the columns of points, which show these in place of the time. */
    points: number | null;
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
        return anchor === 'time'
            ? [...ages, literal('sameTime'), literal('itsPoints')]
            : [literal('samePoints'), ...ages];
    }
);

export function holdsEqualTimes({ kind }: GridColumn): boolean {
    return kind === 'own' || kind === 'age';
}

export function cellOf(level: Level | null, column: GridColumn, event: SwimEvent): Cell {
    const race = { ...column.race, ...event };
    if (holdsEqualTimes(column)) return { ...equivalentIn(level, race), points: null };

    const empty = { race, base: baseTimeOf(race), hundredths: null, points: null };
    if (!level || !empty.base) return empty;
    if (column.kind === 'samePoints') return { ...empty, points: pointsOf(level) };
    if (!('hundredths' in level)) return empty;
    const { hundredths } = level;
    return column.kind === 'sameTime' ? { ...empty, hundredths } : { ...empty, points: pointsIn(race, hundredths) };
}

/** Only a locked time's own columns load that time. Every other cell loads the level. */
export function openCell(columnKey: string, event: SwimEvent): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const column = selectGridColumns(state).find(({ key }) => key === columnKey) ?? selectOwnColumn(state);
        const { race, hundredths, points } = cellOf(selectLevel(state), column, event);
        const holdsLockedTime = column.kind === 'sameTime' || column.kind === 'itsPoints';
        if (!holdsLockedTime || (hundredths ?? points) === null) return dispatch(openEquivalent(race));
        dispatch(raceChosen(race));
        dispatch(placeChanged({ tab: 'converter' }));
    };
}

export interface CurveStop extends Equivalent {
    /** What the swimmer's own time would score at this age, in the pool where it was swum. */
    points: number | null;
}

export const selectCurve = createSelector(
    [selectRace, selectViewedRace, selectConversion, selectCompareGender],
    (own, viewed, { level, hundredths }, gender): CurveStop[] =>
        AGES.map((ageKey) => ({
            ...equivalentIn(level, atAge(viewed, { gender, ageKey })),
            points: hundredths && pointsIn(atAge(own, { gender, ageKey }), hundredths)
        }))
);

export interface Obstacle {
    text: string;
    /** A source that would remove it. */
    offer: Source | null;
    needsTime: boolean;
}

/** Why the Converter has no level to compare, and what to do about it. */
export const selectLevelObstacle = createSelector(
    [selectWhyNoLevel, selectRace, selectConversion],
    (text, race, { reading, base }): Obstacle | null => {
        const lacksTable = reading === 'valid' && !base;
        return text ? { text, offer: lacksTable ? otherSourceWithTable(race) : null, needsTime: !lacksTable } : null;
    }
);

/** Why the grid has little to show: the level, or the pool on view. */
export const selectObstacle = createSelector(
    [selectLevelObstacle, selectViewedRace],
    (obstacle, viewed): Obstacle | null => {
        if (obstacle || offersPool(viewed.source, viewed.pool)) return obstacle;
        return { text: `${whyNoTable(viewed)}.`, offer: otherSourceWithTable(viewed), needsTime: false };
    }
);

function figuresOf(level: Level | null, race: Race): Equivalent[] {
    const currentFirst = eventsOf(race.pool).sort(
        (one, other) => Number(isSameEvent(other, race)) - Number(isSameEvent(one, race))
    );
    return equivalents(
        level,
        currentFirst.map((event) => ({ ...race, ...event }))
    );
}

/** The notes for the columns and the stops of the curve that are in view. */
export function footnotesInView(
    level: Level | null,
    own: GridColumn,
    columns: GridColumn[],
    stops: Equivalent[]
): string[] {
    const races = [own, ...columns].filter(holdsEqualTimes).map(({ race }) => race);
    const figures = races.sort(byAge).map((race) => figuresOf(level, race));
    const notes = footnotesFor(own.race.source, figures, stops);
    return columns.some(({ kind }) => kind === 'itsPoints') ? [...notes, SAME_TIME_NOTE] : notes;
}
