import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../functions/game/rules.js';
import { profileRef } from '../../functions/platform/paths.js';
import { sampleLegs } from '../simulator/legs.js';
import { activityInput, callerFor } from './inProcess.js';

const FIX_INTERVAL_S = 5;

// These profiles have no login. Each activity covers `fraction` of one of the world's sample routes.
const SAMPLE_FRIENDS = [
  {
    uid: 'sample-early-bird',
    displayName: 'Early Bird',
    shareLevel: 'full',
    activities: [
      { routeId: 'walk', fraction: 0.6, daysAgo: 7 },
      { routeId: 'ride', fraction: 1, daysAgo: 0 },
    ],
  },
  {
    uid: 'sample-freewheeler',
    displayName: 'Freewheeler',
    shareLevel: 'badges',
    activities: [{ routeId: 'ride', fraction: 0.5, daysAgo: 0 }],
  },
  {
    uid: 'sample-sunday-stroller',
    displayName: 'Sunday Stroller',
    shareLevel: 'level',
    activities: [{ routeId: 'walk', fraction: 1, daysAgo: 7 }],
  },
];

const SAMPLE_REQUESTER = {
  uid: 'sample-puddle-jumper',
  displayName: 'Puddle Jumper',
  shareLevel: 'level',
  activities: [],
};

function buildTrack({ legs }, fraction, endTime) {
  const steps = sampleLegs(legs[0].path[0], legs);
  const durationS = Math.floor(steps.length * fraction);
  return steps
    .slice(0, durationS)
    .map(({ lat, lon }, index) => ({
      t: endTime - (durationS - index) * 1000,
      lat,
      lon,
      accuracyM: 5,
    }))
    .filter((_, index) => index % FIX_INTERVAL_S === 0);
}

async function seedSampleExplorer(
  backend,
  { city, routes },
  { uid, displayName, shareLevel, activities },
) {
  const { timeZone } = city;
  const earlierBackend = { ...backend, now: () => backend.now() - 30 * DAY_MS };
  await callerFor(earlierBackend, uid)('createProfile', { displayName, timeZone });
  await profileRef(backend.db, uid).update({ shareLevel });

  for (const { routeId, fraction, daysAgo } of activities) {
    const route = routes[routeId];
    const track = buildTrack(route, fraction, backend.now() - daysAgo * DAY_MS);
    await callerFor(backend, uid)(
      'submitActivity',
      activityInput(track, { mode: route.mode, timeZone }),
    );
  }
}

/** Gives the `regular` login four friends, including `neighbour`, and one incoming request. */
export async function seedFriends(backend, world) {
  const explorers = [...SAMPLE_FRIENDS, SAMPLE_REQUESTER];
  await Promise.all(explorers.map((explorer) => seedSampleExplorer(backend, world, explorer)));

  const code = (await profileRef(backend.db, 'regular').get()).get('friendCode');
  const callAs = (uid, name, input) =>
    callerFor(backend, uid)(name, { requestId: randomUUID(), ...input });

  for (const profileId of ['neighbour', ...SAMPLE_FRIENDS.map(({ uid }) => uid)]) {
    await callAs(profileId, 'sendFriendRequest', { code });
    await callAs('regular', 'respondFriendRequest', { profileId, accept: true });
  }
  await callAs(SAMPLE_REQUESTER.uid, 'sendFriendRequest', { code });
}
