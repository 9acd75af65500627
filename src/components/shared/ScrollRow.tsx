import { type ReactElement, type ReactNode, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Size, useSize } from '../../hooks/useSize';
import { useWindow } from '../../hooks/useWindow';
import { MIN_TARGET } from '../../theme';

import { Button } from './Button';
import { snapping } from './snapping';
import { openingOf, type Span, spanFrom } from './span';

export interface RowView extends Span {
    itemWidth: number;
    height: number;
}

interface Props {
    /** What the items are, for the arrows' names. */
    label: string;
    count: number;
    leastItemWidth: number;
    /** The item to keep in view. */
    current: number;
    /** An item to have in view as well, where that fits. */
    landmark?: number;
    style?: StyleProp<ViewStyle>;
    /** Each item takes `itemWidth` and `snapping.item`. */
    children: (view: RowView) => ReactNode;
}

function MeasuredRow(props: Props & { size: Size }): ReactElement {
    const { label, count, leastItemWidth, current, landmark, children, size } = props;
    const { fontScale } = useWindow();
    const least = leastItemWidth * fontScale;
    const overflows = count * least > size.width;
    const width = size.width - (overflows ? 2 * MIN_TARGET : 0);
    const shown = Math.max(1, Math.min(count, Math.floor(width / least)));
    const itemWidth = Math.floor(width / shown);

    const around = openingOf(current, shown, landmark);
    const [scrolledTo, setScrolledTo] = useState(around);
    const { first, end } = spanFrom(scrolledTo, shown, count);
    const scroller = useRef<ScrollView>(null);
    const scrollTo = (index: number, animated: boolean): void =>
        scroller.current?.scrollTo({ x: spanFrom(index, shown, count).first * itemWidth, animated });

    const placedFor = useRef(0);
    const reveal = useEffectEvent(() => {
        const isInView = current >= first && current < end;
        // Scrolling lays the screen out at once, so it is left alone where it would move nothing.
        if (!isInView || (first > 0 && placedFor.current !== itemWidth)) scrollTo(isInView ? first : around, false);
        placedFor.current = itemWidth;
    });
    useLayoutEffect(() => reveal(), [current, itemWidth]);

    const arrow = (icon: 'chevron-back' | 'chevron-forward', name: string, hasMore: boolean, to: number): ReactNode =>
        overflows && (
            <Button
                kind="plain"
                icon={icon}
                label={`${name} ${label}`}
                disabled={!hasMore}
                repeats
                onPress={() => scrollTo(to, true)}
            />
        );
    return (
        <>
            {arrow('chevron-back', 'Earlier', first > 0, first - shown)}
            <ScrollView
                ref={scroller}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="always"
                snapToInterval={itemWidth}
                scrollEventThrottle={16}
                onScroll={({ nativeEvent }) => setScrolledTo(Math.round(nativeEvent.contentOffset.x / itemWidth))}
                // A device cannot scroll to content that it has not laid out yet.
                onContentSizeChange={() => first > 0 && scrollTo(first, false)}
                style={[styles.scroller, snapping.scroller, { width: shown * itemWidth }]}>
                {children({ first, end, itemWidth, height: size.height })}
            </ScrollView>
            {arrow('chevron-forward', 'More', end < count, end)}
        </>
    );
}

/** A row that scrolls sideways by whole items, so that no label is cut, with arrows to show that there is more. */
export function ScrollRow(props: Props): ReactElement {
    const [size, measured] = useSize();
    return (
        <View {...measured} style={[styles.row, props.style]}>
            {size && <MeasuredRow {...props} size={size} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: MIN_TARGET, flexDirection: 'row', justifyContent: 'center' },
    scroller: { flexGrow: 0, flexShrink: 1 }
});
