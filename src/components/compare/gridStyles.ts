import { themedStyles } from '../../theme';

/** Shared by the two layouts of the pinned grid. Rows are opaque, since pinned ones cover the rest. */
export const useGridStyles = themedStyles((colors) => ({
    row: { flexDirection: 'row', backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.separator },
    pinned: { backgroundColor: colors.card },
    current: { backgroundColor: colors.highlight }
}));
