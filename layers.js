// Import order of the product's directories, enforced by eslint.config.js. Each list runs from the
// top layer to the bottom one. A path may import itself and the layers below it, but no other path
// in its own layer. ESLint refuses every file under a path that is not listed.

export const APP_LAYERS = [
  ['shell'],
  ['account', 'activity', 'album', 'friends', 'map', 'progress', 'rewards', 'watch'],
  ['ui'],
  ['services/index.js', 'services/hooks'],
  ['services/account', 'services/migrations'],
  ['services/ground', 'services/guide', 'services/photos', 'services/streak', 'services/vouchers'],
  ['services/history', 'services/scoring'],
  ['services/discoveries'],
  ['services/recorder'],
  ['services/multipliers'],
  ['services/places', 'services/profile'],
  ['services/platform'],
  ['services/diagnostics', 'services/records'],
];

/** Pure modules for the app, its drivers and the operator. They may import only functions/game. */
export const LIBRARY_LAYERS = [['i18n', 'planner']];

export const SERVER_LAYERS = [
  ['functions/index.js'],
  ['functions/deploy.js'],
  ['functions/subjects.js'],
  ['functions/account'],
  ['functions/friends', 'functions/history', 'functions/photos', 'functions/reports'],
  ['functions/activities', 'functions/rewards'],
  ['functions/discoveries', 'functions/ground'],
  ['functions/cities', 'functions/profiles', 'functions/tracks'],
  ['functions/multipliers'],
  ['functions/platform', 'functions/records'],
  ['functions/game'],
];
