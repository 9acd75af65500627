import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

import { AGES, GENDERS } from '../../src/scoring/ages';
import { isSwumIn, POOLS, STROKES } from '../../src/scoring/events';

const TIME = /^(?:(\d+):(?=[0-5]\d))?([0-5]?\d)\.(\d\d)$/;

function toHundredths(time: string): number {
    const [, minutes = 0, seconds, hundredths] = TIME.exec(time) ?? [];
    return Number(minutes) * 6000 + Number(seconds) * 100 + Number(hundredths);
}

const numeral = v.pipe(v.string(), v.decimal(), v.transform(Number));

const rowSchema = v.pipe(
    v.strictObject({
        pool: v.picklist(POOLS),
        gender: v.picklist(GENDERS),
        age: v.picklist(AGES),
        stroke: v.picklist(STROKES),
        distance: numeral,
        // Not parseTime: a base time may pass an hour, and a table may not be spelled loosely.
        time: v.pipe(v.string(), v.regex(TIME, 'expected ss.hh or m:ss.hh'), v.transform(toHundredths), v.minValue(1)),
        k: v.optional(v.pipe(numeral, v.gtValue(0))),
        r: v.optional(v.pipe(numeral, v.gtValue(1))),
        basis: v.optional(v.picklist(['swims', 'curve', 'ratio', 'estimate']))
    }),
    v.check(
        (row) => isSwumIn(row.pool, row),
        ({ input }) => `${input.distance} ${input.stroke} is not an event in ${input.pool}`
    ),
    v.check((row) => (row.k === undefined) === (row.r === undefined), 'k and r go together')
);

/** `place` is the file and row, for messages. */
export type Row = v.InferOutput<typeof rowSchema> & { place: string };

interface CsvRecord {
    record: unknown;
    info: { lines: number };
}

function readCsv(file: string, csv: string): CsvRecord[] {
    try {
        return parse<CsvRecord>(csv, { columns: true, info: true, bom: true, trim: true, skip_empty_lines: true });
    } catch (error) {
        throw new Error(`${file}: ${(error as Error).message}`);
    }
}

function checkOrder(rows: Row[]): void {
    const previousOf = new Map<string, Row>();
    for (const row of [...rows].sort((one, other) => one.distance - other.distance)) {
        const series = [row.pool, row.gender, row.age, row.stroke].join();
        const previous = previousOf.get(series);
        if (previous?.distance === row.distance) throw new Error(`${row.place}: repeats ${previous.place}`);
        if (previous && previous.time >= row.time) {
            throw new Error(`${row.place}: is no slower than the shorter distance in ${previous.place}`);
        }
        previousOf.set(series, row);
    }
}

/** Reads and checks one table file. A fault throws, naming the file and row. */
export function readRows(file: string, csv: string): Row[] {
    const rows = readCsv(file, csv).map(({ record, info }) => {
        const place = `${file} row ${info.lines}`;
        const result = v.safeParse(rowSchema, record);
        if (result.success) return { ...result.output, place };
        const [issue] = result.issues;
        throw new Error([place, v.getDotPath(issue), issue.message].filter(Boolean).join(': '));
    });
    checkOrder(rows);
    return rows;
}
