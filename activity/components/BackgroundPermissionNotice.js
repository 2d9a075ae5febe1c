import { useState } from 'react';
import { Platform } from 'react-native';

import { t } from '../../i18n/index.js';
import { useDrivers, useServices } from '../../services/hooks/context.js';
import { Dialog } from '../../ui/Dialog.js';
import { MapNotice } from '../../ui/map/MapNotice.js';
import { PermissionDialog } from '../../ui/PermissionDialog.js';

/**
 * iOS shows its dialog for background location only once, which the first Start has requested. The
 * permission's status cannot tell, because expo-location forgets the request when the app restarts.
 */
function SettingsDialog({ onClose }) {
  const { appState } = useDrivers();

  function openSettings() {
    onClose();
    appState.openSystemSettings();
  }

  return (
    <Dialog
      icon="screen-lock-portrait"
      title={t('Explore with your phone in your pocket')}
      text={t(
        'Cobblehop can record while your phone is locked if its location access is “Always” in your phone’s settings. It does so only from Start to Finish.',
      )}
      actions={[{ title: t('Open settings'), onPress: openSettings }]}
      dismissTitle={t('Not now')}
      onDismiss={onClose}
    />
  );
}

/** Google Play requires the disclosure before every request for background location. */
function DisclosureDialog({ onClose }) {
  const { locationTracker } = useServices();

  function handleAnswer(isAccepted) {
    onClose();
    if (isAccepted) locationTracker.requestPermission('background');
  }

  return <PermissionDialog kind="background" onAnswer={handleAnswer} />;
}

export function BackgroundPermissionNotice() {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const BackgroundDialog = Platform.OS === 'ios' ? SettingsDialog : DisclosureDialog;

  return (
    <>
      <MapNotice
        text={t('Recording continues only while Cobblehop is open.')}
        actionTitle={t('Record in the background')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <BackgroundDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
