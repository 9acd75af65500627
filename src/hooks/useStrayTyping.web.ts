import { type RefObject, useEffect } from 'react';
import type { TextInput } from 'react-native';

const FIELD_KEYS = /^([\d:.,]|Backspace)$/;

/** A click on a chip takes the browser's focus. This hands it back as soon as the user types or pastes. */
export function useStrayTyping(input: RefObject<TextInput | null>, isActive: boolean): void {
    useEffect(() => {
        if (!isActive) return;
        function refocus({ key, ctrlKey, metaKey, target }: KeyboardEvent): void {
            const isForField = ctrlKey || metaKey ? key === 'v' : FIELD_KEYS.test(key);
            if (isForField && !(target as Element).closest('input, [aria-modal]')) input.current?.focus();
        }
        document.addEventListener('keydown', refocus);
        return () => document.removeEventListener('keydown', refocus);
    }, [input, isActive]);
}
