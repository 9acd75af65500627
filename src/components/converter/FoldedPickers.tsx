import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { MIN_TARGET, space } from '../../theme';
import { Button } from '../shared/Button';
import { Sheet, type SheetSide } from '../shared/Sheet';
import { SwimmerKey } from '../swimmers/SwimmerKey';

import { RacePickers } from './RacePickers';
import { SourcePicker } from './SourcePicker';

/** What is open over the Converter. The screen holds it, since a turn moves the buttons that open it. */
export interface Opening {
    open: 'pickers' | 'swimmer' | null;
    setOpen: (open: Opening['open']) => void;
}

/** Where the pickers do not fit, the source keeps its one tap, and the rest open in a sheet that spares the numbers. */
export function FoldedPickers({ open, setOpen, side }: Opening & { side?: SheetSide }): ReactElement {
    const { towardThumb } = useWindow();
    const isOpen = open === 'pickers';
    return (
        <View style={[styles.row, towardThumb]}>
            {!isOpen && <SourcePicker isShort />}
            <Button
                title="Event, age"
                label="Event, age and pool"
                onPress={() => setOpen('pickers')}
                testID="open-selectors"
                style={styles.open}
            />
            <SwimmerKey onPress={() => setOpen('swimmer')} />
            {isOpen && (
                <Sheet title="Event, pool, age" isSheer side={side} onClose={() => setOpen(null)}>
                    <RacePickers gap={space.xs} />
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: MIN_TARGET, gap: space.xs },
    open: { width: 92, paddingHorizontal: space.xs }
});
