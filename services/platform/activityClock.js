// An activity has a clock of its own. It starts at the phone's time and then follows the uptime, so
// setting the phone's clock, during the activity or before its upload, does not move it.

/** Returns the `clockAnchor` of a clock that now reads the phone's time, or `minTimeMs` if later. */
export const createClockAnchor = ({ clock, uptime }, minTimeMs = 0) => ({
  bootId: uptime.getBootId(),
  bootedAt: Math.max(clock.getTimeMs(), minTimeMs) - uptime.getUptimeMs(),
  receiverOffsetMs: 0,
});

/** False after a restart of the phone, which resets the uptime. */
export const isAnchorCurrent = ({ uptime }, clockAnchor) =>
  clockAnchor?.bootId === uptime.getBootId();

/** Falls back to the phone's time when `clockAnchor` is missing or not current. */
export const readActivityClock = (drivers, clockAnchor) =>
  Math.round(
    isAnchorCurrent(drivers, clockAnchor)
      ? clockAnchor.bootedAt + drivers.uptime.getUptimeMs()
      : drivers.clock.getTimeMs(),
  );

/** Calls the function `name` with the fields that functions/tracks/clockCorrection.js describes. */
export function callWithActivityClock({ drivers, callFunction }, name, input, clockAnchor) {
  const hasRestarted = clockAnchor && !isAnchorCurrent(drivers, clockAnchor);
  const sendRequest = (confirmation) =>
    callFunction(name, {
      ...input,
      ...confirmation,
      ...(hasRestarted && { receiverOffsetMs: clockAnchor.receiverOffsetMs }),
      sentAt: readActivityClock(drivers, clockAnchor),
    });

  return sendRequest().catch((error) => {
    if (error.reason !== 'clock-unconfirmed') throw error;
    return sendRequest({ clockErrorMs: error.details.clockErrorMs });
  });
}
