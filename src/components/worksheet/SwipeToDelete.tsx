import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from '../shared/Button';

interface Props {
    onDelete: () => void;
    /** `unlessSwiped` guards a press: a swipe by mouse ends in a click, and a tap on an open row only closes it. */
    children: (unlessSwiped: (press: () => void) => void) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
    const [isRevealed, setIsRevealed] = useState(false);
    // Stable, since a new handler would rebuild the gesture in the middle of a swipe.
    const reveal = (): void => setIsRevealed(true);
    const conceal = (): void => setIsRevealed(false);
    const row = children((press) => (isRevealed ? undefined : press()));
    return (
        <Swipeable
            overshootRight={false}
            onSwipeableOpenStartDrag={reveal}
            onSwipeableWillOpen={reveal}
            onSwipeableClose={conceal}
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
            {row}
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    actions: { width: 104 },
    delete: { flex: 1, borderRadius: 0 }
});
