import { useState } from 'react';

import { useAccount } from '../services/hooks/context.js';
import { getRecordingBlocker } from '../services/platform/locationTracker.js';

/**
 * Starts an activity, explaining each permission before the system asks for it. Pass the result to
 * StartPromptDialog. `onStarted` is called once the recorder is running.
 */
export function useActivityStarter() {
  const { drivers, recorder, locationTracker, notificationPermission, settings } = useAccount();
  const [prompt, setPrompt] = useState(null);

  function shouldOfferBackgroundPermissions(permissions) {
    const canPrompt =
      permissions.background === 'denied' ||
      notificationPermission.store.getState().status === 'denied';
    return canPrompt && !settings.getState().hasSeenBackgroundPrompt;
  }

  const shouldOfferMotionPermission = async (mode) =>
    mode === 'bike' &&
    !settings.getState().hasSeenMotionPrompt &&
    (await drivers.motion.getPermission()) === 'denied';

  async function findPermissionPrompt(mode) {
    const permissions = await locationTracker.refreshPermissions();
    const blocker = getRecordingBlocker(permissions);
    if (blocker) return blocker;
    if (shouldOfferBackgroundPermissions(permissions)) return 'background-permissions';
    return (await shouldOfferMotionPermission(mode)) ? 'motion-permission' : null;
  }

  async function startActivity(mode, onStarted) {
    const reason = (await findPermissionPrompt(mode)) ?? (await recorder.startActivity(mode));
    setPrompt(reason && { reason, mode, onStarted });
    if (!reason) onStarted?.();
  }

  async function requestBackgroundPermissions() {
    // Google Play requires the location request to follow its disclosure immediately.
    if (locationTracker.store.getState().permissions.background === 'denied')
      await locationTracker.requestPermission('background');
    if (notificationPermission.store.getState().status === 'denied')
      await notificationPermission.requestPermission();
  }

  async function answerPrompt(isAccepted) {
    const { reason, mode, onStarted } = prompt;
    setPrompt(null);
    if (reason === 'background-permissions') {
      settings.setState({ hasSeenBackgroundPrompt: true });
      if (isAccepted) await requestBackgroundPermissions();
      await startActivity(mode, onStarted);
    } else if (reason === 'motion-permission') {
      settings.setState({ hasSeenMotionPrompt: true });
      if (isAccepted) await drivers.motion.requestPermission();
      await startActivity(mode, onStarted);
    } else if (isAccepted) {
      const permissions = await locationTracker.requestPermission('foreground');
      if (getRecordingBlocker(permissions) !== reason) await startActivity(mode, onStarted);
    }
  }

  return { startActivity, promptReason: prompt?.reason, answerPrompt };
}
