import { useDeferredValue } from 'react';

/** True as a view opens, when it draws only what is in sight. The rest follows at once, and gives way to any tap. */
export function useIsFirstFrame(): boolean {
    return useDeferredValue(false, true);
}
