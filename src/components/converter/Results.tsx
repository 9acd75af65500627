import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSize } from '../../hooks/useSize';
import { useWindow } from '../../hooks/useWindow';
import { FIELDS } from '../../store/selection/state';
import { ExplanationSheet } from '../shared/ExplanationSheet';

import { EquivalentsCard } from './EquivalentsCard';
import { FieldTile } from './FieldTile';
import { layOutResults, leastResultsHeight } from './layout';
import { RaceHeading } from './RaceHeading';
import { SpokenResult } from './SpokenResult';

export function Results({ isUnderSheet }: { isUnderSheet: boolean }): ReactElement {
    const { gap, fontScale } = useWindow();
    const [size, measured] = useSize();
    const [isExplaining, setIsExplaining] = useState(false);
    const explain = (): void => setIsExplaining(true);
    const close = (): void => setIsExplaining(false);

    const layout = size && layOutResults(size, fontScale);
    const isLarge = layout?.hasLargeType ?? false;
    // With no card to cover, the sheet would cover the points, so the tiles move up side by side.
    const isBrief = isUnderSheet && layout?.cards === 0;
    const restingForm = isLarge ? 'large' : 'small';

    return (
        <View {...measured} style={[styles.results, { gap, minHeight: leastResultsHeight(fontScale) }]}>
            {layout && (
                <>
                    <RaceHeading isLarge={isLarge} />
                    <View style={[styles.tiles, isBrief ? styles.brief : styles.stacked]}>
                        {FIELDS.map((field) => (
                            <FieldTile
                                key={field}
                                field={field}
                                form={isBrief ? 'brief' : restingForm}
                                hasLadder={layout.hasLadder}
                                onExplain={explain}
                            />
                        ))}
                    </View>
                    {layout.cards === 1 && <EquivalentsCard across="both" isLarge={isLarge} />}
                    {layout.cards === 2 && <EquivalentsCard across="pools" isLarge={isLarge} />}
                    {layout.cards === 2 && <EquivalentsCard across="ages" isLarge={isLarge} />}
                </>
            )}
            <SpokenResult />
            {isExplaining && <ExplanationSheet onClose={close} />}
        </View>
    );
}

const styles = StyleSheet.create({
    results: { flex: 1 },
    // The focus rings hang outside, so that the tiles line up with the cards.
    tiles: { margin: -5 },
    stacked: { flex: 1 },
    brief: { height: 96, flexDirection: 'row' }
});
