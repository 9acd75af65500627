import { noticeRaised } from '../store/feedbackSlice';
import type { AppStore } from '../store/store';
import { selectWorksheet } from '../store/worksheetSelectors';
import { worksheetRecovered } from '../store/worksheetsSlice';

import {
    bindCrashes,
    bindList,
    bindSelection,
    bindSettings,
    bindWorksheet,
    type StoredWorksheet,
    WORKSHEET_PREFIX
} from './bindings';
import { type Binding, type KeyValueStore, StoredDocument } from './StoredDocument';

export const DAMAGE_NOTICE = 'Some saved data was damaged. The rest is restored, and a copy of the original is kept.';

/** Every stored document, and how they are read. */
export class Documents {
    readonly selection;
    readonly settings;
    readonly list;
    readonly crashes;

    private readonly worksheets = new Map<string, StoredDocument<StoredWorksheet>>();
    private readonly deletedIds = new Set<string>();
    private hasRecovered = false;

    constructor(
        private readonly storage: KeyValueStore,
        private readonly store: AppStore
    ) {
        this.selection = this.open(bindSelection(store));
        this.settings = this.open(bindSettings(store));
        this.list = this.open(bindList(store));
        this.crashes = this.open(bindCrashes(store));
    }

    worksheet(id: string): StoredDocument<StoredWorksheet> {
        const document = this.worksheets.get(id) ?? this.open(bindWorksheet(this.store, id));
        this.worksheets.set(id, document);
        return document;
    }

    /** Hands over a deleted worksheet's document, for its key to be removed. */
    retire(id: string): StoredDocument<StoredWorksheet> {
        const document = this.worksheet(id);
        document.retire();
        this.worksheets.delete(id);
        this.deletedIds.add(id);
        return document;
    }

    async loadList(): Promise<void> {
        if (this.list.status !== 'ready') await this.list.load();
        if (this.list.status === 'ready' && !this.hasRecovered) this.hasRecovered = await this.recoverUnlisted();
    }

    async loadWorksheet(id: string): Promise<void> {
        if (this.worksheet(id).status !== 'ready') await this.worksheet(id).load();
    }

    /** Takes in what another window has written under a key. */
    async refresh(key: string): Promise<void> {
        const worksheet = this.worksheets.get(key.slice(WORKSHEET_PREFIX.length));
        const shared = [this.settings, this.list, this.crashes, worksheet];
        await shared.find((document) => document?.key === key)?.load();
    }

    private open<Value extends object>(binding: Binding<Value>): StoredDocument<Value> {
        return new StoredDocument(this.storage, binding, () =>
            this.store.dispatch(noticeRaised({ tone: 'problem', text: DAMAGE_NOTICE }))
        );
    }

    /** Lists again any worksheet whose key outlived its place in the list. Says whether it saw them all. */
    private async recoverUnlisted(): Promise<boolean> {
        const keys = await this.storage.getAllKeys().catch(() => null);
        const unlisted = (keys ?? [])
            .filter((key) => key.startsWith(WORKSHEET_PREFIX))
            .map((key) => key.slice(WORKSHEET_PREFIX.length))
            .filter((id) => !selectWorksheet(this.store.getState(), id) && !this.deletedIds.has(id));
        await Promise.all(unlisted.map((id) => this.loadWorksheet(id)));

        const recovered = unlisted
            .filter((id) => this.worksheet(id).status === 'ready' && !this.deletedIds.has(id))
            .map((id) => ({ id, name: this.worksheet(id).stored.name, createdAt: this.worksheet(id).stored.createdAt }))
            .sort((one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt));
        for (const worksheet of recovered) this.store.dispatch(worksheetRecovered(worksheet));
        return keys !== null && recovered.length === unlisted.length;
    }
}
