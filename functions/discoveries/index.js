import { withClockCorrection } from '../tracks/clockCorrection.js';
import { confirmDiscovery } from './confirmDiscovery.js';

export const discoveries = {
  callables: { confirmDiscovery: withClockCorrection(confirmDiscovery) },
};
