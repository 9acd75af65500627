import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { MIN_TARGET, radius, space, themedStyles } from '../../theme';

import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { LiveRegion } from './LiveRegion';
import { Tap } from './Tap';

interface Props {
    title: string;
    label: string;
    confirmTitle: string;
    initialText?: string;
    findProblem: (text: string) => string | null;
    onSubmit: (text: string) => void;
    onClose: () => void;
    /** Answers that one tap gives. */
    suggestions?: string[];
    actions?: ReactNode;
}

/** Asks for one line of text. Text that will not do is kept and explained, never cut. */
export function TextDialog(props: Props): ReactElement {
    const { title, label, confirmTitle, initialText = '', findProblem, onSubmit, onClose } = props;
    const { suggestions = [], actions } = props;
    const styles = useStyles();
    const [text, setText] = useState(initialText);
    const [wasRefused, setWasRefused] = useState(false);
    const problem = wasRefused || text.trim() ? findProblem(text) : null;

    const input = useRef<TextInput>(null);

    function submit(answer: string): void {
        if (findProblem(answer)) return setWasRefused(true);
        onClose();
        onSubmit(answer.trim());
    }

    return (
        <Dialog
            title={title}
            confirmTitle={confirmTitle}
            onConfirm={() => submit(text)}
            onCancel={onClose}
            // Android's dialog cannot take the focus, or open the keyboard, until it shows.
            onShow={() => input.current?.focus()}
            actions={actions}>
            {suggestions.length > 0 && (
                <View role="group" aria-label="Recent" style={styles.suggestions}>
                    {suggestions.map((suggestion) => (
                        <Tap
                            key={suggestion}
                            onPress={() => submit(suggestion)}
                            testID="dialog-suggestion"
                            style={styles.suggestion}>
                            <AppText variant="label" tone="link" bold clipped>
                                {suggestion}
                            </AppText>
                        </Tap>
                    ))}
                </View>
            )}
            <View style={styles.field}>
                <AppText variant="label" tone="secondary">
                    {label}
                </AppText>
                <TextInput
                    ref={input}
                    aria-label={label}
                    aria-invalid={problem !== null}
                    autoComplete="off"
                    enterKeyHint="done"
                    blurOnSubmit={false}
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={() => submit(text)}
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
    suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    suggestion: {
        minWidth: MIN_TARGET,
        maxWidth: '100%',
        minHeight: MIN_TARGET,
        justifyContent: 'center',
        paddingHorizontal: space.md,
        borderRadius: radius.control,
        backgroundColor: colors.highlight
    },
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
