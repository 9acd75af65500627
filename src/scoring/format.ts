import { MAX_SHOWN_POINTS } from './limits';

export const DECIMAL_SEPARATORS = ['.', ','] as const;

export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** Splits bare digits from the right into minutes, seconds and hundredths. */
export function splitDigits(digits: string): [string, string, string] {
    const significant = digits.replace(/^0+/, '').padStart(3, '0');
    return [significant.slice(0, -4), significant.slice(-4, -2), significant.slice(-2)];
}

function joinParts(minutes: string, seconds: string, fraction: string, separator: DecimalSeparator): string {
    return `${minutes ? `${minutes}:${seconds.padStart(2, '0')}` : seconds}${separator}${fraction.padStart(2, '0')}`;
}

export function formatTime(hundredths: number, separator: DecimalSeparator = '.'): string {
    const hours = Math.floor(hundredths / 360000);
    const minutes = String(Math.floor(hundredths / 6000) % 60);
    const lead = hours ? `${hours}:${minutes.padStart(2, '0')}` : minutes.replace(/^0$/, '');
    return joinParts(lead, String(Math.floor(hundredths / 100) % 60), String(hundredths % 100), separator);
}

/** Shows a time that is still being typed: bare digits fill from the right, and anything else stays as it is. */
export function formatTypedTime(keys: string, separator: DecimalSeparator = '.'): string {
    return /^\d+$/.test(keys) ? joinParts(...splitDigits(keys), separator) : keys.replace(/\.(?=\d*$)/, separator);
}

export function formatPoints(points: number, highest = MAX_SHOWN_POINTS): string {
    return points > highest ? `${highest}+` : String(points);
}
