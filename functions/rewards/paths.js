import { createHash } from 'node:crypto';

import { v5 as uuidV5 } from 'uuid';

const ID_NAMESPACE = '5d0b7c1e-8f44-4b6a-9a53-3c2e71f0d6b8';

export const getVoucherId = (code) => uuidV5(`voucher/${code}`, ID_NAMESPACE);

export const hashSha256 = (text) => createHash('sha256').update(text).digest('hex');

export const getPartnerRef = (db, partnerId) => db.collection('partners').doc(partnerId);

export const getOfferRef = (db, offerId) => db.collection('offers').doc(offerId);

export const getVoucherRef = (db, code) => db.collection('vouchers').doc(getVoucherId(code));

export const getShiftRef = (db, shiftToken) => db.collection('shifts').doc(hashSha256(shiftToken));
