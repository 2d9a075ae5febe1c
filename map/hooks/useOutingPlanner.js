import { useEffect, useMemo, useState } from 'react';

import { boundsOf } from '../../functions/game/geo.js';
import { idsOf } from '../../functions/game/reach.js';
import { t } from '../../i18n/index.js';
import { estimateOuting } from '../../planner/estimate.js';
import { planNewGround } from '../../planner/newGround.js';
import { planOuting } from '../../planner/plan.js';
import { dropStop } from '../../planner/reorder.js';
import { findAlbumEntry } from '../../services/discoveries/album.js';
import { useAlbumEntries, usePlaces, useServices } from '../../services/hooks/context.js';
import { useExploredIds } from '../../services/hooks/ground.js';
import { useRemainingGoalM } from './useRemainingGoalM.js';

// The `length` option is a number of minutes or one of these.
export const GOAL_LENGTH = 'goal';
export const AFTERNOON_LENGTH = 'afternoon';
export const SAVED_LENGTH = 'saved';

const AFTERNOON_MINUTES = 180;
const MAX_LOOP_RADIUS_M = 20_000;
// `aim` is `{ title, placeIds }` and limits the stops. `end` is `{ lat, lon, name }` and overrides `loop`.
const DEFAULT_OPTIONS = {
  mode: 'walk',
  length: 45,
  categories: [],
  isNewGround: false,
  loop: true,
  aim: null,
  end: null,
};
// `selection`, which is `{ stopIds, haltMinutes, hasFixedOrder }`, replaces the proposed stops.
// `droppedIds` become `excludedIds` at the next shuffle.
const DEFAULT_EDITS = { seed: 0, selection: null, droppedIds: [], excludedIds: [] };

function getBudget(length, remainingGoalM) {
  if (length === GOAL_LENGTH) return { metres: remainingGoalM };
  if (length === AFTERNOON_LENGTH) return { minutes: AFTERNOON_MINUTES, isHighlights: true };
  return { minutes: length };
}

export const selectArePlacesMissing = ({ cities, hasLoadError, markers }) =>
  !cities || (hasLoadError && markers.length === 0);

export const isNewGroundPlan = (plan) => 'newCobbleCount' in plan;

/** New ground is also proposed when no place of any kind is left within reach. */
function proposePlan(request) {
  const { isNewGround, categories, aim, arePlacesMissing } = request;
  if (isNewGround) return planNewGround(request);
  const plan = planOuting(request);
  const isOutOfPlaces = plan.stops.length === 0 && categories.length === 0 && !aim;
  return isOutOfPlaces && !arePlacesMissing ? planNewGround(request) : plan;
}

function computePlan(context, options, { seed, selection, excludedIds }) {
  const { start, places, isDiscovered, remainingGoalM } = context;
  const { length, loop, end, aim } = options;
  const request = { ...context, ...options, end: end ?? (loop ? start : null) };
  if (!selection) {
    const budget = getBudget(length, remainingGoalM);
    return proposePlan({
      ...request,
      ...budget,
      seed,
      onlyIds: aim?.placeIds,
      without: excludedIds,
    });
  }

  const { stopIds, haltMinutes, hasFixedOrder } = selection;
  const selectedPlaces = places.filter(
    (place) => idsOf(place).some((id) => stopIds.includes(id)) && !isDiscovered(place),
  );
  const stops = stopIds.flatMap((id) =>
    selectedPlaces.filter((place) => idsOf(place).includes(id)),
  );
  return {
    ...estimateOuting({ ...request, stops: [...new Set(stops)], haltMinutes }),
    hasFixedOrder,
  };
}

/**
 * Plans an outing from `start` among the places on the device. `plan` is that of `estimateOuting`,
 * with `hasFixedOrder` once the user has ordered it.
 */
export function useOutingPlanner(start, initialOptions) {
  const { uiEvents } = useServices();
  const places = usePlaces((state) => state.markers);
  const network = usePlaces((state) => state.network);
  const arePlacesMissing = usePlaces(selectArePlacesMissing);
  const { exploredIds } = useExploredIds(boundsOf([start], MAX_LOOP_RADIUS_M));
  const albumEntries = useAlbumEntries();
  const remainingGoalM = useRemainingGoalM();
  const [chosenOptions, setOptions] = useState({ ...DEFAULT_OPTIONS, ...initialOptions });
  const [edits, setEdits] = useState(DEFAULT_EDITS);
  const [lastDrop, setLastDrop] = useState(null);
  // An upload can meet the goal while it is selected.
  const isGoalObsolete = chosenOptions.length === GOAL_LENGTH && remainingGoalM === 0;
  const options = useMemo(
    () => (isGoalObsolete ? { ...chosenOptions, length: DEFAULT_OPTIONS.length } : chosenOptions),
    [chosenOptions, isGoalObsolete],
  );

  const plan = useMemo(() => {
    const isDiscovered = (place) => Boolean(findAlbumEntry(albumEntries, place));
    const context = { start, places, network, isDiscovered, remainingGoalM };
    return computePlan({ ...context, exploredIds, arePlacesMissing }, options, edits);
  }, [
    start,
    places,
    network,
    exploredIds,
    arePlacesMissing,
    albumEntries,
    remainingGoalM,
    options,
    edits,
  ]);

  // Undo is offered until the next edit.
  useEffect(() => {
    if (lastDrop?.nextEdits !== edits) return undefined;
    return uiEvents.showUndoToast(t('Stop dropped.'), () => setEdits(lastDrop.previousEdits));
  }, [lastDrop, edits, uiEvents]);

  const createSelection = (stops, hasFixedOrder) => ({
    stopIds: stops.map(({ id }) => id),
    haltMinutes: plan.haltMinutes,
    hasFixedOrder,
  });

  function replan(changes, nextEdits) {
    const length = options.length === SAVED_LENGTH ? DEFAULT_OPTIONS.length : options.length;
    setOptions({ ...options, length, ...changes });
    setEdits({ ...DEFAULT_EDITS, ...nextEdits });
  }

  return {
    plan,
    options,
    remainingGoalM,
    /** A saved outing keeps its stops when only its mode or its end changes. */
    changeOptions(changes) {
      const keepsStops = options.length === SAVED_LENGTH && !changes.length && !changes.categories;
      if (keepsStops) setOptions({ ...options, ...changes });
      else replan(changes);
    },
    shufflePlan: () =>
      replan(
        {},
        { seed: edits.seed + 1, excludedIds: [...edits.excludedIds, ...edits.droppedIds] },
      ),
    removeStop(stopId) {
      const stops = plan.hasFixedOrder
        ? plan.stops.filter(({ id }) => id !== stopId)
        : dropStop({ ...plan, network }, stopId).stops;
      const selection = createSelection(stops, plan.hasFixedOrder);
      const nextEdits = { ...edits, selection, droppedIds: [...edits.droppedIds, stopId] };
      setEdits(nextEdits);
      setLastDrop({ previousEdits: edits, nextEdits });
    },
    moveStop(fromIndex, toIndex) {
      const stops = [...plan.stops];
      stops.splice(toIndex, 0, ...stops.splice(fromIndex, 1));
      setEdits({ ...edits, selection: createSelection(stops, true) });
    },
    openSavedOuting({ stopIds, haltMinutes, mode, loop, end }) {
      replan(
        { ...DEFAULT_OPTIONS, length: SAVED_LENGTH, mode, loop, end },
        { selection: { stopIds, haltMinutes, hasFixedOrder: true } },
      );
    },
  };
}
