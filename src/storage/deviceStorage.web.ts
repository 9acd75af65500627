import { type IDBPDatabase, type IDBPObjectStore, openDB, unwrap } from 'idb';

import type { KeyValueStore } from './KeyValueStore';
import { type Database, DURABLE, moveFromLocalStorage, unmovedKeys } from './moveFromLocalStorage';

const NAME = 'swim-time-converter';
const windows = new BroadcastChannel(NAME);
let connection: Promise<IDBPDatabase<Database>> | undefined;
let onLoss: (() => void) | undefined;

async function connect(): Promise<IDBPDatabase<Database>> {
    const database = await openDB<Database>(NAME, 1, {
        upgrade(created, _from, _to, _transaction, event) {
            created.createObjectStore('values');
            created.createObjectStore('receipts');
            // Chromium remakes a garbled database empty, and says so only here.
            if ('dataLoss' in event && event.dataLoss === 'total') onLoss?.();
        },
        blocking() {
            database.close();
            connection = undefined;
        },
        terminated: () => (connection = undefined)
    });
    // What cannot be moved is read where it lies, and is tried again at the next launch.
    await moveFromLocalStorage(database).catch(console.warn);
    return database;
}

function open(): Promise<IDBPDatabase<Database>> {
    return (connection ??= connect().catch((error) => {
        connection = undefined;
        throw error;
    }));
}

type Values = IDBPObjectStore<Database, ['values'], 'values', IDBTransactionMode>;

/** Resolves once the transaction is durable. */
async function transact<Result>(mode: IDBTransactionMode, act: (values: Values) => Promise<Result>): Promise<Result> {
    const { store, done } = (await open()).transaction('values', mode, DURABLE);
    return (await Promise.all([act(store), done]))[0];
}

const orUnmoved = (key: string, value: unknown): string | null =>
    value === undefined ? localStorage.getItem(key) : String(value);

/** IndexedDB, since `localStorage` reaches the disk seconds late, holds too little, and has no lock between tabs. */
export const deviceStorage: KeyValueStore = {
    getItem: async (key) => orUnmoved(key, await transact('readonly', (values) => values.get(key))),
    getAllKeys: async () => [
        ...new Set([...(await transact('readonly', (values) => values.getAllKeys())), ...unmovedKeys()])
    ],

    async setItem(key, value, expected) {
        const isWritten = await transact('readwrite', async (values) => {
            if (expected !== undefined && orUnmoved(key, await values.get(key)) !== expected) return false;
            unwrap(values).put(value, key);
            // Without this, a write that begins as the page closes is lost.
            values.transaction.commit();
            return true;
        });
        if (isWritten && expected !== undefined) windows.postMessage(key);
        return isWritten;
    },

    async multiRemove(keys) {
        await transact('readwrite', async (values) => keys.forEach((key) => unwrap(values).delete(key)));
        for (const key of keys) localStorage.removeItem(key);
    },

    watch({ change, loss }) {
        windows.onmessage = ({ data }) => change(data);
        onLoss = loss;
    }
};
