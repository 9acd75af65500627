import { type DecimalSeparator, formatTime, isOverScale, isSameEvent, type Race } from '../scoring';

import { OVER_SCALE_HINT } from './converter';
import { counted, dotted, eventName, swimName, tableApart } from './names';

export const FIRST_WORKSHEET_NAME = 'My swims';
export const CHECK_SWIM = 'Check the time and event';
export const NOT_READ = { loading: 'Reading…', failed: 'Could not be read', newer: 'Saved by a newer version' };
export const BLANK_NAME = 'Enter a name. It cannot be empty or only spaces.';
export const UNFINISHED_DATE = 'Finish the date, or remove it.';
export const DATE_TOO_FAR = 'That is over a month ahead. Check the year.';
export const NOT_REPLACED = 'Not replaced: that swim has been deleted.';

/** What stands in for a list of swims, by how it was read. */
export const NOTHING_LISTED = {
    loading: 'Reading your swims…',
    failed: 'Your saved swims could not be read. They are left as they are.',
    newer: 'A newer version of the app saved these swims. Update to open them.',
    ready: 'No swims saved yet — tap Save on the Converter.'
};

export const kindOf = ({ isTarget }: { isTarget: boolean }): string => (isTarget ? 'target' : 'swim');

export function swimsAndTargets(entries: { isTarget: boolean }[]): string {
    const targets = entries.filter(({ isTarget }) => isTarget).length;
    const swims = counted(entries.length - targets, 'swim');
    if (targets === 0) return swims;
    return targets === entries.length ? counted(targets, 'target') : `${swims} and ${counted(targets, 'target')}`;
}

export const tooLong = (what: string, limit: number, length: number): string =>
    `A ${what} can have ${limit} characters, and this one has ${length}.`;

export const tooManyWorksheets = (limit: number): string =>
    `You have reached the limit of ${limit} worksheets. Delete one to make room.`;

export function worksheetFull(name: string, limit: number, leftOut: number, wanted: number): string {
    return `${wanted > 1 ? `${counted(leftOut, 'swim')} not` : 'Not'} saved: ${name} has reached the limit of ${limit} swims.`;
}

type Saved = Race & { timeHundredths: number; points: number; isTarget: boolean };

const withHint = (text: string, { points }: Saved): string =>
    isOverScale(points) ? `${text}. ${OVER_SCALE_HINT}` : text;

export const savedTo = (name: string, date: string | null, swim: Saved): string =>
    withHint(`Saved to ${name}${date ? ` (${date})` : ''}${swim.isTarget ? ' as a target' : ''}`, swim);

/** `entries` is `null` where they could not be read. */
export function deletionWarning(name: string, entries: { isTarget: boolean }[] | null): string {
    const contents = entries ? ` and its ${swimsAndTargets(entries)}` : ' could not be read. It and any swims in it';
    return `“${name}”${entries?.length === 0 ? '' : contents} will be deleted. This cannot be undone.`;
}

/** The swim as it was, and then its time and whatever else has changed. */
export function replaced(was: Saved, is: Saved, separator: DecimalSeparator): string {
    const swim = dotted(
        formatTime(is.timeHundredths, separator),
        !isSameEvent(is, was) && eventName(is),
        tableApart(is, was)
    );
    return withHint(`Replaced ${swimName(was, separator)} with ${swim}`, is);
}

export function deleted(entry: Saved & { name: string }, separator: DecimalSeparator): string {
    return dotted(
        `Deleted ${entry.isTarget ? 'target ' : ''}${eventName(entry)}`,
        formatTime(entry.timeHundredths, separator),
        entry.name
    );
}
