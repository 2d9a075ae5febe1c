import { LiveScreen } from './LiveScreen.js';
import { SummaryScreen } from './SummaryScreen.js';
import { UploadsScreen } from './UploadsScreen.js';

export const activityScreens = { Live: LiveScreen, Summary: SummaryScreen, Uploads: UploadsScreen };
