import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { MIN_TARGET, radius, space, themedStyles } from '../../../theme';
import { AppText } from '../../shared/AppText';
import { Icon } from '../../shared/Icon';
import type { Option } from '../../shared/Segmented';
import { Sheet } from '../../shared/Sheet';
import { Tap } from '../../shared/Tap';

interface Props<Value> {
    title: string;
    /** Each option's test id is this, a dash and its value. */
    testID: string;
    options: Option<Value>[];
    value: Value | null;
    onChange: (value: Value) => void;
}

/** A button that names the choice, or else the first option, and opens them all in a sheet. */
export function SheetPicker<Value extends string>({
    title,
    testID,
    options,
    value,
    onChange
}: Props<Value>): ReactElement {
    const styles = useStyles();
    const { isShort, fontScale } = useWindow();
    const [isOpen, setIsOpen] = useState(false);
    const chosen = options.find((option) => option.value === value) ?? options[0];

    function choose(option: Option<Value>): void {
        setIsOpen(false);
        onChange(option.value);
    }

    return (
        <>
            <Tap
                label={`${title}: ${chosen?.title}`}
                onPress={() => setIsOpen(true)}
                testID={testID}
                style={[styles.row, styles.button]}>
                <AppText
                    variant="label"
                    tone="link"
                    bold
                    maxFontSizeMultiplier={isShort ? 1 : fontScale}
                    style={styles.chosen}>
                    {chosen?.title}
                </AppText>
                <Icon name="chevron-down" size={16} tone="link" />
            </Tap>
            {isOpen && (
                <Sheet title={title} onClose={() => setIsOpen(false)}>
                    <View role="radiogroup" aria-label={title}>
                        {options.map((option) => (
                            <Tap
                                key={option.value}
                                role="radio"
                                isOn={option === chosen}
                                repeats={false}
                                onPress={() => choose(option)}
                                testID={`${testID}-${option.value}`}
                                style={[styles.row, styles.option]}>
                                <View style={styles.words}>
                                    <AppText bold={option === chosen}>{option.title}</AppText>
                                    {option.detail && (
                                        <AppText variant="caption" tone="secondary">
                                            {option.detail}
                                        </AppText>
                                    )}
                                </View>
                                {option === chosen && <Icon name="checkmark" tone="link" />}
                            </Tap>
                        ))}
                    </View>
                </Sheet>
            )}
        </>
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
    button: { flex: 1, justifyContent: 'center', borderRadius: radius.control, backgroundColor: colors.control },
    chosen: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
    option: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.separator },
    words: { flex: 1, minWidth: 0 }
}));
