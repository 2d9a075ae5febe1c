import { z } from 'zod';

import { change } from './fields.js';
import { displayName } from './profile.js';

export const displayNameUpdate = change({ displayName });

export const accountDeletionRequest = change({
  appleAuthorizationCode: z.string().min(1).max(1000).nullish(),
  applicationId: z.string().min(1).max(155).nullish(),
});
