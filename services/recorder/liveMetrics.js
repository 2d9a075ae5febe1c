import { distanceM } from '../../functions/game/geo.js';
import { createLiveJudge } from '../../functions/game/movement.js';
import { distancePoints } from '../../functions/game/points.js';

const MIN_VERTEX_SPACING_M = 6;
// The route is split into polylines so that a new fix redraws only the last one.
const MAX_POLYLINE_VERTICES = 150;

export const EMPTY_METRICS = { validM: 0, totalM: 0, distancePoints: 0, warning: null, route: [] };

function appendToRoute(route, fix) {
  const polyline = route.at(-1) ?? [];
  const lastVertex = polyline.at(-1);
  if (fix.verdict === 'weak-signal') return route;
  if (lastVertex?.segment !== fix.segment) return [...route, [fix]];
  if (distanceM(lastVertex, fix) < MIN_VERTEX_SPACING_M) return route;
  if (polyline.length === MAX_POLYLINE_VERTICES) return [...route, [lastVertex, fix]];
  return [...route.slice(0, -1), [...polyline, fix]];
}

/** Computes provisional metrics incrementally, in constant time per fix. */
export function createMetricsCalculator(mode, getMultiplierFactor) {
  const liveJudge = createLiveJudge(mode);
  let route = [];
  let multiplierBonusM = 0;

  return function calculateMetrics(fixes) {
    const { validM, totalM, warning, latest: judgedFixes } = liveJudge.add(fixes);
    for (const fix of judgedFixes) {
      multiplierBonusM += fix.countedM * (getMultiplierFactor(fix) - 1);
      route = appendToRoute(route, fix);
    }
    // Distance that is reclassified as vehicle travel also loses its multiplier bonus.
    multiplierBonusM = Math.min(multiplierBonusM, validM);
    const points = distancePoints(mode, validM + Math.round(multiplierBonusM));
    return { judgedFixes, metrics: { validM, totalM, distancePoints: points, warning, route } };
  };
}
