import * as v from 'valibot';

import { id as idSchema } from '../store/fields';
import { noticeRaised } from '../store/notices';
import type { AppStore } from '../store/store';
import { selectIsUnstored, selectWorksheet } from '../store/worksheets/selectors';
import { worksheetDeleted, worksheetRecovered } from '../store/worksheets/slice';

import type { StoredList, StoredWorksheet } from './formats';
import { type KeyValueStore, StoredDocument } from './StoredDocument';
import { bindList, bindWorksheet, WORKSHEET_PREFIX } from './worksheetBindings';

/** The list and the worksheets' own keys. A worksheet exists while its key does, and the list follows. */
export class WorksheetShelf {
    readonly list: StoredDocument<StoredList>;
    private readonly worksheets = new Map<string, StoredDocument<StoredWorksheet>>();
    private isReconciled = false;

    constructor(
        private readonly storage: KeyValueStore,
        private readonly store: AppStore
    ) {
        this.list = new StoredDocument(storage, bindList(store));
    }

    async loadList(): Promise<boolean> {
        await this.list.load();
        if (this.list.status !== 'ready') return false;
        this.isReconciled ||= await this.reconcile();
        return true;
    }

    async load(id: string): Promise<void> {
        const document = this.documentOf(id);
        if (document.status === 'ready' || !(await document.load()) || !document.isMissing) return;
        const worksheet = selectWorksheet(this.store.getState(), id);
        if (!worksheet || selectIsUnstored(this.store.getState(), id)) return;
        this.store.dispatch(worksheetDeleted(id));
        const text = `“${worksheet.name}” is no longer in storage, so it has been taken off the list.`;
        this.store.dispatch(noticeRaised({ tone: 'problem', text }));
    }

    /** The list is read first, so that a worksheet which another window has deleted is not written back. */
    async save(id: string): Promise<boolean> {
        await this.list.load();
        return this.documentOf(id).save();
    }

    remove(id: string): Promise<boolean> {
        return this.documentOf(id).remove(() => {
            this.worksheets.delete(id);
            this.store.dispatch(worksheetDeleted(id));
        });
    }

    /** Takes in what another window has written under a key. */
    async refresh(key: string): Promise<void> {
        await [this.list, ...this.worksheets.values()].find((document) => document.key === key)?.load();
    }

    private documentOf(id: string): StoredDocument<StoredWorksheet> {
        const document = this.worksheets.get(id) ?? new StoredDocument(this.storage, bindWorksheet(this.store, id));
        this.worksheets.set(id, document);
        return document;
    }

    /** Brings the list into line with the keys, after a kill or a loss. Says whether it could see them all. */
    private async reconcile(): Promise<boolean> {
        const listed = this.store.getState().worksheets.list.ids;
        const keys = await this.storage.getAllKeys().catch(() => null);
        if (!keys) return false;
        const present = keys
            .filter((key) => key.startsWith(WORKSHEET_PREFIX))
            .map((key) => key.slice(WORKSHEET_PREFIX.length))
            .filter((id) => v.is(idSchema, id));
        const unlisted = present.filter((id) => !listed.includes(id));
        await Promise.all([...unlisted, ...listed.filter((id) => !present.includes(id))].map((id) => this.load(id)));

        const recovered = unlisted
            .map((id) => ({ id, document: this.documentOf(id) }))
            .filter(({ document }) => document.status === 'ready' && !document.isMissing)
            .map(({ id, document: { stored } }) => ({ id, name: stored.name, createdAt: stored.createdAt }))
            .sort((one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt));
        for (const worksheet of recovered) this.store.dispatch(worksheetRecovered(worksheet));
        return recovered.length === unlisted.length;
    }
}
