import { categories, colors } from './theme.js';

const COLORS_BY_STAT = {
  bestStreak: colors.caution,
  walkM: colors.link,
  bikeM: colors.link,
  longestWalkM: colors.link,
  cobbles: colors.ground,
  activeDays: colors.caution,
  weekendDays: colors.caution,
  distanceM: colors.link,
  longestM: colors.link,
  places: colors.link,
  parks: categories.park.color,
  multipliersCaught: colors.points,
};

export const getBadgeColor = ({ stat }) =>
  categories[stat]?.color ?? COLORS_BY_STAT[stat] ?? colors.goText;
