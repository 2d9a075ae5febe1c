import { useEffect, useState } from 'react';

import { formatIsoDate } from '../../ui/format.js';
import { useDrivers } from './context.js';

/** Evaluates `selector(timeMs)` every second and re-renders on change. `selector` must be stable. */
export function useClock(selector) {
  const { clock } = useDrivers();
  const [value, setValue] = useState(() => selector(clock.getTimeMs()));

  useEffect(() => {
    let cancelTimer;
    function updateValue() {
      setValue(selector(clock.getTimeMs()));
      cancelTimer = clock.setTimer(1000, updateValue);
    }
    updateValue();
    return () => cancelTimer();
  }, [clock, selector]);

  return value;
}

export const useTimeMs = () => useClock(Number);

/** The device's local date as 'YYYY-MM-DD'. */
export const useToday = () => useClock(formatIsoDate);
