import { type RefObject, useEffect, useRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { Range } from './readEdit';

export interface SelectedRange {
    /** What was selected just before the latest edit. */
    read: () => Range;
    onSelectionChange?: TextInputProps['onSelectionChange'];
}

export function useSelectedRange(_input: RefObject<TextInput | null>, text: string): SelectedRange {
    const range = useRef<Range>({ start: text.length, end: text.length });
    // Text set by the app leaves the caret at the end, without always reporting it.
    useEffect(() => {
        range.current = { start: text.length, end: text.length };
    }, [text]);
    return {
        read: () => range.current,
        onSelectionChange: ({ nativeEvent }) => {
            range.current = nativeEvent.selection;
        }
    };
}
