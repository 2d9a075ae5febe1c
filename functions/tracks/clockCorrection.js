import { MINUTE_MS } from '../game/rules.js';
import { timeSpanOf } from './limits.js';

// A smaller difference may be the time that the request took.
const MAX_IGNORED_ERROR_MS = MINUTE_MS;

/**
 * Moves the times in `input` from the phone's clock to the server's. `input.sentAt` is what the
 * clock that dated the track read when the request was sent. Without it, nothing moves.
 */
export function correctClock(input, now) {
  const { sentAt = now, startedAt, track } = input;
  const errorMs = now - sentAt;
  const earliestAt = Math.min(startedAt ?? Infinity, timeSpanOf(track ?? []).startedAt);
  // The track codec cannot store a time before 1970.
  if (Math.abs(errorMs) <= MAX_IGNORED_ERROR_MS || earliestAt + errorMs <= 0) return input;
  return {
    ...input,
    ...(startedAt !== undefined && { startedAt: startedAt + errorMs }),
    track: track && track.map((fix) => ({ ...fix, t: fix.t + errorMs })),
  };
}

/** Wraps a callable that takes a track, so that its `run` sees only the server's time. */
export const withClockCorrection = (callable) => ({
  ...callable,
  run: (call) => callable.run({ ...call, input: correctClock(call.input, call.now) }),
});
