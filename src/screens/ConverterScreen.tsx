import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ControlPanel } from '../components/converter/ControlPanel';
import type { Opening } from '../components/converter/FoldedPickers';
import { placePickers } from '../components/converter/layout';
import { Results } from '../components/converter/Results';
import { SwimmerDialog } from '../components/swimmers/SwimmerDialog';
import { useWindow } from '../hooks/useWindow';
import { space } from '../theme';

export function ConverterScreen(): ReactElement {
    const window = useWindow();
    const { isLandscape, isLow, towardThumb, gutter, gap } = window;
    const [open, setOpen] = useState<Opening['open']>(null);

    return (
        // It scrolls only in a window too small for any layout.
        <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            testID="converter"
            contentContainerStyle={[
                styles.screen,
                isLandscape && towardThumb,
                { paddingHorizontal: gutter, paddingBottom: gutter, columnGap: gutter, rowGap: isLow ? space.xs : gap }
            ]}>
            <Results isUnderSheet={open === 'pickers' && !isLandscape && placePickers(window) === 'folded'} />
            <ControlPanel open={open} setOpen={setOpen} />
            {open === 'swimmer' && <SwimmerDialog onClose={() => setOpen(null)} />}
        </ScrollView>
    );
}

const styles = StyleSheet.create({ screen: { flexGrow: 1 } });
