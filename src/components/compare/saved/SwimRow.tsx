import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { categoryOf, isOnScale } from '../../../scoring';
import { selectScope } from '../../../store/compare/scope';
import type { ScoredSwim } from '../../../store/compare/scoredSwim';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import { ALL_WORKSHEETS } from '../../../store/selection/state';
import { selectWorksheet } from '../../../store/worksheets/selectors';
import { space, themedStyles, useColors } from '../../../theme';
import { AppText, type AppTextProps } from '../../shared/AppText';
import { Badge } from '../../shared/Badge';
import { Tap } from '../../shared/Tap';

import { describeSwim, type RowContext } from './describeSwim';
import { columns } from './swimColumns';

interface Props {
    swim: ScoredSwim;
    context: RowContext;
    /** The points that fill a bar. */
    fullBar: number;
    height: number;
}

export function SwimRow({ swim, context, fullBar, height }: Props): ReactElement {
    const styles = useStyles();
    const colour = useColors()[categoryOf(swim.race.ageKey)];
    const dispatch = useAppDispatch();
    const { isCompact } = useWindow();
    const { id, worksheetId, isTarget } = swim.entry;
    const worksheet = useAppSelector((state) =>
        selectScope(state) === ALL_WORKSHEETS ? selectWorksheet(state, worksheetId)?.name : undefined
    );
    const row = describeSwim(swim, context, worksheet);
    const isYardstick = swim === context.yardstick;
    const variant = isCompact ? 'label' : 'body';
    const small = { variant: 'caption', tone: 'secondary', clipped: true } as const;
    const side: AppTextProps = { variant: isCompact ? 'caption' : 'label', fitted: true };

    const name = row.name !== '' && (
        <AppText variant={variant} bold clipped testID="swim-name">
            {row.name}
        </AppText>
    );
    const event = (
        <AppText variant={variant} bold={!row.name} fitted>
            {row.event}
        </AppText>
    );
    const time = (
        <AppText variant={variant} fitted testID="swim-time">
            {row.time}
        </AppText>
    );
    const details = <AppText {...small}>{row.details}</AppText>;
    const remark = row.remark !== '' && (
        <AppText {...small} testID="swim-remark">
            {row.remark}
        </AppText>
    );
    const score = (
        <View style={styles.line}>
            <AppText variant={variant} bold fitted testID="swim-points">
                {row.points}
            </AppText>
            {row.letter !== '' && (
                <AppText {...small} tone="text" testID="swim-letter">
                    {row.letter}
                </AppText>
            )}
            {isTarget && <Badge text="Target" testID="target-badge" />}
        </View>
    );
    const share = isOnScale(swim.points) ? swim.points / fullBar : 0;
    const bar = share > 0 && (
        <View
            style={[
                styles.bar,
                { width: `${100 * share}%`, borderColor: colour },
                !isCompact && styles.thick,
                !isTarget && { backgroundColor: colour }
            ]}
        />
    );
    const first = context.yardstick ? (
        <AppText variant={variant} bold fitted testID="swim-equal-time">
            {row.equalTime}
        </AppText>
    ) : (
        <AppText {...side} tone={row.isBest ? 'good' : 'text'} bold={row.isBest} testID="swim-progress">
            {row.progress}
        </AppText>
    );
    const second = (
        <View testID={context.yardstick ? 'swim-against' : 'swim-next-mark'}>
            <AppText {...side} tone="secondary" testID={context.yardstick ? 'swim-gap' : undefined}>
                {context.yardstick ? row.against : row.nextMark}
            </AppText>
        </View>
    );

    return (
        <Tap
            role="checkbox"
            isOn={isYardstick}
            repeats={false}
            label={row.spoken}
            onPress={() => dispatch(compareChanged({ yardstickId: isYardstick ? null : id }))}
            testID="swim-row"
            style={[columns.row, styles.row, { height }, isYardstick && styles.current]}>
            {isCompact ? (
                <View style={styles.lines}>
                    <View style={styles.apart}>
                        {name || event}
                        {time}
                    </View>
                    <View style={styles.apart}>
                        <AppText {...small} tone="text">
                            {row.name ? `${row.event} · ${row.details}` : row.details}
                        </AppText>
                        {first}
                    </View>
                    <View style={styles.apart}>
                        {score}
                        {second}
                    </View>
                    <View style={styles.apart}>
                        <View style={styles.lines}>{bar}</View>
                        {remark}
                    </View>
                </View>
            ) : (
                <>
                    <View style={columns.swim}>
                        <View style={[styles.line, styles.wraps]}>
                            {name}
                            {event}
                        </View>
                        {details}
                    </View>
                    <View style={columns.time}>{time}</View>
                    <View style={columns.points}>
                        <View style={styles.apart}>
                            {score}
                            {remark}
                        </View>
                        {bar}
                    </View>
                    <View style={columns.end}>{first}</View>
                    <View style={columns.end}>{second}</View>
                </>
            )}
        </Tap>
    );
}

const useStyles = themedStyles((colors) => ({
    row: { borderBottomWidth: 1, borderColor: colors.separator },
    current: { backgroundColor: colors.highlight },
    lines: { flex: 1, minWidth: 0 },
    line: { flexShrink: 1, minWidth: 0, flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
    apart: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
    wraps: { flexWrap: 'wrap' },
    bar: { height: 6, marginTop: 2, borderWidth: 1.5, borderRadius: 4 },
    thick: { height: 14 }
}));
