import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectFocus, selectResult, selectSeparator } from '../../store/converterSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { focusSwapped, keyDeleted, keyTyped, placeChanged, textReplaced } from '../../store/selectionSlice';
import { saveSwim } from '../../store/worksheetThunks';
import { space } from '../../theme';

import { Key } from './Key';

interface Props {
    keyHeight: number;
    /** Puts the column of actions on the left, nearest that thumb. */
    isLeftHanded: boolean;
}

function SeparatorKey({ kind }: { kind: 'colon' | 'point' }): ReactElement {
    const dispatch = useAppDispatch();
    const separator = useAppSelector(selectSeparator);
    const disabled = useAppSelector((state) => selectFocus(state) === 'points');
    return (
        <Key
            testID={`key-${kind}`}
            title={kind === 'colon' ? ':' : separator}
            label={kind === 'colon' ? 'Colon' : 'Decimal separator'}
            disabled={disabled}
            onPress={() => dispatch(keyTyped(kind === 'colon' ? ':' : '.'))}
        />
    );
}

function SaveKey(): ReactElement {
    const dispatch = useAppDispatch();
    const disabled = useAppSelector((state) => selectResult(state) === null);
    return <Key testID="save" title="Save" isPrimary disabled={disabled} onPress={() => dispatch(saveSwim())} />;
}

export const Keypad = memo(function Keypad({ keyHeight, isLeftHanded }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const digit = (key: string): ReactElement => (
        <Key key={key} testID={`key-${key}`} title={key} onPress={() => dispatch(keyTyped(key))} />
    );
    const rows = [
        [
            ...['1', '2', '3'].map(digit),
            <Key
                key="delete"
                testID="key-delete"
                icon="backspace-outline"
                label="Delete; hold to clear"
                onPress={() => dispatch(keyDeleted())}
                onLongPress={() => dispatch(textReplaced(''))}
            />
        ],
        [
            ...['4', '5', '6'].map(digit),
            <Key
                key="swap"
                testID="key-swap"
                icon="swap-horizontal"
                label="Switch between time and points"
                onPress={() => dispatch(focusSwapped())}
            />
        ],
        [
            ...['7', '8', '9'].map(digit),
            <Key
                key="compare"
                testID="key-compare"
                title="Compare"
                onPress={() => dispatch(placeChanged({ tab: 'compare' }))}
            />
        ],
        [
            <SeparatorKey key=":" kind="colon" />,
            digit('0'),
            <SeparatorKey key="." kind="point" />,
            <SaveKey key="save" />
        ]
    ];
    return (
        <View role="group" aria-label="Keypad" style={styles.keypad}>
            {rows.map((keys, index) => (
                <View key={index} style={[styles.row, { minHeight: keyHeight }]}>
                    {isLeftHanded ? [...keys.slice(-1), ...keys.slice(0, -1)] : keys}
                </View>
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    keypad: { flexGrow: 1, gap: space.sm },
    row: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', gap: space.sm }
});
