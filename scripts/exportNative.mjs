// Exports the iOS and Android bundles, compiled to the Hermes bytecode that a device runs.
import { execSync } from 'node:child_process';

const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
if (!hasCompiler)
    console.log('React Native ships no Hermes compiler for Linux on Arm, so the bundles stay JavaScript.');

execSync(
    `expo export --platform ios --platform android --output-dir dist-native${hasCompiler ? '' : ' --no-bytecode'}`,
    {
        stdio: 'inherit',
        env: { ...process.env, EXPO_OFFLINE: '1' }
    }
);
