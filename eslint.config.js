import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const features = ['account', 'map', 'activity', 'album', 'progress', 'friends', 'rewards', 'watch'];
const tooling = ['dev', 'test', 'bench'];
const aboveDrivers = ['shell', ...features, 'services', 'ui'];
const product = [...aboveDrivers, 'drivers', 'functions', 'operator'];
const inside = (folders) => folders.map((folder) => `${folder}/**/*.js`);

/** Imports point one way: entry, shell, features, services and ui, functions/game. */
const zones = [
  { target: [...product, 'index.js'], from: tooling },
  { target: aboveDrivers, from: ['drivers', 'operator'] },
  { target: [...aboveDrivers, 'drivers'], from: 'functions', except: ['./game'] },
  ...features.map((target) => ({
    target,
    from: ['shell', ...features.filter((other) => other !== target)],
  })),
  { target: ['services', 'ui', 'drivers'], from: ['shell', ...features] },
  { target: 'functions', from: [...aboveDrivers, 'drivers', 'operator'] },
  { target: 'functions/game', from: 'functions', except: ['./game', './node_modules'] },
];

const deviceModules = {
  regex:
    '^(firebase|@firebase/|@react-native-async-storage/|react-native-(maps|watch)|expo$|expo-(?!font|status-bar))',
  message: 'Only a driver talks to Firebase or the device.',
};

export default defineConfig([
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'android', 'ios']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      'max-lines': ['warn', { max: 300, skipBlankLines: true, skipComments: true }],
      'max-lines-per-function': ['warn', { max: 120, skipBlankLines: true, skipComments: true }],
      'max-depth': ['warn', 4],
      complexity: ['warn', 20],
      'no-console': ['warn', { allow: ['warn', 'error'] }],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import/no-restricted-paths': ['error', { zones, basePath: import.meta.dirname }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [...inside(product), 'index.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^__DEV__$|^NODE_ENV$|emulator/i]',
          message: 'Product code is the same in development. Hand a stand-in in from dev/.',
        },
      ],
    },
  },
  {
    files: inside([...aboveDrivers, 'functions/game']),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [deviceModules],
          paths: [{ name: 'react-native', importNames: ['Alert', 'AppState', 'Linking', 'Share'] }],
        },
      ],
    },
  },
  { files: inside([...tooling, 'operator']), rules: { 'no-console': 'off' } },
  { files: inside(['test']), rules: { 'max-lines-per-function': 'off' } },
  { files: inside(['test/phone']), languageOptions: { globals: globals.jest } },
]);
