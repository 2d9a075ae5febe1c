import { t } from '../i18n/index.js';
import { useIsOnline } from '../services/hooks/context.js';
import { Notice } from './Notice.js';

/** Renders only while the device is offline. */
export function OfflineNotice({
  text = t('You’re offline. This is what your phone last saw.'),
  style,
}) {
  const isOnline = useIsOnline();
  return isOnline ? null : <Notice tone="offline" text={text} style={style} />;
}
