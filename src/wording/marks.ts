import { type DecimalSeparator, formatTime, type Letter, type Grade, type Standards } from '../scoring';

import { counted, inPhrases } from './names';

export function standardsName({ group }: Standards): string {
    return group.replace('-under', ' & under');
}

export function letterName(letter: Letter | null): string {
    return letter ?? 'Not yet a B';
}

/** `BB · 11-12`, for a swim that has standards and is on the scale. */
export function letterWithGroup({ standards, letter, place }: Grade): string | null {
    return standards && place !== null ? `${letterName(letter)} · ${standardsName(standards)}` : null;
}

/** `an A`, or `a BB`. */
export function withArticle(letter: Letter): string {
    return `${letter.startsWith('A') ? 'an' : 'a'} ${letter}`;
}

/** `1.01 faster is an A`, or where space is short, `1.01 to A`. */
export function nextMarkLine(
    { next }: Pick<Grade, 'next'>,
    separator: DecimalSeparator,
    isShort = false
): string | null {
    if (!next) return null;
    const { name } = next;
    const mark = typeof name === 'number' ? counted(name, 'point') : isShort ? name : withArticle(name);
    return `${formatTime(next.gap, separator)} ${isShort ? 'to' : 'faster is'} ${mark}`;
}

/** `At 13: BB, 4.11 to A`. Where space is short, `3.10 to B` says by itself that there is no letter yet. */
export function nextAgeLine({ nextAge }: Grade, separator: DecimalSeparator, isShort = false): string | null {
    if (!nextAge) return null;
    const next = nextMarkLine(nextAge, separator, true);
    const letter = isShort && next ? nextAge.letter : letterName(nextAge.letter);
    return `At ${nextAge.ageKey}: ${inPhrases(letter, next)}`;
}

/** The letter and the next mark as sentences, to be read or spoken. */
export function gradeSentences(grade: Grade, separator: DecimalSeparator): string[] {
    const { standards, letter, nextAge } = grade;
    const next = nextMarkLine(grade, separator);
    return [
        standards && letter && `It meets the ${standardsName(standards)} ${letter} standard.`,
        next && `${next}.`,
        nextAge && `${nextAgeLine(grade, separator)}.`
    ].filter((sentence) => sentence !== null);
}
