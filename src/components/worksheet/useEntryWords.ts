import { baseTimeOf, formatTime, gradeOf } from '../../scoring';
import { useAppSelector } from '../../store/hooks';
import { dayBorne } from '../../store/now';
import { selectSeparator } from '../../store/settings';
import { nameKeyOf } from '../../store/swimmers/names';
import { selectSpelling } from '../../store/swimmers/selectors';
import { isOffScale, isOnCurrentEdition, type WaitingEntry } from '../../store/worksheets/model';
import { selectWorksheet } from '../../store/worksheets/selectors';
import { dateName } from '../../wording/dates';
import { letterWithGroup } from '../../wording/marks';
import { counted, dotted, eventName, inPhrases, SCALE_NAMES, spokenRace } from '../../wording/names';
import { caveatOf, pastEditionName } from '../../wording/provenance';
import { CHECK_SWIM } from '../../wording/worksheets';

export type EntryWords = Record<
    'name' | 'note' | 'event' | 'details' | 'time' | 'points' | 'letter' | 'spoken',
    string
> & { badges: Record<string, string | false> };

/** A worksheet's row, to be shown and spoken. A part that does not apply is empty, and its badges go by their test ids. */
export function useEntryWords(entry: WaitingEntry, worksheetId = ''): EntryWords {
    const { source, category, timeHundredths, createdAt } = entry;
    const day = useAppSelector((state) => selectWorksheet(state, worksheetId)?.day);
    const separator = useAppSelector(selectSeparator);
    const isCurrent = isOnCurrentEdition(entry);
    const name = useAppSelector((state) => selectSpelling(state, entry));
    const note = nameKeyOf(entry.note) === nameKeyOf(name) ? '' : entry.note;
    const time = formatTime(timeHundredths, separator);
    const points = counted(entry.points, 'point');
    const letter = letterWithGroup(gradeOf(entry, timeHundredths)) ?? '';
    const date = dateName(dayBorne(day, createdAt));
    const badges = {
        'version-badge': !isCurrent && pastEditionName(entry.tableVersion),
        'target-badge': entry.isTarget && 'Target',
        'off-scale-badge': isOffScale(entry, entry.points) && CHECK_SWIM
    };
    return {
        name,
        note,
        time,
        points,
        letter,
        badges,
        event: dotted(eventName(entry), entry.pool),
        details: dotted(source, category !== 'Open' && category, isCurrent && caveatOf(baseTimeOf(entry))?.word, date),
        spoken: inPhrases(
            name,
            spokenRace(entry),
            time,
            points,
            letter,
            SCALE_NAMES[source],
            ...Object.values(badges),
            date,
            note
        )
    };
}
