const STACK_FRAME = /^\s+at /;

/** The lines of `error.stack` without its message, which may quote personal data. */
export const listStackFrames = ({ message, stack }) =>
  String(stack)
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
