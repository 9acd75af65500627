import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { baseTimeOf } from '../../scoring';
import { useAppSelector } from '../../store/hooks';
import { selectNotice } from '../../store/notices';
import { selectRace } from '../../store/selection/selectors';
import { space } from '../../theme';
import { raceName, SOURCE_NAMES, spokenRace, unitOf } from '../../wording/names';
import { editionOf } from '../../wording/provenance';
import { AppText } from '../shared/AppText';

export function RaceHeading({ isLarge }: { isLarge: boolean }): ReactElement {
    const race = useAppSelector(selectRace);
    const base = baseTimeOf(race);
    const isUnderToast = useAppSelector((state) => !isLarge && selectNotice(state) !== null);
    return (
        <View style={[styles.heading, isLarge && styles.oneLine]}>
            <View style={styles.race}>
                <AppText
                    role="heading"
                    aria-label={spokenRace(race)}
                    variant={isLarge ? 'title' : 'body'}
                    bold={!isLarge}
                    fitted
                    testID="race-heading"
                    style={styles.shrinks}>
                    {raceName(race)}
                </AppText>
                <AppText variant={isLarge ? 'label' : 'caption'} tone="secondary" fitted testID="pool-unit">
                    {unitOf(race.pool)}
                </AppText>
            </View>
            <AppText
                variant={isLarge ? 'label' : 'caption'}
                tone="secondary"
                fitted
                testID="edition"
                style={isUnderToast && styles.unseen}>
                {base ? editionOf(base)?.label : SOURCE_NAMES[race.source]}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { paddingHorizontal: space.xs, paddingBottom: 1 },
    race: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
    shrinks: { flexShrink: 1 },
    unseen: { opacity: 0 },
    oneLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: space.md
    }
});
