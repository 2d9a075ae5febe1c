import { z } from 'zod';

import { spacedCode } from '../functions/game/codes.js';
import { friendCode as friendCodeSchema } from '../functions/game/inputs/friends.js';
import { t } from '../i18n/index.js';

const MAX_PASTED_LENGTH = 500;
// Matches the output of both format functions below.
const LABELLED_CODE_PATTERN = /friend code:\s*(\w{4}\s?\w{4})\b/i;
// An invitation in any language: the code as `spacedCode` writes it, after a colon.
const SPACED_CODE_PATTERN = /:\s*([A-Z\d]{4}\s[A-Z\d]{4})\b/;

/** Plain text, so that the phone's own camera app shows something readable. */
// eslint-disable-next-line i18n/no-bare-text -- A data format that every version of the app scans.
export const formatQrText = (friendCode) => `Cobblehop friend code: ${spacedCode(friendCode)}`;

export const formatInvitation = (friendCode) =>
  t('Explore the city with me on Cobblehop! My friend code: {code}', {
    code: spacedCode(friendCode),
  });

/** Returns the code inside a QR text or an invitation. Any other `text` is returned unchanged. */
const extractFriendCode = (text) =>
  (text.match(LABELLED_CODE_PATTERN) ?? text.match(SPACED_CODE_PATTERN))?.[1] ?? text;

/** Parses a typed code, a pasted invitation or a scanned QR text to a friend code. */
export const friendCodeText = z
  .string()
  .max(MAX_PASTED_LENGTH, 'friend-code-format')
  .transform(extractFriendCode)
  .pipe(friendCodeSchema);

export const friendCodeForm = z.object({ code: friendCodeText });
