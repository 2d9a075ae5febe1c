import { describeDetails, describeError } from './redaction.js';

let appendEntry = null;

/** Directs all later entries to `writer(text)`. */
export function setLogWriter(writer) {
  appendEntry = writer;
}

/**
 * Adds `event`, a kebab-case code, to the diagnostics log. Of `details`, only booleans, counts and
 * codes are kept. Resolves when the entry is saved, and never rejects.
 */
export async function logEvent(event, details = {}) {
  await appendEntry?.([event, ...describeDetails(details)].join(' '));
}

/** Like `logEvent`, with the type, codes and stack frames of `error`, but never its message. */
export async function logError(event, error, details = {}) {
  // Being offline is normal, and would push the real faults out of the log.
  if (error?.reason === 'unreachable') return;
  if (error?.name !== 'Refusal') console.warn(event, error);
  await appendEntry?.([event, ...describeDetails(details), describeError(error)].join(' '));
}

/** A rejection handler: `promise.catch(logErrorAs('tile-refresh-failed'))`. */
export const logErrorAs = (event) => (error) => logError(event, error);
