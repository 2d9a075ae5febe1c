import { createProfile } from './createProfile.js';
import { updateDisplayName } from './updateDisplayName.js';

export const profiles = { callables: { createProfile, updateDisplayName } };
