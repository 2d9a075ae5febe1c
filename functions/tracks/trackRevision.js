/**
 * Increments and returns `profile.trackRevision`, the count of writes to activities. The
 * changed activity stores the value, so a client can query the changes after its last revision.
 */
export function incrementTrackRevision(profile) {
  profile.trackRevision = (profile.trackRevision ?? 0) + 1;
  return profile.trackRevision;
}
