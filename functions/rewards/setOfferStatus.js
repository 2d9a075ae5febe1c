import { offerStatusInput } from '../game/inputs/rewards.js';
import { Refusal } from '../game/refusals/index.js';
import { readAll } from '../platform/paths.js';
import { getEndOfDayMs } from '../profiles/localDate.js';
import { getOfferRef } from './paths.js';
import { renewShift, saveShift, summarizeOffer } from './shifts.js';

/** Pauses or resumes an offer of the shift's shop, or marks it sold out until its midnight. */
export const setOfferStatus = {
  open: true,
  input: offerStatusInput,
  async run(call) {
    const { db, now, input } = call;
    const offerRef = getOfferRef(db, input.offerId);

    const { offer, reason } = await db.runTransaction(async (transaction) => {
      const { shift, partner } = await renewShift(call, transaction);
      const [storedOffer] = await readAll(transaction, [offerRef]);
      saveShift(call, transaction, shift);
      if (storedOffer?.partnerId !== partner.id) return { reason: 'offer-unavailable' };
      if (!storedOffer.active && !storedOffer.isPausedByShop) {
        return { reason: 'offer-paused-by-operator' };
      }

      const changes = {
        active: input.status !== 'paused',
        isPausedByShop: input.status === 'paused',
        soldOutUntil:
          input.status === 'sold-out-today' ? getEndOfDayMs(now, partner.timeZone) : null,
      };
      transaction.update(offerRef, changes);
      return { offer: { ...storedOffer, ...changes } };
    });

    // Thrown after the commit, so that a refused call counts towards the shift's rate limit.
    if (reason) throw new Refusal(reason);
    return summarizeOffer(offer, now);
  },
};
