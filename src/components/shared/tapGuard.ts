import type { GestureResponderEvent } from 'react-native';

import type { TapProps } from './tapProps';

const DOUBLE_TAP_MS = 350;
/** How far from the first tap the second of a double tap may land. */
export const FINGERTIP = 30;

/** Where in the window a finger or a mouse tapped, and when, by the event's own clock. */
export interface Spot {
    x: number;
    y: number;
    at: number;
}

/** A screen reader's press has no position. */
export function spotOf({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): Spot | null {
    return pageX === undefined ? null : { x: pageX, y: pageY, at: timestamp };
}

let guarded: Spot | null = null;
let shielded: Spot | null = null;
let shieldTimer: ReturnType<typeof setTimeout> | undefined;
const watchers = new Set<() => void>();

function shield(spot: Spot | null): void {
    shielded = spot;
    clearTimeout(shieldTimer);
    if (spot) shieldTimer = setTimeout(() => shield(null), DOUBLE_TAP_MS);
    for (const watch of watchers) watch();
}

function isSecondTap({ x, y, at }: Spot): boolean {
    return guarded !== null && at - guarded.at < DOUBLE_TAP_MS && Math.hypot(x - guarded.x, y - guarded.y) <= FINGERTIP;
}

/** Makes a double tap act once, on whatever the first has put under the finger. A keyboard's press has no spot. */
export function pressOnce(control: Pick<TapProps, 'role' | 'repeats' | 'onPress'>, spot: Spot | null): void {
    const { role = 'button', repeats = role !== 'button' && role !== 'tab', onPress } = control;
    if (spot && isSecondTap(spot)) return;
    if (spot && !repeats) {
        guarded = spot;
        shield(spot);
    }
    onPress();
}

export const shieldedSpot = (): Spot | null => shielded;

export function watchShield(watch: () => void): () => void {
    watchers.add(watch);
    return () => void watchers.delete(watch);
}
