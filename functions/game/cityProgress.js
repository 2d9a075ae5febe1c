import { toKnownCategory } from './categories.js';
import { holds } from './geo.js';
import { CATEGORIES } from './rules.js';

const sumField = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

/**
 * Returns `{ city, discoveredCount, totalCount, fraction, byCategory }`. `byCategory` lists the same
 * three figures with a `category`, for each category that `city` has places in.
 */
export function computeCityProgress(city, albumEntries) {
  const cityEntries = Object.values(albumEntries).filter((entry) => holds(city.bounds, entry));
  const counts = Object.fromEntries(CATEGORIES.map((category) => [category, 0]));
  for (const [category, count] of Object.entries(city.counts))
    counts[toKnownCategory(category)] += count;

  const byCategory = CATEGORIES.filter((category) => counts[category] > 0).map((category) => {
    const totalCount = counts[category];
    const entryCount = cityEntries.filter((entry) => entry.category === category).length;
    // A retired place stays in the album but is no longer in `city.counts`.
    const discoveredCount = Math.min(entryCount, totalCount);
    return { category, discoveredCount, totalCount, fraction: discoveredCount / totalCount };
  });

  const discoveredCount = sumField(byCategory, 'discoveredCount');
  const totalCount = sumField(byCategory, 'totalCount');
  const fraction = totalCount > 0 ? discoveredCount / totalCount : 0;
  return { city, discoveredCount, totalCount, fraction, byCategory };
}
