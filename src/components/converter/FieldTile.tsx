import { type ReactElement, useRef } from 'react';
import { Pressable, type TextInput, View } from 'react-native';

import { useSize } from '../../hooks/useSize';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectBackToSwim } from '../../store/selection/captions';
import {
    selectAnchor,
    selectConversion,
    selectFocus,
    selectProblem,
    selectTakesOnlyTime
} from '../../store/selection/selectors';
import { fieldFocused, inputSettled } from '../../store/selection/slice';
import type { Field } from '../../store/selection/state';
import { MIN_TARGET, radius, space, themedStyles } from '../../theme';

import { BACK_SHARE, BackToSwim } from './BackToSwim';
import { FieldInput } from './FieldInput';
import { Ladder } from './Ladder';
import type { TileForm } from './layout';
import { NoTable } from './NoTable';
import { fitNumerals } from './numerals';
import { TileActions } from './TileActions';
import { TileCaption } from './TileCaption';
import { TileGrade } from './TileGrade';
import { FIELD_NAMES, TileLabel } from './TileLabel';

interface Props {
    field: Field;
    form: TileForm;
    hasLadder: boolean;
    onExplain: () => void;
}

/** How much of their row the points may take. The letter and the next mark have the rest. */
const POINTS_SHARE = { large: 0.48, small: 0.42, tight: 0.38, brief: 1 };

export function FieldTile({ field, form, hasLadder, onExplain }: Props): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const isAnchor = useAppSelector((state) => selectAnchor(state) === field);
    const hasFocus = useAppSelector((state) => selectFocus(state) === field);
    const isInvalid = useAppSelector((state) => isAnchor && selectProblem(state) !== null);
    const hasTable = useAppSelector((state) => selectConversion(state).base !== null);
    const backText = useAppSelector((state) => (field === 'time' ? selectBackToSwim(state) : null));
    const disabled = useAppSelector((state) => field === 'points' && selectTakesOnlyTime(state));
    const [box, measured] = useSize();
    const inputRef = useRef<TextInput>(null);

    function startAnew(): void {
        if (disabled) return;
        dispatch(fieldFocused(field));
        dispatch(inputSettled());
        inputRef.current?.focus();
    }

    const [isLarge, isBrief] = [form === 'large', form === 'brief'];
    const hasMarks = field === 'points' && hasTable && !isBrief;
    const back = backText === null ? null : <BackToSwim text={backText} form={form} />;
    const isBackBeside = back !== null && form === 'tight';
    const share = isBackBeside ? 0.98 - BACK_SHARE : 1;
    const numerals = box && fitNumerals(field, box, hasMarks ? POINTS_SHARE[form] : share);
    // In a small tile the actions stand in a column of their own, beside everything else.
    const besideActions = !isLarge && !isBrief && styles.besideActions;
    return (
        <View
            style={[
                styles.ring,
                hasFocus && styles.focused,
                field === 'points' && hasLadder && styles.laddered,
                field === 'time' && isBrief && styles.longer
            ]}>
            {/* The field is how a keyboard or a screen reader gets here. */}
            <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={startAnew}
                testID={`${field}-tile`}
                style={[styles.tile, styles[field], isInvalid && styles.invalid, styles[form]]}>
                <TileLabel field={field} isLarge={isLarge} hasStatus={!isBrief} style={besideActions} />
                <View {...measured} style={[styles.value, besideActions]}>
                    {numerals && (
                        <FieldInput
                            {...numerals}
                            field={field}
                            label={FIELD_NAMES[field]}
                            inputRef={inputRef}
                            hasFocus={hasFocus}
                            isInvalid={isInvalid}
                            disabled={disabled}
                            onPress={startAnew}
                        />
                    )}
                    {numerals && hasMarks && <TileGrade form={form} left={numerals.width} />}
                    {!hasTable && !isAnchor && (
                        <NoTable isLarge={isLarge} hasOffer={!isBrief && !isBackBeside} share={share} />
                    )}
                    {isBackBeside && back}
                </View>
                {hasMarks && hasLadder && <Ladder />}
                {!isBrief && (
                    <TileCaption
                        field={field}
                        form={form}
                        back={isBackBeside ? null : back}
                        onExplain={onExplain}
                        style={besideActions && styles.underActions}
                    />
                )}
                {!isBrief && <TileActions field={field} form={form} onExplain={onExplain} />}
            </Pressable>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    ring: { flex: 1, padding: 2, borderWidth: 3, borderColor: colors.background, borderRadius: radius.card + 5 },
    focused: { borderColor: colors.link },
    laddered: { flex: 1.4 },
    longer: { flex: 1.5 },
    tile: {
        flex: 1,
        paddingHorizontal: space.md,
        borderRadius: radius.card,
        outlineWidth: 0,
        outlineStyle: 'solid'
    },
    brief: { paddingTop: space.sm },
    tight: { paddingTop: space.xs },
    small: { paddingTop: space.sm },
    large: { paddingHorizontal: space.xl, paddingTop: space.md },
    time: { backgroundColor: colors.timeTile },
    points: { backgroundColor: colors.pointsTile },
    invalid: { backgroundColor: colors.invalidTile },
    besideActions: { marginRight: MIN_TARGET },
    underActions: { marginRight: MIN_TARGET - space.xs },
    value: { flex: 1, justifyContent: 'center' }
}));
