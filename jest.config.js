const DEVICE_TESTS = '<rootDir>/test/native/';

const shared = {
    roots: ['src', 'scripts', 'test'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['./test/setup.js'],
    transformIgnorePatterns: [
        '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|standard-navigation|@reduxjs|react-redux|immer|uuid|react-error-boundary|yoga-layout))'
    ]
};

const onDevice = (platform) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`${DEVICE_TESTS}*.test.ts`],
    setupFiles: [...shared.setupFiles, 'react-native-gesture-handler/jestSetup', './test/native/setup.js'],
    // Its compiled copy is built without worklets, and warns of that.
    moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
            'react-native-gesture-handler/src/components/ReanimatedSwipeable'
    }
});

module.exports = {
    // With an empty cache, a device's first test compiles all of React Native.
    testTimeout: 300000,
    projects: [
        { ...shared, displayName: 'logic', preset: 'jest-expo', testPathIgnorePatterns: [DEVICE_TESTS] },
        onDevice('ios'),
        onDevice('android')
    ]
};
