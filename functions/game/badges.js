import { CATEGORIES } from './rules.js';

// A badge is earned when one statistic reaches its target. Statistics that end in M are metres, and
// {target} in a rule stands for that distance in the explorer's units.
const table = [
  ['first-discovery', 'First find', 'Discover a place', 'flag', 'discoveries', 1],
  ['discoveries-25', 'Curious', 'Discover 25 places', 'search', 'discoveries', 25],
  ['discoveries-100', 'Cartographer', 'Discover 100 places', 'map', 'discoveries', 100],
  ['museums-10', 'Curator', 'Discover 10 museums', 'museum', 'museum', 10],
  ['castles-3', 'Gatekeeper', 'Discover 3 castles', 'castle', 'castle', 3],
  ['palaces-3', 'Courtier', 'Discover 3 palaces', 'account-balance', 'palace', 3],
  ['parks-5', 'Park keeper', 'Discover 5 parks', 'park', 'park', 5],
  ['viewpoints-3', 'Lookout', 'Discover 3 viewpoints', 'landscape', 'viewpoint', 3],
  ['hidden-20', 'Key holder', 'Discover 20 hidden corners', 'vpn-key', 'hidden', 20],
  ['every-category', 'Full set', 'Discover all six kinds of place', 'category', 'categories', 6],
  ['one-outing-8', 'Grand tour', 'Discover 8 places in one outing', 'tour', 'mostDiscoveries', 8],
  ['streak-3', 'Warming up', 'Keep a 3-day streak', 'whatshot', 'bestStreak', 3],
  ['streak-7', 'Full week', 'Keep a 7-day streak', 'local-fire-department', 'bestStreak', 7],
  ['streak-30', 'Regular', 'Keep a 30-day streak', 'event-available', 'bestStreak', 30],
  ['walked-10', 'Stroller', 'Walk {target} in all', 'directions-walk', 'walkM', 10_000],
  ['walked-100', 'Worn soles', 'Walk {target} in all', 'hiking', 'walkM', 100_000],
  ['cycled-100', 'Century', 'Cycle {target} in all', 'directions-bike', 'bikeM', 100_000],
  ['cycled-1000', 'Chain breaker', 'Cycle {target} in all', 'pedal-bike', 'bikeM', 1_000_000],
  ['long-walk', 'Long way round', 'Walk {target} in one go', 'route', 'longestWalkM', 15_000],
  ['goals-10', 'On target', 'Meet your daily goal 10 times', 'track-changes', 'goalsMet', 10],
  ['multiplier', 'Right on time', 'Earn points in a multiplier', 'bolt', 'multipliersCaught', 1],
];

export const BADGES = table.map(([id, title, rule, icon, stat, target]) => ({
  id,
  title,
  rule,
  icon,
  stat,
  target,
}));

export const EMPTY_STATS = {
  activities: 0,
  ...Object.fromEntries([...CATEGORIES, ...BADGES.map(({ stat }) => stat)].map((key) => [key, 0])),
};

export const badgesDue = (stats, earned) =>
  BADGES.filter(({ id, stat, target }) => !earned[id] && stats[stat] >= target);
