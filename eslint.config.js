const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const layerZones = require('./eslint.layers');

const FIREBASE = { regex: '^firebase(/|$)', message: 'Only src/lib/firebase imports Firebase.' };
const SERVER_PACKAGES = {
  group: ['node:*', 'firebase-admin', 'firebase-functions'],
  message: 'The app runs on phones.',
};
const UI_PACKAGES = {
  group: ['react', 'react-*', 'expo', 'expo-*', 'zustand'],
  message: 'src/domain is shared with the functions.',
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
    settings: {
      // A string replaces Expo's Node resolver, which tries 35 extensions for every aliased import.
      'import/resolver': 'typescript',
      // Otherwise the import rules parse every dependency, and resolve each path again after 30 s.
      'import/ignore': ['node_modules'],
      'import/cache': { lifetime: 300 },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      // tsc checks imported names, in a fraction of the time.
      'import/namespace': 'off',
    },
  },
  // Nothing imports a test file, so it cannot be in a cycle. The rule would walk the import graph for each one.
  { ignores: ['**/*.{test,spec}.*'], rules: { 'import/no-cycle': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['test/**'], [SYNCHRONOUS_SPAWN]),
  restrictImports(['src/**'], [FIREBASE, SERVER_PACKAGES]),
  restrictImports(['src/lib/firebase/**', 'src/types/**'], [SERVER_PACKAGES]),
  restrictImports(['src/domain/**'], [FIREBASE, SERVER_PACKAGES, UI_PACKAGES]),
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
          message: 'Declare the query in a queries.ts, which the index test reads.',
        },
      ],
    },
  },
]);
