import { readFileSync, writeFileSync } from 'node:fs';

import { bundleTables } from './tables/bundle';

const OUTPUT = 'src/scoring/tables.json';

/** One table a line, so that a new edition's diff shows which tables changed. */
function byLine(tables: object): string {
    const lines = Object.entries(tables).map(([id, table]) => `"${id}":${JSON.stringify(table)}`);
    return `{\n${lines.join(',\n')}\n}`;
}

try {
    const { editions, tables, standards } = bundleTables((file) => readFileSync(`data/${file}`, 'utf8'));
    writeFileSync(
        OUTPUT,
        `{"editions":${JSON.stringify(editions)},\n"tables":${byLine(tables)},\n"standards":${byLine(standards)}}\n`
    );
    console.log(`Wrote ${Object.keys(tables).length} tables to ${OUTPUT}`);
} catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
}
