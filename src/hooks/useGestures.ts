import { useEffect, useState } from 'react';

type Gestures = typeof import('./gestures');

let loaded: Gestures | null = null;

export async function loadGestures(): Promise<Gestures> {
    loaded = await import('./gestures');
    return loaded;
}

/** The libraries for sheets and swipes, once they are loaded. Suspense would hold their first use back by 300 ms. */
export function useGestures(): Gestures | null {
    const [gestures, setGestures] = useState(loaded);
    useEffect(() => {
        if (!gestures) loadGestures().then(setGestures);
    }, [gestures]);
    return gestures;
}
