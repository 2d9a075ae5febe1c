import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import { boundsOf, moveBy } from '../../functions/game/geo.js';
import { DAY_MS } from '../../functions/game/rules.js';
import { listCities } from '../../functions/platform/listCities.js';
import { importOffers } from '../../operator/rewards/offers.js';
import { refundVoucher } from '../../operator/support/accountChanges.js';
import { getExplorerId } from '../../operator/support/explorers.js';
import { listOutliers } from '../../operator/support/outliers.js';
import { createWalkTrack } from '../support/accounts.js';
import { runOperatorCommand } from '../support/operatorCli.js';
import {
  createExplorerWithPoints,
  createPartner,
  openServerWithCity,
  openTill,
  readOffer,
  redeemOffer,
} from '../support/rewards.js';
import { assertLedgerBalances, assertRefused, placeAt } from '../support/server.js';

let server, partner, offerId, explorer, voucher;

async function createFixtures() {
  server = await openServerWithCity();
  partner = await createPartner(server, {
    offers: [{ limitPerExplorer: 1, dailyCap: 1 }, { title: 'Tea' }],
  });
  [offerId] = partner.offerIds;
  explorer = await createExplorerWithPoints(server, 1000);
  voucher = await redeemOffer(explorer, offerId);
}

const runForJson = async (...args) =>
  JSON.parse(await runOperatorCommand(server, ...args, '--json'));
const readDocument = async (path) => (await server.db.doc(path).get()).data();
const listShops = async (cityId = server.city.id) =>
  (await readDocument(`shopLists/${cityId}`)).shops;
const refundFixtureVoucher = () =>
  refundVoucher(server.db, voucher.code, { reason: 'Shut', now: server.time });

describe('changing a shop', () => {
  beforeEach(createFixtures);

  test('a corrected address reaches the map, the offers and unused vouchers', async () => {
    const [{ shopsRevision }] = await listCities(server.db);
    await runForJson('edit-partner', partner.name, '--address', '2 New Street');
    const copies = [
      ...(await listShops()),
      await readOffer(server, offerId),
      await readDocument(`vouchers/${voucher.id}`),
    ];
    assert.deepEqual(
      copies.map(({ address }) => address),
      Array(3).fill('2 New Street'),
    );
    assert.notEqual((await listCities(server.db))[0].shopsRevision, shopsRevision);
  });

  test('a shop that moves to another city leaves the first city’s list', async () => {
    const position = { lat: 52, lon: 12 };
    const city = await server.addCity([placeAt(position)], {
      name: 'Otherton',
      bounds: boundsOf([position], 1000),
    });
    await runForJson('edit-partner', partner.id, '--lat', '52', '--lon', '12');
    assert.deepEqual([(await listShops()).length, (await listShops(city.id)).length], [0, 1]);
  });

  test('a renamed shop keeps its id and its open shift', async () => {
    const till = await openTill(server, partner.pin, voucher.code);
    const { id } = await runForJson('rename-partner', partner.name, 'New Café');
    const { verdict, shift } = await till.checkVoucher(voucher.code);
    assert.deepEqual([id, verdict, shift.partnerName], [partner.id, 'valid', 'New Café']);
  });

  test('a new shop can take a renamed shop’s name without taking its offers', async () => {
    await runForJson('rename-partner', partner.name, 'New Café');
    await createPartner(server);
    assert.equal((await readOffer(server, offerId)).partnerName, 'New Café');
  });

  test('a shop cannot be renamed to another shop’s name', async () => {
    await createPartner(server, { name: 'Kiosk' });
    await assert.rejects(runForJson('rename-partner', partner.name, 'KIOSK'), /already exists/);
  });

  test('a closed shop is unlisted, sells nothing and has no shift', async () => {
    const till = await openTill(server, partner.pin, voucher.code);
    await runForJson('close-partner', partner.name);
    assert.deepEqual(await listShops(), []);
    await assertRefused(redeemOffer(explorer, offerId), 'offer-unavailable');
    await assertRefused(till.getOverview(), 'shift-ended');
    await assertRefused(openTill(server, partner.pin, voucher.code), 'shop-closed');
  });

  test('closing refunds unused vouchers once', async () => {
    await runForJson('close-partner', partner.name);
    await runForJson('close-partner', partner.name);
    assert.equal((await explorer.profile()).spendablePoints, 1000);
  });

  test('show-partner lists each change with its reason, and no credentials', async () => {
    await runForJson('close-partner', partner.name, '--reason', 'Flooded');
    await runForJson('reopen-partner', partner.name, '--reason', 'Repaired');
    const details = await runForJson('show-partner', partner.name);
    assert.deepEqual(
      details.auditLog.map(({ reason }) => reason),
      ['Repaired', 'Flooded'],
    );
    assert.doesNotMatch(Object.keys(details).join(), /pin|key/i);
  });
});

