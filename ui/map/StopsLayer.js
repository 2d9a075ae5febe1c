import { memo } from 'react';

import { t } from '../../i18n/index.js';
import { useLocale } from '../../i18n/useLocale.js';
import { isWaypoint } from '../../planner/estimate.js';
import { useDrivers } from '../../services/hooks/context.js';
import { useViewport } from './BaseMap.js';
import { DashedLine } from './DashedLine.js';
import { stopImage } from './markerImages.js';
import { separatePositions } from './overlap.js';

// Above the target marker, whose ring then surrounds the number of the current stop.
const STOP_Z_INDEX = 5;
const SPACING = { gapPt: stopImage(1).size + 2, fixedCount: 1 };

/**
 * Dashes from `start`, if given, through the `stops` of an outing to `end`, if given, with a marker
 * for each stop, counted from `firstNumber`. Markers that would overlap are drawn side by side.
 */
export const StopsLayer = memo(function StopsLayer({
  start,
  stops,
  end,
  firstNumber = 1,
  onStopPress,
}) {
  useLocale();
  const { Marker } = useDrivers().map;
  const positions = separatePositions(start ? [start, ...stops] : stops, useViewport(), SPACING);
  const stopPositions = start ? positions.slice(1) : positions;

  return (
    <>
      <DashedLine positions={end ? [...positions, end] : positions} />
      {stops.map((stop, index) => (
        <Marker
          key={stop.id}
          position={stopPositions[index]}
          image={stopImage(firstNumber + index)}
          label={t(
            'Stop {number}: {category, select, castle {castle} palace {palace} museum {museum} park {park} viewpoint {viewpoint} hidden {hidden corner} other {place}}',
            { number: firstNumber + index, category: stop.category ?? 'other' },
          )}
          zIndex={STOP_Z_INDEX}
          onPress={onStopPress && !isWaypoint(stop) ? () => onStopPress(stop) : undefined}
        />
      ))}
    </>
  );
});
