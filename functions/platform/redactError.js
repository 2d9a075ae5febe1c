import { GrpcStatus } from 'firebase-admin/firestore';

import { listStackFrames } from '../game/stackFrames.js';

const PERMISSION_CODES = [
  GrpcStatus.PERMISSION_DENIED,
  GrpcStatus.UNAUTHENTICATED,
  'auth/insufficient-permission',
];

/** These messages name a missing role or index, often with a link that fixes it, and quote no data. */
const isSetupError = ({ code, message }) =>
  PERMISSION_CODES.includes(code) ||
  (code === GrpcStatus.FAILED_PRECONDITION && /query requires .*index/.test(message));

/**
 * Returns a copy of `error` with only its type, status code and stack frames, and the message of a
 * setup error. Any other message or property may quote a document path or a field value, and so a
 * position, a PIN or a code.
 */
export function redactError(error) {
  const { name, code, message, errors = [] } = error;
  const type = code === undefined ? name : `${name} (code ${code})`;
  const summary = isSetupError(error) ? `${type}: ${message}` : type;
  const aggregatedStacks = errors.map((innerError) => redactError(innerError).stack);

  const redactedError = new Error(summary);
  redactedError.stack = [summary, ...listStackFrames(error), ...aggregatedStacks].join('\n');
  return redactedError;
}
