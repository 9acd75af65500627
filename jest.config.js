const DEVICE_TESTS = '<rootDir>/test/native/';

const sharedFor = (platform) => ({
    roots: ['src', 'scripts', 'test'],
    setupFiles: ['./test/setup.js'],
    // As Metro compiles the app, React Compiler included.
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } }
        ]
    },
    transformIgnorePatterns: [
        '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|standard-navigation|@reduxjs|react-redux|immer|uuid|react-error-boundary|yoga-layout))'
    ],
    // Jest's sandbox makes each use of a global slow.
    sandboxInjectedGlobals: ['Math', 'Number', 'BigInt', 'Boolean', 'String', 'Object', 'Array']
});

const onDevice = (platform, files) => ({
    ...sharedFor(platform),
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: [`${DEVICE_TESTS}${files}.test.ts`],
    setupFiles: ['./test/setup.js', 'react-native-gesture-handler/jestSetup', './test/native/setup.js'],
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
        {
            ...sharedFor('ios'),
            displayName: 'logic',
            testPathIgnorePatterns: [DEVICE_TESTS],
            transformIgnorePatterns: ['/node_modules/(?!p-timeout)']
        },
        onDevice('ios', '*'),
        onDevice('android', '{acceptance,layout,platform}')
    ]
};
