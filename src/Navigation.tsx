import {
    DarkTheme,
    DefaultTheme,
    NavigationContainer,
    type NavigationHelpers,
    type NavigationState,
    type ParamListBase
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { UnsavedChanges } from './components/shared/UnsavedChanges';
import { TabHeader } from './components/shell/TabHeader';
import { selectRoutes, type TabsParams, usePlaceRouting } from './components/shell/usePlaceRouting';
import { CompareScreen } from './screens/CompareScreen';
import { ConverterScreen } from './screens/ConverterScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { WorksheetScreen } from './screens/WorksheetScreen';
import { WorksheetsScreen } from './screens/WorksheetsScreen';
import { useAppStore } from './store/hooks';
import { PALETTES, useColors } from './theme';

const Root = createNativeStackNavigator<{ Tabs: undefined; Settings: undefined }>();
const Tabs = createNativeStackNavigator<TabsParams>();

interface FrameProps {
    navigation: NavigationHelpers<ParamListBase>;
    state: NavigationState;
    children: ReactNode;
}

/** One header over the whole stack, so that it stays still as the screens change. */
function TabsFrame({ navigation, state, children }: FrameProps): ReactElement {
    usePlaceRouting(navigation, state);
    const openSettings = (): void => navigation.navigate('Settings');
    return (
        <SafeAreaView style={styles.fill}>
            <TabHeader onOpenSettings={openSettings} />
            <View role="main" style={styles.fill}>
                <UnsavedChanges />
                {children}
            </View>
        </SafeAreaView>
    );
}

// `getComponent` leaves a screen's code unrun until it is first opened.
function TabScreens(): ReactElement {
    return (
        <Tabs.Navigator
            layout={({ navigation, state, children }) => (
                <TabsFrame navigation={navigation} state={state}>
                    {children}
                </TabsFrame>
            )}
            screenOptions={{ headerShown: false, animation: 'none', gestureEnabled: false }}>
            <Tabs.Screen name="Converter" component={ConverterScreen} />
            <Tabs.Screen name="Compare" getComponent={() => CompareScreen} />
            <Tabs.Screen name="Worksheets" getComponent={() => WorksheetsScreen} />
            <Tabs.Screen
                name="Worksheet"
                getComponent={() => WorksheetScreen}
                // From iOS 26 a swipe anywhere goes back, which is also how a row's Delete is put away.
                options={{ animation: 'default', gestureEnabled: true, fullScreenGestureEnabled: false }}
            />
        </Tabs.Navigator>
    );
}

export function Navigation(): ReactElement {
    const colors = useColors();
    const store = useAppStore();
    const [initialState] = useState(() => ({
        routes: [{ name: 'Tabs', state: { routes: selectRoutes(store.getState()) } }]
    }));
    const stock = colors === PALETTES.dark ? DarkTheme : DefaultTheme;
    const theme = { ...stock, colors: { ...stock.colors, background: colors.background } };

    return (
        <NavigationContainer theme={theme} initialState={initialState} documentTitle={{ enabled: false }}>
            <Root.Navigator screenOptions={{ headerShown: false }}>
                <Root.Screen name="Tabs" component={TabScreens} />
                <Root.Screen name="Settings" getComponent={() => SettingsScreen} options={{ presentation: 'modal' }} />
            </Root.Navigator>
        </NavigationContainer>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
