import { cityAt } from '../../functions/game/points.js';
import { useCollections } from '../../services/hooks/album.js';
import { usePlaces } from '../../services/hooks/context.js';

/** Returns the collections that contain the album `entry`. It is empty until they have loaded. */
export function usePlaceCollections(entry) {
  const city = cityAt(usePlaces((state) => state.cities) ?? [], entry);
  const { data: collections = [] } = useCollections(city ? [city] : []);
  return collections.filter(({ slots }) =>
    slots.some((slot) => slot.entry?.placeId === entry.placeId),
  );
}
