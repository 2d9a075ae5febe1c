import { useStore } from 'zustand';

import { useAccount, useForegroundStore } from './context.js';

/** The guide's state changes on every fix, so `selector` should pick as little as it needs. */
export const useGuide = (selector) => useForegroundStore(useAccount().guide.store, selector);

/** The outing in progress, or null. See services/guide/outing.js. */
export const useOuting = () =>
  useStore(useAccount().guide.itinerary.store, (state) => state.outing);
