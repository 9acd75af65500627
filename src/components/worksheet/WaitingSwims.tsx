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

/** Swims that were saved, and that storage has yet to put in a worksheet. */
export function WaitingSwims(): ReactElement {
    const waiting = useAppSelector((state) => state.worksheets.waiting);
    const earlier = useAppSelector((state) => state.worksheets.spare.earlierSwims);
    return (
        <View>
            {[...earlier, ...waiting].map((swim) => (
                <WaitingSwim key={swim.id} swim={swim} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', padding: space.lg } });
