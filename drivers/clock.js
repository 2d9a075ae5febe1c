export const clock = {
  getTimeMs: () => Date.now(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  setTimer(delayMs, callback) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
