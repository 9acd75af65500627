import { type AttachedStorage, attachStorage } from './storage/attachStorage';
import type { KeyValueStore } from './storage/KeyValueStore';
import { forgetWhatLeavesTheView } from './store/compare/scope';
import { tellOfRaceChanges } from './store/selection/raceNotices';
import { timeTypingPauses } from './store/selection/typingPauses';
import { type AppStore, createStore, type Listen } from './store/store';
import { followChosenSwimmer } from './store/swimmers/chosen';

/** One run of the app: the store, wired to its listeners and to storage. */
export interface Session extends AttachedStorage {
    store: AppStore;
    listen: Listen;
}

export function openSession(storage: KeyValueStore): Session {
    const { store, listen } = createStore();
    for (const start of [timeTypingPauses, tellOfRaceChanges, followChosenSwimmer, forgetWhatLeavesTheView])
        start(listen);
    return { store, listen, ...attachStorage(storage, store, listen) };
}
