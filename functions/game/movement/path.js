import { rulerAt } from '../geo.js';
import { exceeds, kmhOf } from './limits.js';

// A path is a track laid flat, in columns: `s` in seconds, and `x`, `y` and `along` in metres.
// Step i leads from node i - 1 to node i. A run { from, to } is the steps between those two nodes.

export const LONGEST_STEP_M = 500;
const CORRECTION = { leastM: 100, mostS: 20, timesFaster: 3 };

export const lengthOf = (dx, dy) => Math.sqrt(dx * dx + dy * dy);
export const beelineM = ({ x, y }, from, to) => lengthOf(x[to] - x[from], y[to] - y[from]);
export const metresOf = ({ along }, { from, to }) => along[to] - along[from];
export const secondsOf = ({ s }, { from, to }) => s[to] - s[from];
export const fillRun = (column, { from, to }, value) => column.fill(value, from + 1, to + 1);

/** The gain in speed from step i - 1 to step i, in m/s². */
export function getAccelerationMs2({ s, along }, i) {
  const getSpeedMs = (step) => (along[step] - along[step - 1]) / (s[step] - s[step - 1]);
  return (getSpeedMs(i) - getSpeedMs(i - 1)) / ((s[i] - s[i - 2]) / 2);
}

export function pathThrough(s, x, y) {
  const path = { s, x, y, along: new Float64Array(s.length) };
  for (let i = 1; i < s.length; i++) path.along[i] = path.along[i - 1] + beelineM(path, i - 1, i);
  return path;
}

/** Lays the steps end to end, each measured at its own latitude, so no place on Earth is special. */
export function layFlat(points) {
  const [s, x, y] = [0, 1, 2].map(() => new Float64Array(points.length));
  for (let i = 1; i < points.length; i++) {
    const a = points[i - 1];
    const b = points[i];
    const { kx, ky } = rulerAt((a.lat + b.lat) / 2);
    const eastDeg = b.lon - a.lon;
    s[i] = (b.t - points[0].t) / 1000;
    x[i] = x[i - 1] + (eastDeg - 360 * Math.round(eastDeg / 360)) * kx;
    y[i] = y[i - 1] + (b.lat - a.lat) * ky;
  }
  return pathThrough(s, x, y);
}

/**
 * Closes up the steps that would spoil the speeds around them, and lists them with their metres:
 * `jumps` over 500 m, and `corrections`, where a receiver that was wrong snaps to the right place.
 */
export function withoutBreaks(path, topKmh) {
  const { s, along } = path;
  const [x, y] = [path.x.slice(), path.y.slice()];
  const [jumps, corrections] = [[], []];
  const kmhAt = (i) =>
    i > 0 && i < s.length ? kmhOf(along[i] - along[i - 1], s[i] - s[i - 1]) : 0;
  const isSudden = (i) =>
    s[i] - s[i - 1] <= CORRECTION.mostS &&
    exceeds(kmhAt(i), topKmh) &&
    kmhAt(i) > CORRECTION.timesFaster * Math.max(kmhAt(i - 1), kmhAt(i + 1));
  for (let i = 1; i < s.length; i++) {
    const metres = along[i] - along[i - 1];
    const isJump = Math.round(metres) > LONGEST_STEP_M;
    const isBreak = isJump || (metres >= CORRECTION.leastM && isSudden(i));
    if (isBreak) (isJump ? jumps : corrections).push({ from: i - 1, to: i, metres });
    x[i] = x[i - 1] + (isBreak ? 0 : path.x[i] - path.x[i - 1]);
    y[i] = y[i - 1] + (isBreak ? 0 : path.y[i] - path.y[i - 1]);
  }
  return { path: pathThrough(s, x, y), jumps, corrections };
}
