const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo's import transform emits a getter per export and copies its helpers into each module.
// Babel's, which is React Native's default, gives smaller bytecode. See docs/release.md.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
