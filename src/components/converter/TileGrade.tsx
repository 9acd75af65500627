import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectAnchor, selectConversion, selectGrade } from '../../store/selection/selectors';
import { selectSeparator } from '../../store/settings';
import type { RootState } from '../../store/store';
import { MAX_CONTROL_FONT_SCALE, space } from '../../theme';
import { AWAITS_TIME } from '../../wording/converter';
import { letterName, nextAgeLine, nextMarkLine, standardsName } from '../../wording/marks';
import { AppText } from '../shared/AppText';

import type { TileForm } from './layout';

interface Props {
    form: TileForm;
    /** Where the points end. */
    left: number;
}

/** Beside a small tile's numerals there is room for little more. */
const FONT_SCALES = { large: MAX_CONTROL_FONT_SCALE, small: 1.15, tight: 1, brief: 1 };

function selectGroup(state: RootState): string | null {
    const { standards, place } = selectGrade(state);
    return standards && place !== null ? standardsName(standards) : null;
}

/** How good the swim is: its letter, and what the next mark needs. It is out of the flow, so nothing shifts for it. */
export function TileGrade({ form, left }: Props): ReactElement | null {
    const isLarge = form === 'large';
    const letter = useAppSelector((state) => selectGrade(state).letter);
    const group = useAppSelector(selectGroup);
    const nextAge = useAppSelector((state) => nextAgeLine(selectGrade(state), selectSeparator(state), !isLarge));
    const line = useAppSelector((state) => nextMarkLine(selectGrade(state), selectSeparator(state), !isLarge));
    const awaitsTime = useAppSelector(
        (state) => selectAnchor(state) === 'time' && selectConversion(state).reading === 'empty'
    );

    if (awaitsTime) {
        return (
            <AppText variant={isLarge ? 'title' : 'label'} tone="onFillMuted" capped style={styles.plain}>
                {AWAITS_TIME}
            </AppText>
        );
    }
    const words = {
        variant: isLarge ? 'label' : 'caption',
        tone: 'onFill',
        maxFontSizeMultiplier: FONT_SCALES[form]
    } as const;
    return (
        <View style={[styles.marks, { left }]}>
            {group && (
                <AppText {...words} testID="standard">
                    <AppText {...words} style={[styles.bold, letter && (isLarge ? styles.largeLetter : styles.letter)]}>
                        {letterName(letter)}
                    </AppText>
                    {` ${group}`}
                </AppText>
            )}
            {line && (
                <AppText {...words} variant={isLarge ? 'title' : 'caption'} testID="next-mark" style={styles.plain}>
                    {line}
                </AppText>
            )}
            {nextAge && (
                <AppText {...words} tone="onFillMuted" testID="standard-next-age">
                    {nextAge}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    plain: { fontWeight: '400' },
    bold: { fontWeight: '700' },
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
    largeLetter: { fontSize: 34 }
});
