import pLimit from 'p-limit';

import { logError, logErrorAs } from '../../services/diagnostics/log.js';
import { countRemainingStops } from '../../services/guide/outing.js';
import { COMMAND_HANDLERS } from './commands.js';
import { getWatchState } from './snapshot.js';

// Covers a cold launch of the phone app and the skew between the two clocks.
export const COMMAND_TIMEOUT_MS = 30_000;
// A start button appears where Finish was, so a start within this time is Finish's second tap.
export const DOUBLE_TAP_MS = 1500;

/** Returns `dispatchCommand(command)`, which resolves to a refusal reason or null. */
export function createCommandDispatcher({ drivers: { clock }, session }) {
  const runExclusive = pLimit(1);
  let recentResults = [];

  const isExpired = ({ sentAt }) => Math.abs(clock.getTimeMs() - sentAt) > COMMAND_TIMEOUT_MS;
  const isOutOfOrder = ({ sentAt }) => recentResults.some((result) => result.sentAt > sentAt);
  const isDoubleTap = ({ sentAt }) =>
    recentResults.some(
      (result) =>
        result.type === 'finish' && !result.reason && sentAt - result.sentAt < DOUBLE_TAP_MS,
    );
  const isConfirmation = ({ sentAt }) =>
    recentResults.some(
      (result) => result.reason === 'stops-left' && sentAt - result.sentAt >= DOUBLE_TAP_MS,
    );

  async function executeCommand(command) {
    const { account } = session.store.getState();
    if (getWatchState(account) === 'signed-out') return 'signed-out';
    const { id: activityId = null } = account.recorder.store.getState();
    if (isExpired(command) || isOutOfOrder(command) || command.activityId !== activityId)
      return 'stale';
    if (!activityId && isDoubleTap(command)) return null;
    const hasStopsLeft = countRemainingStops(account.guide.itinerary.store.getState().outing) > 0;
    if (command.type === 'finish' && hasStopsLeft && !isConfirmation(command)) return 'stops-left';

    try {
      return await COMMAND_HANDLERS[command.type](account);
    } catch (error) {
      if (error.reason === 'storage-full') return error.reason;
      logError('watch-command-failed', error, { type: command.type });
      return 'failed';
    }
  }

  async function executeOnce(command) {
    // An expired result is no longer needed, because a repeat of its command is expired too.
    recentResults = recentResults.filter((result) => !isExpired(result));
    const previousResult = recentResults.find(({ id }) => id === command.id);
    if (previousResult) return previousResult.reason;

    const reason = await executeCommand(command);
    recentResults.push({ id: command.id, type: command.type, sentAt: command.sentAt, reason });
    return reason;
  }

  return async function dispatchCommand(command) {
    if (command.type !== 'sync') return runExclusive(executeOnce, command);
    // On Android, this is the only code that runs off screen once fixes have stopped.
    const { account } = session.store.getState();
    await account?.recorder.checkRecording().catch(logErrorAs('recording-check-failed'));
    return null;
  };
}
