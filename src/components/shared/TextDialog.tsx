import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Platform, ScrollView, TextInput, View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { MIN_TARGET, radius, space, themedStyles } from '../../theme';

import { AppText } from './AppText';
import { ChipScroller } from './ChipScroller';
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

/** Android's dialog shows before its window has the focus, and asks for the keyboard only once. */
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 100 : 0;

/** Asks for one line of text. Text that will not do is kept and explained, never cut. */
export function TextDialog(props: Props): ReactElement {
    const { title, label, confirmTitle, initialText = '', findProblem, onSubmit, onClose } = props;
    const { suggestions = [], actions } = props;
    const styles = useStyles();
    const { isCompact } = useWindow();
    const [text, setText] = useState(initialText);
    const [wasRefused, setWasRefused] = useState(false);
    const problem = wasRefused || text.trim() ? findProblem(text) : null;

    const input = useRef<TextInput>(null);

    function submit(answer: string): void {
        if (findProblem(answer)) return setWasRefused(true);
        onClose();
        onSubmit(answer.trim());
    }

    // One tap answers, unless a slip would then cost text.
    const chip = (suggestion: string): ReactElement => (
        <Tap
            key={suggestion}
            onPress={() => (text.trim() || initialText ? setText(suggestion) : submit(suggestion))}
            testID="dialog-suggestion"
            style={styles.suggestion}>
            <AppText variant="label" tone="link" bold clipped>
                {suggestion}
            </AppText>
        </Tap>
    );

    return (
        <Dialog
            title={title}
            confirmTitle={confirmTitle}
            onConfirm={() => submit(text)}
            onCancel={onClose}
            onShow={() => setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS)}
            actions={actions}>
            {suggestions.length > 0 &&
                // Over a phone's keyboard there is room for one row.
                (isCompact ? (
                    <ChipScroller label="recent names" role="group" items={suggestions} keyOf={String}>
                        {chip}
                    </ChipScroller>
                ) : (
                    <ScrollView
                        role="group"
                        aria-label="recent names"
                        keyboardShouldPersistTaps="always"
                        nestedScrollEnabled
                        style={styles.rows}
                        contentContainerStyle={styles.suggestions}>
                        {suggestions.map(chip)}
                    </ScrollView>
                ))}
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
    // Half a row shows that there are more.
    rows: { maxHeight: 2.5 * (MIN_TARGET + space.xs) },
    suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
    suggestion: {
        minWidth: MIN_TARGET,
        maxWidth: 260,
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
