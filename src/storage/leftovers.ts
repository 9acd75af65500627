import { newId } from '../store/newId';
import type { Entry } from '../store/worksheets/model';

import { decode } from './codec';
import { WORKSHEET_FORMAT } from './formats';
import { WORKSHEET_PREFIX } from './keys';

// What this app has in `localStorage`: all that releases up to 1.2 stored, and spare copies of unsaved swims.

/** It sorts after every other key, and each page's after those of the pages before it. */
export const SPARE_PREFIX = 'worksheets:spare-swims/';
export const PAGE_PREFIX = `${SPARE_PREFIX}${Date.now()}-${newId()}/`;

/** Other apps share the origin, and may use these keys. Ours have a format number, and a field that theirs would not. */
const FIELDS = new Map([
    ['selection', /"(ageKey|comparePool)":/],
    ['settings', /"(defaultPool|keypadSide)":/],
    ['crashes', /"reports":\[/],
    ['worksheets', /"worksheets":\[/]
]);

function isOurs(key: string, text: string): boolean {
    if (key.startsWith(WORKSHEET_PREFIX)) {
        // One that is damaged past knowing is still in our list.
        const isListed = readLeftover('worksheets')?.includes(`"id":"${key.slice(WORKSHEET_PREFIX.length)}"`);
        return isListed || /"timeHundredths":|^\{"format":\d+,"name":.*"entries":/.test(text);
    }
    if (key.startsWith('damaged/')) return FIELDS.has(key.split('/')[1] ?? '');
    return key.startsWith(SPARE_PREFIX) || (/"format":\d/.test(text) && FIELDS.get(key)?.test(text) === true);
}

export function readLeftover(key: string): string | null {
    const text = localStorage.getItem(key);
    return text !== null && isOurs(key, text) ? text : null;
}

export function readLeftovers(prefix = ''): Map<string, string> {
    const texts = new Map<string, string>();
    for (const key of Object.keys(localStorage).sort()) {
        const text = key.startsWith(prefix) ? readLeftover(key) : null;
        if (text !== null) texts.set(key, text);
    }
    return texts;
}

/** Not if another tab has changed it since it was `text`. */
export function removeLeftover(key: string, text = readLeftover(key)): void {
    if (localStorage.getItem(key) === text) localStorage.removeItem(key);
}

/** Returns whether there was room for them all. */
export function writeSpare(worksheets: Map<string, string>): boolean {
    try {
        for (const key of readLeftovers(PAGE_PREFIX).keys()) {
            if (!worksheets.has(key.slice(PAGE_PREFIX.length))) localStorage.removeItem(key);
        }
        for (const [home, text] of worksheets) localStorage.setItem(PAGE_PREFIX + home, text);
        return true;
    } catch {
        return false;
    }
}

/** The spare swims of other pages, which are still to be filed. */
export function readEarlierSwims(): Entry[] {
    return [...readLeftovers(SPARE_PREFIX)].flatMap(([key, text]) => {
        const decoded = decode(WORKSHEET_FORMAT, text);
        return key.startsWith(PAGE_PREFIX) || decoded === 'newer' ? [] : decoded.value.entries;
    });
}
