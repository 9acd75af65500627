import { type ReactElement, useRef } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { useWindow } from '../../hooks/useWindow';

interface Props<Item> extends Pick<
    FlatListProps<Item>,
    'data' | 'keyExtractor' | 'renderItem' | 'ListFooterComponent'
> {
    testID: string;
    rowHeight: number;
    /** Names what is listed. The list comes back to its place for as long as this is the same, and otherwise to its top. */
    subject: string;
}

/** About the least that a screen's title and panel take from its list. */
const AROUND_A_LIST = 160;

/** By list. A screen is unmounted while another tab shows. */
const places = new Map<string, { subject: string; offset: number }>();

function List<Item>({ rowHeight, subject, ...props }: Props<Item>): ReactElement {
    const { height } = useWindow();
    const list = useRef<FlatList>(null);
    const hasReturned = useRef(false);

    function returnToPlace(): void {
        if (hasReturned.current) return;
        hasReturned.current = true;
        const place = places.get(props.testID);
        if (place?.subject === subject) list.current?.scrollToOffset({ offset: place.offset, animated: false });
        else places.delete(props.testID);
    }

    return (
        <FlatList
            {...props}
            ref={list}
            getItemLayout={(_, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
            initialNumToRender={Math.ceil((height - AROUND_A_LIST) / rowHeight)}
            maxToRenderPerBatch={6}
            windowSize={3}
            onContentSizeChange={returnToPlace}
            // A browser reports the end of a scroll even after the list has gone.
            onScroll={({ nativeEvent }) =>
                list.current && places.set(props.testID, { subject, offset: nativeEvent.contentOffset.y })
            }
        />
    );
}

/** A list that knows where every row is can be flicked to its end, and draws only the rows near the view. */
export function RowList<Item>(props: Props<Item>): ReactElement {
    return <List key={props.subject} {...props} />;
}
