import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useWindow } from '../../hooks/useWindow';
import { useAppSelector } from '../../store/hooks';
import { selectSeparator } from '../../store/settings';
import type { RootState } from '../../store/store';
import { selectActiveId, selectEntry, selectReadStatus } from '../../store/worksheets/selectors';
import { deleted } from '../../wording/worksheets';
import { Announcement } from '../shared/Announcement';
import { RowList } from '../shared/RowList';
import { SwimDialog } from '../swimmers/SwimDialog';

import { EntryRow } from './EntryRow';
import { NothingListed } from './NothingListed';
import { WaitingSwims } from './WaitingSwims';

function selectLastDeletion(state: RootState, worksheetId: string): string | null {
    const entry = selectEntry(state, worksheetId, state.worksheets.contents[worksheetId]?.deletedIds.at(-1) ?? '');
    return entry ? deleted(entry, selectSeparator(state)) : null;
}

/** The swims, newest first, with an Undo line in the place of each that was deleted. */
export function EntryList({ worksheetId }: { worksheetId: string }): ReactElement {
    const { isStacked, fontScale } = useWindow();
    const ids = useAppSelector((state) => state.worksheets.contents[worksheetId]?.entries.ids);
    const status = useAppSelector((state) => selectReadStatus(state, worksheetId));
    const isActive = useAppSelector((state) => selectActiveId(state) === worksheetId);
    const [editedId, setEditedId] = useState('');
    const edited = useAppSelector((state) => selectEntry(state, worksheetId, editedId));
    const newestFirst = [...(ids ?? [])].reverse();
    const height = Math.ceil((isStacked ? 100 : 78) * fontScale);

    return (
        <GestureHandlerRootView>
            <Announcement select={(state) => selectLastDeletion(state, worksheetId)} testID="spoken-deletion" />
            {isActive && <WaitingSwims />}
            {newestFirst.length === 0 ? (
                <NothingListed status={status} worksheetId={worksheetId} />
            ) : (
                <RowList
                    testID="entry-list"
                    // A new swim brings the list back to its top.
                    subject={`${worksheetId} ${newestFirst[0]}`}
                    rowHeight={height}
                    data={newestFirst}
                    keyExtractor={(id) => id}
                    renderItem={({ item }) => (
                        <EntryRow worksheetId={worksheetId} id={item} height={height} onEdit={setEditedId} />
                    )}
                />
            )}
            {edited && <SwimDialog subject={edited} onClose={() => setEditedId('')} />}
        </GestureHandlerRootView>
    );
}
