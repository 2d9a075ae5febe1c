import { useMutation } from '@tanstack/react-query';

import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useServices } from '../../services/hooks/context.js';
import { buildGpxFile } from '../gpx.js';

/** A mutation that shares the fixes from `loadFixes()` as the GPX file of `activity`. */
export function useGpxExport(activity, loadFixes) {
  const { drivers, uiEvents } = useServices();
  return useMutation({
    mutationFn: async () => drivers.sharing.shareFile(buildGpxFile(activity, await loadFixes())),
    onError(error) {
      const message = formatError(error, t('The file couldn’t be shared. Try again.'));
      uiEvents.showToast(message, 'danger');
    },
  });
}
