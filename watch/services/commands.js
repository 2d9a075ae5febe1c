import { looksLikeRide } from '../../functions/game/movement.js';
import { getRecordingBlocker } from '../../services/locationTracker.js';
import { showStartNotification } from './startNotification.js';

async function startActivity({ recorder, drivers }, mode) {
  const reason = await recorder.startActivity(mode);
  if (reason === 'open-app') await showStartNotification(drivers, mode).catch(console.warn);
  return reason;
}

async function pauseActivity({ recorder }) {
  await recorder.pauseActivity();
  return null;
}

async function resumeActivity({ recorder, locationTracker }) {
  // Without a source of fixes, the stopwatch would run while nothing is recorded.
  const { source } = await locationTracker.startTracking();
  if (source === 'none')
    return getRecordingBlocker(locationTracker.store.getState().permissions) ?? 'open-app';
  await recorder.resumeActivity();
  return null;
}

async function finishActivity({ recorder }) {
  const { id, mode } = recorder.store.getState();
  // Scored as a walk, such a track earns almost nothing. The phone offers to score it as a ride.
  if (mode === 'walk' && looksLikeRide(await recorder.readTrack(id))) return 'looks-like-ride';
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
