/** Returns null when `text` is null or corrupt, so that one bad value cannot prevent a launch. */
export function parseStoredJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    console.warn('Ignored a stored value that is not valid JSON.');
    return null;
  }
}

/** Returns the valid JSON values of the keys that start with `keyPrefix`. */
export async function readJsonItems(storage, keyPrefix) {
  const values = await storage.getItems(await storage.listKeys(keyPrefix));
  return values.map(parseStoredJson).filter(Boolean);
}
