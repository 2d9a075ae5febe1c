import { bearingDeg, distanceM, moveBy } from '../../functions/game/geo.js';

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
