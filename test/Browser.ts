import 'fake-indexeddb/auto';

import { launch } from './launch';

class LocalStorage {
    getItem(key) {
        return Object.hasOwn(this, key) ? this[key] : null;
    }
    setItem(key, text) {
        this[key] = text;
    }
    removeItem(key) {
        delete this[key];
    }
}

/** A stand-in for one origin's storage in a browser. Needs Jest's fake timers. */
export class Browser {
    /** `'open'` fails, `'hang'` never answers, and `'put'` aborts each write. */
    fault = null;
    connections = [];

    constructor(leftovers = {}) {
        jest.restoreAllMocks()
            .spyOn(console, 'warn')
            .mockImplementation(() => {});
        const factory = new IDBFactory();
        const open = (...args) => {
            if (this.fault === 'open') throw new Error('Connection to Indexed Database server lost');
            const request = this.fault === 'hang' ? new IDBOpenDBRequest() : factory.open(...args);
            request.addEventListener('success', () => this.connections.push(request.result));
            return request;
        };
        const { put } = IDBObjectStore.prototype;
        const isFull = () => this.fault === 'put';
        jest.spyOn(IDBObjectStore.prototype, 'put').mockImplementation(function (...args) {
            const request = put.apply(this, args);
            if (isFull()) this.transaction.abort();
            return request;
        });
        Object.assign(globalThis, {
            indexedDB: { open },
            localStorage: Object.assign(new LocalStorage(), leftovers),
            BroadcastChannel: class {
                postMessage() {}
            }
        });
    }

    /** Ends every connection, with no `close` event. */
    cutOff(fault) {
        this.fault = fault;
        for (const connection of this.connections) connection.close();
    }

    /** Opens a page, after writing any keys to the database. */
    async openTab(stored = {}) {
        let storage;
        jest.isolateModules(() => (storage = jest.requireActual('../src/storage/deviceStorage.web').deviceStorage));
        for (const [key, text] of Object.entries(stored)) storage.setItem(key, text);
        return launch(storage);
    }

    /** Ends every page with no warning, and opens another. */
    restart(fault = null) {
        // Clearing the timers also sets the clock back.
        const later = Date.now() + 1000;
        jest.clearAllTimers();
        jest.setSystemTime(later);
        this.cutOff(fault);
        return this.openTab();
    }
}
