import { StyleSheet } from 'react-native';

import type { Window } from '../../../hooks/useWindow';
import { space } from '../../../theme';

/** Every row is one height, so that a list of thousands needs no measuring. */
export function rowHeightOf({ isCompact, fontScale }: Window): number {
    return Math.ceil((isCompact ? 74 : 54) * fontScale);
}

/** The columns that a tablet's header and rows share. */
export const columns = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.md },
    swim: { flex: 2.2 },
    time: { flex: 0.9, alignItems: 'flex-end' },
    points: { flex: 3.2, paddingLeft: space.sm },
    equal: { flex: 1.7, alignItems: 'flex-end' },
    gap: { flex: 1.6, alignItems: 'flex-end' }
});
