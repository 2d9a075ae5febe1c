import { deleteTrack } from './deleteTrack.js';

export const history = { callables: { deleteTrack } };
