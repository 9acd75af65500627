import { type AgeKey, categoryOf, type Gender } from './ages';
import { eventKey, type Pool } from './events';
import type { Race } from './race';
import type { StandardTables } from './tables';

/** USA Swimming's motivational standards, slowest first. */
export const LETTERS = ['B', 'BB', 'A', 'AA', 'AAA', 'AAAA'] as const;
export const STANDARD_GROUPS = ['10-under', '11-12', '13-14', '15-16', '17-18'] as const;

export type Letter = (typeof LETTERS)[number];
export type StandardGroup = (typeof STANDARD_GROUPS)[number];

/** One event's standards for an age group, which are the ones that meets print. */
export interface Standards {
    group: StandardGroup;
    /** One for each letter. */
    times: number[];
}

export function standardsIdOf(ages: AgeKey | StandardGroup, gender: Gender, pool: Pool): string {
    return `${ages}:${gender}:${pool}`;
}

/** The times published for a race, for one age or one age group. */
export function findTimes(tables: StandardTables, race: Race, ages: AgeKey | StandardGroup): number[] | null {
    return tables[standardsIdOf(ages, race.gender, race.pool)]?.[eventKey(race)] ?? null;
}

export function findStandards(tables: StandardTables, race: Race): Standards | null {
    if (categoryOf(race.ageKey) !== 'Youth') return null;
    const group = STANDARD_GROUPS[Math.max(0, Math.ceil((Number(race.ageKey) - 10) / 2))];
    const times = group && findTimes(tables, race, group);
    return group && times ? { group, times } : null;
}

/** Equalling a standard meets it. */
export function letterOf(times: number[], hundredths: number): Letter | null {
    return LETTERS[times.filter((time) => hundredths <= time).length - 1] ?? null;
}
