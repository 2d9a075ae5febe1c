import { listCities } from '../platform/listCities.js';
import { announceOpenWindows, BEAT_MINUTES, createWindows } from './windows.js';

export const multipliers = {
  schedules: {
    createMultiplierWindows: {
      options: { schedule: '17 2 * * *', timeoutSeconds: 540 },
      async run({ db, now }) {
        for (const city of await listCities(db)) await createWindows(db, city, now);
      },
    },
    announceMultiplierWindows: {
      options: { schedule: `*/${BEAT_MINUTES} * * * *` },
      run: announceOpenWindows,
    },
  },
};
