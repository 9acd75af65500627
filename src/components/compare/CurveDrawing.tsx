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
    height: number;
}

/** The bands, line and dots behind the age strip. The strip's list says the same to a screen reader. */
export const CurveDrawing = memo(function CurveDrawing({ ys, ownIndex, source, step, height }: Props): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    return (
        <View aria-hidden style={[styles.drawing, { height }]}>
            {CATEGORIES.map((category) => (
                <View
                    key={category}
                    style={[styles.band, styles[category], { width: AGES_OF[category].length * step - 2 }]}>
                    <AppText variant="caption" tone={category} bold fitted>
                        {dotted(category, category === 'Youth' && source === 'WA' && 'USA Swimming tables')}
                    </AppText>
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
    band: { marginHorizontal: 1, paddingHorizontal: space.sm, paddingTop: space.xs, borderRadius: radius.control },
    line: { position: 'absolute' },
    Youth: { backgroundColor: colors.YouthBand },
    Open: { backgroundColor: colors.OpenBand },
    Masters: { backgroundColor: colors.MastersBand }
}));
