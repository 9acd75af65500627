import isEqual from 'fast-deep-equal';
import * as v from 'valibot';

import { newId } from '../store/newId';
import type { ReadStatus } from '../store/worksheets/slice';

import { decode, encode, type Format } from './codec';
import { copyPrefixOf } from './keys';
import type { KeyValueStore } from './KeyValueStore';
import type { Merge } from './merge';

/** Ties one key to the part of the Redux store that it holds. */
export interface Binding<Value> {
    key: string;
    format: Format<Value>;
    current: () => Value;
    adopt: (value: Value) => void;
    merge: Merge<Value>;
    onDamage: (text: string, salvaged: Value) => void;
    /** Each window keeps its own value once it has read one, and writes it unchecked, as a closing page must. */
    perWindow?: boolean;
    /** Asked when the key turns out to be missing. If it has been deleted, it must not be written again. */
    isDeleted?: () => Promise<boolean>;
    onStatus?: (status: ReadStatus) => void;
    onStored?: (value: Value) => void;
}

/** Any document, whatever it holds. */
export type Savable = Pick<StoredDocument<object>, 'key' | 'isUnsaved' | 'status' | 'load' | 'save'>;

const failed = (): boolean => false;

/**
 * One key, kept in step with the store. A write lands only on the text that was last read, so nothing unread is
 * overwritten. Each step resolves to whether it succeeded, and `Saver` runs them one at a time.
 */
export class StoredDocument<Value extends object> {
    readonly key: string;
    status: ReadStatus = 'loading';
    /** What the key held when it was last read or written. */
    stored: Value;
    /** The key was missing or damaged when it was last read. */
    wasIncomplete = false;

    /** Damaged text is `found`, then `setAside` under a key of its own, and only then overwritten. */
    private damage: 'found' | 'setAside' | null = null;
    private storedText: string | null | undefined;
    /** What each write or removal since the last success would have left. iOS reads those back as if they were stored. */
    private readonly unconfirmed = new Set<string | null>();
    private readonly empty: Value;

    constructor(
        private readonly storage: KeyValueStore,
        private readonly binding: Binding<Value>
    ) {
        this.key = binding.key;
        this.empty = v.parse(binding.format.schema, {});
        this.stored = this.empty;
    }

    get isMissing(): boolean {
        return this.storedText === null;
    }

    /** After a refusal the key may hold anything, so only a write that succeeds counts. */
    get isUnsaved(): boolean {
        return this.unconfirmed.size > 0 || !isEqual(this.binding.current(), this.stored);
    }

    /** A repair that fails does not fail the load. */
    async load(): Promise<boolean> {
        const isRead = await this.read();
        if (isRead && this.damage) await this.write().catch(failed);
        return isRead;
    }

    /** Where another window has written first, it merges that and tries again. */
    async save(): Promise<boolean> {
        const isRead = this.status === 'ready' || (await this.read());
        return (
            isRead && this.write().then(async (isWritten) => isWritten || ((await this.read()) && this.save()), failed)
        );
    }

    /** Takes the key and its set-aside copies in one step, which needs no room and no readable content. */
    async remove(): Promise<boolean> {
        const keys = await this.storage.getAllKeys().catch(() => null);
        if (!keys) return false;
        if (this.status === 'ready') this.unconfirmed.add(null);
        const copies = keys.filter((key) => key.startsWith(copyPrefixOf(this.key)));
        return this.storage.multiRemove([this.key, ...copies]).then(() => true, failed);
    }

    /** Storage has been emptied under the app, so all that is in memory is to be written again. */
    forget(): void {
        this.stored = this.empty;
        this.storedText = null;
    }

    private setStatus(status: ReadStatus): boolean {
        if (status !== this.status) this.binding.onStatus?.(status);
        this.status = status;
        return status === 'ready';
    }

    /** A null for a key that exists is a failed read, not an empty key. */
    private async fetch(key: string): Promise<string | null | undefined> {
        const text = await this.storage.getItem(key);
        return text ?? ((await this.storage.getAllKeys()).includes(key) ? undefined : null);
    }

    private async read(): Promise<boolean> {
        const { key, format, current, adopt, merge, perWindow, isDeleted, onDamage } = this.binding;
        const text = await this.fetch(key).catch(() => undefined);
        const isGone = text === null && !this.isMissing && !this.unconfirmed.has(null) && (await isDeleted?.());
        // What has been read once is still there to show.
        if (text === undefined || isGone) return this.status !== 'ready' && this.setStatus('failed');

        if (text !== this.storedText && !this.unconfirmed.has(text)) {
            const decoded = text === null ? { value: this.empty, isDamaged: false } : decode(format, text);
            if (decoded === 'newer') return this.setStatus('newer');
            this.wasIncomplete = text === null || decoded.isDamaged;
            if (!perWindow || this.storedText === undefined) {
                // What a missing or damaged key lacks was lost, not deleted, so it must not be taken from memory too.
                const merged = merge(this.wasIncomplete ? this.empty : this.stored, current(), decoded.value);
                if (!isEqual(merged, current())) adopt(merged);
            }
            // Memory's own objects where they are equal, so that comparing with them at each key takes no time.
            this.stored = isEqual(current(), decoded.value) ? current() : decoded.value;
            this.damage = decoded.isDamaged ? 'found' : null;
            if (decoded.isDamaged) onDamage(text ?? '', current());
        }
        this.storedText = text;
        return this.setStatus('ready');
    }

    private async write(): Promise<boolean> {
        const { key, format, current, perWindow, onStored } = this.binding;
        if (this.damage === 'found') {
            await this.storage.setItem(copyPrefixOf(key) + newId(), this.storedText ?? '');
            this.damage = 'setAside';
        }
        const value = current();
        const text = encode(format, value);
        this.unconfirmed.add(text);
        if (!(await this.storage.setItem(key, text, perWindow ? undefined : this.storedText))) return false;
        this.stored = value;
        this.storedText = text;
        this.unconfirmed.clear();
        this.damage = null;
        onStored?.(value);
        return true;
    }
}
