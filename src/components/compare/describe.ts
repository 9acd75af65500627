import { type DecimalSeparator, type Equivalent, formatTime } from '../../scoring';
import { DASH } from '../../wording/names';
import { type Caveat, caveatOf } from '../../wording/provenance';

export interface Described {
    text: string;
    spoken: string;
    caveat: Caveat | null;
}

/** An equal time as Compare shows and speaks it. */
export function describeTime({ base, hundredths }: Equivalent, separator: DecimalSeparator): Described {
    if (hundredths === null) return { text: DASH, spoken: base ? 'no time' : 'no table', caveat: null };
    const text = formatTime(hundredths, separator);
    const caveat = caveatOf(base);
    return { text, spoken: caveat ? `${text}, ${caveat}` : text, caveat };
}
