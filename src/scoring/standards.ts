import { type AgeKey, categoryOf, type Gender } from './ages';
import { eventKey, type Pool } from './events';
import type { Race } from './race';
import type { StandardTables } from './tables';

/** USA Swimming's motivational standards, slowest first. */
export const LETTERS = ['B', 'BB', 'A', 'AA', 'AAA', 'AAAA'] as const;
export const STANDARD_GROUPS = ['10-under', '11-12', '13-14', '15-16', '17-18'] as const;

export type Letter = (typeof LETTERS)[number];
export type StandardGroup = (typeof STANDARD_GROUPS)[number];

/** One event's standards, for a single age or for an age group. */
export interface Standards {
    /** `null` for a single age. */
    group: StandardGroup | null;
    /** One for each letter. */
    times: number[];
}

export function standardsIdOf(ages: AgeKey | StandardGroup, gender: Gender, pool: Pool): string {
    return `${ages}:${gender}:${pool}`;
}

/** The standards published for a race. The first, the single-age ones where they exist, give a swim its letter. */
export function findStandards(tables: StandardTables, race: Race): Standards[] {
    const { ageKey, gender, pool } = race;
    if (categoryOf(ageKey) !== 'Youth') return [];
    const ageGroup = STANDARD_GROUPS[Math.max(0, Math.ceil((Number(ageKey) - 10) / 2))];
    return [null, ageGroup].flatMap((group) => {
        const times = tables[standardsIdOf(group ?? ageKey, gender, pool)]?.[eventKey(race)];
        return times ? { group: group ?? null, times } : [];
    });
}

/** Equalling a standard meets it. */
export function letterOf({ times }: Standards, hundredths: number): Letter | null {
    return LETTERS[times.filter((time) => hundredths <= time).length - 1] ?? null;
}
