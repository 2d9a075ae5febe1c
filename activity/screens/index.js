import { LiveScreen } from './LiveScreen.js';
import { RouteScreen } from './RouteScreen.js';
import { SummaryScreen } from './SummaryScreen.js';
import { UploadsScreen } from './UploadsScreen.js';

export const activityScreens = {
  Live: LiveScreen,
  Route: RouteScreen,
  Summary: SummaryScreen,
  Uploads: UploadsScreen,
};
