import { NO_END_MS } from '../game/offers.js';
import { getEndOfDateMs } from '../profiles/localDate.js';

const COST_DIGIT_COUNT = 6;

export const getRemainingStock = ({ totalStock, issuedCount }) =>
  Math.max(0, totalStock - issuedCount);

/** Returns `offer` with the fields that it copies from `partner` or derives from its own. */
export const deriveOfferFields = (offer, partner) => ({
  ...offer,
  ...getPartnerFields(partner),
  cityId: partner.cityId,
  timeZone: partner.timeZone,
  stock: getRemainingStock(offer),
  endsAt: offer.endsOn ? getEndOfDateMs(offer.endsOn, partner.timeZone) : NO_END_MS,
  sortKey: `${String(offer.cost).padStart(COST_DIGIT_COUNT, '0')}_${offer.id}`,
});

/** What offers and vouchers copy from their partner. */
export function getPartnerFields({ id, name, address, lat, lon }) {
  return { partnerId: id, partnerName: name, address, lat, lon };
}
