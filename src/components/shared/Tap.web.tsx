import type { DOMAttributes, MouseEvent, ReactElement, SyntheticEvent } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';

import { FINGERTIP, pressOnce } from './tapGuard';
import type { TapProps } from './tapProps';

const LONG_PRESS_MS = 500;

function preventDefault(event: SyntheticEvent): void {
    event.preventDefault();
}

/** A click from the keyboard has a `detail` of 0. */
function click(props: TapProps, event: MouseEvent): void {
    event.stopPropagation();
    pressOnce(props, event.detail > 0 ? { x: event.clientX, y: event.clientY, at: event.timeStamp } : null);
}

/** The latest press on any key. It is spent once it has become a long press or a scroll. */
const press = { timer: 0, isSpent: false };

/** A key acts as the finger lifts, since a browser sends no click for taps that overlap. */
function keyHandlers(props: TapProps): DOMAttributes<HTMLButtonElement> {
    const { onLongPress } = props;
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
            // After a slide it cannot be cancelled, and no click follows.
            if (event.cancelable) event.preventDefault();
            const { clientX: x = 0, clientY: y = 0 } = event.changedTouches[0] ?? {};
            const { left, right, top, bottom } = event.currentTarget.getBoundingClientRect();
            const hasSlidOff = Math.max(left - x, x - right, top - y, y - bottom) > FINGERTIP;
            if (!press.isSpent && !hasSlidOff) pressOnce(props, { x, y, at: event.timeStamp });
        },
        onClick: (event) => (event.detail > 0 && press.isSpent ? undefined : click(props, event))
    };
}

/**
 * A real button, with its feedback in `public/index.html`. In a browser, Pressable ignores Space on a checkbox, takes
 * the focus from the field, and drops a key when two fingers overlap.
 */
export function Tap(props: TapProps): ReactElement {
    const { role = 'button', label, isOn, disabled, isKey, testID, style, children } = props;
    return createElement('button', {
        type: 'button',
        role,
        'aria-label': label,
        [role === 'tab' ? 'aria-selected' : 'aria-checked']: isOn,
        'aria-disabled': disabled,
        testID,
        onClick: (event: MouseEvent) => click(props, event),
        ...(isKey && !disabled && keyHandlers(props)),
        style: [styles.button, isKey && styles.key, style],
        children
    });
}

const styles = StyleSheet.create({
    button: { display: 'flex', flexDirection: 'column', flexShrink: 0, minWidth: 0 },
    // A thumb that slides would otherwise begin a scroll, which cancels the key.
    key: { touchAction: 'none' } as ViewStyle
});
