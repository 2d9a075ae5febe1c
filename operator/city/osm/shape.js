import { distanceM } from '../../../functions/game/geo.js';

// A shape is { parts, isArea }. The parts of an area are closed rings, read by the even-odd rule.
// The parts of anything else are lines, and a point is a line of one position.

const RING_ROLES = new Map([
  ['multipolygon', [['outer', ''], ['inner']]],
  ['boundary', [['outer', ''], ['inner']]],
]);
const OUTLINE_ROLES = [['outer', 'outline', 'perimeter'], ['inner']];

export const isSameSpot = (a, b) => a.lat === b.lat && a.lon === b.lon;
export const isLoop = (line) => line.length > 3 && isSameSpot(line[0], line.at(-1));

/** Takes the line that continues `ring` out of `lines`, unless the ring's own start is nearer. */
function takeNext(ring, lines) {
  let best = { gapM: ring.length > 2 ? distanceM(ring.at(-1), ring[0]) : Infinity };
  lines.forEach((line, index) => {
    for (const end of [0, -1]) {
      const gapM = distanceM(ring.at(-1), line.at(end));
      if (gapM < best.gapM) best = { gapM, index, end };
    }
  });
  if (best.index === undefined) return undefined;
  const [line] = lines.splice(best.index, 1);
  return best.end === 0 ? line : line.toReversed();
}

/** Joins lines end to end into rings, bridging the gaps that an extract's edge leaves. */
function ringsOf(lines) {
  const rings = lines.filter(isLoop);
  const open = lines.filter((line) => line.length > 0 && !isLoop(line));
  while (open.length > 0) {
    const ring = [...open.pop()];
    for (let next; (next = takeNext(ring, open));) {
      ring.push(...next.slice(isSameSpot(ring.at(-1), next[0]) ? 1 : 0));
    }
    if (ring.length > 2) rings.push(isLoop(ring) ? ring : [...ring, ring[0]]);
  }
  return rings;
}

function relationRings({ members, relationType }, lineOf) {
  return (RING_ROLES.get(relationType) ?? OUTLINE_ROLES).flatMap((roles) =>
    ringsOf(members.filter(({ type, role }) => type === 'way' && roles.includes(role)).map(lineOf)),
  );
}

/** The shape of a picked element. `lineOf` gives the positions of a node, a way or a member. */
export function assembleShape(origin, lineOf) {
  const { members, isClosed, centre } = origin;
  const rings = members ? relationRings(origin, lineOf) : ringsOf(isClosed ? [lineOf(origin)] : []);
  if (rings.length > 0) return { parts: rings, isArea: true };
  const lines = centre ? [[centre]] : (members ?? [origin]).map(lineOf);
  return { parts: lines.filter((line) => line.length > 0), isArea: false };
}

/** The shape of a `feature` of `osm`. It takes no memory until it is first read. */
export class LazyShape {
  #osm;
  #feature;
  #shape;

  constructor(osm, feature) {
    this.#osm = osm;
    this.#feature = feature;
  }

  #getShape() {
    return (this.#shape ??= this.#osm.shapeOf(this.#feature));
  }

  get parts() {
    return this.#getShape().parts;
  }

  get isArea() {
    return this.#getShape().isArea;
  }

  get isPartial() {
    return this.#getShape().isPartial;
  }
}
