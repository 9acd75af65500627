import { type ReactElement, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useWindow } from '../../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { worksheetsWanted } from '../../store/worksheets/requests';
import { selectActiveId, selectEntry, selectReadStatus } from '../../store/worksheets/selectors';
import { rowsOfOneHeight } from '../shared/rowsOfOneHeight';

import { EntryRow } from './EntryRow';
import { NoteDialog } from './NoteDialog';
import { NothingListed } from './NothingListed';
import { WaitingSwims } from './WaitingSwims';

/** The swims, newest first, with an Undo line in the place of each that was deleted. */
export function EntryList({ worksheetId }: { worksheetId: string }): ReactElement {
    const dispatch = useAppDispatch();
    const window = useWindow();
    const ids = useAppSelector((state) => state.worksheets.contents[worksheetId]?.entries.ids);
    const status = useAppSelector((state) => selectReadStatus(state, worksheetId));
    const isActive = useAppSelector((state) => selectActiveId(state) === worksheetId);
    const openedId = useAppSelector((state) => state.worksheets.openedId);
    const [editedId, setEditedId] = useState('');
    const edited = useAppSelector((state) => selectEntry(state, worksheetId, editedId));
    const newestFirst = [...(ids ?? [])].reverse();
    const height = Math.ceil((window.isStacked ? 96 : 72) * window.fontScale);

    const list = useRef<FlatList>(null);
    const hasReturned = useRef(false);
    function returnToOpenedRow(): void {
        const rowsAbove = newestFirst.indexOf(openedId ?? '') - 1;
        if (rowsAbove > 0 && !hasReturned.current)
            list.current?.scrollToOffset({ offset: rowsAbove * height, animated: false });
        hasReturned.current = true;
    }

    return (
        <GestureHandlerRootView>
            {isActive && <WaitingSwims />}
            {newestFirst.length === 0 ? (
                <NothingListed status={status} onRetry={() => dispatch(worksheetsWanted([worksheetId]))} />
            ) : (
                <FlatList
                    {...rowsOfOneHeight<string>(height, window)}
                    ref={list}
                    testID="entry-list"
                    data={newestFirst}
                    keyExtractor={(id) => id}
                    renderItem={({ item }) => (
                        <EntryRow worksheetId={worksheetId} id={item} height={height} onEdit={setEditedId} />
                    )}
                    onContentSizeChange={returnToOpenedRow}
                />
            )}
            {edited && <NoteDialog entry={edited} canDelete onClose={() => setEditedId('')} />}
        </GestureHandlerRootView>
    );
}
