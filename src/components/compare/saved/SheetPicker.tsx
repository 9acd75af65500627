import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { useAppDispatch } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import type { CompareState } from '../../../store/selection/state';
import { MIN_TARGET, radius, space, themedStyles } from '../../../theme';
import { AppText } from '../../shared/AppText';
import { Icon } from '../../shared/Icon';
import type { Option } from '../../shared/Segmented';
import { Sheet } from '../../shared/Sheet';
import { Tap } from '../../shared/Tap';
import type { TapProps } from '../../shared/tapProps';

export interface Picker {
    title: string;
    /** Each option's test id is this, a dash and its value. */
    testID: string;
    options: (Option<string> & { change: Partial<CompareState> })[];
    /** The index of the option that holds. */
    chosen: number;
}

export function PickerButton({
    picker,
    onPress,
    style
}: { picker: Picker } & Pick<TapProps, 'onPress' | 'style'>): ReactElement {
    const styles = useStyles();
    const { isCompact, fontScale } = useWindow();
    const choice = picker.options[picker.chosen]?.title;
    return (
        <Tap
            label={`${picker.title}: ${choice}`}
            onPress={onPress}
            testID={picker.testID}
            style={[styles.row, styles.button, style]}>
            <AppText
                variant="label"
                tone="link"
                bold
                clipped
                numberOfLines={2}
                style={styles.choice}
                maxFontSizeMultiplier={isCompact ? 1 : fontScale}>
                {choice}
            </AppText>
            <Icon name="chevron-down" size={16} tone="link" />
        </Tap>
    );
}

export function PickerSheet({ picker, onClose }: { picker: Picker; onClose: () => void }): ReactElement {
    const { title, testID, options, chosen } = picker;
    const styles = useStyles();
    const dispatch = useAppDispatch();

    function choose(change: Partial<CompareState>): void {
        onClose();
        dispatch(compareChanged(change));
    }

    return (
        <Sheet title={title} onClose={onClose}>
            <View role="radiogroup" aria-label={title}>
                {options.map((option, index) => (
                    <Tap
                        key={option.value}
                        role="radio"
                        isOn={index === chosen}
                        repeats={false}
                        onPress={() => choose(option.change)}
                        testID={`${testID}-${option.value}`}
                        style={[styles.row, styles.option]}>
                        <AppText bold={index === chosen} capped style={styles.words}>
                            {option.title}
                        </AppText>
                        <AppText variant="caption" tone="secondary" capped>
                            {option.detail}
                        </AppText>
                        <View style={styles.tick}>{index === chosen && <Icon name="checkmark" tone="link" />}</View>
                    </Tap>
                ))}
            </View>
        </Sheet>
    );
}

const useStyles = themedStyles((colors) => ({
    row: {
        minHeight: MIN_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.xs
    },
    button: { justifyContent: 'center', borderRadius: radius.control, backgroundColor: colors.control },
    choice: { textAlign: 'center' },
    tick: { width: space.xl },
    option: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.separator },
    words: { flex: 1, minWidth: 0 }
}));
