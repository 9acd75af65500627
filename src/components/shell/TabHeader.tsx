import type { ReactElement } from 'react';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { inputSettled, placeChanged } from '../../store/selection/slice';
import type { Tab } from '../../store/selection/state';
import { worksheetClosed } from '../../store/worksheets/slice';
import { HEADER_HEIGHT, MIN_TARGET, space } from '../../theme';
import { Button } from '../shared/Button';
import { type Option, Segmented } from '../shared/Segmented';

import { CorrectionBar } from './CorrectionBar';

const TAB_OPTIONS: Option<Tab>[] = [
    { value: 'converter', title: 'Converter' },
    { value: 'compare', title: 'Compare' },
    { value: 'worksheet', title: 'Worksheet' }
];

/** From iPadOS 26, a window smaller than the screen has buttons over its top corner, and no inset says so. */
function hasWindowButtons(width: number): boolean {
    return (
        Platform.OS === 'ios' &&
        Platform.isPad &&
        parseInt(Platform.Version) >= 26 &&
        width < Dimensions.get('screen').width
    );
}

export function TabHeader({ onOpenSettings }: { onOpenSettings: () => void }): ReactElement {
    const dispatch = useAppDispatch();
    const { width, gutter, isNarrow } = useWindow();
    const tab = useAppSelector((state) => state.selection.place.tab);
    const corrected = useAppSelector((state) => state.selection.correction?.entry);

    function choose(chosen: Tab): void {
        // A second tap on Worksheet goes back to the list.
        const isRepeat = chosen === 'worksheet' && tab === 'worksheet';
        dispatch(isRepeat ? worksheetClosed() : placeChanged({ tab: chosen }));
    }

    function openSettings(): void {
        dispatch(inputSettled());
        onOpenSettings();
    }

    return (
        <View role="banner" style={[styles.header, { paddingHorizontal: gutter }]}>
            {!isNarrow && !corrected && <View style={styles.counterweight} />}
            {(isNarrow || corrected) && hasWindowButtons(width) && <View style={styles.windowButtons} />}
            {corrected ? (
                <CorrectionBar entry={corrected} />
            ) : (
                <>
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
                        onPress={openSettings}
                        testID="open-settings"
                    />
                </>
            )}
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
    windowButtons: { width: 68 },
    tabs: { flex: 1, maxWidth: 460 }
});
