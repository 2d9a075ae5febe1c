import { getRevisionKey } from '../../functions/game/revisions.js';

const ACTIVITIES_PATTERN = /^profiles\/[^/]+\/activities(\/[^/]+)?$/;

export const isRevisionedPath = (path) =>
  ACTIVITIES_PATTERN.test(path) || getRevisionKey(path) !== null;

/**
 * The `{ epoch, count }` of the revisioned `path`, or null if `profile` has no revisions. Counts are
 * comparable within an epoch, which ends when the account is migrated or created again.
 */
export function getServerRevision(profile, path) {
  if (!profile?.revisions) return null;
  const count = ACTIVITIES_PATTERN.test(path)
    ? profile.trackRevision
    : profile.revisions[getRevisionKey(path)];
  return { epoch: `${profile.format}/${profile.createdAt}`, count: count ?? 0 };
}
