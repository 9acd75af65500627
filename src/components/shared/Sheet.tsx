import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindow } from '../../hooks/useWindow';
import { HEADER_HEIGHT, radius, space, themedStyles } from '../../theme';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { pressOnce, spotOf } from './tapGuard';
import { TitleBar } from './TitleBar';

export interface SheetSide {
    edge: 'left' | 'right';
    width: number;
}

interface Props {
    title: string;
    onClose: () => void;
    /** Leaves the screen behind undimmed, for a sheet whose choices show there. */
    isSheer?: boolean;
    /** Keeps the sheet to one side of the window. */
    side?: SheetSide;
    children: ReactNode;
}

const MAX_WIDTH = 640;
const SLIDE = { duration: 220 };

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, isSheer, side, children }: Props): ReactElement {
    const styles = useStyles();
    const window = useWindow();
    const insets = useSafeAreaInsets();
    const sheet = useRef<BottomSheet>(null);
    const width = insets.left + window.width + insets.right;
    const sheetWidth = side ? side.width + insets[side.edge] : Math.min(width, MAX_WIDTH);
    const spare = width - sheetWidth;
    const marginLeft = side ? Number(side.edge === 'right') * spare : spare / 2;
    const paddingLeft = space.md + Math.max(0, insets.left - marginLeft);
    const paddingRight = space.md + Math.max(0, insets.right - (spare - marginLeft));

    // The library's own handle and background present themselves to screen readers as sliders.
    const handle = (): ReactElement => (
        <View style={[styles.handle, { paddingLeft, paddingRight }]}>
            <View style={styles.grip} />
            <TitleBar title={title}>
                <Button title="Done" kind="plain" onPress={onClose} testID="sheet-done" />
            </TitleBar>
        </View>
    );

    return (
        <Overlay label={title} onClose={onClose}>
            <GestureHandlerRootView>
                {/* Takes a browser's first focus, which would otherwise scroll to the sheet while it is still off screen. */}
                <View
                    tabIndex={-1}
                    style={[styles.scrim, !isSheer && styles.dim]}
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={(event) => pressOnce({ onPress: onClose }, spotOf(event))}
                />
                <BottomSheet
                    ref={sheet}
                    // The library keeps the place that it had in a window of another size.
                    key={`${width} ${window.height}`}
                    accessible={false}
                    accessibilityRole="none"
                    accessibilityLabel={null}
                    // Unclipped, or a browser scrolls to whatever takes the focus while the sheet is still rising.
                    detached
                    enableOverDrag={false}
                    enablePanDownToClose
                    enableContentPanningGesture={false}
                    animationConfigs={SLIDE}
                    topInset={insets.top + (side ? 0 : HEADER_HEIGHT)}
                    onClose={onClose}
                    handleComponent={handle}
                    backgroundComponent={null}
                    style={[styles.sheet, { marginLeft, marginRight: spare - marginLeft }]}>
                    <BottomSheetScrollView tabIndex={0} keyboardShouldPersistTaps="always">
                        <View
                            // On Android it sometimes fails to rise, and it ignores this until it has its layout.
                            onLayout={() => setTimeout(() => sheet.current?.snapToIndex(0), SLIDE.duration)}
                            style={[
                                styles.content,
                                { paddingLeft, paddingRight, paddingBottom: insets.bottom + space.sm }
                            ]}>
                            {children}
                        </View>
                    </BottomSheetScrollView>
                </BottomSheet>
            </GestureHandlerRootView>
        </Overlay>
    );
}

const useStyles = themedStyles((colors) => ({
    scrim: { position: 'absolute', inset: 0, outlineWidth: 0, outlineStyle: 'solid' },
    dim: { backgroundColor: colors.scrim },
    sheet: {
        backgroundColor: colors.card,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
        boxShadow: `0 0 24px ${colors.scrim}`
    },
    handle: { paddingTop: space.sm },
    grip: { alignSelf: 'center', width: 36, height: 5, borderRadius: 3, backgroundColor: colors.disabled },
    content: { gap: space.lg }
}));
