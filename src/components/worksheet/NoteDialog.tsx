import { type ReactElement, useEffect } from 'react';

import { formatTime } from '../../scoring';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSeparator } from '../../store/settings';
import { type Entry, MAX_NOTE_LENGTH, noteProblem } from '../../store/worksheets/model';
import { worksheetsWanted } from '../../store/worksheets/requests';
import { selectRecentNames, selectWorksheetIds } from '../../store/worksheets/selectors';
import { entryDeleted, entryNoted } from '../../store/worksheets/slice';
import { dotted, eventName } from '../../wording/names';
import { Button } from '../shared/Button';
import { TextDialog } from '../shared/TextDialog';

interface Props {
    entry: Entry;
    /** Adds a bin, which is how a swim is deleted without a swipe. */
    canDelete?: boolean;
    onClose: () => void;
}

/** Asks for a swim's note, which names its swimmer, and offers the recent names of all worksheets. */
export function NoteDialog({ entry, canDelete, onClose }: Props): ReactElement {
    const { worksheetId, id } = entry;
    const dispatch = useAppDispatch();
    const separator = useAppSelector(selectSeparator);
    const names = useAppSelector(selectRecentNames);
    const worksheetIds = useAppSelector(selectWorksheetIds);
    useEffect(() => void dispatch(worksheetsWanted(worksheetIds)), [dispatch, worksheetIds]);

    function remove(): void {
        onClose();
        dispatch(entryDeleted({ worksheetId, id }));
    }

    return (
        <TextDialog
            title={dotted(eventName(entry), formatTime(entry.timeHundredths, separator))}
            label={`Name or note (up to ${MAX_NOTE_LENGTH} characters)`}
            confirmTitle="Save name"
            initialText={entry.note}
            suggestions={names}
            findProblem={noteProblem}
            onSubmit={(note) => dispatch(entryNoted({ worksheetId, id, note }))}
            onClose={onClose}
            actions={
                canDelete && (
                    <Button icon="trash-outline" label="Delete this swim" onPress={remove} testID="dialog-delete" />
                )
            }
        />
    );
}
