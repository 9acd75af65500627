import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectCompareGender, selectComparePool, selectViewedRace } from '../../store/compareSelectors';
import {
    selectAnchor,
    selectFieldText,
    selectLevelPoints,
    selectPowerPoints,
    selectRace
} from '../../store/converterSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { compareViewChanged } from '../../store/selectionSlice';
import type { RootState } from '../../store/store';
import { MAX_CONTROL_FONT_SCALE, space } from '../../theme';
import { counted, eventName, powerPointsLine } from '../../wording/names';
import { Card } from '../shared/Card';
import { GenderAndPool } from '../shared/GenderAndPool';
import { StoreText } from '../shared/StoreText';

import { AgeStrip } from './AgeStrip';

interface Props {
    width: number;
    curveHeight: number;
    fontScale: number;
    isLeftHanded: boolean;
}

function selectTitle(state: RootState): string {
    const points = selectLevelPoints(state);
    const event = eventName(selectViewedRace(state));
    return points === null ? `${event}, by age` : `${event} at ${counted(points, 'point')}, by age`;
}

/** In another pool, the swim that the level comes from; in its own, its Power Points. */
function selectSourceRemark(state: RootState): string | null {
    if (selectLevelPoints(state) === null) return null;
    const { pool } = selectRace(state);
    if (selectComparePool(state) !== pool) {
        return selectAnchor(state) === 'time' ? `From ${selectFieldText(state, 'time')} in ${pool}` : null;
    }
    const powerPoints = selectPowerPoints(state);
    return powerPoints === null ? null : powerPointsLine(powerPoints);
}

function selectSubtitle(state: RootState): string {
    return [selectSourceRemark(state), 'The same level, not a forecast. Tap an age to add it.']
        .filter(Boolean)
        .join('. ');
}

export function AgePanel({ width, curveHeight, fontScale, isLeftHanded }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const gender = useAppSelector(selectCompareGender);
    const pool = useAppSelector(selectComparePool);
    const isCompact = width < 640;
    const oneRow = isLeftHanded ? styles.switchesFirst : styles.switchesLast;

    return (
        <Card style={[isCompact ? styles.compact : styles.roomy, { width }]}>
            <View style={[styles.head, !isCompact && oneRow]}>
                <View style={[styles.words, !isCompact && styles.grows]}>
                    <StoreText
                        role="heading"
                        select={selectTitle}
                        variant={isCompact ? 'body' : 'title'}
                        bold
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                        testID="compare-title"
                    />
                    <StoreText
                        select={selectSubtitle}
                        variant="caption"
                        tone="secondary"
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                    />
                </View>
                <GenderAndPool
                    idPrefix="compare-"
                    genderLabel="Gender of the curve and of the next column"
                    gender={gender}
                    pool={pool}
                    onGender={(value) => dispatch(compareViewChanged({ gender: value }))}
                    onPool={(value) => dispatch(compareViewChanged({ pool: value }))}
                    style={!isCompact && styles.switches}
                />
            </View>
            <AgeStrip width={width} curveHeight={curveHeight} fontScale={fontScale} />
        </Card>
    );
}

const styles = StyleSheet.create({
    compact: { padding: space.sm, gap: space.sm, justifyContent: 'space-between' },
    roomy: { padding: space.md, gap: space.md },
    head: { gap: space.sm },
    switchesLast: { flexDirection: 'row', alignItems: 'center' },
    switchesFirst: { flexDirection: 'row-reverse', alignItems: 'center' },
    words: { gap: 2, paddingHorizontal: space.xs },
    grows: { flex: 1 },
    switches: { width: 330 }
});
