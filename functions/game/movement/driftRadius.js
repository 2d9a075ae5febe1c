import { pathThrough } from './path.js';
import { jitterOf } from './smoothing.js';

const RADIUS = { minM: 70, maxM: 140, perJitterM: 300, perWanderM: 30 };
const WANDER_STEP_S = 40;
const MIN_WANDER_PATH_S = 10 * WANDER_STEP_S;

/**
 * For each node, how far apart two positions of a stationary receiver can be. The radius grows only
 * where the path both jitters and wanders: corners alone look like wander, and white noise alone is
 * smoothed away.
 */
export function getDriftRadiiM(smoothedPath, jitterM) {
  const { s, x, y } = smoothedPath;
  if (!(s.at(-1) >= MIN_WANDER_PATH_S)) return new Float64Array(s.length).fill(RADIUS.minM);
  const sampleNodes = [];
  const sampleIndexes = s.map((seconds, i) => {
    if (i === 0 || seconds - s[sampleNodes.at(-1)] >= WANDER_STEP_S) sampleNodes.push(i);
    return sampleNodes.length - 1;
  });
  const columns = [s, x, y].map((column) => sampleNodes.map((i) => column[i]));
  const wanderM = jitterOf(pathThrough(...columns));

  return sampleIndexes.map((sampleIndex, i) => {
    const noiseM = Math.min(
      jitterM[i] * RADIUS.perJitterM,
      wanderM[sampleIndex] * RADIUS.perWanderM,
    );
    return Math.min(RADIUS.maxM, Math.max(RADIUS.minM, noiseM));
  });
}
