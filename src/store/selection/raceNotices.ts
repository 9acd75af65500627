import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { categoryOf } from '../../scoring';
import {
    poolFromLetter,
    switchedForAge,
    switchedForSwim,
    switchedLevel,
    switchedToOpen
} from '../../wording/converter';
import type { Score } from '../../wording/explanation';
import { type Notice, noticeRaised, noticeWithdrawn } from '../notices';
import { selectSeparator } from '../settings';
import type { Listen, RootState } from '../store';

import { selectAnchor, selectConversion, selectRace } from './selectors';
import {
    categoryChosen,
    compareSourceChosen,
    entryOpened,
    keyTyped,
    levelLoaded,
    sourceChosen,
    swimRecalled,
    textEdited,
    textReplaced
} from './slice';

const isTyping = isAnyOf(keyTyped, textEdited, textReplaced);
const showsSwim = isAnyOf(entryOpened, swimRecalled);
const choosesAge = isAnyOf(categoryChosen, levelLoaded);

const selectScore = (state: RootState): Score => ({ ...selectConversion(state), race: selectRace(state) });

function noticeOfChange(action: UnknownAction, before: RootState, after: RootState): Omit<Notice, 'tone'> | null {
    const [was, is] = [selectRace(before), selectRace(after)];
    if (isTyping(action)) return { text: poolFromLetter(is.pool) };
    if (is.source === was.source) return null;

    if (compareSourceChosen.match(action)) {
        const text = switchedLevel(
            selectScore(before),
            selectScore(after),
            selectAnchor(after) === 'points',
            selectSeparator(after)
        );
        return { text, undo: compareSourceChosen(was.source) };
    }
    if (showsSwim(action)) return { text: switchedForSwim(is) };
    if (choosesAge(action)) return { text: switchedForAge(was, is) };
    const losesYouth = sourceChosen.match(action) && categoryOf(was.ageKey) === 'Youth';
    return losesYouth ? { text: switchedToOpen(was, is) } : null;
}

/** Tells of a change of race that the user did not ask for in so many words, until the race changes again. */
export function tellOfRaceChanges(listen: Listen): void {
    listen({
        predicate: (_, after, before) => selectRace(after) !== selectRace(before),
        effect(action, { dispatch, getState, getOriginalState }) {
            const notice = noticeOfChange(action, getOriginalState(), getState());
            if (notice) dispatch(noticeRaised({ ...notice, tone: 'info', topic: 'race' }));
            else if (getState().notices.queue.some(({ topic }) => topic === 'race')) dispatch(noticeWithdrawn('race'));
        }
    });
}
