import { type IDBPDatabase, type IDBPObjectStore, openDB, unwrap } from 'idb';
import pTimeout from 'p-timeout';

import type { KeyValueStore, Watchers } from './KeyValueStore';
import { readEarlierSwims, readLeftover, readLeftovers, removeLeftover, writeSpare } from './leftovers';
import { type Database, DURABLE, moveFromLocalStorage } from './moveFromLocalStorage';

const NAME = 'swim-time-converter';
/** Safari can leave an `open` unanswered. A second one then still comes before the first screen stops waiting. */
const OPEN_LIMIT = { milliseconds: 3000 };
const TRANSACTION_LIMIT = { milliseconds: 15000 };

const windows = new BroadcastChannel(NAME);
let watchers: Watchers | undefined;
let connection: Promise<IDBPDatabase<Database>> | undefined;

async function connect(): Promise<IDBPDatabase<Database>> {
    let isCutOff = true;
    try {
        const opening = openDB<Database>(NAME, 1, {
            upgrade(created, _from, _to, _transaction, event) {
                created.createObjectStore('values');
                created.createObjectStore('receipts');
                // Chromium remakes a garbled database empty, and says so only here.
                if ('dataLoss' in event && event.dataLoss === 'total') watchers?.loss();
            },
            blocking: () => void opening.then((opened) => opened.close()),
            // Safari may refuse any later than this.
            terminated: () => void deviceStorage.getAllKeys().catch(console.warn)
        });
        const database = await pTimeout(opening, OPEN_LIMIT);
        isCutOff = false;
        // What cannot be moved is read where it lies, and is tried again on the next connection.
        await pTimeout(moveFromLocalStorage(database), TRANSACTION_LIMIT).catch(console.warn);
        return database;
    } finally {
        watchers?.spare({ isCutOff, earlierSwims: readEarlierSwims() });
    }
}

type Act<Result> = (values: IDBPObjectStore<Database, ['values'], 'values', IDBTransactionMode>) => Promise<Result>;

/** A connection can die without a word, so none is used again after a failure. */
async function attempt<Result>(mode: IDBTransactionMode, act: Act<Result>): Promise<Result> {
    const used = (connection ??= connect());
    try {
        const { store, done } = (await used).transaction('values', mode, DURABLE);
        return (await pTimeout(Promise.all([act(store), done]), TRANSACTION_LIMIT))[0];
    } catch (error) {
        if (connection === used) connection = undefined;
        (await used).close();
        throw error;
    }
}

/** Resolves once the transaction is durable. It fails only where a new connection fails too. */
const transact: typeof attempt = (mode, act) => attempt(mode, act).catch(() => attempt(mode, act));

const orLeftover = (key: string, value: unknown): string | null =>
    value === undefined ? readLeftover(key) : String(value);

/** IndexedDB, since `localStorage` reaches the disk seconds late, holds too little, and has no lock between tabs. */
export const deviceStorage: KeyValueStore = {
    getItem: async (key) => orLeftover(key, await transact('readonly', (values) => values.get(key))),
    getAllKeys: async () => [
        ...new Set([...(await transact('readonly', (values) => values.getAllKeys())), ...readLeftovers().keys()])
    ],

    async setItem(key, value, expected) {
        const isWritten = await transact('readwrite', async (values) => {
            if (expected !== undefined && orLeftover(key, await values.get(key)) !== expected) return false;
            unwrap(values).put(value, key);
            // Without this, a write that begins as the page closes is lost.
            values.transaction.commit();
            return true;
        });
        if (isWritten && expected !== undefined) {
            // A later move would bring back whatever this write has taken out of it.
            removeLeftover(key, expected);
            windows.postMessage(key);
        }
        return isWritten;
    },

    async multiRemove(keys) {
        await transact('readwrite', async (values) => keys.forEach((key) => unwrap(values).delete(key)));
        for (const key of keys) removeLeftover(key);
    },

    keepSpare: writeSpare,

    watch(on) {
        windows.onmessage = ({ data }) => on.change(data);
        watchers = on;
    }
};
