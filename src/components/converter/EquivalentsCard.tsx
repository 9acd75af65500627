import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { baseTimeOf, formatTime, groupKey, isSwumIn, type Race } from '../../scoring';
import {
    selectEquivalent,
    selectLevelPoints,
    selectOtherAges,
    selectOtherPools,
    selectRace,
    selectSeparator
} from '../../store/converterSelectors';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { MAX_CONTROL_FONT_SCALE, space } from '../../theme';
import { counted, DASH, dotted, eventName, groupName } from '../../wording/names';
import { caveatOf } from '../../wording/provenance';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { StoreText } from '../shared/StoreText';

interface Props {
    across: keyof typeof KINDS;
    isCompact: boolean;
}

const KINDS = {
    pools: {
        selectRaces: selectOtherPools,
        where: 'in the other pools',
        nameOf: (race: Race) => dotted(eventName(race), race.pool),
        idOf: (race: Race) => race.pool
    },
    ages: {
        selectRaces: selectOtherAges,
        where: 'at other ages',
        nameOf: groupName,
        idOf: groupKey
    }
};

function selectTime(state: RootState, race: Race): string {
    const hundredths = selectEquivalent(state, race)?.hundredths;
    return hundredths ? formatTime(hundredths, selectSeparator(state)) : DASH;
}

function remarkOn(race: Race): string | null {
    const base = baseTimeOf(race);
    if (base) return caveatOf(base);
    return isSwumIn(race.pool, race) ? 'no table' : 'not swum';
}

/** The Converter's level in the other pools or at other ages. A key redraws only the figures. */
export const EquivalentsCard = memo(function EquivalentsCard({ across, isCompact }: Props): ReactElement {
    const { selectRaces, where, nameOf, idOf } = KINDS[across];
    const races = useAppSelector(selectRaces);
    const source = useAppSelector((state) => selectRace(state).source);

    function selectTitle(state: RootState): string {
        const points = selectLevelPoints(state);
        return `${points === null ? 'The same points' : counted(points, 'point')} ${where}`;
    }

    return (
        <Card style={[styles.card, isCompact && styles.compact]}>
            <StoreText select={selectTitle} variant="caption" tone="secondary" bold fitted />
            <View role="list" style={styles.items}>
                {races.map((race, index) => (
                    <View key={index} role="listitem" style={styles.item}>
                        <StoreText
                            select={(state) => selectTime(state, race)}
                            bold
                            fitted
                            testID={`equivalent-${idOf(race)}`}
                            style={!isCompact && styles.large}
                        />
                        <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                            {dotted(nameOf(race), race.source !== source && race.source, remarkOn(race))}
                        </AppText>
                    </View>
                ))}
            </View>
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.xs },
    compact: { paddingHorizontal: space.md, paddingVertical: space.sm },
    items: { flexDirection: 'row', gap: space.xs },
    item: { flex: 1, gap: 2 },
    large: { fontSize: 28, fontWeight: '700' }
});
