import { type RefObject, useEffect, useRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { useAppSelector, useAppStore } from '../store/hooks';
import type { RootState } from '../store/store';

import { type Edit, type Range, readEdit } from './readEdit';

export interface FieldBinding {
    inputRef: RefObject<TextInput | null>;
    /** The field that typing goes to, on the screen that is showing. */
    isActive: boolean;
    selectText: (state: RootState) => string;
    onEdit: (edit: Edit) => void;
}

/** Shows the store's text in a field, and reports what a hardware keyboard or a paste does to it. */
export function useFieldBinding({ selectText, onEdit }: FieldBinding): TextInputProps {
    const store = useAppStore();
    const text = useAppSelector(selectText);
    const selected = useRef<Range>({ start: text.length, end: text.length });
    // Text set by the app leaves the caret at the end, without always reporting it.
    useEffect(() => {
        selected.current = { start: text.length, end: text.length };
    }, [text]);

    return {
        value: text,
        onChangeText: (after) =>
            onEdit(readEdit(text, selected.current, after, store.getState().selection.input.settled)),
        onSelectionChange: ({ nativeEvent }) => {
            selected.current = nativeEvent.selection;
        }
    };
}
