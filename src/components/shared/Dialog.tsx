import { createContext, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSize } from '../../hooks/useSize';
import { useWindow } from '../../hooks/useWindow';
import { space, themedStyles } from '../../theme';

import { AboveKeyboard } from './AboveKeyboard';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';

interface Props {
    title: string;
    confirmTitle: string;
    isDestructive?: boolean;
    onConfirm: () => void;
    otherAnswer?: { title: string; onPress: () => void; testID: string } | null;
    onCancel: () => void;
    /** Other things to do, beside the title and well away from the two buttons. */
    actions?: ReactNode;
    children: ReactNode;
}

/** What a field needs of its dialog: whether that shows yet, and to be kept in view by its place in the card. */
export const DialogContext = createContext({ isShown: false, keepInView: (_field: LayoutRectangle): void => {} });

/** With less room than this over the keyboard, the buttons stand beside the field and not under it. */
const LEAST_STACKED_HEIGHT = 220;

/**
 * A question under the thumb, open for as long as it is mounted. A tap outside does nothing, so typed text is not lost
 * to a slip.
 */
export function Dialog(props: Props): ReactElement {
    const { title, confirmTitle, isDestructive, onConfirm, otherAnswer, onCancel, actions, children } = props;
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { gutter, gap, isCompact, isLeftHanded } = useWindow();
    const [isShown, setIsShown] = useState(false);
    const scroller = useRef<ScrollView>(null);
    const [room, measured] = useSize();
    const isLow = room !== null && room.height < LEAST_STACKED_HEIGHT;
    const inView = useRef({ height: Infinity, field: { y: 0, height: 0 } });

    /** From the field's label down, or where that does not fit, from its foot up. */
    function reveal(change: Partial<typeof inView.current>): void {
        const { height, field } = Object.assign(inView.current, change);
        scroller.current?.scrollTo({ y: field.y + Math.max(0, field.height - height), animated: false });
    }

    const margins = {
        paddingTop: insets.top,
        paddingRight: insets.right + gutter,
        paddingBottom: isLow ? 0 : insets.bottom + gutter,
        paddingLeft: insets.left + gutter
    };
    return (
        <Overlay label={title} onShow={() => setIsShown(true)} onClose={onCancel}>
            <View style={styles.scrim} />
            <AboveKeyboard>
                <View {...measured} style={[styles.corner, isLeftHanded && styles.left, margins]}>
                    {/* Takes a browser's first focus, which would otherwise bring up the keyboard for a field. */}
                    <Card tabIndex={-1} style={[styles.card, isLow ? styles.low : { gap, padding: gap + space.xs }]}>
                        <ScrollView
                            ref={scroller}
                            alwaysBounceVertical={false}
                            keyboardShouldPersistTaps="handled"
                            testID="dialog-scroller"
                            onLayout={({ nativeEvent }) => reveal({ height: nativeEvent.layout.height })}
                            style={isLow && styles.fill}
                            contentContainerStyle={{ gap }}>
                            <View style={styles.head}>
                                <AppText
                                    role="heading"
                                    variant={isCompact ? 'body' : 'title'}
                                    bold
                                    capped
                                    style={styles.fill}>
                                    {title}
                                </AppText>
                                {actions}
                            </View>
                            <DialogContext value={{ isShown, keepInView: (field) => reveal({ field }) }}>
                                {children}
                            </DialogContext>
                        </ScrollView>
                        <View style={styles.buttons}>
                            <Button title="Cancel" onPress={onCancel} testID="dialog-cancel" style={styles.button} />
                            {otherAnswer && <Button {...otherAnswer} kind="primary" style={styles.button} />}
                            <Button
                                title={confirmTitle}
                                kind={isDestructive ? 'destructive' : 'primary'}
                                onPress={onConfirm}
                                testID="dialog-confirm"
                                style={styles.button}
                            />
                        </View>
                    </Card>
                </View>
            </AboveKeyboard>
        </Overlay>
    );
}

const useStyles = themedStyles((colors) => ({
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    corner: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end' },
    left: { alignItems: 'flex-start' },
    card: { width: '100%', maxWidth: 560, flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
    low: { flex: 1, flexDirection: 'row', gap: space.sm, padding: space.sm },
    head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    fill: { flex: 1, minWidth: 0 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-end', gap: space.sm },
    button: { flexGrow: 1 }
}));
