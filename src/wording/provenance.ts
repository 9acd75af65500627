import {
    type BaseTime,
    baseTimeOf,
    categoryOf,
    type Derivation,
    type Edition,
    EDITIONS,
    type Equivalent,
    isSwumIn,
    offersCategory,
    offersPool,
    type Race
} from '../scoring';

import { eventName, groupName, SOURCE_NAMES } from './names';

export const NO_TABLE = 'No table for this selection';
export const RAW_RECORDS =
    'World Aquatics Masters tables are raw records, so an older band, or long course, is sometimes the faster.';

/** What is said of a base time that has no figure of its own, from the shortest form to the longest. */
interface Caveat {
    sign: string;
    word: string;
    phrase: string;
    note: string;
}

export const CAVEATS: Record<Derivation, Caveat> = {
    under10: {
        sign: '†',
        word: 'estimate',
        phrase: 'estimate from age 10',
        note: 'Ages 8 and 9 are estimated from age 10, to about 3%.'
    },
    im100: {
        sign: '*',
        word: 'from 200 IM',
        phrase: 'set from the 200 IM',
        note: 'From 13, the 100 IM has no standard, and is set from the 200 IM.'
    }
};

export function caveatOf(base: BaseTime | null): Caveat | null {
    const rule = base?.derivations[0];
    return rule ? CAVEATS[rule] : null;
}

export const signedNote = ({ sign, note }: Caveat): string => `${sign}\u00a0${note}`;

/** The sign that every base time of an age shares, if there is one. */
export const signOfAge = (race: Race): string =>
    caveatOf(baseTimeOf({ ...race, stroke: 'FR', distance: 50 }))?.sign ?? '';

export function editionOf(base: BaseTime): Edition | undefined {
    return EDITIONS.find(({ version }) => version === base.version);
}

/** Names an edition that is no longer bundled, of which only the id is known. */
export function pastEditionName(version: string): string {
    const year = /\d{4}(-\d{4})?/.exec(version)?.[0];
    return year ? `Earlier table (${year})` : 'Earlier table';
}

export function lacksCategory({ source }: Race, { ageKey }: Race): string {
    return `${SOURCE_NAMES[source]} has no ${categoryOf(ageKey)} table`;
}

export function whyNoTable(race: Race): string {
    if (!offersPool(race.source, race.pool)) {
        return `${SOURCE_NAMES[race.source]} has no ${race.pool === 'SCY' ? 'yards' : race.pool} table`;
    }
    if (!offersCategory(race.source, categoryOf(race.ageKey))) return lacksCategory(race, race);
    if (!isSwumIn(race.pool, race)) return `${eventName(race)} is not swum in ${race.pool}`;
    if (categoryOf(race.ageKey) === 'Masters') return `No ${groupName(race)} record is listed for ${eventName(race)}`;
    return `${eventName(race)} is not scored for ${groupName(race)}`;
}

/** Why a level has no time in a race. */
export function whyNoTime({ race, base }: Equivalent): string {
    return base ? `At this level, ${eventName(race)} would pass an hour for ${groupName(race)}` : whyNoTable(race);
}
