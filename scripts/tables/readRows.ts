import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

import { AGES, AGES_OF, GENDERS } from '../../src/scoring/ages';
import { isSwumIn, POOLS, STROKES } from '../../src/scoring/events';
import { LETTERS, STANDARD_GROUPS } from '../../src/scoring/standards';

const TIME = /^(?:(\d+):(?=[0-5]\d))?([0-5]?\d)\.(\d\d)$/;

function toHundredths(text: string): number {
    const [, minutes = 0, seconds, hundredths] = TIME.exec(text) ?? [];
    return Number(minutes) * 6000 + Number(seconds) * 100 + Number(hundredths);
}

const numeral = v.pipe(v.string(), v.decimal(), v.transform(Number));
// Not parseTime: a base time may pass an hour, and a table may not be spelled loosely.
const time = v.pipe(v.string(), v.regex(TIME, 'expected ss.hh or m:ss.hh'), v.transform(toHundredths), v.minValue(1));

const event = { pool: v.picklist(POOLS), gender: v.picklist(GENDERS), stroke: v.picklist(STROKES), distance: numeral };

export const timeRow = v.strictObject({ ...event, age: v.picklist(AGES), time });

export const powerRow = v.strictObject({
    ...timeRow.entries,
    k: v.pipe(numeral, v.gtValue(0)),
    r: v.pipe(numeral, v.gtValue(1)),
    basis: v.picklist(['swims', 'curve', 'ratio', 'estimate'])
});

export const standardsRow = v.pipe(
    v.strictObject({
        ...event,
        age: v.picklist([...AGES_OF.Youth, ...STANDARD_GROUPS]),
        ...v.entriesFromList(LETTERS, time)
    }),
    v.transform((row) => ({ ...row, time: row.A, times: LETTERS.map((letter) => row[letter]) })),
    v.check(
        ({ times }) => times.every((each, index) => each < (times[index - 1] ?? Infinity)),
        'each letter must be faster than the one before'
    )
);

type AnyRow = Omit<v.InferOutput<typeof timeRow>, 'age'> & { age: string };

/** `place` is the file and row, for messages. */
export type Placed<Row> = Row & { place: string };
export type TimeRow = Placed<v.InferOutput<typeof timeRow>>;
export type PowerRow = Placed<v.InferOutput<typeof powerRow>>;
export type StandardsRow = Placed<v.InferOutput<typeof standardsRow>>;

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

function checkEvents(rows: Placed<AnyRow>[]): void {
    const previousOf = new Map<string, Placed<AnyRow>>();
    for (const row of [...rows].sort((one, other) => one.distance - other.distance)) {
        const { place, pool, gender, age, stroke, distance } = row;
        if (!isSwumIn(pool, row)) throw new Error(`${place}: ${distance} ${stroke} is not an event in ${pool}`);
        const series = [pool, gender, age, stroke].join();
        const previous = previousOf.get(series);
        if (previous?.distance === distance) throw new Error(`${place}: repeats ${previous.place}`);
        if (previous && previous.time >= row.time) {
            throw new Error(`${place}: is no slower than the shorter distance in ${previous.place}`);
        }
        previousOf.set(series, row);
    }
}

/** Reads and checks one table file. A fault throws, naming the file and row. */
export function readRows<Row extends AnyRow>(
    schema: v.GenericSchema<unknown, Row>,
    file: string,
    csv: string
): Placed<Row>[] {
    const rows = readCsv(file, csv).map(({ record, info }) => {
        const place = `${file} row ${info.lines}`;
        const result = v.safeParse(schema, record);
        if (result.success) return { ...result.output, place };
        const [issue] = result.issues;
        throw new Error([place, v.getDotPath(issue), issue.message].filter(Boolean).join(': '));
    });
    if (rows.length === 0) throw new Error(`${file}: has no rows`);
    checkEvents(rows);
    return rows;
}
