import { type ReactElement, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useSize } from '../../hooks/useSize';
import { space } from '../../theme';

import { Button } from './Button';

interface Props<Item> {
    /** What the chips are, in the plural. */
    label: string;
    role: 'group' | 'radiogroup';
    items: Item[];
    keyOf: (item: Item) => string;
    /** Draws a chip, which is as wide as its words. */
    children: (item: Item) => ReactElement;
}

/** One row of the user's own words. Where they do not fit it scrolls, and an arrow pages through them. */
export function ChipScroller<Item>({ label, role, items, keyOf, children }: Props<Item>): ReactElement {
    const [size, measured] = useSize();
    const [contentWidth, setContentWidth] = useState(0);
    const [isAtEnd, setIsAtEnd] = useState(false);
    const list = useRef<FlatList>(null);
    const view = useRef({ x: 0, width: 0 });

    function page(): void {
        list.current?.scrollToOffset({ offset: isAtEnd ? 0 : view.current.x + view.current.width * 0.8 });
    }

    return (
        <View {...measured} style={styles.row}>
            <FlatList
                ref={list}
                role={role}
                aria-label={label}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="always"
                data={items}
                keyExtractor={keyOf}
                renderItem={({ item }) => children(item)}
                initialNumToRender={13}
                windowSize={5}
                onLayout={({ nativeEvent }) => void (view.current.width = nativeEvent.layout.width)}
                onContentSizeChange={setContentWidth}
                onScroll={({ nativeEvent: { contentOffset } }) => {
                    view.current.x = contentOffset.x;
                    setIsAtEnd(contentOffset.x + view.current.width >= contentWidth - 1);
                }}
                contentContainerStyle={styles.chips}
            />
            {size && contentWidth > size.width + 1 && (
                <Button
                    kind="plain"
                    icon={isAtEnd ? 'chevron-back' : 'chevron-forward'}
                    label={`${isAtEnd ? 'Earlier' : 'More'} ${label}`}
                    repeats
                    onPress={page}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, chips: { gap: space.xs } });
