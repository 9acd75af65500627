import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectConversion } from '../../store/selection/selectors';
import { type Field, isComplete } from '../../store/selection/state';
import { selectSeparator } from '../../store/settings';
import type { RootState } from '../../store/store';
import { space } from '../../theme';
import { PROMPTS } from '../../wording/converter';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';

export const FIELD_NAMES: Record<Field, string> = { time: 'Time', points: 'Points' };

interface Props {
    field: Field;
    isLarge: boolean;
    hasStatus: boolean;
    style?: StyleProp<ViewStyle>;
}

function selectStatus(state: RootState, field: Field): 'empty' | 'finished' | null {
    const { input } = state.selection;
    const { reading } = selectConversion(state);
    if (input.focus !== field) return null;
    if (reading === 'empty') return 'empty';
    return isComplete(input) ? 'finished' : null;
}

/** The field's name, with what to type into it, or the sign that the next digit starts a new value. */
export function TileLabel({ field, isLarge, hasStatus, style }: Props): ReactElement {
    const status = useAppSelector((state) => (hasStatus ? selectStatus(state, field) : null));
    const separator = useAppSelector(selectSeparator);
    return (
        <View style={[styles.label, style]}>
            <AppText variant={isLarge ? 'body' : 'label'} tone="onFill" bold fitted style={styles.name}>
                {FIELD_NAMES[field]}
            </AppText>
            {status === 'finished' && <Icon name="checkmark" size={15} tone="onFill" />}
            {status && (
                <AppText
                    variant={isLarge ? 'label' : 'caption'}
                    tone="onFill"
                    fitted
                    testID={`${field}-${status}`}
                    style={styles.status}>
                    {PROMPTS[field][status].replace('.', separator)}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // Over the field, whose line is taller than its digits.
    label: { zIndex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
    name: { marginRight: space.sm },
    status: { flexShrink: 1 }
});
