import { type DecimalSeparator, formatPoints, type Letter, MAX_POINTS } from '../../../scoring';
import type { Cell } from '../../../store/compare/columns';
import { DASH, inPhrases, timeOrDash } from '../../../wording/names';
import { caveatOf, signOfAge } from '../../../wording/provenance';

export interface Described {
    text: string;
    spoken: string;
    /** Stands for a caveat about the base time. One about the whole age is on that age's name instead. */
    sign: string;
    letter: Letter | null;
}

/** A figure as Compare shows and speaks it. One that was given, and not worked out, has no caveat. */
export function describeCell(
    { race, base, hundredths, points, letter }: Cell,
    separator: DecimalSeparator,
    isGiven = false
): Described {
    const text = points === null ? timeOrDash(hundredths, separator) : formatPoints(points, MAX_POINTS);
    if (text === DASH) return { text, spoken: base ? 'no time' : 'no table', sign: '', letter };
    const caveat = isGiven ? null : caveatOf(base);
    return {
        text,
        spoken: inPhrases(points === null ? text : `${text} points`, letter, caveat?.phrase),
        sign: caveat && caveat.sign !== signOfAge(race) ? caveat.sign : '',
        letter
    };
}
