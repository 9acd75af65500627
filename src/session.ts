import { type AttachedStorage, attachStorage } from './storage/attachStorage';
import type { KeyValueStore } from './storage/StoredDocument';
import { tellOfRaceChanges } from './store/selection/raceNotices';
import { timeTypingPauses } from './store/selection/typingPauses';
import { type AppStore, createStore, type Listen, type Persistence } from './store/store';
import { tellOfSaves } from './store/worksheets/saving';

/** One run of the app: the store, wired to its listeners and to storage. */
export interface Session extends Omit<AttachedStorage, keyof Persistence> {
    store: AppStore;
    listen: Listen;
}

export function openSession(storage: KeyValueStore): Session {
    // The store and storage each need the other, so the store is given its half to be filled in.
    const persistence = {} as Persistence;
    const { store, listen } = createStore(persistence);
    for (const start of [timeTypingPauses, tellOfRaceChanges, tellOfSaves]) start(listen);
    return { store, listen, ...Object.assign(persistence, attachStorage(storage, store, listen)) };
}
