import { randomUUID } from 'node:crypto';

import { munich } from '../../dev/munich/index.js';
import { home } from '../../dev/munich/routes.js';
import { cityIdOf } from '../../functions/cities/publish.js';
import { moveBy } from '../../functions/game/geo.js';
import { closePartner } from '../../operator/rewards/partnerChanges.js';
import { backend, createUser, openApp } from './browser.js';
import { createPartner, grantPoints } from './rewards.js';

export const SPACED_CODE_PATTERN = /^[2-9A-Z]{5} [2-9A-Z]{5}$/;

/** Creates a user with `points`, and a partner whose offer 'Coffee' costs 300 by default. */
export async function createScenario(t, { points = 400, offer = {}, moreOffers = [] } = {}) {
  const user = await createUser();
  await grantPoints(backend, user, points);
  const partner = await createPartner(
    { ...backend, city: { id: cityIdOf(munich.name), timeZone: munich.timeZone } },
    {
      name: `Test Café ${randomUUID().slice(0, 6)}`,
      position: moveBy(home, 250, 90),
      offers: [offer, ...moreOffers],
    },
  );
  const [offerId] = partner.offerIds;
  t.after(() => closePartner(backend.db, partner, { now: backend.now() }));
  return { user, partner, offerId };
}

export const openVoucherCheck = (app) => app.pressButton(/voucher/i);

export async function openCashierApp(t) {
  const app = await openApp(t);
  await openVoucherCheck(app);
  return app;
}

export async function submitCode(cashierApp, code, pin) {
  if (pin) await cashierApp.fillField('Shop PIN', pin);
  await cashierApp.fillField('Voucher code', code);
  await cashierApp.pressButton('Check code');
}

export async function scanVoucher(cashierApp, text) {
  await cashierApp.pressButton('Scan a voucher');
  await cashierApp.waitForRole('heading', 'Scan a voucher');
  await cashierApp.scanQrCode(text);
}

/** Lets the next call of `functionName` reach the server, and discards its response. */
export function dropNextResponse(app, functionName) {
  const discardResponse = (route) => route.fetch().then(() => route.abort());
  return app.page.route(`**/${functionName}`, discardResponse, { times: 1 });
}

export async function startShift(cashierApp, { shopCode, pin }) {
  await cashierApp.getByRole('radio', 'With shop code').click();
  await cashierApp.fillField('Shop code', shopCode.toLowerCase());
  await cashierApp.fillField('Shop PIN', pin);
  await cashierApp.pressButton('Start shift');
}
