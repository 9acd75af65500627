import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { About } from '../components/settings/About';
import { CrashReports } from '../components/settings/CrashReports';
import { Preferences } from '../components/settings/Preferences';
import { Button } from '../components/shared/Button';
import { Page } from '../components/shared/Page';
import { TitleBar } from '../components/shared/TitleBar';
import { ToastOutlet } from '../components/shared/ToastOutlet';
import { UnsavedChanges } from '../components/shared/UnsavedChanges';
import { space } from '../theme';

export function SettingsScreen(): ReactElement {
    const navigation = useNavigation();
    return (
        // A native modal is outside the app's provider, and would keep its insets after a turn.
        <SafeAreaProvider>
            <SafeAreaView role="main" style={styles.screen}>
                <View style={styles.top} />
                <UnsavedChanges />
                <Page>
                    <TitleBar title="Settings">
                        <Button
                            kind="primary"
                            title="Done"
                            onPress={() => navigation.goBack()}
                            testID="close-settings"
                        />
                    </TitleBar>
                    <ScrollView contentContainerStyle={styles.sections}>
                        <Preferences />
                        <CrashReports />
                        <About />
                    </ScrollView>
                    <ToastOutlet />
                </Page>
            </SafeAreaView>
        </SafeAreaProvider>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    top: { height: space.sm },
    sections: { gap: space.xl, paddingVertical: space.sm }
});
