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
    const [firstDrawn] = useState(Math.max(0, ids.length - FIRST_ROWS));
    const heightOf = (id = ''): number => heights.get(id) ?? USUAL_ROW_HEIGHT;

    // The end moves as rows are measured, and the list follows it for as long as it is there.
    const isAtEnd = useRef(true);
    const lastOffset = useRef(0);

    return {
        heights,
        listProps: {
            ref,
            initialNumToRender: FIRST_ROWS,
            initialScrollIndex: firstDrawn,
            getItemLayout: (_, index) => ({
                index,
                length: heightOf(ids[index]),
                offset: ids.slice(0, index).reduce((sum, id) => sum + heightOf(id), 0)
            }),
            onContentSizeChange(_, height) {
                // After the list's own jump to its first drawn row, which follows this call.
                if (isAtEnd.current)
                    queueMicrotask(() => ref.current?.scrollToOffset({ offset: height, animated: false }));
            },
            onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
                const isNearEnd =
                    contentSize.height - layoutMeasurement.height - contentOffset.y < USUAL_ROW_HEIGHT / 2;
                if (isNearEnd || contentOffset.y < lastOffset.current) isAtEnd.current = isNearEnd;
                lastOffset.current = contentOffset.y;
            }
        }
    };
}
