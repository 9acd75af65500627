import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectEntry } from '../../store/worksheets/selectors';
import type { EntryPlace } from '../../store/worksheets/slice';
import { deleteEntry } from '../../store/worksheets/thunks';
import { Button } from '../shared/Button';

import { NoteDialog } from './NoteDialog';

/** Edits an entry's note, and is how an entry is deleted without a swipe. */
export function EntryDialog({ worksheetId, id, onClose }: EntryPlace & { onClose: () => void }): ReactElement | null {
    const dispatch = useAppDispatch();
    const entry = useAppSelector((state) => selectEntry(state, worksheetId, id));
    if (!entry) return null;

    function remove(): void {
        onClose();
        dispatch(deleteEntry({ worksheetId, id }));
    }

    const actions = <Button icon="trash-outline" label="Delete this swim" onPress={remove} testID="dialog-delete" />;
    return <NoteDialog entry={entry} onClose={onClose} actions={actions} />;
}
