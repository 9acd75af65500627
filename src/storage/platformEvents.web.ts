import type { Session } from './openSession';

/** Feeds uncaught errors to the crash log, and takes in what other tabs save. */
export function listenToPlatform({ crashSink, refresh, flush }: Session): void {
    window.addEventListener('error', ({ error, message }) => crashSink.record(error ?? message));
    // A sink that itself rejected would come straight back here.
    window.addEventListener('unhandledrejection', ({ reason }) => crashSink.record(reason).catch(console.error));
    window.addEventListener('storage', ({ key, newValue }) => key && newValue !== null && refresh(key));
    window.addEventListener('pagehide', flush);
}
