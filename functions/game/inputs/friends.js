import { z } from 'zod';

import { FRIEND_CODE_LENGTH } from '../codes.js';
import { accountId, change, code, timeZone } from './fields.js';

export const friendCode = code(FRIEND_CODE_LENGTH, 'friend-code-format');

export const friendRequestInput = change({ code: friendCode });

export const friendResponseInput = change({ profileId: accountId, accept: z.boolean() });

export const friendshipChangeInput = change({ profileId: accountId });

export const friendCodeChangeInput = change({});

export const friendProfileInput = z.strictObject({ profileId: accountId });

export const leaderboardInput = z.strictObject({ timeZone });
