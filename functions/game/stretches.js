import { encodeLine } from './lines.js';
import { simplifyLine } from './simplifyLine.js';

// These keep an activity's document small whatever its track looks like.
const MOST_STRETCHES = 300;
const MOST_POINTS = 6000;
const TOLERANCE_M = 3;

function lineOf(fixes, stride) {
  const sampledFixes = fixes.filter((fix, i) => i % stride === 0 || i === fixes.length - 1);
  return encodeLine(simplifyLine(sampledFixes, TOLERANCE_M));
}

/** The judged stretches as the summary shows them, each with a line to draw. */
export function drawnStretches({ fixes, stretches }) {
  const stride = Math.ceil(fixes.length / MOST_POINTS);
  return [...stretches]
    .sort((a, b) => b.metres - a.metres)
    .slice(0, MOST_STRETCHES)
    .sort((a, b) => a.from - b.from)
    .map(({ verdict, startT, endT, metres, from, to }) => ({
      verdict,
      startT,
      endT,
      metres,
      line: lineOf(fixes.slice(from, to + 1), stride),
    }));
}

/** The verdict that explains most of a track on which nothing counted. */
export function mainFault(stretches) {
  const weights = new Map([['still', 0]]);
  for (const { verdict, metres } of stretches) {
    if (verdict === 'counted' || verdict === 'still') continue;
    weights.set(verdict, (weights.get(verdict) ?? 1) + metres);
  }
  return [...weights].reduce((a, b) => (b[1] > a[1] ? b : a))[0];
}
