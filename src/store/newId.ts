import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Not `randomUUID`, which browsers withhold from plain HTTP, as when a tablet opens a laptop's address. */
export function newId(): string {
    return v4({ random: getRandomValues(new Uint8Array(16)) });
}
