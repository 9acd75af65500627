import type { ReactElement } from 'react';

import { MAX_NAME_LENGTH, nameProblem } from '../../store/worksheets/model';
import { TextDialog } from '../shared/TextDialog';

interface Props {
    /** The name to change. Without one, the dialog names a new worksheet. */
    name?: string;
    onSubmit: (name: string) => void;
    onClose: () => void;
}

export function NameDialog({ name, ...handlers }: Props): ReactElement {
    return (
        <TextDialog
            title={name ? 'Rename worksheet' : 'New worksheet'}
            label={`Name (up to ${MAX_NAME_LENGTH} characters)`}
            confirmTitle={name ? 'Rename' : 'Create'}
            initialText={name}
            findProblem={nameProblem}
            {...handlers}
        />
    );
}
