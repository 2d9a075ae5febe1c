import assert from 'node:assert/strict';
import { test } from 'node:test';

import { home } from '../../dev/munich/routes.js';
import { moveBy } from '../../functions/game/geo.js';
import { MINUTE_MS } from '../../functions/game/rules.js';
import { getOfferRef } from '../../functions/rewards/paths.js';
import { editPartner } from '../../operator/rewards/partnerChanges.js';
import { refundVoucher, setRedeemingSuspended } from '../../operator/support/accountChanges.js';
import { backend, openApp } from '../support/browser.js';
import {
  createScenario,
  dropNextResponse,
  openCashierApp,
  SPACED_CODE_PATTERN,
  startShift,
  submitCode,
} from '../support/rewardPages.js';
import { getWrongPin, openTill, redeemOffer } from '../support/rewards.js';

const getAuditOptions = () => ({ reason: 'Test', now: backend.now() });

async function openRewardsTab(t, user) {
  const app = await openApp(t, { user });
  await app.openTab('Rewards');
  await app.waitForRole('group', 'Coffee');
  return app;
}

const countRedeemButtons = (app) => app.getByRole('button', 'Redeem Coffee').count();

test('a shop’s marker leads to a voucher, which the shop confirms and finds in its month', async (t) => {
  const { user, partner } = await createScenario(t, {
    offer: { dailyCap: 3, endsOn: '2099-03-31' },
  });
  const cashierApp = await openCashierApp(t);
  await startShift(cashierApp, partner);
  await cashierApp.waitForRole('button', 'Redemptions');
  await cashierApp.checkScreen('shop shift');

  const app = await openApp(t, { user });
  await app.waitForRole('button', partner.name);
  await app.checkScreen('shop map all');
  await app.getByRole('radio', 'Shops').click();
  await app.checkScreen('shop map');
  assert.equal(await app.getByRole('button', /^Undiscovered/).count(), 0);
  await app.pressButton(partner.name);
  for (const text of ['1 Test Street', 'Daily 9–18', 'Coffee']) await app.waitForText(text);
  await app.checkScreen('shop page');
  await app.pressButton('Redeem Coffee');
  await app.pressButton('Spend 300 points');

  await submitCode(cashierApp, await app.getByText(SPACED_CODE_PATTERN).textContent());
  await cashierApp.pressButton('Confirm');
  await cashierApp.pressButton('Next voucher');
  await cashierApp.pressButton('Redemptions');
  await cashierApp
    .getByRole('group', 'This month')
    .getByRole('group', { name: 'Used: 1' })
    .waitFor();
  await cashierApp.waitForRole('heading', 'Vouchers outstanding: 0');
  await cashierApp.checkScreen('shop month');

  await cashierApp.getByRole('radio', 'Your offers').click();
  await cashierApp.checkScreen('shop offers');
  await cashierApp.pressButton('Sold out today');
  await cashierApp.waitForText('Back on sale at midnight.');
  await cashierApp.checkScreen('shop offers sold out');
  for (const title of ['Voucher', partner.name]) {
    await app.waitForRole('heading', title);
    await app.pressButton('Back');
  }
  await app.pressButton(partner.name);
  await app.waitForText('Sold out today');
});

test('a renamed shop reaches an open map, and shows after an offline restart', async (t) => {
  const { user, partner } = await createScenario(t);
  const app = await openApp(t, { user });
  await app.waitForRole('button', partner.name);
  await editPartner(backend.db, partner, { name: 'Renamed Café' }, getAuditOptions());
  await app.waitForRole('button', 'Renamed Café');
  await app.setOnline(false);
  await app.restartApp();
  await app.pressButton('Renamed Café');
  await app.waitForText('1 Test Street');
});

test('Go there leads to a shop, and the summary names its reward', async (t) => {
  const { user, partner } = await createScenario(t);
  const app = await openApp(t, { user });
  await app.pressButton(partner.name);
  await app.pressButton('Go there');
  await app.waitForRole('button', 'Finish');
  await app.waitForText(new RegExp(partner.name));
  await app.travelLegs([{ path: [home, moveBy(home, 60, 90)], kmh: 5 }]);
  await app.pressButton('Finish');
  await app.getByRole('heading', 'A reward within reach').scrollIntoViewIfNeeded();
  await app.checkScreen('shop summary');
  await app.pressButton(/\d+\spoints · /);
  await app.waitForText('Opening hours');
});

test('an outing can end at a shop', async (t) => {
  const { user, partner } = await createScenario(t);
  const app = await openApp(t, { user });
  await app.pressButton(/^Plan/);
  await app.pressButton('End at a shop');
  await app.checkScreen('shop outing picker');
  await app.pressButton(new RegExp(partner.name));
  await app.waitForText(`End at ${partner.name}`);
});

test('a shop’s offers load in pages', async (t) => {
  const moreOffers = Array.from({ length: 21 }, (_, index) => ({
    title: `Tea ${index}`,
    cost: 310,
  }));
  const { user } = await createScenario(t, { moreOffers });
  const app = await openRewardsTab(t, user);
  await app.pressButton('See all offers');
  await app.pressButton('Show more offers');
  await app.getByRole('group', /^Tea /).nth(20).waitFor();
  assert.equal(await app.getByRole('button', 'Show more offers').count(), 0);
});

