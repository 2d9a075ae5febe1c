import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

import { Refusal } from '../game/refusals/index.js';
import { incrementRevisions } from '../game/revisions.js';
import { DAY_MS } from '../game/rules.js';
import { DATA_FORMAT } from './dataFormat.js';
import { ownedRef, profileRef, readAll } from './paths.js';
import { countCall } from './rateLimit.js';

const RECEIPT_MS = 45 * DAY_MS;

/** Holds writes back, so that `work` may read after writing, and a refusal can drop them. */
function workspace(transaction) {
  const writes = [];
  const writtenPaths = [];
  const later =
    (method) =>
    (ref, ...args) => {
      writtenPaths.push(ref.path);
      writes.push(() => transaction[method](ref, ...args));
    };
  return {
    tx: {
      read: (...refs) => readAll(transaction, refs),
      // Takes no range lock, which could block other accounts. The profile's lock covers its data.
      query: async (query) => (await query.get()).docs,
      create: later('create'),
      set: later('set'),
      update: later('update'),
      delete: later('delete'),
      writtenPaths,
    },
    commit: () => writes.forEach((write) => write()),
  };
}

/** Writes the top-level fields of `profile` that differ from `storedProfile`, if there are any. */
export function saveProfileChanges(tx, ref, storedProfile, profile) {
  const changes = Object.keys({ ...storedProfile, ...profile })
    .filter((field) => !isDeepStrictEqual(profile[field], storedProfile[field]))
    .map((field) => [field, field in profile ? profile[field] : FieldValue.delete()]);
  if (changes.length > 0) tx.update(ref, Object.fromEntries(changes));
}

async function attempt(transaction, work) {
  const { tx, commit } = workspace(transaction);
  try {
    const answer = await work(tx);
    commit();
    return { answer };
  } catch (error) {
    if (!(error instanceof Refusal) || error.passing) throw error;
    return { refusal: { reason: error.reason, details: error.details } };
  }
}

/**
 * Runs `work(tx, profile, docs)` in one transaction for an explorer with a live profile. `work`
 * changes the profile by mutating `profile`, and never writes that document itself.
 *
 * A repeat of the same `requestId` gets the first final answer or refusal again, unless `remember`
 * is false because the work is its own receipt. A refusal writes nothing but still counts towards
 * `limit`. `docs` holds the data of the `reading` refs, fetched in the same round trip.
 */
export async function transact(call, { limit, remember = true, reading = [] }, work) {
  const { db, uid, name, now, input } = call;
  const counterRef = ownedRef(call, 'limits', name);
  const receiptRefs = remember ? [ownedRef(call, 'receipts', `${name}_${input.requestId}`)] : [];

  const { answer, refusal } = await db.runTransaction(async (transaction) => {
    const refs = [profileRef(db, uid), counterRef, ...reading, ...receiptRefs];
    const [storedProfile, counter, ...docs] = await readAll(transaction, refs);
    if (!storedProfile) throw new Refusal('no-profile');
    // Nothing may write to an account between a deployment and that account's migration.
    if (storedProfile.format < DATA_FORMAT) throw new Refusal('maintenance');
    const [receipt] = docs.splice(reading.length);
    if (receipt) return JSON.parse(receipt.outcome);

    const counted = countCall(counter, limit, now);
    const outcome = await attempt(transaction, async (tx) => {
      const profile = structuredClone(storedProfile);
      const result = await work(tx, profile, docs);
      incrementRevisions(profile, tx.writtenPaths);
      saveProfileChanges(tx, profileRef(db, uid), storedProfile, profile);
      return result;
    });
    transaction.set(counterRef, counted);
    for (const ref of receiptRefs) {
      transaction.set(ref, {
        outcome: JSON.stringify(outcome),
        purgeAt: new Date(now + RECEIPT_MS),
      });
    }
    return outcome;
  });

  if (refusal) throw new Refusal(refusal.reason, refusal.details);
  return answer;
}
