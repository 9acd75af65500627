import type { DOMAttributes, ReactElement, SyntheticEvent } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';

import type { TapProps } from './Tap';

const LONG_PRESS_MS = 500;

function preventDefault(event: SyntheticEvent): void {
    event.preventDefault();
}

/** The latest press on any key. It is spent once it has become a long press or a scroll. */
const press = { timer: 0, isSpent: false };

/**
 * A key acts as the finger lifts. Waiting for the browser's click would cost its imitation mouse events, and lose
 * taps that overlap.
 */
function keyHandlers({ onPress, onLongPress }: TapProps): DOMAttributes<HTMLButtonElement> {
    const release = (): void => clearTimeout(press.timer);
    function spend(): void {
        release();
        press.isSpent = true;
    }
    function hold(): void {
        spend();
        onLongPress?.();
    }
    return {
        onPointerDown() {
            press.isSpent = false;
            if (onLongPress) press.timer = window.setTimeout(hold, LONG_PRESS_MS);
        },
        onPointerUp: release,
        onPointerLeave: onLongPress && release,
        onPointerCancel: spend,
        onContextMenu: preventDefault,
        onMouseDown: preventDefault,
        onTouchEnd(event) {
            if (!event.cancelable) return;
            event.preventDefault();
            if (!press.isSpent) onPress();
        },
        // A click from the keyboard has a `detail` of 0, and follows no press.
        onClick: ({ detail }) => (detail > 0 && press.isSpent ? undefined : onPress())
    };
}

/**
 * A real button. Pressable would render twice for each press and again for hover and focus; here the browser gives
 * the feedback (`public/index.html`), and Space and Enter work for every role.
 */
export function Tap(props: TapProps): ReactElement {
    const { role = 'button', label, isOn, disabled, isKey, onPress, testID, style, children } = props;
    return createElement('button', {
        type: 'button',
        role,
        'aria-label': label,
        [role === 'tab' ? 'aria-selected' : 'aria-checked']: isOn,
        'aria-disabled': disabled,
        testID,
        onClick: () => onPress(),
        ...(isKey && !disabled && keyHandlers(props)),
        style: [styles.button, style],
        children
    });
}

const styles = StyleSheet.create({
    button: { display: 'flex', flexDirection: 'column', flexShrink: 0, minWidth: 0 }
});
