import type { ReactElement } from 'react';

import type { AgeGroup } from '../../scoring';
import type { NameQuestion } from '../../store/swimmers/questions';
import type { Result } from '../../store/worksheets/model';
import { groupName } from '../../wording/names';
import { AppText } from '../shared/AppText';
import { Dialog } from '../shared/Dialog';

const saveAt = (group: AgeGroup): string => `Save at ${groupName(group)}`;

/** Not a component, so that it can take the place of an open dialog: iOS cannot open one while another closes. */
export function nameQuestionDialog(
    { text, asItIs, atHerAge }: NameQuestion,
    onSave: (atHerAge?: Result) => void,
    onCancel: () => void
): ReactElement {
    return (
        <Dialog
            title="Whose swim is it?"
            confirmTitle={asItIs ? saveAt(asItIs) : 'Save'}
            onConfirm={() => onSave()}
            otherAnswer={
                atHerAge && { title: saveAt(atHerAge), onPress: () => onSave(atHerAge), testID: 'dialog-her-age' }
            }
            onCancel={onCancel}>
            <AppText testID="dialog-question">{text}</AppText>
        </Dialog>
    );
}
