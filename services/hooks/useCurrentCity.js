import { useStore } from 'zustand';

import { distanceM, holds } from '../../functions/game/geo.js';
import { cityAt } from '../../functions/game/points.js';
import { useAccount, usePlaces } from './context.js';

const findNearestCity = (cities, position) =>
  [...cities].sort((a, b) => distanceM(a.centre, position) - distanceM(b.centre, position))[0];

/**
 * The city that contains the user or is nearest to them. Without a position, the last such city or
 * else the first in the directory. Undefined while there are no cities.
 */
export function useCurrentCity() {
  const { locationTracker, multipliers } = useAccount();
  const cities = usePlaces((state) => state.cities) ?? [];
  const lastCityId = useStore(multipliers.store, (state) => state.cityId);

  return useStore(locationTracker.store, ({ position }) => {
    if (position) return cityAt(cities, position) ?? findNearestCity(cities, position);
    return cities.find(({ id }) => id === lastCityId) ?? cities[0];
  });
}

/** The current city, or null while the user is known to be outside it. */
export function useEnclosingCity() {
  const city = useCurrentCity();
  return useStore(useAccount().locationTracker.store, ({ position }) =>
    city && (!position || holds(city.bounds, position)) ? city : null,
  );
}
