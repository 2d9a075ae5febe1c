import { distanceM, holds } from '../../../functions/game/geo.js';
import { isLoop, isSameSpot } from '../osm/shape.js';

const STUB_M = 150;

function joined(lines) {
  const chains = new Set(lines.map((line) => [...line]));
  for (const chain of chains) {
    const before = [...chains].find((one) => one !== chain && isSameSpot(one.at(-1), chain[0]));
    if (!before) continue;
    before.push(...chain.slice(1));
    chains.delete(chain);
  }
  return [...chains];
}

/** Where the step from a position inside the bounds to one outside leaves them. */
function crossing({ south, west, north, east }, inside, outside) {
  const [up, right] = [outside.lat - inside.lat, outside.lon - inside.lon];
  const share = Math.min(
    up ? ((up > 0 ? north : south) - inside.lat) / up : 1,
    right ? ((right > 0 ? east : west) - inside.lon) / right : 1,
  );
  return { lat: inside.lat + share * up, lon: inside.lon + share * right };
}

function stretchesInside(bounds, chain) {
  const stretches = [[]];
  chain.forEach((position, at) => {
    if (!holds(bounds, position)) return;
    const [before, after] = [chain[at - 1], chain[at + 1]];
    if (before && !holds(bounds, before)) stretches.push([crossing(bounds, position, before)]);
    stretches.at(-1).push(position);
    if (after && !holds(bounds, after)) stretches.at(-1).push(crossing(bounds, position, after));
  });
  return stretches.filter((stretch) => stretch.length > 1);
}

/** The frame of the map, measured clockwise from its north-west corner. Each side is 1 long. */
function frameOf({ south, west, north, east }) {
  const at = (x, y) => ({ lat: north - y * (north - south), lon: west + x * (east - west) });
  return {
    positionAt(turn) {
      const along = turn % 1;
      return [at(along, 0), at(1, along), at(1 - along, 1), at(0, 1 - along)][Math.floor(turn) % 4];
    },
    nearestTo({ lat, lon }) {
      const [x, y] = [(lon - west) / (east - west), (north - lat) / (north - south)];
      const gaps = [y, 1 - x, 1 - y, x];
      return [x, 1 + y, 3 - x, 4 - y][gaps.indexOf(Math.min(...gaps))];
    },
  };
}

/**
 * The rings of the sea within `bounds`, and those of its islands. The sea lies to the right of a
 * coastline, so its edge follows the coast to the frame, then the frame clockwise to the next coast.
 */
export function seaFromCoast(lines, bounds) {
  const { positionAt, nearestTo } = frameOf(bounds);
  const stretches = joined(lines).flatMap((chain) => stretchesInside(bounds, chain));
  const coasts = joined(stretches);
  // A stub where the extract cuts the coast off would turn the sea inside out.
  const isStub = (coast) => coast.every((position) => distanceM(position, coast[0]) < STUB_M);
  const shores = coasts.filter((coast) => !isLoop(coast) && !isStub(coast));
  const left = new Set(shores);
  const seas = [];
  for (let shore of left) {
    const ring = [];
    while (left.delete(shore)) {
      const from = nearestTo(shore.at(-1));
      const turnTo = (next) => (nearestTo(next[0]) - from + 4) % 4;
      ring.push(positionAt(nearestTo(shore[0])), ...shore, positionAt(from));
      shore = shores.reduce((a, b) => (turnTo(b) < turnTo(a) ? b : a));
      for (let corner = Math.ceil(from); corner < from + turnTo(shore); corner++) {
        ring.push(positionAt(corner));
      }
    }
    seas.push([...ring, ring[0]]);
  }
  const islands = coasts.filter(isLoop);
  if (seas.length === 0 && islands.length > 0) seas.push([0, 1, 2, 3, 4].map(positionAt));
  return [...seas, ...islands];
}
