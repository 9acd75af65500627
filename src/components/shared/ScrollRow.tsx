import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Size, useSize } from '../../hooks/useSize';
import { useWindow } from '../../hooks/useWindow';
import { MIN_TARGET, space } from '../../theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { snapping, type Span, spanFrom } from './snapping';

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
    onSpan?: (span: Span) => void;
    style?: StyleProp<ViewStyle>;
    /** Each item takes `itemWidth` and `snapping.item`. */
    children: (view: RowView) => ReactNode;
}

interface ArrowProps {
    direction: 'back' | 'forward';
    label: string;
    hasMore: boolean;
    onPress: () => void;
}

/** A phone has no room for a button, so there the arrow only shows that there is more. */
function Arrow({ direction, label, hasMore, onPress }: ArrowProps): ReactElement {
    const icon = `chevron-${direction}` as const;
    if (useWindow().isCompact) {
        return <View style={styles.cue}>{hasMore && <Icon name={icon} size={space.lg} tone="link" />}</View>;
    }
    const name = `${direction === 'back' ? 'Earlier' : 'More'} ${label}`;
    return <Button kind="plain" icon={icon} label={name} disabled={!hasMore} repeats onPress={onPress} />;
}

function MeasuredRow({
    label,
    count,
    leastItemWidth,
    current,
    onSpan,
    children,
    size
}: Props & { size: Size }): ReactElement {
    const { isCompact, fontScale } = useWindow();
    const least = leastItemWidth * fontScale;
    const overflows = count * least > size.width;
    const width = size.width - (overflows ? 2 * (isCompact ? space.lg : MIN_TARGET) : 0);
    const shown = Math.max(1, Math.min(count, Math.floor(width / least)));
    const itemWidth = Math.floor(width / shown);

    // What follows the current item is more often wanted than what comes before it.
    const around = current - Math.floor((shown - 1) / 3);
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
    useEffect(() => onSpan?.({ first, end }), [onSpan, first, end]);

    return (
        <>
            {overflows && (
                <Arrow
                    direction="back"
                    label={label}
                    hasMore={first > 0}
                    onPress={() => scrollTo(first - shown, true)}
                />
            )}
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
            {overflows && (
                <Arrow direction="forward" label={label} hasMore={end < count} onPress={() => scrollTo(end, true)} />
            )}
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
    scroller: { flexGrow: 0, flexShrink: 1 },
    cue: { width: space.lg, justifyContent: 'center' }
});
