import type { DBSchema, IDBPDatabase, IDBPTransaction } from 'idb';
import { v5 } from 'uuid';

import { newId } from '../store/newId';

import { decode, encode } from './codec';
import { LIST_FORMAT, WORKSHEET_FORMAT } from './formats';
import { copyPrefixOf, WORKSHEET_PREFIX } from './keys';
import { PAGE_PREFIX, readLeftovers, removeLeftover, SPARE_PREFIX } from './leftovers';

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

const receiptOf = (name: string): string => v5(name, v5.URL);

/** What to store so that a worksheet has the new swims in the text, or `null` where they have to wait. */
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

/** The key of the worksheet that spare swims go to: their own, or else the active one, or else a first one. */
async function homeOfSpare(key: string, move: Move, firstId: string): Promise<string> {
    const values = move.objectStore('values');
    const [, , id, isNew] = key.split('/');
    if (isNew || (await values.count(WORKSHEET_PREFIX + id))) return WORKSHEET_PREFIX + id;
    const list = decode(LIST_FORMAT, (await values.get('worksheets')) ?? '');
    const active = list === 'newer' ? undefined : list.value.worksheets.find(({ activeFlag }) => activeFlag);
    return WORKSHEET_PREFIX + (active?.id ?? firstId);
}

/** Resolves to the keys that have been dealt with. */
async function copy(texts: Map<string, string>, move: Move): Promise<string[]> {
    const [values, receipts] = [move.objectStore('values'), move.objectStore('receipts')];
    const moved = (await receipts.get(ALL)) ?? new Set();
    const firstId = newId();
    const copied = [];
    for (const [key, text] of texts) {
        const home = key.startsWith(SPARE_PREFIX) ? await homeOfSpare(key, move, firstId) : key;
        const stored = await values.get(home);
        let writes: Record<string, string> | null = {};
        if (home === key && stored === undefined && !moved.has(receiptOf(key))) writes = { [key]: text };
        else if (home.startsWith(WORKSHEET_PREFIX)) writes = joinSwims(home, text, stored, moved);
        if (!writes) continue;
        for (const [name, value] of Object.entries(writes)) await values.put(value, name);
        for (const [, id = ''] of text.matchAll(/"id":"([\w-]+)"/g)) moved.add(receiptOf(id));
        moved.add(receiptOf(key));
        copied.push(key);
    }
    await receipts.put(moved, ALL);
    return copied;
}

/** Takes the leftovers in. Each is removed only once its copy is durable, and if it is unchanged. */
export async function moveFromLocalStorage(database: IDBPDatabase<Database>): Promise<void> {
    const texts = readLeftovers();
    // This page files its own waiting swims, perhaps in a worksheet that storage does not yet know to be active.
    texts.delete(PAGE_PREFIX);
    if (texts.size === 0) return;
    const move = database.transaction(['values', 'receipts'], 'readwrite', DURABLE);
    const [copied] = await Promise.all([copy(texts, move), move.done]);
    for (const key of copied) removeLeftover(key, texts.get(key));
}
