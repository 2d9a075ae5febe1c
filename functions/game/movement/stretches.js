import { MINUTE_MS } from '../rules.js';

export const SHORTEST_REST_MS = 2 * MINUTE_MS;

/** Consecutive steps with one verdict. Rounding is carried forward, so the metres add up. */
export function stretchesOf(fixes) {
  const stretches = [];
  const sums = {};
  let open = null;
  for (let i = 1; i < fixes.length; i++) {
    const { t, segment, verdict, movedM } = fixes[i];
    if (segment !== fixes[i - 1].segment) continue;
    if (open?.to !== i - 1 || open.verdict !== verdict) {
      open = { verdict, startT: fixes[i - 1].t, endT: t, metres: 0, from: i - 1, to: i };
      stretches.push(open);
    }
    const before = sums[verdict] ?? 0;
    sums[verdict] = before + movedM;
    open.metres += Math.round(before + movedM) - Math.round(before);
    open.endT = t;
    open.to = i;
  }
  return stretches;
}

/** A wait at a crossing earns nothing, but belongs to the walk rather than on a line of its own. */
export function absorbShortHalts(fixes) {
  const stretches = stretchesOf(fixes);
  stretches.forEach(({ verdict, startT, endT, from, to }, i) => {
    if (verdict !== 'still' || endT - startT >= SHORTEST_REST_MS) return;
    if (stretches[i - 1]?.verdict !== 'counted' && stretches[i + 1]?.verdict !== 'counted') return;
    for (let at = from === 0 ? 0 : from + 1; at <= to; at++) fixes[at].verdict = 'counted';
  });
}
