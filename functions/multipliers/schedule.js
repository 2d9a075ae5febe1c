import { isDeepStrictEqual } from 'node:util';

import { DAY_MS } from '../game/rules.js';

// A city's schedule is one document with a copy of its windows from a day ago on, in order. Phones
// and the nightly job read it in place of a document per window.

export const getScheduleRef = (db, cityId) => db.collection('multiplierSchedules').doc(cityId);

export const queryScheduledWindows = (db, cityId, now) =>
  db
    .collection('multiplierWindows')
    .where('cityId', '==', cityId)
    .where('endsAt', '>', now - DAY_MS);

/**
 * The only writer of windows. Replaces the city's scheduled windows with `getNewWindows(windows)`,
 * which must not mutate them, in the schedule and in each window's own document.
 */
export function updateSchedule(db, cityId, now, getNewWindows) {
  const scheduleRef = getScheduleRef(db, cityId);
  const getWindowRef = ({ id }) => db.collection('multiplierWindows').doc(id);

  async function readWindowDocuments(transaction) {
    const { docs } = await transaction.get(queryScheduledWindows(db, cityId, now));
    return docs.map((snapshot) => snapshot.data());
  }

  return db.runTransaction(async (transaction) => {
    const schedule = (await transaction.get(scheduleRef)).data();
    const oldWindows = schedule?.windows ?? (await readWindowDocuments(transaction));
    const newWindows = getNewWindows(oldWindows);

    for (const window of oldWindows) {
      if (!newWindows.some(({ id }) => id === window.id)) transaction.delete(getWindowRef(window));
    }
    for (const window of newWindows) {
      if (!oldWindows.includes(window)) transaction.set(getWindowRef(window), window);
    }
    const windows = newWindows
      .filter(({ endsAt }) => endsAt > now - DAY_MS)
      .sort((a, b) => a.startsAt - b.startsAt);
    if (!isDeepStrictEqual(schedule, { windows })) transaction.set(scheduleRef, { windows });
  });
}
