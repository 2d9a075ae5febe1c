import { DAY_MS } from '../../functions/game/rules.js';
import { profileRef } from '../../functions/platform/paths.js';
import { submitEntry } from './history.js';
import { addRequestId, callerFor } from './inProcess.js';

// These profiles have no login. `routeName` is a key of `world.routes`.
const SAMPLE_FRIENDS = [
  {
    uid: 'sample-early-bird',
    displayName: 'Early Bird',
    shareLevel: 'full',
    activities: [
      { routeName: 'walk', daysAgo: 7, hour: 8 },
      { routeName: 'ride', daysAgo: 0, hour: 8 },
    ],
  },
  {
    uid: 'sample-freewheeler',
    displayName: 'Freewheeler',
    shareLevel: 'badges',
    activities: [{ routeName: 'ride', daysAgo: 0, hour: 8 }],
  },
  {
    uid: 'sample-sunday-stroller',
    displayName: 'Sunday Stroller',
    shareLevel: 'level',
    activities: [{ routeName: 'walk', daysAgo: 7, hour: 8 }],
  },
];

const SAMPLE_REQUESTER = {
  uid: 'sample-puddle-jumper',
  displayName: 'Puddle Jumper',
  shareLevel: 'level',
  activities: [],
};

async function seedSampleExplorer(backend, world, { uid, displayName, shareLevel, activities }) {
  const { timeZone } = world.city;
  const earlierBackend = { ...backend, now: () => backend.now() - 30 * DAY_MS };
  await callerFor(earlierBackend, uid)('createProfile', { displayName, timeZone });
  await profileRef(backend.db, uid).update({ shareLevel });

  for (const { routeName, daysAgo, hour } of activities) {
    const { mode, legs } = world.routes[routeName];
    await submitEntry(backend, world, uid, { daysAgo, hour, mode, legs });
  }
}

/** Gives the `regular` login four friends, including `neighbour`, and one incoming request. */
export async function seedFriends(backend, world) {
  const explorers = [...SAMPLE_FRIENDS, SAMPLE_REQUESTER];
  await Promise.all(explorers.map((explorer) => seedSampleExplorer(backend, world, explorer)));

  const code = (await profileRef(backend.db, 'regular').get()).get('friendCode');
  const callAs = (uid, name, input) => callerFor(backend, uid)(name, addRequestId(input));

  for (const profileId of ['neighbour', ...SAMPLE_FRIENDS.map(({ uid }) => uid)]) {
    await callAs(profileId, 'sendFriendRequest', { code });
    await callAs('regular', 'respondFriendRequest', { profileId, accept: true });
  }
  await callAs(SAMPLE_REQUESTER.uid, 'sendFriendRequest', { code });
}
