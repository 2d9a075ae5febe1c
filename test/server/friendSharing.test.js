import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import { deleteFriendData, exportFriendData } from '../../functions/friends/userData.js';
import { MAX_RELATIONS } from '../../functions/game/relations.js';
import { DAY_MS } from '../../functions/game/rules.js';
import { profileRef } from '../../functions/platform/paths.js';
import { writeAll } from '../../functions/platform/writeAll.js';
import { findPathsContaining } from '../support/accounts.js';
import {
  blockUser,
  createFriendship,
  declineRequest,
  getUserRelationsRef,
  removeFriend,
  sendRequest,
} from '../support/friends.js';
import { assertRefused, openServer, placeAt, TOWN_SQUARE } from '../support/server.js';
import { trackOf } from '../support/tracks.js';

let server, viewer, owner;

async function createUsers() {
  server = openServer();
  viewer = await server.addExplorer('Viewer');
  owner = await server.addExplorer('Owner');
}

/** Earns the owner 12 points for distance and 50 for one discovery, on Wednesday 2027-02-03. */
async function submitOwnerWalk() {
  const track = trackOf({ t: server.time, ...TOWN_SQUARE }, [{ metres: 1250, kmh: 5 }]);
  await server.addCity([placeAt(track[400])]);
  await owner.submit(track);
}

const getOwnerProfile = () => viewer.call('getFriendProfile', { profileId: owner.uid });

const getEntries = async (timeZone = 'Europe/Berlin') =>
  (await viewer.call('getLeaderboard', { timeZone })).entries;

const getOwnerEntry = async (timeZone) =>
  (await getEntries(timeZone)).find(({ profileId }) => profileId === owner.uid);

describe('what a friend receives', () => {
  beforeEach(async () => {
    await createUsers();
    await createFriendship(viewer, owner);
    await submitOwnerWalk();
  });

  test('the default share level returns the name and level', async () => {
    assert.deepEqual(await getOwnerProfile(), { displayName: 'Owner', level: 0 });
  });

  test('the share level "badges" adds badge ids', async () => {
    await owner.ref.update({ shareLevel: 'badges' });
    assert.deepEqual(await getOwnerProfile(), {
      displayName: 'Owner',
      level: 0,
      badgeIds: ['first-discovery', 'city-half', 'city-all'],
    });
  });

  test('the share level "full" adds statistics', async () => {
    await owner.ref.update({ shareLevel: 'full' });
    const { walkM } = (await owner.profile()).stats;
    assert.deepEqual(await getOwnerProfile(), {
      displayName: 'Owner',
      level: 0,
      badgeIds: ['first-discovery', 'city-half', 'city-all'],
      stats: { totalPoints: 62, discoveries: 1, walkM, bikeM: 0, streakDays: 1, bestStreak: 1 },
    });
  });

  test('a shared streak is 0 after a missed day', async () => {
    await owner.ref.update({ shareLevel: 'full' });
    server.time += 2 * DAY_MS;
    assert.equal((await getOwnerProfile()).stats.streakDays, 0);
  });

  test('a leaderboard entry has only the name, level and two weeks of points', async () => {
    await owner.ref.update({ shareLevel: 'badges' });
    assert.deepEqual(await getOwnerEntry(), {
      profileId: owner.uid,
      displayName: 'Owner',
      level: 0,
      weekPoints: { '2027-02-01': 62, '2027-01-25': 0 },
    });
  });

  test('the share level "full" adds only the number of met challenges to that entry', async () => {
    const entry = await getOwnerEntry();
    await owner.ref.update({ shareLevel: 'full', activeDays: { '2027-02': 0b11111 } });
    assert.deepEqual(await getOwnerEntry(), {
      ...entry,
      metChallengeCounts: { '2027-02-01': 1, '2027-01-25': 0 },
    });
  });

  test('the week changes at midnight in the caller’s time zone', async () => {
    server.time = Date.parse('2027-02-08T00:00:00+01:00');
    const berlinEntry = await getOwnerEntry('Europe/Berlin');
    const londonEntry = await getOwnerEntry('Europe/London');
    assert.deepEqual(berlinEntry.weekPoints, { '2027-02-08': 0, '2027-02-01': 62 });
    assert.deepEqual(londonEntry.weekPoints, { '2027-02-01': 62, '2027-01-25': 0 });
  });

  test('points from before last week are not returned', async () => {
    server.time += 14 * DAY_MS;
    assert.deepEqual((await getOwnerEntry()).weekPoints, { '2027-02-15': 0, '2027-02-08': 0 });
  });
});

