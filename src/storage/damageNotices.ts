import { noticeRaised } from '../store/notices';
import type { AppDispatch } from '../store/store';
import { counted } from '../wording/names';

import type { StoredWorksheet } from './formats';

const KEPT = 'The damaged original is kept aside.';

export const DAMAGE_NOTICE = `Some saved data was damaged, and what could be read is restored. ${KEPT}`;

export function reportDamage(dispatch: AppDispatch, text = DAMAGE_NOTICE): void {
    dispatch(noticeRaised({ tone: 'problem', text }));
}

/** Counts by two fields of an entry, since the damage may have taken either. */
function swimsIn(text: string): number {
    return Math.max(...['"id":', '"timeHundredths":'].map((field) => text.split(field).length - 1));
}

export function worksheetDamage(text: string, { name, entries }: StoredWorksheet): string {
    const lost = swimsIn(text) - entries.length;
    const restored = `${counted(entries.length, 'swim')} restored`;
    // Text that was cut short does not say how much followed.
    if (!text.endsWith('}'))
        return `“${name}” was cut short: ${restored}, and any later ones could not be read. ${KEPT}`;
    return `“${name}” was damaged: ${restored}${lost > 0 ? `, and ${lost} could not be read` : ''}. ${KEPT}`;
}
