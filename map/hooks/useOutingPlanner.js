import { useMemo, useState } from 'react';

import { planOuting } from '../../planner/plan.js';
import { dropStop } from '../../planner/reorder.js';
import { findAlbumEntry } from '../../services/discoveries/album.js';
import { useAlbumEntries, usePlaces } from '../../services/hooks/context.js';
import { useRemainingGoalM } from './useRemainingGoalM.js';

/** The value of the `length` option that plans by distance. Other values are minutes. */
export const GOAL_LENGTH = 'goal';

const DEFAULT_OPTIONS = { mode: 'walk', length: 45, categories: [], loop: true };
// `droppedIds` are removed from the current plan. `excludedIds` were dropped before a shuffle.
const DEFAULT_EDITS = { seed: 0, droppedIds: [], excludedIds: [] };

/**
 * Plans an outing from `start` among the places on the device. `plan` is
 * `{ start, end, mode, stops, metres, minutes, points }`.
 */
export function useOutingPlanner(start) {
  const places = usePlaces((state) => state.markers);
  const albumEntries = useAlbumEntries();
  const remainingGoalM = useRemainingGoalM();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [edits, setEdits] = useState(DEFAULT_EDITS);
  const { mode, categories, loop } = options;
  const { seed, droppedIds, excludedIds } = edits;
  // An upload can meet the goal while it is selected.
  const length =
    options.length === GOAL_LENGTH && remainingGoalM === 0
      ? DEFAULT_OPTIONS.length
      : options.length;
  const minutes = length === GOAL_LENGTH ? undefined : length;
  const metres = length === GOAL_LENGTH ? remainingGoalM : undefined;

  const proposedPlan = useMemo(() => {
    const isDiscovered = (place) => Boolean(findAlbumEntry(albumEntries, place));
    const request = { start, mode, minutes, metres, categories, loop, seed };
    const estimate = planOuting({ ...request, places, isDiscovered, without: excludedIds });
    return { ...estimate, start, end: loop ? start : null, mode };
  }, [start, mode, minutes, metres, categories, loop, seed, excludedIds, places, albumEntries]);

  const plan = useMemo(
    () =>
      droppedIds.reduce(
        (current, placeId) => ({ ...current, ...dropStop(current, placeId) }),
        proposedPlan,
      ),
    [proposedPlan, droppedIds],
  );

  return {
    plan,
    options: { ...options, length },
    remainingGoalM,
    changeOptions(changes) {
      setOptions({ ...options, ...changes });
      setEdits(DEFAULT_EDITS);
    },
    shufflePlan: () =>
      setEdits({ seed: seed + 1, droppedIds: [], excludedIds: [...excludedIds, ...droppedIds] }),
    removeStop: (placeId) => setEdits({ ...edits, droppedIds: [...droppedIds, placeId] }),
  };
}
