import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { spacedCode } from '../../functions/game/codes.js';
import { DAY_MS } from '../../functions/game/rules.js';
import { changePin, getPartner } from '../../operator/rewards/partners.js';
import { backend, createUser, openApp } from '../support/browser.js';
import {
  createScenario,
  dropNextResponse,
  openCashierApp,
  openVoucherCheck,
  scanVoucher,
  SPACED_CODE_PATTERN,
  submitCode,
} from '../support/rewardPages.js';
import { getWrongPin, openTill, redeemOffer, UNKNOWN_CODE } from '../support/rewards.js';
import { explorerOn } from '../support/server.js';

test('acceptance 10: redeeming leaves 100 points, staff confirm the voucher, and a second confirm fails', async (t) => {
  const { user, partner } = await createScenario(t);
  const app = await openApp(t, { user });
  await app.openTab('Rewards');
  await app
    .getByRole('group', partner.name)
    .getByText(/1 Test Street · 250\sm\saway/)
    .waitFor();
  await app.checkScreen('rewards offers');
  await app.pressButton('Redeem Coffee');
  await app.checkScreen('rewards redeem');
  await app.pressButton('Spend 300 points');
  await app.waitForText('Issued');
  await app.waitForRole('img', 'Voucher QR code');
  await app.checkScreen('rewards voucher');
  const code = await app.getByText(SPACED_CODE_PATTERN).textContent();

  const cashierApp = await openCashierApp(t);
  const secondCashierApp = await openCashierApp(t);
  await cashierApp.checkScreen('cashier start');
  for (const tillApp of [cashierApp, secondCashierApp]) {
    await submitCode(tillApp, code, partner.pin);
    await tillApp.waitForRole('heading', 'Valid');
  }
  await cashierApp.checkScreen('cashier valid');
  await cashierApp.pressButton('Confirm');
  await cashierApp.waitForRole('heading', 'Confirmed');
  await cashierApp.checkScreen('cashier confirmed');
  await secondCashierApp.pressButton('Confirm');
  await secondCashierApp.waitForRole('heading', 'Already used');
  await secondCashierApp.checkScreen('cashier used');

  await app.waitForText('Used');
  await app.checkScreen('rewards voucher used');
  await app.pressButton('Back');
  await app.waitForRole('group', '100 points to spend');
  await app.getByRole('group', 'Coffee').getByText('200 points to go').waitFor();
});

test('a retry after a lost response charges once, although the offer has sold out', async (t) => {
  const { user } = await createScenario(t, { points: 700, offer: { stock: 1 } });
  const app = await openApp(t, { user });
  await app.openTab('Rewards');
  await app.pressButton('Redeem Coffee');
  await dropNextResponse(app, 'redeemOffer');
  await app.pressButton('Spend 300 points');
  await app.waitForText(/Redeeming needs a connection/);
  await app.pressButton('Spend 300 points');

  await app.waitForText('Issued');
  assert.equal((await user.profile()).spendablePoints, 400);
});

test('a stalled redemption whose dialog is closed and reopened charges once', async (t) => {
  const { user } = await createScenario(t, { points: 700 });
  const app = await openApp(t, { user });
  const stalledRoute = new Promise((resolve) => app.page.route('**/redeemOffer', resolve));
  await app.openTab('Rewards');
  await app.pressButton('Redeem Coffee');
  await app.pressButton('Spend 300 points');
  await app.pressButton('Close');
  await app.pressButton('Redeem Coffee');
  await app.page.getByRole('button', { name: 'Spend 300 points', disabled: true }).waitFor();
  await app.pressButton('Close');

  await (await stalledRoute).continue();

  await app.waitForText(/Coffee\s+Your voucher is ready/);
  await app.checkScreen('rewards issued after closing');
  assert.equal((await user.profile()).spendablePoints, 400);
});

test('a voucher opens after an offline restart, although the tab was never opened', async (t) => {
  const { user, offerId } = await createScenario(t);
  const { code } = await redeemOffer(user, offerId);
  const app = await openApp(t, { user });
  await app.waitForPlaces();
  await app.setOnline(false);
  await app.restartApp();

  await app.openTab('Rewards');
  await app.waitForText('Offers need a connection. Your vouchers still work.');
  await app.checkScreen('rewards offline uncached');
  await app.getByRole('radio', 'My vouchers').click();
  await app.pressButton(/^Coffee, .*Issued/);
  await app.waitForText(spacedCode(code));
});

test('Redeem is disabled offline, with the reason', async (t) => {
  const { user } = await createScenario(t, { points: 150, offer: { cost: 50 } });
  const app = await openApp(t, { user });
  await app.openTab('Rewards');
  await app.waitForRole('button', 'Redeem Coffee');
  await app.setOnline(false);

  await app.waitForText(/Redeeming needs a connection/);
  assert.ok(await app.getByRole('button', 'Redeem Coffee').isDisabled());
  await app.checkScreen('rewards offline');
  await app.getByText('Sold out').scrollIntoViewIfNeeded();
  await app.checkScreen('rewards sold out');
});

