import { useStore } from 'zustand';

import { measureLeg } from '../guide/legs.js';
import { useAccount, useForegroundStore, usePlaces, usePosition } from './context.js';

/** The guide's state changes on every fix, so `selector` should pick as little as it needs. */
export const useGuide = (selector) => useForegroundStore(useAccount().guide.store, selector);

/** The outing in progress, or null. See services/guide/outing.js. */
export const useOuting = () =>
  useStore(useAccount().guide.itinerary.store, (state) => state.outing);

export const useSavedOutings = () =>
  useStore(useAccount().guide.savedOutings.store, (state) => state.outings);

/** The leg (see services/guide/legs.js) to a place or a position, or null without a fix. */
export function useLeg(destination, mode) {
  const network = usePlaces((state) => state.network);
  const position = usePosition();
  return position && measureLeg({ network, mode, position }, destination);
}
