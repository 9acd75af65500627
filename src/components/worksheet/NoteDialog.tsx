import type { ReactElement, ReactNode } from 'react';

import { formatTime } from '../../scoring';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { now } from '../../store/now';
import { selectSeparator } from '../../store/settings';
import { type Entry, MAX_NOTE_LENGTH, noteProblem } from '../../store/worksheets/model';
import { selectRecentNotes } from '../../store/worksheets/selectors';
import { entryNoted } from '../../store/worksheets/slice';
import { dotted, eventName } from '../../wording/names';
import { TextDialog } from '../shared/TextDialog';

interface Props {
    entry: Entry;
    onClose: () => void;
    actions?: ReactNode;
}

/** Asks for a swim's note, and offers the worksheet's recent ones in one tap. */
export function NoteDialog({ entry, ...props }: Props): ReactElement {
    const { worksheetId, id } = entry;
    const dispatch = useAppDispatch();
    const separator = useAppSelector(selectSeparator);
    const recent = useAppSelector((state) => selectRecentNotes(state, worksheetId));
    return (
        <TextDialog
            title={dotted(eventName(entry), formatTime(entry.timeHundredths, separator))}
            label={`Swimmer or note (up to ${MAX_NOTE_LENGTH} characters)`}
            confirmTitle="Save note"
            initialText={entry.note}
            suggestions={recent}
            findProblem={noteProblem}
            onSubmit={(note) => dispatch(entryNoted({ worksheetId, id, note, at: now() }))}
            {...props}
        />
    );
}
