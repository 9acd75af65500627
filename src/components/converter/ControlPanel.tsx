import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ConverterLayout } from '../../hooks/converterLayout';
import { space } from '../../theme';
import { Card } from '../shared/Card';

import { FoldedSelectors } from './FoldedSelectors';
import { Keypad } from './Keypad';
import { Selectors } from './Selectors';

interface Props {
    layout: ConverterLayout;
    isLeftHanded: boolean;
    isCompact: boolean;
}

export function ControlPanel({ layout, isLeftHanded, isCompact }: Props): ReactElement {
    const { selectors, panelWidth, keyHeight } = layout;
    const isAside = selectors === 'aside';
    return (
        <Card
            style={[
                isCompact ? styles.compact : styles.roomy,
                isAside && (isLeftHanded ? styles.keypadFirst : styles.keypadLast),
                { width: panelWidth }
            ]}>
            <View style={isAside && styles.half}>
                {selectors === 'folded' ? <FoldedSelectors /> : <Selectors gap={isCompact ? space.xs : space.sm} />}
            </View>
            <View style={isAside ? styles.half : styles.rest}>
                <Keypad keyHeight={keyHeight} isLeftHanded={isLeftHanded} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    compact: { padding: space.sm, gap: space.sm },
    roomy: { padding: space.md, gap: space.md },
    keypadLast: { flexDirection: 'row' },
    keypadFirst: { flexDirection: 'row-reverse' },
    half: { flex: 1 },
    rest: { flexGrow: 1 }
});
