import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme';

import { EntryDetails } from './EntryDetails';

/** Swims that were saved while the list, or the worksheet that they go to, could not be read. */
export function WaitingSwims(): ReactElement {
    const waiting = useAppSelector((state) => state.worksheets.waiting);
    return (
        <View>
            {waiting.map((swim) => (
                <View key={swim.id} style={styles.row}>
                    <EntryDetails entry={swim} isUnsaved />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', padding: space.lg } });
