async function listVoucherDocuments(db, uid) {
  const query = db.collection('vouchers').where('profileId', '==', uid);
  return (await query.get()).docs;
}

/** An unused voucher expires with its account. */
function anonymizeVoucher({ profileId, ...voucher }) {
  return { ...voucher, state: voucher.state === 'used' ? 'used' : 'expired' };
}

/** Unlinks the vouchers of `uid`, which remain as the partners' redemption rows. Idempotent. */
export async function deleteRewardData({ db, uid }) {
  for (const { ref } of await listVoucherDocuments(db, uid)) {
    // A transaction, so that a concurrent confirmation is not overwritten.
    await db.runTransaction(async (transaction) => {
      const voucher = (await transaction.get(ref)).data();
      transaction.set(ref, anonymizeVoucher(voucher));
    });
  }
}

/** Returns the vouchers of `uid`, newest first. */
export async function exportRewardData({ db, uid }) {
  const documents = await listVoucherDocuments(db, uid);
  return documents
    .map((document) => document.data())
    .map(({ confirmationId, ...voucher }) => voucher)
    .sort((a, b) => b.issuedAt - a.issuedAt);
}
