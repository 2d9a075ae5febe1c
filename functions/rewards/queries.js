// Each `reader` is a transaction, or omitted for a plain read.

async function runQuery(query, reader) {
  const { docs } = await (reader ? reader.get(query) : query.get());
  return docs.map((document) => document.data());
}

export const listPartners = (db, reader) =>
  runQuery(db.collection('partners').orderBy('name'), reader);

export const findPartnerByCode = async (db, shopCode) =>
  (await runQuery(db.collection('partners').where('shopCode', '==', shopCode)))[0];

/** Returns the offers of `partnerId`, cheapest first. */
export async function listOffers(db, partnerId, reader) {
  const offers = await runQuery(
    db.collection('offers').where('partnerId', '==', partnerId),
    reader,
  );
  return offers.sort((a, b) => a.cost - b.cost || a.title.localeCompare(b.title));
}

/** Includes every voucher of `partnerId` that was issued, used or valid after `timeMs`. */
export const listVouchersSince = (db, partnerId, timeMs, reader) =>
  runQuery(
    db.collection('vouchers').where('partnerId', '==', partnerId).where('expiresAt', '>', timeMs),
    reader,
  );

export const listOutstandingVouchers = async (db, partnerId, now, reader) =>
  (await listVouchersSince(db, partnerId, now, reader)).filter(({ state }) => state === 'issued');
