import { useEffect } from 'react';

import { pauseChanged } from '../store/feedbackSlice';
import { useAppStore } from '../store/hooks';

const PAUSE_MS = 1000;

/** Tells the store when the Converter has been still for a second. It renders nothing, so a key costs one timer. */
export function useTypingPause(): void {
    const store = useAppStore();
    useEffect(() => {
        let seen = store.getState().selection;
        const wait = (): ReturnType<typeof setTimeout> =>
            setTimeout(() => store.dispatch(pauseChanged(true)), PAUSE_MS);
        let timer = wait();

        const unsubscribe = store.subscribe(() => {
            const { selection, feedback } = store.getState();
            const { text, anchor } = selection.input;
            if (selection.race === seen.race && text === seen.input.text && anchor === seen.input.anchor) return;
            seen = selection;
            clearTimeout(timer);
            timer = wait();
            if (feedback.paused) store.dispatch(pauseChanged(false));
        });
        return () => {
            unsubscribe();
            clearTimeout(timer);
        };
    }, [store]);
}
