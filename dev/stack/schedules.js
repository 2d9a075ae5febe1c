import { setInterval as every } from 'node:timers/promises';

import { HOUR_MS, MINUTE_MS } from '../../functions/game/rules.js';
import { schedules } from '../../functions/subjects.js';

// The emulators keep no cron clock. Every job is safe to run early, so one that isn't due every few
// minutes simply runs each hour.
function beatOf({ schedule }) {
  const minutes = /^\*\/(\d+) /.exec(schedule)?.[1];
  return minutes ? minutes * MINUTE_MS : HOUR_MS;
}

/** Runs the scheduled functions as the dev clock passes their times. Never returns. */
export async function runSchedules(backend) {
  const lastBeat = {};
  for await (const jobs of every(1000, Object.entries(schedules))) {
    for (const [name, { options, run }] of jobs) {
      const now = backend.now();
      const beat = Math.floor(now / beatOf(options));
      if (beat !== lastBeat[name]) await run({ ...backend, now }).catch(console.error);
      lastBeat[name] = beat;
    }
  }
}
