import { errorOf, kmhOf, TOP_KMH } from './limits.js';
import { lengthOf, pathThrough } from './path.js';

const JITTER_BLOCK = 30;
const MULTIPATH = {
  minErrorM: 12,
  reachSPerErrorM: 8,
  maxReachS: 45,
  fullFastShare: 0.15,
  averagingS: 60,
};

// Coordinates are stored to six decimals, which makes even a perfect line a fine zigzag.
const ROUNDING = { metres: 0.1, reachS: 5 };

/**
 * How far the typical node near each one lies to the side of the line between its neighbours.
 * Braking moves a node along that line and a corner moves only one, so neither looks like noise.
 */
export function jitterOf({ x, y, along }) {
  // Some phones repeat a position until they have a new one, which would pass for a steady signal.
  const nodes = [];
  for (let i = 0; i < x.length; i++) if (i === 0 || along[i] > along[i - 1]) nodes.push(i);

  const offsets = new Float64Array(nodes.length);
  for (let n = 1; n < nodes.length - 1; n++) {
    const before = nodes[n - 1];
    const dx = x[nodes[n + 1]] - x[before];
    const dy = y[nodes[n + 1]] - y[before];
    const area = Math.abs(dx * (y[nodes[n]] - y[before]) - dy * (x[nodes[n]] - x[before]));
    offsets[n] = area && area / lengthOf(dx, dy);
  }
  const jitterM = new Float64Array(x.length);
  for (let from = 0; from < nodes.length; from += JITTER_BLOCK) {
    const to = Math.min(from + JITTER_BLOCK, nodes.length);
    const block = offsets.slice(Math.max(0, to - JITTER_BLOCK), to).sort();
    jitterM.fill(block[block.length >> 1], nodes[from], nodes[to]);
  }
  return jitterM;
}

/** The mean of `values` within MULTIPATH.averagingS of each node. */
function getMovingAverages(s, values) {
  let [from, to, sum] = [0, 0, 0];
  return values.map((_, i) => {
    while (s[to] - s[i] <= MULTIPATH.averagingS) sum += values[to++];
    while (s[i] - s[from] > MULTIPATH.averagingS) sum -= values[from++];
    return sum / (to - from);
  });
}

/**
 * The smoothing that each node needs between tall buildings. Phones filter their fixes, so that
 * error shows as poor accuracy with steps above walking speed, and not as jitter. Both are averaged,
 * because an abrupt change of reach would itself add a zigzag.
 */
export function getMultipathReachS({ s, along }, points) {
  const { minErrorM, reachSPerErrorM, maxReachS, fullFastShare } = MULTIPATH;
  if (points.every((point) => errorOf(point) <= minErrorM)) return [];
  const isFastStep = (i) => kmhOf(along[i] - along[i - 1], s[i] - s[i - 1]) > TOP_KMH.walk;
  const fastShares = getMovingAverages(
    s,
    s.map((_, i) => Number(isFastStep(i))),
  );
  return getMovingAverages(s, points.map(errorOf)).map((errorM, i) =>
    Math.min(
      maxReachS * Math.min(1, fastShares[i] / fullFastShare),
      (errorM - minErrorM) * reachSPerErrorM,
    ),
  );
}

/** The way from node i to the steady motion that best fits the nodes within `reachS` of it. */
function shiftOf({ s, x, y }, i, reachS) {
  let first = i;
  while (first > 0 && s[i] - s[first - 1] < reachS) first--;
  const sum = { weight: 0, t: 0, tt: 0, x: 0, tx: 0, y: 0, ty: 0 };
  for (let j = first; j < s.length && s[j] - s[i] < reachS; j++) {
    const t = s[j] - s[i];
    const weight = reachS - (j < i ? -t : t);
    const dx = weight * (x[j] - x[i]);
    const dy = weight * (y[j] - y[i]);
    sum.weight += weight;
    sum.t += weight * t;
    sum.tt += weight * t * t;
    sum.x += dx;
    sum.tx += dx * t;
    sum.y += dy;
    sum.ty += dy * t;
  }
  // With no neighbour in reach the sums are zero, and the node stays where it is.
  const spread = sum.weight * sum.tt - sum.t * sum.t || 1;
  return {
    dx: (sum.x * sum.tt - sum.tx * sum.t) / spread,
    dy: (sum.y * sum.tt - sum.ty * sum.t) / spread,
  };
}

/** Irons out jitter over `reachAt(i)` seconds either way. A steady signal keeps its corners. */
export function smoothed(path, reachAt) {
  const [x, y] = [path.x.slice(), path.y.slice()];
  for (let i = 0; i < x.length; i++) {
    const reachS = reachAt(i);
    const isSteady = reachS < 2;
    const { dx, dy } = shiftOf(path, i, isSteady ? ROUNDING.reachS : reachS);
    if (isSteady && lengthOf(dx, dy) > ROUNDING.metres) continue;
    x[i] += dx;
    y[i] += dy;
  }
  return pathThrough(path.s, x, y);
}
