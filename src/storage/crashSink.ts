import { crashRecorded } from '../store/crashes';
import { newId } from '../store/newId';
import { now } from '../store/now';
import type { Settings } from '../store/settings';
import type { AppStore } from '../store/store';

import type { StoredCrashes } from './formats';
import type { StoredDocument } from './StoredDocument';

const MAX_TEXT = 2000;

export interface CrashSink {
    /** Resolves once the report is stored, or will not be. */
    record: (error: unknown) => Promise<void>;
}

/** A capped log on the device. Nothing is sent anywhere. */
export function createCrashSink(
    store: AppStore,
    settings: StoredDocument<Settings>,
    log: StoredDocument<StoredCrashes>
): CrashSink {
    return {
        async record(error) {
            // Until the settings are read, the user may have opted out.
            await settings.load();
            if (settings.status !== 'ready' || !store.getState().settings.crashReports) return;
            store.dispatch(
                crashRecorded({
                    id: newId(),
                    createdAt: now(),
                    message: String(error).slice(0, MAX_TEXT),
                    stack: error instanceof Error ? (error.stack ?? '').slice(0, MAX_TEXT) : ''
                })
            );
            await log.save();
        }
    };
}
