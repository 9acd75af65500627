module.exports = {
    presets: ['babel-preset-expo'],
    // Jest has no `import()` of its own.
    env: { test: { plugins: ['dynamic-import-node'] } }
};
