import { themedStyles } from '../../../theme';

/** Shared by the two layouts of the pinned grid. Rows are opaque, since pinned ones cover the rest. */
export const useGridStyles = themedStyles((colors) => ({
    row: { flexDirection: 'row', backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.separator },
    pinned: { flexDirection: 'row', backgroundColor: colors.card },
    edge: { boxShadow: `1px 0 0 ${colors.separator}` },
    current: { backgroundColor: colors.highlight }
}));