describe('no profile and no leaderboard entry is returned to', () => {
  beforeEach(createUsers);

  async function assertNothingShared() {
    await assertRefused(getOwnerProfile(), 'not-friends');
    assert.equal(await getOwnerEntry(), undefined);
  }

  test('a stranger', assertNothingShared);

  test('the sender of a pending request', async () => {
    await sendRequest(viewer, owner);
    await assertNothingShared();
  });

  test('the recipient of a pending request', async () => {
    await sendRequest(owner, viewer);
    await assertNothingShared();
  });

  test('a declined sender', async () => {
    await sendRequest(viewer, owner);
    await declineRequest(owner, viewer);
    await assertNothingShared();
  });

  test('a removed friend', async () => {
    await createFriendship(viewer, owner);
    await removeFriend(owner, viewer);
    await assertNothingShared();
  });

  test('a blocked friend', async () => {
    await createFriendship(viewer, owner);
    await blockUser(owner, viewer);
    await assertNothingShared();
  });

  test('a friend of an account that is being deleted', async () => {
    await createFriendship(viewer, owner);
    await owner.ref.delete();
    await assertNothingShared();
  });
});

test('one getLeaderboard call returns 200 friends and the caller', async () => {
  await createUsers();
  const template = await owner.profile();
  const friendIds = Array.from({ length: MAX_RELATIONS.friend }, (_, index) => `friend-${index}`);
  const relations = friendIds.map((id) => [id, { type: 'friend', createdAt: server.time }]);
  await writeAll(server.db, [
    ...friendIds.map((id) => [profileRef(server.db, id), { ...template, id }]),
    [getUserRelationsRef(viewer), { byProfileId: Object.fromEntries(relations) }],
  ]);

  assert.equal((await getEntries()).length, 201);
});

describe('user data', () => {
  beforeEach(createUsers);

  async function deleteOwner() {
    await server.db.recursiveDelete(owner.ref);
    await deleteFriendData({ db: server.db, uid: owner.uid });
  }

  test('deletion removes the uid from every kind of relation', async () => {
    await createFriendship(viewer, owner);
    await sendRequest(owner, await server.addExplorer());
    await sendRequest(await server.addExplorer(), owner);
    await blockUser(owner, await server.addExplorer());
    await blockUser(await server.addExplorer(), owner);
    const decliner = await server.addExplorer();
    await sendRequest(owner, decliner);
    await declineRequest(decliner, owner);

    await deleteOwner();
    assert.deepEqual(await findPathsContaining(server.db, [owner.uid]), []);
  });

  test('repeated deletion keeps the other user’s remaining friends', async () => {
    await createFriendship(viewer, owner);
    await createFriendship(viewer, await server.addExplorer('Remaining'));
    await deleteOwner();
    await deleteOwner();
    const names = (await getEntries()).map(({ displayName }) => displayName);
    assert.deepEqual(names, ['Viewer', 'Remaining']);
  });

  test('no relation to a deleted profile can be created', async () => {
    await deleteOwner();
    await assertRefused(blockUser(viewer, owner), 'explorer-not-found');
  });

  test('the export lists the user’s relations and omits blocks by others', async () => {
    await createFriendship(viewer, owner);
    await blockUser(await server.addExplorer(), owner);
    assert.deepEqual(await exportFriendData({ db: server.db, uid: owner.uid }), [
      { type: 'friend', displayName: 'Viewer', createdAt: server.time },
    ]);
  });
});
