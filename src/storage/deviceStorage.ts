import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './StoredDocument';

export const deviceStorage: KeyValueStore = {
    ...AsyncStorage,
    // A device's own `getItem` gives null for an emptied value, which would then never be repaired.
    getItem: async (key) => (await AsyncStorage.multiGet([key]))[0]?.[1] ?? null
};
