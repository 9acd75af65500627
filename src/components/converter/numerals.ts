import type { Size } from '../../hooks/useSize';
import type { Field } from '../../store/selection/state';

// Widths in the widest of the bold system typefaces.
const DIGIT_EMS = 0.64;
const SEPARATOR_EMS = 0.32;

const LONGEST: Record<Field, string> = { time: '59:59.99', points: '1500' };

export function emsOf(text: string): number {
    return [...text].reduce((ems, character) => ems + (':.,'.includes(character) ? SEPARATOR_EMS : DIGIT_EMS), 0);
}

/** The largest numerals at which any value of a field fits its box, so that they keep their size as it is typed. */
export function fitNumerals(field: Field, box: Size, share: number): { fontSize: number; width: number } {
    const ems = emsOf(LONGEST[field]);
    const fontSize = Math.floor(Math.min(box.height, (box.width * share) / ems));
    return { fontSize, width: share === 1 ? box.width : Math.ceil(fontSize * ems) };
}
