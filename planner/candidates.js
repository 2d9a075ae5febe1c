import { distanceM } from '../functions/game/geo.js';
import { pickOne, seededRandom } from './random.js';

const NEAREST = { places: 25, preferred: 50, ofEachCategory: 4 };
const RINGS = 18;
// Bounds the work beside a river with a crowded far bank.
const MAX_REJECTION_COUNT = 150;
const MIN_METRES_PER_DEGREE = 110_000;

/**
 * The wanted places that may fit the budget as a lone stop, each once, as `{ place, awayM }`.
 * `awayM` is a lower bound from the straight line, which is much cheaper than measuring.
 */
export function listPlacesInRange({ router, start, end, places, isWanted, budget }) {
  const { minDetourFactor } = router;
  const rangeM = (budget.limitM - budget.haltM) / (end === start ? 2 : 1);
  const rangeDegrees = (rangeM + 1) / (MIN_METRES_PER_DEGREE * minDetourFactor);
  const getMinLegM = (from, to) => Math.round(distanceM(from, to) * minDetourFactor);
  const byId = new Map();
  for (const place of places) {
    if (Math.abs(place.lat - start.lat) > rangeDegrees) continue;
    const awayM = getMinLegM(start, place);
    const onwardM = end && end !== start ? getMinLegM(place, end) : 0;
    if (awayM + onwardM <= rangeM && isWanted(place)) byId.set(place.id, { place, awayM });
  }
  return [...byId.values()];
}

function findNearestFitting({ router, end }, here, openPlaces, leftM) {
  const metresPerDegree = MIN_METRES_PER_DEGREE * router.minDetourFactor;
  let nearest = null;
  let withinDegrees = (leftM + 1) / metresPerDegree;
  let [south, north] = [here.lat - withinDegrees, here.lat + withinDegrees];
  for (let index = 0; index < openPlaces.length; index++) {
    const place = openPlaces[index];
    // Latitude alone rules out most places, at a fraction of the cost of measuring.
    if (place.lat <= south || place.lat >= north) continue;
    const legM = router.measureLeg(here, place);
    if (nearest && legM >= nearest.legM) continue;
    if (legM + (end ? router.measureLeg(place, end) : 0) > leftM) continue;
    nearest = { index, legM };
    withinDegrees = legM / metresPerDegree;
    [south, north] = [here.lat - withinDegrees, here.lat + withinDegrees];
  }
  return nearest;
}

/** The stops of someone who always goes to the nearest place that fits: the outing to beat. */
export function listNearestFirst({ router, start, end, places, budget }) {
  const stops = [];
  const openPlaces = [...places];
  let leftM = budget.limitM;
  while (stops.length < budget.maxStops) {
    leftM -= budget.haltM;
    const next = findNearestFitting({ router, end }, stops.at(-1) ?? start, openPlaces, leftM);
    if (!next) break;
    stops.push(...openPlaces.splice(next.index, 1));
    leftM -= next.legM;
  }
  return stops;
}

/**
 * The few places worth searching among, however large the city: the nearest, the nearest that
 * `isPreferred`, the nearest of each category, and some at every distance to draw a long outing out.
 * Only they are tested with `fitsBudget`, which is costly.
 */
export function shortlistPlaces(entries, { isPreferred, fitsBudget }) {
  const farthestM = entries.reduce((most, { awayM }) => Math.max(most, awayM), 1);
  const rings = Array.from({ length: RINGS + 1 }, () => []);
  for (const entry of entries) rings[Math.floor((entry.awayM / farthestM) * RINGS)].push(entry);

  const random = seededRandom(0);
  const chosen = new Set();
  const taken = { places: 0, preferred: 0 };
  let rejectionCount = 0;
  const isNeeded = ({ place }) =>
    taken.places < NEAREST.places ||
    (taken.preferred < NEAREST.preferred && isPreferred(place)) ||
    (taken[place.category] ?? 0) < NEAREST.ofEachCategory;
  for (const ring of rings) {
    for (const entry of ring.filter(isNeeded).sort((a, b) => a.awayM - b.awayM)) {
      if (!isNeeded(entry) || (rejectionCount >= MAX_REJECTION_COUNT && chosen.size > 0)) continue;
      const { place } = entry;
      if (!fitsBudget(place)) {
        rejectionCount += 1;
        continue;
      }
      chosen.add(place);
      taken.places += 1;
      taken.preferred += isPreferred(place) ? 1 : 0;
      taken[place.category] = (taken[place.category] ?? 0) + 1;
    }
    for (const pool of [ring, ring.filter(({ place }) => isPreferred(place))]) {
      const entry = pool.length > 0 && pickOne(pool, random);
      if (entry && fitsBudget(entry.place)) chosen.add(entry.place);
    }
  }
  return [...chosen];
}
