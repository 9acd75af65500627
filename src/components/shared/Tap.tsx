import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { pressOnce, spotOf } from './tapGuard';
import type { TapProps } from './tapProps';

/** Everything that can be pressed, so that roles, states, feedback and the double-tap guard are set in one place. */
export function Tap(props: TapProps): ReactElement {
    const { role = 'button', label, isOn, disabled, onLongPress, testID, style, children } = props;
    return (
        <Pressable
            role={role}
            aria-label={label}
            aria-selected={role === 'tab' ? isOn : undefined}
            aria-checked={role === 'tab' ? undefined : isOn}
            disabled={disabled}
            onPress={(event) => pressOnce(props, spotOf(event))}
            onLongPress={onLongPress}
            testID={testID}
            style={({ pressed }) => [style, pressed && styles.pressed]}>
            {children}
        </Pressable>
    );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
