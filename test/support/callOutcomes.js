import assert from 'node:assert/strict';

import { READERS } from './collections.js';

const COLLECTION_IDS = [...new Set(Object.keys(READERS).map((path) => path.split('/').at(-2)))];
/** A refused call may write its receipt and count towards a rate limit. */
const BOOKKEEPING_COLLECTION_IDS = ['limits', 'pinAttempts', 'receipts', 'shifts'];

/** Returns the update time of each document by its path. */
export async function readUpdateTimes(db, { excludeBookkeeping = false } = {}) {
  const querySnapshots = await Promise.all(
    COLLECTION_IDS.filter(
      (id) => !excludeBookkeeping || !BOOKKEEPING_COLLECTION_IDS.includes(id),
    ).map((id) => db.collectionGroup(id).select().get()),
  );
  return Object.fromEntries(
    querySnapshots
      .flatMap(({ docs }) => docs)
      .map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()]),
  );
}

/** The callable protocol returns `internal` for a response that contains NaN or Infinity. */
function assertFiniteNumbers(value) {
  if (typeof value === 'number') assert.ok(Number.isFinite(value), `The response has ${value}.`);
  if (typeof value === 'object') Object.values(value ?? {}).forEach(assertFiniteNumbers);
}

/** Resolves to `{ response }` or `{ refusalReason }`. Rejects if the client would get `internal`. */
export async function assertCodedOutcome(callPromise) {
  try {
    const response = await callPromise;
    assertFiniteNumbers(response);
    return { response };
  } catch (error) {
    if (error.name !== 'Refusal' || !error.code) throw error;
    return { refusalReason: error.reason };
  }
}
