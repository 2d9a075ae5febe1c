import { judgeTrack } from './judge.js';

const WARNINGS = ['weak-signal', 'too-fast', 'vehicle', 'mocked'];

/** Provisional figures for a track that is still being recorded. */
export function createLiveJudge(mode) {
  let track = [];
  let reportedT = -Infinity;
  return {
    add(points) {
      track = track.concat(points);
      const { validM, totalM, fixes } = judgeTrack(track, mode);
      const latest = fixes.filter(({ t }) => t > reportedT);
      const newest = fixes[fixes.length - 1];
      reportedT = newest?.t ?? reportedT;
      const warning = WARNINGS.includes(newest?.verdict) ? newest.verdict : null;
      return { validM, totalM, latest, warning };
    },
  };
}
