import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './KeyValueStore';

/** iOS keeps a value of up to this length in its manifest, and a longer one in a file that the manifest names. */
const INLINE_LENGTH = 1024;

/** Makes iOS write its manifest, which it would otherwise not try again after a refusal. */
const SMALL_VALUE: [string, string] = ['stamp', ''];

/** A device's own `getItem` gives null for an emptied value, which would then never be repaired. */
const read = async (key: string): Promise<string | null> => (await AsyncStorage.multiGet([key]))[0]?.[1] ?? null;
const unpadded = (text: string | null): string | null => text && text.trimEnd();

export const deviceStorage: KeyValueStore = {
    getItem: (key) => read(key).then(unpadded),
    getAllKeys: () => AsyncStorage.getAllKeys(),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys),
    async setItem(key, value, expected) {
        const found = expected === undefined ? null : await read(key);
        if (unpadded(found) !== (expected ?? null)) return false;
        // A value that has a file keeps it, or iOS would delete that before the manifest had the shorter one.
        const length = found && found.length > INLINE_LENGTH ? INLINE_LENGTH + 1 : 0;
        await AsyncStorage.multiSet([[key, value.padEnd(length)], SMALL_VALUE]);
        return true;
    }
};
