import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { selectCompareGender, selectComparePool, selectViewedRace } from '../../../store/compare/columns';
import { selectConversion, selectFieldText, selectLevelPoints, selectRace } from '../../../store/selection/selectors';
import type { RootState } from '../../../store/store';
import { MAX_CONTROL_FONT_SCALE, space } from '../../../theme';
import { counted, dotted, eventName } from '../../../wording/names';
import { StoreText } from '../../shared/StoreText';

function selectTitle(state: RootState, isCompact: boolean): string {
    const race = selectViewedRace(state);
    const points = selectLevelPoints(state);
    const level = points === null ? '' : ` at ${counted(points, isCompact ? 'pt' : 'point')}`;
    return dotted(`${selectCompareGender(state)} ${eventName(race)} ${race.pool}${level}, by age`, race.source);
}

function selectSubtitle(state: RootState, isCompact: boolean): string {
    const { pool } = selectRace(state);
    if (selectConversion(state).hundredths === null) return 'The same level at every age';
    const swim = selectFieldText(state, 'time') + (selectComparePool(state) === pool ? '' : ` in ${pool}`);
    return isCompact
        ? `Under each age: points for ${swim}`
        : `Under each age: what ${swim} would score there, with a child’s letter. Not a forecast.`;
}

export function CurveTitle(): ReactElement {
    const { isCompact, isShort } = useWindow();
    // Beside the grid, the strip under these words has no height to spare.
    const maxFontSizeMultiplier = isShort ? 1 : MAX_CONTROL_FONT_SCALE;
    return (
        <View style={[styles.words, !isCompact && styles.oneLine]}>
            <StoreText
                role="heading"
                select={(state) => selectTitle(state, isCompact)}
                variant={isCompact ? 'label' : 'title'}
                bold
                capped
                maxFontSizeMultiplier={maxFontSizeMultiplier}
                testID="compare-title"
            />
            <StoreText
                select={(state) => selectSubtitle(state, isCompact)}
                variant="caption"
                tone="secondary"
                maxFontSizeMultiplier={maxFontSizeMultiplier}
                fitted
            />
        </View>
    );
}

const styles = StyleSheet.create({
    words: { paddingHorizontal: space.xs },
    oneLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: space.lg
    }
});
