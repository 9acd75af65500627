import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { categoryOf, COMMON_GROUND, formatPoints } from '../../scoring';
import { SOURCE_NAMES, SPOKEN_POOLS } from '../../wording/names';
import { lacksCategory } from '../../wording/provenance';
import { type Notice, noticeRaised, noticeWithdrawn } from '../notices';
import type { Listen, RootState } from '../store';

import { selectAnchor, selectConversion, selectFieldText, selectRace } from './selectors';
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

/** What a change of source did to the field that is not locked. */
function effectOnLevel(before: RootState, after: RootState): string {
    const [was, is] = [selectConversion(before), selectConversion(after)];
    const [oldTime, time] = [selectFieldText(before, 'time'), selectFieldText(after, 'time')];
    if (is.points === null || is.hundredths === null) return '';
    const inPool = `${time} in ${selectRace(after).pool}`;
    if (selectAnchor(after) === 'points') return `: ${is.points} points is ${inPool}${oldTime && `, not ${oldTime}`}`;
    return `: ${inPool} is ${formatPoints(is.points)} points${was.points === null ? '' : `, not ${formatPoints(was.points)}`}`;
}

function noticeOfChange(action: UnknownAction, before: RootState, after: RootState): Omit<Notice, 'tone'> | null {
    const [was, is] = [selectRace(before), selectRace(after)];
    if (isTyping(action)) return { text: `Pool set to ${is.pool} (${SPOKEN_POOLS[is.pool]}) from the course letter` };
    if (is.source === was.source) return null;

    const switched = `Switched to ${SOURCE_NAMES[is.source]}`;
    if (compareSourceChosen.match(action)) {
        return { text: switched + effectOnLevel(before, after), undo: compareSourceChosen(was.source) };
    }
    if (showsSwim(action)) return { text: `${switched} for this swim` };
    if (choosesAge(action)) return { text: `${switched}: ${lacksCategory(was, is)}` };
    const losesYouth = sourceChosen.match(action) && categoryOf(was.ageKey) === 'Youth';
    return losesYouth ? { text: `Switched to ${COMMON_GROUND.category}: ${lacksCategory(is, was)}` } : null;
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
