import { BadgesScreen } from './BadgesScreen.js';
import { ProgressScreen } from './ProgressScreen.js';
import { RouteHistoryScreen } from './RouteHistoryScreen.js';
import { StreakScreen } from './StreakScreen.js';

export const progressTabScreens = {
  Progress: ProgressScreen,
  Streak: StreakScreen,
  Badges: BadgesScreen,
  RouteHistory: RouteHistoryScreen,
};
