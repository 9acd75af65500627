import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { categoryOf } from '../../scoring';
import {
    poolFromLetter,
    switchedForAge,
    switchedForSwim,
    switchedLevel,
    switchedToOpen
} from '../../wording/converter';
import { noticeWithdrawn } from '../notices';
import type { Listen, RootState } from '../store';

import { selectAnchor, selectConversion, selectRace } from './selectors';
import {
    categoryChosen,
    defaultsApplied,
    entryOpened,
    keyTyped,
    levelLoaded,
    sourceChosen,
    swimRecalled,
    textEdited,
    textReplaced
} from './slice';
import { explain } from './thunks';

const isTyping = isAnyOf(keyTyped, textEdited, textReplaced);
const showsSwim = isAnyOf(entryOpened, swimRecalled);
const choosesAge = isAnyOf(categoryChosen, levelLoaded);
const choosesSource = isAnyOf(sourceChosen, defaultsApplied);

const selectLockedPoints = (state: RootState): number | null =>
    selectAnchor(state) === 'points' ? selectConversion(state).points : null;

function noticeOfChange(action: UnknownAction, before: RootState, after: RootState): string | null {
    const [was, is] = [selectRace(before), selectRace(after)];
    if (isTyping(action)) return poolFromLetter(is.pool);
    if (is.source === was.source) return null;

    const [from, to] = [before, after].map(selectLockedPoints);
    const keepsLevel = from && to && from !== to && (choosesSource(action) || categoryChosen.match(action));
    if (keepsLevel) return switchedLevel(was, is, from, to);
    if (showsSwim(action)) return switchedForSwim(is);
    if (choosesAge(action)) return switchedForAge(was, is);
    const losesYouth = choosesSource(action) && categoryOf(was.ageKey) === 'Youth';
    return losesYouth ? switchedToOpen(was, is) : null;
}

/** Tells of a change of race that the user did not ask for in so many words, until the race changes again. */
export function tellOfRaceChanges(listen: Listen): void {
    listen({
        predicate: (_, after, before) => selectRace(after) !== selectRace(before),
        effect(action, { dispatch, getState, getOriginalState }) {
            const text = noticeOfChange(action, getOriginalState(), getState());
            if (text) dispatch(explain(text));
            else if (getState().notices.queue.some(({ topic }) => topic === 'race')) dispatch(noticeWithdrawn('race'));
        }
    });
}
