import { useState } from 'react';

import { t } from '../../i18n/index.js';
import { useAccount } from '../../services/hooks/context.js';
import { useDialogMutation } from '../../services/hooks/useDialogMutation.js';
import { Card } from '../../ui/Card.js';
import { DestructiveDialog } from '../../ui/DestructiveDialog.js';
import { ListRow } from '../../ui/ListRow.js';
import { colors } from '../../ui/theme.js';

function ClearGroundDialog({ onDismiss }) {
  const { ground, uiEvents } = useAccount();
  const clearing = useDialogMutation({
    mutationKey: ['clear-ground'],
    mutationFn: ground.clearGround,
    title: t('Clear ground'),
    onSuccess: () => uiEvents.showToast(t('Your ground is cleared.'), 'success'),
    onDone: onDismiss,
  });

  return (
    <DestructiveDialog
      title={t('Clear your explored ground?')}
      text={t(
        'Every cobble, everywhere, turns back for good. Your routes, points and badges stay.',
      )}
      confirmTitle={t('Clear ground')}
      mutation={clearing}
      dismissTitle={t('Keep it')}
      onDismiss={onDismiss}
    />
  );
}

export function ClearGroundCard() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card isList>
      <ListRow
        icon="delete-outline"
        iconColor={colors.dangerText}
        title={t('Clear my ground')}
        subtitle={t('Only you can see it')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <ClearGroundDialog onDismiss={() => setIsConfirming(false)} />}
    </Card>
  );
}
