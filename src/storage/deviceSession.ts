import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { openSession, type Session } from './openSession';
import { listenToPlatform } from './platformEvents';

/** The session on this device's own storage. */
export function openDeviceSession(): Session {
    const session = openSession(AsyncStorage);
    listenToPlatform(session);
    // The app may be killed in the background before the selection's one-frame wait is over.
    AppState.addEventListener('change', session.flush);
    return session;
}
