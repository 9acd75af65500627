import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { AGES, isSameGroup, MAX_POINTS } from '../../../scoring';
import { selectCurve } from '../../../store/compare/curve';
import { useAppSelector } from '../../../store/hooks';
import { selectColumns, selectRace } from '../../../store/selection/selectors';
import { selectSeparator } from '../../../store/settings';
import { space } from '../../../theme';
import { signOfAge } from '../../../wording/provenance';
import { type RowView, ScrollRow } from '../../shared/ScrollRow';
import { layOutFrame } from '../CompareFrame';
import { useIsFirstFrame } from '../useIsFirstFrame';

import { AgeStop, CHIP_HEIGHT } from './AgeStop';
import { CurveDrawing } from './CurveDrawing';
import { depthsOf } from './curveGeometry';
import { describeCell } from './describe';

/** Wide enough for `59:59.99*` and `100-104`. */
const LEAST_STOP_WIDTH = 64;
const TIME_HEIGHT = 16;
const DOT_CLEARANCE = 8;

function Curve({ first, end, itemWidth, height, fontScale }: RowView & { fontScale: number }): ReactElement {
    const isFirstFrame = useIsFirstFrame();
    const curve = useAppSelector(selectCurve);
    const columns = useAppSelector(selectColumns);
    const own = useAppSelector(selectRace);
    const separator = useAppSelector(selectSeparator);

    const drawingHeight = height - CHIP_HEIGHT * fontScale - space.xs;
    const [top, bottom] = [TIME_HEIGHT * fontScale + DOT_CLEARANCE + 2, drawingHeight - DOT_CLEARANCE];
    const ys = depthsOf(
        curve.map(({ hundredths, points }) => (points === null ? hundredths : -Math.min(points, MAX_POINTS))),
        { first, end }
    ).map((depth) => (depth === null ? null : Math.round(top + depth * Math.max(0, bottom - top))));

    return (
        <>
            <CurveDrawing
                curve={curve}
                ys={ys}
                own={own}
                first={first}
                end={end}
                step={itemWidth}
                height={drawingHeight}
            />
            <View
                role="list"
                aria-label="The curve by age"
                style={[
                    styles.stops,
                    { height, width: curve.length * itemWidth, paddingLeft: isFirstFrame ? first * itemWidth : 0 }
                ]}>
                {curve.map((stop, index) =>
                    isFirstFrame && (index < first || index >= end) ? null : (
                        <AgeStop
                            key={stop.race.ageKey}
                            {...describeCell(stop, separator)}
                            gender={stop.race.gender}
                            ageKey={stop.race.ageKey}
                            ageSign={signOfAge(stop.race)}
                            isOwn={isSameGroup(stop.race, own)}
                            isChosen={columns.some((column) => isSameGroup(column, stop.race))}
                            width={itemWidth}
                            fontScale={fontScale}
                            rise={space.xs + DOT_CLEARANCE + drawingHeight - (ys[index] ?? drawingHeight)}
                        />
                    )
                )}
            </View>
        </>
    );
}

/** Every age as a chip, under a curve for the current event. */
export function AgeStrip(): ReactElement {
    const window = useWindow();
    const ownIndex = useAppSelector((state) => AGES.indexOf(selectRace(state).ageKey));
    // In a low window, larger text here would leave the grid no rows.
    const fontScale = window.isLow ? 1 : window.fontScale;
    const curveHeight = window.isLow ? 52 : Math.round(window.height * (window.isCompact ? 0.11 : 0.24));
    return (
        <ScrollRow
            label="ages"
            count={AGES.length}
            leastItemWidth={LEAST_STOP_WIDTH}
            current={ownIndex}
            landmark={AGES.indexOf('open')}
            style={[
                // On a phone the arrows reach into the card's padding, which leaves room for a fourth age.
                window.isCompact && { marginHorizontal: -window.gap },
                layOutFrame(window).isBeside ? styles.fill : { height: curveHeight + CHIP_HEIGHT * fontScale }
            ]}>
            {(view) => <Curve {...view} fontScale={fontScale} />}
        </ScrollRow>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    stops: { flexDirection: 'row' }
});
