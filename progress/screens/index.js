import { BadgesScreen } from './BadgesScreen.js';
import { GroundScreen } from './GroundScreen.js';
import { ProgressScreen } from './ProgressScreen.js';
import { RouteHistoryScreen } from './RouteHistoryScreen.js';
import { StreakScreen } from './StreakScreen.js';

export const progressTabScreens = {
  Progress: ProgressScreen,
  Streak: StreakScreen,
  Ground: GroundScreen,
  Badges: BadgesScreen,
  RouteHistory: RouteHistoryScreen,
};
