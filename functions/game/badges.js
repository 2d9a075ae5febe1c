import { CATEGORIES } from './rules.js';

// A badge is earned when one statistic reaches its target. Statistics that end in M are metres.
// Titles and rules are in i18n/badges.js.
const table = [
  ['first-discovery', 'flag', 'discoveries', 1],
  ['discoveries-25', 'search', 'discoveries', 25],
  ['discoveries-100', 'map', 'discoveries', 100],
  ['museums-10', 'museum', 'museum', 10],
  ['castles-3', 'castle', 'castle', 3],
  ['palaces-3', 'account-balance', 'palace', 3],
  ['parks-5', 'park', 'park', 5],
  ['viewpoints-3', 'landscape', 'viewpoint', 3],
  ['hidden-20', 'vpn-key', 'hidden', 20],
  ['every-category', 'category', 'categories', 6],
  ['one-outing-8', 'tour', 'mostDiscoveries', 8],
  ['streak-3', 'whatshot', 'bestStreak', 3],
  ['streak-7', 'local-fire-department', 'bestStreak', 7],
  ['streak-30', 'event-available', 'bestStreak', 30],
  ['walked-10', 'directions-walk', 'walkM', 10_000],
  ['walked-100', 'hiking', 'walkM', 100_000],
  ['cycled-100', 'directions-bike', 'bikeM', 100_000],
  ['cycled-1000', 'pedal-bike', 'bikeM', 1_000_000],
  ['long-walk', 'route', 'longestWalkM', 15_000],
  ['goals-10', 'track-changes', 'goalsMet', 10],
  ['multiplier', 'bolt', 'multipliersCaught', 1],
  ['city-half', 'location-city', 'cityPercent', 50],
  ['city-all', 'emoji-events', 'cityPercent', 100],
  ['cobbles-100', 'hexagon', 'cobbles', 100],
  ['cobbles-1000', 'hive', 'cobbles', 1000],
  ['cobbles-10000', 'public', 'cobbles', 10_000],
  ['weeks-1', 'task-alt', 'wholeWeeks', 1],
  ['weeks-10', 'verified', 'wholeWeeks', 10],
  ['weeks-52', 'workspace-premium', 'wholeWeeks', 52],
];

export const BADGES = table.map(([id, icon, stat, target]) => ({ id, icon, stat, target }));

export const EMPTY_STATS = {
  activities: 0,
  ...Object.fromEntries([...CATEGORIES, ...BADGES.map(({ stat }) => stat)].map((key) => [key, 0])),
};

export const badgesDue = (stats, earned) =>
  BADGES.filter(({ id, stat, target }) => !earned[id] && stats[stat] >= target);
