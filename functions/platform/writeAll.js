const BATCH_WRITES = 400;
const BATCH_CHARACTERS = 2_000_000;

/** Sets each `[ref, data]` in order, or deletes it when `data` is null, in batches that fit. */
export async function writeAll(db, writes) {
  let [batch, count, size] = [db.batch(), 0, 0];
  for (const [ref, data] of writes) {
    if (data) batch.set(ref, data);
    else batch.delete(ref);
    count += 1;
    size += JSON.stringify(data).length;
    if (count === BATCH_WRITES || size > BATCH_CHARACTERS) {
      await batch.commit();
      [batch, count, size] = [db.batch(), 0, 0];
    }
  }
  if (count) await batch.commit();
}
