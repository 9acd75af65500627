import { useLayoutEffect, useRef } from 'react';

import type { Caret, CaretOptions } from './caret';

/** Follows the caret, for a hardware keyboard and for paste. */
export function useCaret({ inputRef, text }: CaretOptions): Caret {
    const selected = useRef({ start: text.length, end: text.length });
    const typed = useRef<string | null>(null);

    // A device keeps the caret's distance from the end when text is set, which would put the next key in the middle.
    useLayoutEffect(() => {
        if (text !== typed.current) {
            selected.current = { start: text.length, end: text.length };
            inputRef.current?.setSelection(text.length, text.length);
        }
        typed.current = null;
    }, [inputRef, text]);

    return {
        rangeBefore(after) {
            typed.current = after;
            return selected.current;
        },
        onSelectionChange: ({ nativeEvent }) => {
            selected.current = nativeEvent.selection;
        }
    };
}
