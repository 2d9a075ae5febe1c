export const CATEGORY_WORTH = 2;

export const stopWorth = (place) => (place.hasStory ? 2 : 1);

/** What the planner seeks most of: stops, stories and variety. */
export function outingWorth(stops) {
  const categories = new Set(stops.map((stop) => stop.category));
  return stops.reduce((sum, stop) => sum + stopWorth(stop), categories.size * CATEGORY_WORTH);
}
