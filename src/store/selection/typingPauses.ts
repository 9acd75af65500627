import { isAnyOf } from '@reduxjs/toolkit';

import type { Listen } from '../store';

import { keyDeleted, keyTyped, textEdited, typingPaused, typingStopped } from './slice';

const PAUSE_MS = 1000;
export const STOP_MS = 1500;

/** Tells the store how long it has been since the last key. */
export function timeTypingPauses(listen: Listen): void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    listen({
        matcher: isAnyOf(keyTyped, keyDeleted, textEdited),
        effect(_, { dispatch }) {
            clearTimeout(timer);
            timer = setTimeout(() => {
                timer = setTimeout(() => dispatch(typingStopped()), STOP_MS - PAUSE_MS);
                dispatch(typingPaused());
            }, PAUSE_MS);
        }
    });
}
