import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { formatTime } from '../../scoring';
import { useAppSelector } from '../../store/hooks';
import {
    selectAnchor,
    selectConversion,
    selectIsTyping,
    selectPointsHint,
    selectPowerPoints,
    selectProblem,
    selectRace
} from '../../store/selection/selectors';
import type { Field } from '../../store/selection/state';
import { selectSeparator } from '../../store/settings';
import type { RootState } from '../../store/store';
import { MIN_TARGET, space } from '../../theme';
import { dotted, powerPointsLine } from '../../wording/names';
import { caveatOf, whyNoTable } from '../../wording/provenance';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { LiveRegion } from '../shared/LiveRegion';
import { StoreText } from '../shared/StoreText';
import { Tap } from '../shared/Tap';

interface Props {
    field: Field;
    isLarge: boolean;
    onExplain: () => void;
    style?: StyleProp<ViewStyle>;
}

function selectMessage(state: RootState, field: Field): string | null {
    const { base, points, hundredths } = selectConversion(state);
    const hint = field === 'points' ? selectPointsHint(state) : null;
    if (selectAnchor(state) === field) {
        return selectProblem(state) ?? hint ?? (base ? null : whyNoTable(selectRace(state)));
    }
    const passesAnHour = base && points !== null && hundredths === null;
    return passesAnHour && !selectIsTyping(state) ? 'This time would pass an hour' : hint;
}

const CAPTIONS: Record<Field, (state: RootState) => string> = {
    time(state) {
        const { base } = selectConversion(state);
        return base
            ? dotted(`1000 points = ${formatTime(base.hundredths, selectSeparator(state))}`, caveatOf(base))
            : '';
    },
    points(state) {
        const powerPoints = selectPowerPoints(state);
        return powerPoints === null ? 'What this score means' : powerPointsLine(powerPoints);
    }
};

/** The foot of a tile: what is wrong, or else what the score stands on. */
export function TileCaption({ field, isLarge, onExplain, style }: Props): ReactElement {
    const message = useAppSelector((state) => selectMessage(state, field));
    const hasTable = useAppSelector((state) => selectConversion(state).base !== null);
    const text = { variant: isLarge ? 'label' : 'caption', tone: 'onFill', style: styles.text } as const;

    return (
        <View style={[isLarge ? styles.largeFoot : styles.foot, style]}>
            <LiveRegion text={message}>
                {message !== null && (
                    <AppText {...text} bold capped testID={`${field}-message`}>
                        {message}
                    </AppText>
                )}
            </LiveRegion>
            {message === null && hasTable && (
                <Tap
                    onPress={onExplain}
                    testID={`${field}-caption`}
                    style={[styles.caption, !isLarge && styles.reachesUp]}>
                    <Icon name="information-circle-outline" size={isLarge ? 18 : 15} tone="onFill" />
                    <StoreText {...text} fitted select={CAPTIONS[field]} />
                </Tap>
            )}
        </View>
    );
}

const SMALL_FOOT = 34;

const styles = StyleSheet.create({
    foot: { minHeight: SMALL_FOOT, justifyContent: 'center' },
    largeFoot: { minHeight: MIN_TARGET, justifyContent: 'center' },
    caption: {
        maxWidth: '100%',
        minHeight: MIN_TARGET,
        alignSelf: 'flex-start',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs
    },
    // The target keeps its size without taking the height from the numerals.
    reachesUp: { marginTop: SMALL_FOOT - MIN_TARGET, paddingTop: MIN_TARGET - SMALL_FOOT },
    text: { flexShrink: 1 }
});
