import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

import { i18nPlugin } from './dev/i18n/eslintPlugin.js';
import { APP_LAYERS, LIBRARY_LAYERS, SERVER_LAYERS } from './layers.js';

const app = APP_LAYERS.flat();
const libraries = LIBRARY_LAYERS.flat();
const server = SERVER_LAYERS.flat();
const product = ['index.js', 'drivers', ...app, ...libraries, ...server, 'operator'];
const tooling = ['dev', 'test', 'bench'];
const belowApp = [...libraries, 'functions/game', 'assets', 'node_modules'];

const createGlobs = (paths) =>
  paths.map((path) => (path.endsWith('.js') ? path : `${path}/**/*.js`));

/** Restricts each path in `layers` to importing itself, the lower layers and `basePaths`. */
const createZones = (layers, basePaths) =>
  layers.flatMap((layer, index) =>
    layer.map((target) => ({
      target,
      from: '.',
      except: [target, ...layers.slice(index + 1).flat(), ...basePaths],
      message: `${target} may import only the layers below it in layers.js.`,
    })),
  );

const zones = [
  ...createZones([['index.js']], ['drivers', ...app, ...belowApp]),
  ...createZones(
    [['drivers']],
    ['ui/theme.js', 'services/diagnostics', 'services/platform/eventEmitter.js', ...belowApp],
  ),
  ...createZones(APP_LAYERS, belowApp),
  ...createZones(LIBRARY_LAYERS, ['functions/game', 'node_modules']),
  ...createZones([['operator']], ['drivers/settings.js', ...libraries, ...server, 'node_modules']),
  ...createZones(SERVER_LAYERS, ['functions/node_modules']),
];

const deviceModules = {
  regex:
    '^(firebase|@firebase/|@react-native-async-storage/|react-native-maps|expo$|expo-(?!font|status-bar))',
  message: 'Only a driver talks to Firebase or the device.',
};

const developmentBranch = {
  selector: 'Identifier[name=/^__DEV__$|^NODE_ENV$|emulator/i]',
  message: 'Product code is the same in development. Hand a stand-in in from dev/.',
};

// Node and Chromium have all of these, so no test would fail on them.
const missingInHermes = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

const iteratorHelper = {
  selector: [
    'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
    '[object.callee.property.name=/^(entries|keys|matchAll|values)$/]',
    '[object.callee.object.name!="Object"]',
  ].join(''),
  message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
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
    files: createGlobs(product),
    rules: {
      'no-restricted-syntax': ['error', developmentBranch],
    },
  },
  {
    files: createGlobs([...app, ...libraries, 'functions/game']),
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
  {
    files: ['*/**/*.{js,cjs,mjs}'],
    ignores: [...product, ...tooling, 'plugins'].flatMap((path) => [path, `${path}/**`]),
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Program',
          message: 'This file is in no layer. Add its directory to layers.js.',
        },
      ],
    },
  },
  {
    files: createGlobs(['index.js', 'drivers', ...app, ...libraries, 'functions/game']),
    rules: {
      'import/no-extraneous-dependencies': [
        'error',
        { packageDir: import.meta.dirname, devDependencies: false },
      ],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': ['error', developmentBranch, iteratorHelper],
    },
  },
  {
    files: createGlobs([...app, 'drivers', 'i18n']),
    plugins: { i18n: i18nPlugin },
    rules: { 'i18n/no-bare-text': 'error', 'i18n/static-messages': 'error' },
  },
  { files: createGlobs([...tooling, 'operator']), rules: { 'no-console': 'off' } },
  { files: createGlobs(['test']), rules: { 'max-lines-per-function': 'off' } },
  { files: createGlobs(['test/phone']), languageOptions: { globals: globals.jest } },
]);
