import { Refusal } from '../../functions/game/refusals/index.js';
import { MINUTE_MS } from '../../functions/game/rules.js';
import { profileRef } from '../../functions/platform/paths.js';
import { transact } from '../../functions/platform/transact.js';
import { post } from '../../functions/profiles/ledger.js';
import { getEndOfDayMs, localDate } from '../../functions/profiles/localDate.js';
import { getRemainingStock } from '../../functions/rewards/offerFields.js';
import { getOfferRef, getVoucherRef } from '../../functions/rewards/paths.js';
import { InputError } from '../InputError.js';
import { addAuditEntry } from './auditLog.js';

const NO_LIMIT = { most: Infinity, perMs: MINUTE_MS };
const MESSAGES_BY_REFUSAL = {
  'no-profile': 'The account was deleted.',
  maintenance: 'The account is not migrated yet. Run migrate first.',
};

/** Runs `change(call, tx, profile)` and records `entry` in one transaction. */
async function changeAccount(db, uid, entry, change) {
  const call = { db, uid, now: entry.at, name: 'operator' };
  try {
    return await transact(call, { limit: NO_LIMIT, remember: false }, (tx, profile) => {
      addAuditEntry(tx, profileRef(db, uid), entry);
      return change(call, tx, profile);
    });
  } catch (error) {
    throw error instanceof Refusal ? new InputError(MESSAGES_BY_REFUSAL[error.reason]) : error;
  }
}

export function setRedeemingSuspended(db, uid, isSuspended, { reason, now }) {
  const action = isSuspended ? 'suspend-redeeming' : 'restore-redeeming';
  return changeAccount(db, uid, { action, reason, at: now }, (call, tx, profile) => {
    if (Boolean(profile.isRedeemingSuspended) === isSuspended) {
      const state = isSuspended ? 'already' : 'not';
      throw new InputError(`Redeeming is ${state} suspended for ${profile.displayName}.`);
    }
    profile.isRedeemingSuspended = isSuspended;
    return { id: uid, displayName: profile.displayName, isRedeemingSuspended: isSuspended };
  });
}

/** Returns the fields of `offer` that change when `voucher` returns to its stock. */
function getRestockChanges(offer, voucher) {
  const { dailyCounter, totalStock, timeZone } = offer;
  const issuedCount = offer.issuedCount - 1;
  const isCounted = dailyCounter?.resetsAt === getEndOfDayMs(voucher.issuedAt, timeZone);
  return {
    issuedCount,
    stock: getRemainingStock({ totalStock, issuedCount }),
    ...(isCounted && { dailyCounter: { ...dailyCounter, count: dailyCounter.count - 1 } }),
  };
}

function releaseExplorerLimits({ redemptionCounts, dailyRedemptions }, { offerId, issuedAt }) {
  redemptionCounts[offerId] -= 1;
  if (localDate(issuedAt, dailyRedemptions.timeZone) >= dailyRedemptions.date) {
    dailyRedemptions.count -= 1;
  }
}

/** Cancels the voucher with `code` once, and returns its points, its stock and its limits. */
export async function refundVoucher(db, code, { reason, now }) {
  const voucherRef = getVoucherRef(db, code);
  const snapshot = await voucherRef.get();
  if (!snapshot.exists) throw new InputError(`No voucher has the code ${code}.`);
  const { profileId, offerId } = snapshot.data();
  if (!profileId) throw new InputError(`The account of voucher ${code} was deleted.`);

  const offerRef = getOfferRef(db, offerId);
  const entry = { action: 'refund-voucher', reason, at: now, details: { code } };
  return changeAccount(db, profileId, entry, async (call, tx, profile) => {
    const [offer, voucher] = await tx.read(offerRef, voucherRef);
    if (voucher.refundedAt) throw new InputError(`Voucher ${code} was already refunded.`);

    // 'expired' is a state that every app version refuses at the till.
    tx.update(voucherRef, { state: 'expired', refundedAt: now });
    tx.update(offerRef, getRestockChanges(offer, voucher));
    releaseExplorerLimits(profile, voucher);
    post(call, tx, profile, { kind: 'refund', voucherId: voucher.id, spendable: voucher.cost });
    const { displayName, spendablePoints } = profile;
    return {
      code,
      title: voucher.title,
      points: voucher.cost,
      profileId,
      displayName,
      spendablePoints,
    };
  });
}
