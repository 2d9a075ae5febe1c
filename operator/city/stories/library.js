import { applyChanges, editKey } from './editRecord.js';

/**
 * Edits, articles and items by key: those in this run's files, over those that `recall(keys)`
 * remembers from earlier runs. `fresh` holds what this run adds, for the caller to store.
 */
export async function openLibrary({ records, rows }, recall) {
  const fresh = new Map(records);
  const known = new Map(records);
  const asked = new Set();

  function get(key) {
    if (!known.has(key)) asked.add(key);
    return known.get(key);
  }

  /** Runs `work(get)` until it asks for nothing new, since one record names the next. */
  async function consult(work) {
    const result = work(get);
    if (!recall || asked.size === 0) return result;
    const remembered = await recall([...asked]);
    for (const key of asked) known.set(key, remembered.get(key));
    asked.clear();
    return remembered.size === 0 ? result : consult(work);
  }

  await consult(() => rows.map(({ osmRef }) => get(editKey(osmRef))));
  for (const { osmRef, changes } of rows) {
    const key = editKey(osmRef);
    known.set(key, applyChanges(known.get(key) ?? {}, changes));
    fresh.set(key, known.get(key));
  }
  return { consult, fresh };
}
