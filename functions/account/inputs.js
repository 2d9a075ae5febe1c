import { z } from 'zod';

import { change } from '../game/inputs/fields.js';
import { displayName } from '../game/inputs/profile.js';

export const displayNameUpdate = change({ displayName });

export const accountDeletionRequest = change({
  appleAuthorizationCode: z.string().min(1).max(1000).nullish(),
  applicationId: z.string().min(1).max(155).nullish(),
});
