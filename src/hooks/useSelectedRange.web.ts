import { type RefObject, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { Range } from './readEdit';
import type { SelectedRange } from './useSelectedRange';

const EVERYTHING: Range = { start: 0, end: Infinity };

/** A browser reports selections late, so the range is read as each edit begins. Undo and autofill replace it all. */
export function useSelectedRange(input: RefObject<TextInput | null>): SelectedRange {
    const range = useRef(EVERYTHING);
    useEffect(() => {
        const element = input.current as unknown as HTMLInputElement;
        function note({ inputType }: InputEvent): void {
            const selected = { start: element.selectionStart ?? 0, end: element.selectionEnd ?? 0 };
            range.current = inputType.startsWith('history') ? EVERYTHING : selected;
        }
        element.addEventListener('beforeinput', note);
        return () => element.removeEventListener('beforeinput', note);
    }, [input]);
    return {
        read() {
            const selected = range.current;
            range.current = EVERYTHING;
            return selected;
        }
    };
}
