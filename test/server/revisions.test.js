import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { addRequestId } from '../../dev/seed/inProcess.js';
import { moveBy } from '../../functions/game/geo.js';
import { DAY_MS, HOUR_MS } from '../../functions/game/rules.js';
import { getPartnerRef } from '../../functions/rewards/paths.js';
import { editPartner } from '../../operator/rewards/partnerChanges.js';
import { refundVoucher } from '../../operator/support/accountChanges.js';
import { launchDevice } from '../support/device/scenarios.js';
import { createSavePhotoInput } from '../support/photos.js';
import { createPartner, openTill, redeemOffer } from '../support/rewards.js';
import { MORNING, openServer, placeAt, TOWN_SQUARE } from '../support/server.js';
import { trackOf } from '../support/tracks.js';

const NEAR_PLACE = placeAt(moveBy(TOWN_SQUARE, 250, 90));
const FAR_PLACE = placeAt(moveBy(TOWN_SQUARE, 500, 90));
const DATES = ['2027-02-03', '2027-02-04', '2027-02-05'];

const createTrack = (dayOffset, metres, kmh = 5) =>
  trackOf({ ...TOWN_SQUARE, t: MORNING + dayOffset * DAY_MS }, [{ metres, kmh, everyS: 5 }]);

/** An explorer with a scored walk, a voucher and a held discovery. */
async function createFixture() {
  const server = openServer();
  const city = await server.addCity([NEAR_PLACE, FAR_PLACE]);
  const partner = await createPartner({ db: server.db, city }, { offers: [{ cost: 10 }] });
  const explorer = await server.addExplorer();
  const activity = await explorer.submit(createTrack(1, 260));
  const voucher = await redeemOffer(explorer, partner.offerIds[0]);
  const heldActivityId = randomUUID();
  await explorer.confirm(heldActivityId, FAR_PLACE, createTrack(2, 510));
  const launchPhone = () => launchDevice({ emulator: server, uid: explorer.uid });
  return { server, partner, explorer, activity, voucher, heldActivityId, launchPhone };
}

const readOfflineCopy = ({ account: { album, history, days, vouchers } }) => ({
  album: album.store.getState().entries,
  activities: history.firstPageSource.getData(),
  days: DATES.map(days.getDay),
  vouchers: [vouchers.unusedSource.getData(), vouchers.latestSource.getData()],
});

const CHANGES = {
  'a new walk': ({ explorer, heldActivityId }) =>
    explorer.submit(createTrack(2, 510), { requestId: heldActivityId }),
  'a late upload that takes over a discovery': ({ explorer }) =>
    explorer.submit(createTrack(0, 260)),
  'a withdrawn discovery': ({ explorer, heldActivityId }) =>
    explorer.submit(createTrack(2, 4000, 50), { requestId: heldActivityId }),
  'a deleted track': ({ explorer, activity }) =>
    explorer.call('deleteTrack', addRequestId({ activityId: activity.id })),
  'a photo': ({ server, explorer }) =>
    explorer.call(
      'savePhoto',
      createSavePhotoInput({ placeId: NEAR_PLACE.id, changedAt: server.time }),
    ),
  'a new voucher': ({ explorer, partner }) => redeemOffer(explorer, partner.offerIds[0]),
  'a used voucher': async ({ server, partner, voucher: { code } }) =>
    (await openTill(server, partner.pin, code)).confirmVoucher(code),
  'a refunded voucher': ({ server, voucher }) =>
    refundVoucher(server.db, voucher.code, { reason: 'Test', now: server.time }),
  'a voucher’s new address': async ({ server: { db, time }, partner }) => {
    const storedPartner = (await getPartnerRef(db, partner.id).get()).data();
    await editPartner(db, storedPartner, { address: '2 New Road' }, { reason: 'Test', now: time });
  },
};

describe('the offline copy of a running and of a relaunched phone', { concurrency: true }, () => {
  for (const [change, applyChange] of Object.entries(CHANGES)) {
    test(`equals a new phone’s after ${change}`, async () => {
      const fixture = await createFixture();
      const runningPhone = await fixture.launchPhone();
      const relaunchedPhone = await fixture.launchPhone();
      const oldCopy = readOfflineCopy(runningPhone);

      await applyChange(fixture);
      runningPhone.database.sendSnapshots();
      await Promise.all([runningPhone.waitUntilIdle(), relaunchedPhone.launchApp()]);

      const expectedCopy = readOfflineCopy(await fixture.launchPhone());
      assert.notDeepEqual(expectedCopy, oldCopy);
      assert.deepEqual(readOfflineCopy(runningPhone), expectedCopy);
      assert.deepEqual(readOfflineCopy(relaunchedPhone), expectedCopy);
    });
  }
});

for (const uploadCount of [19, 20]) {
  test(`the history has the latest 20 activities after ${uploadCount} more uploads`, async () => {
    const { explorer, launchPhone } = await createFixture();
    await explorer.submit(createTrack(3, 50));
    const phone = await launchPhone();
    for (let index = 1; index <= uploadCount; index += 1)
      await explorer.submit(createTrack(3 + (index * HOUR_MS) / DAY_MS, 50));

    await phone.launchApp();

    const { activities } = readOfflineCopy(await launchPhone());
    assert.deepEqual(readOfflineCopy(phone).activities, activities);
  });
}

test('a launch with no change reads only the profile and the directory', async () => {
  const phone = await (await createFixture()).launchPhone();
  phone.database.reads.length = 0;
  await phone.launchApp();
  assert.deepEqual(phone.database.reads, [`profiles/${phone.auth.uid}`, 'directory/cities']);
});
