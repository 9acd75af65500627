import isEqual from 'fast-deep-equal';
import * as v from 'valibot';

import { newId } from '../store/newId';
import type { ReadStatus } from '../store/worksheets/slice';

import { decode, encode, type Format } from './codec';
import type { Merge } from './merge';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    multiRemove: (keys: string[]) => Promise<void>;
    getAllKeys: () => Promise<readonly string[]>;
}

/** Ties one key to the part of the Redux store that it holds. */
export interface Binding<Value> {
    key: string;
    format: Format<Value>;
    current: () => Value;
    adopt: (value: Value) => void;
    merge: Merge<Value>;
    onDamage: (text: string, salvaged: Value) => void;
    /** Each window keeps its own value once it has read one. */
    perWindow?: boolean;
    /** While this is false, nothing is written. */
    isWanted?: () => boolean;
    onStatus?: (status: ReadStatus) => void;
    onStored?: (value: Value) => void;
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

    /** Damaged text is `found`, then `setAside` under a key of its own, and only then overwritten. */
    private damage: 'found' | 'setAside' | null = null;
    private storedText: string | null | undefined;
    private readonly empty: Value;
    private queue: Promise<unknown> = Promise.resolve();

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

    /** `load`, `save` and `remove` resolve to whether they succeeded. A repair that fails does not fail a load. */
    async load(): Promise<boolean> {
        const isRead = await this.enqueue(() => this.read());
        if (isRead && this.damage) await this.save();
        return isRead;
    }

    save(): Promise<boolean> {
        return this.enqueue(async () => {
            await this.read();
            if (this.binding.isWanted?.() === false) return;
            await this.write();
            this.binding.onStored?.(this.stored);
        });
    }

    /** Takes the key and its set-aside copies in one step, which needs no room. `onRemoved` runs before any other. */
    remove(onRemoved: () => void): Promise<boolean> {
        return this.enqueue(async () => {
            // What could not be read is not removed unseen.
            await this.read();
            const copies = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.copyPrefix));
            await this.storage.multiRemove([this.key, ...copies]);
            onRemoved();
        });
    }

    private get copyPrefix(): string {
        return `damaged/${this.key}/`;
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
        const { format, current, adopt, merge, perWindow, onDamage } = this.binding;
        const text = await this.storage.getItem(this.key).catch((error: unknown) => {
            if (this.status !== 'ready') this.setStatus('failed');
            throw error;
        });
        if (text !== this.storedText) {
            const decoded = text === null ? { value: this.empty, isDamaged: false } : decode(format, text);
            if (decoded === 'newer') {
                this.setStatus('newer');
                throw new Error(`${this.key} was written by a later release`);
            }
            this.wasIncomplete = text === null || decoded.isDamaged;
            if (!perWindow || this.storedText === undefined) {
                // What a missing or damaged key lacks was lost, not deleted, so it must not be taken from memory too.
                const merged = merge(this.wasIncomplete ? this.empty : this.stored, current(), decoded.value);
                if (!isEqual(merged, current())) adopt(merged);
            }
            this.stored = decoded.value;
            this.storedText = text;
            this.damage = decoded.isDamaged ? 'found' : null;
            if (decoded.isDamaged) onDamage(text ?? '', current());
        }
        this.setStatus('ready');
    }

    private async write(): Promise<void> {
        if (this.damage === 'found') {
            await this.storage.setItem(this.copyPrefix + newId(), this.storedText ?? '');
            this.damage = 'setAside';
        }
        const value = this.binding.current();
        if (!this.damage && isEqual(value, this.stored)) return;
        const text = encode(this.binding.format, value);
        await this.storage.setItem(this.key, text);
        this.stored = value;
        this.storedText = text;
        this.damage = null;
    }
}
