import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { placeIdOf } from '../../functions/cities/placeId.js';
import { retirePlace } from '../../functions/cities/publish.js';
import { readAlbum } from '../../functions/game/album.js';
import { boundsOf, moveBy } from '../../functions/game/geo.js';
import { DAY_MS, HOUR_MS } from '../../functions/game/rules.js';
import {
  assertLedgerBalances,
  assertRefused,
  MORNING,
  openServer,
  placeAt,
  TOWN_SQUARE,
} from '../support/server.js';
import { trackOf } from '../support/tracks.js';

/** A spot `eastM` along the test's street and `northM` off it. */
const spot = (eastM, northM = 0) => moveBy(moveBy(TOWN_SQUARE, eastM, 90), northM, 0);
const along = (t, legs) => trackOf({ ...TOWN_SQUARE, t }, legs);
const walk = (t, metres) => along(t, [{ metres, kmh: 5, everyS: 2 }]);
const found = (activity) =>
  activity.lines.filter((line) => line.placeId).map((line) => line.placeId);

describe('discoveries', () => {
  const museum = placeAt(spot(300, 30));
  const aside = placeAt(spot(300, 45));
  let server, city, explorer, activityId;
  const album = async () => Object.keys(readAlbum(await explorer.list('album')));
  const totals = async () => {
    const { totalPoints, spendablePoints } = await explorer.profile();
    return [totalPoints, spendablePoints];
  };

  beforeEach(async () => {
    server = openServer();
    city = await server.addCity([museum, aside]);
    explorer = await server.addExplorer();
    activityId = randomUUID();
  });

  test('arriving earns 50 points, which can be spent once the walk is scored', async () => {
    assert.equal((await explorer.confirm(activityId, museum, walk(MORNING, 290))).points, 50);
    assert.deepEqual(await totals(), [50, 0]);
    assert.deepEqual(await album(), [museum.id]);

    const activity = await explorer.submit(walk(MORNING, 500), { requestId: activityId });
    assert.deepEqual([activity.points, activity.newBadges], [55, ['first-discovery', 'city-half']]);
    assert.deepEqual(await totals(), [55, 55]);
    assert.equal((await explorer.profile()).streakDays, 1);
    await assertLedgerBalances(explorer);
  });

  test('a place 45 m from the track is refused', async () => {
    await assertRefused(explorer.confirm(activityId, aside, walk(MORNING, 400)), 'not-at-place');
  });

  test('a place is discovered only once, however it is asked for', async () => {
    const confirm = () => explorer.confirm(activityId, museum, walk(MORNING, 290));
    await Promise.all([confirm(), confirm()]);
    await explorer.submit(walk(MORNING, 500), { requestId: activityId });
    await explorer.confirm(randomUUID(), museum, walk(MORNING + HOUR_MS, 290));
    assert.deepEqual(found(await explorer.submit(walk(MORNING + HOUR_MS, 500))), []);
    assert.deepEqual(await totals(), [60, 60]);
  });

  const createLongWalk = (t) => along(t, [{ metres: 500, kmh: 5 }]);
  const createWalkAway = (t) => along(t, [{ metres: 500, kmh: 5, bearing: 270 }]);

  test('a long recent track after an earlier activity confirms a place', async () => {
    await explorer.submit(createWalkAway(MORNING));
    const track = createLongWalk(MORNING + HOUR_MS);
    assert.equal((await explorer.confirm(activityId, museum, track)).points, 50);
  });

  test('a long recent track during a scored activity confirms nothing', async () => {
    await explorer.submit(createWalkAway(MORNING));
    await assertRefused(explorer.confirm(activityId, museum, createLongWalk(MORNING)), 'overlap');
  });

  test('the whole track adds a place that the phone missed', async () => {
    assert.deepEqual(found(await explorer.submit(walk(MORNING, 500))), [museum.id]);
    assert.deepEqual(await album(), [museum.id]);
  });

  test('a discovery that the whole track shows was made from a vehicle is taken back, and can be made later', async () => {
    await explorer.confirm(activityId, museum, walk(MORNING, 290));
    const drive = await explorer.submit(along(MORNING, [{ metres: 4000, kmh: 50 }]), {
      requestId: activityId,
    });
    assert.deepEqual(drive.takenBack, [
      { placeId: museum.id, name: museum.name, reason: 'vehicle' },
    ]);
    assert.deepEqual([await album(), await totals()], [[], [0, 0]]);
    await assertLedgerBalances(explorer);
    assert.deepEqual(found(await explorer.submit(walk(MORNING + HOUR_MS, 500))), [museum.id]);
  });

  test('a confirmation that arrives after its activity was scored adds nothing', async () => {
    await explorer.submit(walk(MORNING, 100), { requestId: activityId });
    await assertRefused(
      explorer.confirm(activityId, museum, walk(MORNING + HOUR_MS, 290)),
      'not-at-place',
    );
  });

  test('a discovery made standing still survives the rejection of its activity', async () => {
    const activity = await explorer.submit(
      trackOf({ ...spot(300), t: MORNING }, [{ standS: 200 }]),
    );
    assert.deepEqual([activity.state, activity.reason, activity.points], ['rejected', 'still', 50]);
    assert.deepEqual(await totals(), [50, 50]);
  });

  test('a discovery inside a window is multiplied', async () => {
    await server.openWindow(city, 1.5, MORNING);
    assert.equal((await explorer.confirm(activityId, museum, walk(MORNING, 290))).points, 75);
  });

  test('a discovery belongs to the earlier walk, even when the later one is uploaded first', async () => {
    await server.openWindow(city, 2, MORNING);
    const later = await explorer.submit(walk(MORNING + DAY_MS, 500));
    const earlier = await explorer.submit(walk(MORNING, 500));
    const amended = (await explorer.list('activities')).find(({ id }) => id === later.id);
    assert.deepEqual([earlier.points, amended.points], [110, 5]);
    assert.deepEqual(await totals(), [115, 115]);
    assert.equal((await explorer.profile()).lastActiveDate, '2027-02-03');
    await assertLedgerBalances(explorer);
  });

  test('points held by a walk that never arrives are settled by the next visit', async () => {
    await explorer.confirm(activityId, museum, walk(MORNING, 290));
    await explorer.submit(walk(MORNING + DAY_MS, 500));
    assert.deepEqual([await totals(), (await explorer.profile()).held], [[55, 55], []]);
  });

  test('a large place is reached within 40 m of its outline, or inside it', async () => {
    const square = (south, north) => [
      [spot(-200, south), spot(900, south), spot(900, north), spot(-200, north)],
    ];
    const beside = placeAt(spot(300, 300), { outline: square(35, 600) });
    const beyond = placeAt(spot(300, 350), { outline: square(50, 600) });
    const around = placeAt(spot(300, -300), { outline: square(-600, 600) });
    await server.addCity([beside, beyond, around]);
    assert.deepEqual(
      found(await explorer.submit(walk(MORNING, 200))).sort(),
      [beside.id, around.id].sort(),
    );
  });

  test('a retired place stays in albums, counts for a walk made before, and not for one made after', async () => {
    const late = await server.addExplorer();
    await retirePlace(server.db, museum.id, MORNING + HOUR_MS);
    const revealed = [museum.id];
    assert.deepEqual(found(await explorer.submit(walk(MORNING, 500), { revealed })), revealed);
    await server.addCity([museum, aside]);
    const { takenBack } = await late.submit(walk(MORNING + 2 * HOUR_MS, 500), { revealed });
    assert.equal(takenBack[0].reason, 'unknown-place');
    assert.deepEqual(await album(), revealed);
  });

  test('no merge, split or overlapping city makes a place discoverable twice', async () => {
    await explorer.submit(walk(MORNING, 500));
    const reborn = { ...museum, osmRef: 'way/9', id: placeIdOf('way/9') };
    const imports = [
      [[{ ...museum, osmRef: aside.osmRef, mergedRefs: [museum.osmRef] }]],
      [[{ ...reborn, mergedRefs: [museum.osmRef] }]],
      [[reborn, museum]],
      [[reborn], { name: 'Old Quarter', bounds: boundsOf([TOWN_SQUARE], 900) }],
    ];
    for (const [i, [places, overrides]] of imports.entries()) {
      await server.addCity(places, overrides);
      assert.deepEqual(found(await explorer.submit(walk(MORNING + (i + 1) * HOUR_MS, 500))), []);
    }
    const newcomer = await server.addExplorer();
    assert.equal(found(await newcomer.submit(walk(server.time, 500))).length, 1);
  });
});
