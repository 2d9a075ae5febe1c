import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { moveBy } from '../../functions/game/geo.js';
import { DAY_MS, HOUR_MS } from '../../functions/game/rules.js';
import { createPartner, redeemOffer } from '../support/rewards.js';
import { MORNING, openServer, placeAt, TOWN_SQUARE } from '../support/server.js';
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
});
