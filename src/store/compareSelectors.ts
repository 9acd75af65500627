import { createSelector } from '@reduxjs/toolkit';

import {
    AGES,
    atAge,
    baseTimeOf,
    type Equivalent,
    equivalents,
    eventsOf,
    type Gender,
    inPool,
    isSameGroup,
    MAX_SHOWN_POINTS,
    pointsFromTime,
    type Pool,
    type Race,
    tableIdOf
} from '../scoring';
import { footnotesFor } from '../wording/footnotes';
import { whyNoTable } from '../wording/provenance';

import {
    selectAnchor,
    selectColumns,
    selectConversion,
    selectLevel,
    selectLevelPoints,
    selectRace
} from './converterSelectors';
import type { RootState } from './store';

export interface GridColumn {
    /** The column's table, in the Converter's event. */
    race: Race;
    /** The swimmer's own age, which stands first when the time is locked. */
    isOwn: boolean;
    isChosen: boolean;
}

export interface GridRow {
    /** The event on the swimmer's own table, with its equal time. */
    own: Equivalent;
    isCurrent: boolean;
    /** The Time and Points columns: the locked one is constant and the other varies. */
    hundredths: number | null;
    points: number | null;
    /** One for each column. */
    cells: Equivalent[];
}

export const selectComparePool = (state: RootState): Pool => state.selection.compare.pool;
export const selectCompareGender = (state: RootState): Gender => state.selection.compare.gender;

/** The Converter's race, in the pool on view. */
export const selectViewedRace = createSelector([selectRace, selectComparePool], inPool);

export const selectGridColumns = createSelector(
    [selectViewedRace, selectAnchor, selectColumns],
    (viewed, anchor, groups): GridColumn[] => {
        const chosen = groups.map((group) => ({ race: atAge(viewed, group), isOwn: false, isChosen: true }));
        if (anchor === 'points') return chosen;
        const others = chosen.filter(({ race }) => !isSameGroup(race, viewed));
        return [{ race: viewed, isOwn: true, isChosen: others.length < chosen.length }, ...others];
    }
);

export const selectGridRows = createSelector(
    [selectViewedRace, selectLevel, selectGridColumns],
    (viewed, level, columns): GridRow[] => {
        const races = eventsOf(viewed.pool).map((event) => ({ ...viewed, ...event }));
        return equivalents(level, races).map((own) => {
            const { stroke, distance } = own.race;
            const columnRaces = columns.map(({ race }) => ({ ...race, stroke, distance }));
            const row = {
                own,
                isCurrent: stroke === viewed.stroke && distance === viewed.distance,
                cells: equivalents(level, columnRaces)
            };
            if (!level || !own.base) return { ...row, hundredths: null, points: null };
            if ('points' in level) return { ...row, hundredths: own.hundredths, points: level.points };
            const points = pointsFromTime(tableIdOf(viewed), stroke, distance, level.hundredths);
            return { ...row, hundredths: level.hundredths, points };
        });
    }
);

export const selectCurve = createSelector(
    [selectViewedRace, selectLevel, selectCompareGender],
    (viewed, level, gender) =>
        equivalents(
            level,
            AGES.map((ageKey) => atAge(viewed, { gender, ageKey }))
        )
);

/** Why Compare has little to show, and what to do about it. */
export function selectObstacle(state: RootState): string | null {
    const { reading, base, points } = selectConversion(state);
    if (reading === 'empty') return 'Type a time or points on the Converter to compare it here.';
    if (reading !== 'valid') return 'What is typed on the Converter is not valid. Correct it to compare.';

    const viewed = selectViewedRace(state);
    if (selectLevelPoints(state) === null) {
        if (!base) return `${whyNoTable(selectRace(state))}, so this time has no points.`;
        const score = points === 0 ? 'under 1 point' : `over ${MAX_SHOWN_POINTS} points`;
        return `This time scores ${score}. Check the time and event.`;
    }
    const lacksYards = viewed.source === 'WA' && viewed.pool === 'SCY' && !baseTimeOf(viewed);
    return lacksYards ? `${whyNoTable(viewed)}.` : null;
}

export const selectFootnotes = createSelector(
    [selectGridRows, selectCurve, selectLevelPoints],
    (rows, curve, points) => {
        const currentFirst = [...rows].sort((one, other) => Number(other.isCurrent) - Number(one.isCurrent));
        const cells = currentFirst.flatMap((row) => [row.own, ...row.cells]);
        return points === null ? [] : footnotesFor(cells, curve);
    }
);
