module.exports = {
    preset: 'jest-expo',
    roots: ['src', 'scripts', 'test'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
    transformIgnorePatterns: [
        '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@reduxjs|react-redux|immer|uuid|react-error-boundary))'
    ],
    testTimeout: 60000
};
