import { getOfferStatus } from '../functions/game/offers.js';
import { getVoucherState } from '../functions/game/vouchers.js';

/** Moves the offers that nobody can redeem to the end, and otherwise keeps the order. */
export function sortAvailableFirst(offers, timeMs) {
  const isAvailable = (offer) => getOfferStatus(offer, timeMs) === 'available';
  return [...offers.filter(isAvailable), ...offers.filter((offer) => !isAvailable(offer))];
}

/** Removes duplicates from overlapping queries. A used or refunded copy is the newer one. */
export function deduplicateVouchers(vouchers) {
  const vouchersById = new Map();
  for (const voucher of vouchers) {
    const { state = 'issued' } = vouchersById.get(voucher.id) ?? {};
    if (state === 'issued') vouchersById.set(voucher.id, voucher);
  }
  return [...vouchersById.values()];
}

/** Returns `usable` vouchers, soonest to expire first, and `past` ones, newest first. */
export function partitionVouchers(vouchers, timeMs) {
  const isUsable = (voucher) => getVoucherState(voucher, timeMs) === 'issued';
  return {
    usable: vouchers.filter(isUsable).sort((a, b) => a.expiresAt - b.expiresAt),
    past: vouchers.filter((voucher) => !isUsable(voucher)).sort((a, b) => b.issuedAt - a.issuedAt),
  };
}
