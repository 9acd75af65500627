import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../store/hooks';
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
import { AppText } from '../shared/AppText';
import { LiveRegion } from '../shared/LiveRegion';

function selectSpeech(state: RootState): string | null {
    if (selectIsTyping(state) || !selectResult(state)) return null;
    const [time, points] = [selectFieldText(state, 'time'), selectFieldText(state, 'points')];
    const score = `${time} in ${spokenEvent(selectRace(state))} is ${points} points.`;
    return [score, ...gradeSentences(selectGrade(state), selectSeparator(state))].join(' ');
}

/** Speaks the result once typing pauses, since speaking every key's result would drown the keys. */
export function SpokenResult(): ReactElement {
    const speech = useAppSelector(selectSpeech);
    return (
        <LiveRegion text={speech} testID="spoken-result" style={styles.unseen}>
            {/* On one line, since wrapping it to this width would be slow. */}
            <AppText clipped>{speech}</AppText>
        </LiveRegion>
    );
}

const styles = StyleSheet.create({
    unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' }
});
