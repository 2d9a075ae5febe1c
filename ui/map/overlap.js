import { centreOf, rulerAt } from '../../functions/game/geo.js';

const MAX_SEPARATION_ROUNDS = 40;
// The markers of a pair end up this much farther apart than required, so that the rounds converge.
const SEPARATION_OVERSHOOT = 1.05;

/** The longitudes that a viewport spans, also across the date line. */
export const getLongitudeSpan = ({ west, east }) => (east > west ? east - west : east - west + 360);

/** The screen points per degree of a viewport, as `{ scaleX, scaleY }`. */
function getScale({ bounds, width }) {
  const { kx, ky } = rulerAt(centreOf(bounds).lat);
  const scaleX = width / getLongitudeSpan(bounds);
  return { scaleX, scaleY: (scaleX * ky) / kx };
}

/**
 * Moves `positions` apart until they are `gapPt` from each other on screen. The first `fixedCount`
 * of them stay where they are. Without a `viewport`, none moves.
 */
export function separatePositions(positions, viewport, { gapPt, fixedCount }) {
  if (!viewport) return positions;
  const { scaleX, scaleY } = getScale(viewport);
  const points = positions.map(({ lat, lon }) => ({ x: lon * scaleX, y: lat * scaleY }));

  function separatePair(first, second) {
    const [a, b] = [points[first], points[second]];
    const distancePt = Math.hypot(b.x - a.x, b.y - a.y);
    if (distancePt >= gapPt) return false;
    const angle = distancePt > 0 ? Math.atan2(b.y - a.y, b.x - a.x) : second;
    const movePoint = (point, share) => {
      const stepPt = (gapPt * SEPARATION_OVERSHOOT - distancePt) * share;
      point.x += Math.cos(angle) * stepPt;
      point.y += Math.sin(angle) * stepPt;
      point.isMoved = true;
    };
    movePoint(b, first < fixedCount ? 1 : 0.5);
    if (first >= fixedCount) movePoint(a, -0.5);
    return true;
  }

  for (let round = 0, didMove = true; didMove && round < MAX_SEPARATION_ROUNDS; round++) {
    didMove = false;
    for (let second = fixedCount; second < points.length; second++) {
      for (let first = 0; first < second; first++) didMove = separatePair(first, second) || didMove;
    }
  }
  return points.map(({ x, y, isMoved }, index) =>
    isMoved ? { lat: y / scaleY, lon: x / scaleX } : positions[index],
  );
}

/** Returns the set of `places` that are `gapPt` apart on screen. Earlier ones take precedence. */
export function selectSpacedPlaces(places, viewport, gapPt) {
  const { scaleX, scaleY } = getScale(viewport);
  const spacedPlaces = [];
  for (const place of places) {
    const isNear = ({ lat, lon }) =>
      Math.hypot((lon - place.lon) * scaleX, (lat - place.lat) * scaleY) < gapPt;
    if (!spacedPlaces.some(isNear)) spacedPlaces.push(place);
  }
  return new Set(spacedPlaces);
}
