import {
    type BaseTime,
    baseTimeOf,
    categoryOf,
    type DecimalSeparator,
    formatTime,
    type Grade,
    gradeOf,
    isOnScale,
    letterOf,
    LETTERS,
    MAX_POINTS,
    offersPool,
    powerPointsIn,
    type Race,
    singleAgeTimesOf
} from '../scoring';

import { letterName, gradeSentences, standardsName, withArticle } from './marks';
import { counted, DASH, eventName, groupName, POOL_SIZES } from './names';
import { CAVEATS, editionOf, NO_TABLE, RAW_RECORDS, signedNote, whyNoTable } from './provenance';

export interface Passage {
    heading: string;
    text: string;
}

/** A race, and its time and points where there are any. */
interface Score {
    race: Race;
    hundredths: number | null;
    points: number | null;
}

interface Subject {
    race: Race;
    base: BaseTime;
    /** `null` unless there is one on the scale. */
    swim: { hundredths: number; points: number } | null;
    grade: Grade;
    separator: DecimalSeparator;
}

export const LEGEND: Passage = {
    heading: 'Reading the comparison',
    text: [
        ...Object.values(CAVEATS).map(signedNote),
        `${DASH}\u00a0There is no table, or the time would pass an hour. Tap a dash to see which.`,
        `The last column has the locked points, or what the locked time would score in each event. ${MAX_POINTS}+ is off the scale.`,
        'Youth ages always use the USA tables, as World Aquatics has none.',
        RAW_RECORDS
    ].join('\n\n')
};

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'highest'];
const LEVELS = 'USA Swimming’s six levels';

function sentences(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(' ');
}

function letters({ race, swim, grade, separator }: Subject): Passage[] {
    const { standards, letter } = grade;
    if (!standards) return [];
    const group = standardsName(standards);
    const times = standards.times.map((time, index) => `${LETTERS[index]}\u00a0${formatTime(time, separator)}`);
    const ownAge = singleAgeTimesOf(race);
    const ownLetter = swim && ownAge && letterOf(ownAge, swim.hundredths);
    return [
        {
            heading: `What ${swim ? `“${letterName(letter)}”` : 'the letter'} means`,
            text: sentences(
                `${letter ?? 'B'} is the ${ORDINALS[LETTERS.indexOf(letter ?? 'B')]} of ${LEVELS}, which meets print beside a time.`,
                `For ${race.gender} ${group} they are ${times.join(', ')}.`,
                ...gradeSentences(grade, separator)
            )
        },
        {
            heading: 'Why the points and the letter can differ',
            text: sentences(
                `The points are for age ${race.ageKey} alone, and the letter is for the whole ${group} group.`,
                'So a younger swimmer’s BB can score more than an older one’s A.',
                ownLetter && `On the standards for age ${race.ageKey} alone, this time is ${withArticle(ownLetter)}.`
            )
        }
    ];
}

function points({ race, base, swim, grade, separator }: Subject): Passage {
    const event = `${groupName(race)} ${eventName(race)} in a ${POOL_SIZES[race.pool]} pool`;
    const best = `a 1000-point swim: ${formatTime(base.hundredths, separator)}, about record level for ${event}`;
    const whose = race.source === 'USA' && 'This scale is the app’s own, and no meet prints it.';
    if (!swim)
        return { heading: 'What points mean', text: sentences(`Points say how near a time is to ${best}.`, whose) };
    const percent = Math.round((100 * Math.abs(swim.hundredths - base.hundredths)) / base.hundredths);
    const gap = percent === 0 ? 'within 1% of' : `${percent}% ${swim.points < 1000 ? 'slower' : 'faster'} than`;
    return {
        heading: `What ${counted(swim.points, 'point')} means`,
        text: sentences(
            `${formatTime(swim.hundredths, separator)} is ${gap} ${best}.`,
            whose,
            ...(grade.standards ? [] : gradeSentences(grade, separator))
        )
    };
}

function age({ race }: Subject): Passage {
    const YOUNG_MASTERS = 'Masters swimmers of 19 to 24 use Open.';
    const rules = {
        Youth: 'Use the child’s age on the meet’s first day.',
        Open: `Open is one table for all ages. ${YOUNG_MASTERS}`,
        Masters: `Use the swimmer’s age ${race.pool === 'SCY' ? 'on the day' : 'on 31 December'}. ${YOUNG_MASTERS}`
    };
    return { heading: 'Which age', text: rules[categoryOf(race.ageKey)] };
}

function otherScores({ race, base }: Subject): Passage[] {
    const category = categoryOf(race.ageKey);
    const text = sentences(
        powerPointsIn(race, base.hundredths) !== null &&
            'USA Swimming’s Power Points weigh events differently. They can be above or below this score by 150 or more, and are usually well below it for slower swims. The figure shown is fitted to published results.',
        category === 'Youth' &&
            offersPool('WA', race.pool) &&
            'World Aquatics (WA) points, which European clubs use, measure a child against the adults’ world record.',
        category === 'Masters' &&
            race.source === 'WA' &&
            'A Masters meet may print other points: some freeze the records each year, and some use Open or national tables.'
    );
    return text ? [{ heading: 'Other scores', text }] : [];
}

const COMPARING: Passage = {
    heading: 'Other ages and pools',
    text: 'Equal points are the same level, not a forecast. They do not say what a swimmer will do at another age, and across pools they are not a meet’s entry-time conversion.'
};

function formula({ race, base, separator }: Subject): Passage {
    return {
        heading: `1000 points = ${formatTime(base.hundredths, separator)}`,
        text: sentences(
            editionOf(base)?.origin,
            race.source === 'WA' && categoryOf(race.ageKey) === 'Masters' && RAW_RECORDS,
            base.record !== undefined &&
                `The record itself is ${formatTime(base.record, separator)}. Smoothing keeps one great swimmer from making a band harder than a younger one.`,
            ...base.derivations.map((rule) => CAVEATS[rule].note),
            'Points are 1000 × (this base time ÷ the swim’s time)³, rounded down.'
        )
    };
}

/** What a score means and stands on, in plain words, and only what concerns its race. */
export function explainScore(score: Score, separator: DecimalSeparator): Passage[] {
    const { race, hundredths } = score;
    const base = baseTimeOf(race);
    if (!base) return [{ heading: NO_TABLE, text: `${whyNoTable(race)}.` }, COMPARING];
    const swim = hundredths !== null && isOnScale(score.points) ? { hundredths, points: score.points } : null;
    const subject = { race, base, swim, grade: gradeOf(race, swim?.hundredths ?? null), separator };
    return [letters, points, age, otherScores, () => COMPARING, formula].flatMap((write) => write(subject));
}
