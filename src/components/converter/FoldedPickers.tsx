import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectIsLeftHanded } from '../../store/settings';
import { MIN_TARGET, space } from '../../theme';
import { Button } from '../shared/Button';
import { Sheet, type SheetSide } from '../shared/Sheet';
import { SwimmerKey } from '../swimmers/SwimmerKey';

import { RacePickers } from './RacePickers';
import { SourcePicker } from './SourcePicker';

export interface Folding {
    isOpen: boolean;
    setIsOpen: (isOpen: boolean) => void;
}

/** Where the pickers do not fit, the source keeps its one tap, and the rest open in a sheet that spares the numbers. */
export function FoldedPickers({ isOpen, setIsOpen, side }: Folding & { side?: SheetSide }): ReactElement {
    const isLeftHanded = useAppSelector(selectIsLeftHanded);
    const close = (): void => setIsOpen(false);
    return (
        <View style={[styles.row, isLeftHanded && styles.mirrored]}>
            {!isOpen && <SourcePicker isShort />}
            <Button
                title="Event, age"
                label="Event, age and pool"
                onPress={() => setIsOpen(true)}
                testID="open-selectors"
                style={styles.open}
            />
            <SwimmerKey />
            {isOpen && (
                <Sheet title="Event, pool, age" isSheer side={side} onClose={close}>
                    <RacePickers gap={space.xs} />
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: MIN_TARGET, flexDirection: 'row', gap: space.xs },
    mirrored: { flexDirection: 'row-reverse' },
    open: { width: 92, paddingHorizontal: space.xs }
});
