import { randomUUID } from 'node:crypto';

import { ownedRef } from '../platform/paths.js';

/** The only way points change: writes a ledger entry and updates `profile`, which `transact` saves. */
export function post(call, tx, profile, { total = 0, spendable = 0, ...about }) {
  if (!total && !spendable) return;
  profile.totalPoints += total;
  profile.spendablePoints += spendable;
  tx.create(ownedRef(call, 'ledger', randomUUID()), { ...about, total, spendable, at: call.now });
}
