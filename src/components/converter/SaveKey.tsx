import { type ReactElement, useState } from 'react';

import { useWindow } from '../../hooks/useWindow';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectIsCorrecting, selectResult } from '../../store/selection/selectors';
import type { RootState } from '../../store/store';
import { type NameQuestion, selectSaveQuestion } from '../../store/swimmers/questions';
import { replaceSwim } from '../../store/worksheets/correcting';
import type { Entry, Result } from '../../store/worksheets/model';
import { saveSwim, saveSwimIn } from '../../store/worksheets/saving';
import { selectIsUnsaved, selectMayBeSaved, selectOtherDay, selectSavedSwim } from '../../store/worksheets/selectors';
import { nameQuestionDialog } from '../swimmers/nameQuestionDialog';
import { SwimDialog } from '../swimmers/SwimDialog';

import { Key } from './Key';
import { placePickers } from './layout';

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
    // Folded pickers show her name, and leave no row for the worksheet's date.
    const isFolded = placePickers(useWindow()) === 'folded';
    const detail = useAppSelector((state) => (isFolded && selectOtherDay(state)) || state.selection.swimmer?.name);
    const isCorrecting = useAppSelector(selectIsCorrecting);
    const [isEditing, setIsEditing] = useState(false);
    const [question, setQuestion] = useState<NameQuestion | null>(null);

    function save(atHerAge?: Result): void {
        setQuestion(null);
        store.dispatch(atHerAge ? saveSwimIn(atHerAge) : saveSwim());
    }

    function askOrSave(): void {
        const asked = selectSaveQuestion(store.getState());
        if (asked) setQuestion(asked);
        else save();
    }

    const saving = { isPrimary: true, disabled: !canSave };
    const acts = {
        replace: { ...saving, title: 'Replace', onPress: () => store.dispatch(replaceSwim()) },
        save: { ...saving, title: 'Save', detail, onPress: askOrSave },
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
