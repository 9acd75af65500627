import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

export interface TapProps {
    role?: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab';
    /** The spoken name, where the text inside is not enough. */
    label?: string;
    /** Checked or selected, as the role has it. */
    isOn?: boolean;
    disabled?: boolean;
    /** Pressed in the course of typing: it leaves the focus in the field, and may be held. */
    isKey?: boolean;
    onPress: () => void;
    onLongPress?: () => void;
    testID?: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Everything that can be pressed, so that roles, states and feedback are set in one place. */
export function Tap({ role = 'button', label, isOn, style, isKey: _, ...props }: TapProps): ReactElement {
    return (
        <Pressable
            role={role}
            aria-label={label}
            aria-selected={role === 'tab' ? isOn : undefined}
            aria-checked={role === 'tab' ? undefined : isOn}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
