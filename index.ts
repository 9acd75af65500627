import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { listenToPlatform } from './src/platform/listenToPlatform';
import { openSession } from './src/session';
import { deviceStorage } from './src/storage/deviceStorage';

preventAutoHideAsync();

const session = openSession(deviceStorage);
listenToPlatform(session);
registerRootComponent(() => createElement(App, { session }));
