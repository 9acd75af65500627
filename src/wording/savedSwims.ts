import { type AgeKey, type DecimalSeparator, formatTime, type Race, type Source } from '../scoring';

import { ageName, counted, raceName } from './names';
import { whyNoTable } from './provenance';
import { CHECK_SWIM } from './worksheets';

export const YARDSTICK_HINT = 'Tap a swim to measure the others against it.';
export const NO_YARDSTICK = `This swim is off the scale, and compares with nothing. ${CHECK_SWIM}.`;
export const NEEDS_NAME = 'Progress needs a name: tick swims in their worksheet to name them at once.';
export const ORDER_DETAILS = {
    points: 'Highest first',
    event: 'Stroke, then distance',
    drop: 'Biggest drop first',
    mark: 'Nearest a mark first'
};

export const noSwimsIn = (name: string): string => `“${name}” has no saved swims yet.`;
export const whyOtherScale = (lacking: Race, source: Source): string =>
    `${whyNoTable(lacking)}, so all are scored under ${source}.`;

export function unreadWorksheets(count: number, isNewer: boolean): string {
    const remedy = isNewer ? ' Update the app, or delete what a newer version saved.' : '';
    return `${counted(count, 'worksheet')} could not be read, so some swims and all progress are missing.${remedy}`;
}

function gapLine(gain: number, [ahead, behind, even]: [string, string, string], separator: DecimalSeparator): string {
    return gain === 0 ? even : `${formatTime(Math.abs(gain), separator)} ${gain > 0 ? ahead : behind}`;
}

export function progressLine(
    hundredths: number,
    { earlierBest, firstAt }: { earlierBest: number | null; firstAt: AgeKey | null },
    separator: DecimalSeparator
): string {
    if (earlierBest === null) return firstAt ? `First at ${ageName(firstAt)}` : 'First swim';
    return gapLine(earlierBest - hundredths, ['faster', 'slower', 'No change'], separator);
}

export const verdictLine = (gain: number | null, separator: DecimalSeparator): string =>
    gain === null ? 'about level' : gapLine(gain, ['better', 'worse', 'level'], separator);

export const equalTimesIn = (race: Race): string => `Equal for its age in ${raceName(race)}`;
