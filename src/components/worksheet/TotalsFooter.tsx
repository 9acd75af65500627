import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { formatTime } from '../../scoring';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsLeftHanded, selectSeparator } from '../../store/settings';
import { selectTotals } from '../../store/worksheets/selectors';
import { everyEntrySelected } from '../../store/worksheets/slice';
import { radius, space, themedStyles } from '../../theme';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { LiveRegion } from '../shared/LiveRegion';

export function TotalsFooter({ worksheetId }: { worksheetId: string }): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const { isCompact, isShort } = useWindow();
    const { all, ticked } = useAppSelector((state) => selectTotals(state, worksheetId));
    const { count, points } = ticked;
    const isEmpty = all.count === 0;
    const time = formatTime(ticked.hundredths, useAppSelector(selectSeparator));
    const isLeftHanded = useAppSelector(selectIsLeftHanded);
    const select = (selected: boolean): unknown => dispatch(everyEntrySelected({ worksheetId, selected }));

    return (
        <View style={[styles.footer, isLeftHanded && styles.mirrored]}>
            <LiveRegion
                text={`${count} selected, ${points} points, ${time} in all`}
                aria-atomic
                style={[styles.totals, isShort && styles.oneLine]}>
                <AppText variant="label" tone="onFill" fitted testID="selected-count">
                    {`${count} selected`}
                </AppText>
                <View style={styles.sum}>
                    <AppText
                        variant="title"
                        tone="onFill"
                        fitted
                        testID="selected-total"
                        style={!isCompact && styles.large}>
                        {points}
                    </AppText>
                    <AppText variant="label" tone="onFill" fitted>
                        {points === 1 ? 'point' : 'points'}
                    </AppText>
                </View>
                <AppText variant="label" tone="onFill" capped testID="selected-time">
                    {`Total time ${time}`}
                </AppText>
            </LiveRegion>
            <Button
                title="Clear"
                label="Clear selection"
                disabled={isEmpty}
                onPress={() => select(false)}
                testID="clear-selection"
            />
            <Button title="Select all" disabled={isEmpty} onPress={() => select(true)} testID="select-all" />
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    footer: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        padding: space.md,
        borderRadius: radius.card,
        backgroundColor: colors.pointsTile
    },
    mirrored: { flexDirection: 'row-reverse' },
    totals: { flex: 1, paddingLeft: space.xs },
    oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.lg },
    sum: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
    large: { fontSize: 44 }
}));
