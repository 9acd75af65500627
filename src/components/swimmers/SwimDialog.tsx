import type { UnknownAction } from '@reduxjs/toolkit';
import { type ReactElement, useState } from 'react';

import { useAppSelector, useAppStore } from '../../store/hooks';
import { correctionBegun } from '../../store/selection/slice';
import { selectSeparator } from '../../store/settings';
import { selectNamingQuestion } from '../../store/swimmers/chosen';
import { selectSpelling, type Swimmer } from '../../store/swimmers/selectors';
import { type Entry, isBlank, lengthProblem } from '../../store/worksheets/model';
import { entriesNamed, entryDeleted } from '../../store/worksheets/slice';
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
    const initialName = useAppSelector((state) => selectSpelling(state, first));
    const [text, setText] = useState(initialName);
    const [note, setNote] = useState(entry?.note ?? '');
    const [asked, setAsked] = useState<{ question: string; save: () => void } | null>(null);
    const noteProblem = lengthProblem('note', note);

    function submit(tapped?: Swimmer, next?: UnknownAction): void {
        const name = tapped?.name ?? (isBlank(text) ? '' : text.trim());
        if (noteProblem ?? lengthProblem('swimmer', name)) return;

        function save(): void {
            onClose();
            store.dispatch(
                entriesNamed({
                    worksheetId: first.worksheetId,
                    ids: entries.map(({ id }) => id),
                    words: entry ? { name, note: note.trim() } : { name }
                })
            );
            if (next) store.dispatch(next);
        }
        const question = selectNamingQuestion(store.getState(), entries, name, tapped);
        if (question) setAsked({ question, save });
        else save();
    }

    function remove(): void {
        onClose();
        store.dispatch(entryDeleted(first));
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
            <NameList text={text} initialText={initialName} onChangeText={setText} onSubmit={submit} />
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
                        onPress={() => submit(undefined, correctionBegun(entry))}
                        testID="dialog-correct"
                    />
                </>
            )}
        </Dialog>
    );
}
