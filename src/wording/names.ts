import {
    type AgeGroup,
    type AgeKey,
    type DecimalSeparator,
    formatTime,
    type Gender,
    isSameGroup,
    type Pool,
    type Race,
    type Source,
    type Stroke,
    type SwimEvent
} from '../scoring';

export const DASH = '–';

export const SOURCE_NAMES: Record<Source, string> = { WA: 'World Aquatics', USA: 'USA Swimming' };
/** Whose points they are. USA Swimming publishes the standards, and this app makes a scale of them. */
export const SCALE_NAMES: Record<Source, string> = { WA: SOURCE_NAMES.WA, USA: 'This app’s USA scale' };
export const POOL_SIZES: Record<Pool, string> = { SCY: '25-yard', SCM: '25-metre', LCM: '50-metre' };
export const MIXED_SOURCES = 'WA and USA mixed';
export const STROKE_NAMES: Record<Stroke, string> = { FR: 'Free', BK: 'Back', BR: 'Breast', FL: 'Fly', IM: 'IM' };

export const SPOKEN_GENDERS: Record<Gender, string> = { F: 'female', M: 'male' };
export const SPOKEN_POOLS: Record<Pool, string> = {
    SCY: 'short course yards',
    SCM: 'short course metres',
    LCM: 'long course metres'
};
export const SPOKEN_STROKES: Record<Stroke, string> = {
    FR: 'freestyle',
    BK: 'backstroke',
    BR: 'breaststroke',
    FL: 'butterfly',
    IM: 'individual medley'
};

type Part = string | false | null | undefined;

/** Joins the parts that are there with a middle dot. */
export function dotted(...parts: Part[]): string {
    return parts.filter(Boolean).join(' · ');
}

/** The same with commas, as is needed for speech. */
export function inPhrases(...parts: Part[]): string {
    return parts.filter(Boolean).join(', ');
}

export function timeOrDash(hundredths: number | null | undefined, separator: DecimalSeparator): string {
    return hundredths ? formatTime(hundredths, separator) : DASH;
}

export function counted(count: number, noun: string): string {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** `a, b and c`. */
export function listed(items: string[]): string {
    return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
}

export function eventName({ stroke, distance }: SwimEvent): string {
    return `${distance} ${STROKE_NAMES[stroke]}`;
}

export function ageName(ageKey: AgeKey): string {
    return ageKey === 'open' ? 'Open' : ageKey;
}

export function groupName({ gender, ageKey }: AgeGroup): string {
    return `${gender} ${ageName(ageKey)}`;
}

export function raceName(race: Race): string {
    return dotted(eventName(race), race.pool, groupName(race));
}

/** What sets a race's table apart from another's. */
export function tableApart(race: Race, other: Race): string {
    const { pool, source } = race;
    return dotted(
        pool !== other.pool && pool,
        !isSameGroup(race, other) && groupName(race),
        source !== other.source && source
    );
}

export function swimName(swim: Race & { timeHundredths: number }, separator: DecimalSeparator): string {
    return dotted(formatTime(swim.timeHundredths, separator), raceName(swim));
}

export const unitOf = (pool: Pool): string => (pool === 'SCY' ? 'yards' : 'metres');

export function spokenDistance(distance: number, pool: Pool): string {
    return `${distance} ${unitOf(pool)}`;
}

export function spokenEvent({ stroke, distance, pool }: SwimEvent & { pool: Pool }): string {
    return `${spokenDistance(distance, pool)} ${SPOKEN_STROKES[stroke]}`;
}

export function spokenAge(ageKey: AgeKey): string {
    return ageKey === 'open' ? 'Open' : `age ${ageKey.replace('-', ' to ')}`;
}

export function spokenGroup({ gender, ageKey }: AgeGroup): string {
    return `${SPOKEN_GENDERS[gender]} ${spokenAge(ageKey)}`;
}

export function spokenRace(race: Race): string {
    return `${spokenEvent(race)}, ${SPOKEN_POOLS[race.pool]}, ${spokenGroup(race)}`;
}
