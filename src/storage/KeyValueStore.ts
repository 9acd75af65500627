import type { Spare } from '../store/worksheets/slice';

/** In a browser, other windows change keys, and the whole store can be lost or out of reach. */
export interface Watchers {
    change: (key: string) => void;
    loss: () => void;
    spare: (news: Partial<Spare>) => void;
}

/** What the app needs of a device's storage, or of a browser's. */
export interface KeyValueStore {
    getItem: (key: string) => Promise<string | null>;
    getAllKeys: () => Promise<readonly string[]>;
    /** Resolves once the value is stored, or to false where the key no longer holds what was `expected`. */
    setItem: (key: string, value: string, expected?: string | null) => Promise<boolean>;
    multiRemove: (keys: string[]) => Promise<void>;
    watch?: (on: Watchers) => void;
    /** A browser has a second place for unsaved swims. This replaces what it holds, and says whether they all fit. */
    keepSpare?: (worksheets: Map<string, string>) => boolean;
}
