import { type ReactElement, useState } from 'react';

import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectIsCorrecting, selectResult } from '../../store/selection/selectors';
import type { RootState } from '../../store/store';
import { selectSaveQuestion } from '../../store/swimmers/chosen';
import { replaceSwim } from '../../store/worksheets/correcting';
import type { Entry } from '../../store/worksheets/model';
import { saveSwim } from '../../store/worksheets/saving';
import { selectIsUnsaved, selectMayBeSaved, selectSavedSwim } from '../../store/worksheets/selectors';
import { nameQuestionDialog } from '../swimmers/nameQuestionDialog';
import { SwimDialog } from '../swimmers/SwimDialog';

import { Key } from './Key';

/** A swim can be named once it is stored. */
function selectLandedEntry(state: RootState): Entry | undefined {
    const saved = selectSavedSwim(state);
    return saved && 'worksheetId' in saved && !selectIsUnsaved(state, saved.id) ? saved : undefined;
}

/** Saves the swim, and once it is stored opens its dialog. */
export function SaveKey(): ReactElement {
    const store = useAppStore();
    const canSave = useAppSelector((state) => selectResult(state) !== null && !selectMayBeSaved(state));
    const entry = useAppSelector(selectLandedEntry);
    const name = useAppSelector((state) => state.selection.swimmer?.name);
    const isCorrecting = useAppSelector(selectIsCorrecting);
    const [isEditing, setIsEditing] = useState(false);
    const [question, setQuestion] = useState<string | null>(null);

    function save(): void {
        setQuestion(null);
        store.dispatch(saveSwim());
    }

    function askOrSave(): void {
        const asked = selectSaveQuestion(store.getState());
        if (asked) setQuestion(asked);
        else save();
    }

    const saving = { isPrimary: true, disabled: !canSave };
    const acts = {
        replace: { ...saving, title: 'Replace', onPress: () => store.dispatch(replaceSwim()) },
        save: { ...saving, title: 'Save', detail: name, onPress: askOrSave },
        edit: { title: entry?.name ? 'Edit' : 'Add name', onPress: () => setIsEditing(true) }
    };
    const resting = entry ? acts.edit : acts.save;

    return (
        <>
            <Key testID="save" repeats={false} {...(isCorrecting ? acts.replace : resting)} />
            {isEditing && entry && <SwimDialog subject={entry} onClose={() => setIsEditing(false)} />}
            {question && nameQuestionDialog(question, save, () => setQuestion(null))}
        </>
    );
}
