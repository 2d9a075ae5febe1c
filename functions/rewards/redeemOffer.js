import { VOUCHER_CODE_LENGTH } from '../game/codes.js';
import { redeemOfferInput } from '../game/inputs/rewards.js';
import { Refusal } from '../game/refusals/index.js';
import { HOUR_MS } from '../game/rules.js';
import { MAX_DAILY_REDEMPTIONS, VOUCHER_VALIDITY_MS } from '../game/vouchers.js';
import { createKeyedMutex } from '../platform/keyedMutex.js';
import { ownedRef } from '../platform/paths.js';
import { randomCode } from '../platform/randomCode.js';
import { transact } from '../platform/transact.js';
import { post } from '../profiles/ledger.js';
import { localDate } from '../profiles/localDate.js';
import { getOfferRef, getVoucherId, getVoucherRef } from './paths.js';

const CALL_LIMIT = { most: 60, perMs: HOUR_MS };
const runExclusive = createKeyedMutex();

/** The counter resets when its date is over both in its own time zone and in the profile's. */
function getDailyCounter(storedCounter, { timeZone }, now) {
  const timeZones = [timeZone, storedCounter?.timeZone ?? timeZone];
  const isCurrent = timeZones.some((zone) => storedCounter?.date >= localDate(now, zone));
  return isCurrent ? storedCounter : { date: localDate(now, timeZone), timeZone, count: 0 };
}

function findRefusalReason({ offer, profile, expectedCost, dailyCount, offerCount }) {
  if (!offer?.active) return 'offer-unavailable';
  if (offer.stock <= 0) return 'offer-sold-out';
  if (expectedCost !== undefined && expectedCost !== offer.cost) return 'offer-cost-changed';
  if (offerCount >= (offer.limitPerExplorer ?? Infinity)) return 'offer-limit-reached';
  if (dailyCount >= MAX_DAILY_REDEMPTIONS) return 'daily-redemption-limit';
  if (profile.spendablePoints < offer.cost) return 'not-enough-points';
  return null;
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
  const { db, now } = call;
  const { offerId, expectedCost } = call.input;
  const offerRef = getOfferRef(db, offerId);
  const dailyCounterRef = ownedRef(call, 'limits', 'dailyRedemptions');
  const offerCounterRef = ownedRef(call, 'limits', `offer_${offerId}`);
  const reading = [offerRef, dailyCounterRef, offerCounterRef];

  return transact(call, { limit: CALL_LIMIT, reading }, (tx, profile, documents) => {
    const [offer, storedDailyCounter, offerCounter] = documents;
    const dailyCounter = getDailyCounter(storedDailyCounter, profile, now);
    const dailyCount = dailyCounter.count;
    const offerCount = offerCounter?.count ?? 0;
    const reason = findRefusalReason({ offer, profile, expectedCost, dailyCount, offerCount });
    if (reason) throw new Refusal(reason);

    const voucher = createVoucher(call, offer);
    // On a code collision, `create` fails the whole transaction and the request can be retried.
    tx.create(getVoucherRef(db, voucher.code), voucher);
    tx.update(offerRef, { stock: offer.stock - 1, issuedCount: offer.issuedCount + 1 });
    tx.set(dailyCounterRef, { ...dailyCounter, count: dailyCount + 1 });
    tx.set(offerCounterRef, { count: offerCount + 1 });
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
