import {
    type BaseTime,
    baseTimeOf,
    categoryOf,
    type Derivation,
    type Edition,
    EDITIONS,
    isSwumIn,
    type Race,
    type Source
} from '../scoring';

import { dotted, eventName, groupName } from './names';

export const NO_TABLE = 'No table for this selection';

export const DERIVATIONS: Record<Derivation, string> = {
    age9: 'USA Swimming scores 8-and-under on the age 9 table.',
    age18: 'USA Swimming scores Open on the age 18 table.',
    yards: 'USA Youth and Open times in SCM are derived from yards.'
};

export const ESTIMATE = 'Estimated from neighbouring ages, perhaps a few percent off.';

/** A base time that its source does not list is marked wherever it shows: by a word, or a sign where space is short. */
export type Caveat = 'derived' | 'estimate';

export const CAVEAT_SIGNS: Record<Caveat, string> = { derived: '*', estimate: '†' };

export function caveatOf(base: BaseTime | null): Caveat | null {
    return base?.standing === 'derived' || base?.standing === 'estimate' ? base.standing : null;
}

export function editionOf(base: BaseTime): Edition | undefined {
    return EDITIONS.find(({ version }) => version === base.version);
}

export function editionLine(base: BaseTime): string {
    return dotted(editionOf(base)?.label, base.standing);
}

export function whyNoTable(race: Race): string {
    if (!isSwumIn(race.pool, race)) return `${eventName(race)} is not swum in ${race.pool}`;
    if (race.source === 'WA' && race.pool === 'SCY') return 'World Aquatics has no yards table';
    if (categoryOf(race.ageKey) === 'Youth') return `${eventName(race)} is not scored at age ${race.ageKey}`;
    return `No ${groupName(race)} record is listed for ${eventName(race)}`;
}

/** The other source, if it has the base time that this race lacks. */
export function otherSourceWithTable(race: Race): Source | null {
    const source = race.source === 'WA' ? 'USA' : 'WA';
    return !baseTimeOf(race) && baseTimeOf({ ...race, source }) ? source : null;
}
