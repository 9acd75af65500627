import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSize } from '../../hooks/useSize';
import { describeWindow, WindowContext } from '../../hooks/useWindow';

/** Measures the window, since the size that an iPad reports can stay stale after a resize. */
export function WindowFrame({ children }: { children: ReactNode }): ReactElement {
    const [frame, measured] = useSize();
    const insets = useSafeAreaInsets();
    const { fontScale } = useWindowDimensions();
    return (
        <View {...measured} style={styles.fill}>
            {frame && <WindowContext value={describeWindow(frame, insets, fontScale)}>{children}</WindowContext>}
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
