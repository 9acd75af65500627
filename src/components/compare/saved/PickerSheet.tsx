import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppDispatch } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import type { CompareState } from '../../../store/selection/state';
import { MIN_TARGET, space, themedStyles } from '../../../theme';
import { AppText } from '../../shared/AppText';
import { Icon } from '../../shared/Icon';
import type { Option } from '../../shared/Segmented';
import { Sheet } from '../../shared/Sheet';
import { Tap } from '../../shared/Tap';

export interface Picker {
    title: string;
    /** Each option's test id is this, a dash and its value. */
    testID: string;
    options: (Option<string> & { change: Partial<CompareState> })[];
    /** The index of the option that holds. */
    chosen: number;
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
                        style={styles.option}>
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
