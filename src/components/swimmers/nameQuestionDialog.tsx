import type { ReactElement } from 'react';

import { AppText } from '../shared/AppText';
import { Dialog } from '../shared/Dialog';

/** Not a component, so that it can take the place of an open dialog: iOS cannot open one while another closes. */
export function nameQuestionDialog(question: string, onConfirm: () => void, onCancel: () => void): ReactElement {
    return (
        <Dialog title="Whose swim is it?" confirmTitle="Save" onConfirm={onConfirm} onCancel={onCancel}>
            <AppText testID="dialog-question">{question}</AppText>
        </Dialog>
    );
}
