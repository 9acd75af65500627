import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { crashesRead } from '../store/crashes';
import { noticeRaised } from '../store/notices';
import { defaultsApplied, selectionRead } from '../store/selection/slice';
import { INITIAL_SELECTION } from '../store/selection/state';
import { settingsRead } from '../store/settings';
import type { AppStore, Listen, Persistence, RootState } from '../store/store';
import { fileWaitingSwims } from '../store/worksheets/saving';
import { selectActiveId, selectIsUnstored, selectWorksheet } from '../store/worksheets/selectors';
import { contentsRead, listRead, swimSaved, worksheetDeleted, writeLanded } from '../store/worksheets/slice';

import { bindCrashes, bindSelection, bindSettings } from './bindings';
import { type CrashSink, createCrashSink } from './crashSink';
import { Saver } from './Saver';
import { type KeyValueStore, StoredDocument } from './StoredDocument';
import { WorksheetShelf } from './WorksheetShelf';

export const READ_FAILED = 'Some saved data could not be read. It has been left as it is.';

/** Storage that does not answer must not keep the Converter from opening. */
const RESTORE_PATIENCE_MS = 4000;

const comesFromStorage = isAnyOf(selectionRead, settingsRead, listRead, contentsRead, crashesRead);

export interface AttachedStorage extends Persistence {
    crashSink: CrashSink;
    /** Resolves when the first screen can show. Worksheets load afterwards. */
    restored: Promise<unknown>;
    flush: () => Promise<void>;
    /** Takes in what another window has written under a key. */
    refresh: (key: string) => Promise<void>;
}

/** Fills the store from storage, and from then on writes whatever each action changes. */
export function attachStorage(storage: KeyValueStore, store: AppStore, listen: Listen): AttachedStorage {
    const { dispatch, getState } = store;
    const selection = new StoredDocument(storage, bindSelection(store));
    const settings = new StoredDocument(storage, bindSettings(store));
    const crashes = new StoredDocument(storage, bindCrashes(store));
    const shelf = new WorksheetShelf(storage, store);
    const saver = new Saver(dispatch);

    function saveChanges(action: UnknownAction, before: RootState, after: RootState): void {
        if (after.selection !== before.selection) saver.saveSoon(selection.key, () => selection.save());
        if (after.settings !== before.settings) saver.save(settings.key, () => settings.save());
        if (after.crashes !== before.crashes) saver.save(crashes.key, () => crashes.save());

        const [was, is] = [before.worksheets, after.worksheets];
        if (is === was) return;
        if (swimSaved.match(action)) saver.save('waiting swims', () => dispatch(fileWaitingSwims()));
        for (const id of is.list.ids) {
            if (is.contents[id] !== was.contents[id] || !was.list.entities[id]) saver.save(id, () => shelf.save(id));
        }
        const joinsList = writeLanded.match(action) && selectIsUnstored(before, action.payload.worksheetId);
        if (joinsList || is.list !== was.list || is.activeId !== was.activeId) {
            saver.save(shelf.list.key, () => shelf.list.save());
        }
        // There may now be room for what was refused.
        if (worksheetDeleted.match(action)) saver.flush();
    }

    async function restoreScreen(): Promise<void> {
        await Promise.all([selection.load(), settings.load()]);
        const isUntouched = getState().selection === INITIAL_SELECTION;
        if (isUntouched && selection.wasIncomplete) dispatch(defaultsApplied({ defaults: getState().settings }));
    }

    async function restoreTheRest(): Promise<void> {
        await Promise.all([shelf.loadList(), crashes.load()]);
        for (const id of [selectActiveId(getState()), getState().selection.input.savedIn]) {
            if (id && selectWorksheet(getState(), id)) await shelf.load(id);
        }
        if ([selection, settings, shelf.list].some(({ status }) => status === 'failed' || status === 'newer')) {
            dispatch(noticeRaised({ tone: 'problem', text: READ_FAILED, topic: 'storage' }));
        }
    }

    listen({
        predicate: (action, after, before) => after !== before && !comesFromStorage(action),
        effect: (action, api) => saveChanges(action, api.getOriginalState(), api.getState())
    });
    const restored = Promise.race([
        restoreScreen(),
        new Promise((resolve) => setTimeout(resolve, RESTORE_PATIENCE_MS))
    ]);
    restored.then(restoreTheRest);

    return {
        restored,
        crashSink: createCrashSink(store, settings, crashes),
        loadList: () => shelf.loadList(),
        loadWorksheet: (id) => shelf.load(id),
        removeWorksheet: (id) => shelf.remove(id),
        retry: () => saver.retry(),
        flush: () => saver.flush(),
        async refresh(key) {
            await Promise.all([
                [settings, crashes].find((document) => document.key === key)?.load(),
                shelf.refresh(key)
            ]);
        }
    };
}
