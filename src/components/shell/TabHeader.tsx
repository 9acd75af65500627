import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { placeChanged } from '../../store/selectionSlice';
import type { Tab } from '../../store/selectionState';
import { HEADER_HEIGHT, MIN_TARGET, space } from '../../theme';
import { Button } from '../shared/Button';
import { type Option, Segmented } from '../shared/Segmented';

const TAB_OPTIONS: Option<Tab>[] = [
    { value: 'converter', title: 'Converter' },
    { value: 'compare', title: 'Compare' },
    { value: 'worksheet', title: 'Worksheet' }
];

export function TabHeader({ onOpenSettings }: { onOpenSettings: () => void }): ReactElement {
    const dispatch = useAppDispatch();
    const { gutter, isNarrow } = useWindow();
    const tab = useAppSelector((state) => state.selection.place.tab);

    function choose(chosen: Tab): void {
        // A second tap on Worksheet goes back to the list.
        const isRepeat = chosen === 'worksheet' && tab === 'worksheet';
        dispatch(placeChanged(isRepeat ? { openWorksheetId: null } : { tab: chosen }));
    }

    return (
        <View role="banner" style={[styles.header, { paddingHorizontal: gutter }]}>
            {!isNarrow && <View style={styles.counterweight} />}
            <Segmented
                kind="tab"
                label="Screens"
                idPrefix="tab"
                options={TAB_OPTIONS}
                value={tab}
                onChange={choose}
                style={styles.tabs}
            />
            <Button
                kind="plain"
                icon="settings-outline"
                label="Settings"
                onPress={onOpenSettings}
                testID="open-settings"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        height: HEADER_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: space.xs
    },
    counterweight: { width: MIN_TARGET },
    tabs: { flex: 1, maxWidth: 460 }
});
