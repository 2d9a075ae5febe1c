import { Refusal } from '../game/refusals/index.js';
import { CLOCK_ERROR_MS, MINUTE_MS } from '../game/rules.js';
import { timeSpanOf } from './limits.js';

// A smaller difference may be the time that the request took.
const MAX_IGNORED_ERROR_MS = MINUTE_MS;

const isNegligible = (errorMs) => Math.abs(errorMs) <= MAX_IGNORED_ERROR_MS;

/** A request that stalled in transit looks like a slow clock, so a second request must agree. */
function measureClockError({ sentAt, clockErrorMs = 0 }, now) {
  const errorMs = now - (sentAt ?? now);
  if (errorMs > MAX_IGNORED_ERROR_MS && !isNegligible(errorMs - clockErrorMs))
    throw new Refusal('clock-unconfirmed', { clockErrorMs: errorMs });
  return errorMs;
}

/** Of two datings, the later one that is not in the future. Only an earlier one could gain a day. */
function selectShiftMs(errorMs, receiverOffsetMs, maxShiftMs) {
  if (receiverOffsetMs === undefined || receiverOffsetMs > maxShiftMs) return errorMs;
  return errorMs > maxShiftMs ? receiverOffsetMs : Math.max(errorMs, receiverOffsetMs);
}

/**
 * Moves the times in `input` from the phone's clock to the server's. Its optional fields:
 * - `sentAt`: what the clock that dated the track read when the request was sent.
 * - `clockErrorMs`: the value from the 'clock-unconfirmed' refusal of the previous request.
 * - `receiverOffsetMs`: how far the GPS receiver was ahead of that clock. It is sent only after a
 *   restart of the phone, when `sentAt` may come from a clock that has been set since.
 */
export function correctClock(input, now) {
  const { receiverOffsetMs, startedAt, track } = input;
  const span = timeSpanOf(track?.length ? track : [{ t: startedAt }]);
  const maxShiftMs = now + CLOCK_ERROR_MS - span.endedAt;
  const shiftMs = selectShiftMs(measureClockError(input, now), receiverOffsetMs, maxShiftMs);
  const earliestAt = Math.min(startedAt ?? Infinity, span.startedAt);
  // The track codec cannot store a time before 1970.
  if (isNegligible(shiftMs) || earliestAt + shiftMs <= 0) return input;
  return {
    ...input,
    ...(startedAt !== undefined && { startedAt: startedAt + shiftMs }),
    track: track && track.map((fix) => ({ ...fix, t: fix.t + shiftMs })),
  };
}

/** Wraps a callable that takes a track, so that its `run` sees only the server's time. */
export const withClockCorrection = (callable) => ({
  ...callable,
  run: (call) => callable.run({ ...call, input: correctClock(call.input, call.now) }),
});
