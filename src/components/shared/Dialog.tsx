import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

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
    /** Stands apart, under the two buttons. */
    extraAction?: ReactNode;
    children: ReactNode;
}

/** A question, open for as long as it is mounted. A tap outside does nothing, so typed text is not lost to a slip. */
export function Dialog(props: Props): ReactElement {
    const { title, confirmTitle, isDestructive, onConfirm, onCancel, extraAction, children } = props;
    const styles = useStyles();
    return (
        <Overlay label={title} onClose={onCancel}>
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
                    <Card style={styles.card}>
                        <AppText role="heading" variant="title">
                            {title}
                        </AppText>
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
                        {extraAction}
                    </Card>
                </ScrollView>
            </KeyboardAvoidingView>
        </Overlay>
    );
}

const useStyles = themedStyles((colors) => ({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
    card: { width: '100%', maxWidth: 420, padding: space.xl, gap: space.lg },
    buttons: { flexDirection: 'row', gap: space.sm },
    button: { flex: 1 }
}));
