import { useMemo } from 'react';

import { computeCityProgress } from '../../functions/game/cityProgress.js';
import { useAlbumEntries } from './context.js';
import { useCurrentCity } from './useCurrentCity.js';

/** The result of `computeCityProgress` for the current city, or null while there is no city. */
export function useCityProgress() {
  const city = useCurrentCity();
  const albumEntries = useAlbumEntries();
  return useMemo(
    () => (city ? computeCityProgress(city, albumEntries) : null),
    [city, albumEntries],
  );
}
