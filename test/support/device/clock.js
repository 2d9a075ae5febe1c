/** A clock that moves only through `advanceTo`. */
export function createFakeClock({ timeMs, timeZone }) {
  const timers = new Set();

  function setTimer(delayMs, callback) {
    const timer = { dueAt: clock.timeMs + Math.max(delayMs, 0), callback };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  const findDueTimer = (endMs) =>
    [...timers].filter(({ dueAt }) => dueAt <= endMs).sort((a, b) => a.dueAt - b.dueAt)[0];

  const clock = {
    timeMs,
    timeZone,
    setTimer,

    /** Fires the timers due by `endMs` in order, and awaits `afterTimer` after each. */
    async advanceTo(endMs, afterTimer) {
      for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
        timers.delete(timer);
        clock.timeMs = Math.max(clock.timeMs, timer.dueAt);
        timer.callback();
        await afterTimer();
      }
      clock.timeMs = Math.max(clock.timeMs, endMs);
    },

    createDriver: (appProcess) => ({
      getTimeMs: () => clock.timeMs,
      getTimeZone: () => clock.timeZone,
      setTimer: (delayMs, callback) => setTimer(delayMs, () => appProcess.isAlive && callback()),
    }),
  };
  return clock;
}
