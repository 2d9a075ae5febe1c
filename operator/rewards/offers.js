import { isDeepStrictEqual } from 'node:util';

import { findByName } from '../../functions/game/text.js';
import { readAll } from '../../functions/platform/paths.js';
import { getOfferId, getOfferRef } from '../../functions/rewards/paths.js';
import { InputError } from '../InputError.js';
import { oneLine } from '../textFile.js';
import { assertNoRowErrors, createRowError } from './offerFile.js';
import { describeUnknownPartner, listPartners } from './partners.js';

/** `values.stock` is the total ever offered, so the vouchers already issued are subtracted. */
function buildOffer(values, partner, storedOffer) {
  const { title, terms, cost, limitPerExplorer } = values;
  const {
    id = getOfferId(partner.name, title),
    issuedCount = 0,
    active = true,
  } = storedOffer ?? {};
  return {
    id,
    partnerId: partner.id,
    partnerName: partner.name,
    cityId: partner.cityId,
    address: partner.address,
    lat: partner.lat,
    lon: partner.lon,
    title,
    terms,
    cost,
    limitPerExplorer,
    stock: Math.max(0, values.stock - issuedCount),
    issuedCount,
    active,
  };
}

async function listOffers(db, partnerId) {
  const { docs } = await db.collection('offers').where('partnerId', '==', partnerId).get();
  return docs.map((document) => document.data());
}

/** For each of `rows`, the reference of its stored offer, or else of a new one. */
async function findOfferRefs(db, rows, partners) {
  const offersByPartner = new Map(
    await Promise.all(
      [...new Set(partners)].map(async (partner) => [partner, await listOffers(db, partner.id)]),
    ),
  );
  return rows.map(({ values: { partner, title } }, index) => {
    const storedOffer = findByName(offersByPartner.get(partners[index]), title, 'title');
    return getOfferRef(db, storedOffer?.id ?? getOfferId(partner, title));
  });
}

/** Saves every row of a `readOfferFile` result or none. Returns `{ added, changed, unchanged }`. */
export async function importOffers(db, { path, rows, rowErrors = [] }) {
  const allPartners = await listPartners(db);
  const partners = rows.map(({ values }) => findByName(allPartners, values.partner));
  const partnerErrors = rows
    .filter((_, index) => !partners[index])
    .map(({ row, values }) => createRowError(path, row, describeUnknownPartner(values.partner)));
  assertNoRowErrors([...rowErrors, ...partnerErrors]);
  const offerRefs = await findOfferRefs(db, rows, partners);

  return db.runTransaction(async (transaction) => {
    const storedOffers = await readAll(transaction, offerRefs);
    const counts = { added: 0, changed: 0, unchanged: 0 };
    for (const [index, storedOffer] of storedOffers.entries()) {
      const offer = buildOffer(rows[index].values, partners[index], storedOffer);
      if (isDeepStrictEqual(offer, storedOffer)) {
        counts.unchanged += 1;
      } else {
        counts[storedOffer ? 'changed' : 'added'] += 1;
        transaction.set(offerRefs[index], offer);
      }
    }
    return counts;
  });
}

/** Returns `{ name, cityId, offers }` for `partner`, or for every partner when it is undefined. */
export async function listOffersByPartner(db, partner) {
  const partners = partner ? [partner] : await listPartners(db);
  return Promise.all(
    partners.map(async ({ id, name, cityId }) => {
      const offers = await listOffers(db, id);
      return { name, cityId, offers: offers.toSorted((a, b) => a.cost - b.cost) };
    }),
  );
}

function formatOffer({ title, cost, stock, issuedCount, active }) {
  const status = active ? '' : ' (paused)';
  return `  ${title}${status}: cost ${cost}, ${stock} left, ${issuedCount} redeemed`;
}

export function formatOfferList(partners) {
  if (partners.length === 0) return 'There are no partners yet. Add one with add-partner.';
  const sections = partners.map(({ name, cityId, offers }) => {
    const offerLines = offers.length > 0 ? offers.map(formatOffer) : ['  No offers'];
    return [`${name} (${cityId})`, ...offerLines].join('\n');
  });
  return sections.join('\n\n');
}

/** Pauses or resumes an offer, and returns its stored title. */
export async function setOfferActive(db, partner, typedTitle, active) {
  const title = oneLine(typedTitle);
  const offer = findByName(await listOffers(db, partner.id), title, 'title');
  if (!offer) {
    throw new InputError(`${partner.name} has no offer titled "${title}". See list-offers.`);
  }
  await getOfferRef(db, offer.id).update({ active });
  return offer.title;
}
