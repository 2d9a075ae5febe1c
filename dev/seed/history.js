import { addDays } from '../../functions/game/calendar.js';
import { distanceToPlace } from '../../functions/game/reach.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/game/rules.js';
import { markerOf } from '../../functions/game/tiles.js';
import { localDate } from '../../functions/profiles/localDate.js';
import { sampleLegs } from '../simulator/legs.js';
import { createLoopPlanner } from './historyRoutes.js';
import { activityInput, callerFor } from './inProcess.js';
import { openWindowNow } from './windows.js';

const FIX_INTERVAL_S = 4;

// An entry has either `km` and `kmh` for a planned loop, or the `routeName` of one of `world.routes`.
// `factor` opens a multiplier window during the activity.
const ENTRIES_BY_UID = {
  regular: [
    { daysAgo: 21, hour: 18.2, mode: 'walk', km: 1.8, kmh: 4.6 },
    { daysAgo: 20, hour: 12.4, mode: 'walk', km: 3.2, kmh: 4.9 },
    { daysAgo: 19, hour: 17.6, mode: 'bike', km: 6, kmh: 15 },
    { daysAgo: 18, hour: 8.1, mode: 'walk', km: 2, kmh: 5.3 },
    { daysAgo: 17, hour: 18.7, mode: 'walk', km: 3.6, kmh: 4.7 },
    { daysAgo: 15, hour: 10.3, mode: 'walk', km: 5.5, kmh: 4.4 },
    { daysAgo: 14, hour: 15.1, mode: 'bike', km: 11, kmh: 17 },
    { daysAgo: 13, hour: 12.6, mode: 'walk', km: 1.5, kmh: 5.1 },
    { daysAgo: 12, hour: 17.9, mode: 'walk', km: 3.3, kmh: 4.8 },
    { daysAgo: 11, hour: 7.8, mode: 'bike', km: 5, kmh: 18 },
    { daysAgo: 9, hour: 18.4, mode: 'walk', km: 2.2, kmh: 4.5 },
    { daysAgo: 8, hour: 11.2, mode: 'walk', km: 6.4, kmh: 4.6 },
    { daysAgo: 7, hour: 14.3, mode: 'bike', km: 9, kmh: 16 },
    { daysAgo: 6, hour: 8.3, mode: 'walk', km: 1.6, kmh: 5.4 },
    { daysAgo: 6, hour: 18.1, mode: 'walk', km: 2, kmh: 4.7 },
    { daysAgo: 5, hour: 17.3, mode: 'walk', km: 3.8, kmh: 4.9, factor: 2 },
    { daysAgo: 4, hour: 12.2, mode: 'walk', km: 2.1, kmh: 5 },
    { daysAgo: 3, hour: 16.8, mode: 'bike', km: 7, kmh: 17 },
    { daysAgo: 2, hour: 17.4, mode: 'bike', routeName: 'rideWithCar' },
    { daysAgo: 1, hour: 18.3, mode: 'walk', km: 4.2, kmh: 4.8 },
    { daysAgo: 0, hour: 7.7, mode: 'walk', km: 1.5, kmh: 5.2 },
  ],
  neighbour: [
    { daysAgo: 12, hour: 16.2, mode: 'walk', km: 2, kmh: 4.4 },
    { daysAgo: 9, hour: 9.4, mode: 'bike', km: 6, kmh: 16 },
    { daysAgo: 7, hour: 13.1, mode: 'walk', km: 3.1, kmh: 4.7 },
    { daysAgo: 3, hour: 17.8, mode: 'walk', km: 1.8, kmh: 5 },
    { daysAgo: 1, hour: 12.7, mode: 'bike', km: 4, kmh: 15 },
    { daysAgo: 0, hour: 7.2, mode: 'walk', km: 1.2, kmh: 5.1 },
  ],
};

async function findNearestMuseum(db, home) {
  const { docs } = await db.collection('places').where('category', '==', 'museum').get();
  return docs
    .map((doc) => markerOf(doc.data()))
    .toSorted((a, b) => distanceToPlace(a, home) - distanceToPlace(b, home))[0];
}

/** Every UTC offset is a multiple of 15 minutes, and at most 14 hours. */
function findLocalMidnight(date, timeZone) {
  let timeMs = Date.parse(date) - 14 * HOUR_MS;
  while (localDate(timeMs, timeZone) < date) timeMs += 15 * MINUTE_MS;
  return timeMs;
}

function createFixes(steps, startTimeMs) {
  return steps
    .map(({ lat, lon }, second) => ({ t: startTimeMs + second * 1000, lat, lon, accuracyM: 6 }))
    .filter((_, second) => second % FIX_INTERVAL_S === 0);
}

export async function submitEntry(backend, { city }, uid, { daysAgo, hour, mode, legs, factor }) {
  const { timeZone } = city;
  const steps = sampleLegs(legs[0].path[0], legs);
  const date = addDays(localDate(backend.now(), timeZone), -daysAgo);
  const plannedStartMs = findLocalMidnight(date, timeZone) + Math.round(hour * HOUR_MS);
  // Today's activity is moved earlier if it would otherwise end in the future.
  const startTimeMs = Math.min(plannedStartMs, backend.now() - steps.length * 1000);
  const fixes = createFixes(steps, startTimeMs);

  if (factor) await openWindowNow(backend.db, city, factor, startTimeMs + 20 * MINUTE_MS);
  const callAtEndTime = callerFor({ ...backend, now: () => fixes.at(-1).t }, uid);
  await callAtEndTime('submitActivity', activityInput(fixes, { mode, timeZone }));
}

/** Submits the test logins' past activities to the real scoring code. */
export async function seedHistory(backend, world) {
  // The nearest museum stays undiscovered, so every login can try a reveal on its first walk.
  const planLoop = createLoopPlanner(world, await findNearestMuseum(backend.db, world.home));

  const planEntry = ({ routeName, km, kmh, ...entry }, index, entries) => ({
    ...entry,
    legs: routeName
      ? world.routes[routeName].legs
      : [{ kmh, path: planLoop(km * 1000, (index + 1) / entries.length) }],
  });

  await Promise.all(
    Object.entries(ENTRIES_BY_UID).map(async ([uid, entries]) => {
      for (const entry of entries.map(planEntry)) await submitEntry(backend, world, uid, entry);
    }),
  );
}
