import { usePlaces } from '../../services/hooks/context.js';
import { useCollection } from '../../services/hooks/serverData.js';

/** A query of the active offers in `city`, which is undefined until the cities have loaded. */
export function useOffers(city) {
  const hasNoCities = usePlaces((state) => state.cities?.length === 0);
  const where = [
    ['cityId', '==', city?.id],
    ['active', '==', true],
  ];
  const query = useCollection('offers', { where, enabled: Boolean(city) });
  return hasNoCities ? { data: [] } : query;
}
