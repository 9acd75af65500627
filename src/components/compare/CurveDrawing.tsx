import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AGES, AGES_OF, CATEGORIES, categoryOf, type Source } from '../../scoring';
import { radius, space, themedStyles, useColors } from '../../theme';
import { dotted } from '../../wording/names';
import { AppText } from '../shared/AppText';

import { pathThrough } from './curveGeometry';

interface Props {
    /** One for each age, from the top; `null` is a gap. */
    ys: (number | null)[];
    ownIndex: number;
    source: Source;
    step: number;
    /** A band repeats its name this often, so that one is always in view. */
    stopsInView: number;
    height: number;
}

/** The bands, line and dots behind the age strip. The strip's list says the same to a screen reader. */
export const CurveDrawing = memo(function CurveDrawing(props: Props): ReactElement {
    const { ys, ownIndex, source, step, stopsInView, height } = props;
    const styles = useStyles();
    const colors = useColors();
    return (
        <View aria-hidden style={[styles.drawing, { height }]}>
            {CATEGORIES.map((category) => (
                <View
                    key={category}
                    style={[styles.band, styles[category], { width: AGES_OF[category].length * step - 2 }]}>
                    {AGES_OF[category].map(
                        (ageKey, index) =>
                            index % stopsInView === 0 && (
                                <AppText
                                    key={ageKey}
                                    variant="caption"
                                    tone={category}
                                    bold
                                    fitted
                                    style={[styles.name, { left: index * step + space.sm }]}>
                                    {dotted(category, category === 'Youth' && source === 'WA' && 'USA')}
                                </AppText>
                            )
                    )}
                </View>
            ))}
            <View style={styles.line}>
                <Svg width={AGES.length * step} height={height}>
                    <Path
                        testID="age-curve"
                        d={pathThrough(ys, step)}
                        fill="none"
                        stroke={colors.secondary}
                        strokeWidth={1.5}
                    />
                    {AGES.map((ageKey, index) => {
                        const y = ys[index];
                        if (typeof y !== 'number') return null;
                        const fill = colors[categoryOf(ageKey)];
                        return (
                            <Circle
                                key={ageKey}
                                cx={(index + 0.5) * step}
                                cy={y}
                                r={index === ownIndex ? 7 : 4}
                                fill={fill}
                            />
                        );
                    })}
                </Svg>
            </View>
        </View>
    );
});

const useStyles = themedStyles((colors) => ({
    drawing: { position: 'absolute', flexDirection: 'row' },
    band: { marginHorizontal: 1, borderRadius: radius.control },
    name: { position: 'absolute', top: space.xs },
    line: { position: 'absolute' },
    Youth: { backgroundColor: colors.YouthBand },
    Open: { backgroundColor: colors.OpenBand },
    Masters: { backgroundColor: colors.MastersBand }
}));
