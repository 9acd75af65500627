import { type ReactElement, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectResult } from '../../store/selection/selectors';
import type { RootState } from '../../store/store';
import type { Entry } from '../../store/worksheets/model';
import { saveSwim } from '../../store/worksheets/saving';
import { selectIsUnsaved, selectSavedSwim } from '../../store/worksheets/selectors';
import { NoteDialog } from '../worksheet/NoteDialog';

import { Key } from './Key';

/** A swim can be named once it is stored. */
function selectLandedEntry(state: RootState): Entry | undefined {
    const saved = selectSavedSwim(state);
    return saved && 'worksheetId' in saved && !selectIsUnsaved(state, saved.id) ? saved : undefined;
}

/** Saves the swim, and once it is stored offers to name it. */
export function SaveKey(): ReactElement {
    const dispatch = useAppDispatch();
    const hasResult = useAppSelector((state) => selectResult(state) !== null);
    const entry = useAppSelector(selectLandedEntry);
    const [isNoting, setIsNoting] = useState(false);
    const noteTitle = entry?.note ? 'Edit name' : 'Add name';
    return (
        <>
            <Key
                testID="save"
                title={entry ? noteTitle : 'Save'}
                isPrimary={!entry}
                repeats={false}
                disabled={!hasResult && !entry}
                onPress={() => (entry ? setIsNoting(true) : dispatch(saveSwim()))}
            />
            {isNoting && entry && <NoteDialog entry={entry} onClose={() => setIsNoting(false)} />}
        </>
    );
}
