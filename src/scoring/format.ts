import { MAX_SHOWN_POINTS } from './limits';
import { splitDigits } from './parseTime';

export const DECIMAL_SEPARATORS = ['.', ','] as const;

export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

function joinParts(minutes: string, seconds: string, fraction: string, separator: DecimalSeparator): string {
    return `${minutes ? `${minutes}:${seconds.padStart(2, '0')}` : seconds}${separator}${fraction.padStart(2, '0')}`;
}

export function formatTime(hundredths: number, separator: DecimalSeparator = '.'): string {
    const minutes = Math.floor(hundredths / 6000);
    const seconds = Math.floor(hundredths / 100) % 60;
    return joinParts(minutes ? String(minutes) : '', String(seconds), String(hundredths % 100), separator);
}

/** Shows a time that is still being typed: bare digits fill from the right, and anything else stays as it is. */
export function formatTypedTime(keys: string, separator: DecimalSeparator = '.'): string {
    return /^\d+$/.test(keys) ? joinParts(...splitDigits(keys), separator) : keys.replace(/\.(?=\d*$)/, separator);
}

export function formatPoints(points: number): string {
    return points > MAX_SHOWN_POINTS ? `${MAX_SHOWN_POINTS}+` : String(points);
}
