export { judgeTrack } from './movement/judge.js';
export { createLiveJudge } from './movement/live.js';
export { getRideOfferReason, looksLikeRide } from './movement/ride.js';
export { VERDICTS } from './movement/verdicts.js';
