import { type AgeGroup, type AgeKey, type Category, categoryOf } from './ages';
import { pairedDistance, type Pool, type SwimEvent } from './events';

export const SOURCES = ['WA', 'USA'] as const;

export type Source = (typeof SOURCES)[number];

export interface TableChoice extends AgeGroup {
    source: Source;
    pool: Pool;
}

/** An event on one table: all that a base time depends on. */
export interface Race extends TableChoice, SwimEvent {}

export function tableIdOf({ source, ageKey, gender, pool }: TableChoice): string {
    return `${source}:${categoryOf(ageKey)}:${ageKey}:${gender}:${pool}`;
}

export function isSameRace(one: Race, other: Race): boolean {
    return one.stroke === other.stroke && one.distance === other.distance && tableIdOf(one) === tableIdOf(other);
}

export function offersCategory(source: Source, category: Category): boolean {
    return source === 'USA' || category !== 'Youth';
}

/** The source that scores an age: the preferred one, or USA Swimming where that has no such category. */
export function sourceFor(preferred: Source, ageKey: AgeKey): Source {
    return offersCategory(preferred, categoryOf(ageKey)) ? preferred : 'USA';
}

export function inPool(race: Race, pool: Pool): Race {
    return { ...race, pool, distance: pairedDistance(race, race.pool, pool) };
}

export function atAge(race: Race, { gender, ageKey }: AgeGroup): Race {
    return { ...race, gender, ageKey, source: sourceFor(race.source, ageKey) };
}
