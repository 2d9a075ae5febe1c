const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

// functions/game must resolve its libraries to the app's copies, or each would be bundled twice.
config.resolver.blockList = [
  config.resolver.blockList,
  /(?<!firebase)[\\/]functions[\\/]node_modules[\\/]/,
].flat();

module.exports = config;
