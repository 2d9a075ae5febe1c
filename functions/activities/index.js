import { withClockCorrection } from '../tracks/clockCorrection.js';
import { submitActivity } from './submitActivity.js';

export const activities = { callables: { submitActivity: withClockCorrection(submitActivity) } };
