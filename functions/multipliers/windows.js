import { randomInt } from 'node:crypto';

import { DateTime } from 'luxon';
import { v5 as uuidV5 } from 'uuid';

import { MINUTE_MS, WINDOW_MS } from '../game/rules.js';
import { updateSchedule } from './schedule.js';

const DAYS_AHEAD = 7;
/** Windows open on this beat, which is also how often they are announced. */
export const BEAT_MINUTES = 5;
// One window falls in each part of the day, so they never overlap.
const DAY_PARTS = [
  [7, 12],
  [12, 17],
  [17, 21],
];

const windows = (db) => db.collection('multiplierWindows');

function drawWindow(city, day, [fromHour, toHour]) {
  const date = day.toISODate();
  const [from, to] = [fromHour, toHour].map((hour) => +day.set({ hour }));
  const beat = BEAT_MINUTES * MINUTE_MS;
  const startsAt = from + randomInt((to - WINDOW_MS - from) / beat + 1) * beat;
  return {
    id: uuidV5(`cobblehop:window/${city.id}/${date}/${fromHour}`, uuidV5.URL),
    cityId: city.id,
    date,
    startsAt,
    endsAt: startsAt + WINDOW_MS,
    factor: randomInt(3) ? 1.5 : 2,
    announcedAt: null,
  };
}

/** Fills in a city's coming week. Ids come from the date, so a second run adds nothing. */
export function createWindows(db, city, now) {
  const today = DateTime.fromMillis(now, { zone: city.timeZone }).startOf('day');
  const drawn = Array.from({ length: DAYS_AHEAD + 1 }, (_, days) => today.plus({ days })).flatMap(
    (day) =>
      DAY_PARTS.filter(([hour]) => +day.set({ hour }) >= now).map((part) =>
        drawWindow(city, day, part),
      ),
  );
  return updateSchedule(db, city.id, now, (scheduled) => {
    const lastEndsAt = scheduled.at(-1)?.endsAt ?? 0;
    const isNew = ({ id, startsAt }) =>
      startsAt >= lastEndsAt && !scheduled.some((window) => window.id === id);
    return [...scheduled, ...drawn.filter(isNew)];
  });
}

export async function windowsBetween(db, cityId, from, to) {
  const { docs } = await windows(db)
    .where('cityId', '==', cityId)
    .where('endsAt', '>', from)
    .where('endsAt', '<=', to + WINDOW_MS)
    .get();
  return docs.map((doc) => doc.data());
}

/** Running apps listen to their city's schedule, so setting `announcedAt` is the announcement. */
export async function announceOpenWindows({ db, now }) {
  const { docs } = await windows(db)
    .where('endsAt', '>', now)
    .where('endsAt', '<=', now + WINDOW_MS)
    .get();
  const announceWindow = ({ id, cityId }) =>
    updateSchedule(db, cityId, now, (scheduled) =>
      scheduled.map((window) =>
        window.id === id && !window.announcedAt ? { ...window, announcedAt: now } : window,
      ),
    );
  const openWindows = docs.map((snapshot) => snapshot.data());
  await Promise.all(openWindows.filter(({ announcedAt }) => !announcedAt).map(announceWindow));
}
