const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const FIREBASE = { regex: '^firebase(/|$)', message: 'Only src/core/repositories imports Firebase.' };
const SERVER_PACKAGES = {
  group: ['node:*', 'firebase-admin', 'firebase-functions'],
  message: 'The app runs on phones.',
};
const UI_PACKAGES = {
  group: ['react', 'react-*', 'expo', 'expo-*', 'zustand'],
  message: 'Models are shared with the functions.',
};

const SYNCHRONOUS_SPAWN = {
  group: ['node:child_process'],
  importNamePattern: 'Sync$',
  message: 'A synchronous spawn blocks the test timeout. Use runProgram.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/functions/lib', '**/.expo', '.local', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.ts', './src', './functions', './scripts'],
              from: ['./dev', './test', './bench'],
            },
            { target: './src', from: './functions' },
            { target: './functions', from: './src', except: ['./core/models', './core/ports'] },
            { target: './src/core/models', from: './src', except: ['./core/models'] },
            { target: './src/core', from: ['./src/app', './src/components', './src/features'] },
            { target: './src/components', from: './src/features' },
            { target: ['./src/components', './src/features'], from: './src/core/repositories' },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['test/**'], [SYNCHRONOUS_SPAWN]),
  restrictImports(['src/**'], [FIREBASE, SERVER_PACKAGES]),
  restrictImports(['src/core/repositories/**', 'src/types/**'], [SERVER_PACKAGES]),
  restrictImports(['src/core/models/**'], [FIREBASE, SERVER_PACKAGES, UI_PACKAGES]),
  {
    files: ['src/**'],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'crypto',
        'Buffer',
        '__DEV__',
      ],
    },
  },
  {
    files: ['functions/src/**'],
    ignores: ['functions/src/database/Reader.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'where',
          message: 'Declare the query in database/queries.ts, which the index test reads.',
        },
      ],
    },
  },
]);
