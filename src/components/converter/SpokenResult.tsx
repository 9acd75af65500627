import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { selectFieldText, selectRace, selectResult } from '../../store/converterSelectors';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { spokenEvent } from '../../wording/names';
import { AppText } from '../shared/AppText';
import { LiveRegion } from '../shared/LiveRegion';

function selectSentence(state: RootState): string | null {
    if (!state.feedback.paused || !selectResult(state)) return null;
    const [time, points] = [selectFieldText(state, 'time'), selectFieldText(state, 'points')];
    return `${time} in ${spokenEvent(selectRace(state))} is ${points} points`;
}

/** Speaks the result once typing pauses, since speaking every key's result would drown the keys. */
export function SpokenResult(): ReactElement {
    const sentence = useAppSelector(selectSentence);
    return (
        <LiveRegion text={sentence} testID="spoken-result" style={styles.unseen}>
            <AppText>{sentence}</AppText>
        </LiveRegion>
    );
}

const styles = StyleSheet.create({
    unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' }
});
