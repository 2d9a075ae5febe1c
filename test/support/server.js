import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { activityInput, callerFor } from '../../dev/seed/inProcess.js';
import { openWindowNow } from '../../dev/seed/windows.js';
import { placeIdOf } from '../../functions/cities/placeId.js';
import { publishCity } from '../../functions/cities/publish.js';
import { boundsOf } from '../../functions/game/geo.js';
import { encodeTrack } from '../../functions/game/trackCodec.js';
import { openProject } from '../../functions/platform/admin.js';
import { profileRef } from '../../functions/platform/paths.js';

export const TOWN_SQUARE = { lat: 50, lon: 10 };
/** A Wednesday, 10:00 in Berlin. */
export const MORNING = Date.UTC(2027, 1, 3, 9);

let lastNode = 0;

export function placeAt(position, overrides) {
  const osmRef = overrides?.osmRef ?? `node/${(lastNode += 1)}`;
  return {
    id: placeIdOf(osmRef),
    osmRef,
    name: `Museum at ${osmRef}`,
    category: 'museum',
    lat: position.lat,
    lon: position.lon,
    history: 'Built for a test.',
    ...overrides,
  };
}

/** An explorer who calls the real handlers in-process. Uploading moves the clock past the track. */
export function explorerOn(server, uid) {
  const ref = profileRef(server.db, uid);
  const call = callerFor(server, uid);
  const after = (points) => points.length && server.passTime?.(points.at(-1).t);
  return {
    uid,
    ref,
    call,
    profile: async () => (await ref.get()).data(),
    list: async (collection) => (await ref.collection(collection).get()).docs.map((d) => d.data()),
    submit(points, overrides) {
      after(points);
      return call('submitActivity', activityInput(points, overrides));
    },
    confirm(activityId, place, points, overrides) {
      after(points);
      const arrival = { activityId, placeId: place.id, mode: 'walk', track: encodeTrack(points) };
      return call('confirmDiscovery', { requestId: randomUUID(), ...arrival, ...overrides });
    },
  };
}

/** An empty project of its own on the emulators, with a clock that the test moves through `time`. */
export function openServer(time = MORNING) {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const server = {
    ...openProject(projectId),
    projectId,
    time,
    now: () => server.time,
    passTime(t) {
      server.time = Math.max(server.time, Math.ceil(t));
    },
    async addExplorer(displayName = 'Tester', timeZone = 'Europe/Berlin') {
      const explorer = explorerOn(server, randomUUID());
      await explorer.call('createProfile', { displayName, timeZone });
      return explorer;
    },
    /** A city around TOWN_SQUARE, without the random multiplier windows that a real one gets. */
    async addCity(places, overrides) {
      const bounds = boundsOf([TOWN_SQUARE], 10_000);
      const city = { name: 'Testwick', timeZone: 'Europe/Berlin', bounds, places, ...overrides };
      const { cityId } = await publishCity(server.db, city, server.time);
      await clearWindows(server.db);
      return { ...city, id: cityId };
    },
    openWindow: (city, factor, startsAt) => openWindowNow(server.db, city, factor, startsAt),
  };
  return server;
}

export const clearWindows = (db) =>
  Promise.all(
    ['multiplierWindows', 'multiplierSchedules'].map((id) => db.recursiveDelete(db.collection(id))),
  );

export const assertRefused = (promise, reason) =>
  assert.rejects(promise, { name: 'Refusal', reason });

export async function assertLedgerBalances(explorer) {
  const [profile, ledger] = await Promise.all([explorer.profile(), explorer.list('ledger')]);
  const sum = (field) => ledger.reduce((total, entry) => total + entry[field], 0);
  assert.deepEqual(
    [profile.totalPoints, profile.spendablePoints],
    [sum('total'), sum('spendable')],
  );
}
