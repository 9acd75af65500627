import { baseTimeOf, type DecimalSeparator, formatTime, powerPoints, type Race, tableIdOf } from '../scoring';

import { raceName } from './names';
import { DERIVATIONS, editionOf, ESTIMATE, NO_TABLE, whyNoTable } from './provenance';

export interface Passage {
    heading: string;
    text: string;
}

const GENERAL: Passage[] = [
    {
        heading: 'Comparing ages',
        text: 'On every table, 1000 points is at or near record level for that age. Equal points are the same level, not a forecast. They do not say what a swimmer will do at another age, and across pools they are not a meet’s entry-time conversion.'
    },
    {
        heading: 'Pools',
        text: 'SCY is short course yards, a 25-yard pool. SCM is short course metres, a 25-metre pool. LCM is long course metres, a 50-metre pool.'
    },
    {
        heading: 'Masters age',
        text: 'In yards, use the age on the day of the swim. In metres, use the age on 31 December of that year.'
    }
];

const POWER_POINTS: Passage = {
    heading: 'Why Power Points differ',
    text: 'This app scores every age with one formula, so that ages compare. USA Swimming’s Power Points use another curve: close to this score above 500, and well below it for slower swims. The figure shown is fitted to published results, and is usually within one point.'
};

/** What stands behind the score of a race, in plain words. */
export function explainScore(race: Race, separator: DecimalSeparator): Passage[] {
    const base = baseTimeOf(race);
    if (!base) return [{ heading: NO_TABLE, text: `${whyNoTable(race)}.` }, ...GENERAL];

    const standing = [
        editionOf(base)?.origin,
        ...base.derivations.map((rule) => DERIVATIONS[rule]),
        base.standing === 'estimate' && ESTIMATE
    ];
    const hasPowerPoints = powerPoints(tableIdOf(race), race.stroke, race.distance, base.hundredths) !== null;
    return [
        {
            heading: `1000 points = ${formatTime(base.hundredths, separator)}`,
            text: `That is the base time for ${raceName(race)}. Points are 1000 × (base time ÷ your time)³, rounded down.`
        },
        { heading: `Edition ${base.version}: ${base.standing}`, text: standing.filter(Boolean).join(' ') },
        ...(hasPowerPoints ? [POWER_POINTS] : []),
        ...GENERAL
    ];
}
