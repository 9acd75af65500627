import { isAnyOf } from '@reduxjs/toolkit';

import { crashesRead, recordCrash } from '../store/crashes';
import { lossRaised, type Notice, noticeRaised, problemRaised } from '../store/notices';
import { defaultsApplied, selectionRead } from '../store/selection/slice';
import { INITIAL_SELECTION } from '../store/selection/state';
import { settingsRead } from '../store/settings';
import type { AppStore, Listen, RootState } from '../store/store';
import { deletionAsked, saveAskedAgain, toldOnceStored, worksheetsWanted } from '../store/worksheets/requests';
import { selectActiveId, selectReadStatus, selectWorksheet, selectWorksheetIds } from '../store/worksheets/selectors';
import { contentsRead, listRead, spareChanged, swimsFiled } from '../store/worksheets/slice';
import { NOT_DELETED, READ_FAILED, STORAGE_LOST } from '../wording/storage';

import { bindCrashes, bindSelection, bindSettings } from './bindings';
import type { KeyValueStore } from './KeyValueStore';
import { Saver } from './Saver';
import { spareWorksheets } from './spareWorksheets';
import { StoredDocument } from './StoredDocument';
import { nextTask, WorksheetShelf } from './WorksheetShelf';

const ONE_FRAME_MS = 16;
/** Storage that does not answer must not keep the Converter from opening. */
const RESTORE_PATIENCE_MS = 4000;

const comesFromStorage = isAnyOf(selectionRead, settingsRead, listRead, contentsRead, crashesRead, swimsFiled);

function keptParts({ settings, worksheets: { list, activeId, contents, waiting } }: RootState): unknown[] {
    return [settings, list, activeId, contents, waiting];
}

export interface CrashSink {
    /** Resolves once the report is stored on the device, or will not be. Nothing is sent anywhere. */
    record: (error: unknown) => Promise<void>;
}

export interface AttachedStorage {
    crashSink: CrashSink;
    /** Resolves when the first screen can show. Worksheets load afterwards. */
    restored: Promise<unknown>;
    flush: () => Promise<void>;
}

/** Fills the store from storage, and from then on writes what changes and does what the store requests. */
export function attachStorage(storage: KeyValueStore, store: AppStore, listen: Listen): AttachedStorage {
    const { dispatch, getState } = store;
    const selection = new StoredDocument(storage, bindSelection(store));
    const settings = new StoredDocument(storage, bindSettings(store));
    const crashes = new StoredDocument(storage, bindCrashes(store));
    const shelf = new WorksheetShelf(storage, store);
    const saver = new Saver(store, shelf, settings, [selection, crashes]);

    /** The swimmers are worked out from every worksheet, so all are read: one a task, and those in use first. */
    async function loadWorksheets(): Promise<void> {
        if (shelf.list.status !== 'ready') await saver.run(() => shelf.loadList());
        const { place, compare } = getState().selection;
        const ids = [
            selectActiveId(getState()),
            place.openWorksheetId,
            compare.scope,
            ...selectWorksheetIds(getState())
        ];
        const isUnread = (id: string): boolean =>
            selectWorksheet(getState(), id) !== undefined && selectReadStatus(getState(), id) !== 'ready';
        for (const [index, id] of ids.entries()) {
            if (!id || !isUnread(id)) continue;
            if (index > 0) await nextTask();
            await saver.run(async () => isUnread(id) && shelf.load(id));
        }
    }

    async function deleteWorksheet(id: string): Promise<void> {
        const isRemoved = await saver.run(() => shelf.remove(id));
        await saver.flush();
        if (!isRemoved) dispatch(problemRaised(NOT_DELETED));
    }

    async function tellOnceStored(notice: Notice): Promise<void> {
        await saver.flush();
        if (!getState().worksheets.hasUnsavedChanges) dispatch(noticeRaised(notice));
    }

    listen({
        predicate: (action, after, before) =>
            worksheetsWanted.match(action) || selectWorksheetIds(after) !== selectWorksheetIds(before),
        effect: loadWorksheets
    });

    let frame: ReturnType<typeof setTimeout> | undefined;
    listen({
        // A read can also hand back the swims of a worksheet that another window has deleted.
        predicate: (action, after, before) =>
            !comesFromStorage(action) || after.worksheets.waiting.length > before.worksheets.waiting.length,
        effect(action, { getOriginalState }) {
            const [before, after] = [getOriginalState(), getState()];
            const was = keptParts(before);
            if (deletionAsked.match(action)) deleteWorksheet(action.payload);
            else if (toldOnceStored.match(action)) tellOnceStored(action.payload);
            else if (saveAskedAgain.match(action) || keptParts(after).some((part, index) => part !== was[index])) {
                saver.flush(true);
            } else if (after.selection !== before.selection || after.crashes !== before.crashes) {
                // After a frame, so that the write does not hold up a key.
                clearTimeout(frame);
                frame = setTimeout(() => saver.flush(), ONE_FRAME_MS);
            }
        }
    });

    function keepSpare(): void {
        if (!storage.keepSpare) return;
        const worksheets = spareWorksheets(getState());
        const outcome = storage.keepSpare(worksheets) ? 'kept' : 'refused';
        dispatch(spareChanged({ ownSwims: worksheets.size ? outcome : 'none' }));
    }

    listen({
        predicate: (_, { worksheets }, before) =>
            worksheets !== before.worksheets && (worksheets.hasUnsavedChanges || worksheets.spare.ownSwims !== 'none'),
        effect: keepSpare
    });

    storage.watch?.({
        change: (key) =>
            saver.run(async () => [settings, crashes, ...shelf.documents].find((each) => each.key === key)?.load()),
        loss: () => dispatch(lossRaised(STORAGE_LOST)),
        spare: (news) => dispatch(spareChanged(news))
    });

    const screen = saver.run(async () => {
        await Promise.all([settings.load(), selection.load()]);
        const isUntouched = getState().selection === INITIAL_SELECTION;
        if (isUntouched && selection.wasIncomplete) dispatch(defaultsApplied({ defaults: getState().settings }));
    });
    const restored = Promise.race([screen, new Promise((resolve) => setTimeout(resolve, RESTORE_PATIENCE_MS))]);
    restored.then(async () => {
        await saver.run(() => shelf.loadList().then(() => crashes.load()));
        if ([selection, settings, shelf.list].some(({ status }) => status !== 'ready')) {
            dispatch(problemRaised(READ_FAILED, 'storage'));
        }
        if (!shelf.isReconciled) await saver.flush();
    });

    return {
        restored,
        flush() {
            // Outside the queue, since a closing page does not wait for that.
            if (selection.status === 'ready' && selection.isUnsaved) selection.save();
            keepSpare();
            return saver.flush();
        },
        crashSink: {
            async record(error) {
                // Until the settings are read, the user may have opted out.
                if ((await saver.run(() => settings.load())) && getState().settings.crashReports)
                    dispatch(recordCrash(error));
                await saver.flush();
            }
        }
    };
}
