import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT, radius, space, themedStyles } from '../../theme';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { TitleBar } from './TitleBar';
import { ToastOutlet } from './ToastOutlet';

interface Props {
    title: string;
    onClose: () => void;
    children: ReactNode;
}

const MAX_WIDTH = 640;
const SLIDE = { duration: 220 };

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
    const styles = useStyles();
    const { width } = useWindowDimensions();
    const insets = useSafeAreaInsets();

    // The library's own handle and background present themselves to screen readers as sliders.
    const Handle = useCallback(
        () => (
            <View style={styles.handle}>
                <View style={styles.grip} />
                <TitleBar title={title}>
                    <Button title="Done" kind="plain" onPress={onClose} testID="sheet-done" />
                </TitleBar>
            </View>
        ),
        [styles, title, onClose]
    );

    return (
        <Overlay label={title} onClose={onClose}>
            <GestureHandlerRootView>
                {/* Takes a browser's first focus, which would otherwise scroll to the sheet while it is still off screen. */}
                <View
                    tabIndex={-1}
                    style={styles.scrim}
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={onClose}
                />
                <BottomSheet
                    accessible={false}
                    accessibilityRole="none"
                    accessibilityLabel={null}
                    enablePanDownToClose
                    enableContentPanningGesture={false}
                    animationConfigs={SLIDE}
                    topInset={insets.top + HEADER_HEIGHT}
                    onClose={onClose}
                    handleComponent={Handle}
                    backgroundComponent={null}
                    style={[styles.sheet, { marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }]}>
                    <BottomSheetScrollView tabIndex={0} keyboardShouldPersistTaps="always">
                        <View style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>{children}</View>
                    </BottomSheetScrollView>
                </BottomSheet>
                <ToastOutlet />
            </GestureHandlerRootView>
        </Overlay>
    );
}

const useStyles = themedStyles((colors) => ({
    scrim: { position: 'absolute', inset: 0, outlineWidth: 0, outlineStyle: 'solid', backgroundColor: colors.scrim },
    sheet: { backgroundColor: colors.card, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    handle: { paddingHorizontal: space.md, paddingVertical: space.sm },
    grip: { alignSelf: 'center', width: 36, height: 5, borderRadius: 3, backgroundColor: colors.disabled },
    content: { paddingHorizontal: space.lg, gap: space.lg }
}));
