import type { DOMAttributes, MouseEvent, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';

import type { TapProps } from './Tap';

const LONG_PRESS_MS = 500;

function preventDefault(event: MouseEvent): void {
    event.preventDefault();
}

// One finger holds one button at a time.
const hold = { timer: 0, hasFired: false };

function holdHandlers(onPress: () => void, onLongPress: () => void): DOMAttributes<HTMLButtonElement> {
    const release = (): void => clearTimeout(hold.timer);
    return {
        onPointerDown() {
            hold.hasFired = false;
            hold.timer = window.setTimeout(() => {
                hold.hasFired = true;
                onLongPress();
            }, LONG_PRESS_MS);
        },
        onPointerUp: release,
        onPointerLeave: release,
        onPointerCancel: release,
        onContextMenu: preventDefault,
        // A click from the keyboard has a `detail` of 0, and follows no hold.
        onClick: ({ detail }) => (detail > 0 && hold.hasFired ? undefined : onPress())
    };
}

/**
 * A real button. Pressable would render twice for each press and again for hover and focus; here the browser gives
 * the feedback (`public/index.html`), and Space and Enter work for every role.
 */
export function Tap(props: TapProps): ReactElement {
    const { role = 'button', label, isOn, disabled, keepsFocus, onPress, onLongPress, testID, style, children } = props;
    return createElement('button', {
        type: 'button',
        role,
        'aria-label': label,
        [role === 'tab' ? 'aria-selected' : 'aria-checked']: isOn,
        'aria-disabled': disabled,
        testID,
        onClick: () => onPress(),
        onMouseDown: keepsFocus ? preventDefault : undefined,
        ...(onLongPress && holdHandlers(onPress, onLongPress)),
        style: [styles.button, style],
        children
    });
}

const styles = StyleSheet.create({
    button: { display: 'flex', flexDirection: 'column', flexShrink: 0, minWidth: 0, position: 'relative' }
});
