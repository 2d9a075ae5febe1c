import { distanceM } from '../geo.js';

const LIMIT_KMH = { walk: 9, bike: 35 };

function verdictOf(point, metres, kmh, mode) {
  if (point.mocked) return 'mocked';
  if (point.accuracyM > 30) return 'weak-signal';
  if (kmh > 40) return 'vehicle';
  if (metres > 500) return 'lost-signal';
  if (kmh > LIMIT_KMH[mode]) return 'too-fast';
  return kmh < 1 ? 'still' : 'counted';
}

/** Decides which metres of a track earn points, and why the others don't. */
export function judgeTrack(points, mode) {
  const sorted = [...points].sort((a, b) => a.t - b.t);
  const fixes = [];
  const stretches = [];
  let [validM, totalM] = [0, 0];
  for (const point of sorted) {
    const { t, lat, lon, segment = 0 } = point;
    const last = fixes[fixes.length - 1];
    if (last?.t === t) continue;
    const joined = last?.segment === segment;
    const metres = joined ? distanceM(last, point) : 0;
    const verdict = verdictOf(point, metres, joined ? (metres / (t - last.t)) * 3600 : 0, mode);
    const countedM = verdict === 'counted' ? metres : 0;
    const present = verdict === 'counted' || verdict === 'still';
    const to = fixes.push({ t, lat, lon, segment, countedM, verdict, present }) - 1;
    validM += countedM;
    if (verdict !== 'still') totalM += metres;
    if (!joined) continue;
    const open = stretches[stretches.length - 1];
    if (open?.verdict === verdict && open.to === to - 1) {
      Object.assign(open, { endT: t, to, metres: open.metres + metres });
    } else stretches.push({ verdict, startT: last.t, endT: t, metres, from: to - 1, to });
  }
  for (const stretch of stretches) stretch.metres = Math.round(stretch.metres);
  return { validM: Math.round(validM), totalM: Math.round(totalM), stretches, fixes };
}
