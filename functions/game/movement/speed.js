import { exceeds, kmhOf, TOP_KMH } from './limits.js';
import { beelineM } from './path.js';

/** The node nearest to a time, looked for from a node close to it. */
function nodeNearest(s, seconds, node) {
  while (node > 0 && s[node - 1] + s[node] > 2 * seconds) node--;
  while (node < s.length - 1 && s[node] + s[node + 1] <= 2 * seconds) node++;
  return node;
}

/**
 * Adds each step's own speed, `stepKmh`, and two over the `windowAt(i)` seconds around it:
 * `kmh` along the path and `beelineKmh` from end to end.
 */
export function withSpeeds(path, windowAt) {
  const { s, along } = path;
  const [kmh, beelineKmh, stepKmh] = [0, 1, 2].map(() => new Float64Array(s.length));
  let [from, to] = [0, 0];
  for (let i = 1; i < s.length; i++) {
    const windowS = windowAt(i);
    // At the ends of the path the window slides inwards rather than shrinking.
    const centredS = (s[i - 1] + s[i] - windowS) / 2;
    const startS = Math.max(0, Math.min(centredS, s[s.length - 1] - windowS));
    from = Math.min(i - 1, nodeNearest(s, startS, from));
    to = Math.max(i, nodeNearest(s, startS + windowS, to));
    kmh[i] = kmhOf(along[to] - along[from], s[to] - s[from]);
    beelineKmh[i] = kmhOf(beelineM(path, from, to), s[to] - s[from]);
    stepKmh[i] = kmhOf(along[i] - along[i - 1], s[i] - s[i - 1]);
  }
  return { ...path, kmh, beelineKmh, stepKmh, windowAt };
}

export function peakKmh({ kmh }, { from, to }) {
  let peak = 0;
  for (let i = from + 1; i <= to; i++) if (kmh[i] > peak) peak = kmh[i];
  return peak;
}

/** The runs of steps that pass `test`. */
export function runsWhere({ s }, test) {
  const runs = [];
  let open = null;
  for (let i = 1; i < s.length; i++) {
    if (!test(i)) open = null;
    else if (open) open.to = i;
    else runs.push((open = { from: i - 1, to: i }));
  }
  return runs;
}

/** A run without the steps at its ends that aren't themselves faster than a limit. */
export function trimmed({ stepKmh }, { from, to }, limitKmh) {
  while (from < to && !exceeds(stepKmh[from + 1], limitKmh)) from++;
  while (from < to && !exceeds(stepKmh[to], limitKmh)) to--;
  return { from, to };
}

/** The runs faster than a limit. The window finds them, and the single steps place their ends. */
export function runsOver(path, limitKmh) {
  return runsWhere(path, (i) => exceeds(Math.max(path.kmh[i], path.stepKmh[i]), limitKmh))
    .map((run) => trimmed(path, run, limitKmh))
    .filter((run) => exceeds(peakKmh(path, run), limitKmh));
}

/** The runs above walking speed, each from one stop to the next. */
export const findHops = (path) => runsOver(path, TOP_KMH.walk);

/** Those of the ordered `runs` that come within `marginS` of `run`, by binary search. */
export function listNearbyRuns({ s }, runs, run, marginS) {
  let [start, end] = [0, runs.length];
  while (start < end) {
    const middle = (start + end) >> 1;
    if (s[run.from] - s[runs[middle].to] > marginS) start = middle + 1;
    else end = middle;
  }
  while (end < runs.length && s[runs[end].from] - s[run.to] <= marginS) end++;
  return runs.slice(start, end);
}

/** Joins runs, given in order, up to `gapS` apart. Each chain is a run that lists its `links`. */
export function chained({ s }, runs, gapS) {
  const chains = [];
  for (const run of runs) {
    const chain = chains[chains.length - 1];
    if (chain && s[run.from] - s[chain.to] <= gapS) {
      chain.to = run.to;
      chain.links.push(run);
    } else chains.push({ ...run, links: [run] });
  }
  return chains;
}
