import { type AgeKey, AGES } from '../../src/scoring/ages';
import { isSwumIn } from '../../src/scoring/events';
import { cubicPoints } from '../../src/scoring/formulas';
import type { Derivation } from '../../src/scoring/tables';

import type { BaseRow } from './baseRow';
import type { StandardsRow } from './readRows';

const A_POINTS = 500;
const SHORT_MEDLEY_PERCENT = 46;

/** Ages with no standards of their own, as a percentage of age 10. */
const UNDER_10: { age: AgeKey; percent: number }[] = [
    { age: '8', percent: 120 },
    { age: '9', percent: 109 }
];

/** The smallest base time on which the A time scores 500. The cube root only starts the search. */
function baseFor(aTime: number): number {
    let base = Math.floor(aTime * Math.cbrt(A_POINTS / 1000)) - 1;
    while (cubicPoints(base, aTime) < A_POINTS) base += 1;
    return base;
}

function scaled(row: BaseRow, percent: number, rule: Derivation): BaseRow {
    return { ...row, time: Math.round((row.time * percent) / 100), derivations: [...(row.derivations ?? []), rule] };
}

/** The USA Youth base times. `data/README.md` gives each rule's reason. */
export function fromStandards(rows: StandardsRow[]): BaseRow[] {
    const published = rows.flatMap((row): BaseRow[] => {
        const age = AGES.find((single) => single === row.age);
        return age ? [{ ...row, age, time: baseFor(row.time) }] : [];
    });

    const medleys = published.filter(({ stroke }) => stroke === 'IM');
    const hasShortMedley = ({ pool, gender, age }: BaseRow): boolean =>
        medleys.some((row) => row.distance === 100 && row.pool === pool && row.gender === gender && row.age === age);
    const shortMedleys = medleys
        .filter((row) => row.distance === 200 && isSwumIn(row.pool, { ...row, distance: 100 }) && !hasShortMedley(row))
        .map((row) => ({ ...scaled(row, SHORT_MEDLEY_PERCENT, 'im100'), distance: 100 }));

    const own = [...published, ...shortMedleys];
    const borrowed = UNDER_10.flatMap(({ age, percent }) =>
        own.filter((row) => row.age === '10').map((row) => ({ ...scaled(row, percent, 'under10'), age }))
    );
    return [...own, ...borrowed];
}
