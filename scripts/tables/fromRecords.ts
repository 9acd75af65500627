import { Matrix, solve } from 'ml-matrix';

import { AGES_OF } from '../../src/scoring/ages';
import { pairedDistance } from '../../src/scoring/events';

import type { BaseRow } from './baseRow';
import type { TimeRow } from './readRows';

/** Above this band records are too few to fit, and stand as they are. */
const LAST_FITTED_BAND = AGES_OF.Masters.indexOf('85-89');

const bandOf = ({ age }: TimeRow): number => AGES_OF.Masters.indexOf(age);
const seriesOf = (row: TimeRow): string => [row.gender, row.stroke, pairedDistance(row, row.pool, 'SCM')].join();

/** Least squares on ln(record) = a[pool] + b × band + c × band⁴, for one gender and event in all its pools. */
function fit(series: TimeRow[]): BaseRow[] {
    const pools = [...new Set(series.map(({ pool }) => pool))];
    const terms = new Matrix(
        series.map((row) => [...pools.map((pool) => Number(pool === row.pool)), bandOf(row), bandOf(row) ** 4])
    );
    const fitted = terms.mmul(solve(terms, Matrix.columnVector(series.map(({ time }) => Math.log(time)))));
    return series.map((row, index) => ({
        ...row,
        time: Math.round(Math.exp(fitted.get(index, 0))),
        record: row.time
    }));
}

/** The USA Masters base times: a curve through the records, so that one great swimmer does not bend a band. */
export function fromRecords(rows: TimeRow[]): BaseRow[] {
    const fitted = rows.filter((row) => bandOf(row) <= LAST_FITTED_BAND);
    const oldest = rows.filter((row) => bandOf(row) > LAST_FITTED_BAND);
    return [
        ...[...new Set(fitted.map(seriesOf))].flatMap((series) =>
            fit(fitted.filter((row) => seriesOf(row) === series))
        ),
        ...oldest
    ];
}
