import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type AgeKey, categoryOf, type Gender } from '../../scoring';
import { useAppDispatch } from '../../store/hooks';
import { columnToggled } from '../../store/selectionSlice';
import { MIN_TARGET, radius, themedStyles } from '../../theme';
import { ageName, spokenGroup } from '../../wording/names';
import { CAVEAT_SIGNS } from '../../wording/provenance';
import { AppText } from '../shared/AppText';
import { Tap } from '../shared/Tap';

import type { Described } from './describe';

interface Props extends Described {
    gender: Gender;
    ageKey: AgeKey;
    isOwn: boolean;
    isChosen: boolean;
    width: number;
    /** How far above the strip the time stands. */
    rise: number;
}

/** One age: its time on the curve and its chip on the strip, as a single target. */
export const AgeStop = memo(function AgeStop(props: Props): ReactElement {
    const { gender, ageKey, text, spoken, caveat, isOwn, isChosen, width, rise } = props;
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const restingTone = isOwn ? 'link' : 'text';
    return (
        <View role="listitem" style={{ width }}>
            <Tap
                role="checkbox"
                isOn={isChosen}
                label={`${spokenGroup({ gender, ageKey })}${isOwn ? ', this swimmer' : ''}: ${spoken}`}
                onPress={() => dispatch(columnToggled({ gender, ageKey }))}
                testID={`compare-age-${ageKey}`}
                style={styles.stop}>
                <AppText
                    variant="caption"
                    bold={isOwn || isChosen}
                    fitted
                    testID={`curve-time-${ageKey}`}
                    style={[styles.time, { marginBottom: rise }]}>
                    {caveat ? text + CAVEAT_SIGNS[caveat] : text}
                </AppText>
                <View style={[styles.chip, isChosen && styles[categoryOf(ageKey)], isOwn && styles.own]}>
                    <AppText
                        variant={ageKey.length > 5 ? 'caption' : 'label'}
                        tone={isChosen ? 'onInverse' : restingTone}
                        bold
                        fitted>
                        {ageName(ageKey)}
                    </AppText>
                </View>
            </Tap>
        </View>
    );
});

const useStyles = themedStyles((colors) => ({
    stop: { flex: 1, justifyContent: 'flex-end' },
    time: { textAlign: 'center' },
    chip: {
        height: MIN_TARGET,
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
