import { type ReactElement, useState } from 'react';

import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectSeparator } from '../../store/settings';
import type { AppThunk } from '../../store/store';
import { type NameQuestion, selectNamingQuestion } from '../../store/swimmers/questions';
import { selectSpelling, type Swimmer } from '../../store/swimmers/selectors';
import { beginCorrection, deleteSwim } from '../../store/worksheets/correcting';
import { type Entry, isBlank, lengthProblem, type Result } from '../../store/worksheets/model';
import { entriesNamed, entryCorrected } from '../../store/worksheets/slice';
import { dotted, groupName, swimName } from '../../wording/names';
import { kindOf, swimsAndTargets } from '../../wording/worksheets';
import { Button } from '../shared/Button';
import { Dialog } from '../shared/Dialog';
import { TextField } from '../shared/TextField';

import { NameList } from './NameList';
import { nameQuestionDialog } from './nameQuestionDialog';

interface Props {
    /** One entry to edit, or some of one worksheet to name at once. */
    subject: Entry | [Entry, ...Entry[]];
    onClose: () => void;
}

/** A saved swim's name and note, and the ways to delete and correct it. */
export function SwimDialog({ subject, onClose }: Props): ReactElement {
    const entries = [subject].flat();
    const [first, entry] = Array.isArray(subject) ? [subject[0], null] : [subject, subject];
    const store = useAppStore();
    const separator = useAppSelector(selectSeparator);
    // Only what differs from this is written, since another window may change the rest meanwhile.
    const [opened] = useState(() => ({ name: selectSpelling(store.getState(), first), note: first.note }));
    const [text, setText] = useState(opened.name);
    const [note, setNote] = useState(opened.note);
    const [asked, setAsked] = useState<{ question: NameQuestion; save: (atHerAge?: Result) => void } | null>(null);
    const noteProblem = lengthProblem('note', note);

    function submit(tapped?: Swimmer, next?: AppThunk): void {
        const name = tapped?.name ?? (isBlank(text) ? '' : text.trim());
        if (noteProblem ?? lengthProblem('swimmer', name)) return;
        const isRenamed = tapped !== undefined || text !== opened.name;

        function save(atHerAge?: Result): void {
            onClose();
            const words = { ...(isRenamed && { name }), ...(note !== opened.note && { note: note.trim() }) };
            store.dispatch(entriesNamed({ worksheetId: first.worksheetId, ids: entries.map(({ id }) => id), words }));
            if (atHerAge) store.dispatch(entryCorrected({ ...first, result: atHerAge }));
            if (next) store.dispatch(next);
        }
        const question = isRenamed && selectNamingQuestion(store.getState(), entries, name, tapped);
        if (question) setAsked({ question, save });
        else save();
    }

    function remove(): void {
        onClose();
        store.dispatch(deleteSwim(first));
    }

    if (asked) return nameQuestionDialog(asked.question, asked.save, () => setAsked(null));
    return (
        <Dialog
            title={
                entry
                    ? swimName(entry, separator)
                    : dotted(`Name ${swimsAndTargets(entries)}`, ...new Set(entries.map(groupName)))
            }
            confirmTitle="Save"
            onConfirm={() => submit()}
            onCancel={onClose}
            actions={
                entry && (
                    <Button
                        icon="trash-outline"
                        label={`Delete this ${kindOf(entry)}`}
                        onPress={remove}
                        testID="dialog-delete"
                    />
                )
            }>
            <NameList text={text} initialText={opened.name} onChangeText={setText} onSubmit={submit} />
            {entry && (
                <>
                    <TextField
                        label="Note"
                        value={note}
                        problem={noteProblem}
                        onChangeText={setNote}
                        onSubmitEditing={() => submit()}
                        testID="dialog-note"
                    />
                    <Button
                        icon="calculator-outline"
                        title={`Correct ${kindOf(entry)}`}
                        onPress={() => submit(undefined, beginCorrection(entry))}
                        testID="dialog-correct"
                    />
                </>
            )}
        </Dialog>
    );
}
