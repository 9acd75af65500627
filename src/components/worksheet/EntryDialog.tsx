import type { ReactElement } from 'react';

import { formatTime } from '../../scoring';
import { selectSeparator } from '../../store/converterSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { now } from '../../store/now';
import { MAX_NOTE_LENGTH, noteProblem } from '../../store/worksheet';
import { selectEntry } from '../../store/worksheetSelectors';
import { entryDeleted, entryNoted } from '../../store/worksheetsSlice';
import { dotted, eventName } from '../../wording/names';
import { Button } from '../shared/Button';
import { TextDialog } from '../shared/TextDialog';

interface Props {
    worksheetId: string;
    id: string;
    onClose: () => void;
}

/** Edits an entry's note, and is how an entry is deleted without a swipe. */
export function EntryDialog({ worksheetId, id, onClose }: Props): ReactElement | null {
    const dispatch = useAppDispatch();
    const entry = useAppSelector((state) => selectEntry(state, worksheetId, id));
    const separator = useAppSelector(selectSeparator);
    if (!entry) return null;

    function remove(): void {
        onClose();
        dispatch(entryDeleted({ worksheetId, id, at: now() }));
    }

    return (
        <TextDialog
            title={dotted(eventName(entry), formatTime(entry.timeHundredths, separator))}
            label={`Note (up to ${MAX_NOTE_LENGTH} characters)`}
            confirmTitle="Save note"
            initialText={entry.note}
            findProblem={noteProblem}
            onSubmit={(note) => dispatch(entryNoted({ worksheetId, id, note, at: now() }))}
            onClose={onClose}
            extraAction={
                <Button
                    kind="plain"
                    icon="trash-outline"
                    title="Delete this swim"
                    onPress={remove}
                    testID="dialog-delete"
                />
            }
        />
    );
}
