import * as v from 'valibot';

import { type AgeKey, categoryOf } from '../../src/scoring/ages';
import { eventKey, POOLS } from '../../src/scoring/events';
import { tableIdOf } from '../../src/scoring/race';
import { offersCategory, type Source, SOURCES } from '../../src/scoring/sources';
import { standardsIdOf } from '../../src/scoring/standards';
import type { ScoringTables, TableBundle } from '../../src/scoring/tables';

import type { BaseRow } from './baseRow';
import { fromFastest } from './fromFastest';
import { fromRecords } from './fromRecords';
import { fromStandards } from './fromStandards';
import { type PowerRow, powerRow, readRows, standardsRow, timeRow } from './readRows';

const POWER_POINTS_FILE = 'usa-power-points.csv';
/** USA Swimming scores younger and older swimmers on the ends of its Power Points tables. */
const SHARES_POWER_POINTS: Partial<Record<AgeKey, AgeKey>> = { 9: '8', 18: 'open' };

const words = v.pipe(v.string(), v.nonEmpty());

const editionSchema = v.strictObject({
    /** `fastest` has none: it is made from its source's editions that are listed before it. */
    file: v.optional(v.string(), ''),
    source: v.picklist(SOURCES),
    pools: v.array(v.picklist(POOLS)),
    /** How the file's rows become base times. Official times and records are taken as they are. */
    method: v.picklist(['official', 'record', 'standard', 'curve', 'fastest']),
    version: words,
    title: words,
    label: words,
    origin: words
});

type ListedEdition = v.InferOutput<typeof editionSchema>;

function readEditions(json: string): ListedEdition[] {
    const result = v.safeParse(v.array(editionSchema), JSON.parse(json));
    if (!result.success) throw new Error(`editions.json: ${v.summarize(result.issues)}`);
    return result.output.map((edition, index, all) => {
        if (edition.method !== 'fastest') return edition;
        // Its version changes with those that it is made from.
        const parts = all.slice(0, index).filter(({ source }) => source === edition.source);
        return {
            ...edition,
            version: [edition.version, ...parts.map(({ version }) => version.replace(/^\D+/, ''))].join('-')
        };
    });
}

function addBaseTime(tables: ScoringTables, row: BaseRow, { source, version }: ListedEdition): void {
    const { place, age, time, derivations, record } = row;
    if (!offersCategory(source, categoryOf(age))) throw new Error(`${place}: ${source} has no age ${age}`);
    const table = (tables[tableIdOf({ ...row, source, ageKey: age })] ??= { version, times: {} });
    if (table.version !== version) throw new Error(`${place}: this table is already in ${table.version}`);
    const key = eventKey(row);
    table.times[key] = time;
    if (derivations) (table.derivations ??= {})[key] = derivations;
    if (record) (table.records ??= {})[key] = record;
}

function addPowerCurve(tables: ScoringTables, row: PowerRow): void {
    const { age, time, k, r } = row;
    for (const ageKey of [age, SHARES_POWER_POINTS[age] ?? age]) {
        const table = tables[tableIdOf({ ...row, source: 'USA', ageKey })];
        if (!table) throw new Error(`${row.place}: there is no USA table for this age and pool`);
        (table.powerCurves ??= {})[eventKey(row)] = { time, k, r };
    }
}

/** Builds the app's tables from the files in `data/`, which `read` supplies by name. */
export function bundleTables(read: (file: string) => string): TableBundle {
    const listed = readEditions(read('editions.json'));
    const { editions, tables, standards }: TableBundle = { editions: [], tables: {}, standards: {} };

    const built: Record<Source, BaseRow[]> = { WA: [], USA: [] };

    function baseRowsOf({ file, method, source }: ListedEdition): BaseRow[] {
        if (method === 'fastest') return fromFastest(built[source]);
        if (method === 'standard') {
            const rows = readRows(standardsRow, file, read(file));
            for (const row of rows) {
                (standards[standardsIdOf(row.age, row.gender, row.pool)] ??= {})[eventKey(row)] = row.times;
            }
            return fromStandards(rows);
        }
        const rows = readRows(timeRow, file, read(file));
        return method === 'curve' ? fromRecords(rows) : rows;
    }

    for (const edition of listed) {
        const { file, pools, version, title, label, origin } = edition;
        const rows = baseRowsOf(edition);
        const stray = rows.find(({ pool }) => !listed.some((each) => each.file === file && each.pools.includes(pool)));
        if (stray) throw new Error(`${stray.place}: editions.json lists no ${stray.pool} edition for this file`);
        for (const pool of pools) {
            const inPool = rows.filter((row) => row.pool === pool);
            if (inPool.length === 0) throw new Error(`${file}: has no ${pool} rows for ${version}`);
            for (const row of inPool) addBaseTime(tables, row, edition);
            built[edition.source].push(...inPool);
        }
        editions.push({ version, title, label, origin });
    }
    for (const row of readRows(powerRow, POWER_POINTS_FILE, read(POWER_POINTS_FILE))) addPowerCurve(tables, row);
    return { editions, tables, standards };
}
