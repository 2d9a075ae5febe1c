const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// In a debug build, expo-dev-client creates the host after a bundle is chosen.
const START_HOST = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default())
#endif`;

/**
 * Runs the JavaScript bundle at launch. With the scene life cycle, Expo starts it only when a scene
 * connects, and a background launch connects none. A scene that connects later reuses the host.
 */
module.exports = function withIosBackgroundLaunch(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: START_HOST,
      tag: 'background-launch',
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
