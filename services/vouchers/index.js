import { DAY_MS } from '../../functions/game/rules.js';
import { requestVoucher } from './redemption.js';

export const VOUCHER_PAGE_SIZE = 10;

/**
 * Keeps every unused voucher and the latest page of the history in the offline copy, so the number
 * of reads does not grow with the history.
 */
export function createVoucherService(platform) {
  const { uid, drivers, queryCache, addCleanup } = platform;
  const ownerFilter = ['profileId', '==', uid];
  const pageQuery = {
    where: [ownerFilter],
    orderBy: ['issuedAt', 'desc'],
    limit: VOUCHER_PAGE_SIZE,
  };
  const unusedQuery = {
    where: [
      ownerFilter,
      ['state', '==', 'issued'],
      // The margin allows for a device clock that runs ahead.
      ['expiresAt', '>', drivers.clock.getTimeMs() - DAY_MS],
    ],
  };

  const unusedSource = queryCache.createQuerySource('vouchers', unusedQuery, ['unused-vouchers']);
  const latestSource = queryCache.createQuerySource('vouchers', pageQuery);
  addCleanup(unusedSource.startSync());
  addCleanup(latestSource.startSync());

  return {
    unusedSource,
    latestSource,

    async redeemOffer(offer) {
      const result = await requestVoucher(platform, offer);
      // The connection may drop before a listener has the voucher.
      unusedSource.patchDocument(result.voucher);
      return result;
    },

    fetchPageBefore: (issuedAt) =>
      drivers.database.listDocuments('vouchers', { ...pageQuery, startAfter: issuedAt }),
  };
}
