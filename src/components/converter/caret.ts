import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { Edit, Range } from './readEdit';

/** What `useCaret` takes, on a device or in a browser. */
export interface CaretOptions {
    inputRef: RefObject<TextInput | null>;
    text: string;
    /** The field that typing goes to, on the screen that is showing. */
    isActive: boolean;
    onEdit: (edit: Edit) => void;
}

export interface Caret {
    /** What was selected when the edit that gave this text began. */
    rangeBefore: (after: string) => Range;
    onSelectionChange?: TextInputProps['onSelectionChange'];
}
