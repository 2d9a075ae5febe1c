import { distanceM } from '../../functions/game/geo.js';
import { selectReliablePoints } from '../../functions/game/movement/segment.js';
import { createCobbleTracker } from './liveCobbles.js';
import { createLiveJudge } from './liveJudge.js';

const MIN_VERTEX_SPACING_M = 6;
// The route is split into polylines so that a new fix redraws only the last one.
const MAX_POLYLINE_VERTICES = 150;
// Restoring the route from every fix would take most of a relaunch.
const RESTORED_VERTEX_INTERVAL_MS = { walk: 5000, bike: 3000 };
// The movement rules need this many earlier fixes as context after a checkpoint is restored.
const CONTEXT_FIX_COUNT = 600;
const EMPTY_TOTALS = { validM: 0, totalM: 0, multiplierBonusM: 0 };

export const EMPTY_METRICS = { ...EMPTY_TOTALS, warning: null, route: [], cobbleIds: [] };

function appendToRoute(route, fix) {
  const polyline = route.at(-1) ?? [];
  const lastVertex = polyline.at(-1);
  if (fix.verdict === 'weak-signal') return route;
  if (lastVertex?.segment !== fix.segment) return [...route, [fix]];
  if (distanceM(lastVertex, fix) < MIN_VERTEX_SPACING_M) return route;
  if (polyline.length === MAX_POLYLINE_VERTICES) return [...route, [lastVertex, fix]];
  return [...route.slice(0, -1), [...polyline, fix]];
}

function restoreRoute(fixes, mode) {
  let dueAt = 0;
  const sampledFixes = fixes.filter(({ t, segment }, index) => {
    if (t < dueAt && segment === fixes[index + 1]?.segment) return false;
    dueAt = t + RESTORED_VERTEX_INTERVAL_MS[mode];
    return true;
  });
  return selectReliablePoints(sampledFixes, mode).reduce(appendToRoute, []);
}

/**
 * Computes provisional metrics incrementally, in constant time per fix. To continue from a checkpoint
 * without judging the whole track again, pass its `initialTotals`, its `initialCobbleIds` and the
 * `initialFixes` it covers.
 */
export function createMetricsCalculator(
  mode,
  getMultiplierFactor,
  { initialTotals = EMPTY_TOTALS, initialCobbleIds, initialFixes = [], previousEnd } = {},
) {
  const isStartInContext = initialFixes.length <= CONTEXT_FIX_COUNT;
  const liveJudge = createLiveJudge(mode, { previousEnd: isStartInContext ? previousEnd : null });
  const contextTotals = liveJudge.add(initialFixes.slice(-CONTEXT_FIX_COUNT));
  const trackCobbles = createCobbleTracker(initialCobbleIds);
  let route = restoreRoute(initialFixes, mode);
  let { multiplierBonusM } = initialTotals;

  return function calculateMetrics(fixes) {
    const {
      warning,
      latest: judgedFixes,
      arrivals = [],
      wait,
      ...liveTotals
    } = liveJudge.add(fixes);
    const validM = Math.max(0, initialTotals.validM + liveTotals.validM - contextTotals.validM);
    const totalM = Math.max(0, initialTotals.totalM + liveTotals.totalM - contextTotals.totalM);
    for (const fix of judgedFixes) {
      multiplierBonusM += fix.countedM * (getMultiplierFactor(fix) - 1);
      route = appendToRoute(route, fix);
    }
    // Distance that is reclassified as vehicle travel also loses its multiplier bonus.
    multiplierBonusM = Math.min(multiplierBonusM, validM);
    const totals = { validM, totalM, multiplierBonusM };
    return {
      judgement: { judgedFixes, arrivals, wait },
      end: liveJudge.getEnd(),
      totals,
      metrics: { ...totals, warning, route, cobbleIds: trackCobbles(judgedFixes, validM) },
    };
  };
}
