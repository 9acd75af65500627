import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { keepOffline } from './src/keepOffline';
import { openDeviceSession } from './src/storage/deviceSession';

preventAutoHideAsync();
keepOffline();

const session = openDeviceSession();
registerRootComponent(() => createElement(App, { session }));
