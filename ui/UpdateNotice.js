import { useStore } from 'zustand';

import { t } from '../i18n/index.js';
import { useServices } from '../services/hooks/context.js';
import { Notice } from './Notice.js';

/** Asks for an update while the server refuses this version. Otherwise renders `children`. */
export function UpdateNotice({ children }) {
  const { drivers, versionStore } = useServices();
  const isOutdated = useStore(versionStore, (state) => state.isOutdated);
  if (!isOutdated) return children;

  const { storeUrl } = drivers.appInfo;
  return (
    <Notice
      tone="caution"
      icon="system-update"
      text={t('Update the app to get your points. You can still record, and nothing is lost.')}
      actionTitle={storeUrl && t('Update now')}
      onPress={storeUrl && (() => drivers.appState.openUrl(storeUrl))}
    />
  );
}
