const { getDefaultConfig } = require('expo/metro-config');

const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);

// The app's version is compiled into a module that is cached, and would otherwise outlive a release.
config.cacheVersion = version;

// A module runs when it is first used, not at launch, so the keypad waits for no other screen.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true }
});

module.exports = config;
