import { moveBy } from '../../functions/game/geo.js';
import { importOffers } from '../../operator/rewards/offers.js';
import { addPartner } from '../../operator/rewards/partners.js';
import { samplePartners } from '../partners.js';

/** Adds `partner` and its `offers` as the operator's commands do. Returns the PIN. */
export async function seedPartner(db, { offers, ...partner }) {
  const pin = await addPartner(db, partner);
  const rows = offers.map((offer) => ({
    values: { partner: partner.name, terms: '', limitPerExplorer: null, ...offer },
  }));
  await importOffers(db, { rows });
  return pin;
}

export async function seedRewards({ db }, { city, home }) {
  for (const { distanceM, bearingDeg, ...partner } of samplePartners) {
    await seedPartner(db, { ...partner, city, ...moveBy(home, distanceM, bearingDeg) });
  }
}
