import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { formatUploadTitle } from '../../i18n/uploads.js';
import { useAccount } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { ButtonRow } from '../../ui/ButtonRow.js';
import { Card } from '../../ui/Card.js';
import { DestructiveDialog } from '../../ui/DestructiveDialog.js';
import { IconButton } from '../../ui/IconButton.js';
import { ListRow } from '../../ui/ListRow.js';
import { Text } from '../../ui/Text.js';
import { colors, modes } from '../../ui/theme.js';
import { useGpxExport } from '../hooks/useGpxExport.js';

function DeleteActivityDialog({ item, onDismiss }) {
  const { uploadQueue } = useAccount();
  const deletion = useMutation({ mutationFn: () => uploadQueue.removeItem(item.id) });

  return (
    <DestructiveDialog
      title={t('{mode, select, bike {Delete this ride?} other {Delete this walk?}}', {
        mode: item.payload.mode,
      })}
      text={t('This phone has the only copy. Once it’s deleted, it can’t be sent or exported.')}
      confirmTitle={t('Delete for good')}
      mutation={deletion}
      dismissTitle={t('Keep it')}
      onDismiss={onDismiss}
    />
  );
}

/** The queue `item` of an activity that the server refused without storing it. */
export function RefusedActivityCard({ item }) {
  const { recorder, uploadQueue } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const gpxExport = useGpxExport(item.payload, () => recorder.readTrack(item.id));
  const { mode, startedAt } = item.payload;

  return (
    <Card>
      <ListRow
        icon={modes[mode].icon}
        iconColor={colors.caution}
        title={formatUploadTitle(item)}
        subtitle={formatDateTime(startedAt)}
        trailing={
          <IconButton
            icon="delete-outline"
            label={t('{mode, select, bike {Delete this ride} other {Delete this walk}}', { mode })}
            color={colors.dangerText}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <Text color="muted">
        {formatRefusal(item.refusalReason)} {t('Your track is safe on this phone.')}
      </Text>
      <ButtonRow>
        <Button
          title={t('Send again')}
          icon="sync"
          onPress={() => uploadQueue.retryItem(item.id)}
        />
        <Button
          title={t('Export as GPX')}
          icon="ios-share"
          variant="secondary"
          isLoading={gpxExport.isPending}
          onPress={() => gpxExport.mutate()}
        />
      </ButtonRow>
      {isConfirming && (
        <DeleteActivityDialog item={item} onDismiss={() => setIsConfirming(false)} />
      )}
    </Card>
  );
}
