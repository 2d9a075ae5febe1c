import { usePlaces } from './context.js';
import { useDocument } from './serverData.js';

/** A query for the cities in the directory. */
export function useCities() {
  const cities = usePlaces((state) => state.cities);
  // The place service already syncs the directory. This listener only reports a failed first load.
  const query = useDocument('directory/cities', { enabled: !cities });
  return { ...query, data: cities ?? undefined };
}
