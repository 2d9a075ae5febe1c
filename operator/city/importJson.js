import { buildCollections } from '../../functions/cities/collections.js';
import { groupBy } from '../../functions/game/groupBy.js';
import { formatCollectionTitle } from '../../i18n/collections.js';
import { listFacts } from '../../i18n/facts/index.js';

/** Returns `places` with their `facts` and the titles of their `collections` as English text. */
export function formatPlacesForJson(places) {
  const memberships = buildCollections(places).flatMap(({ theme, places: members }) =>
    members.map((place) => ({ place, title: formatCollectionTitle(theme) })),
  );
  const membershipsByPlace = groupBy(memberships, ({ place }) => place);
  return places.map((place) => ({
    ...place,
    facts: listFacts(place).map(({ text }) => text),
    collections: membershipsByPlace.get(place)?.map(({ title }) => title) ?? [],
  }));
}
