import { type RefObject, useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface Size {
    width: number;
    height: number;
}

interface Measured {
    ref: RefObject<View | null>;
    onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures the view that takes the props, before its first paint and whenever it changes. */
export function useSize(): [Size | null, Measured] {
    const ref = useRef<View>(null);
    const [size, setSize] = useState<Size | null>(null);
    const note = useCallback((box?: Size) => {
        // A browser gives a screen that is covered no size, and it will want its old one back.
        if (!box?.width) return;
        const [width, height] = [Math.round(box.width), Math.round(box.height)];
        setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
    }, []);
    useLayoutEffect(() => note(ref.current?.getBoundingClientRect()), [note]);
    return [size, { ref, onLayout: ({ nativeEvent }) => note(nativeEvent.layout) }];
}
