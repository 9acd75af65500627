import { memo, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { placeChanged } from '../../store/selectionSlice';
import type { RootState } from '../../store/store';
import type { Worksheet } from '../../store/worksheet';
import { selectEntryIds, selectReadStatus } from '../../store/worksheetSelectors';
import { loadWorksheet } from '../../store/worksheetThunks';
import { space, themedStyles } from '../../theme';
import { counted, dateName, dotted } from '../../wording/names';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Icon } from '../shared/Icon';
import { StoreText } from '../shared/StoreText';
import { Tap } from '../shared/Tap';

const NOT_READY = { loading: 'Reading…', failed: 'Could not be read', newer: 'Saved by a newer version' };

function selectSummary(state: RootState, { id, createdAt }: Worksheet): string {
    const status = selectReadStatus(state, id);
    if (status !== 'ready') return NOT_READY[status];
    const updatedAt = state.worksheets.contents[id]?.updatedAt ?? createdAt;
    return dotted(
        counted(selectEntryIds(state, id).length, 'swim'),
        dateName(updatedAt > createdAt ? updatedAt : createdAt)
    );
}

export const WorksheetRow = memo(function WorksheetRow({ worksheet }: { worksheet: Worksheet }): ReactElement {
    const { id, name } = worksheet;
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const isActive = useAppSelector((state) => state.worksheets.activeId === id);

    // After the list is drawn, and one worksheet at a time, so that reading never holds up a tap.
    useEffect(() => {
        const timer = setTimeout(() => dispatch(loadWorksheet(id)));
        return () => clearTimeout(timer);
    }, [dispatch, id]);

    return (
        <Tap testID="worksheet-row" onPress={() => dispatch(placeChanged({ openWorksheetId: id }))} style={styles.row}>
            <View style={styles.words}>
                <AppText bold>{name}</AppText>
                <StoreText select={(state) => selectSummary(state, worksheet)} variant="label" tone="secondary" />
            </View>
            {isActive && <Badge text="Saving here" testID="active-badge" />}
            <Icon name="chevron-forward" size={18} tone="secondary" />
        </Tap>
    );
});

const useStyles = themedStyles((colors) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderBottomWidth: 1,
        borderColor: colors.separator
    },
    words: { flex: 1, gap: 2 }
}));
