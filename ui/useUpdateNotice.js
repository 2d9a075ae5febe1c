import { useStore } from 'zustand';

import { t } from '../i18n/index.js';
import { useServices } from '../services/hooks/context.js';

/** The props of a Notice while the server refuses this version of the app, or null. */
export function useUpdateNotice() {
  const { drivers, versionStore } = useServices();
  const isOutdated = useStore(versionStore, (state) => state.isOutdated);
  if (!isOutdated) return null;

  const { storeUrl } = drivers.appInfo;
  return {
    tone: 'caution',
    icon: 'system-update',
    text: t('Update the app to get your points. You can still record, and nothing is lost.'),
    actionTitle: storeUrl && t('Update now'),
    onPress: storeUrl && (() => drivers.appState.openUrl(storeUrl)),
  };
}
