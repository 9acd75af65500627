import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFocus, selectIsCorrecting, selectTakesOnlyTime } from '../../store/selection/selectors';
import { focusSwapped, keyDeleted, keyTyped, placeChanged, textReplaced } from '../../store/selection/slice';
import { selectSeparator } from '../../store/settings';

import { Key } from './Key';
import { SaveKey } from './SaveKey';

interface Props {
    /** The keys grow to fill any more room. */
    leastKeyHeight: number;
    gap: number;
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

function SwapKey(): ReactElement {
    const dispatch = useAppDispatch();
    const other = useAppSelector((state) => (selectFocus(state) === 'time' ? 'points' : 'time'));
    const disabled = useAppSelector(selectTakesOnlyTime);
    return (
        <Key
            disabled={disabled}
            testID="key-swap"
            icon="swap-vertical"
            detail={`Type ${other}`}
            onPress={() => dispatch(focusSwapped())}
        />
    );
}

export function Keypad({ leastKeyHeight, gap, isLeftHanded }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const isCorrecting = useAppSelector(selectIsCorrecting);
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
        [...['4', '5', '6'].map(digit), <SwapKey key="swap" />],
        [
            ...['7', '8', '9'].map(digit),
            <Key
                key="compare"
                testID="key-compare"
                title="Compare"
                disabled={isCorrecting}
                repeats={false}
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
        <View role="group" aria-label="Keypad" style={[styles.keypad, { gap }]}>
            {rows.map((keys, index) => (
                <View key={index} style={[styles.row, { minHeight: leastKeyHeight, gap }]}>
                    {isLeftHanded ? [...keys.slice(-1), ...keys.slice(0, -1)] : keys}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    keypad: { flexGrow: 1 },
    row: { flexGrow: 1, flexBasis: 0, flexDirection: 'row' }
});
