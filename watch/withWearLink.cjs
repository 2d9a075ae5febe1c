const { CodeGenerator, withPodfile, withSettingsGradle } = require('expo/config-plugins');

function addGradleSearchPath(modConfig) {
  modConfig.modResults.contents = CodeGenerator.mergeContents({
    src: modConfig.modResults.contents,
    newSrc: "expoAutolinking.searchPaths = [new File(rootDir, '../watch/modules').canonicalPath]",
    tag: 'wear-link',
    anchor: /expoAutolinking\.useExpoModules\(\)/,
    offset: 0,
    comment: '//',
  }).contents;
  return modConfig;
}

function addPodfileSearchPath(modConfig) {
  modConfig.modResults.contents = modConfig.modResults.contents.replace(
    /use_expo_modules!$/m,
    "use_expo_modules!(searchPaths: [File.expand_path('../watch/modules', __dir__)])",
  );
  return modConfig;
}

/** Links watch/modules/wear-link. Autolinking does not search that directory by default. */
module.exports = function withWearLink(config) {
  return withPodfile(withSettingsGradle(config, addGradleSearchPath), addPodfileSearchPath);
};
