import { callListeners } from './process.js';

/**
 * `timeMs` is the true time, which moves only through `advanceTo`. The phone's clock reads `errorMs`
 * ahead of it: assign that to set the clock. With `os` 'android', the app's timers wait off screen.
 */
export function createFakeClock({ timeMs, timeZone, os }, appState) {
  const timers = new Set();
  let errorMs = 0;

  function setTimer(delayMs, callback) {
    const timer = { dueAt: clock.timeMs + Math.max(delayMs, 0), callback };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  const findDueTimer = (endMs) =>
    [...timers].filter(({ dueAt }) => dueAt <= endMs).sort((a, b) => a.dueAt - b.dueAt)[0];

  function setAppTimer(appProcess, delayMs, callback) {
    let isCancelled = false;
    const runCallback = () => appProcess.isAlive && !isCancelled && callback();
    const cancelTimer = setTimer(delayMs, () => {
      if (!appState.isActive && os === 'android') {
        appState.suspendedCallbacks.push(runCallback);
        return;
      }
      if (!appState.isActive && appProcess.isAlive) appState.wakeUpCount += 1;
      runCallback();
    });
    return () => {
      isCancelled = true;
      cancelTimer();
    };
  }

  const clock = {
    timeMs,
    timeZone,
    setTimer,
    changeListeners: new Set(),

    get errorMs() {
      return errorMs;
    },
    set errorMs(value) {
      const didChange = value !== errorMs;
      errorMs = value;
      if (didChange && os === 'android') callListeners(clock.changeListeners);
    },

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
      getTimeMs: () => clock.timeMs + clock.errorMs,
      getTimeZone: () => clock.timeZone,
      setTimer: (delayMs, callback) => setAppTimer(appProcess, delayMs, callback),
    }),
  };
  return clock;
}

export function createFakeUptime(clock) {
  const uptime = {
    bootedAt: clock.timeMs - 1,
    createDriver: (appProcess) => ({
      onClockChange: (listener) => appProcess.addListener(clock.changeListeners, listener),
      getUptimeMs: () => clock.timeMs - uptime.bootedAt,
      getBootId: () => String(uptime.bootedAt),
    }),
  };
  return uptime;
}
