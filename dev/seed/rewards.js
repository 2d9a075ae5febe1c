import { moveBy } from '../../functions/game/geo.js';
import { importOffers } from '../../operator/rewards/offers.js';
import { addPartner } from '../../operator/rewards/partners.js';
import { samplePartners } from '../partners.js';

/** Adds a partner and its `offers` as the operator's commands do. Returns `{ partner, pin }`. */
export async function seedPartner(db, { offers, ...values }) {
  const added = await addPartner(db, values);
  const rows = offers.map((offer) => ({ values: { partner: values.name, ...offer } }));
  await importOffers(db, { rows });
  return added;
}

export async function seedRewards({ db }, { city, home }) {
  for (const { distanceM, bearingDeg, ...partner } of samplePartners) {
    await seedPartner(db, { ...partner, city, ...moveBy(home, distanceM, bearingDeg) });
  }
}
