const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');

// Each layer may import only the ones after it.
const LAYERS = ['screens', 'components', 'hooks', 'platform', 'storage', 'store', 'wording', 'scoring'];
const FIVE_WORDS = String.raw`/(\S+ ){4}\S/`;
const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'test/**'];

module.exports = defineConfig([
    { ignores: ['dist', 'dist-native', 'ios', 'android', '.expo', 'test-results'] },
    expo,
    prettier,
    {
        rules: {
            'import/order': [
                'error',
                { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'always' }
            ]
        }
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TESTS,
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-explicit-any': 'error',
            'import/no-restricted-paths': [
                'error',
                {
                    zones: LAYERS.slice(1).map((layer, index) => ({
                        target: `./src/${layer}`,
                        from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`)
                    }))
                }
            ]
        }
    },
    {
        files: ['src/**', '*.{ts,tsx}'],
        ignores: ['src/storage/**', ...TESTS],
        rules: {
            'no-restricted-imports': [
                'error',
                ...['@react-native-async-storage/async-storage', 'idb'].map((name) => ({
                    name,
                    message: 'Only src/storage stores.'
                }))
            ]
        }
    },
    {
        files: ['src/**'],
        ignores: ['src/wording/**', 'src/scoring/**', ...TESTS],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: `:matches(Literal, JSXText)[value=${FIVE_WORDS}], TemplateElement[value.raw=${FIVE_WORDS}]`,
                    message: 'A sentence belongs in src/wording.'
                }
            ]
        }
    },
    {
        files: ['src/scoring/**'],
        ignores: TESTS,
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ regex: '^(?!\\./)', message: 'Scoring runs on plain Node and imports only itself.' }] }
            ]
        }
    },
    { files: ['test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
    // Each launch loads the app's modules afresh, which an import cannot.
    { files: ['test/native/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } }
]);
