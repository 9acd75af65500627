import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectAnchor, selectConversion, selectProgress } from '../../store/selection/selectors';
import { selectSeparator } from '../../store/settings';
import type { RootState } from '../../store/store';
import { MAX_CONTROL_FONT_SCALE, space } from '../../theme';
import { nextMarkLine, standardsName } from '../../wording/marks';
import { AppText } from '../shared/AppText';

interface Props {
    isLarge: boolean;
    /** Where the points end. */
    left: number;
}

/** Beside a small tile's numerals there is room for little more. */
const SMALL_TILE_FONT_SCALE = 1.15;

function selectStandardsName(state: RootState): string | null {
    const { standards, next } = selectProgress(state);
    return standards && next ? standardsName(standards) : null;
}

/** How good the swim is: its letter, and what the next mark needs. It is out of the flow, so nothing shifts for it. */
export function NextMark({ isLarge, left }: Props): ReactElement | null {
    const letter = useAppSelector((state) => selectProgress(state).letter);
    const standards = useAppSelector(selectStandardsName);
    const line = useAppSelector((state) => nextMarkLine(selectProgress(state), selectSeparator(state)));
    const awaitsTime = useAppSelector(
        (state) => selectAnchor(state) === 'time' && selectConversion(state).reading === 'empty'
    );

    if (awaitsTime) {
        return (
            <AppText variant={isLarge ? 'title' : 'label'} tone="onFillMuted" capped style={styles.promise}>
                The points show here as you type
            </AppText>
        );
    }
    const maxFontSizeMultiplier = isLarge ? MAX_CONTROL_FONT_SCALE : SMALL_TILE_FONT_SCALE;
    return (
        <View style={[styles.marks, { left }]}>
            {standards && (
                <AppText
                    variant={isLarge ? 'label' : 'caption'}
                    tone="onFill"
                    maxFontSizeMultiplier={maxFontSizeMultiplier}
                    testID="standard">
                    <AppText
                        variant="title"
                        tone="onFill"
                        maxFontSizeMultiplier={maxFontSizeMultiplier}
                        style={isLarge ? styles.largeLetter : styles.letter}>
                        {letter ?? 'No letter'}
                    </AppText>
                    {` ${standards}${isLarge && letter ? ' standard' : ''}`}
                </AppText>
            )}
            {line && (
                <AppText
                    variant={isLarge ? 'title' : 'caption'}
                    tone="onFill"
                    maxFontSizeMultiplier={maxFontSizeMultiplier}
                    testID="next-mark"
                    style={isLarge && styles.line}>
                    {line}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    promise: { fontWeight: '400' },
    marks: {
        position: 'absolute',
        top: -space.md,
        right: 0,
        bottom: -space.md,
        justifyContent: 'center',
        paddingLeft: space.xs,
        pointerEvents: 'none'
    },
    letter: { fontSize: 17 },
    largeLetter: { fontSize: 34 },
    line: { fontWeight: '400' }
});
