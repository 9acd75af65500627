import { type AgeGroup, categoryOf, isSameGroup } from './ages';
import { pairedDistance, type Pool, type SwimEvent } from './events';
import { type Source, sourceFor } from './sources';

export interface TableChoice extends AgeGroup {
    source: Source;
    pool: Pool;
}

/** An event on one table: all that a base time depends on. */
export interface Race extends TableChoice, SwimEvent {}

/** A time swum in one race. */
export interface Swim {
    race: Race;
    hundredths: number;
}

export function tableIdOf({ source, ageKey, gender, pool }: TableChoice): string {
    return `${source}:${categoryOf(ageKey)}:${ageKey}:${gender}:${pool}`;
}

/** The race alone, out of anything that holds one. */
export function raceOf({ source, ageKey, gender, pool, stroke, distance }: Race): Race {
    return { source, ageKey, gender, pool, stroke, distance };
}

export function isSameEvent(one: SwimEvent, other: SwimEvent): boolean {
    return one.stroke === other.stroke && one.distance === other.distance;
}

export function isSameRace(one: Race, other: Race): boolean {
    return isSameEvent(one, other) && isSameGroup(one, other) && one.pool === other.pool && one.source === other.source;
}

export function isSameSwim(one: Swim, other: Swim): boolean {
    return one.hundredths === other.hundredths && isSameRace(one.race, other.race);
}

export function inPool(race: Race, pool: Pool): Race {
    return { ...race, pool, distance: pairedDistance(race, race.pool, pool) };
}

export function atAge(race: Race, { gender, ageKey }: AgeGroup): Race {
    return { ...race, gender, ageKey, source: sourceFor(race.source, ageKey) };
}
