import { distanceM } from '../game/geo.js';
import { distanceToPlace, reaches } from '../game/reach.js';

const BRIEF_PRESENCE_MS = 10_000;

/**
 * Returns `{ place, fix }` if the track supports a held `discovery` where the place was when it was
 * confirmed. An import may have moved the place since.
 */
export function findConfirmedArrival(discovery, { arrival }, fixes) {
  const place = { ...discovery, outline: [], formerIds: [] };
  const isArrival = (fix) => reaches(fix, place) || (arrival && distanceM(fix, arrival) < 1);
  const fix = fixes.find((candidate) => candidate.present && isArrival(candidate));
  return fix && { place, fix };
}

/** A recording that is present for only seconds keeps its nearest arrival. Returns the others. */
export function listSurplusArrivals(arrivals, fixes) {
  const isPresent = ({ present }) => present;
  if (fixes.findLast(isPresent)?.t - fixes.find(isPresent)?.t >= BRIEF_PRESENCE_MS) return [];
  const getDistanceM = ({ place, fix }) => distanceToPlace(place, fix);
  return arrivals.toSorted((a, b) => getDistanceM(a) - getDistanceM(b)).slice(1);
}
