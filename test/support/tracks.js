import { bearingDeg, distanceM, moveBy } from '../../functions/game/geo.js';
import { seededRandom } from '../../planner/random.js';

function pointAt(t, { lat, lon }, { accuracyM = 5, kmh = 0, segment, mocked }) {
  return {
    t: Math.round(t),
    lat,
    lon,
    accuracyM,
    speedMs: kmh / 3.6,
    ...(segment !== undefined && { segment }),
    ...(mocked && { mocked }),
  };
}

/**
 * A noiseless track from `start` ({ t, lat, lon }). A leg is { metres, kmh, bearing }, { to, kmh }
 * or { standS }, with optional everyS, accuracyM, segment and mocked. A fix ends each leg.
 */
export function trackOf(start, legs) {
  const points = [pointAt(start.t, start, legs[0] ?? {})];
  for (const leg of legs) {
    const from = points.at(-1);
    const { to, kmh, standS, everyS = 1 } = leg;
    const metres = to ? distanceM(from, to) : (leg.metres ?? 0);
    const seconds = standS ?? (metres * 3.6) / kmh;
    const steps = Math.ceil(seconds / everyS - 1e-9);
    let doneM = 0;
    for (let step = 1; step <= steps; step++) {
      const elapsedS = Math.min(step * everyS, seconds);
      const stepM = (metres * elapsedS) / seconds - doneM;
      const last = points.at(-1);
      const next = moveBy(last, stepM, to ? bearingDeg(last, to) : (leg.bearing ?? 90));
      points.push(pointAt(from.t + elapsedS * 1000, to && step === steps ? to : next, leg));
      doneM += stepM;
    }
  }
  return points;
}

/**
 * Adds receiver error of `sigmaM` on each axis. It wanders, forgetting itself over `memoryS`;
 * with no memory it is white.
 */
export function withDrift(points, { sigmaM, memoryS = 0, seed = 1 }) {
  const random = seededRandom(seed);
  const fresh = () =>
    sigmaM * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  let [eastM, northM] = [0, 0];
  return points.map((point, i) => {
    const kept = i && memoryS && Math.exp((points[i - 1].t - point.t) / 1000 / memoryS);
    eastM = kept * eastM + Math.sqrt(1 - kept ** 2) * fresh();
    northM = kept * northM + Math.sqrt(1 - kept ** 2) * fresh();
    return { ...point, ...moveBy(moveBy(point, eastM, 90), northM, 0) };
  });
}

/** What a receiver reporting every `everyS` seconds would have kept of a track. */
export function sampledEvery(points, everyS) {
  let dueT = -Infinity;
  return points.filter(({ t }, i) => {
    if (t < dueT && i < points.length - 1) return false;
    dueT = t + (everyS - 0.5) * 1000;
    return true;
  });
}

/** Legs that pull away from rest, hold `kmh` for `metres`, brake and wait `waitS`. */
export function hopOf({ metres, kmh, waitS, kmhPerS = 4, bearing }) {
  const ramp = [];
  for (let now = kmhPerS; now < kmh; now += kmhPerS)
    ramp.push({ metres: now / 3.6, kmh: now, bearing });
  return [...ramp, { metres, kmh, bearing }, ...ramp.toReversed(), { standS: waitS }];
}

/** The legs that `legsAt` gives for each of `count` turns, one after another. */
export const repeated = (count, legsAt) =>
  Array.from({ length: count }, (_, i) => legsAt(i)).flat();

/** Stores a motion reading on every tenth point. `getType(point)` gives its type, or null for none. */
export const addMotionReadings = (points, getType) =>
  points.map((point, index) => {
    const type = index % 10 === 0 && getType(point);
    return type ? { ...point, motion: [{ ageS: 0, type, confidence: 'high' }] } : point;
  });
