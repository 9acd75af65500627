import type { Session } from '../session';
import { swimSaved } from '../store/worksheets/slice';

/** Does what a device's twin does, and what only a browser needs: eviction and the offline cache. */
export function listenToPlatform({ crashSink, flush, listen }: Session): void {
    window.addEventListener('pagehide', flush);
    document.addEventListener('visibilitychange', flush);
    window.addEventListener('error', ({ error, message }) => crashSink.record(error ?? message));
    // A sink that itself rejected would come straight back here.
    window.addEventListener('unhandledrejection', ({ reason }) => crashSink.record(reason).catch(console.error));

    // Not before there is a swim to lose, since some browsers ask the user. Others have no such call.
    listen({
        actionCreator: swimSaved,
        async effect(_, { unsubscribe }) {
            unsubscribe();
            await navigator.storage?.persist?.();
        }
    });

    // Browsers have a service worker only over HTTPS or on localhost.
    if (!__DEV__) window.addEventListener('load', () => navigator.serviceWorker?.register('sw.js').catch(console.warn));
}
