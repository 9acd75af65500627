const { getDefaultConfig } = require('expo/metro-config');

const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);

// The app's version is compiled into a module that is cached, and would otherwise outlive a release.
config.cacheVersion = version;

// A module is in the one bundle, but runs only when it is first used, so the keypad waits for no other screen.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true }
});

module.exports = config;
