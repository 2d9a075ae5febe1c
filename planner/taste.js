import { CATEGORY_WORTH } from './worth.js';

/**
 * An outing's worth as the search sees it, counted stop by stop. `likingOf(node)`, above 0 and up
 * to 1, scales all that a place brings; where it is 1 throughout, `appeal` is the outing's worth.
 */
export function createTaste(places, getWorth, likingOf) {
  const categories = [...new Set(places.map((place) => place.category))];
  const kinds = places.map((place) => categories.indexOf(place.category));
  const likings = places.map((_, node) => likingOf(node));
  const own = places.map((place, node) => getWorth(place) * likings[node]);
  const bonus = likings.map((liking) => CATEGORY_WORTH * liking);

  function tally(route) {
    const earned = categories.map(() => 0);
    const gain = (node) => {
      const novelty = bonus[node] - earned[kinds[node]];
      return novelty > 0 ? own[node] + novelty : own[node];
    };
    const add = (node) => {
      counted.appeal += gain(node);
      earned[kinds[node]] = Math.max(earned[kinds[node]], bonus[node]);
    };
    const counted = { appeal: 0, gain, add };
    for (let i = 1; i < route.length - 1; i++) add(route[i]);
    return counted;
  }

  /** What each node of the route would take with it if it alone were removed, near enough. */
  function losses(route) {
    const counts = categories.map(() => 0);
    for (let i = 1; i < route.length - 1; i++) counts[kinds[route[i]]] += 1;
    return (node) => own[node] + (counts[kinds[node]] === 1 ? bonus[node] : 0);
  }

  return { tally, losses };
}
