import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { activityInput, callerFor } from '../../dev/seed/inProcess.js';
import { boundsOf, moveBy } from '../../functions/game/geo.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/game/rules.js';
import { decodeTrack, storedFix } from '../../functions/game/trackCodec.js';
import {
  assertLedgerBalances,
  assertRefused,
  MORNING,
  openServer,
  TOWN_SQUARE,
} from '../support/server.js';
import { trackOf } from '../support/tracks.js';

const from = (t, legs) => trackOf({ ...TOWN_SQUARE, t }, legs);
const walk = (t, metres) => from(t, [{ metres, kmh: 5, everyS: 5 }]);

describe('submitActivity', () => {
  let server, city, explorer;
  beforeEach(async () => {
    server = openServer();
    city = await server.addCity([]);
    explorer = await server.addExplorer();
  });

  test('pays 10 points a kilometre on foot and 5 by bike, rounded down', async () => {
    const walked = await explorer.submit(walk(MORNING, 1290));
    const ridden = await explorer.submit(from(MORNING + HOUR_MS, [{ metres: 1390, kmh: 18 }]), {
      mode: 'bike',
    });
    assert.deepEqual([walked.state, walked.validKm, walked.points], ['scored', 1.29, 12]);
    assert.equal(ridden.points, 6);
    assert.equal((await explorer.profile()).spendablePoints, 18);
    await assertLedgerBalances(explorer);
  });

  test('stores every fix, in chunks under the activity', async () => {
    const points = walk(MORNING, 500);
    const { id } = await explorer.submit(points);
    const chunks = await explorer.list(`activities/${id}/trackPoints`);
    assert.deepEqual(
      chunks.flatMap(({ track }) => decodeTrack(track)),
      points.map(storedFix),
    );
  });

  test('credits once and gives the first answer when repeated, even at the same moment', async () => {
    const requestId = randomUUID();
    const send = (metres) => explorer.submit(walk(MORNING, metres), { requestId });
    const [first, second] = await Promise.all([send(1200), send(1200)]);
    assert.deepEqual(second, first);
    assert.deepEqual(await send(5000), first);
    assert.equal((await explorer.profile()).totalPoints, 12);
  });

  test('gives another caller nothing for the same id', async () => {
    const requestId = randomUUID();
    const stranger = await server.addExplorer();
    await explorer.submit(walk(MORNING, 1200), { requestId });
    const theirs = await stranger.submit(walk(MORNING, 300), { requestId });
    assert.deepEqual([theirs.profileId, theirs.points], [stranger.uid, 3]);
  });

  test('refuses a caller who is signed out, has no profile, or is not the one it was made for', async () => {
    const input = activityInput(walk(MORNING, 300));
    await assertRefused(callerFor(server)('submitActivity', input), 'signed-out');
    await assertRefused(callerFor(server, 'nobody')('submitActivity', input), 'no-profile');
    await assertRefused(explorer.call('submitActivity', { ...input, as: 'another' }), 'signed-out');
  });

  test('rejects a drive, and says why', async () => {
    const drive = await explorer.submit(from(MORNING, [{ metres: 5000, kmh: 55 }]), {
      mode: 'bike',
    });
    assert.deepEqual([drive.state, drive.reason, drive.points], ['rejected', 'vehicle', 0]);
  });

  test('blames the signal, not a vehicle, for a walk with poor accuracy', async () => {
    const { reason } = await explorer.submit(
      from(MORNING, [{ metres: 800, kmh: 5, accuracyM: 60 }]),
    );
    assert.equal(reason, 'weak-signal');
  });

  test('multiplies only the part of a walk that lies inside a window', async () => {
    const points = walk(MORNING, 2000);
    await server.openWindow(city, 2, MORNING + 12 * MINUTE_MS);
    const { points: earned, multiplierApplied, lines } = await explorer.submit(points);
    assert.deepEqual([earned, multiplierApplied], [30, 2]);
    assert.deepEqual(lines[1], { kind: 'multiplier', factor: 2, metres: 1000, points: 10 });
  });

  test('multiplies a walk that is uploaded weeks after its window', async () => {
    await server.openWindow(city, 1.5, MORNING);
    server.time += 20 * DAY_MS;
    assert.equal((await explorer.submit(walk(MORNING, 1000))).points, 15);
  });

  test('takes windows from the smallest city that holds each fix', async () => {
    await server.addCity([], { name: 'Old Quarter', bounds: boundsOf([TOWN_SQUARE], 1500) });
    await server.openWindow(city, 2, MORNING);
    const outside = trackOf({ ...moveBy(TOWN_SQUARE, 3000, 0), t: MORNING + 15 * MINUTE_MS }, [
      { metres: 1000, kmh: 5 },
    ]);
    assert.equal((await explorer.submit(walk(MORNING, 1000))).points, 10);
    assert.equal((await explorer.submit(outside)).points, 20);
  });

  test('pays nothing again for time that another activity covers', async () => {
    await explorer.submit(walk(MORNING, 1000));
    const copy = await explorer.submit(walk(MORNING, 1000));
    const longer = await explorer.submit(walk(MORNING, 1500));
    assert.deepEqual([copy.state, copy.reason], ['rejected', 'overlap']);
    assert.deepEqual([longer.validKm, longer.overlapM, longer.points], [0.5, 1000, 5]);
  });

  test('leaves the time of a pause free for another activity', async () => {
    const resumed = from(MORNING + HOUR_MS, [{ metres: 500, kmh: 5, segment: 1 }]);
    await explorer.submit([...walk(MORNING, 500), ...resumed]);
    assert.equal((await explorer.submit(walk(MORNING + 20 * MINUTE_MS, 1000))).points, 10);
  });

  test('pays for at most 100 km on foot in a day', async () => {
    const march = (t, metres) => explorer.submit(from(t, [{ metres, kmh: 8.5, everyS: 15 }]));
    await march(MORNING, 95_000);
    const over = await march(MORNING + 11.5 * HOUR_MS, 8000);
    assert.deepEqual([over.points, over.cappedM], [50, 3000]);
  });

  test('asks for an activity from the future to be sent again, and then scores it', async () => {
    const input = activityInput(walk(MORNING + HOUR_MS, 1000));
    await assert.rejects(explorer.call('submitActivity', input), {
      reason: 'from-the-future',
      passing: true,
    });
    server.time += HOUR_MS + 3 * MINUTE_MS;
    assert.equal((await explorer.call('submitActivity', input)).points, 10);
  });

  const refusals = {
    'too-long': () => [...walk(MORNING, 500), ...walk(MORNING + 25 * HOUR_MS, 500)],
    'too-many-fixes': () => from(MORNING, [{ metres: 2000, kmh: 5, everyS: 0.014 }]),
    'before-account': () => walk(MORNING - 11 * MINUTE_MS, 1000),
    'too-old'() {
      server.time += 31 * DAY_MS;
      return walk(MORNING, 1000);
    },
  };
  for (const [reason, track] of Object.entries(refusals)) {
    test(`keeps an activity refused as ${reason} in the history at 0 points`, async () => {
      const activity = await explorer.submit(track());
      assert.deepEqual([activity.state, activity.reason, activity.points], ['rejected', reason, 0]);
      assert.deepEqual(await explorer.list('activities'), [activity]);
      assert.equal((await explorer.profile()).totalPoints, 0);
    });
  }

  test('names the field of a damaged track or an unknown time zone', async () => {
    const input = activityInput(walk(MORNING, 300));
    const fieldOf = (change) =>
      explorer
        .call('submitActivity', { ...input, ...change })
        .catch((error) => error.details.field);
    assert.equal(await fieldOf({ track: input.track.slice(0, -8) }), 'track');
    assert.equal(await fieldOf({ timeZone: 'Mars/Olympus' }), 'timeZone');
  });
});

describe('createProfile', () => {
  const server = openServer();
  const create = (uid, displayName) =>
    callerFor(server, uid)('createProfile', { displayName, timeZone: 'UTC' });

  test('starts at level 0 with a friend code, and a repeat changes nothing', async () => {
    const profile = await create('first', '  Night   Owl ');
    assert.deepEqual(
      [profile.displayName, profile.level, profile.totalPoints, profile.shareLevel],
      ['Night Owl', 0, 0, 'level'],
    );
    assert.match(profile.friendCode, /^[2-9A-HJKMNP-Z]{8}$/);
    assert.deepEqual(await create('first', 'Another name'), profile);
  });

  test('takes 3 to 20 characters in any script', async () => {
    for (const name of ['散歩者', 'Путник', 'مسافر', 'यात्री', '𠮷野家', 'x'.repeat(20)]) {
      assert.equal((await create(randomUUID(), name)).displayName, name);
    }
    for (const name of [
      'ab',
      'x'.repeat(21),
      '     ',
      '\u200b\u200b\u200b',
      'a\u202e\u200d',
      '...',
    ]) {
      await assertRefused(create(randomUUID(), name), 'invalid-input');
    }
  });
});