test('at an offer’s own limit, Redeem gives way to the reason until a refund', async (t) => {
  const { user, offerId } = await createScenario(t, {
    points: 900,
    offer: { limitPerExplorer: 1 },
  });
  const { code } = await redeemOffer(user, offerId);
  const app = await openRewardsTab(t, user);
  await app.waitForText(/as often as one explorer can/);
  assert.equal(await countRedeemButtons(app), 0);
  await refundVoucher(backend.db, code, getAuditOptions());
  await app.waitForRole('button', 'Redeem Coffee');
  await app.getByRole('radio', 'My vouchers').click();
  await app.waitForText('300 points returned to you');
});

test('after five redemptions in a day, Redeem gives way to the reason', async (t) => {
  const { user, offerId } = await createScenario(t, { offer: { cost: 10, stock: 9 } });
  for (let count = 0; count < 5; count += 1) await redeemOffer(user, offerId);
  const app = await openRewardsTab(t, user);
  await app.waitForText(/^You can redeem 5 offers a day/);
  assert.equal(await countRedeemButtons(app), 0);
});

test('a suspended explorer is told so, with the support contact', async (t) => {
  const { user } = await createScenario(t);
  await setRedeemingSuspended(backend.db, user.uid, true, getAuditOptions());
  const app = await openRewardsTab(t, user);
  await app.waitForText(/^Redeeming is paused for your account.*contact \S+@\S+/);
  await app.checkScreen('shop suspended');
  assert.equal(await countRedeemButtons(app), 0);
});

test('terms that change while the dialog is open are refused, and then shown', async (t) => {
  const { user, offerId } = await createScenario(t);
  const app = await openRewardsTab(t, user);
  await app.pressButton('Redeem Coffee');
  await getOfferRef(backend.db, offerId).update({ terms: 'Mondays only.' });
  await app.pressButton('Spend 300 points');
  await app.waitForText(/^The terms of this offer have just changed/);
  await app.pressButton('Close');
  await app.waitForText('Mondays only.');
  assert.equal((await user.profile()).spendablePoints, 400);
});

test('a retry after a lost response and a restart charges once', async (t) => {
  const { user } = await createScenario(t, { points: 700 });
  const app = await openRewardsTab(t, user);
  await app.pressButton('Redeem Coffee');
  await dropNextResponse(app, 'redeemOffer');
  await app.pressButton('Spend 300 points');
  await app.waitForText(/won’t be charged twice/);
  await app.restartApp();
  await app.openTab('Rewards');
  await app.pressButton('Redeem Coffee');
  await app.pressButton('Spend 300 points');
  await app.waitForText('Issued');
  assert.equal((await user.profile()).spendablePoints, 400);
});

test('a confirmation whose response was lost is reported as this till’s, once', async (t) => {
  const { user, partner, offerId } = await createScenario(t);
  const { code } = await redeemOffer(user, offerId);
  const cashierApp = await openCashierApp(t);
  await submitCode(cashierApp, code, partner.pin);
  await dropNextResponse(cashierApp, 'confirmVoucher');
  await cashierApp.pressButton('Confirm');
  await cashierApp.waitForText(/^No answer yet/);
  await cashierApp.pressButton('Not now');
  await submitCode(cashierApp, code);
  await cashierApp.waitForText(/^You confirmed this just now/);
  await cashierApp.pressButton('Next voucher');
  await submitCode(cashierApp, code);
  await cashierApp.waitForRole('heading', 'Already used');
});

test('a till that has had a shift calls a foreign voucher another shop’s', async (t) => {
  const { partner } = await createScenario(t);
  const other = await createScenario(t);
  const { code } = await redeemOffer(other.user, other.offerId);
  const cashierApp = await openCashierApp(t);
  await startShift(cashierApp, partner);
  await cashierApp.pressButton('End shift');
  await cashierApp.waitForRole('heading', 'End this shift?');
  await cashierApp.pressButton('End shift');
  await cashierApp.waitForRole('button', 'Switch to another shop');
  await cashierApp.checkScreen('shop remembered');
  await cashierApp.getByRole('radio', 'With a voucher').click();
  await submitCode(cashierApp, code, partner.pin);
  await cashierApp.waitForRole('heading', 'Another shop’s');
});

test('a till warns before the lock, says when it begins and clears the notice when it ends', async (t) => {
  const { partner } = await createScenario(t);
  const wrongLogin = { shopCode: partner.shopCode, pin: getWrongPin(partner.pin) };
  for (let count = 0; count < 3; count += 1) {
    await assert.rejects(openTill(backend, wrongLogin.pin, undefined, wrongLogin.shopCode));
  }
  const cashierApp = await openCashierApp(t);
  await startShift(cashierApp, wrongLogin);
  await cashierApp.waitForText(/1 try left/);
  await cashierApp.checkScreen('shop pin warning');
  await cashierApp.pressButton('Start shift');
  const lockNotice = cashierApp.getByText(/is locked.*Try again at/);
  await lockNotice.waitFor();
  await cashierApp.passSilence(16 * MINUTE_MS);
  await lockNotice.waitFor({ state: 'detached' });
});
