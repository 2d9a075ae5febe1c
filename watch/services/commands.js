import { logErrorAs } from '../../services/diagnostics/log.js';
import { showStartNotification } from './startNotification.js';

async function startActivity({ recorder, drivers }, mode) {
  const reason = await recorder.startActivity(mode);
  if (reason === 'open-app')
    await showStartNotification(drivers, mode).catch(logErrorAs('watch-start-failed'));
  return reason;
}

async function pauseActivity({ recorder }) {
  await recorder.pauseActivity();
  return null;
}

async function resumeActivity({ recorder, locationTracker }) {
  // Without a source of fixes, the stopwatch would run while nothing is recorded.
  const { blocker } = await locationTracker.startTracking();
  if (blocker) return blocker;
  await recorder.resumeActivity();
  return null;
}

async function finishActivity({ recorder }) {
  // Only the phone can offer to score the walk as a ride.
  if (await recorder.findRideOfferReason()) return 'looks-like-ride';
  await recorder.finishActivity();
  return null;
}

/** Each handler takes the account's services and resolves to a refusal reason or null. */
export const COMMAND_HANDLERS = {
  'start-walk': (account) => startActivity(account, 'walk'),
  'start-ride': (account) => startActivity(account, 'bike'),
  pause: pauseActivity,
  resume: resumeActivity,
  finish: finishActivity,
};
