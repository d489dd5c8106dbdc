const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_SOURCES = ['./index.ts', './app', './components', './constants', './lib', './modules'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'ios/', 'android/', 'expo-env.d.ts'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: APP_SOURCES, from: ['./dev', './test', './e2e', './scripts'] },
            { target: ['./components', './lib'], from: './app' },
            { target: ['./lib/catalog', './lib/records', './lib/services'], from: './components' },
            { target: './lib/domain', from: ['./components', './constants'] },
            { target: './lib/domain', from: './lib', except: ['./domain'] },
            {
              target: ['./app', './components', './lib/{catalog,records,services}/**'],
              from: ['./lib/native', './modules'],
              message: 'Only index.ts imports native bindings. Use useServices().',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['lib/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'node:*'] }],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
  {
    files: ['app/**', 'components/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'A double tap would open the screen twice. Use router.navigate.',
        },
      ],
    },
  },
  // A jest.mock factory is hoisted above the imports, so it has to use require().
  {
    files: ['test/**', 'e2e/screenshots.spec.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
]);
