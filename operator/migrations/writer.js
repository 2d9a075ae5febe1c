/**
 * Calls `task(writer)`, commits its writes and resolves to their number. `writer` has Firestore's
 * `set`, `update` and `delete`. Writes commit in no particular order and not atomically: await
 * `writer.flush()` between two that must be ordered. With `isDryRun`, they are only counted.
 */
export async function runWithWriter(db, isDryRun, task) {
  const bulkWriter = db.bulkWriter();
  const errors = [];
  let writeCount = 0;

  const createMethod =
    (name) =>
    (...args) => {
      writeCount += 1;
      if (!isDryRun) bulkWriter[name](...args).catch((error) => errors.push(error));
    };

  // BulkWriter's own `flush` never rejects.
  async function flush() {
    await bulkWriter.flush();
    if (errors.length > 0) throw errors[0];
  }

  try {
    await task({
      set: createMethod('set'),
      update: createMethod('update'),
      delete: createMethod('delete'),
      flush,
    });
    await flush();
  } finally {
    await bulkWriter.close();
  }
  return writeCount;
}
