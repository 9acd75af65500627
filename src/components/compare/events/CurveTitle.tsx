import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { selectCompareGender } from '../../../store/compare/columns';
import { selectCurveRace, selectIsSameTime } from '../../../store/compare/curve';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectConversion, selectFieldText, selectLevelPoints } from '../../../store/selection/selectors';
import { compareChanged } from '../../../store/selection/slice';
import { CURVES } from '../../../store/selection/state';
import type { RootState } from '../../../store/store';
import { MAX_CONTROL_FONT_SCALE, space } from '../../../theme';
import { counted, dotted, eventName } from '../../../wording/names';
import { Segmented } from '../../shared/Segmented';
import { StoreText } from '../../shared/StoreText';

const CURVE_OPTIONS = CURVES.map((value) => ({ value, title: `Same ${value}` }));

function selectTitle(state: RootState, isCompact: boolean): string {
    const race = selectCurveRace(state);
    const points = selectLevelPoints(state);
    const time = selectConversion(state).hundredths && ` in ${selectFieldText(state, 'time')}`;
    const same = selectIsSameTime(state) ? time : points && ` at ${counted(points, 'point')}`;
    return dotted(
        `${selectCompareGender(state)} ${eventName(race)} ${race.pool}${same ?? ''}${isCompact ? '' : ', by age'}`,
        race.source
    );
}

/** Names the curve, and switches what it holds the same at every age. */
export function CurveTitle(): ReactElement {
    const dispatch = useAppDispatch();
    const { isCompact, isLow } = useWindow();
    const curve = useAppSelector((state) => state.selection.compare.curve);
    return (
        <View style={styles.row}>
            <StoreText
                role="heading"
                select={(state) => selectTitle(state, isCompact)}
                variant={isCompact ? 'caption' : 'title'}
                bold
                // In a low window, the strip under these words has no height to spare.
                maxFontSizeMultiplier={isLow ? 1 : MAX_CONTROL_FONT_SCALE}
                testID="compare-title"
                style={styles.title}
            />
            <Segmented
                label="Curve"
                idPrefix="curve-same"
                options={CURVE_OPTIONS}
                value={curve}
                onChange={(chosen) => dispatch(compareChanged({ curve: chosen }))}
                style={{ width: isCompact ? 188 : 240 }}
                segmentStyle={styles.segment}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1, minWidth: 0, paddingHorizontal: space.xs },
    segment: { flexBasis: 'auto', flexShrink: 1 }
});
