import { cleanText } from './cleanText';
import type { Pool } from './events';
import { MAX_HUNDREDTHS, MAX_TEXT_LENGTH, MIN_HUNDREDTHS } from './limits';

export type ParsedTime =
    { kind: 'valid'; hundredths: number; pool?: Pool } | { kind: 'incomplete' } | { kind: 'invalid'; reason: string };

const INCOMPLETE: ParsedTime = { kind: 'incomplete' };
const TOO_MUCH_TEXT = invalid('That is too long to be a time');
const NO_TIME = invalid('There is no time to score');
const NEGATIVE = invalid('A time cannot be negative');
const SEVERAL_TIMES = invalid('Enter one time, without spaces');
const NOT_A_TIME = invalid('Use minutes, seconds and hundredths');
const SECONDS_OVERFLOW = invalid('Seconds must be below 60');
const TOO_FAST = invalid('A time must be at least 1 second');
const TOO_SLOW = invalid('A time must be under an hour');

const NO_TIME_CODES = /^(NT|NS|DQ|DSQ|DNF|DNS|DFS|SCR|WD)\b/i;
// Result sheets mark exhibition swims (x), judges' decisions (J), qualifiers (q), lead-offs (r) and records.
const LEADING_MARKS = /^[\s([*#xj]+/i;
const TRAILING_MARKS = /([\s)\]*#!@$%&qrxj]|[\s(](PB|SB|[WNCM]R))+$/i;
// A small "s" is the unit; only the capital names the short course metres pool.
const SECONDS_UNIT = /\s*(s|[Ss]ecs?|[Ss]econds)$/;
const COURSE = /[\s([]*(SCY|SCM|LCM|[YSL])$/i;
const POOL_OF_LETTER: Record<string, Pool> = { Y: 'SCY', S: 'SCM', L: 'LCM' };

function invalid(reason: string): ParsedTime {
    return { kind: 'invalid', reason };
}

/** `minutes` is empty where none were typed, which is what allows 62.34. */
function fromParts(minutes: string, seconds: string, fraction: string): ParsedTime {
    if (minutes && Number(seconds) >= 60) return SECONDS_OVERFLOW;
    const hundredths = Number(minutes) * 6000 + Number(seconds) * 100 + Number(fraction.padEnd(2, '0').slice(0, 2));
    if (hundredths < MIN_HUNDREDTHS) return TOO_FAST;
    return hundredths > MAX_HUNDREDTHS ? TOO_SLOW : { kind: 'valid', hundredths };
}

/** Splits bare digits from the right into minutes, seconds and hundredths. */
export function splitDigits(digits: string): [string, string, string] {
    const significant = digits.replace(/^0+/, '').padStart(3, '0');
    return [significant.slice(0, -4), significant.slice(-4, -2), significant.slice(-2)];
}

function fromDigits(digits: string): ParsedTime {
    const parsed = fromParts(...splitDigits(digits));
    if (parsed.kind === 'valid') return parsed;
    // 17500 reads 1:75.00, but is one digit short of 17:50.00.
    const canGrow = parsed === TOO_FAST || fromParts(...splitDigits(`${digits}0`)).kind === 'valid';
    return canGrow ? INCOMPLETE : parsed;
}

function fromGroups(text: string): ParsedTime {
    const groups = text.split(/[:.]/);
    const [first = '', second = '', third = '', fourth = ''] = groups;
    const separators = text.replace(/\d/g, '');

    if (separators === '.') return second === '' && Number(first) === 0 ? INCOMPLETE : fromParts('', first, second);
    if (separators === '::.' || separators === ':::') {
        if (!first || !second || !third) return NOT_A_TIME;
        return Number(first) > 0 ? TOO_SLOW : fromParts(second, third, fourth);
    }
    if (groups.length > 3 || (groups.length === 3 && second === '')) return NOT_A_TIME;
    if (second.length > 2) return first ? SECONDS_OVERFLOW : NOT_A_TIME;
    if (separators === ':' && second.length < 2) return Number(first) < 60 ? INCOMPLETE : TOO_SLOW;

    const parsed = fromParts(first, second, third);
    // "50.00." is a stray point more often than it is fifty minutes.
    if (parsed.kind === 'valid' && separators.startsWith('.') && third === '') return INCOMPLETE;
    // "00:00" is on its way to "00:00:50.00".
    return parsed === TOO_FAST && !separators.includes('.') ? INCOMPLETE : parsed;
}

function fromUnmarked(text: string): ParsedTime {
    const plain = text.replace(/\s*(''|")\s*|,/g, '.').replace(/\s*[:;']\s*/g, ':');
    if (/^\d*$/.test(plain)) return fromDigits(plain);
    if (/^[\d:.]+$/.test(plain)) return fromGroups(plain);
    if (/^-\s*\d/.test(plain)) return NEGATIVE;
    return /^[\d:.\s]+$/.test(plain) ? SEVERAL_TIMES : NOT_A_TIME;
}

/** Reads a time as people type or paste it. Never throws. */
export function parseTime(text: string): ParsedTime {
    if (text.length > MAX_TEXT_LENGTH) return TOO_MUCH_TEXT;
    const cleaned = cleanText(text);
    if (NO_TIME_CODES.test(cleaned)) return NO_TIME;

    const unmarked = cleaned.replace(LEADING_MARKS, '').replace(TRAILING_MARKS, '');
    if (unmarked && !/[\d:.,]/.test(unmarked)) return NOT_A_TIME;
    const unitless = unmarked.replace(SECONDS_UNIT, '');
    const course = COURSE.exec(unitless)?.[1]?.toUpperCase();
    const time = unitless.replace(COURSE, '').replace(TRAILING_MARKS, '');

    // "102 s" counts seconds, where "102" alone fills from the right.
    const parsed = fromUnmarked(unitless !== unmarked && /^\d+$/.test(time) ? `${time}.` : time);
    return parsed.kind === 'valid' && course ? { ...parsed, pool: POOL_OF_LETTER[course] ?? (course as Pool) } : parsed;
}
