export const CATEGORY_WORTH = 2;

const STORY_WORTH = 5;
const FACTS_WORTH = 2;
const HIGHLIGHT_FACTORS = { castle: 4, palace: 4, museum: 3, viewpoint: 3, park: 2, hidden: 1 };

export function getStopWorth({ hasStory, hasFacts }) {
  if (hasStory) return STORY_WORTH;
  return hasFacts ? FACTS_WORTH : 1;
}

/** The worth of a stop among a city's best sights. A place large enough for an outline gains. */
export const getHighlightWorth = (place) =>
  getStopWorth(place) * (HIGHLIGHT_FACTORS[place.category] + (place.outline?.length ? 1 : 0));

/** What the planner seeks most of: stops, stories and variety. */
export function outingWorth(stops, getWorth = getStopWorth) {
  const categories = new Set(stops.map((stop) => stop.category));
  return stops.reduce((sum, stop) => sum + getWorth(stop), categories.size * CATEGORY_WORTH);
}
