import { cleanText } from './cleanText';
import type { Pool } from './events';

/** Text from a result sheet, taken apart. */
export interface MarkedTime {
    /** The digits, with every separator as a colon or a point. */
    time: string;
    /** A code such as DQ stands beside or for the time. */
    isVoid: boolean;
    unit: 'seconds' | 'minutes' | null;
    pool: Pool | undefined;
    /** Whatever else follows: cuts, rounds, records and the like. */
    rest: string;
}

const VOID_CODES = /(^|[^a-z])(NT|NS|DQ|DSQ|DISQ|DNF|DNS|DFS|SCR|WD|WDR)(?![a-z])/i;
// Before a time: exhibition swims (x), judges' decisions (J), brackets, and a spreadsheet's mark for text.
const PARTS = /^[\s([*#xj']*([\d\s:.,;'"]*)(.*)$/is;
// A small "s" is the unit; only the capital names the short course metres pool.
const SECONDS = /^(s|[Ss]ecs?|[Ss]econds)(?![A-Za-z])/;
const MINUTES = /^min(s|utes?)?\b/i;
// Set apart from the time, SB is a season's best and SF a semi-final. Run on, they are a course and its flag.
const NOT_COURSES = /[\s(]S[BF]\b/gi;
// A course may run on from or into one-letter flags: qualifier, lead-off, bonus, final, prelim.
const COURSE = /(?:^|[^a-z])[qrxj]*(SCY|SCM|LCM|[YSL])(?:[bcfpqrxj]|ds?|ards?)?(?![a-z])/i;
const POOL_OF_LETTER: Record<string, Pool> = { Y: 'SCY', S: 'SCM', L: 'LCM' };

export function splitMarks(text: string): MarkedTime {
    const cleaned = cleanText(text);
    const [, digits = '', tail = ''] = PARTS.exec(cleaned) ?? [];
    const unit = (SECONDS.test(tail) && 'seconds') || (MINUTES.test(tail) && 'minutes') || null;
    const marks = `${/\s$/.test(digits) ? ' ' : ''}${tail.replace(SECONDS, '').replace(MINUTES, '')}`;
    const course = COURSE.exec(marks.replace(NOT_COURSES, ' '))?.[1]?.toUpperCase();
    return {
        time: digits
            .trim()
            .replace(/\s*(''|")\s*|,/g, '.')
            .replace(/\s*[:;']\s*/g, ':')
            .replace(/^(\d\d?) (\d\d) (\d\d)$/, '$1:$2.$3'),
        isVoid: VOID_CODES.test(cleaned),
        unit,
        pool: course === undefined ? undefined : (POOL_OF_LETTER[course] ?? (course as Pool)),
        rest: marks.replace(COURSE, '').trim()
    };
}
