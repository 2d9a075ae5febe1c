import polylabel from 'polylabel';
import simplify from 'simplify-js';
import { boundsOf, centreOf, distanceM } from '../../../functions/game/geo.js';
import { encloses, getSignedArea, planeAround } from './geometry.js';

const MOST_POINTS = 60;
// Up to this far from its marker, the discovery radius covers a place and the pavement around it.
const SMALL_PLACE_M = 25;

const rounded = ({ lat, lon }) => ({ lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) });

const areaOf = (ring) => Math.abs(getSignedArea(ring));

/** The point deepest inside. A centroid can fall in a courtyard, or beside a crescent. */
function deepestPoint(rings) {
  const [x, y] = polylabel(
    rings.map((ring) => ring.map((point) => [point.x, point.y])),
    0.5,
  );
  return { x, y };
}

function simplified(rings) {
  for (let toleranceM = 1; ; toleranceM *= 1.3) {
    const simple = rings
      .map((ring) => simplify(ring, toleranceM, true))
      .filter((ring) => ring.length > 3);
    if (simple.flat().length <= MOST_POINTS) return simple;
  }
}

/** A shape's `marker`, which lies inside or on it, and its `outline`, which is [] for a small one. */
export function markerAndOutline({ parts, isArea }) {
  const positions = parts.flat();
  const centre = centreOf(boundsOf(positions));
  if (!isArea) {
    const nearer = (a, b) => (distanceM(b, centre) < distanceM(a, centre) ? b : a);
    return { marker: rounded(positions.reduce(nearer)), outline: [] };
  }

  const { toPoint, toPosition } = planeAround(centre);
  const onMap = (point) => rounded(toPosition(point));
  const rings = parts.map((ring) => ring.map(toPoint)).sort((a, b) => areaOf(b) - areaOf(a));
  const marker = onMap(deepestPoint(rings));
  if (positions.every((position) => distanceM(position, marker) <= SMALL_PLACE_M)) {
    return { marker, outline: [] };
  }

  const simple = simplified(rings);
  const outline = simple.map((ring) => ring.map(onMap));
  const isCutOff = outline.length > 0 && !encloses({ parts: outline, isArea }, marker);
  return { marker: isCutOff ? onMap(deepestPoint(simple)) : marker, outline };
}
