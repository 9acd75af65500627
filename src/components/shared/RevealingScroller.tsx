import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

interface Props {
    /** The stretch of the content to keep in view, along the direction of scrolling. */
    start: number;
    size: number;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Scrolls sideways, and centres one stretch of its content whenever that would be out of view. */
export function RevealingScroller({ start, size, style, children }: Props): ReactElement {
    const scroller = useRef<ScrollView>(null);
    const offset = useRef(0);
    const [width, setWidth] = useState(0);

    useEffect(() => {
        if (width === 0 || (start >= offset.current && start + size <= offset.current + width)) return;
        scroller.current?.scrollTo({ x: Math.max(0, start + (size - width) / 2), animated: false });
    }, [start, size, width]);

    return (
        <ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            scrollEventThrottle={50}
            onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.x)}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={[styles.scroller, style]}
            contentContainerStyle={styles.content}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    content: { flexGrow: 1 }
});
