import type { ReactElement } from 'react';
import { View } from 'react-native';

import { categoryOf, type Race, type Swim } from '../../../scoring';
import { isSameSwim, type ScoredSwim } from '../../../store/compare/savedSwims';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSeparator } from '../../../store/settings';
import { entryOpened } from '../../../store/worksheets/slice';
import { MAX_CONTROL_FONT_SCALE, space, themedStyles } from '../../../theme';
import { AppText } from '../../shared/AppText';
import { Tap } from '../../shared/Tap';

import { describeSwim } from './describeSwim';
import { columns } from './swimColumns';

interface Props {
    swim: ScoredSwim;
    /** The Converter's race, and its swim if it has one. */
    race: Race;
    own: Swim | null;
    /** The points that fill a bar. */
    fullBar: number;
    height: number;
    isCompact: boolean;
}

export function SwimRow({ swim, race, own, fullBar, height, isCompact }: Props): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const row = describeSwim(swim, race, own, useAppSelector(selectSeparator));
    const share = Math.min(1, (swim.points ?? 0) / fullBar);
    const colour = styles[categoryOf(swim.race.ageKey)];
    const variant = isCompact ? 'label' : 'body';

    const event = (
        <AppText variant={variant} bold fitted style={styles.shrinks}>
            {row.event}
        </AppText>
    );
    const who = (
        <View style={[styles.line, styles.shrinks]}>
            {row.note !== '' && (
                <AppText variant="caption" bold clipped>
                    {row.note}
                </AppText>
            )}
            <AppText variant="caption" tone="secondary" fitted style={styles.whole}>
                {row.details}
            </AppText>
        </View>
    );
    const time = (
        <AppText variant={variant} fitted testID="swim-time">
            {row.time}
        </AppText>
    );
    const score = (
        <View style={styles.line}>
            <AppText variant={variant} bold fitted testID="swim-points">
                {row.points}
            </AppText>
            {row.letter && (
                <AppText variant="caption" tone="secondary" bold fitted>
                    {row.letter}
                </AppText>
            )}
        </View>
    );
    const remark = row.remark !== '' && (
        <AppText variant="caption" tone="secondary" fitted testID="swim-remark" style={styles.shrinks}>
            {row.remark}
        </AppText>
    );
    const equalTime = (
        <AppText variant={variant} bold fitted testID="swim-equal-time">
            {row.equalTime}
        </AppText>
    );
    const gap = (
        <AppText
            variant={isCompact ? 'caption' : 'label'}
            tone="secondary"
            fitted
            maxFontSizeMultiplier={isCompact ? 1 : MAX_CONTROL_FONT_SCALE}
            testID="swim-gap">
            {row.gap}
        </AppText>
    );

    return (
        <Tap
            label={row.spoken}
            onPress={() => swim.entry && dispatch(entryOpened(swim.entry))}
            testID="swim-row"
            style={[columns.row, styles.row, { height }, isSameSwim(swim, own) && styles.current]}>
            {isCompact ? (
                <View style={styles.lines}>
                    <View style={[styles.line, styles.apart]}>
                        <View style={[styles.line, styles.shrinks]}>
                            {event}
                            {time}
                        </View>
                        {equalTime}
                    </View>
                    <View style={[styles.line, styles.apart]}>
                        {who}
                        {gap}
                    </View>
                    <View style={styles.line}>
                        {score}
                        {remark}
                    </View>
                    <View style={[styles.thinBar, colour, { width: `${100 * share}%` }]} />
                </View>
            ) : (
                <>
                    <View style={columns.swim}>
                        {event}
                        {who}
                    </View>
                    <View style={columns.time}>{time}</View>
                    <View style={columns.points}>
                        <View style={styles.barLine}>
                            <View style={[styles.bar, colour, { width: `${64 * share}%` }]} />
                            {score}
                        </View>
                        {remark}
                    </View>
                    <View style={columns.equal}>{equalTime}</View>
                    <View style={columns.gap}>{gap}</View>
                </>
            )}
        </Tap>
    );
}

const useStyles = themedStyles((colors) => ({
    row: { borderBottomWidth: 1, borderColor: colors.separator },
    current: { backgroundColor: colors.highlight },
    lines: { flex: 1 },
    apart: { justifyContent: 'space-between' },
    line: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
    shrinks: { flexShrink: 1 },
    whole: { flexShrink: 0 },
    barLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    bar: { flexShrink: 1, height: 18, borderRadius: 5 },
    thinBar: { height: 5, marginTop: 2, borderRadius: 3 },
    Youth: { backgroundColor: colors.Youth },
    Open: { backgroundColor: colors.Open },
    Masters: { backgroundColor: colors.Masters }
}));
