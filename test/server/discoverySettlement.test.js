import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { moveBy } from '../../functions/game/geo.js';
import { DAY_MS, HOUR_MS } from '../../functions/game/rules.js';
import { schedules } from '../../functions/subjects.js';
import { createSavePhotoInput } from '../support/photos.js';
import { createPartner, redeemOffer } from '../support/rewards.js';
import {
  assertLedgerBalances,
  MORNING,
  openServer,
  placeAt,
  TOWN_SQUARE,
} from '../support/server.js';
import { trackOf } from '../support/tracks.js';

const NEAR_PLACE = placeAt(moveBy(TOWN_SQUARE, 200, 90));
const FAR_PLACE = placeAt(moveBy(TOWN_SQUARE, 500, 90));

const createWalk = (startTime, metres) =>
  trackOf({ ...TOWN_SQUARE, t: startTime }, [{ metres, kmh: 5, everyS: 2 }]);

describe('discovery settlement', () => {
  let server, city, explorer;

  beforeEach(async () => {
    server = openServer();
    city = await server.addCity([NEAR_PLACE, FAR_PLACE]);
    explorer = await server.addExplorer();
  });

  test('a late upload of an earlier visit does not deduct points that are already spent', async () => {
    const { offerIds } = await createPartner({ db: server.db, city }, { offers: [{ cost: 105 }] });
    await server.openWindow(city, 2, MORNING + DAY_MS);
    await explorer.submit(createWalk(MORNING + DAY_MS, 260));
    await redeemOffer(explorer, offerIds[0]);

    await explorer.submit(createWalk(MORNING, 260));
    assert.equal((await explorer.profile()).spendablePoints, 2);
  });

  test('a held discovery is taken back when an import merges it into a discovered place', async () => {
    const activityId = randomUUID();
    const secondWalk = createWalk(MORNING + HOUR_MS, 510);
    await explorer.submit(createWalk(MORNING, 260));
    await explorer.confirm(activityId, FAR_PLACE, secondWalk);
    await server.addCity([{ ...NEAR_PLACE, mergedRefs: [FAR_PLACE.osmRef] }]);

    await explorer.submit(secondWalk, { requestId: activityId });
    const { held, totalPoints, spendablePoints } = await explorer.profile();
    assert.deepEqual({ held, totalPoints }, { held: [], totalPoints: spendablePoints });
  });

  async function submitAfterMarkerMove(confirmedTrack, submittedTrack) {
    const activityId = randomUUID();
    await explorer.confirm(activityId, NEAR_PLACE, confirmedTrack);
    await explorer.call(
      'savePhoto',
      createSavePhotoInput({ placeId: NEAR_PLACE.id, changedAt: server.time }),
    );
    await server.addCity([{ ...NEAR_PLACE, ...moveBy(NEAR_PLACE, 100, 0) }, FAR_PLACE]);
    const { points } = await explorer.submit(submittedTrack, { requestId: activityId });
    return { points, photoCount: (await explorer.list('photos')).length };
  }

  test('a confirmed discovery and its photo stay when an import moves the marker', async () => {
    const walk = createWalk(MORNING, 260);
    assert.deepEqual(await submitAfterMarkerMove(walk, walk), { points: 52, photoCount: 1 });
  });

  test('a moved marker does not save a discovery that the whole track never reached', async () => {
    const outcome = await submitAfterMarkerMove(createWalk(MORNING, 260), createWalk(MORNING, 110));
    assert.deepEqual(outcome, { points: 1, photoCount: 0 });
  });

  /** Confirms a discovery on `track`, and runs the nightly job `dayCount` days later. */
  async function abandonDiscovery(track, dayCount) {
    await explorer.confirm(randomUUID(), NEAR_PLACE, track);
    await schedules.settleAbandonedDiscoveries.run({
      db: server.db,
      now: MORNING + dayCount * DAY_MS,
    });
    await assertLedgerBalances(explorer);
    const { totalPoints, spendablePoints, held } = await explorer.profile();
    const discoveryCount = (await explorer.list('discoveries')).length;
    return { totalPoints, spendablePoints, heldCount: held.length, discoveryCount };
  }

  test('a discovery stays held while its activity can still arrive', async () => {
    assert.deepEqual(await abandonDiscovery(createWalk(MORNING, 260), 30), {
      totalPoints: 50,
      spendablePoints: 0,
      heldCount: 1,
      discoveryCount: 1,
    });
  });

  test('an abandoned discovery that was walked to is paid', async () => {
    assert.deepEqual(await abandonDiscovery(createWalk(MORNING, 260), 32), {
      totalPoints: 50,
      spendablePoints: 50,
      heldCount: 0,
      discoveryCount: 1,
    });
  });

  test('an abandoned discovery on a single fix is withdrawn', async () => {
    assert.deepEqual(await abandonDiscovery(createWalk(MORNING, 200).slice(-1), 32), {
      totalPoints: 0,
      spendablePoints: 0,
      heldCount: 0,
      discoveryCount: 0,
    });
  });
});
