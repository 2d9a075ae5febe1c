import { useState } from 'react';

import { t } from '../../i18n/index.js';
import { useServices } from '../../services/hooks/context.js';
import { MapNotice } from '../../ui/map/MapNotice.js';
import { PermissionDialog } from '../../ui/PermissionDialog.js';

/** Google Play requires the disclosure before every request for background location. */
export function BackgroundPermissionNotice() {
  const { locationTracker } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleAnswer(isAccepted) {
    setIsDialogOpen(false);
    if (isAccepted) locationTracker.requestPermission('background');
  }

  return (
    <>
      <MapNotice
        text={t('Recording continues only while Cobblehop is open.')}
        actionTitle={t('Record in the background')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <PermissionDialog kind="background" onAnswer={handleAnswer} />}
    </>
  );
}
