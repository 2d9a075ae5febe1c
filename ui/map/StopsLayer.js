import { memo } from 'react';

import { t } from '../../i18n/index.js';
import { useLocale } from '../../i18n/useLocale.js';
import { useDrivers } from '../../services/hooks/context.js';
import { stopImage } from './markerImages.js';

// Above the target marker, whose ring then surrounds the number of the current stop.
const STOP_Z_INDEX = 5;

/** Numbered markers for the `stops` of an outing, counted from `firstNumber`. */
export const StopsLayer = memo(function StopsLayer({ stops, firstNumber = 1, onStopPress }) {
  useLocale();
  const { Marker } = useDrivers().map;
  return stops.map((place, index) => (
    <Marker
      key={place.id}
      position={place}
      image={stopImage(firstNumber + index)}
      label={t(
        'Stop {number}: {category, select, castle {castle} palace {palace} museum {museum} park {park} viewpoint {viewpoint} hidden {hidden corner} other {place}}',
        { number: firstNumber + index, category: place.category },
      )}
      zIndex={STOP_Z_INDEX}
      onPress={onStopPress && (() => onStopPress(place))}
    />
  ));
});
