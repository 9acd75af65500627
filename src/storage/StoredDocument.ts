import isEqual from 'fast-deep-equal';
import * as v from 'valibot';

import { newId } from '../store/newId';
import type { ReadStatus } from '../store/worksheetsSlice';

import { decode, encode, type Schema } from './format';
import type { Merge } from './merge';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
    getAllKeys: () => Promise<readonly string[]>;
}

/** Ties one key to the part of the Redux store that it holds. */
export interface Binding<Value> {
    key: string;
    schema: Schema<Value>;
    current: () => Value;
    adopt: (value: Value) => void;
    merge: Merge<Value>;
    /** Each window keeps its own value once it has read one. */
    perWindow?: boolean;
    onStatus?: (status: ReadStatus) => void;
}

/**
 * One key, kept in step with the store. Every write first reads the key and merges what it finds, so nothing unread
 * is overwritten. Steps run one at a time, so a slow write cannot land after a later one.
 */
export class StoredDocument<Value extends object> {
    readonly key: string;
    status: ReadStatus = 'loading';
    /** What the key held when it was last read or written. */
    stored: Value;
    /** The key was missing or damaged when it was last read. */
    wasIncomplete = false;

    private readonly empty: Value;
    private storedText: string | null | undefined;
    private uncopiedText: string | null = null;
    private needsRepair = false;
    private isRetired = false;
    private queue: Promise<unknown> = Promise.resolve();

    constructor(
        private readonly storage: KeyValueStore,
        private readonly binding: Binding<Value>,
        private readonly onDamage: () => void
    ) {
        this.key = binding.key;
        this.empty = v.parse(binding.schema, {});
        this.stored = this.empty;
    }

    /** `load`, `save` and `remove` resolve to whether they succeeded. */
    load(): Promise<boolean> {
        return this.enqueue(async () => {
            await this.read();
            if (this.needsRepair) await this.write();
        });
    }

    save(): Promise<boolean> {
        return this.enqueue(async () => {
            await this.read();
            await this.write();
        });
    }

    /** Stops all further writes, those already queued included. */
    retire(): void {
        this.isRetired = true;
    }

    remove(): Promise<boolean> {
        return this.enqueue(async () => {
            await this.read();
            await this.copyDamagedText();
            await this.storage.removeItem(this.key);
        });
    }

    private enqueue(step: () => Promise<void>): Promise<boolean> {
        const outcome = this.queue.then(step).then(
            () => true,
            () => false
        );
        this.queue = outcome;
        return outcome;
    }

    private setStatus(status: ReadStatus): void {
        if (status === this.status) return;
        this.status = status;
        this.binding.onStatus?.(status);
    }

    private async read(): Promise<void> {
        const { schema, current, adopt, merge, perWindow } = this.binding;
        const text = await this.storage.getItem(this.key).catch((error: unknown) => {
            if (this.status !== 'ready') this.setStatus('failed');
            throw error;
        });
        if (text !== this.storedText) {
            const decoded = text === null ? { value: this.empty, damaged: false } : decode(schema, text);
            if (decoded === 'newer') {
                this.setStatus('newer');
                throw new Error(`${this.key} was written by a later release`);
            }
            this.wasIncomplete = text === null || decoded.damaged;
            if (!perWindow || this.storedText === undefined) {
                // What an incomplete key lacks was lost, not deleted, so it must not be taken from memory too.
                const merged = merge(this.wasIncomplete ? this.empty : this.stored, current(), decoded.value);
                if (!isEqual(merged, current())) adopt(merged);
            }
            this.stored = decoded.value;
            this.storedText = text;
            this.needsRepair = decoded.damaged;
            this.uncopiedText = decoded.damaged ? text : null;
            if (decoded.damaged) this.onDamage();
        }
        this.setStatus('ready');
    }

    private async copyDamagedText(): Promise<void> {
        if (this.uncopiedText === null) return;
        await this.storage.setItem(`damaged/${this.key}/${newId()}`, this.uncopiedText);
        this.uncopiedText = null;
    }

    private async write(): Promise<void> {
        if (this.isRetired) return;
        if (!this.needsRepair && isEqual(this.binding.current(), this.stored)) return;
        await this.copyDamagedText();
        const value = this.binding.current();
        const text = encode(value);
        await this.storage.setItem(this.key, text);
        this.stored = value;
        this.storedText = text;
        this.needsRepair = false;
    }
}
