import { t } from '../i18n/index.js';
import { useAccount } from '../services/hooks/context.js';
import { useProfileField } from '../services/hooks/useProfileField.js';
import { Notice } from './Notice.js';

/** Renders until the server has stored the chosen share level, and says what friends see meanwhile. */
export function UnsavedPrivacyNotice() {
  const { uploadQueue } = useAccount();
  const { isPending, savedValue } = useProfileField('shareLevel');
  if (!isPending) return null;

  return (
    <Notice
      tone="caution"
      text={t(
        '{shareLevel, select, full {Your privacy choice isn’t saved yet. Friends still see your badges and statistics.} badges {Your privacy choice isn’t saved yet. Friends still see your level and badges.} other {Your privacy choice isn’t saved yet.}}',
        { shareLevel: savedValue },
      )}
      actionTitle={t('Try again')}
      isAnnounced
      onPress={uploadQueue.retryAll}
    />
  );
}
