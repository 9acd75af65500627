import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './StoredDocument';

export const deviceStorage: KeyValueStore = AsyncStorage;
