import { distanceM } from './geo.js';
import { encodeLine } from './lines.js';

export const SEGMENT_END_REASONS = ['paused', 'app-closed', 'off-screen', 'tracking-stopped'];

// Keeps an activity's document small.
const MAX_GAPS = 100;

const createGap = (reason, lastFix, nextFix) => ({
  reason: reason ?? 'unknown',
  startT: lastFix.t,
  endT: nextFix.t,
  metres: Math.round(distanceM(lastFix, nextFix)),
  line: encodeLine([lastFix, nextFix]),
});

/**
 * The unrecorded periods between the segments of `fixes`. `segmentEnds[segment]` is the reason why
 * that segment ended. A recording that was cut off and not resumed ends with a gap of no duration.
 */
export function listGaps(fixes, segmentEnds = []) {
  const gaps = [];
  for (let i = 1; i < fixes.length; i++) {
    const { segment } = fixes[i - 1];
    if (fixes[i].segment !== segment)
      gaps.push(createGap(segmentEnds[segment], fixes[i - 1], fixes[i]));
    if (gaps.length === MAX_GAPS) return gaps;
  }
  const lastFix = fixes.at(-1);
  const lastReason = segmentEnds[lastFix?.segment];
  if (lastReason && lastReason !== 'paused') gaps.push(createGap(lastReason, lastFix, lastFix));
  return gaps;
}
