import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { READING_WIDTH, space } from '../../theme';

/** A centred column, for the screens that are lists. */
export function Page({ children }: { children: ReactNode }): ReactElement {
    const { gutter } = useWindow();
    return <View style={[styles.page, { paddingHorizontal: gutter, paddingBottom: gutter }]}>{children}</View>;
}

const styles = StyleSheet.create({
    page: { flex: 1, width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', gap: space.sm }
});
