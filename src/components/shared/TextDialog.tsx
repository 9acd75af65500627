import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';

import { MIN_TARGET, radius, space, themedStyles } from '../../theme';

import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { LiveRegion } from './LiveRegion';

interface Props {
    title: string;
    label: string;
    confirmTitle: string;
    initialText?: string;
    findProblem: (text: string) => string | null;
    onSubmit: (text: string) => void;
    onClose: () => void;
    extraAction?: ReactNode;
}

/** Asks for one line of text. Text that will not do is kept and explained, never cut. */
export function TextDialog(props: Props): ReactElement {
    const { title, label, confirmTitle, initialText = '', findProblem, onSubmit, onClose, extraAction } = props;
    const styles = useStyles();
    const [text, setText] = useState(initialText);
    const [wasRefused, setWasRefused] = useState(false);
    const problem = wasRefused || text.trim() ? findProblem(text) : null;

    function submit(): void {
        if (findProblem(text)) return setWasRefused(true);
        onClose();
        onSubmit(text.trim());
    }

    return (
        <Dialog
            title={title}
            confirmTitle={confirmTitle}
            onConfirm={submit}
            onCancel={onClose}
            extraAction={extraAction}>
            <View style={styles.field}>
                <AppText variant="label" tone="secondary">
                    {label}
                </AppText>
                <TextInput
                    autoFocus
                    aria-label={label}
                    aria-invalid={problem !== null}
                    autoComplete="off"
                    enterKeyHint="done"
                    blurOnSubmit={false}
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={submit}
                    testID="dialog-field"
                    style={[styles.input, problem !== null && styles.invalid]}
                />
                <LiveRegion text={problem}>
                    <AppText variant="label" tone="invalid">
                        {problem}
                    </AppText>
                </LiveRegion>
            </View>
        </Dialog>
    );
}

const useStyles = themedStyles((colors) => ({
    field: { gap: space.xs },
    input: {
        minHeight: MIN_TARGET + space.xs,
        paddingHorizontal: space.md,
        borderWidth: 1,
        borderColor: colors.secondary,
        borderRadius: radius.control,
        fontSize: 17,
        color: colors.text
    },
    invalid: { borderColor: colors.invalid }
}));
