import pLimit from 'p-limit';

import { COMMAND_HANDLERS } from './commands.js';
import { getWatchState } from './snapshot.js';

// Covers a cold launch of the phone app and the skew between the two clocks.
export const COMMAND_TIMEOUT_MS = 30_000;

/** Returns `dispatchCommand(command)`, which resolves to a refusal reason or null. */
export function createCommandDispatcher({ drivers: { clock }, session }) {
  const runExclusive = pLimit(1);
  let recentResults = [];

  const isExpired = ({ sentAt }) => Math.abs(clock.getTimeMs() - sentAt) > COMMAND_TIMEOUT_MS;
  const isOutOfOrder = ({ sentAt }) => recentResults.some((result) => result.sentAt > sentAt);

  async function executeCommand(command) {
    const { account } = session.store.getState();
    if (getWatchState(account) === 'signed-out') return 'signed-out';
    const { id: activityId = null } = account.recorder.store.getState();
    if (isExpired(command) || isOutOfOrder(command) || command.activityId !== activityId)
      return 'stale';

    try {
      return await COMMAND_HANDLERS[command.type](account);
    } catch (error) {
      if (error.reason === 'storage-full') return error.reason;
      console.error(error);
      return 'failed';
    }
  }

  async function executeOnce(command) {
    // An expired result is no longer needed, because a repeat of its command is expired too.
    recentResults = recentResults.filter((result) => !isExpired(result));
    const previousResult = recentResults.find(({ id }) => id === command.id);
    if (previousResult) return previousResult.reason;

    const reason = await executeCommand(command);
    recentResults.push({ id: command.id, sentAt: command.sentAt, reason });
    return reason;
  }

  return async function dispatchCommand(command) {
    return command.type === 'sync' ? null : runExclusive(executeOnce, command);
  };
}
