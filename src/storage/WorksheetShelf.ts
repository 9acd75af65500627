import * as v from 'valibot';

import { id as idSchema } from '../store/fields';
import { lossRaised } from '../store/notices';
import type { AppStore } from '../store/store';
import { worksheetSchema } from '../store/worksheets/model';
import { fileWaitingSwims } from '../store/worksheets/saving';
import { selectActiveId, selectIsUnsaved, selectWorksheet, selectWorksheetIds } from '../store/worksheets/selectors';
import { worksheetDeleted, worksheetRecovered, worksheetVanished } from '../store/worksheets/slice';
import { activateLastChanged } from '../store/worksheets/thunks';
import { worksheetGone } from '../wording/storage';

import type { StoredList, StoredWorksheet } from './formats';
import { WORKSHEET_PREFIX } from './keys';
import type { KeyValueStore } from './KeyValueStore';
import { type Savable, StoredDocument } from './StoredDocument';
import { bindList, bindWorksheet } from './worksheetBindings';

/** Between two worksheets, so that reading many never holds up a tap. */
export const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** The list and the worksheets' own keys. A worksheet exists while its key does, and the list follows. */
export class WorksheetShelf {
    readonly list: StoredDocument<StoredList>;
    /** Every worksheet that has a key is known to be listed. */
    isReconciled = false;
    private readonly worksheets = new Map<string, StoredDocument<StoredWorksheet>>();

    constructor(
        private readonly storage: KeyValueStore,
        private readonly store: AppStore
    ) {
        this.list = new StoredDocument(storage, { ...bindList(store), isDeleted: () => this.forgetAll() });
    }

    /** Those in memory. The list comes last, since a new worksheet joins it only once its own key is written. */
    get documents(): Savable[] {
        const { list, contents } = this.store.getState().worksheets;
        return [...list.ids.filter((id) => contents[id]).map((id) => this.documentOf(id)), this.list];
    }

    async loadList(): Promise<void> {
        if ((await this.list.load()) && !this.isReconciled) await this.reconcile();
    }

    async load(id: string): Promise<void> {
        await this.documentOf(id).load();
    }

    /**
     * Comes before any write. It files the waiting swims, after reading the list, which another window may have changed.
     * Resolves to the document that keeps them waiting, if one does.
     */
    async prepare(): Promise<Savable[]> {
        const isWaiting = this.store.getState().worksheets.waiting.length > 0;
        if (isWaiting || !this.isReconciled) await this.loadList();
        if (!isWaiting) return [];
        // A first worksheet is made only once it is known that there are none.
        const mayHideAll = !this.isReconciled && selectWorksheetIds(this.store.getState()).length === 0;
        if (this.list.status !== 'ready' || mayHideAll) return [this.list];
        const id = await this.findActive();
        return this.store.dispatch(fileWaitingSwims()) || !id ? [] : [this.documentOf(id)];
    }

    async remove(id: string): Promise<boolean> {
        if (!(await this.documentOf(id).remove())) return false;
        this.worksheets.delete(id);
        this.store.dispatch(worksheetDeleted(id));
        await this.findActive();
        return true;
    }

    private documentOf(id: string): StoredDocument<StoredWorksheet> {
        const document =
            this.worksheets.get(id) ??
            new StoredDocument(this.storage, {
                ...bindWorksheet(this.store, id),
                isDeleted: () => this.dropIfDeleted(id)
            });
        this.worksheets.set(id, document);
        return document;
    }

    /** No window removes the list. If it has gone, so has everything, and memory holds the only copy. */
    private async forgetAll(): Promise<false> {
        for (const document of this.worksheets.values()) if (document.status === 'ready') document.forget();
        return false;
    }

    /** A key that has gone by itself was deleted in another window, which may not have changed the list yet. */
    private async dropIfDeleted(id: string): Promise<boolean> {
        const { dispatch, getState } = this.store;
        if (selectIsUnsaved(getState(), id)) return false;
        if (!(await this.list.load())) return true;
        if (this.documentOf(id).isMissing) return false;
        const worksheet = selectWorksheet(getState(), id);
        dispatch(worksheetVanished(id));
        if (worksheet) dispatch(lossRaised(worksheetGone(worksheet.name)));
        return true;
    }

    /** Reads the active worksheet. With none, it reads them all, and the one last changed takes over. */
    private async findActive(): Promise<string | null> {
        const { list, activeId, contents } = this.store.getState().worksheets;
        for (const id of (activeId ? [activeId] : list.ids).filter((each) => !contents[each])) {
            await this.load(id);
            await nextTask();
        }
        this.store.dispatch(activateLastChanged());
        return selectActiveId(this.store.getState());
    }

    /** Brings the list into line with the keys, after a kill or a loss. */
    private async reconcile(): Promise<void> {
        const listed = this.store.getState().worksheets.list.ids;
        const keys = await this.storage.getAllKeys().catch(() => null);
        if (!keys) return;
        const present = keys
            .filter((key) => key.startsWith(WORKSHEET_PREFIX))
            .map((key) => key.slice(WORKSHEET_PREFIX.length))
            .filter((id) => v.is(idSchema, id));
        const unlisted = present.filter((id) => !listed.includes(id));
        for (const id of [...unlisted, ...listed.filter((each) => !present.includes(each))]) await this.load(id);

        const recovered = unlisted
            .map((id) => ({ id, document: this.documentOf(id) }))
            .filter(({ document }) => document.status === 'ready' && !document.isMissing)
            .map(({ id, document }) => v.parse(worksheetSchema, { ...document.stored, id }))
            .sort((one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt));
        for (const worksheet of recovered) this.store.dispatch(worksheetRecovered(worksheet));
        if (recovered.length) this.store.dispatch(activateLastChanged());
        this.isReconciled = unlisted.every((id) => this.documentOf(id).status !== 'failed');
    }
}
