const { CodeGenerator, withSettingsGradle } = require('expo/config-plugins');

/** Links watch/modules/wear-link on Android. Autolinking does not search that directory by default. */
module.exports = function withWearLink(config) {
  return withSettingsGradle(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: "expoAutolinking.searchPaths = [new File(rootDir, '../watch/modules').canonicalPath]",
      tag: 'wear-link',
      anchor: /expoAutolinking\.useExpoModules\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
