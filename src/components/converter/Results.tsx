import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ConverterLayout } from '../../hooks/converterLayout';
import type { Race } from '../../scoring';
import { selectRace } from '../../store/converterSelectors';
import { useAppStore } from '../../store/hooks';
import { FIELDS } from '../../store/selectionState';
import { space } from '../../theme';
import { ExplanationSheet } from '../shared/ExplanationSheet';

import { EquivalentsCard } from './EquivalentsCard';
import { FieldTile } from './FieldTile';
import { RaceHeading } from './RaceHeading';
import { SpokenResult } from './SpokenResult';

const COMPACT_WIDTH = 600;

export function Results({ layout }: { layout: ConverterLayout }): ReactElement {
    const { resultsWidth, stacksTiles, numeralSize, cards } = layout;
    const isCompact = resultsWidth < COMPACT_WIDTH;
    const store = useAppStore();
    const [explained, setExplained] = useState<Race | null>(null);
    const explain = useCallback(() => setExplained(selectRace(store.getState())), [store]);
    const close = useCallback(() => setExplained(null), []);

    return (
        <View style={[styles.results, { width: resultsWidth, gap: isCompact ? space.sm : space.md }]}>
            <RaceHeading isCompact={isCompact} />
            <View style={[styles.tiles, !stacksTiles && styles.sideBySide]}>
                {FIELDS.map((field) => (
                    <FieldTile
                        key={field}
                        field={field}
                        numeralSize={numeralSize}
                        isCompact={isCompact}
                        isStacked={stacksTiles}
                        onExplain={explain}
                    />
                ))}
            </View>
            {cards > 1 && <EquivalentsCard across="pools" isCompact={isCompact} />}
            {cards > 0 && <EquivalentsCard across="ages" isCompact={isCompact} />}
            <SpokenResult />
            {explained && <ExplanationSheet race={explained} onClose={close} />}
        </View>
    );
}

const styles = StyleSheet.create({
    results: { flexGrow: 1 },
    // The focus rings hang outside, so that the tiles line up with the cards.
    tiles: { flexGrow: 1, margin: -5 },
    sideBySide: { flexDirection: 'row' }
});
