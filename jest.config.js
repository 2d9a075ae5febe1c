// Packages that publish only ES modules or untranspiled source, which Jest cannot load as they are.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@firebase',
  '@formatjs',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  'cheap-ruler',
  'expo',
  'firebase',
  'flatbush',
  'flatqueue',
  'intl-messageformat',
  'kdbush',
  'p-limit',
  'pbf',
  'react-native',
  'standard-navigation',
  'supercluster',
  'yocto-queue',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/*.test.js'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/phone/support/setup.js',
    '<rootDir>/test/phone/support/nativeModules.js',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  clearMocks: true,
});

// With a cold cache, Babel transforms React Native's lazily loaded modules inside a test.
export default { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
