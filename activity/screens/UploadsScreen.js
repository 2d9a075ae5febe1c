import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { formatUploadTitle } from '../../i18n/uploads.js';
import { useAccount, useUploadQueue } from '../../services/hooks/context.js';
import { isPendingUpload, isUnstoredActivity } from '../../services/platform/uploadQueue.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { IconButton } from '../../ui/IconButton.js';
import { ListRow } from '../../ui/ListRow.js';
import { Notice } from '../../ui/Notice.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { Screen } from '../../ui/Screen.js';
import { Spinner } from '../../ui/Spinner.js';
import { colors, modes } from '../../ui/theme.js';
import { useUpdateNotice } from '../../ui/useUpdateNotice.js';
import { RefusedActivityCard } from '../components/RefusedActivityCard.js';

const REASONS_WITH_NOTICE = ['unreachable', 'app-outdated'];

function getItemIcon({ kind, payload }) {
  if (kind === 'activity') return modes[payload.mode].icon;
  if (kind === 'profile') return 'settings';
  return kind === 'discovery' ? 'place' : 'photo-camera';
}

function describePendingItem({ createdAt, lastFailureReason }) {
  const hasSpecificReason = lastFailureReason && !REASONS_WITH_NOTICE.includes(lastFailureReason);
  return hasSpecificReason ? formatRefusal(lastFailureReason) : formatDateTime(createdAt);
}

export function UploadsScreen({ navigation }) {
  const updateNotice = useUpdateNotice();
  const { uploadQueue } = useAccount();
  const { items, sendingId } = useUploadQueue((state) => state);
  const pendingItems = items.filter(isPendingUpload);
  const refusedItems = items.filter((item) => !isPendingUpload(item) && !isUnstoredActivity(item));
  const hasPendingItems = pendingItems.length > 0;

  return (
    <Screen
      title={t('Uploads')}
      footer={
        hasPendingItems && (
          <Button
            title={t('Try again now')}
            icon="sync"
            isLoading={Boolean(sendingId)}
            onPress={uploadQueue.retryAll}
          />
        )
      }
    >
      {items.length === 0 && (
        <EmptyState
          icon="cloud-done"
          iconColor={colors.goText}
          title={t('Everything is uploaded')}
          text={t('Walks, discoveries and photos wait here when there’s no signal.')}
        />
      )}
      {updateNotice && <Notice {...updateNotice} />}
      {hasPendingItems && (
        <OfflineNotice
          text={t(
            'You’re offline. These are safe on your phone, and go up by themselves when you reconnect.',
          )}
        />
      )}
      {hasPendingItems && (
        <Card title={t('Waiting')} isList>
          {pendingItems.map((item) => (
            <ListRow
              key={item.id}
              icon={getItemIcon(item)}
              title={formatUploadTitle(item)}
              subtitle={describePendingItem(item)}
              trailing={item.id === sendingId && <Spinner label={t('Uploading')} />}
              onPress={
                item.kind === 'activity'
                  ? () => navigation.push('Summary', { activityId: item.id })
                  : undefined
              }
            />
          ))}
        </Card>
      )}
      {items.filter(isUnstoredActivity).map((item) => (
        <RefusedActivityCard key={item.id} item={item} />
      ))}
      {refusedItems.length > 0 && (
        <Card title={t('Didn’t count')} isList>
          {refusedItems.map((item) => (
            <ListRow
              key={item.id}
              icon={getItemIcon(item)}
              iconColor={colors.caution}
              title={formatUploadTitle(item)}
              subtitle={formatRefusal(item.refusalReason)}
              trailing={
                <IconButton
                  icon="close"
                  label={t('Dismiss {title}', { title: formatUploadTitle(item) })}
                  color={colors.muted}
                  onPress={() => uploadQueue.removeItem(item.id)}
                />
              }
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
