import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { TextInput } from 'react-native';

import { readEdit } from '../../hooks/readEdit';
import { useSelectedRange } from '../../hooks/useSelectedRange';
import { useStrayTyping } from '../../hooks/useStrayTyping';
import { selectConversion, selectFieldText, selectIsOffScale } from '../../store/converterSelectors';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { fieldFocused, inputSettled, keyDeleted, keyTyped, textReplaced } from '../../store/selectionSlice';
import type { Field } from '../../store/selectionState';
import { themedStyles, useColors } from '../../theme';

interface Props {
    field: Field;
    label: string;
    hasFocus: boolean;
    isInvalid: boolean;
    numeralSize: number;
}

/** Longer text than this shrinks to fit. */
const FULL_SIZE_LENGTH = { time: 8, points: 5 };

export const FieldInput = memo(function FieldInput(props: Props): ReactElement {
    const { field, label, hasFocus, isInvalid, numeralSize } = props;
    const styles = useStyles();
    const colors = useColors();
    const store = useAppStore();
    const text = useAppSelector((state) => selectFieldText(state, field));
    const isMuted = useAppSelector((state) => field === 'points' && selectIsOffScale(state));
    const placeholder = useAppSelector((state) => {
        const { reading, base } = selectConversion(state);
        if (reading !== 'empty' || !base) return undefined;
        return field === 'time' ? `0${state.settings.decimalSeparator}00` : '0';
    });

    const input = useRef<TextInput>(null);
    const selected = useSelectedRange(input, text);
    const isActive = useIsFocused() && hasFocus;
    useStrayTyping(input, isActive);
    useEffect(() => {
        if (isActive) input.current?.focus();
    }, [isActive]);

    function change(after: string): void {
        store.dispatch(fieldFocused(field));
        const edit = readEdit(text, selected.read(), after, store.getState().selection.input.settled);
        if (edit.kind === 'key') store.dispatch(keyTyped(edit.key));
        else store.dispatch(edit.kind === 'delete' ? keyDeleted() : textReplaced(edit.text));
    }

    const fontSize = Math.max(14, Math.round(numeralSize * Math.min(1, FULL_SIZE_LENGTH[field] / text.length)));
    return (
        <TextInput
            ref={input}
            testID={`${field}-field`}
            aria-label={label}
            aria-invalid={isInvalid}
            value={text}
            placeholder={placeholder}
            placeholderTextColor={colors.onFillMuted}
            selectionColor={colors.onFillMuted}
            inputMode="none"
            showSoftInputOnFocus={false}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            allowFontScaling={false}
            blurOnSubmit={false}
            onChangeText={change}
            onSelectionChange={selected.onSelectionChange}
            onFocus={() => store.dispatch(fieldFocused(field))}
            onBlur={() => store.dispatch(inputSettled())}
            onSubmitEditing={() => store.dispatch(inputSettled())}
            style={[styles.input, isMuted && styles.muted, { fontSize }]}
        />
    );
});

const useStyles = themedStyles((colors) => ({
    // Out of the flow, so that new text never lays out the screen again. The tile's ring shows the focus.
    input: {
        position: 'absolute',
        width: '100%',
        height: '100%',
        padding: 0,
        outlineWidth: 0,
        outlineStyle: 'solid',
        textAlign: 'center',
        fontWeight: '700',
        fontVariant: ['tabular-nums'],
        color: colors.onFill
    },
    muted: { color: colors.onFillMuted, fontWeight: '400' }
}));
