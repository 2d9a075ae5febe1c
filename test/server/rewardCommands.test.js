import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { beforeEach, describe, test } from 'node:test';

import { parse } from 'csv-parse/sync';

import { callerFor } from '../../dev/seed/inProcess.js';
import { spacedCode } from '../../functions/game/codes.js';
import { runOperatorCommand } from '../support/operatorCli.js';
import {
  createExplorerWithPoints,
  createPartner,
  openServerWithCity,
  openTill,
  readOffer,
  redeemOffer,
} from '../support/rewards.js';
import { assertRefused } from '../support/server.js';
import { saved } from '../unit/import/town.js';

describe('the operator’s reward commands', () => {
  let server, partner, offerId, explorer;

  const runOperator = (...args) => runOperatorCommand(server, ...args);
  const importFile = (...lines) =>
    runOperator('import-offers', saved('offers.csv', lines.join('\n')));
  const importRows = (...rows) => importFile('partner,title,cost,stock,terms', ...rows);
  const exportRows = async (name) =>
    parse(await runOperator('export-redemptions', name), { bom: true, columns: true });
  const extractPin = (output) => output.match(/PIN: (\d{6})\n/)[1];
  const assertFails = (command, stderr) => assert.rejects(command, { code: 1, stderr });

  beforeEach(async () => {
    server = await openServerWithCity();
    partner = await createPartner(server);
    [offerId] = partner.offerIds;
    explorer = await createExplorerWithPoints(server, 1000);
  });

  test('the PIN from add-partner confirms a voucher for an imported offer', async () => {
    const pin = extractPin(await runOperator('add-partner', 'Kiosk', '--lat', '50', '--lon', '10'));
    await importRows('KIOSK,Tea,100,3', 'kiosk,Juice,200,3');
    const [{ offers }] = JSON.parse(await runOperator('list-offers', 'Kiosk', '--json'));
    const { code } = await redeemOffer(explorer, offers[1].id);
    const till = await openTill(server, pin, code);
    assert.equal((await till.confirmVoucher(code)).voucher.title, 'Juice');
  });

  test('add-partner refuses an existing name in any letter case', async () => {
    const command = runOperator('add-partner', 'TEST CAFÉ', '--lat', '50', '--lon', '10');
    await assertFails(command, /already exists/);
  });

  test('add-partner refuses a position outside every city', async () => {
    const command = runOperator('add-partner', 'Kiosk', '--lat', '-10', '--lon', '50');
    await assertFails(command, /No imported city contains --lat -10 --lon 50/);
  });

  test('change-pin prints a PIN that opens a shift', async () => {
    const { code } = await redeemOffer(explorer, offerId);
    const pin = extractPin(await runOperator('change-pin', partner.name));
    await assert.doesNotReject(openTill(server, pin, code));
  });

  test('a repeated import neither duplicates an offer nor restores spent stock', async () => {
    await redeemOffer(explorer, offerId);
    const output = await importRows('Test Café,Coffee,300,5,Eat in only.');
    assert.match(output, /0 added, 0 changed, 1 unchanged/);
    assert.equal((await readOffer(server, offerId)).stock, 4);
  });

  test('a higher stock adds only the difference', async () => {
    await redeemOffer(explorer, offerId);
    await importRows('Test Café,Coffee,300,8');
    assert.equal((await readOffer(server, offerId)).stock, 7);
  });

  const FULL_HEADER = 'partner,title,cost,stock,terms,limit,daily cap,end date';
  async function readOptionalFields() {
    const { terms, limitPerExplorer, dailyCap, endsOn } = await readOffer(server, offerId);
    return [terms, limitPerExplorer, dailyCap, endsOn];
  }

  test('a restock without the optional columns keeps their values', async () => {
    await importFile(FULL_HEADER, 'Test Café,Coffee,300,5,Eat in.,2,3,2027-06-30');
    await importFile('partner,title,cost,stock', 'Test Café,Coffee,300,50');
    assert.deepEqual(await readOptionalFields(), ['Eat in.', 2, 3, '2027-06-30']);
  });

  test('an empty cell in an optional column removes its value', async () => {
    await importFile(FULL_HEADER, 'Test Café,Coffee,300,5,Eat in.,2,3,2027-06-30');
    await importFile(FULL_HEADER, 'Test Café,Coffee,300,5,,,,');
    assert.deepEqual(await readOptionalFields(), ['', null, null, null]);
  });

  test('a voucher keeps the terms that it was issued with', async () => {
    const { code } = await redeemOffer(explorer, offerId);
    await importRows('Test Café,Coffee,300,5,Mondays only.');
    const till = await openTill(server, partner.pin, code);
    assert.equal((await till.checkVoucher(code)).voucher.terms, 'Eat in only.');
  });

  test('an import with errors lists each one and saves nothing', async () => {
    const command = importRows('Test Café,Tea,100,3', 'Nobody,Tea,100,3', 'Test Café,Bun,free,3');
    await assertFails(command, /row 3: there is no partner named "Nobody".*\n.*row 4, cost "free"/);
    assert.equal((await server.db.collection('offers').get()).size, 1);
  });

  test('a paused offer is unavailable until it is resumed, even after an import', async () => {
    await runOperator('pause-offer', partner.name, 'coffee');
    await importRows('Test Café,Coffee,250,5');
    await assertRefused(redeemOffer(explorer, offerId), 'offer-unavailable');
    await runOperator('resume-offer', partner.name, 'Coffee');
    assert.equal((await redeemOffer(explorer, offerId)).cost, 250);
  });

  test('list-offers shows the cost, stock and redemption count', async () => {
    await redeemOffer(explorer, offerId);
    assert.equal(
      await runOperator('list-offers'),
      'Test Café (testwick)\n  Coffee: cost 300, 4 left, 1 redeemed\n',
    );
  });

  test('export-redemptions gives times in the city’s time zone and no explorer data', async () => {
    const { code } = await redeemOffer(explorer, offerId);
    await (await openTill(server, partner.pin, code)).confirmVoucher(code);
    assert.deepEqual(await exportRows(partner.name), [
      {
        offer: 'Coffee',
        cost: '300',
        state: 'used',
        code: spacedCode(code),
        issuedAt: '2027-02-03 10:00',
        usedAt: '2027-02-03 10:00',
        expiresAt: '2027-03-05 10:00',
        timeZone: 'Europe/Berlin',
      },
    ]);
  });

  test('deleting an account leaves the partner’s redemption rows unchanged', async () => {
    const { code } = await redeemOffer(explorer, offerId);
    await (await openTill(server, partner.pin, code)).confirmVoucher(code);
    const expectedRows = await exportRows(partner.name);

    const callFunction = callerFor(server, explorer.uid, { auth_time: Date.now() / 1000 });
    await callFunction('deleteAccount', { requestId: randomUUID() });
    assert.deepEqual(await exportRows(partner.name), expectedRows);
  });

  test('export-redemptions omits the code of an unused voucher', async () => {
    await redeemOffer(explorer, offerId);
    assert.equal((await exportRows(partner.name))[0].code, '');
  });

  test('export-redemptions escapes a title that a spreadsheet would evaluate', async () => {
    const { offerIds } = await createPartner(server, {
      name: 'Kiosk',
      offers: [{ title: '=1+1' }],
    });
    await redeemOffer(explorer, offerIds[0]);
    assert.equal((await exportRows('Kiosk'))[0].offer, "'=1+1");
  });

  test('export-redemptions never overwrites a file', async () => {
    const path = saved('report.csv', 'existing');
    await assertFails(runOperator('export-redemptions', partner.name, '--out', path), /exists/);
    assert.equal(readFileSync(path, 'utf8'), 'existing');
  });
});