test('held discovery points are explained beside the balance', async (t) => {
  const user = await createUser();
  const held = [{ placeId: randomUUID(), activityId: randomUUID(), points: 50 }];
  await user.ref.update({ totalPoints: 50, held });
  const app = await openApp(t, { user });
  await app.openTab('Rewards');
  await app.waitForText(/^50 points from discoveries/);
  await app.checkScreen('rewards held');
  await app.getByRole('radio', 'My vouchers').click();
  await app.checkScreen('rewards vouchers empty');
});

test('older vouchers load one page at a time', async (t) => {
  const { user, offerId } = await createScenario(t, { offer: { cost: 10, stock: 30 } });
  for (let index = 20; index >= 0; index -= 1) {
    const earlierBackend = { ...backend, now: () => backend.now() - index * 28 * DAY_MS };
    await redeemOffer(explorerOn(earlierBackend, user.uid), offerId);
  }
  const app = await openApp(t, { user });
  await app.openTab('Rewards');
  await app.getByRole('radio', 'My vouchers').click();
  await app.checkScreen('rewards vouchers');

  const voucherCards = app.getByRole('button', /^Coffee, /);
  await app.pressButton('Show older vouchers');
  await voucherCards.nth(19).waitFor();
  await app.pressButton('Show older vouchers');
  await voucherCards.nth(20).waitFor();
  assert.equal(await app.getByRole('button', 'Show older vouchers').count(), 0);
});

test('a QR code that fires 30 events is one PIN attempt', async (t) => {
  const { user, partner, offerId } = await createScenario(t);
  const { code } = await redeemOffer(user, offerId);
  const cashierApp = await openCashierApp(t);
  let attemptCount = 0;
  cashierApp.page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/openShift')) attemptCount += 1;
  });

  await cashierApp.fillField('Shop PIN', getWrongPin(partner.pin));
  await scanVoucher(cashierApp, code);
  await cashierApp.waitForText(/don’t go together/);
  await cashierApp.checkScreen('cashier wrong pin');
  assert.equal(attemptCount, 1);
});

test('a locked PIN says when to try again', async (t) => {
  const { user, partner, offerId } = await createScenario(t);
  const { code } = await redeemOffer(user, offerId);
  for (let count = 0; count < 5; count += 1) {
    await assert.rejects(openTill(backend, getWrongPin(partner.pin), code));
  }
  const cashierApp = await openCashierApp(t);
  await submitCode(cashierApp, code, partner.pin);
  await cashierApp.waitForText(/is locked.*Try again at \d\d:\d\d/);
});

test('a shift and its list survive a restart until the cashier ends it', async (t) => {
  const { user, partner, offerId } = await createScenario(t);
  const { code } = await redeemOffer(user, offerId);
  const cashierApp = await openCashierApp(t);
  await submitCode(cashierApp, code, partner.pin);
  await dropNextResponse(cashierApp, 'confirmVoucher');
  await cashierApp.pressButton('Confirm');
  await cashierApp.waitForText(/^No answer yet/);
  await cashierApp.pressButton('Confirm');
  await cashierApp.waitForRole('heading', 'Confirmed');

  await cashierApp.restartApp();
  await openVoucherCheck(cashierApp);
  await cashierApp.waitForRole('heading', 'Confirmed this shift: 1');
  await scanVoucher(cashierApp, UNKNOWN_CODE);
  await cashierApp.waitForRole('heading', 'Unknown code');
  await cashierApp.checkScreen('cashier unknown');
  await cashierApp.pressButton('Try again');
  await cashierApp.checkScreen('cashier shift');

  await cashierApp.pressButton('End shift');
  await cashierApp.waitForRole('heading', 'End this shift?');
  await cashierApp.pressButton('End shift');
  await cashierApp.waitForText('Start your shift');
});

test('a till opened from Settings asks for the PIN again after it was changed', async (t) => {
  const { user, partner, offerId } = await createScenario(t);
  const { code } = await redeemOffer(user, offerId);
  const cashierApp = await openApp(t, { user: await createUser() });
  await cashierApp.pressButton('Settings');
  await openVoucherCheck(cashierApp);
  await submitCode(cashierApp, code, partner.pin);
  await cashierApp.waitForRole('heading', 'Valid');

  const newPin = await changePin(backend.db, await getPartner(backend.db, partner.name));
  await cashierApp.pressButton('Confirm');
  await cashierApp.pressButton('Enter the PIN');
  assert.equal(await cashierApp.page.getByLabel('Shop PIN').inputValue(), '');
  await submitCode(cashierApp, code, newPin);
  await cashierApp.waitForRole('heading', 'Valid');
});
