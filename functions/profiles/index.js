import { createProfile } from './createProfile.js';

export const profiles = { callables: { createProfile } };
