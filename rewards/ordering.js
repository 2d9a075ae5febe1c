import { getVoucherState } from '../functions/game/vouchers.js';

/** Cheapest first, so that affordable offers lead. Sold-out offers come last. */
export const sortOffers = (offers) =>
  [...offers].sort(
    (a, b) =>
      Number(a.stock === 0) - Number(b.stock === 0) ||
      a.cost - b.cost ||
      a.title.localeCompare(b.title),
  );

/** Removes duplicates from overlapping queries. A used copy is the newer one, so it is kept. */
export function deduplicateVouchers(vouchers) {
  const vouchersById = new Map();
  for (const voucher of vouchers) {
    if (vouchersById.get(voucher.id)?.state !== 'used') vouchersById.set(voucher.id, voucher);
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
