import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type DecimalSeparator, formatTime } from '../../../scoring';
import { selectScale } from '../../../store/compare/savedSwims';
import type { ScoredSwim } from '../../../store/compare/scoredSwim';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import { selectSpelling } from '../../../store/swimmers/selectors';
import { MIN_TARGET, radius, space, themedStyles } from '../../../theme';
import { dotted, SCALE_NAMES } from '../../../wording/names';
import { equalTimesIn, whyOtherScale } from '../../../wording/savedSwims';
import { AppText } from '../../shared/AppText';
import { Icon } from '../../shared/Icon';
import { Tap } from '../../shared/Tap';

import type { RowContext } from './describeSwim';
import { rowStyles, type SwimLayout } from './swimLayout';

function Yardstick({ swim, separator }: { swim: ScoredSwim; separator: DecimalSeparator }): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const against = dotted(
        formatTime(swim.hundredths, separator),
        useAppSelector((state) => selectSpelling(state, swim.entry))
    );
    const equalIn = equalTimesIn(swim.race);
    return (
        <Tap
            label={`Against ${against}. ${equalIn}: stop measuring`}
            onPress={() => dispatch(compareChanged({ yardstickId: null }))}
            testID="swim-yardstick"
            style={[rowStyles.apart, styles.yardstick]}>
            <View style={rowStyles.fill}>
                <AppText variant="label" bold clipped>{`Against ${against}`}</AppText>
                <AppText variant="caption" tone="secondary" capped>
                    {equalIn}
                </AppText>
            </View>
            <Icon name="close-circle" size={18} tone="link" />
        </Tap>
    );
}

interface Props {
    counted: string;
    context: RowContext;
    layout: SwimLayout;
}

export function SwimHeader({ counted, context, layout: { hasColumns, isWide, columns } }: Props): ReactElement {
    const { yardstick, separator } = context;
    const styles = useStyles();
    const { source, lacking } = useAppSelector(selectScale);
    const count = (
        <AppText variant={hasColumns ? 'label' : 'caption'} bold capped testID="swim-count" style={styles.words}>
            {counted}
        </AppText>
    );
    const scale = (
        <AppText variant="caption" tone="secondary" fitted>
            {SCALE_NAMES[source]}
        </AppText>
    );
    const measure = yardstick && <Yardstick swim={yardstick} separator={separator} />;
    const title = (text: string): ReactElement => (
        <AppText variant="label" bold fitted>
            {text}
        </AppText>
    );

    return (
        <View testID="swim-header" style={styles.header}>
            {hasColumns ? (
                <View style={[rowStyles.row, styles.titles]}>
                    <View style={columns.swim}>{count}</View>
                    <View style={[columns.time, isWide && rowStyles.line]}>
                        <View style={isWide && rowStyles.time}>{title('Time')}</View>
                        {isWide && !yardstick && title('Progress')}
                    </View>
                    <View
                        style={[
                            rowStyles.apart,
                            { width: Number(columns.points.width) + Number(columns.end.width) + space.md }
                        ]}>
                        <View>
                            {title('Points')}
                            {scale}
                        </View>
                        {measure ? <View style={rowStyles.fill}>{measure}</View> : title('Next mark')}
                    </View>
                </View>
            ) : (
                <View style={[rowStyles.row, rowStyles.apart, styles.slim]}>
                    {count}
                    {scale}
                </View>
            )}
            {lacking && (
                <AppText variant="caption" tone="secondary" capped style={styles.reason}>
                    {whyOtherScale(lacking, source)}
                </AppText>
            )}
            {!hasColumns && measure}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    header: { borderBottomWidth: 1, borderColor: colors.separator },
    titles: { minHeight: 52 },
    slim: { paddingTop: 6, paddingBottom: 3 },
    yardstick: {
        minHeight: MIN_TARGET,
        paddingHorizontal: space.md,
        borderRadius: radius.control,
        backgroundColor: colors.highlight
    },
    words: { flexShrink: 1 },
    reason: { paddingHorizontal: space.md, paddingBottom: 3 }
}));
