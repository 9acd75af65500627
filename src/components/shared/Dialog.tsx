import { createContext, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindow } from '../../hooks/useWindow';
import { useAppSelector } from '../../store/hooks';
import { selectIsLeftHanded } from '../../store/settings';
import { space, themedStyles } from '../../theme';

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
export const DialogContext = createContext({ isShown: false, keepInView: (_top: number): void => {} });

/**
 * A question under the thumb, open for as long as it is mounted. A tap outside does nothing, so typed text is not lost
 * to a slip.
 */
export function Dialog(props: Props): ReactElement {
    const { title, confirmTitle, isDestructive, onConfirm, otherAnswer, onCancel, actions, children } = props;
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { gutter, gap, isCompact } = useWindow();
    const isLeftHanded = useAppSelector(selectIsLeftHanded);
    const [isShown, setIsShown] = useState(false);
    const scroller = useRef<ScrollView>(null);
    const fieldTop = useRef(0);

    function keepInView(top: number): void {
        fieldTop.current = top;
        scroller.current?.scrollTo({ y: top, animated: false });
    }

    return (
        <Overlay label={title} onShow={() => setIsShown(true)} onClose={onCancel}>
            <KeyboardAvoidingView
                behavior="padding"
                style={[
                    styles.scrim,
                    { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }
                ]}>
                <ScrollView
                    ref={scroller}
                    keyboardShouldPersistTaps="handled"
                    testID="dialog-scroller"
                    // The keyboard may have left less room than the card needs.
                    onLayout={() => keepInView(fieldTop.current)}
                    contentContainerStyle={[
                        styles.corner,
                        isLeftHanded && styles.left,
                        { paddingHorizontal: gutter, paddingBottom: insets.bottom + gutter }
                    ]}>
                    {/* Takes a browser's first focus, which would otherwise bring up the keyboard for a field. */}
                    <Card tabIndex={-1} style={[styles.card, { gap, padding: gap + space.xs }]}>
                        <View style={styles.head}>
                            <AppText
                                role="heading"
                                variant={isCompact ? 'body' : 'title'}
                                bold
                                capped
                                style={styles.title}>
                                {title}
                            </AppText>
                            {actions}
                        </View>
                        <DialogContext value={{ isShown, keepInView }}>{children}</DialogContext>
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
                </ScrollView>
            </KeyboardAvoidingView>
        </Overlay>
    );
}

const useStyles = themedStyles((colors) => ({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    corner: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'flex-end' },
    left: { alignItems: 'flex-start' },
    card: { width: '100%', maxWidth: 560, outlineWidth: 0, outlineStyle: 'solid' },
    head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    title: { flex: 1, minWidth: 0 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    button: { flexGrow: 1 }
}));
