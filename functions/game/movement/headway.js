import { beelineM, fillRun, metresOf, secondsOf } from './path.js';
import { runsWhere, trimmed } from './speed.js';

const HALT_KMH = 1;
const EDGE_S = 6;

const LAPS = { leastS: 180, kmh: 3, kmhPerJitterM: 0.5 };

// A way on foot is typically this much longer than the beeline.
const DETOUR = 1.3;
const LEAST_SHARE = 0.3;
const LAST_BIT = { leastM: 25, withinS: 180 };

/** Flags the steps that aren't part of a halt. */
function movingSteps(path) {
  const { s, beelineKmh, stepKmh } = path;
  const moving = new Uint8Array(s.length);
  for (const run of runsWhere(path, (i) => beelineKmh[i] > HALT_KMH)) {
    // The window blurs where a halt begins, and takes an about-turn for one.
    let { from, to } = run;
    while (s[run.from] - s[from] < EDGE_S && stepKmh[from] > HALT_KMH) from--;
    while (s[to] - s[run.to] < EDGE_S && stepKmh[to + 1] > HALT_KMH) to++;
    fillRun(moving, trimmed(path, { from, to }, HALT_KMH), 1);
  }
  return moving;
}

function firstBeyondDrift(path, { from, to }) {
  for (let i = from + 1; i <= to; i++)
    if (beelineM(path, from, i) >= path.driftRadiusM[i]) return i;
  return null;
}

/** Laps of a small square get nowhere, but keep up a pace that drift doesn't. */
function keepsPace(path, move) {
  const { s, beelineKmh, jitterM } = path;
  const seconds = secondsOf(path, move);
  let sum = 0;
  for (let i = move.from + 1; i <= move.to; i++) {
    sum += (beelineKmh[i] - LAPS.kmhPerJitterM * jitterM[i]) * (s[i] - s[i - 1]);
  }
  return seconds >= LAPS.leastS && sum / seconds >= LAPS.kmh;
}

/** A track that is one straight move from end to end has only had no time to get far. */
function setsOut(path, move) {
  const isWhole = move.from === 0 && move.to === path.s.length - 1;
  return isWhole && metresOf(path, move) <= DETOUR * beelineM(path, move.from, move.to);
}

/** Short moves, as between market stalls, look like drift one by one. They earn their progress. */
function creditDawdling(path, moving, shares, spell) {
  let isUnderWay = shares[spell.from] > 0 || shares[spell.to + 1] > 0;
  for (let from = spell.from; from < spell.to;) {
    const beyond = firstBeyondDrift(path, { from, to: spell.to });
    const to = beyond ?? spell.to;
    const progressM = beelineM(path, from, to) * (beyond ? DETOUR : 1);
    let movedM = 0;
    for (let i = from + 1; i <= to; i++) movedM += moving[i] * beelineM(path, i - 1, i);
    const share = Math.min(1, progressM / movedM);
    const isWorthIt =
      progressM >= LAST_BIT.leastM || secondsOf(path, { from, to }) <= LAST_BIT.withinS;
    if (beyond) isUnderWay = true;
    if (isUnderWay && isWorthIt && share >= LEAST_SHARE) {
      for (let i = from + 1; i <= to; i++) shares[i] = moving[i] * share;
    }
    from = to;
  }
}

/** For each step outside the `vehicles`, the share of its length that is travel and not drift. */
export function headwayOf(path, vehicles) {
  const shares = new Float64Array(path.s.length);
  const moving = movingSteps(path);
  const aboard = new Uint8Array(path.s.length);
  for (const run of vehicles) fillRun(aboard, run, 1);

  for (const move of runsWhere(path, (i) => moving[i] && !aboard[i])) {
    const isTravel = firstBeyondDrift(path, move) || keepsPace(path, move) || setsOut(path, move);
    if (isTravel) fillRun(shares, move, 1);
  }
  for (const spell of runsWhere(path, (i) => shares[i] === 0 && !aboard[i])) {
    creditDawdling(path, moving, shares, spell);
  }
  return shares;
}
