import { type DecimalSeparator, formatTime, type Letter, type Grade, type Standards } from '../scoring';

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
export function nextMarkLine({ next }: Grade, separator: DecimalSeparator, isShort = false): string | null {
    if (!next) return null;
    const { name } = next;
    const gap = formatTime(next.gap, separator);
    return isShort ? `${gap} to ${name}` : `${gap} faster is ${typeof name === 'number' ? name : withArticle(name)}`;
}

/** `At 13: BB`. */
export function nextAgeLine({ nextAge }: Grade): string | null {
    return nextAge && `At ${nextAge.ageKey}: ${nextAge.letter ?? 'not yet a B'}`;
}

/** The letter and the next mark as sentences, to be read or spoken. */
export function gradeSentences(grade: Grade, separator: DecimalSeparator): string[] {
    const { standards, letter, nextAge } = grade;
    const next = nextMarkLine(grade, separator);
    return [
        standards && letter && `It meets the ${standardsName(standards)} ${letter} standard.`,
        next && `${next}${typeof grade.next?.name === 'number' ? ' points' : ''}.`,
        nextAge && `${nextAgeLine(grade)}.`
    ].filter((sentence) => sentence !== null);
}
