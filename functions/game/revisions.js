// `profile.revisions` counts the writes to an explorer's own documents, so that a phone reads a
// document again only when its count has changed. `transact` maintains the counts.

/** Each of their documents adds a key to the profile, so they must have few documents. */
const PER_DOCUMENT_COLLECTIONS = ['album', 'months'];

/** The key in `profile.revisions` that covers the Firestore `path`, or null if none does. */
export function getRevisionKey(path) {
  const [root, , collection, id] = path.split('/');
  if (root === 'vouchers') return root;
  const hasRevision = root === 'profiles' && id && PER_DOCUMENT_COLLECTIONS.includes(collection);
  return hasRevision ? `${collection}/${id}` : null;
}

/** Increments each revision of `profile` that covers one of the written `paths`. */
export function incrementRevisions(profile, paths) {
  for (const key of new Set(paths.map(getRevisionKey).filter(Boolean)))
    profile.revisions = { ...profile.revisions, [key]: (profile.revisions?.[key] ?? 0) + 1 };
}
