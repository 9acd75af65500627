import { type ReactElement, type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

function watchViewport(onChange: () => void): () => void {
    const listening = new AbortController();
    for (const type of ['resize', 'scroll'])
        visualViewport?.addEventListener(type, onChange, { signal: listening.signal });
    return () => listening.abort();
}

/** A browser's keyboard leaves the page its size. It shrinks only the visual viewport, and may move that too. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
    const top = useSyncExternalStore(watchViewport, () => visualViewport?.offsetTop);
    const height = useSyncExternalStore(watchViewport, () => visualViewport?.height);
    // A field that takes the focus at once does so before the modal has noted where to give it back.
    const [opener] = useState(document.activeElement as HTMLElement | null);
    useEffect(() => () => opener?.focus(), [opener]);
    return <View style={{ top, height }}>{children}</View>;
}
