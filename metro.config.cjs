const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo's import transform emits a getter per export and copies its helpers into each module.
// Babel's, which is React Native's default, gives 0.22 MB less bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// functions/game must resolve its libraries to the app's copies, or each would be bundled twice.
config.resolver.blockList = [
  config.resolver.blockList,
  /(?<!firebase)[\\/]functions[\\/]node_modules[\\/]/,
].flat();

module.exports = config;
