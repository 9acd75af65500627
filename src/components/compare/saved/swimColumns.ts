import { StyleSheet } from 'react-native';

import { space } from '../../../theme';

/** The columns that a tablet's header and rows share. */
export const columns = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.md },
    swim: { flex: 3.2, minWidth: 0 },
    time: { flex: 1, alignItems: 'flex-end' },
    points: { flex: 3.4, minWidth: 0 },
    end: { flex: 1.6, minWidth: 0, alignItems: 'flex-end' }
});
