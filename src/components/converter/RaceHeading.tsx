import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { baseTimeOf } from '../../scoring';
import { selectRace } from '../../store/converterSelectors';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme';
import { raceName, SOURCE_NAMES, spokenRace } from '../../wording/names';
import { editionLine } from '../../wording/provenance';
import { AppText } from '../shared/AppText';

export function RaceHeading({ isCompact }: { isCompact: boolean }): ReactElement {
    const race = useAppSelector(selectRace);
    const base = baseTimeOf(race);
    return (
        <View style={[styles.heading, !isCompact && styles.oneLine]}>
            <AppText
                role="heading"
                aria-label={spokenRace(race)}
                variant={isCompact ? 'body' : 'title'}
                bold={isCompact}
                fitted
                testID="race-heading">
                {raceName(race)}
            </AppText>
            <AppText variant={isCompact ? 'caption' : 'label'} tone="secondary" fitted testID="edition">
                {base ? editionLine(base) : SOURCE_NAMES[race.source]}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { paddingHorizontal: space.xs },
    oneLine: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: space.md }
});
