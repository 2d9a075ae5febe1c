import { submitActivity } from './submitActivity.js';

export const activities = { callables: { submitActivity } };