describe('helping an explorer', () => {
  beforeEach(createFixtures);

  test('an explorer is found by e-mail, id, friend code, voucher code and name', async () => {
    await server.auth.createUser({ uid: explorer.uid, email: 'found@example.com' });
    const { friendCode } = await explorer.profile();
    for (const text of [
      'Found@example.com',
      explorer.uid,
      friendCode.toLowerCase(),
      voucher.code,
      'TESTER',
    ]) {
      assert.equal(await getExplorerId(server, text), explorer.uid);
    }
  });

  test('a name that two explorers share is refused', async () => {
    await server.addExplorer();
    await assert.rejects(getExplorerId(server, 'Tester'), /Several explorers/);
  });

  test('show-explorer has a refund in the ledger, the vouchers and the audit log', async () => {
    await runForJson('refund-voucher', voucher.code.toLowerCase(), '--reason', 'Shut');
    const { spendablePoints, ledger, vouchers, auditLog } = await runForJson(
      'show-explorer',
      voucher.code,
    );
    assert.equal(ledger.find(({ kind }) => kind === 'refund').spendable, 300);
    assert.deepEqual(
      [spendablePoints, vouchers[0].state, auditLog[0].reason],
      [1000, 'refunded', 'Shut'],
    );
  });

  test('a second refund is refused and not recorded', async () => {
    await refundFixtureVoucher();
    await assert.rejects(refundFixtureVoucher(), /already refunded/);
    assert.equal((await explorer.list('auditLog')).length, 1);
    await assertLedgerBalances(explorer);
  });

  test('a refund returns the stock, the daily cap and the explorer’s limit', async () => {
    await refundFixtureVoucher();
    await redeemOffer(explorer, offerId);
    assert.equal((await readOffer(server, offerId)).stock, 4);
    assert.equal((await explorer.profile()).dailyRedemptions.count, 1);
  });

  test('a refund does not restock an offer whose stock was set to 0', async () => {
    const values = { partner: partner.name, title: 'Coffee', cost: 300, stock: 0 };
    await importOffers(server.db, { rows: [{ values }] });
    await refundFixtureVoucher();
    assert.equal((await readOffer(server, offerId)).stock, 0);
  });

  test('a refunded voucher cannot be confirmed', async () => {
    const till = await openTill(server, partner.pin, voucher.code);
    await refundFixtureVoucher();
    await assertRefused(till.confirmVoucher(voucher.code), 'voucher-expired');
  });

  test('a suspended explorer redeems again only after being restored', async () => {
    await runForJson('suspend-redeeming', explorer.uid, '--reason', 'Under review');
    await assertRefused(redeemOffer(explorer, partner.offerIds[1]), 'redeeming-suspended');
    await runForJson('restore-redeeming', explorer.uid, '--reason', 'Cleared');
    await assert.doesNotReject(redeemOffer(explorer, partner.offerIds[1]));
  });

  test('a change to an account needs a reason', () =>
    assert.rejects(runForJson('suspend-redeeming', explorer.uid), /--reason/));
});

describe('reports', () => {
  beforeEach(createFixtures);

  test('the week counts this city’s activities and vouchers of that week', async () => {
    const newcomer = await server.addExplorer();
    await explorer.submit(createWalkTrack(server, 1200));
    server.time += 7 * DAY_MS;
    await explorer.submit(createWalkTrack(server, 2000));
    await newcomer.submit(createWalkTrack(server, 1000));
    await newcomer.submit(
      createWalkTrack(server, 1500).map((fix) => ({
        ...fix,
        t: fix.t + DAY_MS,
        ...moveBy(fix, 50_000, 0),
      })),
    );
    await redeemOffer(explorer, partner.offerIds[1]);

    const { shops, distanceKm, walkKm, ...week } = await runForJson(
      'show-week',
      'testwick',
      '--date',
      '2027-02-10',
    );
    assert.deepEqual(week, {
      city: 'Testwick',
      monday: '2027-02-08',
      sunday: '2027-02-14',
      activeExplorerCount: 2,
      returningExplorerCount: 1,
      bikeKm: 0,
      discoveryCount: 1,
      pointsEarned: 80,
      pointsSpent: 300,
    });
    assert.deepEqual([distanceKm, walkKm].map(Math.round), [3, 3]);
    assert.deepEqual([shops[0].name, shops[0].issuedCount], [partner.name, 1]);
  });

  test('an account with a mocked track stands out, and an honest one does not', async () => {
    const honestExplorer = await server.addExplorer();
    await honestExplorer.submit(createWalkTrack(server, 1200));
    await explorer.submit(createWalkTrack(server, 1200).map((fix) => ({ ...fix, mocked: true })));
    const outliers = await listOutliers(server.db, {
      cityId: server.city.id,
      dayCount: 7,
      now: server.time,
    });
    assert.deepEqual(
      outliers.map(({ id, reasons }) => [id, reasons[0].type]),
      [[explorer.uid, 'mocked']],
    );
  });
});
