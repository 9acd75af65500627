import { cleanText } from './cleanText';
import { MAX_POINTS, MAX_TEXT_LENGTH, MIN_POINTS } from './limits';

export type ParsedPoints =
    { kind: 'valid'; points: number; clamped: boolean } | { kind: 'incomplete' | 'invalid'; reason: string };

const UNIT = /\s*(p|pts?|points?)\.?$/i;
const THOUSANDS = /^(\d)[, ](\d{3})$/;

/** Reads points as people type or paste them, clamped to the range that can be locked. Never throws. */
export function parsePoints(text: string): ParsedPoints {
    const digits = cleanText(text).replace(UNIT, '').replace(THOUSANDS, '$1$2');
    if (text.length > MAX_TEXT_LENGTH || !/^[+-]?\d*$/.test(digits)) {
        return { kind: 'invalid', reason: 'Points are a whole number' };
    }
    if (!/\d/.test(digits)) return { kind: 'incomplete', reason: 'Incomplete: type the points' };
    const points = Math.min(MAX_POINTS, Math.max(MIN_POINTS, Number(digits)));
    return { kind: 'valid', points, clamped: points !== Number(digits) };
}
