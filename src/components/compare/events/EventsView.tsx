import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { selectCompareGender, selectComparePool, selectGridColumns } from '../../../store/compare/columns';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import { space } from '../../../theme';
import { ADD_AGE_HINT, GENDER_LABEL } from '../../../wording/events';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/Button';
import { ExplanationSheet } from '../../shared/ExplanationSheet';
import { GenderAndPool } from '../../shared/GenderAndPool';
import { CompareFrame, layOutFrame } from '../CompareFrame';

import { AgeStrip } from './AgeStrip';
import { CompareGrid } from './CompareGrid';
import { CurveTitle } from './CurveTitle';

/** One level in every event, and at every age. */
export function EventsView(): ReactElement {
    const dispatch = useAppDispatch();
    const window = useWindow();
    const { tableWidth } = layOutFrame(window);
    const gender = useAppSelector(selectCompareGender);
    const pool = useAppSelector(selectComparePool);
    const hasColumns = useAppSelector((state) => selectGridColumns(state).some(({ kind }) => kind === 'age'));
    const [isExplaining, setIsExplaining] = useState(false);

    return (
        <CompareFrame
            table={<CompareGrid width={tableWidth} onExplain={() => setIsExplaining(true)} />}
            switches={
                <GenderAndPool
                    idPrefix="compare-"
                    genderLabel={GENDER_LABEL}
                    gender={gender}
                    pool={pool}
                    style={!window.isCompact && styles.switches}
                    onChange={(change) => dispatch(compareChanged(change))}
                />
            }
            extra={
                hasColumns ? (
                    <Button
                        title={window.isCompact ? 'Clear' : 'Clear ages'}
                        label="Clear ages"
                        onPress={() => dispatch(compareChanged({ columns: [] }))}
                        testID="compare-clear-ages"
                    />
                ) : (
                    <AppText variant="caption" tone="secondary" capped style={styles.hint}>
                        {ADD_AGE_HINT}
                    </AppText>
                )
            }>
            <CurveTitle />
            <AgeStrip />
            {isExplaining && <ExplanationSheet hasLegend onClose={() => setIsExplaining(false)} />}
        </CompareFrame>
    );
}

const styles = StyleSheet.create({
    switches: { width: '100%', maxWidth: 420, alignSelf: 'flex-end' },
    hint: { flexShrink: 1, paddingHorizontal: space.xs }
});
