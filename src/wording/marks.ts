import { type DecimalSeparator, formatTime, type Progress, type Standards } from '../scoring';

export function standardsName({ group }: Standards): string {
    return group === null ? 'single-age' : group.replace('-under', '-and-under');
}

/** `0.91 faster is an A`, or `0.02 faster is 800`. */
export function nextMarkLine({ next }: Progress, separator: DecimalSeparator): string | null {
    if (!next) return null;
    const { name, gap } = next;
    const mark = typeof name === 'number' ? name : `${name.startsWith('A') ? 'an' : 'a'} ${name}`;
    return `${formatTime(gap, separator)} faster is ${mark}`;
}

/** The letter and the next mark as sentences, to be read or spoken. */
export function progressSentences(progress: Progress, separator: DecimalSeparator): string[] {
    const { standards, letter } = progress;
    const next = nextMarkLine(progress, separator);
    return [
        standards && letter && `It meets the ${standardsName(standards)} ${letter} standard.`,
        next && `${next}${typeof progress.next?.name === 'number' ? ' points' : ''}.`
    ].filter((sentence) => sentence !== null);
}
