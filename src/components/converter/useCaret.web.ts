import { useEffect, useRef } from 'react';

import type { Caret, CaretOptions } from './caret';
import type { Range } from './readEdit';

const EVERYTHING: Range = { start: 0, end: Infinity };
const KEYPAD_KEYS = /^([\d:.,]|Backspace)$/;

/** A browser reports selections late, and takes the focus from the field whenever a chip is clicked. */
export function useCaret({ inputRef, isActive, onEdit }: CaretOptions): Caret {
    const selected = useRef(EVERYTHING);

    useEffect(() => {
        const element = inputRef.current as unknown as HTMLInputElement;
        function noteSelection({ inputType }: InputEvent): void {
            const range = { start: element.selectionStart ?? 0, end: element.selectionEnd ?? 0 };
            selected.current = inputType.startsWith('history') ? EVERYTHING : range;
        }
        function takeKey(event: KeyboardEvent): void {
            const { key, ctrlKey, metaKey, altKey, isComposing, target } = event;
            const isInField = target === element;
            if (!isInField && (target as Element).closest('input, [aria-modal]')) return;
            if ((ctrlKey || metaKey) && key === 'v') element.focus();
            if (ctrlKey || metaKey || altKey || isComposing || !KEYPAD_KEYS.test(key)) return;
            // An edit in the middle of the text is left to the browser.
            if (isInField && element.selectionStart !== element.value.length) return;
            event.preventDefault();
            event.stopPropagation();
            onEdit(key === 'Backspace' ? { kind: 'delete' } : { kind: 'key', text: key });
        }

        const listening = new AbortController();
        const { signal } = listening;
        element.addEventListener('beforeinput', noteSelection, { signal });
        if (isActive) window.addEventListener('keydown', takeKey, { capture: true, signal });
        return () => listening.abort();
    }, [inputRef, isActive, onEdit]);

    return {
        rangeBefore() {
            const range = selected.current;
            selected.current = EVERYTHING;
            return range;
        }
    };
}
