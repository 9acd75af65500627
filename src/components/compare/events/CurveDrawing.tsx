import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
    AGES,
    AGES_OF,
    CATEGORIES,
    type Category,
    categoryOf,
    type Equivalent,
    isSameGroup,
    type Race
} from '../../../scoring';
import { radius, space, useColors } from '../../../theme';
import { dotted } from '../../../wording/names';
import { AppText } from '../../shared/AppText';
import type { Span } from '../../shared/span';
import { useIsFirstFrame } from '../useIsFirstFrame';

import { dotsAt, pathThrough } from './curveGeometry';

interface Props extends Span {
    curve: Equivalent[];
    /** One for each age, from the top; `null` is a gap. */
    ys: (number | null)[];
    own: Race;
    step: number;
    height: number;
}

/** Any lower, and a band's name would run into the times. */
const LEAST_HEIGHT_FOR_NAMES = 90;

/** The bands, line and dots behind the age strip. The strip's list says the same to a screen reader. */
export function CurveDrawing({ curve, ys, own, first, end, step, height }: Props): ReactElement {
    const colors = useColors();
    const isFirstFrame = useIsFirstFrame();
    const ownIndex = curve.findIndex(({ race }) => isSameGroup(race, own));

    /** At the band's first age in view, on the side that the curve leaves free. */
    function nameBand(category: Category): ReactElement | null {
        const index = AGES.findIndex((ageKey, each) => each >= first && each < end && categoryOf(ageKey) === category);
        const source = curve[index]?.race.source;
        if (!source || height < LEAST_HEIGHT_FOR_NAMES) return null;
        const side = (ys[index] ?? height) > height * 0.6 ? { top: space.xs } : { bottom: space.xs };
        return (
            <AppText
                key={category}
                variant="caption"
                tone={category}
                bold
                fitted
                style={[styles.name, side, { left: index * step + space.sm }]}>
                {dotted(category, source !== own.source && source)}
            </AppText>
        );
    }

    return (
        <View aria-hidden style={[styles.drawing, { height }]}>
            {CATEGORIES.map((category) => (
                <View
                    key={category}
                    style={[
                        styles.band,
                        { width: AGES_OF[category].length * step - 2, backgroundColor: colors[`${category}Band`] }
                    ]}
                />
            ))}
            {CATEGORIES.map(nameBand)}
            {!isFirstFrame && (
                <View style={styles.line}>
                    <Svg width={AGES.length * step} height={height}>
                        <Path
                            testID="age-curve"
                            d={pathThrough(ys, step)}
                            fill="none"
                            stroke={colors.secondary}
                            strokeWidth={1.5}
                        />
                        {CATEGORIES.map((category) => (
                            <Path
                                key={category}
                                d={dotsAt(ys, step, (index) => categoryOf(AGES[index] ?? 'open') === category)}
                                stroke={colors[category]}
                                strokeWidth={8}
                                strokeLinecap="round"
                            />
                        ))}
                        <Path
                            d={dotsAt(ys, step, (index) => index === ownIndex)}
                            stroke={colors[categoryOf(own.ageKey)]}
                            strokeWidth={14}
                            strokeLinecap="round"
                        />
                    </Svg>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    drawing: { position: 'absolute', flexDirection: 'row' },
    band: { marginHorizontal: 1, borderRadius: radius.control },
    name: { position: 'absolute' },
    line: { position: 'absolute' }
});
