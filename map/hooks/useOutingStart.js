import { useEffect, useState } from 'react';

import { distanceM } from '../../functions/game/geo.js';
import { useServices } from '../../services/hooks/context.js';

const REPLAN_DISTANCE_M = 200;

function selectStart(start, position) {
  const isStillNearStart = start && position && distanceM(start, position) < REPLAN_DISTANCE_M;
  return isStillNearStart ? start : position;
}

/** The position to plan from, or null. It ignores small movements, which would change the plan. */
export function useOutingStart() {
  const { store } = useServices().locationTracker;
  const [start, setStart] = useState(() => store.getState().position);

  useEffect(
    () => store.subscribe(({ position }) => setStart((current) => selectStart(current, position))),
    [store],
  );

  return start;
}
