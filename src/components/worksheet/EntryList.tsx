import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectEntryIds, selectReadStatus } from '../../store/worksheetSelectors';
import { loadWorksheet } from '../../store/worksheetThunks';

import { EntryDialog } from './EntryDialog';
import { EntryRow } from './EntryRow';
import { NothingListed } from './NothingListed';

export function EntryList({ worksheetId }: { worksheetId: string }): ReactElement {
    const dispatch = useAppDispatch();
    const ids = useAppSelector((state) => selectEntryIds(state, worksheetId));
    const status = useAppSelector((state) => selectReadStatus(state, worksheetId));
    const [editedId, setEditedId] = useState<string | null>(null);

    const renderRow = useCallback(
        ({ item }: { item: string }) => <EntryRow worksheetId={worksheetId} id={item} onEdit={setEditedId} />,
        [worksheetId]
    );

    return (
        <GestureHandlerRootView>
            <FlatList
                testID="entry-list"
                data={ids}
                keyExtractor={(id) => id}
                renderItem={renderRow}
                initialNumToRender={12}
                maxToRenderPerBatch={4}
                windowSize={3}
                contentContainerStyle={styles.content}
                ListEmptyComponent={
                    <NothingListed status={status} onRetry={() => dispatch(loadWorksheet(worksheetId))} />
                }
            />
            {editedId && <EntryDialog worksheetId={worksheetId} id={editedId} onClose={() => setEditedId(null)} />}
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
