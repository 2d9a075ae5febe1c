import { LEAST_STREET_M_PER_DEGREE, streetM } from './estimate.js';
import { pickOne, seededRandom } from './random.js';

const NEAREST = { places: 25, stories: 65, ofEachCategory: 5 };
const RINGS = 30;

/** The wanted places that fit the budget as a lone stop, each once, as `{ place, awayM }`. */
export function placesInReach({ start, places, isWanted, loop, budget }) {
  const reachM = (budget.limitM - budget.haltM) / (loop ? 2 : 1);
  const reachDegrees = (reachM + 1) / LEAST_STREET_M_PER_DEGREE;
  const byId = new Map();
  for (const place of places) {
    if (Math.abs(place.lat - start.lat) > reachDegrees) continue;
    const awayM = streetM(start, place);
    if (awayM <= reachM && isWanted(place)) byId.set(place.id, { place, awayM });
  }
  return [...byId.values()];
}

function nearestThatFits(here, open, leftM, loop) {
  let nearest = null;
  let withinDegrees = (leftM + 1) / LEAST_STREET_M_PER_DEGREE;
  let [south, north] = [here.lat - withinDegrees, here.lat + withinDegrees];
  for (let index = 0; index < open.length; index++) {
    const { lat } = open[index].place;
    // Latitude alone rules out most places, at a fraction of the cost of measuring.
    if (lat <= south || lat >= north) continue;
    const { place, awayM } = open[index];
    const legM = streetM(here, place);
    if (legM + (loop ? awayM : 0) > leftM || (nearest && legM >= nearest.legM)) continue;
    nearest = { index, legM };
    withinDegrees = legM / LEAST_STREET_M_PER_DEGREE;
    [south, north] = [here.lat - withinDegrees, here.lat + withinDegrees];
  }
  return nearest;
}

/** The stops of someone who always goes to the nearest place that fits: the outing to beat. */
export function nearestFirst({ start, inReach, loop, budget }) {
  const stops = [];
  const open = [...inReach];
  let leftM = budget.limitM;
  while (stops.length < budget.maxStops) {
    leftM -= budget.haltM;
    const next = nearestThatFits(stops.at(-1) ?? start, open, leftM, loop);
    if (!next) break;
    stops.push(open.splice(next.index, 1)[0].place);
    leftM -= next.legM;
  }
  return stops;
}

/**
 * The few places worth searching among, however large the city: the nearest, the nearest with a
 * story, the nearest of each category, and some at every distance to draw a long outing out.
 */
export function shortlist(inReach) {
  const farthestM = inReach.reduce((most, { awayM }) => Math.max(most, awayM), 1);
  const rings = Array.from({ length: RINGS + 1 }, () => []);
  for (const entry of inReach) rings[Math.floor((entry.awayM / farthestM) * RINGS)].push(entry);

  const random = seededRandom(0);
  const chosen = new Set();
  const taken = { places: 0, stories: 0 };
  const isNeeded = ({ place }) =>
    taken.places < NEAREST.places ||
    (place.hasStory && taken.stories < NEAREST.stories) ||
    (taken[place.category] ?? 0) < NEAREST.ofEachCategory;
  for (const ring of rings) {
    for (const entry of ring.filter(isNeeded).sort((a, b) => a.awayM - b.awayM)) {
      if (!isNeeded(entry)) continue;
      const { category, hasStory } = entry.place;
      chosen.add(entry.place);
      taken.places += 1;
      taken.stories += hasStory ? 1 : 0;
      taken[category] = (taken[category] ?? 0) + 1;
    }
    for (const entries of [ring, ring.filter(({ place }) => place.hasStory)]) {
      if (entries.length > 0) chosen.add(pickOne(entries, random).place);
    }
  }
  return [...chosen];
}
