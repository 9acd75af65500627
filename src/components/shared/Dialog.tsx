import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
    onCancel: () => void;
    onShow?: () => void;
    /** Other things to do, beside the title and well away from the two buttons. */
    actions?: ReactNode;
    children: ReactNode;
}

/** A question, open for as long as it is mounted. A tap outside does nothing, so typed text is not lost to a slip. */
export function Dialog(props: Props): ReactElement {
    const { title, confirmTitle, isDestructive, onConfirm, onCancel, onShow, actions, children } = props;
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    return (
        <Overlay label={title} onShow={onShow} onClose={onCancel}>
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[
                        styles.centre,
                        { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }
                    ]}>
                    <Card style={styles.card}>
                        <View style={styles.head}>
                            <AppText role="heading" variant="title" capped style={styles.title}>
                                {title}
                            </AppText>
                            {actions}
                        </View>
                        {children}
                        <View style={styles.buttons}>
                            <Button title="Cancel" onPress={onCancel} testID="dialog-cancel" style={styles.button} />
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
    centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
    card: { width: '100%', maxWidth: 560, padding: space.lg, gap: space.md },
    head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    title: { flex: 1, minWidth: 0 },
    buttons: { flexDirection: 'row', gap: space.sm },
    button: { flex: 1 }
}));
