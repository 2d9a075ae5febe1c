import { formatDate } from '../i18n/format.js';
import { t } from '../i18n/index.js';
import { useProfile } from '../services/hooks/context.js';
import { Notice } from './Notice.js';

/** Renders only if the user has reported the place `placeId`. */
export function ReportedNotice({ placeId }) {
  const reportedAt = useProfile()?.reportTimes?.[placeId];
  if (!reportedAt) return null;
  return (
    <Notice
      icon="flag"
      text={t('You reported this place on {date}.', { date: formatDate(reportedAt) })}
    />
  );
}
