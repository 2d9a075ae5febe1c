const STACK_FRAME = /^\s+at /;

/**
 * Returns a copy of `error` with only its type, status code and stack frames. A message or another
 * property may quote a document path or a field value, and so a position, a PIN or a code.
 */
export function redactError(error) {
  const { name, code, message, stack = '', errors = [] } = error;
  const summary = code === undefined ? name : `${name} (code ${code})`;
  const stackFrames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  const aggregatedStacks = errors.map((innerError) => redactError(innerError).stack);

  const redactedError = new Error(summary);
  redactedError.stack = [summary, ...stackFrames, ...aggregatedStacks].join('\n');
  return redactedError;
}
