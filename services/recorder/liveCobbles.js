import { findCountedCobbles } from '../../functions/game/ground/grid.js';

// The live distance varies by less than this without any stretch being reclassified.
const RECLASSIFIED_M = 50;

/**
 * Returns `trackCobbles(judgedFixes, validM)`, which lists the cobbles that an activity has passed
 * through. It returns the same array until that list changes.
 */
export function createCobbleTracker(initialIds = []) {
  // The activity's counted distance when each cobble was entered.
  const validMById = new Map(initialIds.map((id) => [id, 0]));
  let ids = initialIds;
  let previousFix = null;

  return function trackCobbles(judgedFixes, validM) {
    const fixes = previousFix ? [{ ...previousFix, countedM: 0 }, ...judgedFixes] : judgedFixes;
    previousFix = fixes.at(-1);

    const revokedIds = ids.filter((id) => validMById.get(id) > validM + RECLASSIFIED_M);
    for (const id of revokedIds) validMById.delete(id);
    const addedIds = [...findCountedCobbles(fixes).keys()].filter((id) => !validMById.has(id));
    for (const id of addedIds) validMById.set(id, validM);
    if (revokedIds.length + addedIds.length > 0) ids = [...validMById.keys()];
    return ids;
  };
}
