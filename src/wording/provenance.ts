import {
    type BaseTime,
    categoryOf,
    type Derivation,
    type Edition,
    EDITIONS,
    type Equivalent,
    isSwumIn,
    offersPool,
    type Race
} from '../scoring';

import { eventName, groupName, listed, SOURCE_NAMES } from './names';

export const NO_TABLE = 'No table for this selection';

/** A base time with no figure of its own is marked wherever it shows: by a word, or a sign where space is short. */
export type Caveat = 'derived' | 'estimate';

export const CAVEAT_SIGNS: Record<Caveat, string> = { derived: '*', estimate: '†' };

export const DERIVATIONS: Record<Derivation, string> = {
    under10: 'Ages 8 and 9 are estimated from age 10, to about 3%.',
    age18: 'USA Swimming scores Open on the age 18 table.',
    im100: 'From 13, the 100 IM has no standard, and is derived from the 200 IM.'
};

export function caveatOf(base: BaseTime | null): Caveat | null {
    return base?.standing === 'derived' || base?.standing === 'estimate' ? base.standing : null;
}

export function editionOf(base: BaseTime): Edition | undefined {
    return EDITIONS.find(({ version }) => version === base.version);
}

/** Names an edition that is no longer bundled, of which only the id is known. */
export function pastEditionName(version: string): string {
    const year = /\d{4}(-\d{4})?/.exec(version)?.[0];
    return year ? `Earlier table (${year})` : 'Earlier table';
}

/** Why a race has no table. `events` names others that lack one for the same reason. */
export function whyNoTable(race: Race, events = [eventName(race)]): string {
    if (!offersPool(race.source, race.pool)) {
        return `${SOURCE_NAMES[race.source]} has no ${race.pool === 'SCY' ? 'yards' : race.pool} table`;
    }
    if (!isSwumIn(race.pool, race)) return `${eventName(race)} is not swum in ${race.pool}`;
    if (categoryOf(race.ageKey) === 'Masters') return `No ${groupName(race)} record is listed for ${listed(events)}`;
    return `${listed(events)} ${events.length > 1 ? 'are' : 'is'} not scored for ${groupName(race)}`;
}

/** Why a level has no time in a race. */
export function whyNoTime({ race, base }: Equivalent, events = [eventName(race)]): string {
    return base
        ? `At this level, ${listed(events)} would pass an hour for ${groupName(race)}`
        : whyNoTable(race, events);
}
