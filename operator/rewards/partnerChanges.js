import { randomUUID } from 'node:crypto';

import { deriveOfferFields, getPartnerFields } from '../../functions/rewards/offerFields.js';
import { getOfferRef, getPartnerRef, getVoucherRef } from '../../functions/rewards/paths.js';
import {
  listOffers,
  listOutstandingVouchers,
  listPartners,
} from '../../functions/rewards/queries.js';
import { incrementVoucherRevisions } from '../../functions/rewards/voucherRevisions.js';
import { InputError } from '../InputError.js';
import { refundVoucher } from '../support/accountChanges.js';
import { addAuditEntry } from '../support/auditLog.js';
import { assertNameIsFree, parsePartnerOptions } from './partners.js';
import { writeShopList } from './shopList.js';

/** Applies `changes` to a partner and to every copy of its details, and records `auditEntry`. */
function updatePartner(db, partnerId, changes, auditEntry) {
  return db.runTransaction(async (transaction) => {
    const partners = await listPartners(db, transaction);
    const offers = await listOffers(db, partnerId, transaction);
    const vouchers = await listOutstandingVouchers(db, partnerId, auditEntry.at, transaction);
    const storedPartner = partners.find(({ id }) => id === partnerId);
    const otherPartners = partners.filter(({ id }) => id !== partnerId);
    if (changes.name) assertNameIsFree(otherPartners, changes.name);

    const partner = { ...storedPartner, ...changes };
    await incrementVoucherRevisions(db, transaction, vouchers);
    transaction.update(getPartnerRef(db, partnerId), changes);
    addAuditEntry(transaction, getPartnerRef(db, partnerId), auditEntry);
    for (const offer of offers) {
      transaction.set(getOfferRef(db, offer.id), {
        ...deriveOfferFields(offer, partner),
        ...(partner.closedAt && { active: false, isPausedByShop: false }),
      });
    }
    for (const { code } of vouchers) {
      transaction.update(getVoucherRef(db, code), getPartnerFields(partner));
    }
    for (const cityId of new Set([storedPartner.cityId, partner.cityId])) {
      writeShopList(db, transaction, cityId, [...otherPartners, partner]);
    }
    return partner;
  });
}

/** `options` has any of `name`, `address`, `hours`, `lat` and `lon`, as typed. */
export async function editPartner(db, partner, options, { reason, now }) {
  const { city, ...details } = await parsePartnerOptions(db, options, partner);
  const changes = { ...details, ...(city && { cityId: city.id, timeZone: city.timeZone }) };
  return updatePartner(db, partner.id, changes, {
    action: details.name ? 'rename-partner' : 'edit-partner',
    reason,
    at: now,
    details: { ...details, ...(details.name && { previousName: partner.name }) },
  });
}

/** Returns the closed partner with its `refunds`. A repeat completes an interrupted run. */
export async function closePartner(db, partner, { reason, now }) {
  // A new `pinId` ends every shift.
  const changes = { closedAt: partner.closedAt ?? now, pinId: randomUUID() };
  const closed = await updatePartner(db, partner.id, changes, {
    action: 'close-partner',
    reason,
    at: now,
  });
  const refunds = [];
  for (const { code } of await listOutstandingVouchers(db, partner.id, now)) {
    refunds.push(await refundVoucher(db, code, { reason: `${partner.name} closed`, now }));
  }
  return { ...closed, refunds };
}

export function reopenPartner(db, partner, { reason, now }) {
  if (!partner.closedAt) throw new InputError(`${partner.name} is not closed.`);
  return updatePartner(
    db,
    partner.id,
    { closedAt: null },
    { action: 'reopen-partner', reason, at: now },
  );
}
