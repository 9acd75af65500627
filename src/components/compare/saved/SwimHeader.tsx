import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { formatTime } from '../../../scoring';
import { selectScale } from '../../../store/compare/savedSwims';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import { MIN_TARGET, space, themedStyles } from '../../../theme';
import { dotted, eventName, groupName, SCALE_NAMES, SOURCE_NAMES } from '../../../wording/names';
import { whyNoTable } from '../../../wording/provenance';
import { AppText } from '../../shared/AppText';
import { Icon } from '../../shared/Icon';
import { Tap } from '../../shared/Tap';

import type { RowContext } from './describeSwim';
import { columns } from './swimColumns';

export function SwimHeader({ yardstick, separator }: RowContext): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const { isCompact } = useWindow();
    const { source, lacking } = useAppSelector(selectScale);

    const heading = (style: StyleProp<ViewStyle>, title: string, detail?: string): ReactElement => (
        <View style={style}>
            <AppText variant={isCompact ? 'caption' : 'label'} bold clipped style={styles.words}>
                {title}
            </AppText>
            {detail && (
                <AppText variant="caption" tone="secondary" clipped style={styles.words}>
                    {detail}
                </AppText>
            )}
        </View>
    );

    function yardstickHeading({ race, hundredths, entry }: NonNullable<typeof yardstick>): ReactElement {
        const swim = dotted(formatTime(hundredths, separator), entry.name);
        const equalIn = dotted(`${eventName(race)} ${race.pool}`, groupName(race));
        return (
            <Tap
                label={`Equal times in ${equalIn}, against ${swim}: stop measuring`}
                onPress={() => dispatch(compareChanged({ yardstickId: null }))}
                testID="swim-yardstick"
                style={[styles.ends, styles.yardstick]}>
                {heading(styles.end, `Against ${swim}`, `${isCompact ? 'In' : 'Equal time in'} ${equalIn}`)}
                <Icon name="close-circle" size={18} tone="link" />
            </Tap>
        );
    }

    return (
        <View testID="swim-header" style={styles.header}>
            <View style={[columns.row, styles.row]}>
                {isCompact ? (
                    heading(null, 'Swim', `${source} points`)
                ) : (
                    <>
                        {heading(columns.swim, 'Swim')}
                        {heading(columns.time, 'Time')}
                        {heading(columns.points, 'Points', SCALE_NAMES[source])}
                    </>
                )}
                {yardstick ? (
                    yardstickHeading(yardstick)
                ) : (
                    <View style={styles.ends}>
                        {heading(styles.end, isCompact ? 'Progress, next mark' : 'Progress', 'in all worksheets')}
                        {!isCompact && heading(styles.end, 'Next mark')}
                    </View>
                )}
            </View>
            {lacking && (
                <AppText variant="caption" capped style={styles.reason}>
                    {`${whyNoTable(lacking)}, so all are scored under ${SOURCE_NAMES[source]}.`}
                </AppText>
            )}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    header: { borderBottomWidth: 1, borderColor: colors.separator },
    row: { minHeight: 52 },
    // As wide as the rows' last two columns with the gap between them.
    ends: {
        flexGrow: 3.2,
        flexBasis: space.md,
        minWidth: 0,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md
    },
    yardstick: { minHeight: MIN_TARGET, gap: space.xs },
    end: { flex: 1, minWidth: 0, alignItems: 'flex-end' },
    words: { maxWidth: '100%' },
    reason: { paddingHorizontal: space.md, paddingVertical: space.xs, backgroundColor: colors.highlight }
}));
