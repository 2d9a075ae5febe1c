/**
 * Returns `runExclusive(key, task)`, which runs the tasks of one `key` in sequence in this process.
 *
 * Dozens of transactions on one document abort each other until they exhaust their retries. This
 * only removes that contention: across instances, the transaction still provides the isolation.
 */
export function createKeyedMutex() {
  const lastRunByKey = new Map();

  return async function runExclusive(key, task) {
    const run = Promise.allSettled([lastRunByKey.get(key)]).then(() => task());
    lastRunByKey.set(key, run);
    try {
      return await run;
    } finally {
      if (lastRunByKey.get(key) === run) lastRunByKey.delete(key);
    }
  };
}
