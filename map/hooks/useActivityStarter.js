import { useState } from 'react';

import { useAccount } from '../../services/hooks/context.js';
import { getRecordingBlocker } from '../../services/platform/locationTracker.js';

/**
 * Starts an activity, explaining each permission before the system asks for it. Pass the result to
 * StartPromptDialog. `onStarted` is called once the recorder is running.
 */
export function useActivityStarter() {
  const { recorder, locationTracker, notificationPermission, settings } = useAccount();
  const [prompt, setPrompt] = useState(null);

  function shouldOfferBackgroundPermissions(permissions) {
    const canPrompt =
      permissions.background === 'denied' ||
      notificationPermission.store.getState().status === 'denied';
    return canPrompt && !settings.getState().hasSeenBackgroundPrompt;
  }

  async function startActivity(mode, onStarted) {
    const permissions = await locationTracker.refreshPermissions();
    let reason = getRecordingBlocker(permissions);
    if (!reason)
      reason = shouldOfferBackgroundPermissions(permissions)
        ? 'background-permissions'
        : await recorder.startActivity(mode);
    setPrompt(reason && { reason, mode, onStarted });
    if (!reason) onStarted?.();
  }

  async function requestBackgroundPermissions() {
    if (notificationPermission.store.getState().status === 'denied')
      await notificationPermission.requestPermission();
    if (locationTracker.store.getState().permissions.background === 'denied')
      await locationTracker.requestPermission('background');
  }

  async function answerPrompt(isAccepted) {
    const { reason, mode, onStarted } = prompt;
    setPrompt(null);
    if (reason === 'background-permissions') {
      settings.setState({ hasSeenBackgroundPrompt: true });
      if (isAccepted) await requestBackgroundPermissions();
      await startActivity(mode, onStarted);
    } else if (isAccepted) {
      const permissions = await locationTracker.requestPermission('foreground');
      if (getRecordingBlocker(permissions) !== reason) await startActivity(mode, onStarted);
    }
  }

  return { startActivity, promptReason: prompt?.reason, answerPrompt };
}
