import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { TapShield } from './src/components/shared/TapShield';
import { CrashBoundary } from './src/components/shell/CrashBoundary';
import { WindowFrame } from './src/components/shell/WindowFrame';
import { Navigation } from './src/Navigation';
import type { Session } from './src/session';
import { ColorsContext, PALETTES } from './src/theme';

export function App({ session }: { session: Session }): ReactElement | null {
    const colors = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
    const [isRestored, setIsRestored] = useState(false);
    useEffect(() => {
        session.restored.then(() => setIsRestored(true));
    }, [session]);
    useEffect(() => {
        if (isRestored) hideSplash();
    }, [isRestored]);

    // Nothing is drawn before the last state is back, so the defaults never flash.
    if (!isRestored) return null;
    return (
        <Provider store={session.store}>
            <ColorsContext value={colors}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: colors.background }}>
                    <StatusBar />
                    <WindowFrame>
                        <CrashBoundary sink={session.crashSink}>
                            <Navigation />
                        </CrashBoundary>
                    </WindowFrame>
                    <TapShield />
                </SafeAreaProvider>
            </ColorsContext>
        </Provider>
    );
}
