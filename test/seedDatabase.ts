import type { Page } from '@playwright/test';

// As text, since the benchmark's compiler adds helpers to a function that the page does not have.
const FILL = `(keys) => new Promise((resolve, reject) => {
    indexedDB.deleteDatabase('swim-time-converter');
    const request = indexedDB.open('swim-time-converter', 1);
    request.onupgradeneeded = () => {
        request.result.createObjectStore('receipts');
        const values = request.result.createObjectStore('values');
        for (const [key, text] of Object.entries(keys)) values.put(text, key);
    };
    request.onsuccess = () => resolve(request.result.close());
    request.onerror = () => reject(request.error);
})`;

/** Replaces the app's database with one that holds these keys. The page must be on its origin, and not running it. */
export async function seedDatabase(page: Page, stored: Record<string, string>): Promise<void> {
    await page.evaluate(`(${FILL})(${JSON.stringify(stored)})`);
}
