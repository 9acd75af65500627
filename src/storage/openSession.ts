import { noticeRaised } from '../store/feedbackSlice';
import { defaultsApplied } from '../store/selectionSlice';
import { INITIAL_SELECTION } from '../store/selectionState';
import { type AppStore, createStore } from '../store/store';

import { type CrashSink, createCrashSink } from './crashSink';
import { Documents } from './Documents';
import { Saver } from './Saver';
import type { KeyValueStore } from './StoredDocument';

export const READ_FAILED = 'Some saved data could not be read. It has been left as it is.';

/** Storage that does not answer must not keep the Converter from opening. */
const RESTORE_PATIENCE_MS = 4000;

/** The store, wired to storage. */
export interface Session {
    store: AppStore;
    crashSink: CrashSink;
    /** Resolves when the first screen can show. Worksheets load afterwards. */
    restored: Promise<void>;
    flush: () => Promise<void>;
    refresh: (key: string) => Promise<void>;
}

export function openSession(storage: KeyValueStore): Session {
    const { store, listen } = createStore({
        loadList: () => documents.loadList(),
        loadWorksheet: (id) => documents.loadWorksheet(id),
        isSaved: (id) => saver.areSaved([documents.worksheet(id), documents.list])
    });
    const documents: Documents = new Documents(storage, store);
    const saver: Saver = new Saver(documents, store);
    listen({
        predicate: (_, after, before) => after !== before,
        effect: (action, api) => saver.noteChange(action, api.getOriginalState(), api.getState())
    });

    async function restoreScreen(): Promise<void> {
        const { selection, settings } = documents;
        await Promise.all([selection.load(), settings.load()]);
        if (selection.wasIncomplete && store.getState().selection === INITIAL_SELECTION) {
            store.dispatch(defaultsApplied(store.getState().settings));
        }
    }

    async function restoreTheRest(): Promise<void> {
        await Promise.all([documents.loadList(), documents.crashes.load()]);
        const { activeId } = store.getState().worksheets;
        if (activeId) await documents.loadWorksheet(activeId);
        const statuses = [documents.selection, documents.settings, documents.list].map(({ status }) => status);
        if (statuses.includes('failed') || statuses.includes('newer')) {
            store.dispatch(noticeRaised({ tone: 'problem', text: READ_FAILED }));
        }
    }

    const restored = new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, RESTORE_PATIENCE_MS);
        restoreScreen().then(() => {
            clearTimeout(timer);
            resolve();
        });
    });
    restored.then(restoreTheRest);

    return {
        store,
        restored,
        crashSink: createCrashSink(store, documents, saver),
        flush: () => saver.flush(),
        refresh: (key) => documents.refresh(key)
    };
}
