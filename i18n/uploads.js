import { t } from './index.js';
import { formatMode } from './labels.js';
import { getPlaceName } from './places.js';

/** Words an item of the upload queue. */
export function formatUploadTitle({ kind, place, payload }) {
  if (kind === 'activity') return formatMode(payload.mode);
  if (kind === 'profile') return payload.field === 'shareLevel' ? t('Privacy') : t('Daily goal');
  const name = getPlaceName(place);
  if (kind === 'discovery') return name;
  return payload.photoId
    ? t('Photo of {name}', { name })
    : t('Deleting the photo of {name}', { name });
}
