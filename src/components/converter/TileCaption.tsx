import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTime } from '../../scoring';
import {
    selectAnchor,
    selectConversion,
    selectPointsHint,
    selectPowerPoints,
    selectProblem,
    selectRace,
    selectSeparator
} from '../../store/converterSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sourceChosen } from '../../store/selectionSlice';
import type { Field } from '../../store/selectionState';
import type { RootState } from '../../store/store';
import { MAX_CONTROL_FONT_SCALE, MIN_TARGET, space } from '../../theme';
import { dotted, powerPointsLine, SOURCE_NAMES } from '../../wording/names';
import { caveatOf, otherSourceWithTable, whyNoTable } from '../../wording/provenance';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Icon } from '../shared/Icon';
import { LiveRegion } from '../shared/LiveRegion';
import { StoreText } from '../shared/StoreText';
import { Tap } from '../shared/Tap';

interface Props {
    field: Field;
    isCompact: boolean;
    onExplain: () => void;
}

function selectMessage(state: RootState, field: Field): string | null {
    const { base, points, hundredths } = selectConversion(state);
    const hint = field === 'points' ? selectPointsHint(state) : null;
    if (selectAnchor(state) === field) {
        return selectProblem(state) ?? hint ?? (base ? null : whyNoTable(selectRace(state)));
    }
    const passesAnHour = base && points !== null && hundredths === null;
    return passesAnHour && state.feedback.paused ? 'This time would pass an hour' : hint;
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
        return powerPoints === null ? 'How it is scored' : powerPointsLine(powerPoints);
    }
};

/** The foot of a tile: what is wrong, the way out of a missing table, or else what the score stands on. */
export const TileCaption = memo(function TileCaption({ field, isCompact, onExplain }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const message = useAppSelector((state) => selectMessage(state, field));
    const hasTable = useAppSelector((state) => selectConversion(state).base !== null);
    const offer = useAppSelector((state) => (hasTable ? null : otherSourceWithTable(selectRace(state))));
    const text = {
        variant: isCompact ? 'caption' : 'label',
        tone: 'onFill',
        maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
        style: styles.text
    } as const;

    return (
        <View style={styles.foot}>
            <LiveRegion text={message}>
                {message !== null && (
                    <AppText {...text} bold testID={`${field}-message`}>
                        {message}
                    </AppText>
                )}
            </LiveRegion>
            {message === null && hasTable && (
                <Tap onPress={onExplain} testID={`${field}-caption`} style={styles.caption}>
                    <StoreText {...text} select={CAPTIONS[field]} />
                    <Icon name="information-circle-outline" size={isCompact ? 15 : 18} tone="onFill" />
                </Tap>
            )}
            {message === null && offer && (
                <Button
                    title={`Use ${isCompact ? offer : SOURCE_NAMES[offer]}`}
                    label={`Use ${SOURCE_NAMES[offer]}`}
                    onPress={() => dispatch(sourceChosen(offer))}
                    testID="use-other-source"
                />
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    foot: { minHeight: MIN_TARGET, justifyContent: 'center', paddingHorizontal: space.sm },
    caption: {
        minHeight: MIN_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs
    },
    text: { flexShrink: 1, textAlign: 'center' }
});
