import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { getOfferStatus } from '../../functions/game/offers.js';
import { findByName } from '../../functions/game/text.js';
import { deriveOfferFields } from '../../functions/rewards/offerFields.js';
import { getOfferRef } from '../../functions/rewards/paths.js';
import { listOffers, listPartners } from '../../functions/rewards/queries.js';
import { InputError } from '../InputError.js';
import { oneLine } from '../textFile.js';
import { assertNoRowErrors, createRowError } from './offerFile.js';
import { assertMigrated, describeUnknownPartner } from './partners.js';

const OPTIONAL_FIELD_DEFAULTS = { terms: '', limitPerExplorer: null, dailyCap: null, endsOn: null };

const STATUS_LABELS = {
  ended: 'ended',
  paused: 'paused by the shop',
  'paused-by-operator': 'paused',
  'sold-out-today': 'sold out today',
  capped: 'daily cap reached',
};

/** An empty cell resets its field. A field in `absentColumns` keeps its stored value. */
function buildOffer(values, absentColumns, partner, storedOffer) {
  const offer = {
    ...(storedOffer ?? {
      id: randomUUID(),
      issuedCount: 0,
      active: true,
      ...OPTIONAL_FIELD_DEFAULTS,
    }),
    title: values.title,
    cost: values.cost,
    totalStock: values.stock,
  };
  for (const [field, defaultValue] of Object.entries(OPTIONAL_FIELD_DEFAULTS)) {
    if (!absentColumns.includes(field)) offer[field] = values[field] ?? defaultValue;
  }
  return deriveOfferFields(offer, partner);
}

const describeClosedPartner = ({ name }) => `${name} is closed. Use reopen-partner first.`;

function listPartnerErrors(path, rows, partners) {
  return rows.flatMap(({ row, values }, index) => {
    const partner = partners[index];
    if (!partner) return [createRowError(path, row, describeUnknownPartner(values.partner))];
    return partner.closedAt ? [createRowError(path, row, describeClosedPartner(partner))] : [];
  });
}

/** Saves every row of a `readOfferFile` result or none. Returns `{ added, changed, unchanged }`. */
export function importOffers(db, { path, rows, rowErrors = [], absentColumns = [] }) {
  return db.runTransaction(async (transaction) => {
    const allPartners = await listPartners(db, transaction);
    assertMigrated(allPartners);
    const partners = rows.map(({ values }) => findByName(allPartners, values.partner));
    assertNoRowErrors([...rowErrors, ...listPartnerErrors(path, rows, partners)]);
    const readOffers = async (partner) => [partner, await listOffers(db, partner.id, transaction)];
    const offersByPartner = new Map(await Promise.all([...new Set(partners)].map(readOffers)));

    const counts = { added: 0, changed: 0, unchanged: 0 };
    for (const [index, { values }] of rows.entries()) {
      const storedOffer = findByName(offersByPartner.get(partners[index]), values.title, 'title');
      const offer = buildOffer(values, absentColumns, partners[index], storedOffer);
      if (isDeepStrictEqual(offer, storedOffer)) {
        counts.unchanged += 1;
      } else {
        counts[storedOffer ? 'changed' : 'added'] += 1;
        transaction.set(getOfferRef(db, offer.id), offer);
      }
    }
    return counts;
  });
}

/** Returns `partner` with its `offers`, or every partner when it is undefined. */
export async function listOffersByPartner(db, partner) {
  const partners = partner ? [partner] : await listPartners(db);
  return Promise.all(
    partners.map(async ({ id, name, cityId, closedAt }) => ({
      id,
      name,
      cityId,
      closedAt,
      offers: await listOffers(db, id),
    })),
  );
}

function formatOffer(offer, now) {
  const { title, cost, stock, issuedCount, dailyCap, endsOn } = offer;
  const label = STATUS_LABELS[getOfferStatus(offer, now)];
  const parts = [
    `cost ${cost}`,
    `${stock} left`,
    `${issuedCount} redeemed`,
    dailyCap && `${dailyCap} a day`,
    endsOn && `until ${endsOn}`,
  ];
  return `  ${title}${label ? ` (${label})` : ''}: ${parts.filter(Boolean).join(', ')}`;
}

export function formatOfferList(partners, now) {
  if (partners.length === 0) return 'There are no partners yet. Add one with add-partner.';
  const sections = partners.map(({ name, cityId, closedAt, offers }) => {
    const offerLines =
      offers.length > 0 ? offers.map((offer) => formatOffer(offer, now)) : ['  No offers'];
    return [`${name} (${cityId}${closedAt ? ', closed' : ''})`, ...offerLines].join('\n');
  });
  return sections.join('\n\n');
}

/** Pauses or resumes an offer, and returns its stored title. */
export async function setOfferActive(db, partner, typedTitle, active) {
  if (partner.closedAt) throw new InputError(describeClosedPartner(partner));
  const title = oneLine(typedTitle);
  const offer = findByName(await listOffers(db, partner.id), title, 'title');
  if (!offer) {
    throw new InputError(`${partner.name} has no offer titled "${title}". See list-offers.`);
  }
  await getOfferRef(db, offer.id).update({ active, isPausedByShop: false });
  return offer.title;
}
