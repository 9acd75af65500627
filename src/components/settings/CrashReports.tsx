import type { ReactElement } from 'react';
import { View } from 'react-native';

import { crashesCleared } from '../../store/crashesSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import { MIN_TARGET, space, themedStyles } from '../../theme';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Tap } from '../shared/Tap';

import { Section } from './Section';

export function CrashReports(): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const isOn = useAppSelector((state) => state.settings.crashReports);
    const reports = useAppSelector((state) => state.crashes);

    return (
        <Section title="Crash reports" footnote="Reports stay on this device. Nothing is sent anywhere.">
            <Tap
                role="switch"
                isOn={isOn}
                onPress={() => dispatch(settingsChanged({ crashReports: !isOn }))}
                testID="crash-reports"
                style={styles.toggle}>
                <AppText style={styles.label}>Keep crash reports</AppText>
                <View style={[styles.track, isOn && styles.trackOn]}>
                    <View style={styles.thumb} />
                </View>
            </Tap>
            {[...reports].reverse().map(({ id, createdAt, message, stack }) => (
                <View key={id} testID="crash-report" style={styles.report}>
                    <AppText variant="label" bold selectable>
                        {message}
                    </AppText>
                    <AppText variant="caption" tone="secondary" selectable>
                        {[new Date(createdAt).toLocaleString(), ...stack.split('\n').slice(1, 5)].join('\n')}
                    </AppText>
                </View>
            ))}
            {reports.length ? (
                <Button
                    kind="plain"
                    title="Clear the log"
                    onPress={() => dispatch(crashesCleared())}
                    testID="clear-crashes"
                />
            ) : (
                <AppText tone="secondary">No crashes recorded</AppText>
            )}
        </Section>
    );
}

const useStyles = themedStyles((colors) => ({
    toggle: { minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center' },
    label: { flex: 1 },
    track: { width: 52, padding: 3, borderRadius: 16, alignItems: 'flex-start', backgroundColor: colors.disabled },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: colors.onFill },
    report: { gap: space.xs }
}));
