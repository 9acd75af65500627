/** What the app needs of a device's storage, or of a browser's. */
export interface KeyValueStore {
    getItem: (key: string) => Promise<string | null>;
    getAllKeys: () => Promise<readonly string[]>;
    /** Resolves once the value is stored, or to false where the key no longer holds what was `expected`. */
    setItem: (key: string, value: string, expected?: string | null) => Promise<boolean>;
    multiRemove: (keys: string[]) => Promise<void>;
    /** In a browser, other windows change keys, and the whole store can be lost. */
    watch?: (on: { change: (key: string) => void; loss: () => void }) => void;
}
