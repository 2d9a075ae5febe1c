const WATCH_PLUGINS = [
  ['@bacons/apple-targets', { root: './watch', match: 'apple' }],
  './watch/withWearLink.cjs',
  './watch/withWearIdentity.cjs',
];

/** Adds the watchOS target and the Wear OS link to the Expo `config` if EXPO_PUBLIC_WATCH is "on". */
function applyWatchConfig(config) {
  if (process.env.EXPO_PUBLIC_WATCH !== 'on') return config;
  return { ...config, plugins: [...config.plugins, ...WATCH_PLUGINS] };
}

module.exports = { applyWatchConfig };
