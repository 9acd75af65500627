import {
    type BaseTime,
    baseTimeOf,
    categoryOf,
    type DecimalSeparator,
    formatTime,
    letterOf,
    LETTERS,
    MAX_POINTS,
    type Pool,
    powerPointsIn,
    progressOf,
    type Race,
    standardsOf
} from '../scoring';

import { progressSentences, standardsName } from './marks';
import { counted, eventName, groupName } from './names';
import { DERIVATIONS, editionOf, NO_TABLE, whyNoTable } from './provenance';

export interface Passage {
    heading: string;
    text: string;
}

/** A race, and its time and points where there are any. */
export interface Score {
    race: Race;
    hundredths: number | null;
    points: number | null;
}

interface Subject extends Score {
    base: BaseTime;
    separator: DecimalSeparator;
}

const POOL_SIZES: Record<Pool, string> = { SCY: '25-yard', SCM: '25-metre', LCM: '50-metre' };

function sentences(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(' ');
}

function meaning({ race, base, hundredths, points, separator }: Subject): Passage {
    const swim = `${groupName(race)} ${eventName(race)} in a ${POOL_SIZES[race.pool]} pool`;
    const yardstick = `a 1000-point swim: ${formatTime(base.hundredths, separator)}, about record level for ${swim}`;
    if (hundredths === null || points === null || points > MAX_POINTS) {
        return { heading: 'What points mean', text: `Points say how near a time is to ${yardstick}.` };
    }
    const percent = Math.round((100 * Math.abs(hundredths - base.hundredths)) / base.hundredths);
    const gap = percent === 0 ? 'within 1% of' : `${percent}% ${points < 1000 ? 'slower' : 'faster'} than`;
    return {
        heading: `What ${counted(points, 'point')} means`,
        text: sentences(
            `${formatTime(hundredths, separator)} is ${gap} ${yardstick}.`,
            ...progressSentences(progressOf(race, hundredths), separator)
        )
    };
}

function standards({ race, hundredths, points, separator }: Subject): Passage[] {
    return standardsOf(race).map((each) => {
        const times = each.times.map((time, index) => `${LETTERS[index]}\u00a0${formatTime(time, separator)}`);
        const isScored = hundredths !== null && points !== null && points <= MAX_POINTS;
        const verdict = isScored && `: ${letterOf(each, hundredths) ?? 'not yet a B'}`;
        return {
            heading: `USA Swimming’s ${standardsName(each)} standards${verdict || ''}`,
            text: sentences(`${times.join(', ')}.`, each.group && 'Most meets print these age-group standards.')
        };
    });
}

function masters({ race, base, separator }: Subject): Passage[] {
    if (categoryOf(race.ageKey) !== 'Masters') return [];
    const age = `Use the swimmer’s age ${race.pool === 'SCY' ? 'on the day' : 'on 31 December'}.`;
    if (race.source === 'WA') {
        const text = `A meet may print other points: some freeze the records each year, and some use Open or national tables. ${age} Swimmers of 19 to 24 use Open.`;
        return [{ heading: 'At a Masters meet', text }];
    }
    const curve = `The curve through all the bands’ records gives ${formatTime(base.hundredths, separator)}, so that one great swimmer does not make a band harder than a younger one.`;
    const heading = `The record is ${formatTime(base.record ?? base.hundredths, separator)}`;
    return [{ heading, text: sentences(base.record ? curve : 'At this age it is the base time itself.', age) }];
}

function formula({ base, separator }: Subject): Passage {
    return {
        heading: `1000 points = ${formatTime(base.hundredths, separator)}`,
        text: sentences(
            editionOf(base)?.origin,
            ...base.derivations.map((rule) => DERIVATIONS[rule]),
            'Points are 1000 × (this base time ÷ the swim’s time)³, rounded down.'
        )
    };
}

function powerPoints({ race, base }: Subject): Passage[] {
    if (powerPointsIn(race, base.hundredths) === null) return [];
    const text =
        'USA Swimming’s Power Points are another scale, which weighs events differently. They can be above or below this score by 150 or more, and are usually well below it for slower swims. The figure shown is fitted to published results.';
    return [{ heading: 'Why Power Points differ', text }];
}

const COMPARING: Passage = {
    heading: 'Other ages and pools',
    text: 'Equal points are the same level, not a forecast. They do not say what a swimmer will do at another age, and across pools they are not a meet’s entry-time conversion.'
};

/** What a score means and stands on, in plain words, and only what concerns its race. */
export function explainScore(score: Score, separator: DecimalSeparator): Passage[] {
    const base = baseTimeOf(score.race);
    if (!base) return [{ heading: NO_TABLE, text: `${whyNoTable(score.race)}.` }, COMPARING];
    const subject = { ...score, base, separator };
    return [meaning, standards, masters, formula, powerPoints].flatMap((write) => write(subject)).concat(COMPARING);
}
