import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import type { CompareState } from '../../../store/selection/state';
import { MIN_TARGET, space, themedStyles } from '../../../theme';
import { AppText } from '../../shared/AppText';
import { Icon } from '../../shared/Icon';
import { Sheet } from '../../shared/Sheet';
import { Tap } from '../../shared/Tap';

import type { Picker } from './pickers';

export function PickerSheet({ picker, onClose }: { picker: Picker; onClose: () => void }): ReactElement {
    const { title, testID } = picker;
    const options = useAppSelector(picker.selectOptions);
    const styles = useStyles();
    const dispatch = useAppDispatch();

    function choose(change: Partial<CompareState>): void {
        onClose();
        dispatch(compareChanged(change));
    }

    return (
        <Sheet title={title} onClose={onClose}>
            <View role="radiogroup" aria-label={title}>
                {options.map((option) => (
                    <Tap
                        key={option.value}
                        role="radio"
                        isOn={option.isOn}
                        repeats={false}
                        onPress={() => choose(option.change)}
                        testID={`${testID}-${option.value}`}
                        style={styles.option}>
                        <AppText bold={option.isOn} capped style={styles.words}>
                            {option.title}
                        </AppText>
                        <AppText variant="caption" tone="secondary" capped>
                            {option.detail}
                        </AppText>
                        <View style={styles.tick}>{option.isOn && <Icon name="checkmark" tone="link" />}</View>
                    </Tap>
                ))}
            </View>
        </Sheet>
    );
}

const useStyles = themedStyles((colors) => ({
    tick: { width: space.xl },
    option: {
        minHeight: MIN_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        padding: space.xs,
        borderTopWidth: 1,
        borderColor: colors.separator
    },
    words: { flex: 1, minWidth: 0 }
}));
