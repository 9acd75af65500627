import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

function introspect(variant) {
    const env = { ...process.env, EXPO_OFFLINE: '1', APP_VARIANT: variant };
    return JSON.parse(execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' }))._internal
        .modResults;
}

const permissionsOf = ({ android }) =>
    android.manifest.manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name']);

describe('a release', () => {
    const release = introspect('');
    const { android, ios } = release;

    test('asks for no permissions', () => {
        expect(permissionsOf(release)).toEqual([]);
        expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
    });

    test('keeps its data out of cloud backups', () => {
        expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
        expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    });

    test('has the scene manifest that iOS 27 needs in order to launch it', () => {
        const scenes =
            ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
        expect(scenes).toEqual([expect.objectContaining({ UISceneDelegateClassName: expect.any(String) })]);
    });

    test('does not raise Android’s keyboard on a return to the app', () => {
        expect(android.manifest.manifest.application[0].activity[0].$['android:windowSoftInputMode']).toBe(
            'stateAlwaysHidden|adjustResize'
        );
    });

    test('has room on Android for every worksheet', () => {
        expect(android.gradleProperties).toContainEqual({
            type: 'property',
            key: 'AsyncStorage_db_size_in_MB',
            value: '128'
        });
    });

    test('turns to every orientation, and shares an iPad’s screen', () => {
        expect(ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
        expect(ios.infoPlist.UIRequiresFullScreen).toBe(false);
        expect(android.manifest.manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
    });
});

test('a development build may reach Metro, and nothing more', () => {
    expect(permissionsOf(introspect('development'))).toEqual(['android.permission.INTERNET']);
});

describe('AsyncStorage, as installed', () => {
    const PACKAGE = '@react-native-async-storage/async-storage';
    const partOf = (file, pattern) => pattern.exec(readFileSync(`node_modules/${PACKAGE}/${file}`, 'utf8'))[0];

    test('does not forget a key on iOS when its file cannot be read', () => {
        expect(partOf('ios/RNCAsyncStorage.mm', /\)_getValueForKey:.*?\n}/s)).not.toMatch('removeObjectForKey');
    });

    test('neither deletes Android’s database nor throws when it fails to open', () => {
        const file = 'android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java';
        expect(partOf(file, /boolean ensureDatabase.*?\n {2}}/s)).not.toMatch(/deleteDatabase|^ *throw /m);
    });

    test('is built from that source on iOS, where Expo could otherwise link a ready-made copy', () => {
        const { configuration } = JSON.parse(execSync('npx expo-modules-autolinking resolve --platform apple --json'));
        expect(configuration.buildFromSource).toContain(PACKAGE);
    });
});
