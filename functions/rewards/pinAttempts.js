import { FieldValue } from 'firebase-admin/firestore';

import { Refusal } from '../game/refusals/index.js';
import { DAY_MS, MINUTE_MS } from '../game/rules.js';
import { createKeyedMutex } from '../platform/keyedMutex.js';
import { readAll } from '../platform/paths.js';
import { countCall } from '../platform/rateLimit.js';
import { getVoucherId, hashSha256 } from './paths.js';

const MAX_FAILURES_PER_PIN = 5;
const MAX_FAILURES_PER_CODE = 10;
const LOCK_MS = 15 * MINUTE_MS;
const ADDRESS_LIMIT = { most: 30, perMs: MINUTE_MS };
const RETENTION_MS = 45 * DAY_MS;

const runExclusive = createKeyedMutex();

const runCounterTransaction = (counterRef, update) =>
  runExclusive(counterRef.id, () => counterRef.firestore.runTransaction(update));

const getCounterRef = (db, key) => db.collection('pinAttempts').doc(key);

/** Starts with the hash of `requestId`, which is not stored, so the id does not reveal `pin`. */
const getAttemptId = ({ requestId, pin }) =>
  `${hashSha256(requestId)}:${hashSha256(`${requestId}:${pin}`)}`;

/** An unknown code has no `partner`. It gets a lock of its own, so it responds like a real code. */
function getCounterRefs({ db, input }, partner) {
  const codeId = input.shopCode ? hashSha256(input.shopCode) : getVoucherId(input.code);
  return {
    lockRef: getCounterRef(db, `pin_${partner?.pinId ?? codeId}`),
    codeRef: getCounterRef(db, `code_${codeId}`),
  };
}

/** Throws 'too-many-requests' when the caller's IP address exceeds ADDRESS_LIMIT. */
export async function enforceAddressLimit({ db, ip, now }) {
  if (!ip) return;
  const counterRef = getCounterRef(db, `address_${hashSha256(ip)}`);
  await runCounterTransaction(counterRef, async (transaction) => {
    const [counter] = await readAll(transaction, [counterRef]);
    const nextCounter = countCall(counter, ADDRESS_LIMIT, now);
    transaction.set(counterRef, { ...nextCounter, purgeAt: new Date(nextCounter.until) });
  });
}

/** `retryAt` is present once no attempt is left. */
const describeLock = (lock, now) =>
  lock?.lockedUntil > now
    ? { attemptsLeft: 0, retryAt: lock.lockedUntil }
    : { attemptsLeft: MAX_FAILURES_PER_PIN - (lock?.failureCount ?? 0) };

/**
 * Records the attempt as a failure before the PIN is verified, so concurrent guesses cannot exceed
 * the limits. Throws a Refusal when the PIN must not be verified. Otherwise returns the details to
 * report if it is wrong.
 */
export function reservePinAttempt(call, partner) {
  const { now, input } = call;
  const { lockRef, codeRef } = getCounterRefs(call, partner);
  const attemptId = getAttemptId(input);
  const hasSameRequestId = (failedId) => failedId.startsWith(hashSha256(input.requestId));
  const purgeAt = new Date(now + RETENTION_MS);
  const pinId = partner?.pinId ?? null;

  return runCounterTransaction(lockRef, async (transaction) => {
    const [lock, codeCounter] = await readAll(transaction, [lockRef, codeRef]);
    // Guesses at an earlier PIN reveal nothing about the current one.
    const failedAttemptIds = codeCounter?.pinId === pinId ? codeCounter.failedAttemptIds : [];
    // An exact repeat is verified again, because the first request may have been interrupted.
    if (failedAttemptIds.includes(attemptId)) return describeLock(lock, now);
    if (failedAttemptIds.some(hasSameRequestId)) throw new Refusal('wrong-pin-or-code');
    // Customers hold voucher codes, but not the shop's code.
    if (!input.shopCode && failedAttemptIds.length >= MAX_FAILURES_PER_CODE)
      throw new Refusal('voucher-pin-limit');
    if (lock?.lockedUntil > now) throw new Refusal('pin-locked', { retryAt: lock.lockedUntil });

    const failureCount = (lock?.failureCount ?? 0) + 1;
    const nextLock =
      failureCount < MAX_FAILURES_PER_PIN ? { failureCount } : { lockedUntil: now + LOCK_MS };
    transaction.set(lockRef, { ...nextLock, purgeAt });
    transaction.set(codeRef, {
      pinId,
      failedAttemptIds: [...failedAttemptIds, attemptId].slice(-MAX_FAILURES_PER_CODE),
      // The limit of a real voucher lasts as long as the PIN.
      purgeAt: partner ? null : purgeAt,
    });
    return describeLock(nextLock, now);
  });
}

/** Adds the writes to `batch` that undo `reservePinAttempt` after a correct PIN. */
export function releasePinAttempt(call, partner, batch) {
  const { lockRef, codeRef } = getCounterRefs(call, partner);
  const attemptId = getAttemptId(call.input);
  batch.delete(lockRef);
  batch.update(codeRef, { failedAttemptIds: FieldValue.arrayRemove(attemptId) });
}
