import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AGES, isSameGroup } from '../../scoring';
import { selectCompareGender, selectCurve } from '../../store/compareSelectors';
import { selectColumns, selectRace, selectSeparator } from '../../store/converterSelectors';
import { useAppSelector } from '../../store/hooks';
import { MIN_TARGET, space } from '../../theme';
import { RevealingScroller } from '../shared/RevealingScroller';

import { AgeStop } from './AgeStop';
import { CurveDrawing } from './CurveDrawing';
import { depthsOf } from './curveGeometry';
import { describeTime } from './describe';

interface Props {
    width: number;
    curveHeight: number;
    fontScale: number;
}

const STOP_WIDTH = 72;
/** Room over the highest dot, for its time and the band's name. */
const HEADROOM = 46;
const FOOTROOM = 10;
const TIME_OVER_DOT = 9;

export function AgeStrip({ width, curveHeight, fontScale }: Props): ReactElement {
    const curve = useAppSelector(selectCurve);
    const columns = useAppSelector(selectColumns);
    const own = useAppSelector(selectRace);
    const gender = useAppSelector(selectCompareGender);
    const separator = useAppSelector(selectSeparator);

    const step = Math.round(STOP_WIDTH * fontScale);
    const top = HEADROOM * fontScale;
    const height = curveHeight + top - HEADROOM;
    const ys = useMemo(
        () =>
            depthsOf(curve.map(({ hundredths }) => hundredths)).map((depth) =>
                depth === null ? null : Math.round(top + depth * (height - top - FOOTROOM))
            ),
        [curve, top, height]
    );
    const ownIndex = AGES.indexOf(own.ageKey);

    return (
        // With a neighbour on each side, since the next age is what most people came to see.
        <RevealingScroller start={Math.max(0, ownIndex - 1) * step} size={3 * step}>
            <CurveDrawing
                ys={ys}
                ownIndex={gender === own.gender ? ownIndex : -1}
                source={own.source}
                step={step}
                stopsInView={Math.max(1, Math.floor(width / step))}
                height={height}
            />
            <View
                role="list"
                aria-label="The same level by age"
                style={[styles.stops, { height: height + space.xs + MIN_TARGET }]}>
                {curve.map((equivalent, index) => {
                    const { race } = equivalent;
                    const y = ys[index] ?? null;
                    return (
                        <AgeStop
                            key={race.ageKey}
                            {...describeTime(equivalent, separator)}
                            gender={race.gender}
                            ageKey={race.ageKey}
                            isOwn={isSameGroup(race, own)}
                            isChosen={columns.some((column) => isSameGroup(column, race))}
                            width={step}
                            rise={space.xs + (y === null ? FOOTROOM : height - y + TIME_OVER_DOT)}
                        />
                    );
                })}
            </View>
        </RevealingScroller>
    );
}

const styles = StyleSheet.create({ stops: { flexDirection: 'row' } });
