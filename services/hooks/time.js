import { useEffect, useState } from 'react';

import { formatIsoDate } from '../../i18n/format.js';
import { useDrivers, useIsAppActive } from './context.js';

/**
 * Evaluates `selector(timeMs)` every second while the app is in the foreground, and re-renders on
 * change. `selector` must be stable.
 */
export function useClock(selector) {
  const { clock } = useDrivers();
  const isAppActive = useIsAppActive();
  const [value, setValue] = useState(() => selector(clock.getTimeMs()));

  useEffect(() => {
    if (!isAppActive) return undefined;
    let cancelTimer;
    function updateValue() {
      setValue(selector(clock.getTimeMs()));
      cancelTimer = clock.setTimer(1000, updateValue);
    }
    updateValue();
    return () => cancelTimer();
  }, [clock, selector, isAppActive]);

  return value;
}

const selectTimeMs = (timeMs) => timeMs;

export const useTimeMs = () => useClock(selectTimeMs);

/** The device's local date as 'YYYY-MM-DD'. */
export const useToday = () => useClock(formatIsoDate);
