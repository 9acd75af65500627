import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import type { WaitingEntry } from '../../store/worksheets/model';
import { space } from '../../theme';

import { EntryDetails } from './EntryDetails';
import { useEntryWords } from './useEntryWords';

function WaitingSwim({ swim }: { swim: WaitingEntry }): ReactElement {
    return (
        <View style={styles.row}>
            <EntryDetails entry={swim} words={useEntryWords(swim)} isUnsaved />
        </View>
    );
}

/** Swims that were saved while the list, or the worksheet that they go to, could not be read. */
export function WaitingSwims(): ReactElement {
    const waiting = useAppSelector((state) => state.worksheets.waiting);
    return (
        <View>
            {waiting.map((swim) => (
                <WaitingSwim key={swim.id} swim={swim} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', padding: space.lg } });
