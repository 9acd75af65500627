import { crashRecorded } from '../store/crashesSlice';
import { newId } from '../store/newId';
import { now } from '../store/now';
import type { AppStore } from '../store/store';

import type { Documents } from './Documents';
import type { Saver } from './Saver';

const MAX_TEXT = 2000;

export interface CrashSink {
    /** Resolves once the report is stored, or will not be. */
    record: (error: unknown) => Promise<void>;
}

/** A capped log on the device. Nothing is sent anywhere. */
export function createCrashSink(store: AppStore, documents: Documents, saver: Saver): CrashSink {
    return {
        async record(error) {
            // Until the settings are read, the user may have opted out.
            await documents.settings.load();
            if (documents.settings.status !== 'ready' || !store.getState().settings.crashReports) return;
            store.dispatch(
                crashRecorded({
                    id: newId(),
                    createdAt: now(),
                    message: String(error).slice(0, MAX_TEXT),
                    stack: error instanceof Error ? (error.stack ?? '').slice(0, MAX_TEXT) : ''
                })
            );
            await saver.areSaved([documents.crashes]);
        }
    };
}
