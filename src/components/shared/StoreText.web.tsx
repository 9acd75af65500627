import { type ReactElement, useLayoutEffect, useRef } from 'react';

import { useAppStore } from '../../store/hooks';

import { AppText } from './AppText';
import type { StoreTextProps } from './StoreText';

/** Writes to its text node directly, so that a key needs no React render. */
export function StoreText({ select, ...props }: StoreTextProps): ReactElement {
    const store = useAppStore();
    const element = useRef<never>(null);
    useLayoutEffect(() => {
        const node = new Text();
        (element.current as unknown as HTMLElement).replaceChildren(node);
        function show(): void {
            const text = select(store.getState());
            if (node.data !== text) node.data = text;
        }
        show();
        return store.subscribe(show);
    }, [store, select]);
    return <AppText {...props} ref={element} />;
}
