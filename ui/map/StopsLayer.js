import { memo } from 'react';

import { useDrivers } from '../../services/hooks/context.js';
import { categories } from '../theme.js';
import { stopImage } from './markerImages.js';

// Above the target marker, whose ring then surrounds the number of the current stop.
const STOP_Z_INDEX = 5;

/** Numbered markers for the `stops` of an outing, counted from `firstNumber`. */
export const StopsLayer = memo(function StopsLayer({ stops, firstNumber = 1, onStopPress }) {
  const { Marker } = useDrivers().map;
  return stops.map((place, index) => (
    <Marker
      key={place.id}
      position={place}
      image={stopImage(firstNumber + index)}
      label={`Stop ${firstNumber + index}: ${categories[place.category].label.toLowerCase()}`}
      zIndex={STOP_Z_INDEX}
      onPress={onStopPress && (() => onStopPress(place))}
    />
  ));
});
