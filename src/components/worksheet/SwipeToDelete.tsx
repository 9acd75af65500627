import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from '../shared/Button';

interface Props {
    onDelete: () => void;
    /** `unlessSwiped` guards a press: a swipe by mouse ends in a click, and a tap on an open row only closes it. */
    children: (unlessSwiped: (press: () => void) => void) => ReactNode;
}

let openRow: SwipeableMethods | null = null;

function openOnly(row: SwipeableMethods | null): void {
    if (openRow !== row) openRow?.close();
    openRow = row;
}

export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
    const [isRevealed, setIsRevealed] = useState(false);
    const row = useRef<SwipeableMethods>(null);
    function reveal(): void {
        openOnly(row.current);
        setIsRevealed(true);
    }
    return (
        <Swipeable
            ref={row}
            overshootRight={false}
            onSwipeableOpenStartDrag={reveal}
            onSwipeableWillOpen={reveal}
            onSwipeableClose={() => setIsRevealed(false)}
            renderRightActions={() => (
                // A closed row holds only the space, so that keyboards and screen readers meet no hidden button.
                <View style={styles.actions}>
                    {isRevealed && (
                        <Button
                            kind="destructive"
                            title="Delete"
                            onPress={onDelete}
                            testID="entry-delete"
                            style={styles.delete}
                        />
                    )}
                </View>
            )}>
            {children((press) => (isRevealed ? undefined : press()))}
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    actions: { width: 104 },
    delete: { flex: 1, borderRadius: 0 }
});
