import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type RefObject, useEffect } from 'react';
import { TextInput } from 'react-native';

import { formatTime } from '../../scoring';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectAnchor, selectFieldText, selectFocus, selectIsOverScale } from '../../store/selection/selectors';
import {
    fieldFocused,
    inputSettled,
    keyDeleted,
    keyTyped,
    textEdited,
    textReplaced
} from '../../store/selection/slice';
import { type Field, isComplete } from '../../store/selection/state';
import { selectSeparator } from '../../store/settings';
import { MIN_TARGET, themedStyles, useColors } from '../../theme';

import { emsOf } from './numerals';
import { type Edit, readEdit } from './readEdit';
import { useCaret } from './useCaret';

interface Props {
    field: Field;
    label: string;
    inputRef: RefObject<TextInput | null>;
    hasFocus: boolean;
    isInvalid: boolean;
    disabled: boolean;
    width: number;
    /** Text too long for the width shrinks from this. */
    fontSize: number;
    onPress: () => void;
}

const ACTIONS = { key: keyTyped, edit: textEdited, paste: textReplaced };
const LINE_HEIGHT = 1.2;
const LEAST_FONT_SIZE = 14;

export function FieldInput(props: Props): ReactElement {
    const { field, label, inputRef, hasFocus, isInvalid, disabled, width, fontSize, onPress } = props;
    const styles = useStyles();
    const colors = useColors();
    const store = useAppStore();
    const text = useAppSelector((state) => selectFieldText(state, field));
    const isMuted = useAppSelector((state) => field === 'points' && selectIsOverScale(state));
    // Only on the anchor: in the other field, a zero would read as a result.
    const placeholder = useAppSelector((state) => {
        if (selectAnchor(state) !== field) return undefined;
        return field === 'time' ? formatTime(0, selectSeparator(state)) : '0';
    });

    function onEdit(edit: Edit): void {
        if (selectFocus(store.getState()) !== field) store.dispatch(fieldFocused(field));
        store.dispatch(edit.kind === 'delete' ? keyDeleted() : ACTIONS[edit.kind](edit.text));
    }

    const isActive = useIsFocused() && hasFocus;
    const { rangeBefore, onSelectionChange } = useCaret({ inputRef, text, isActive, onEdit });
    useEffect(() => {
        if (isActive) inputRef.current?.focus();
    }, [inputRef, isActive]);

    const fitted = Math.max(LEAST_FONT_SIZE, Math.min(fontSize, Math.floor(width / emsOf(text))));
    const height = Math.max(MIN_TARGET, Math.round(fontSize * LINE_HEIGHT));
    return (
        <TextInput
            ref={inputRef}
            testID={`${field}-field`}
            aria-label={label}
            aria-invalid={isInvalid}
            aria-disabled={disabled}
            readOnly={disabled}
            value={text}
            placeholder={placeholder}
            placeholderTextColor={colors.onFillFaint}
            selectionColor={colors.onFillMuted}
            inputMode="none"
            showSoftInputOnFocus={false}
            // Either would bring up an iPad's shortcut bar, over the keypad's last row.
            disableKeyboardShortcuts
            spellCheck={false}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            allowFontScaling={false}
            blurOnSubmit={false}
            onChangeText={(after) =>
                onEdit(readEdit(text, rangeBefore(after), after, isComplete(store.getState().selection.input)))
            }
            onSelectionChange={onSelectionChange}
            onPress={onPress}
            onFocus={() => store.dispatch(fieldFocused(field))}
            onSubmitEditing={() => store.dispatch(inputSettled())}
            style={[styles.input, isMuted && styles.muted, { width, height, marginTop: -height / 2, fontSize: fitted }]}
        />
    );
}

const useStyles = themedStyles((colors) => ({
    // Out of the flow, so that new text never lays out the screen again. The tile's ring shows the focus.
    input: {
        position: 'absolute',
        top: '50%',
        padding: 0,
        outlineWidth: 0,
        outlineStyle: 'solid',
        includeFontPadding: false,
        fontWeight: '700',
        fontVariant: ['tabular-nums'],
        color: colors.onFill
    },
    muted: { color: colors.onFillMuted }
}));
