import { counted } from './names';

export const SAVE_FAILED = "Couldn't save — storage full or unavailable";
export const NOT_DELETED = `${SAVE_FAILED}. The worksheet was not deleted.`;
export const UNSAVED_CHANGES = 'Changes are not saved yet. Keep the app open.';
export const ONLY_SWIMS_KEPT = 'Changes are not saved yet, and only new swims will be kept.';
export const NEWER_FORMAT = "Couldn't save — this needs a newer version of the app";
export const READ_FAILED = 'Some saved data could not be read. It has been left as it is.';

export const STORAGE_LOST = 'This browser found its storage damaged and emptied it, so the swims saved here are lost.';

export const worksheetGone = (name: string): string =>
    `“${name}” is no longer in storage, so it has been taken off the list.`;

const KEPT = 'The damaged original is kept aside.';

export const DAMAGE_NOTICE = `Some saved data was damaged, and what could be read is restored. ${KEPT}`;

/** Counts the swims in the text by two fields of an entry, since the damage may have taken either. */
export function worksheetDamage(text: string, name: string, kept: number): string {
    const lost = Math.max(...['"id":', '"timeHundredths":'].map((field) => text.split(field).length - 1)) - kept;
    const restored = `${counted(kept, 'swim')} restored`;
    // Text that was cut short does not say how much followed.
    if (!text.endsWith('}'))
        return `“${name}” was cut short: ${restored}, and any later ones could not be read. ${KEPT}`;
    return `“${name}” was damaged: ${restored}${lost > 0 ? `, and ${lost} could not be read` : ''}. ${KEPT}`;
}
