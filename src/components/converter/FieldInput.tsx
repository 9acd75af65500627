import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement, useCallback, useEffect, useRef } from 'react';
import { TextInput } from 'react-native';

import type { Edit } from '../../hooks/readEdit';
import { useFieldBinding } from '../../hooks/useFieldBinding';
import { formatTime } from '../../scoring';
import {
    selectAnchor,
    selectFieldText,
    selectFocus,
    selectIsOffScale,
    selectSeparator
} from '../../store/converterSelectors';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { fieldFocused, inputSettled, keyDeleted, keyTyped, textReplaced } from '../../store/selectionSlice';
import type { Field } from '../../store/selectionState';
import type { RootState } from '../../store/store';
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
    const isMuted = useAppSelector((state) => field === 'points' && selectIsOffScale(state));
    // Only on the anchor: in the other field, a zero would read as a result.
    const placeholder = useAppSelector((state) => {
        if (selectAnchor(state) !== field) return undefined;
        return field === 'time' ? formatTime(0, selectSeparator(state)) : '0';
    });

    const selectText = useCallback((state: RootState) => selectFieldText(state, field), [field]);
    const shrinkage = useAppSelector((state) => Math.min(1, FULL_SIZE_LENGTH[field] / selectText(state).length));

    const onEdit = useCallback(
        (edit: Edit) => {
            if (selectFocus(store.getState()) !== field) store.dispatch(fieldFocused(field));
            if (edit.kind === 'key') store.dispatch(keyTyped(edit.key));
            else store.dispatch(edit.kind === 'delete' ? keyDeleted() : textReplaced(edit.text));
        },
        [store, field]
    );

    const inputRef = useRef<TextInput>(null);
    const isActive = useIsFocused() && hasFocus;
    const binding = useFieldBinding({ inputRef, isActive, selectText, onEdit });
    useEffect(() => {
        if (isActive) inputRef.current?.focus();
    }, [isActive]);

    const fontSize = Math.max(14, Math.round(numeralSize * shrinkage));
    return (
        <TextInput
            ref={inputRef}
            testID={`${field}-field`}
            aria-label={label}
            aria-invalid={isInvalid}
            {...binding}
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
    muted: { color: colors.onFillMuted }
}));
