import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const BUNDLE_ID = 'app.swimtimeconverter';
const BRAND_BLUE = '#01497C';

/** A debug build loads its code from Metro, and so needs the network. */
const isDevelopment = process.env.APP_VARIANT === 'development';

const UNWANTED_PERMISSIONS = [
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    ...(isDevelopment ? [] : ['INTERNET'])
];

/** Android holds 6 MB by default. 100 full worksheets with the longest notes need about 40. */
const withRoomForWorksheets: ConfigPlugin = (config) =>
    withGradleProperties(config, (gradle) => {
        const key = 'AsyncStorage_db_size_in_MB';
        const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
        return { ...gradle, modResults: [...others, { type: 'property', key, value: '128' }] };
    });

/** The field keeps the focus, so Android would raise its keyboard over the keypad on each return to the app. */
const withKeyboardHidden: ConfigPlugin = (config) =>
    withAndroidManifest(config, (manifest) => {
        const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults);
        activity.$['android:windowSoftInputMode'] = 'stateAlwaysHidden|adjustResize';
        return manifest;
    });

const config: ExpoConfig = {
    name: 'Swim Time Converter',
    slug: 'swim-time-converter',
    version,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: BUNDLE_ID,
        supportsTablet: true,
        requireFullScreen: false,
        infoPlist: { RCTAsyncStorageExcludeFromBackup: true, ITSAppUsesNonExemptEncryption: false }
    },
    android: {
        package: BUNDLE_ID,
        adaptiveIcon: {
            foregroundImage: './assets/logo.png',
            monochromeImage: './assets/logo.png',
            backgroundColor: BRAND_BLUE
        },
        allowBackup: false,
        blockedPermissions: UNWANTED_PERMISSIONS.map((name) => `android.permission.${name}`)
    },
    web: { output: 'single' },
    // Relative addresses let the web export run from any folder of any server.
    experiments: { baseUrl: process.env.WEB_BASE_URL, reactCompiler: true },
    plugins: [
        // Built with Xcode 27, an app without a scene manifest dies at launch on iOS 27.
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 240, backgroundColor: BRAND_BLUE }]
    ]
};

export default withKeyboardHidden(withRoomForWorksheets(config));
