import { type ReactElement, use, useEffect, useRef } from 'react';
import { Platform, TextInput } from 'react-native';

import { MAX_ROW_FONT_SCALE } from '../../theme';

import { DialogContext } from './Dialog';
import { FormField, useFieldStyles } from './FormField';

interface Props {
    label: string;
    value: string;
    problem: string | null;
    /** Brings up the keyboard as its dialog shows. */
    takesFocus?: boolean;
    onChangeText: (text: string) => void;
    onSubmitEditing: () => void;
    testID?: string;
}

/** Android's dialog shows before its window has the focus, and asks for the keyboard only once. */
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 100 : 0;

/** One line of text, directly inside a dialog. Text that will not do is kept and explained, never cut. */
export function TextField({ label, problem, takesFocus, testID = 'dialog-field', ...props }: Props): ReactElement {
    const styles = useFieldStyles();
    const { isShown, keepInView } = use(DialogContext);
    const input = useRef<TextInput>(null);
    const place = useRef({ x: 0, y: 0, width: 0, height: 0 });

    useEffect(() => {
        if (isShown && takesFocus) setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    }, [isShown, takesFocus]);

    return (
        <FormField
            label={label}
            problem={problem}
            onLayout={({ nativeEvent }) => void Object.assign(place.current, nativeEvent.layout)}>
            <TextInput
                {...props}
                ref={input}
                aria-label={label}
                aria-invalid={problem !== null}
                // Safari raises its keyboard only for a focus that is within the tap.
                autoFocus={Platform.OS === 'web' && takesFocus}
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
                blurOnSubmit={false}
                maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
                onFocus={() => keepInView(place.current)}
                testID={testID}
                style={[styles.input, problem !== null && styles.invalid]}
            />
        </FormField>
    );
}
