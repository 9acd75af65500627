import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { categoryOf, type Race } from '../scoring';
import { SPOKEN_POOLS } from '../wording/names';

import { categoryChosen, keyTyped, levelLoaded, sourceChosen, textReplaced } from './selectionSlice';

const isTyping = isAnyOf(keyTyped, textReplaced);
const choosesAge = isAnyOf(categoryChosen, levelLoaded);

/** Tells of a change of race that the user did not ask for in so many words. */
export function noticeOfChange(action: UnknownAction, before: Race, after: Race): string | null {
    if (isTyping(action)) return `Pool set to ${after.pool} (${SPOKEN_POOLS[after.pool]}) from the course letter`;
    if (choosesAge(action) && after.source !== before.source) {
        return 'Switched to USA Swimming: World Aquatics has no Youth table';
    }
    if (sourceChosen.match(action) && categoryOf(before.ageKey) === 'Youth') {
        return 'Switched to Open: World Aquatics has no Youth table';
    }
    return null;
}
