import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { crashesCleared } from '../../store/crashes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settings';
import { MIN_TARGET, space, useColors } from '../../theme';
import { CRASH_REPORTS_NOTE } from '../../wording/settings';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';

import { Section } from './Section';

export function CrashReports(): ReactElement {
    const colors = useColors();
    const dispatch = useAppDispatch();
    const isOn = useAppSelector((state) => state.settings.crashReports);
    const reports = useAppSelector((state) => state.crashes);

    return (
        <Section title="Crash reports" footnote={CRASH_REPORTS_NOTE}>
            <View style={styles.toggle}>
                <AppText style={styles.label}>Keep crash reports</AppText>
                <Switch
                    // A device's switch does not take `aria-label`.
                    accessibilityLabel="Keep crash reports"
                    value={isOn}
                    onValueChange={(crashReports) => void dispatch(settingsChanged({ crashReports }))}
                    trackColor={{ false: colors.disabled, true: colors.accent }}
                    thumbColor={colors.onFill}
                    {...{ activeThumbColor: colors.onFill }}
                    testID="crash-reports"
                />
            </View>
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

const styles = StyleSheet.create({
    toggle: { minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
    label: { flex: 1 },
    report: { gap: space.xs }
});
