import type { BaseRow } from './baseRow';

/** The USA Open base times. Open takes in every age, so no age may be harder than it. */
export function fromFastest(rows: BaseRow[]): BaseRow[] {
    const fastest = new Map<string, BaseRow>();
    for (const row of rows) {
        const event = [row.pool, row.gender, row.stroke, row.distance].join();
        if (row.time < (fastest.get(event)?.time ?? Infinity)) fastest.set(event, row);
    }
    return [...fastest.values()].map((row) => ({ ...row, age: 'open', record: undefined }));
}
