import { memo } from 'react';

import { useDrivers } from '../../services/hooks/context.js';
import { categories } from '../theme.js';
import { placeImage } from './markerImages.js';

const Z_INDEX = { undiscovered: 1, found: 2, target: 4 };

export const getUndiscoveredTitle = (category) =>
  `Undiscovered ${categories[category].label.toLowerCase()}`;

/** `state` is 'undiscovered', 'found' or 'target'. Only a 'found' marker exposes the place's name. */
export const PlaceMarker = memo(function PlaceMarker({ place, state, onPress }) {
  const { Marker } = useDrivers().map;
  return (
    <Marker
      position={place}
      image={placeImage(place.category, state)}
      label={state === 'found' ? place.name : getUndiscoveredTitle(place.category)}
      zIndex={Z_INDEX[state]}
      onPress={onPress && (() => onPress(place))}
    />
  );
});
