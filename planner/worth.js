export const CATEGORY_WORTH = 2;

const STORY_WORTH = 8;
const FACTS_WORTH = 2;
const HIGHLIGHT_WORTHS = { castle: 8, palace: 8, museum: 5, viewpoint: 5, park: 3, hidden: 2 };
const HIGHLIGHT_STORY_FACTOR = 3;

export function getStopWorth({ hasStory, hasFacts }) {
  if (hasStory) return STORY_WORTH;
  return hasFacts ? FACTS_WORTH : 1;
}

/** The worth of a stop among a city's best sights. A place large enough for an outline gains. */
export const getHighlightWorth = ({ category, outline, hasStory }) =>
  (HIGHLIGHT_WORTHS[category] + (outline?.length ? 1 : 0)) *
  (hasStory ? HIGHLIGHT_STORY_FACTOR : 1);

/** What the planner seeks most of: stops, stories and variety. */
export function outingWorth(stops, getWorth = getStopWorth) {
  const categories = new Set(stops.map((stop) => stop.category));
  return stops.reduce((sum, stop) => sum + getWorth(stop), categories.size * CATEGORY_WORTH);
}
