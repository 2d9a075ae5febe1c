import { spacedCode } from './codes.js';

// Matches the output of both format functions below.
const LABELLED_CODE_PATTERN = /friend code:\s*(\w{4}\s?\w{4})\b/i;

/** Plain text, so that the phone's own camera app shows something readable. */
export const formatQrText = (friendCode) => `Cobblehop friend code: ${spacedCode(friendCode)}`;

export const formatInvitation = (friendCode) =>
  `Explore the city with me on Cobblehop! My friend code: ${spacedCode(friendCode)}`;

/** Returns the code inside a QR text or an invitation. Any other `text` is returned unchanged. */
export const extractFriendCode = (text) => text.match(LABELLED_CODE_PATTERN)?.[1] ?? text;
