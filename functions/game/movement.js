export { judgeTrack } from './movement/judge.js';
export { VERDICTS } from './movement/verdicts.js';
