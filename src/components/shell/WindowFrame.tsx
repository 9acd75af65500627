import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSize } from '../../hooks/useSize';
import { describeWindow, WindowContext } from '../../hooks/useWindow';
import { useAppSelector } from '../../store/hooks';

/** Measures the window, since the size that an iPad reports can stay stale after a resize. */
export function WindowFrame({ children }: { children: ReactNode }): ReactElement {
    const [frame, measured] = useSize();
    const insets = useSafeAreaInsets();
    const { fontScale } = useWindowDimensions();
    const isLeftHanded = useAppSelector((state) => state.settings.keypadSide === 'left');
    const window = frame && describeWindow(frame, insets, fontScale, isLeftHanded);
    return (
        <View {...measured} style={styles.fill}>
            {window && <WindowContext value={window}>{children}</WindowContext>}
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
