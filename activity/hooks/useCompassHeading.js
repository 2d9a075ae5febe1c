import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { logErrorAs } from '../../services/diagnostics/log.js';
import { useDrivers, useIsAppActive } from '../../services/hooks/context.js';

// Rounding limits re-renders, because the sensor reports many small changes per second.
const HEADING_STEP_DEG = 5;

/** Degrees clockwise from north, or null without a compass. The sensor runs only while visible. */
export function useCompassHeading() {
  const { compass } = useDrivers();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [headingDeg, setHeadingDeg] = useState(null);

  useEffect(() => {
    if (!isFocused || !isAppActive) return undefined;
    const subscription = compass
      .watchHeading((degrees) =>
        setHeadingDeg(Math.round(degrees / HEADING_STEP_DEG) * HEADING_STEP_DEG),
      )
      .catch(logErrorAs('compass-failed'));
    return () => {
      subscription.then((stopWatching) => stopWatching?.());
    };
  }, [compass, isFocused, isAppActive]);

  return headingDeg;
}
