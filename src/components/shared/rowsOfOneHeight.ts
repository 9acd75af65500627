import type { FlatListProps } from 'react-native';

import type { Window } from '../../hooks/useWindow';

type Props<Item> = Pick<
    FlatListProps<Item>,
    'getItemLayout' | 'initialNumToRender' | 'maxToRenderPerBatch' | 'windowSize'
>;

/** About the least that a screen's title and panel take from its list. */
const AROUND_A_LIST = 160;

/** A list that knows where every row is can be flicked to its end, and draws only the rows near the view. */
export function rowsOfOneHeight<Item>(height: number, window: Window): Props<Item> {
    return {
        getItemLayout: (_, index) => ({ length: height, offset: height * index, index }),
        initialNumToRender: Math.ceil((window.height - AROUND_A_LIST) / height),
        maxToRenderPerBatch: 6,
        windowSize: 3
    };
}
