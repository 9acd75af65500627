import {
    type DecimalSeparator,
    equivalentIn,
    formatPoints,
    formatTime,
    type Letter,
    progressOf,
    type Race,
    type Swim
} from '../../../scoring';
import { isSameSwim, type ScoredSwim } from '../../../store/compare/savedSwims';
import { dateName } from '../../../wording/dates';
import { counted, DASH, dotted, eventName, groupName, spokenRace } from '../../../wording/names';

/** A row of Saved swims, in words. */
export interface DescribedSwim {
    event: string;
    note: string;
    /** Gender, age and date. */
    details: string;
    time: string;
    points: string;
    letter: Letter | null;
    /** What was scored afresh. */
    remark: string;
    equalTime: string;
    gap: string;
    spoken: string;
}

function remarkOn({ race, points, entry }: ScoredSwim, converter: Race): string {
    if (points === null) return 'No table';
    const differs = entry && (entry.points !== points || entry.source !== race.source);
    const saved =
        entry && differs && `saved as ${entry.points}${entry.source === race.source ? '' : ` ${entry.source}`}`;
    return dotted(race.source !== converter.source && `on ${race.source}`, saved);
}

function gapBetween(equal: number | null, own: Swim | null, separator: DecimalSeparator): string {
    if (equal === null || !own) return '';
    const gap = own.hundredths - equal;
    return gap === 0 ? 'the same' : `${formatTime(Math.abs(gap), separator)} ${gap > 0 ? 'faster' : 'slower'}`;
}

export function describeSwim(
    swim: ScoredSwim,
    converter: Race,
    own: Swim | null,
    separator: DecimalSeparator
): DescribedSwim {
    const { race, hundredths, points, entry } = swim;
    const equal = equivalentIn({ race, hundredths }, converter).hundredths;
    const row = {
        event: dotted(eventName(race), race.pool),
        note: entry?.note ?? '',
        details: dotted(groupName(race), entry ? dateName(entry.createdAt) : 'not saved here'),
        time: formatTime(hundredths, separator),
        points: points === null ? DASH : formatPoints(points),
        letter: progressOf(race, hundredths).letter,
        remark: remarkOn(swim, converter),
        equalTime: equal === null ? DASH : formatTime(equal, separator),
        gap: isSameSwim(swim, own) ? 'on the Converter' : gapBetween(equal, own, separator)
    };
    const spoken = [
        row.note,
        spokenRace(race),
        entry && dateName(entry.createdAt),
        row.time,
        points !== null && counted(points, 'point'),
        row.letter,
        row.remark,
        equal !== null && `equal to ${row.equalTime}`,
        row.gap
    ];
    return { ...row, spoken: spoken.filter(Boolean).join(', ') };
}
