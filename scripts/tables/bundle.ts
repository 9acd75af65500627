import * as v from 'valibot';

import { categoryOf } from '../../src/scoring/ages';
import { eventKey, POOLS } from '../../src/scoring/events';
import { offersCategory, SOURCES, tableIdOf } from '../../src/scoring/race';
import type { ScoringTables, TableBundle } from '../../src/scoring/tables';

import { addDerivedTables } from './derive';
import { readRows, type Row } from './readRows';

const words = v.pipe(v.string(), v.nonEmpty());

const editionSchema = v.strictObject({
    file: words,
    source: v.picklist(SOURCES),
    pools: v.array(v.picklist(POOLS)),
    version: words,
    title: words,
    label: words,
    standing: v.picklist(['official', 'record', 'fitted']),
    origin: words
});

type ListedEdition = v.InferOutput<typeof editionSchema>;

function readEditions(json: string): ListedEdition[] {
    const result = v.safeParse(v.array(editionSchema), JSON.parse(json));
    if (!result.success) throw new Error(`editions.json: ${v.summarize(result.issues)}`);
    return result.output;
}

function addRow(tables: ScoringTables, row: Row, editions: ListedEdition[]): void {
    const edition = editions.find(({ pools }) => pools.includes(row.pool));
    if (!edition) throw new Error(`${row.place}: editions.json lists no ${row.pool} edition for this file`);
    const { source, version, standing } = edition;
    if (!offersCategory(source, categoryOf(row.age))) throw new Error(`${row.place}: ${source} has no age ${row.age}`);

    const table = (tables[tableIdOf({ ...row, source, ageKey: row.age })] ??= { version, standing, times: {} });
    if (table.version !== version) throw new Error(`${row.place}: this table is already in ${table.version}`);
    const key = eventKey(row);
    table.times[key] = row.time;
    if (row.k && row.r) (table.powerCurves ??= {})[key] = { k: row.k, r: row.r };
    if (row.basis === 'estimate') (table.estimates ??= []).push(key);
}

/** Builds the app's tables from the files in `data/`, which `read` supplies by name. */
export function bundleTables(read: (file: string) => string): TableBundle {
    const editions = readEditions(read('editions.json'));
    const tables: ScoringTables = {};
    for (const file of new Set(editions.map((edition) => edition.file))) {
        const editionsOfFile = editions.filter((edition) => edition.file === file);
        for (const row of readRows(file, read(file))) addRow(tables, row, editionsOfFile);
    }
    addDerivedTables(tables);
    return {
        editions: editions.map(({ version, title, label, standing, origin }) => ({
            version,
            title,
            label,
            standing,
            origin
        })),
        tables
    };
}
