import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EDITIONS } from '../../scoring';
import { space } from '../../theme';
import { CAVEATS } from '../../wording/provenance';
import { APP_ORIGIN } from '../../wording/settings';
import { AppText } from '../shared/AppText';

import { Section } from './Section';

export function About(): ReactElement {
    const rows = [
        { title: 'Swim Time Converter', version: Constants.expoConfig?.version, origin: APP_ORIGIN },
        ...EDITIONS
    ];
    return (
        <Section
            title="About"
            footnote={Object.values(CAVEATS)
                .map(({ note }) => note)
                .join(' ')}>
            {rows.map(({ title, version, origin }) => (
                <View key={title} testID="about-row" style={styles.row}>
                    <View style={styles.line}>
                        <AppText>{title}</AppText>
                        <AppText variant="label" tone="secondary">
                            {version}
                        </AppText>
                    </View>
                    <AppText variant="caption" tone="secondary">
                        {origin}
                    </AppText>
                </View>
            ))}
        </Section>
    );
}

const styles = StyleSheet.create({
    row: { gap: 2, paddingVertical: space.xs },
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: space.md
    }
});
