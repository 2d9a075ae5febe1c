import { memo } from 'react';

import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { useLocale } from '../../i18n/useLocale.js';
import { useDrivers } from '../../services/hooks/context.js';
import { getDotImage, placeImage } from './markerImages.js';

const Z_INDEX = { dot: 0, undiscovered: 1, found: 2, target: 4 };

export const getUndiscoveredTitle = (category) =>
  t(
    '{category, select, castle {Undiscovered castle} palace {Undiscovered palace} museum {Undiscovered museum} park {Undiscovered park} viewpoint {Undiscovered viewpoint} hidden {Undiscovered hidden corner} other {Undiscovered place}}',
    { category },
  );

/** `state` is 'undiscovered', 'found' or 'target'. Only a 'found' marker exposes the place's name. */
export const PlaceMarker = memo(function PlaceMarker({ place, state, isDot, onPress }) {
  useLocale();
  const { Marker } = useDrivers().map;
  return (
    <Marker
      position={place}
      image={(isDot ? getDotImage : placeImage)(place.category, state)}
      label={state === 'found' ? getPlaceName(place) : getUndiscoveredTitle(place.category)}
      zIndex={isDot ? Z_INDEX.dot : Z_INDEX[state]}
      onPress={onPress && (() => onPress(place))}
    />
  );
});
