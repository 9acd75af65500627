import type { DBSchema, IDBPDatabase, IDBPTransaction } from 'idb';
import { v5 } from 'uuid';

import { newId } from '../store/newId';

import { decode, encode } from './codec';
import { WORKSHEET_FORMAT } from './formats';
import { APP_KEY, copyPrefixOf, WORKSHEET_PREFIX } from './keys';

export interface Database extends DBSchema {
    values: { key: string; value: string };
    /**
     * A hash of each key and entry that has been moved. A kill or an old tab can put those back in `localStorage`, and
     * what the user has deleted since must not come along again.
     */
    receipts: { key: typeof ALL; value: Set<string> };
}

type Move = IDBPTransaction<Database, ('values' | 'receipts')[], 'readwrite'>;

export const DURABLE = { durability: 'strict' } as const;
const ALL = 'moved';

export const unmovedKeys = (): string[] => Object.keys(localStorage).filter((key) => APP_KEY.test(key));
const receiptOf = (name: string): string => v5(name, v5.URL);

/** What to store of a worksheet that an old tab has gone on saving to, or `null` where it has to wait. */
function joinSwims(
    key: string,
    text: string,
    stored: string | undefined,
    moved: Set<string>
): Record<string, string> | null {
    const old = decode(WORKSHEET_FORMAT, text);
    const current = stored === undefined ? null : decode(WORKSHEET_FORMAT, stored);
    if (old === 'newer' || current === 'newer' || current?.isDamaged) return null;
    const kept = current?.value.entries ?? [];
    const fresh = old.value.entries.filter(
        ({ id }) => !moved.has(receiptOf(id)) && !kept.some((each) => each.id === id)
    );
    if (!current && fresh.length === 0) return {};
    return {
        [key]: encode(WORKSHEET_FORMAT, { ...(current ?? old).value, entries: [...kept, ...fresh] }),
        ...(old.isDamaged && { [copyPrefixOf(key) + newId()]: text })
    };
}

/** Resolves to the keys that have been dealt with. */
async function copy(texts: Map<string, string>, move: Move): Promise<string[]> {
    const [values, receipts] = [move.objectStore('values'), move.objectStore('receipts')];
    const moved = (await receipts.get(ALL)) ?? new Set();
    const copied = [];
    for (const [key, text] of texts) {
        const stored = await values.get(key);
        let writes: Record<string, string> | null = {};
        if (stored === undefined && !moved.has(receiptOf(key))) writes = { [key]: text };
        else if (key.startsWith(WORKSHEET_PREFIX)) writes = joinSwims(key, text, stored, moved);
        if (!writes) continue;
        for (const [name, value] of Object.entries(writes)) await values.put(value, name);
        for (const [, id = ''] of text.matchAll(/"id":"([\w-]+)"/g)) moved.add(receiptOf(id));
        moved.add(receiptOf(key));
        copied.push(key);
    }
    await receipts.put(moved, ALL);
    return copied;
}

/** Takes over what releases up to 1.2 stored. A value is removed only once its copy is durable, and if it is unchanged. */
export async function moveFromLocalStorage(database: IDBPDatabase<Database>): Promise<void> {
    const texts = new Map<string, string>();
    for (const key of unmovedKeys()) {
        const text = localStorage.getItem(key);
        if (text !== null) texts.set(key, text);
    }
    if (texts.size === 0) return;
    const move = database.transaction(['values', 'receipts'], 'readwrite', DURABLE);
    const [copied] = await Promise.all([copy(texts, move), move.done]);
    for (const key of copied) if (localStorage.getItem(key) === texts.get(key)) localStorage.removeItem(key);
}
