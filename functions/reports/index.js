import { reportPlace } from './reportPlace.js';

export const reports = { callables: { reportPlace } };
