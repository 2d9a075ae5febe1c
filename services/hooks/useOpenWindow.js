import { useCallback } from 'react';

import { useAccount } from './context.js';
import { useClock } from './time.js';

/** The multiplier window that is open at `position`, or at the user's position without one. */
export function useOpenWindow(position) {
  const { multipliers, locationTracker } = useAccount();
  const findOpenWindow = useCallback(
    (timeMs) => {
      const checkedPosition = position ?? locationTracker.store.getState().position;
      return checkedPosition && multipliers.findWindow(checkedPosition, timeMs);
    },
    [multipliers, locationTracker, position],
  );
  return useClock(findOpenWindow);
}
