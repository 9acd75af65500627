/** Caches the app for offline use. Browsers allow that only over HTTPS or on localhost. */
export function keepOffline(): void {
    if (__DEV__ || !window.isSecureContext) return;
    window.addEventListener('load', () => {
        navigator.serviceWorker?.register('sw.js').catch(console.warn);
        // Shields the worksheets from eviction. Only once installed, since in a tab some browsers would ask.
        if (matchMedia('(display-mode: standalone)').matches) navigator.storage.persist();
    });
}
