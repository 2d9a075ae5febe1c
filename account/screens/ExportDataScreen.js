import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { shareAccountExport } from '../../services/account/export.js';
import { useAccount, useIsOnline } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { Notice } from '../../ui/Notice.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { AccountContentRows } from '../components/AccountContentRows.js';
import { usePendingUploadCount } from '../hooks/usePendingUploadCount.js';

function describeProgress(progress) {
  const { section, recordCount: count } = progress ?? {};
  if (section === 'activities')
    return t('Gathering your walks and rides: {count, number} so far.', { count });
  if (section === 'photos') return t('Gathering your photos: {count, number} so far.', { count });
  return t('Gathering your data.');
}

export function ExportDataScreen() {
  const account = useAccount();
  const isOnline = useIsOnline();
  const pendingCount = usePendingUploadCount();
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  // Leaving the screen aborts the export, so that the share sheet cannot open over another screen.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function exportData() {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    return shareAccountExport(account, { signal, onProgress: setProgress });
  }
  const dataExport = useMutation({ mutationFn: exportData, onSettled: () => setProgress(null) });

  return (
    <Screen
      title={t('Export my data')}
      footer={
        <>
          {dataExport.isPending && (
            <Notice text={`${describeProgress(progress)} ${t('Keep this screen open.')}`} />
          )}
          <Notice tone="danger" text={formatError(dataExport.error)} />
          <Button
            title={t('Create the file')}
            icon="file-download"
            isLoading={dataExport.isPending}
            disabled={!isOnline}
            onPress={dataExport.mutate}
          />
        </>
      }
    >
      <OfflineNotice text={t('You’re offline. Connect to export your data.')} />
      {pendingCount > 0 && (
        <Notice
          tone="caution"
          icon="cloud-upload"
          text={t(
            '{count, plural, one {# item} other {# items}} still waiting to upload won’t be in the file.',
            { count: pendingCount },
          )}
        />
      )}
      <Card title={t('Everything, in one JSON file')} isList>
        <AccountContentRows />
      </Card>
      <Text variant="caption" color="muted">
        {t(
          'The file shows where you’ve been, so keep it somewhere private. With many photos, use Wi-Fi.',
        )}
      </Text>
    </Screen>
  );
}
