import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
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
}

export function Keypad({ leastKeyHeight, gap }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const isCorrecting = useAppSelector(selectIsCorrecting);
    const takesOnlyTime = useAppSelector(selectTakesOnlyTime);
    const isOnPoints = useAppSelector(selectFocus) === 'points';
    const separator = useAppSelector(selectSeparator);
    const { isLeftHanded } = useWindow();
    const types = (key: string) => () => dispatch(keyTyped(key));
    const digit = (key: string): ReactElement => (
        <Key key={key} testID={`key-${key}`} title={key} onPress={types(key)} />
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
                icon="swap-vertical"
                detail={isOnPoints ? 'Type time' : 'Type points'}
                disabled={takesOnlyTime}
                onPress={() => dispatch(focusSwapped())}
            />
        ],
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
            <Key key=":" testID="key-colon" title=":" label="Colon" disabled={isOnPoints} onPress={types(':')} />,
            digit('0'),
            <Key
                key="."
                testID="key-point"
                title={separator}
                label="Decimal separator"
                disabled={isOnPoints}
                onPress={types('.')}
            />,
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
