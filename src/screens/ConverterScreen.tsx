import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ControlPanel } from '../components/converter/ControlPanel';
import { Results } from '../components/converter/Results';
import { layOutConverter } from '../hooks/converterLayout';
import { useTypingPause } from '../hooks/useTypingPause';
import { useWindow } from '../hooks/useWindow';
import { selectIsLeftHanded } from '../store/converterSelectors';
import { useAppSelector } from '../store/hooks';
import { space } from '../theme';

export function ConverterScreen(): ReactElement {
    const window = useWindow();
    const layout = layOutConverter(window);
    const isLeftHanded = useAppSelector(selectIsLeftHanded);
    useTypingPause();

    const { gutter, isCompact } = window;
    return (
        // It scrolls only in a window too small for any layout.
        <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={[
                styles.screen,
                layout.isBeside && (isLeftHanded ? styles.panelFirst : styles.panelLast),
                {
                    paddingHorizontal: gutter,
                    paddingBottom: gutter,
                    columnGap: gutter,
                    rowGap: Math.min(gutter, space.md)
                }
            ]}>
            <Results layout={layout} />
            <ControlPanel layout={layout} isLeftHanded={isLeftHanded} isCompact={isCompact} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    screen: { flexGrow: 1 },
    panelLast: { flexDirection: 'row' },
    panelFirst: { flexDirection: 'row-reverse' }
});
