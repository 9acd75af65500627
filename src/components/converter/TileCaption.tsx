import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectBackToSwim, selectCaption, selectMessage } from '../../store/selection/captions';
import { selectConversion } from '../../store/selection/selectors';
import { swimRecalled } from '../../store/selection/slice';
import type { Field } from '../../store/selection/state';
import { MIN_TARGET, space } from '../../theme';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { LiveRegion } from '../shared/LiveRegion';
import { StoreText } from '../shared/StoreText';
import { Tap } from '../shared/Tap';

import type { TileForm } from './layout';

interface Props {
    field: Field;
    form: TileForm;
    onExplain: () => void;
    style?: StyleProp<ViewStyle>;
}

const HEIGHTS = { large: MIN_TARGET, small: 34, tight: 20, brief: 0 };

/** The foot of a tile: what is wrong, the way back to the swim that was typed, or else what the score stands on. */
export function TileCaption({ field, form, onExplain, style }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const message = useAppSelector((state) => selectMessage(state, field));
    const back = useAppSelector((state) => (field === 'time' ? selectBackToSwim(state) : null));
    const hasTable = useAppSelector((state) => selectConversion(state).base !== null);
    const isLarge = form === 'large';
    const text = { variant: isLarge ? 'label' : 'caption', tone: 'onFill', style: styles.text } as const;
    const iconSize = isLarge ? 18 : 15;
    // A button keeps its size without taking the height from the numerals.
    const reach = MIN_TARGET - HEIGHTS[form];
    const button = [styles.button, { marginTop: -reach, paddingTop: reach }];
    const prompt = form === 'tight' ? '' : 'What this score means';
    const caption = (
        <StoreText {...text} fitted clipped select={(state) => selectCaption(state, field, isLarge) || prompt} />
    );
    const hasCaption = hasTable && message === null && back === null;

    return (
        <View style={[styles.foot, { minHeight: HEIGHTS[form] }, style]}>
            <LiveRegion text={message}>
                {message !== null && (
                    <AppText {...text} bold capped testID={`${field}-message`}>
                        {message}
                    </AppText>
                )}
            </LiveRegion>
            {back !== null && (
                <Tap onPress={() => dispatch(swimRecalled())} testID="back-to-swim" style={button}>
                    <Icon name="arrow-undo" size={iconSize} tone="onFill" />
                    <AppText {...text} bold clipped>
                        {back}
                    </AppText>
                </Tap>
            )}
            {hasCaption && form === 'tight' && <View testID={`${field}-caption`}>{caption}</View>}
            {hasCaption && form !== 'tight' && (
                <Tap onPress={onExplain} testID={`${field}-caption`} style={button}>
                    <Icon name="information-circle-outline" size={iconSize} tone="onFill" />
                    {caption}
                </Tap>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    foot: { justifyContent: 'center' },
    button: {
        maxWidth: '100%',
        minHeight: MIN_TARGET,
        alignSelf: 'flex-start',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs
    },
    text: { flexShrink: 1 }
});
