import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { MIN_TARGET, space } from '../../theme';
import { Card } from '../shared/Card';

import { FoldedPickers, type Opening } from './FoldedPickers';
import { Keypad } from './Keypad';
import { panelWidthOf, placePickers } from './layout';
import { RacePickers } from './RacePickers';
import { SavingRow } from './SavingRow';

export function ControlPanel(opening: Opening): ReactElement {
    const window = useWindow();
    const { isLandscape, isCompact, isLow, isLeftHanded, towardThumb, gap, gutter } = window;
    const pickers = placePickers(window);
    const isAside = pickers === 'aside';
    const isTight = isLow && isCompact;
    const spacing = isTight ? space.xs : gap;
    const width = isLandscape ? panelWidthOf(window, pickers) : undefined;
    const side = width ? ({ edge: isLeftHanded ? 'left' : 'right', width: width + gutter } as const) : undefined;

    return (
        <Card style={[{ width, padding: spacing, gap: spacing }, isAside && towardThumb]}>
            <View style={isAside && styles.half}>
                {pickers === 'folded' ? (
                    <FoldedPickers {...opening} side={side} />
                ) : (
                    <RacePickers gap={isCompact ? space.xs : space.sm} />
                )}
            </View>
            <View style={[isAside ? styles.half : styles.rest, styles.keys]}>
                {pickers !== 'folded' && <SavingRow onSwimmer={() => opening.setOpen('swimmer')} />}
                <Keypad
                    leastKeyHeight={isLow || isLandscape ? MIN_TARGET : MIN_TARGET + space.sm}
                    gap={isTight ? space.xs : space.sm}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    half: { flex: 1 },
    keys: { gap: space.sm },
    rest: { flexGrow: 1 }
});
