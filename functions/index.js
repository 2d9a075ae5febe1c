import { buildFunctions } from './platform/deploy.js';

export const {
  createProfile,
  submitActivity,
  confirmDiscovery,
  createMultiplierWindows,
  announceMultiplierWindows,
} = buildFunctions({ now: Date.now });
