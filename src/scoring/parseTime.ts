import type { Pool } from './events';
import { formatTime, splitDigits } from './format';
import { MAX_HUNDREDTHS, MAX_TEXT_LENGTH, MIN_HUNDREDTHS } from './limits';
import { splitSuffix } from './suffixes';

/** More keys can mend what is `incomplete`. Its reason says what is wrong with it as it stands. */
export type ParsedTime =
    { kind: 'valid'; hundredths: number; pool?: Pool } | { kind: 'incomplete' | 'invalid'; reason: string };

const invalid = (reason: string): ParsedTime => ({ kind: 'invalid', reason });

const INCOMPLETE: ParsedTime = { kind: 'incomplete', reason: 'Incomplete: type down to the hundredths' };
const TOO_MUCH_TEXT = invalid('That is too long to be a time');
const NO_TIME = invalid('There is no time to score');
const NEGATIVE = invalid('A time cannot be negative');
const SEVERAL_NUMBERS = invalid('Enter one time, and no other number');
const NOT_A_TIME = invalid('Use minutes, seconds and hundredths');
const SECONDS_OVERFLOW = invalid('Seconds must be below 60');
const TOO_FAST = invalid('A time must be at least 1 second');
const TOO_SLOW = invalid('A time must be under an hour');

/** `minutes` is empty where none were typed, which is what allows 62.34. */
function fromParts(minutes: string, seconds: string, fraction: string): ParsedTime {
    if (minutes && Number(seconds) >= 60) return SECONDS_OVERFLOW;
    const hundredths = Number(minutes) * 6000 + Number(seconds) * 100 + Number(fraction.padEnd(2, '0').slice(0, 2));
    if (hundredths < MIN_HUNDREDTHS) return TOO_FAST;
    return hundredths > MAX_HUNDREDTHS ? TOO_SLOW : { kind: 'valid', hundredths };
}

function fromDigits(digits: string): ParsedTime {
    const parsed = fromParts(...splitDigits(digits));
    if (parsed.kind === 'valid') return parsed;
    if (parsed === TOO_FAST) return INCOMPLETE;
    // 17500 reads 1:75.00, but is one digit short of 17:50.00.
    return fromParts(...splitDigits(`${digits}0`)).kind === 'valid' ? { ...parsed, kind: 'incomplete' } : parsed;
}

/** 102.34 is 1:02.34 with its colon left out as often as it is a count of seconds. */
function fromSeconds(seconds: string, fraction: string): ParsedTime {
    const counted = fromParts('', seconds, fraction);
    const clocked = fromParts(seconds.slice(0, -2), seconds.slice(-2), fraction);
    if (Number(seconds) < 100 || clocked.kind !== 'valid') return counted;
    const readings = [clocked, counted].flatMap((each) => (each.kind === 'valid' ? formatTime(each.hundredths) : []));
    return invalid(`${readings.join(' or ')}? Type it with the colon`);
}

/** More than two digits after the colon, as in 1:0523. */
function refuseRunOn(minutes: string, digits: string): ParsedTime {
    const meant = fromParts(minutes || '0', digits.slice(0, 2), digits.slice(2));
    return meant.kind === 'valid' ? invalid('The point before the hundredths is missing') : meant;
}

function fromGroups(text: string): ParsedTime {
    const groups = text.split(/[:.]/);
    const [first = '', second = '', third = '', fourth = ''] = groups;
    const separators = text.replace(/\d/g, '');

    if (separators === '.') return second === '' && Number(first) === 0 ? INCOMPLETE : fromSeconds(first, second);
    if (separators === '::.' || separators === ':::') {
        if (!first || !second || !third) return NOT_A_TIME;
        return Number(first) > 0 ? TOO_SLOW : fromParts(second, third, fourth);
    }
    if (groups.length > 3 || separators === '.:' || (groups.length === 3 && second === '')) return NOT_A_TIME;
    if (second.length > 2) return groups.length === 2 ? refuseRunOn(first, second) : NOT_A_TIME;
    if (separators === ':' && second.length < 2) return Number(first) < 60 ? INCOMPLETE : TOO_SLOW;

    const parsed = fromParts(first, second, third);
    // "50.00." is a stray point more often than it is fifty minutes.
    if (parsed.kind === 'valid' && separators.startsWith('.') && third === '') return INCOMPLETE;
    // "00:00" is on its way to "00:00:50.00".
    return parsed === TOO_FAST && !separators.includes('.') ? INCOMPLETE : parsed;
}

function fromBareTime(time: string, isSeconds: boolean): ParsedTime {
    const [, seconds, fraction = ''] = /^(\d+)(?:\.(\d*))?$/.exec(time) ?? [];
    // "102 s" counts seconds, where "102" alone fills from the right.
    if (isSeconds && seconds) return fromParts('', seconds, fraction);
    if (/^\d*$/.test(time)) return fromDigits(time);
    if (/^[\d:.]+$/.test(time)) return fromGroups(time);
    // "01 05" is on its way to "01 05 00".
    return /^\d\d? \d(\d( \d)?)?$/.test(time) ? INCOMPLETE : SEVERAL_NUMBERS;
}

const ANY_NUMERAL = /\p{N}/u;
const DECIMALS = /(?:\.|:\d+:)(\d*)$/;

/** How many decimal places have been typed, or `null` before the separator that opens them. */
export function decimalsIn(text: string): number | null {
    return DECIMALS.exec(splitSuffix(text).time)?.[1]?.length ?? null;
}

/** Reads a time as people type or paste it. Never throws. */
export function parseTime(text: string): ParsedTime {
    if (text.length > MAX_TEXT_LENGTH) return TOO_MUCH_TEXT;
    const { time, isVoid, unit, pool, suffix, hasProse } = splitSuffix(text);
    const hasDecimals = Boolean(DECIMALS.exec(time)?.[1]);
    if (isVoid) return NO_TIME;
    if (!time && (suffix || unit)) return /^-\s*\d/.test(suffix) ? NEGATIVE : NOT_A_TIME;
    if (ANY_NUMERAL.test(suffix)) return hasDecimals ? SEVERAL_NUMBERS : NOT_A_TIME;
    // Words after anything less than a time make it something else, such as "100 free" or "1.05 min".
    if (hasProse && !hasDecimals) return NOT_A_TIME;
    if (unit === 'minutes' && !time.includes(':')) return NOT_A_TIME;

    const parsed = fromBareTime(time, unit === 'seconds');
    return parsed.kind === 'valid' && pool ? { ...parsed, pool } : parsed;
}
