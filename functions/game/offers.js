import { MAX_DAILY_REDEMPTIONS } from './vouchers.js';

/** The `endsAt` of an offer with no end date. It is a number, so that one range filter fits all. */
export const NO_END_MS = Date.UTC(9000, 0);

/** The value of a `{ count, resetsAt }` counter, which may be undefined. */
export const getDailyCount = (counter, timeMs) => (counter?.resetsAt > timeMs ? counter.count : 0);

/** Returns 'available', or why nobody can redeem `offer`. */
export function getOfferStatus(offer, timeMs) {
  if (timeMs >= offer.endsAt) return 'ended';
  if (!offer.active) return offer.isPausedByShop ? 'paused' : 'paused-by-operator';
  if (offer.stock <= 0) return 'sold-out';
  if (timeMs < offer.soldOutUntil) return 'sold-out-today';
  if (getDailyCount(offer.dailyCounter, timeMs) >= (offer.dailyCap ?? Infinity)) return 'capped';
  return 'available';
}

const REFUSALS_BY_STATUS = {
  ended: 'offer-unavailable',
  paused: 'offer-unavailable',
  'paused-by-operator': 'offer-unavailable',
  'sold-out': 'offer-sold-out',
  'sold-out-today': 'offer-sold-out-today',
  capped: 'offer-sold-out-today',
};

/** Returns the reason for which the server refuses `offer` to `profile`, or null. */
export function findRedemptionRefusal(offer, profile, timeMs) {
  const status = getOfferStatus(offer, timeMs);
  if (status !== 'available') return REFUSALS_BY_STATUS[status];
  if (profile.isRedeemingSuspended) return 'redeeming-suspended';
  if (profile.redemptionCounts?.[offer.id] >= (offer.limitPerExplorer ?? Infinity)) {
    return 'offer-limit-reached';
  }
  if (getDailyCount(profile.dailyRedemptions, timeMs) >= MAX_DAILY_REDEMPTIONS) {
    return 'daily-redemption-limit';
  }
  return profile.spendablePoints < offer.cost ? 'not-enough-points' : null;
}
