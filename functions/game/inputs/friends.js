import { z } from 'zod';

import { FRIEND_CODE_LENGTH } from '../codes.js';
import { extractFriendCode } from '../friendCodeText.js';
import { accountId, change, code, timeZone } from './fields.js';

const MAX_PASTED_LENGTH = 500;
const CODE_FORMAT_MESSAGE = `A friend code has ${FRIEND_CODE_LENGTH} letters and digits, and never 0, 1, I, L or O.`;

const friendCode = code(FRIEND_CODE_LENGTH, CODE_FORMAT_MESSAGE);

/** Parses a typed code, a pasted invitation or a scanned QR text to a friend code. */
export const friendCodeText = z
  .string()
  .max(MAX_PASTED_LENGTH, CODE_FORMAT_MESSAGE)
  .transform(extractFriendCode)
  .pipe(friendCode);

export const friendCodeForm = z.object({ code: friendCodeText });

export const friendRequestInput = change({ code: friendCode });

export const friendResponseInput = change({ profileId: accountId, accept: z.boolean() });

export const friendshipChangeInput = change({ profileId: accountId });

export const friendProfileInput = z.strictObject({ profileId: accountId });

export const leaderboardInput = z.strictObject({ timeZone });
