import { type DecimalSeparator, formatPoints, formatTime, isOnScale, gradeOf } from '../../../scoring';
import { type Bests, measureAgainst, type ScoredSwim } from '../../../store/compare/scoredSwim';
import { dayOf } from '../../../store/now';
import { dateName } from '../../../wording/dates';
import { letterWithGroup, nextMarkLine } from '../../../wording/marks';
import { counted, DASH, dotted, eventName, groupName, spokenRace, timeOrDash } from '../../../wording/names';
import { caveatOf } from '../../../wording/provenance';

/** What a row is measured against, and how it is written. */
export interface RowContext {
    bests: Bests;
    yardstick: ScoredSwim | null;
    separator: DecimalSeparator;
}

type Part =
    | 'name'
    | 'event'
    | 'details'
    | 'time'
    | 'points'
    | 'letter'
    | 'remark'
    | 'progress'
    | 'nextMark'
    | 'equalTime'
    | 'against'
    | 'spoken';

/** A row of Saved swims, in words. A part that does not apply is empty. */
export type DescribedSwim = Record<Part, string> & { isBest: boolean };

function remarkOn({ race, points, entry }: ScoredSwim): string {
    if (points === null) return 'No table';
    if (!isOnScale(points)) return 'Check the time and event';
    const otherSource = entry.source === race.source ? '' : ` ${entry.source}`;
    return entry.points === points && !otherSource ? '' : `saved as ${entry.points}${otherSource}`;
}

function progressLine(behind: number, lead: number | null, separator: DecimalSeparator): string {
    if (behind > 0) return `${formatTime(behind, separator)} off best`;
    if (lead === null) return '';
    return lead > 0 ? `Best by ${formatTime(lead, separator)}` : 'Equals best';
}

function gainLine(gain: number, separator: DecimalSeparator): string {
    return gain === 0 ? 'level' : `${formatTime(Math.abs(gain), separator)} ${gain > 0 ? 'better' : 'worse'}`;
}

export function describeSwim(
    swim: ScoredSwim,
    { bests, yardstick, separator }: RowContext,
    worksheet?: string
): DescribedSwim {
    const { race, hundredths, points, entry } = swim;
    const marks = gradeOf(race, hundredths);
    const caveat = caveatOf(swim.base);
    const best = swim.counts ? bests.get(swim.series) : undefined;
    const isFastest = best?.fastest === hundredths;
    const measured = yardstick && measureAgainst(swim, yardstick);
    const row = {
        name: entry.name,
        event: `${eventName(race)} ${race.pool}`,
        details: dotted(groupName(race), dateName(dayOf(entry.createdAt)), worksheet),
        time: formatTime(hundredths, separator),
        points: points === null ? DASH : formatPoints(points) + (caveat?.sign ?? ''),
        letter: letterWithGroup(marks) ?? '',
        remark: remarkOn(swim),
        progress: best ? progressLine(hundredths - best.fastest, best.next && best.next - hundredths, separator) : '',
        nextMark: (isFastest && nextMarkLine(marks, separator, true)) || '',
        equalTime: yardstick ? timeOrDash(measured?.equal, separator) : '',
        against: measured && swim !== yardstick ? gainLine(measured.gain, separator) : ''
    };
    const spoken = [
        row.name,
        entry.isTarget && 'target',
        spokenRace(race),
        dateName(dayOf(entry.createdAt)),
        worksheet,
        row.time,
        points !== null && counted(points, 'point'),
        caveat?.phrase,
        row.letter,
        row.remark,
        ...(yardstick ? [measured && `equal to ${row.equalTime}`, row.against] : [row.progress, row.nextMark])
    ];
    return { ...row, isBest: isFastest, spoken: spoken.filter(Boolean).join(', ') };
}
