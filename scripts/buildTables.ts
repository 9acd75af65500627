import { readFileSync, writeFileSync } from 'node:fs';

import { bundleTables } from './tables/bundle';

const OUTPUT = 'src/scoring/tables.json';

try {
    const { editions, tables } = bundleTables((file) => readFileSync(`data/${file}`, 'utf8'));
    // One table a line, so that a new edition's diff shows which tables changed.
    const lines = Object.entries(tables).map(([id, table]) => `"${id}":${JSON.stringify(table)}`);
    writeFileSync(OUTPUT, `{"editions":${JSON.stringify(editions)},\n"tables":{\n${lines.join(',\n')}\n}}\n`);
    console.log(`Wrote ${lines.length} tables to ${OUTPUT}`);
} catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
}
