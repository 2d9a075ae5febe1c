import { useMutation } from '@tanstack/react-query';

import { t } from '../../i18n/index.js';
import { useServices } from '../../services/hooks/context.js';
import { ListRow } from '../../ui/ListRow.js';

export function DiagnosticsRow() {
  const { diagnostics, uiEvents } = useServices();
  const sharing = useMutation({
    mutationFn: diagnostics.shareLog,
    onError: () => uiEvents.showToast(t('The file couldn’t be shared. Try again.'), 'danger'),
  });

  return (
    <ListRow
      icon="bug-report"
      title={t('Share diagnostics')}
      subtitle={t('Error codes, with no positions or names')}
      hasChevron={false}
      disabled={sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  );
}
