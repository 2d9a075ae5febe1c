import { withClockCorrection } from '../tracks/clockCorrection.js';
import { settleAbandonedDiscoveries } from './abandonedDiscoveries.js';
import { submitActivity } from './submitActivity.js';

export const activities = {
  callables: { submitActivity: withClockCorrection(submitActivity) },
  schedules: {
    settleAbandonedDiscoveries: {
      options: { schedule: '43 3 * * *', timeoutSeconds: 540 },
      run: settleAbandonedDiscoveries,
    },
  },
};
