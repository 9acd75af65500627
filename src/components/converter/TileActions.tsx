import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAnchor, selectTakesOnlyTime } from '../../store/selection/selectors';
import { fieldFocused, fieldLocked, textReplaced } from '../../store/selection/slice';
import type { Field } from '../../store/selection/state';
import { MIN_TARGET, space } from '../../theme';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { Tap } from '../shared/Tap';

import type { TileForm } from './layout';

interface Props {
    field: Field;
    form: TileForm;
    onExplain: () => void;
}

/** The lock, and on the anchor, Clear. On the other tile, a tight caption's button takes Clear's place. */
export function TileActions({ field, form, onExplain }: Props): ReactElement {
    const isLarge = form === 'large';
    const dispatch = useAppDispatch();
    const isAnchor = useAppSelector((state) => selectAnchor(state) === field);
    const isFixed = useAppSelector(selectTakesOnlyTime);
    const openTone = isFixed ? 'onFillFaint' : 'onFillMuted';
    const hasText = useAppSelector((state) => isAnchor && state.selection.input.text !== '');

    function clear(): void {
        dispatch(fieldFocused(field));
        dispatch(textReplaced(''));
    }

    return (
        <View style={[styles.actions, isLarge && styles.inRow]}>
            <Tap
                role="switch"
                label={`Lock ${field}`}
                isOn={isAnchor}
                disabled={isFixed}
                isKey
                onPress={() => dispatch(fieldLocked(field))}
                testID={`${field}-lock`}
                style={styles.action}>
                <Icon name={isAnchor ? 'lock-closed' : 'lock-open-outline'} tone={isAnchor ? 'onFill' : openTone} />
            </Tap>
            {isAnchor && (
                <Tap isKey disabled={!hasText} onPress={clear} testID="clear" style={styles.action}>
                    <AppText
                        variant={isLarge ? 'label' : 'caption'}
                        tone={hasText ? 'onFill' : 'onFillMuted'}
                        bold={hasText}
                        fitted>
                        Clear
                    </AppText>
                </Tap>
            )}
            {!isAnchor && form === 'tight' && (
                <Tap label="What this score means" onPress={onExplain} testID="explain" style={styles.action}>
                    <Icon name="information-circle-outline" tone="onFill" />
                </Tap>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { position: 'absolute', top: 0, right: space.xs, zIndex: 2 },
    inRow: { right: space.md, flexDirection: 'row-reverse', gap: space.sm },
    action: { minWidth: MIN_TARGET + space.sm, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' }
});
