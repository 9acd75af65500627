import { createSelector } from '@reduxjs/toolkit';

import { type DecimalSeparator, formatPoints, formatTime, gradeOf, letterIn, standardsOf } from '../../../scoring';
import type { History } from '../../../store/compare/history';
import { selectHistory, selectYardstick } from '../../../store/compare/savedSwims';
import { measureAgainst, type ScoredSwim } from '../../../store/compare/scoredSwim';
import { selectSeparator } from '../../../store/settings';
import { type BySwimmer, selectSwimmerOf, type Swimmer } from '../../../store/swimmers/selectors';
import { dateName } from '../../../wording/dates';
import { letterWithGroup, nextMarkLine, standardsName } from '../../../wording/marks';
import { counted, DASH, eventName, groupName, inPhrases, spokenRace, timeOrDash } from '../../../wording/names';
import { caveatOf } from '../../../wording/provenance';
import { progressLine, verdictLine } from '../../../wording/savedSwims';
import { CHECK_SWIM } from '../../../wording/worksheets';

/** What a row is measured against, and how it is written. */
export interface RowContext {
    history: History;
    swimmerOf: BySwimmer<Swimmer | undefined>;
    yardstick: ScoredSwim | null;
    separator: DecimalSeparator;
}

type Swum = 'name' | 'group' | 'event' | 'date' | 'time' | 'points' | 'letter' | 'remark' | 'spoken';
type Compared = 'progress' | 'nextMark' | 'markTime' | 'equalTime' | 'equalLetter' | 'against';

/** A row of Saved swims, in words. A part that does not apply is empty. */
export type DescribedSwim = Record<Swum | Compared, string> & { isBest: boolean };

export const selectRowContext = createSelector(
    [selectHistory, selectSwimmerOf, selectYardstick, selectSeparator],
    (history, swimmerOf, yardstick, separator): RowContext => ({ history, swimmerOf, yardstick, separator })
);

function remarkOn({ race, points, isOffScale, entry }: ScoredSwim): string {
    if (points === null) return 'No table';
    if (isOffScale) return CHECK_SWIM;
    const otherSource = entry.source === race.source ? '' : ` ${entry.source}`;
    return entry.points === points && !otherSource ? '' : `saved as ${entry.points}${otherSource}`;
}

function describeAim(swim: ScoredSwim, { history, separator }: RowContext): Record<'nextMark' | 'markTime', string> {
    const aim = history.aim(swim);
    if (!aim) return { nextMark: '', markTime: '' };
    const standards = typeof aim.next.name === 'string' && standardsOf(aim.race);
    const best = aim.best === swim ? '' : `Best ${formatTime(aim.best.hundredths, separator)}: `;
    return {
        nextMark: `${best}${nextMarkLine(aim, separator, true)}`,
        markTime: `${standards ? standardsName(standards) : groupName(aim.race)}: ${formatTime(aim.next.hundredths, separator)}`
    };
}

export function describeSwim(swim: ScoredSwim, context: RowContext, worksheet?: string): DescribedSwim {
    const { history, swimmerOf, yardstick, separator } = context;
    const { race, hundredths, points, entry, likelyAge } = swim;
    const caveat = caveatOf(swim.base);
    const progress = history.progress(swim);
    const measured = yardstick && measureAgainst(swim, yardstick);
    const row = {
        name: swimmerOf(swim.swimmerKey)?.name ?? entry.name,
        group: likelyAge ? `${race.gender} about ${likelyAge}` : groupName(race),
        event: `${eventName(race)} ${race.pool}`,
        date: dateName(swim.day),
        time: formatTime(hundredths, separator),
        points: points === null ? DASH : formatPoints(points) + (caveat?.sign ?? ''),
        letter: letterWithGroup(gradeOf(race, hundredths)) ?? '',
        remark: remarkOn(swim),
        progress: progress ? progressLine(hundredths, progress, separator) : '',
        isBest: progress?.isBest ?? false,
        ...describeAim(swim, context),
        equalTime: yardstick ? timeOrDash(measured?.equal, separator) : '',
        equalLetter: (measured && letterIn(yardstick.race, measured.equal)) ?? '',
        against: measured && swim !== yardstick ? verdictLine(measured.gain, separator) : ''
    };
    const spoken = inPhrases(
        row.name,
        entry.isTarget && 'target',
        spokenRace(entry),
        likelyAge && `about ${likelyAge}`,
        row.date,
        worksheet,
        row.time,
        points !== null && counted(points, 'point'),
        caveat?.phrase,
        row.letter,
        row.remark,
        ...(yardstick
            ? [measured && `equal to ${row.equalTime}`, row.equalLetter, row.against]
            : [row.progress, row.isBest && 'best', row.nextMark, row.markTime])
    );
    return { ...row, spoken };
}
