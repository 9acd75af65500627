import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type AgeKey, categoryOf, type Gender } from '../../../scoring';
import { useAppDispatch } from '../../../store/hooks';
import { columnToggled } from '../../../store/selection/slice';
import { explain } from '../../../store/selection/thunks';
import { radius, space, themedStyles, useColors } from '../../../theme';
import { ownAge } from '../../../wording/events';
import { ageName, spokenGroup } from '../../../wording/names';
import { AppText } from '../../shared/AppText';
import { snapping } from '../../shared/snapping';
import { Tap } from '../../shared/Tap';

import type { Described } from './describe';

export const CHIP_HEIGHT = 28;

interface Props extends Described {
    gender: Gender;
    ageKey: AgeKey;
    ageSign: string;
    isOwn: boolean;
    isChosen: boolean;
    width: number;
    /** How far large text may grow here. */
    fontScale: number;
    /** How far above the chip the figure stands. */
    rise: number;
}

/** One age: its figure on the curve and its chip on the strip, as a single target. */
export function AgeStop(props: Props): ReactElement {
    const { gender, ageKey, text, spoken, sign, letter, isOwn, width, fontScale, rise } = props;
    const styles = useStyles();
    const colors = useColors();
    const dispatch = useAppDispatch();
    const group = { gender, ageKey };
    const isChosen = props.isChosen && !isOwn;
    const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: fontScale };
    const restingTone = isOwn ? 'link' : 'text';

    function press(): void {
        if (isOwn) dispatch(explain(ownAge(group)));
        else dispatch(columnToggled(group));
    }

    return (
        <View role="listitem" style={[snapping.item, { width }]}>
            <Tap
                role={isOwn ? 'button' : 'checkbox'}
                isOn={isOwn ? undefined : isChosen}
                label={`${spokenGroup(group)}${isOwn ? ', this swimmer' : ''}: ${spoken}`}
                repeats={false}
                onPress={press}
                testID={`compare-age-${ageKey}`}
                style={styles.stop}>
                <View testID={`curve-stop-${ageKey}`} style={[styles.figure, { marginBottom: rise }]}>
                    <AppText
                        variant={(text + sign).length > 8 ? 'note' : 'caption'}
                        bold={isOwn || isChosen}
                        {...oneLine}
                        testID={`curve-time-${ageKey}`}>
                        {text + sign}
                    </AppText>
                    {letter && (
                        <View style={styles.letter}>
                            <AppText
                                variant="note"
                                tone="Youth"
                                bold={isOwn}
                                {...oneLine}
                                testID={`compare-letter-${ageKey}`}>
                                {letter}
                            </AppText>
                        </View>
                    )}
                </View>
                <View
                    style={[
                        styles.chip,
                        { height: CHIP_HEIGHT * fontScale },
                        isChosen && { backgroundColor: colors[categoryOf(ageKey)] },
                        isOwn && styles.own
                    ]}>
                    <AppText
                        variant={ageKey.length > 5 ? 'caption' : 'label'}
                        tone={isChosen ? 'onInverse' : restingTone}
                        bold
                        {...oneLine}>
                        {ageName(ageKey) + props.ageSign}
                    </AppText>
                </View>
            </Tap>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    stop: { flex: 1, justifyContent: 'flex-end' },
    figure: { alignItems: 'center' },
    // It takes the dot's place on the curve.
    letter: {
        position: 'absolute',
        top: '100%',
        minWidth: 20,
        alignItems: 'center',
        paddingHorizontal: space.xs,
        borderWidth: 1,
        borderColor: colors.Youth,
        borderRadius: radius.control,
        backgroundColor: colors.YouthBand
    },
    chip: {
        marginHorizontal: 2,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.control,
        backgroundColor: colors.control
    },
    own: { borderWidth: 2, borderColor: colors.link }
}));
