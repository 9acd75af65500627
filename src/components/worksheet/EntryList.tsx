import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView as Root } from 'react-native-gesture-handler';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectEntryIds, selectReadStatus } from '../../store/worksheets/selectors';
import { loadWorksheets } from '../../store/worksheets/thunks';

import { EntryDialog } from './EntryDialog';
import { EntryRow } from './EntryRow';
import { NothingListed } from './NothingListed';
import { useOpeningAtEnd } from './useOpeningAtEnd';

interface RowsProps {
    worksheetId: string;
    ids: string[];
    onEdit: (id: string) => void;
}

/** Oldest first, and opened at the newest. */
function Rows({ worksheetId, ids, onEdit }: RowsProps): ReactElement {
    const { listProps, heights } = useOpeningAtEnd(ids);
    const renderRow = useCallback(
        ({ item }: { item: string }) => (
            <View onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && heights.set(item, layout.height)}>
                <EntryRow worksheetId={worksheetId} id={item} onEdit={onEdit} />
            </View>
        ),
        [worksheetId, onEdit, heights]
    );
    return (
        <FlatList
            {...listProps}
            testID="entry-list"
            data={ids}
            keyExtractor={(id) => id}
            renderItem={renderRow}
            maxToRenderPerBatch={4}
            windowSize={3}
        />
    );
}

export function EntryList({ worksheetId }: { worksheetId: string }): ReactElement {
    const dispatch = useAppDispatch();
    const ids = useAppSelector((state) => selectEntryIds(state, worksheetId));
    const status = useAppSelector((state) => selectReadStatus(state, worksheetId));
    const [editedId, setEditedId] = useState<string | null>(null);

    return (
        <Root style={styles.fill}>
            {/* A swim that waits to be written must not hide that the others could not be read. */}
            {(ids.length === 0 || status !== 'ready') && (
                <NothingListed status={status} onRetry={() => dispatch(loadWorksheets([worksheetId]))} />
            )}
            {ids.length > 0 && <Rows key={status} worksheetId={worksheetId} ids={ids} onEdit={setEditedId} />}
            {editedId && <EntryDialog worksheetId={worksheetId} id={editedId} onClose={() => setEditedId(null)} />}
        </Root>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
