import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectCaption, selectMessage } from '../../store/selection/captions';
import { selectConversion } from '../../store/selection/selectors';
import type { Field } from '../../store/selection/state';
import { MIN_TARGET } from '../../theme';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { LiveRegion } from '../shared/LiveRegion';
import { StoreText } from '../shared/StoreText';
import { Tap } from '../shared/Tap';

import { footStyles } from './footStyles';
import type { TileForm } from './layout';

interface Props {
    field: Field;
    form: TileForm;
    /** The way back to the typed swim, where that takes the caption's place. */
    back: ReactElement | null;
    onExplain: () => void;
    style?: StyleProp<ViewStyle>;
}

const TIGHT_HEIGHT = 20;

/** The foot of a tile: what is wrong, the way back to the swim that was typed, or else what the score stands on. */
export function TileCaption({ field, form, back, onExplain, style }: Props): ReactElement {
    const message = useAppSelector((state) => selectMessage(state, field));
    const hasTable = useAppSelector((state) => selectConversion(state).base !== null);
    const isLarge = form === 'large';
    const text = { variant: isLarge ? 'label' : 'caption', tone: 'onFill', style: footStyles.text } as const;
    const prompt = form === 'tight' ? '' : 'What this score means';
    const caption = <StoreText {...text} fitted select={(state) => selectCaption(state, field, isLarge) || prompt} />;
    const hasCaption = hasTable && message === null && back === null;

    return (
        <View style={[styles.foot, { minHeight: form === 'tight' ? TIGHT_HEIGHT : MIN_TARGET }, style]}>
            <LiveRegion text={message}>
                {message !== null && (
                    <AppText {...text} bold capped testID={`${field}-message`}>
                        {message}
                    </AppText>
                )}
            </LiveRegion>
            {back}
            {hasCaption && form === 'tight' && <View testID={`${field}-caption`}>{caption}</View>}
            {hasCaption && form !== 'tight' && (
                <Tap onPress={onExplain} testID={`${field}-caption`} style={footStyles.button}>
                    <Icon name="information-circle-outline" size={isLarge ? 18 : 15} tone="onFill" />
                    {caption}
                </Tap>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    foot: { justifyContent: 'center' }
});
