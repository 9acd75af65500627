import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type AgeKey, categoryOf, formatPoints, type Gender, MAX_POINTS } from '../../../scoring';
import type { CurveStop } from '../../../store/compare/curve';
import { useAppDispatch } from '../../../store/hooks';
import { columnToggled } from '../../../store/selection/slice';
import { explain } from '../../../store/selection/thunks';
import { radius, themedStyles } from '../../../theme';
import { ageName, DASH, dotted, groupName, spokenGroup } from '../../../wording/names';
import { AppText } from '../../shared/AppText';
import { snapping } from '../../shared/snapping';
import { Tap } from '../../shared/Tap';

import type { Described } from './describe';

/** Three lines: the age, its points and its letter. */
export const CHIP_HEIGHT = 54;

interface Props extends Described, Pick<CurveStop, 'points' | 'letter'> {
    gender: Gender;
    ageKey: AgeKey;
    isOwn: boolean;
    isChosen: boolean;
    width: number;
    /** How far large text may grow here. */
    fontScale: number;
    /** How far above the chip the time stands. */
    rise: number;
}

/** One age: its time on the curve and its chip on the strip, as a single target. */
export function AgeStop(props: Props): ReactElement {
    const { gender, ageKey, text, spoken, sign, points, letter, isOwn, width, fontScale, rise } = props;
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const group = { gender, ageKey };
    const isChosen = props.isChosen && !isOwn;
    const score = points === null ? null : formatPoints(points, MAX_POINTS);
    const fitted = { fitted: true, maxFontSizeMultiplier: fontScale };
    const restingTone = isOwn ? 'link' : 'text';

    function press(): void {
        if (isOwn) dispatch(explain(`${groupName(group)} is the swimmer’s own age, and always the first column.`));
        else dispatch(columnToggled(group));
    }

    return (
        <View role="listitem" style={[snapping.item, { width }]}>
            <Tap
                role={isOwn ? 'button' : 'checkbox'}
                isOn={isOwn ? undefined : isChosen}
                label={`${spokenGroup(group)}${isOwn ? ', this swimmer' : ''}: ${spoken}${score ? `; the same time scores ${dotted(score, letter)}` : ''}`}
                onPress={press}
                testID={`compare-age-${ageKey}`}
                style={styles.stop}>
                <AppText
                    variant="caption"
                    bold={isOwn || isChosen}
                    {...fitted}
                    testID={`curve-time-${ageKey}`}
                    style={[styles.time, { marginBottom: rise }]}>
                    {text + sign}
                </AppText>
                <View
                    style={[
                        styles.chip,
                        { height: CHIP_HEIGHT * fontScale },
                        isChosen && styles[categoryOf(ageKey)],
                        isOwn && styles.own
                    ]}>
                    <AppText
                        variant={ageKey.length > 5 ? 'caption' : 'label'}
                        tone={isChosen ? 'onInverse' : restingTone}
                        bold
                        {...fitted}>
                        {ageName(ageKey)}
                    </AppText>
                    <AppText
                        variant="caption"
                        tone={isChosen ? 'onInverse' : 'secondary'}
                        {...fitted}
                        testID={`compare-age-points-${ageKey}`}>
                        {score ?? DASH}
                    </AppText>
                    {letter && (
                        <AppText
                            variant="caption"
                            tone={isChosen ? 'onInverse' : 'text'}
                            {...fitted}
                            testID={`compare-letter-${ageKey}`}>
                            {letter}
                        </AppText>
                    )}
                </View>
            </Tap>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    stop: { flex: 1, justifyContent: 'flex-end' },
    time: { textAlign: 'center' },
    chip: {
        marginHorizontal: 2,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.control,
        backgroundColor: colors.control
    },
    own: { borderWidth: 2, borderColor: colors.link },
    Youth: { backgroundColor: colors.Youth },
    Open: { backgroundColor: colors.Open },
    Masters: { backgroundColor: colors.Masters }
}));
