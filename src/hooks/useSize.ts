import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface Size {
    width: number;
    height: number;
}

interface Measured {
    ref: RefObject<View | null>;
    onLayout: (event: LayoutChangeEvent) => void;
}

/** A browser gives a screen that is covered no size, and it will want its old one back. */
function sizeAfter(last: Size | null, box?: Size): Size | null {
    if (!box?.width) return last;
    const [width, height] = [Math.round(box.width), Math.round(box.height)];
    return last?.width === width && last.height === height ? last : { width, height };
}

/** Measures the view that takes the props, before its first paint and whenever it changes. */
export function useSize(): [Size | null, Measured] {
    const ref = useRef<View>(null);
    const [size, setSize] = useState<Size | null>(null);
    useLayoutEffect(() => setSize(sizeAfter(null, ref.current?.getBoundingClientRect())), []);
    return [size, { ref, onLayout: ({ nativeEvent: { layout } }) => setSize((last) => sizeAfter(last, layout)) }];
}
