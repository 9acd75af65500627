import type { ReactElement } from 'react';
import { View } from 'react-native';

import { categoryOf } from '../../../scoring';
import { selectScope } from '../../../store/compare/scope';
import type { ScoredSwim } from '../../../store/compare/scoredSwim';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import { ALL_WORKSHEETS } from '../../../store/selection/state';
import { explain } from '../../../store/selection/thunks';
import { selectWorksheet } from '../../../store/worksheets/selectors';
import { themedStyles, useColors } from '../../../theme';
import { dotted } from '../../../wording/names';
import { NO_YARDSTICK } from '../../../wording/savedSwims';
import { AppText, type AppTextProps } from '../../shared/AppText';
import { Tap } from '../../shared/Tap';

import { describeSwim, type RowContext } from './describeSwim';
import { rowStyles, type SwimLayout } from './swimLayout';

interface Props {
    swim: ScoredSwim;
    context: RowContext;
    layout: SwimLayout;
}

const FULL_BAR_POINTS = 1000;

function part(text: string | undefined, props?: AppTextProps): ReactElement | null {
    return text ? (
        <AppText variant="caption" fitted={!props?.clipped} {...props}>
            {text}
        </AppText>
    ) : null;
}

function Bar({
    swim: { race, points, isOffScale, entry },
    isThick
}: {
    swim: ScoredSwim;
    isThick: boolean;
}): ReactElement | null {
    const styles = useStyles();
    const colour = useColors()[categoryOf(race.ageKey)];
    if (isOffScale || points === null) return null;
    const width = `${100 * Math.min(1, points / FULL_BAR_POINTS)}%` as const;
    return (
        <View style={styles.track}>
            <View
                testID="swim-bar"
                style={[
                    styles.bar,
                    { width, borderColor: colour },
                    isThick && styles.thick,
                    !entry.isTarget && { backgroundColor: colour }
                ]}
            />
        </View>
    );
}

export function SwimRow({ swim, context, layout }: Props): ReactElement {
    const { hasColumns, isWide, isCramped, hasDateLine, height, columns } = layout;
    const { id, worksheetId, isTarget } = swim.entry;
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const worksheet = useAppSelector((state) =>
        selectScope(state) === ALL_WORKSHEETS ? selectWorksheet(state, worksheetId)?.name : undefined
    );
    const row = describeSwim(swim, context, worksheet);
    const isYardstick = swim === context.yardstick;
    const strong = { variant: isWide ? 'body' : 'label', bold: true } as const;
    const figure = { variant: isWide ? 'label' : 'caption' } as const;
    const quiet = { tone: 'secondary' } as const;

    function press(): void {
        if (swim.isOffScale) dispatch(explain(NO_YARDSTICK));
        else dispatch(compareChanged({ yardstickId: isYardstick ? null : id }));
    }

    const who = (
        <View style={rowStyles.line}>
            {part(row.name, { ...strong, clipped: true, testID: 'swim-name' }) ?? part(row.event, strong)}
            {!isCramped && <View>{part(row.group, quiet)}</View>}
        </View>
    );
    const what = part(dotted(row.name && row.event, isCramped && row.group, !hasDateLine && row.date), {
        style: styles.shrinks
    });
    const when = hasDateLine && (
        <View style={rowStyles.line}>
            <View>{part(row.date, quiet)}</View>
            {part(worksheet, { ...quiet, clipped: true })}
        </View>
    );
    const time = <View style={isWide && rowStyles.time}>{part(row.time, { ...strong, testID: 'swim-time' })}</View>;
    const remark = part(row.remark, { ...quiet, testID: 'swim-remark', style: styles.shrinks });
    const score = (
        <View style={rowStyles.line}>
            <View>{part(row.points, { ...strong, testID: 'swim-points' })}</View>
            {part(row.letter, { testID: 'swim-letter', style: styles.shrinks })}
        </View>
    );
    const progress = (
        <View style={rowStyles.line}>
            {part(isTarget ? 'Target' : '', { ...figure, tone: 'link', bold: true, testID: 'target-badge' })}
            {!context.yardstick && part(row.progress, { ...figure, testID: 'swim-progress', style: styles.shrinks })}
            {!context.yardstick &&
                row.isBest &&
                part('Best', { ...figure, tone: 'good', bold: true, testID: 'swim-best' })}
        </View>
    );
    const endStyle = hasColumns ? columns.end : !isCramped && rowStyles.line;
    const end = context.yardstick ? (
        <View style={endStyle}>
            <View style={rowStyles.line}>
                {part('equals', quiet)}
                {part(row.equalTime, { ...figure, bold: true, testID: 'swim-equal-time' })}
                {part(row.equalLetter, quiet)}
            </View>
            <View testID="swim-against">{part(row.against, { testID: 'swim-gap' })}</View>
        </View>
    ) : (
        <View testID="swim-next-mark" style={endStyle}>
            {part(row.nextMark, { ...figure, numberOfLines: hasColumns ? 2 : 1, style: hasColumns && styles.right })}
            {part(row.markTime && `(${row.markTime})`, quiet)}
        </View>
    );

    return (
        <Tap
            role="checkbox"
            isOn={isYardstick}
            repeats={false}
            label={row.spoken}
            onPress={press}
            testID="swim-row"
            style={[rowStyles.row, styles.row, { height }, isYardstick && styles.current]}>
            {hasColumns ? (
                <>
                    <View style={columns.swim}>
                        {who}
                        {what}
                        {when}
                    </View>
                    <View style={[columns.time, isWide && rowStyles.line]}>
                        {time}
                        {progress}
                    </View>
                    <View style={columns.points}>
                        <View style={isWide && rowStyles.apart}>
                            {score}
                            {remark}
                        </View>
                        <Bar swim={swim} isThick />
                    </View>
                    {end}
                </>
            ) : (
                <View style={rowStyles.fill}>
                    <View style={rowStyles.apart}>
                        {who}
                        {time}
                    </View>
                    <View style={rowStyles.apart}>
                        {what}
                        {progress}
                    </View>
                    {when}
                    <View style={rowStyles.apart}>
                        {score}
                        {remark}
                    </View>
                    <Bar swim={swim} isThick={false} />
                    {end}
                </View>
            )}
        </Tap>
    );
}

const useStyles = themedStyles((colors) => ({
    row: { borderBottomWidth: 1, borderColor: colors.separator },
    current: { backgroundColor: colors.highlight },
    shrinks: { flexShrink: 1 },
    right: { textAlign: 'right' },
    track: { marginVertical: 1, borderRadius: 4, backgroundColor: colors.control },
    bar: { height: 4, borderWidth: 1, borderRadius: 4 },
    thick: { height: 10, borderWidth: 1.5 }
}));
