import type { ReactElement } from 'react';

import {
    selectFieldText,
    selectIsTyping,
    selectGrade,
    selectRace,
    selectResult
} from '../../store/selection/selectors';
import { selectSeparator } from '../../store/settings';
import type { RootState } from '../../store/store';
import { gradeSentences } from '../../wording/marks';
import { spokenEvent } from '../../wording/names';
import { Announcement } from '../shared/Announcement';

function selectSpeech(state: RootState): string | null {
    if (selectIsTyping(state) || !selectResult(state)) return null;
    const [time, points] = [selectFieldText(state, 'time'), selectFieldText(state, 'points')];
    const score = `${time} in ${spokenEvent(selectRace(state))} is ${points} points.`;
    return [score, ...gradeSentences(selectGrade(state), selectSeparator(state))].join(' ');
}

/** Speaks the result once typing pauses, since speaking every key's result would drown the keys. */
export function SpokenResult(): ReactElement {
    return <Announcement select={selectSpeech} testID="spoken-result" />;
}
