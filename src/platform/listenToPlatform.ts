import { AppState } from 'react-native';

import type { Session } from '../session';

/** Writes before the app is put away, and feeds uncaught errors to the crash log. */
export function listenToPlatform({ crashSink, flush }: Session): void {
    // The app may be killed in the background before the selection's one-frame wait is over.
    AppState.addEventListener('change', flush);

    const handleAsBefore = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
        // A fatal error ends the process, so the report is given a moment to be stored first.
        const moment = new Promise((resolve) => setTimeout(resolve, 1000));
        Promise.race([crashSink.record(error), moment]).finally(() => handleAsBefore(error, isFatal));
    });

    // In development the tracker belongs to the on-screen error log.
    if (__DEV__) return;
    const { HermesInternal: hermes } = globalThis as { HermesInternal?: RejectionTracking };
    hermes?.enablePromiseRejectionTracker({ allRejections: true, onUnhandled: (_, error) => crashSink.record(error) });
}

interface RejectionTracking {
    enablePromiseRejectionTracker: (options: {
        allRejections: boolean;
        onUnhandled: (id: number, error: unknown) => void;
    }) => void;
}
