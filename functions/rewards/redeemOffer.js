import { VOUCHER_CODE_LENGTH } from '../game/codes.js';
import { redeemOfferInput } from '../game/inputs/rewards.js';
import { findRedemptionRefusal, getDailyCount } from '../game/offers.js';
import { Refusal } from '../game/refusals/index.js';
import { HOUR_MS } from '../game/rules.js';
import { VOUCHER_VALIDITY_MS } from '../game/vouchers.js';
import { createKeyedMutex } from '../platform/keyedMutex.js';
import { randomCode } from '../platform/randomCode.js';
import { transact } from '../platform/transact.js';
import { post } from '../profiles/ledger.js';
import { getEndOfDateMs, getEndOfDayMs, localDate } from '../profiles/localDate.js';
import { getOfferRef, getVoucherId, getVoucherRef } from './paths.js';

const CALL_LIMIT = { most: 60, perMs: HOUR_MS };
const runExclusive = createKeyedMutex();

/** The counter resets when its date is over both in its own time zone and in the profile's. */
function getDailyRedemptions({ dailyRedemptions: counter, timeZone }, now) {
  const resetsAt =
    counter &&
    Math.max(...[timeZone, counter.timeZone].map((zone) => getEndOfDateMs(counter.date, zone)));
  if (resetsAt > now) return { ...counter, resetsAt };
  return {
    date: localDate(now, timeZone),
    timeZone,
    count: 0,
    resetsAt: getEndOfDayMs(now, timeZone),
  };
}

function findChangeRefusal(offer, { expectedCost = offer.cost, expectedTerms = offer.terms }) {
  if (expectedCost !== offer.cost) return 'offer-cost-changed';
  return expectedTerms === offer.terms ? null : 'offer-terms-changed';
}

function createVoucher({ uid, now }, offer) {
  const code = randomCode(VOUCHER_CODE_LENGTH);
  return {
    id: getVoucherId(code),
    code,
    profileId: uid,
    offerId: offer.id,
    partnerId: offer.partnerId,
    partnerName: offer.partnerName,
    address: offer.address,
    lat: offer.lat,
    lon: offer.lon,
    title: offer.title,
    terms: offer.terms,
    cost: offer.cost,
    state: 'issued',
    issuedAt: now,
    expiresAt: now + VOUCHER_VALIDITY_MS,
    usedAt: null,
  };
}

function issueVoucher(call) {
  const { db, now, input } = call;
  const offerRef = getOfferRef(db, input.offerId);

  return transact(call, { limit: CALL_LIMIT, reading: [offerRef] }, (tx, profile, [offer]) => {
    if (!offer?.active) throw new Refusal('offer-unavailable');
    profile.dailyRedemptions = getDailyRedemptions(profile, now);
    const reason = findChangeRefusal(offer, input) ?? findRedemptionRefusal(offer, profile, now);
    if (reason) throw new Refusal(reason);

    const voucher = createVoucher(call, offer);
    // On a code collision, `create` fails the whole transaction and the request can be retried.
    tx.create(getVoucherRef(db, voucher.code), voucher);
    tx.update(offerRef, {
      stock: offer.stock - 1,
      issuedCount: offer.issuedCount + 1,
      dailyCounter: {
        count: getDailyCount(offer.dailyCounter, now) + 1,
        resetsAt: getEndOfDayMs(now, offer.timeZone),
      },
    });
    profile.dailyRedemptions.count += 1;
    profile.redemptionCounts ??= {};
    profile.redemptionCounts[offer.id] = (profile.redemptionCounts[offer.id] ?? 0) + 1;
    post(call, tx, profile, {
      kind: 'redemption',
      voucherId: voucher.id,
      spendable: -offer.cost,
    });
    return voucher;
  });
}

/** Exchanges spendable points for a voucher, which it returns. */
export const redeemOffer = {
  input: redeemOfferInput,
  run: (call) => runExclusive(call.input.offerId, () => issueVoucher(call)),
};
