import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { FINGERTIP, shieldedSpot, watchShield } from './tapGuard';

// A browser would move the focus to whatever takes the press.
const KEEPS_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() };

/** Covers the guarded spot, so that a second tap cannot reach a text field or a switch either. */
export function TapShield(): ReactElement | null {
    const spot = useSyncExternalStore(watchShield, shieldedSpot);
    if (!spot) return null;
    return (
        <View pointerEvents="box-none" style={styles.window}>
            <View
                aria-hidden
                {...KEEPS_FOCUS}
                onStartShouldSetResponder={() => true}
                testID="tap-shield"
                style={[styles.shield, { left: spot.x - FINGERTIP, top: spot.y - FINGERTIP }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // Near an edge the shield would otherwise widen a browser's page.
    window: { position: 'absolute', inset: 0, overflow: 'hidden' },
    shield: { position: 'absolute', width: 2 * FINGERTIP, height: 2 * FINGERTIP, borderRadius: FINGERTIP }
});
