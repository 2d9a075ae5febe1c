import { getVoucherState } from '../../functions/game/vouchers.js';
import { logErrorAs } from '../diagnostics/log.js';

const sendRequest = ({ callFunction }, { id, cost, terms }, requestId) =>
  callFunction('redeemOffer', { requestId, offerId: id, expectedCost: cost, expectedTerms: terms });

/** Resolves to null if the request was refused, or its voucher is no longer usable. */
async function repeatRequest(platform, offer, requestId) {
  const { database, clock } = platform.drivers;
  const firstResponse = await sendRequest(platform, offer, requestId).catch((error) => {
    if (error.passing) throw error;
    return null;
  });
  if (!firstResponse) return null;
  // The repeated response has the voucher as it was when issued.
  const voucher = await database.getDocument(`vouchers/${firstResponse.id}`);
  return getVoucherState(voucher, clock.getTimeMs()) === 'issued' ? voucher : null;
}

/**
 * Redeems `offer`. The request's id is stored until its outcome is known, so that a retry after a
 * lost response is not charged again, even after a restart. Resolves to `{ voucher, isRepeat }`.
 */
export async function requestVoucher(platform, offer) {
  const { storage, drivers } = platform;
  const storageKey = `redemptions/${offer.id}`;
  const removeRequest = () =>
    storage.removeItems([storageKey]).catch(logErrorAs('redemption-removal-failed'));
  const earlierRequest = await storage.readRecord(storageKey);
  let voucher = earlierRequest && (await repeatRequest(platform, offer, earlierRequest.requestId));
  const isRepeat = Boolean(voucher);
  if (!voucher) {
    const requestId = drivers.ids.createUuid();
    await storage.setItem(storageKey, JSON.stringify({ requestId }));
    voucher = await sendRequest(platform, offer, requestId).catch(async (error) => {
      if (!error.passing) await removeRequest();
      throw error;
    });
  }
  await removeRequest();
  return { voucher, isRepeat };
}
