import { useEffect, useLayoutEffect } from 'react';
import type { TextInputProps } from 'react-native';

import { useAppStore } from '../store/hooks';

import { type Range, readEdit } from './readEdit';
import type { FieldBinding } from './useFieldBinding';

const EVERYTHING: Range = { start: 0, end: Infinity };
const KEYPAD_KEYS = /^([\d:.,]|Backspace)$/;

/** Writes to the element directly, so that a key needs no React render. */
export function useFieldBinding({ inputRef, isActive, selectText, onEdit }: FieldBinding): TextInputProps {
    const store = useAppStore();

    useLayoutEffect(() => {
        const element = inputRef.current as unknown as HTMLInputElement;
        let before = { text: '', selected: EVERYTHING };

        function show(): void {
            const text = selectText(store.getState());
            if (element.value !== text) element.value = text;
        }
        // A browser reports selections late, so the range is read as each edit begins. Undo replaces everything.
        function noteSelection({ inputType }: InputEvent): void {
            const selected = { start: element.selectionStart ?? 0, end: element.selectionEnd ?? 0 };
            before = { text: element.value, selected: inputType.startsWith('history') ? EVERYTHING : selected };
        }
        function report(): void {
            onEdit(readEdit(before.text, before.selected, element.value, store.getState().selection.input.settled));
            before = { text: '', selected: EVERYTHING };
            show();
        }

        show();
        const listening = new AbortController();
        element.addEventListener('beforeinput', noteSelection, listening);
        element.addEventListener('input', report, listening);
        // Setting a focused input lays out the page, so it waits until the other figures are written.
        const unsubscribe = store.subscribe(() => queueMicrotask(show));
        return () => {
            listening.abort();
            unsubscribe();
        };
    }, [inputRef, store, selectText, onEdit]);

    // Keys act as the keypad's do wherever the focus is, since a click on a chip takes it from the field.
    useEffect(() => {
        if (!isActive) return;
        const element = inputRef.current as unknown as HTMLInputElement;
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
            onEdit(key === 'Backspace' ? { kind: 'delete' } : { kind: 'key', key });
        }
        window.addEventListener('keydown', takeKey, true);
        return () => window.removeEventListener('keydown', takeKey, true);
    }, [inputRef, isActive, onEdit]);

    return {};
}
