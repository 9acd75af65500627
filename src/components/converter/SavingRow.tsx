import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { useAppSelector } from '../../store/hooks';
import { selectActiveId, selectOtherDay, selectWorksheet, selectWorksheetIds } from '../../store/worksheets/selectors';
import { space } from '../../theme';
import { dotted } from '../../wording/names';
import { FIRST_WORKSHEET_NAME } from '../../wording/worksheets';
import { AppText } from '../shared/AppText';
import { SwimmerKey } from '../swimmers/SwimmerKey';

/** Where the next Save will go, and under whose name. */
export function SavingRow({ onSwimmer }: { onSwimmer: () => void }): ReactElement {
    const { towardThumb } = useWindow();
    const worksheet = useAppSelector((state) =>
        selectWorksheet(state, state.selection.correction?.entry.worksheetId ?? selectActiveId(state) ?? '')
    );
    const date = useAppSelector((state) => selectOtherDay(state, worksheet?.id));
    const isFirst = useAppSelector(
        (state) => state.worksheets.listStatus === 'ready' && selectWorksheetIds(state).length === 0
    );
    return (
        <View style={[styles.row, towardThumb]}>
            <View testID="saving-to" style={styles.words}>
                <AppText variant="caption" tone="secondary" fitted>
                    {dotted('Saving to', date)}
                </AppText>
                <AppText variant="label" bold clipped>
                    {worksheet?.name ?? (isFirst ? FIRST_WORKSHEET_NAME : '…')}
                </AppText>
            </View>
            <SwimmerKey onPress={onSwimmer} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'center', gap: space.sm },
    words: { flex: 1, minWidth: 0, paddingHorizontal: space.sm }
});
