import { Platform, StyleSheet, type ViewStyle } from 'react-native';

import { themedStyles } from '../../theme';

/** Where a browser's sideways scrolling comes to rest. A device snaps by interval instead. */
export const { point: SNAP_POINT } = StyleSheet.create({
    point: (Platform.OS === 'web' ? { scrollSnapAlign: 'start' } : {}) as ViewStyle
});

/** Shared by the two layouts of the pinned grid. Rows are opaque, since pinned ones cover the rest. */
export const useGridStyles = themedStyles((colors) => ({
    row: { flexDirection: 'row', backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.separator },
    pinned: { backgroundColor: colors.card },
    edge: { boxShadow: `1px 0 0 ${colors.separator}` },
    current: { backgroundColor: colors.highlight }
}));
