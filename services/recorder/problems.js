/**
 * Returns the one problem of a recording that the user most needs to know, or null. It is a blocker
 * of the location tracker, 'storage-full', 'interrupted', 'silent' or a warning of the live judge.
 */
export function getMainProblem({ blocker, isStorageFull, isInterrupted, isSilent, warning }) {
  if (blocker) return blocker;
  if (isStorageFull) return 'storage-full';
  if (isInterrupted) return 'interrupted';
  return isSilent ? 'silent' : (warning ?? null);
}

/** True while no fix can be recorded, whether or not the activity is paused. */
export const isStalled = ({ blocker, isSilent }) => Boolean(blocker || isSilent);
