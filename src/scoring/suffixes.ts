import { cleanText } from './cleanText';
import { type Pool, POOLS } from './events';

/** Text from a result sheet, taken apart. */
export interface SuffixedTime {
    /** The digits, with every separator as a colon or a point. */
    time: string;
    /** A code such as DQ stands beside or for the time. */
    isVoid: boolean;
    unit: 'seconds' | 'minutes' | null;
    pool: Pool | undefined;
    /** All that follows the time and its unit: a course, cuts, rounds, records and the like. */
    suffix: string;
    /** Some of the suffix could as well be prose, as in "100 free". */
    hasProse: boolean;
}

// Before a time: exhibition swims (x), judges' decisions (J), brackets, and a spreadsheet's prefix for text.
const PARTS = /^[\s([*#xj']*([\d\s:.,;'"]*)(.*)$/is;
// A small "s" is the unit; only the capital names the short course metres pool.
const SECONDS = /^(s|[Ss]ecs?|[Ss]econds)(?![A-Za-z])/;
const MINUTES = /^min(s|utes?)?\b/i;
// "women's" and "U.S." are one word each, and neither ends in a course letter.
const WORDS = /\p{L}+(?:['.]\p{L}+)*/gu;

const COURSE = '(SCY|SCM|LCM|Y(?:AR)?DS?|[YSL])';
// A qualifier, a relay's lead-off, an exhibition swim or a judge's decision.
const FLAGS = '[QRXJ]*';
const RECORD = '[PS]B|[WNCM]R';
// A void result's code may be dotted (D.Q.), inflected (DQ'd) or spelt out.
const VOID_CODES = 'NT|NS|DQ|DSQ|DISQ|DNF|DNS|DFS|SCR|WDR|WD'.replace(/\B/g, '(?:[./] ?)?');
const VOID_CODE = new RegExp(
    `(^|\\P{L})${FLAGS}${COURSE}?(${VOID_CODES})(\\.?E?D|S)?${COURSE}?${FLAGS}(?!\\p{L}|\\.\\p{L}\\b)`,
    'iu'
);
const VOID_PHRASE =
    /disqual|scratch|withdr[ae]w|\b(no|not|did\W*no?'?t|false)\W*(time|show|sw[iau]m|start|finish|compete)/i;
const PLAIN_WORD = new RegExp(`^(${FLAGS}|${RECORD})$`, 'i');
// Run on to the time, a course may have any cuts and flags around it.
const COURSE_RUN_ON = new RegExp(`^[ABCFJPQRX]*${COURSE}(?:[ABCFJLMPQRX]|SB|[WN]R)*$`, 'i');
// Set apart it has one at most, or "lap" would be a pool. There SB is a season's best, and SF a semi-final.
const COURSE_APART = new RegExp(`^(?!S[BF]$)${FLAGS}${COURSE}(?:A{1,4}|BB|[BCFP]|${RECORD})?${FLAGS}$`, 'i');
const POOL_OF_LETTER: Record<string, Pool> = { Y: 'SCY', S: 'SCM', L: 'LCM' };

function poolIn(word: string, isRunOn: boolean): Pool | undefined {
    const course = (isRunOn ? COURSE_RUN_ON : COURSE_APART).exec(word)?.[1]?.toUpperCase() ?? '';
    return POOLS.find((pool) => pool === course) ?? POOL_OF_LETTER[course.charAt(0)];
}

export function splitSuffix(text: string): SuffixedTime {
    const [, digits = '', tail = ''] = PARTS.exec(cleanText(text)) ?? [];
    const suffix = tail.replace(SECONDS, '').replace(MINUTES, '');
    const words = (suffix.match(WORDS) ?? []).map((word, index) => ({
        word,
        pool: poolIn(word, index === 0 && suffix.startsWith(word) && !/\s$/.test(digits))
    }));
    return {
        time: digits
            .trim()
            .replace(/\s*(''|")\s*|,/g, '.')
            .replace(/\s*[:;']\s*/g, ':')
            .replace(/^(\d\d?) (\d\d) (\d\d)$/, '$1:$2.$3'),
        isVoid: VOID_CODE.test(suffix) || VOID_PHRASE.test(suffix),
        unit: (SECONDS.test(tail) && 'seconds') || (MINUTES.test(tail) && 'minutes') || null,
        pool: words.find(({ pool }) => pool)?.pool,
        suffix,
        hasProse: words.some(({ word, pool }) => !pool && !PLAIN_WORD.test(word))
    };
}
