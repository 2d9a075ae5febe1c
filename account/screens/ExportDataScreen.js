import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { formatCount, formatNumber } from '../../i18n/format.js';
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

const LARGE_SECTION_LABELS = { activities: 'walks and rides', photos: 'photos' };

function describeProgress(progress) {
  const sectionLabel = LARGE_SECTION_LABELS[progress?.section];
  return sectionLabel
    ? `Gathering your ${sectionLabel}: ${formatNumber(progress.recordCount)} so far.`
    : 'Gathering your data.';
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
      title="Export my data"
      footer={
        <>
          {dataExport.isPending && (
            <Notice text={`${describeProgress(progress)} Keep this screen open.`} />
          )}
          <Notice tone="danger" text={dataExport.error?.message} />
          <Button
            title="Create the file"
            icon="file-download"
            isLoading={dataExport.isPending}
            disabled={!isOnline}
            onPress={dataExport.mutate}
          />
        </>
      }
    >
      <OfflineNotice text="You’re offline. Connect to export your data." />
      {pendingCount > 0 && (
        <Notice
          tone="caution"
          icon="cloud-upload"
          text={`${formatCount(pendingCount, 'item')} still waiting to upload won’t be in the file.`}
        />
      )}
      <Card title="Everything, in one JSON file" isList>
        <AccountContentRows />
      </Card>
      <Text variant="caption" color="muted">
        The file shows where you’ve been, so keep it somewhere private. With many photos, use Wi-Fi.
      </Text>
    </Screen>
  );
}
