import { type RefObject, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

const FIRST_ROWS = 10;
const USUAL_ROW_HEIGHT = 88;

interface OpeningAtEnd {
    listProps: Partial<FlatListProps<string>> & { ref: RefObject<FlatList | null> };
    /** Each row's height by its id, for the rows to fill in. */
    heights: Map<string, number>;
}

/**
 * Opens a list at its last row without drawing the rows before it. FlatList can do that only when it is told where
 * every row is, so rows that it has not drawn yet count as the usual height.
 */
export function useOpeningAtEnd(ids: string[]): OpeningAtEnd {
    const ref = useRef<FlatList>(null);
    const [heights] = useState(() => new Map<string, number>());
    // Only until it has opened: a browser's list draws nothing new at its very top while it has a row to start from.
    const [isOpening, setIsOpening] = useState(true);
    const heightOf = (id = ''): number => heights.get(id) ?? USUAL_ROW_HEIGHT;

    // The end moves as rows are measured, and the list follows it for as long as it is there.
    const isAtEnd = useRef(true);
    const knownHeight = useRef(0);

    return {
        heights,
        listProps: {
            ref,
            initialNumToRender: isOpening ? FIRST_ROWS : 1,
            initialScrollIndex: isOpening ? Math.max(0, ids.length - FIRST_ROWS) : 0,
            getItemLayout: (_, index) => ({
                index,
                length: heightOf(ids[index]),
                offset: ids.slice(0, index).reduce((sum, id) => sum + heightOf(id), 0)
            }),
            onContentSizeChange(_, height) {
                knownHeight.current = height;
                // After the list's own jump to its first drawn row, which follows this call.
                queueMicrotask(() => {
                    if (isAtEnd.current) ref.current?.scrollToOffset({ offset: height, animated: false });
                    setIsOpening(false);
                });
            },
            onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
                const isNearEnd =
                    contentSize.height - layoutMeasurement.height - contentOffset.y < USUAL_ROW_HEIGHT / 2;
                // Where the height has just changed, it is the end that has moved, and not the user.
                if (isNearEnd || Math.abs(contentSize.height - knownHeight.current) <= 1) isAtEnd.current = isNearEnd;
            }
        }
    };
}
