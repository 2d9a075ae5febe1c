import { listStackFrames } from '../../functions/game/stackFrames.js';

// These are allowlists: a position has decimals, a name an initial capital, and a token digits.
const DETAIL_VALUE = /^([a-z][A-Za-z*./-]{0,59}|\d{1,5})$/;
const ERROR_CODE = /^([A-Za-z][A-Za-z_./-]{0,59}|\d{1,5})$/;
const DIRECTORY_PATH = /[^\s(]*\//g;
const MAX_FRAME_COUNT = 6;
const MAX_FRAME_LENGTH = 100;

const formatFields = (fields, allowedValue) =>
  Object.entries(fields)
    .filter(([, value]) => value !== undefined && allowedValue.test(value))
    .map(([name, value]) => `${name}=${value}`);

export const describeDetails = (details) => formatFields(details, DETAIL_VALUE);

/** `error` may be any thrown value. */
export function describeError(error) {
  const { name, reason, code, details } = error ?? {};
  const { functionsCode, firestoreCode, authCode, field } = details ?? {};
  const codes = { error: name, reason, code, functionsCode, firestoreCode, authCode, field };
  // The frames of a Refusal only show the driver that created it.
  const frames = listStackFrames(reason ? {} : (error ?? {}))
    .slice(0, MAX_FRAME_COUNT)
    .map((frame) => frame.replace(DIRECTORY_PATH, '').slice(0, MAX_FRAME_LENGTH));
  return [formatFields(codes, ERROR_CODE).join(' '), ...frames].join('\n');
}
