import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** What `Tap` takes, on a device or in a browser. */
export interface TapProps {
    role?: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab';
    /** The spoken name, where the text inside is not enough. */
    label?: string;
    /** Checked or selected, as the role has it. */
    isOn?: boolean;
    disabled?: boolean;
    /** Pressed in the course of typing: it leaves the focus in the field, and may be held. */
    isKey?: boolean;
    /** It is still under the finger after a tap, and a second one means something. So it is with any choice. */
    repeats?: boolean;
    onPress: () => void;
    onLongPress?: () => void;
    testID?: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}
