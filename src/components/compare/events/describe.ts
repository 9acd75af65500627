import { type DecimalSeparator, type Equivalent, formatPoints, formatTime, MAX_POINTS } from '../../../scoring';
import type { Cell, ColumnKind } from '../../../store/compare/columns';
import { DASH } from '../../../wording/names';
import { CAVEAT_SIGNS, caveatOf } from '../../../wording/provenance';

export interface Described {
    text: string;
    spoken: string;
    /** Marks a derived or estimated base time. */
    sign: string;
}

/** An equal time as Compare shows and speaks it. */
export function describeTime({ base, hundredths }: Equivalent, separator: DecimalSeparator): Described {
    if (hundredths === null) return { text: DASH, spoken: base ? 'no time' : 'no table', sign: '' };
    const text = formatTime(hundredths, separator);
    const caveat = caveatOf(base);
    return { text, spoken: caveat ? `${text}, ${caveat}` : text, sign: caveat ? CAVEAT_SIGNS[caveat] : '' };
}

export function describeCell(cell: Cell, kind: ColumnKind, separator: DecimalSeparator): Described {
    if (cell.points === null)
        return describeTime(kind === 'sameTime' && cell.hundredths ? { ...cell, base: null } : cell, separator);
    const text = formatPoints(cell.points, MAX_POINTS);
    return { text, spoken: `${text} points`, sign: '' };
}
