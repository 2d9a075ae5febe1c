/** Counts what happened to `vouchers` from `startMs` until `endMs`. Refunded ones are not issued. */
export function countVouchers(vouchers, { startMs, endMs }) {
  const listInPeriod = (field) =>
    vouchers.filter((voucher) => voucher[field] >= startMs && voucher[field] < endMs);
  const issued = listInPeriod('issuedAt').filter(({ refundedAt }) => !refundedAt);
  return {
    issuedCount: issued.length,
    usedCount: listInPeriod('usedAt').filter(({ state }) => state === 'used').length,
    refundedCount: listInPeriod('refundedAt').length,
    points: issued.reduce((sum, { cost }) => sum + cost, 0),
  };
}
