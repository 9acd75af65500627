import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { formatTime } from '../../scoring';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSeparator } from '../../store/settings';
import { selectSavedEntries, selectTotals } from '../../store/worksheets/selectors';
import { everyEntrySelected } from '../../store/worksheets/slice';
import { radius, space, themedStyles } from '../../theme';
import { counted, inPhrases, MIXED_SOURCES } from '../../wording/names';
import { swimsAndTargets } from '../../wording/worksheets';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { LiveRegion } from '../shared/LiveRegion';
import { SwimDialog } from '../swimmers/SwimDialog';

/** With less room than this, the buttons drop under the totals. */
const LEAST_TOTALS_WIDTH = 130;

export function TotalsFooter({ worksheetId }: { worksheetId: string }): ReactElement {
    const styles = useStyles();
    const { isCompact, isShort, isLow, isStacked, fontScale, towardThumb } = useWindow();
    const { ticked, unnamedTicked } = useAppSelector((state) => selectTotals(state, worksheetId));
    const { count, points, targets, mixesSources } = ticked;
    const [unnamed, ...moreUnnamed] = unnamedTicked;
    const [isNaming, setIsNaming] = useState(false);
    const isEmpty = useAppSelector((state) => selectSavedEntries(state, worksheetId).length === 0);
    const unit = inPhrases(
        points === 1 ? 'point' : 'points',
        targets > 0 && `with ${counted(targets, 'target')}`,
        mixesSources && MIXED_SOURCES
    );
    const dispatch = useAppDispatch();
    const select = (selected: boolean): unknown => dispatch(everyEntrySelected({ worksheetId, selected }));
    const time = formatTime(ticked.hundredths, useAppSelector(selectSeparator));

    // A low window has no height to spare for larger text.
    const words = {
        variant: isLow ? 'caption' : 'label',
        tone: 'onFill',
        maxFontSizeMultiplier: isLow ? 1 : fontScale
    } as const;
    // Wherever it comes in, the other two buttons stay under the thumb.
    const naming = unnamed && (
        <Button
            icon="person"
            title={isShort ? 'Name' : `Name ${swimsAndTargets(unnamedTicked)}`}
            onPress={() => setIsNaming(true)}
            testID="name-ticked"
            style={isStacked && styles.ownRow}
        />
    );

    return (
        <View style={[styles.footer, towardThumb]}>
            {isStacked && naming}
            <LiveRegion
                text={`${count} selected, ${points} ${unit}, ${time} in all`}
                aria-atomic
                style={[styles.totals, { flexBasis: LEAST_TOTALS_WIDTH * fontScale }, isShort && styles.oneLine]}>
                <AppText {...words} testID="selected-count">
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
                    <AppText {...words}>{unit}</AppText>
                </View>
                <AppText {...words} testID="selected-time">
                    {`Total time ${time}`}
                </AppText>
            </LiveRegion>
            {!isStacked && naming}
            <Button
                title="Clear"
                label="Clear selection"
                disabled={isEmpty}
                repeats
                onPress={() => select(false)}
                testID="clear-selection"
            />
            <Button title="Select all" disabled={isEmpty} repeats onPress={() => select(true)} testID="select-all" />
            {unnamed && isNaming && (
                <SwimDialog subject={[unnamed, ...moreUnnamed]} onClose={() => setIsNaming(false)} />
            )}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    footer: {
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: space.sm,
        padding: space.md,
        borderRadius: radius.card,
        backgroundColor: colors.pointsTile
    },
    totals: { flexGrow: 1, flexShrink: 1, paddingLeft: space.xs },
    oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.lg },
    sum: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
    ownRow: { flexBasis: '100%' },
    large: { fontSize: 44 }
}));
